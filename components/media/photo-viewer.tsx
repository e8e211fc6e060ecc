import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { IconButton } from "~/components/ui/icon-button";
import { useMediaSource } from "~/services/media";

import { MediaImage } from "./media-image";
import { MediaModal } from "./media-modal";
import { PhotoMarkup } from "./photo-markup";
import { RemoveButton } from "./remove-button";
import { ZoomablePage } from "./zoomable-page";

export interface PhotoEditing {
  onRemove?: (id: string) => void;
  /** Receives the URI of a temporary file that takes the place of photo `id`. */
  onReplace?: (id: string, uri: string) => Promise<void>;
  /** Returns the action that undoes `onReplace` for photo `id`, if there is one. */
  getRestoreAction?: (id: string) => (() => void) | undefined;
}

interface PhotoViewerProps extends PhotoEditing {
  ids: string[];
  index: number;
  /** Null closes the viewer. */
  onIndexChange: (index: number | null) => void;
}

export function PhotoViewer({
  ids,
  index,
  onIndexChange,
  onRemove,
  onReplace,
  getRestoreAction,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const id = ids[index] ?? "";
  const source = useMediaSource({ id, kind: "photo" });
  const [markupUri, setMarkupUri] = useState<string | null>(null);
  const title = t("media.photoPosition", { number: index + 1, total: ids.length });
  // A photo of an earlier revision is on the server only, and stays as it was reviewed.
  const editableUri = onReplace && source && !source.headers ? source.uri : null;
  const restoreOriginal = getRestoreAction?.(id);

  function turnPage(offset: number): void {
    if (ids[index + offset]) onIndexChange(index + offset);
  }

  function removePhoto(): void {
    onIndexChange(ids.length > 1 ? Math.min(index, ids.length - 2) : null);
    onRemove?.(id);
  }

  const hasSeveral = ids.length > 1;
  const footer = (hasSeveral || editableUri) && (
    <View className="min-h-[54px] flex-row items-center gap-3">
      {hasSeveral && (
        <IconButton
          icon="chevron-left"
          label={t("media.previousPhoto")}
          disabled={index === 0}
          onPress={() => turnPage(-1)}
        />
      )}
      <View className="flex-1">
        {editableUri && (
          <Button
            variant="outline"
            icon="draw"
            label={t("media.markUp")}
            onPress={() => setMarkupUri(editableUri)}
          />
        )}
      </View>
      {hasSeveral && (
        <IconButton
          icon="chevron-right"
          label={t("media.nextPhoto")}
          disabled={index === ids.length - 1}
          onPress={() => turnPage(1)}
        />
      )}
    </View>
  );
  return (
    <MediaModal
      title={title}
      actions={
        <>
          {restoreOriginal && (
            <IconButton
              icon="restore"
              label={t("media.restoreOriginal")}
              onPress={restoreOriginal}
            />
          )}
          {onRemove && (
            <RemoveButton
              variant="filled"
              label={t("media.removePhoto")}
              question={t("media.removePhotoTitle")}
              onRemove={removePhoto}
            />
          )}
        </>
      }
      footer={footer}
      onClose={() => onIndexChange(null)}
    >
      <ZoomablePage key={id} onTurn={turnPage}>
        <MediaImage source={source} label={title} contentFit="contain" />
      </ZoomablePage>
      {markupUri && onReplace && (
        <PhotoMarkup
          uri={markupUri}
          onCapture={(uri) => onReplace(id, uri)}
          onClose={() => setMarkupUri(null)}
        />
      )}
    </MediaModal>
  );
}
