import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "~/components/ui/empty-state";
import { ProgressBar } from "~/components/ui/progress-bar";
import { QueryState } from "~/components/ui/query-state";
import { Text } from "~/components/ui/text";
import { useOpenedFile } from "~/services/document-files";

import { ImageContent } from "./file-viewer-image";
import { PdfContent } from "./file-viewer-pdf";
import { MediaModal } from "./media-modal";

interface FileViewerProps {
  mediaId: string;
  title: string;
  /** Called once the content is on screen. */
  onLoad?: () => void;
}

function FileContent({
  mediaId,
  title,
  onLoad,
  onRetry,
}: FileViewerProps & { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { file, error, downloadedFraction = 0 } = useOpenedFile(mediaId);
  const [hasFailed, setHasFailed] = useState(false);

  if (error) {
    const query = { data: undefined, error, refetch: async () => onRetry() };
    return <QueryState query={query}>{() => null}</QueryState>;
  }
  if (!file) {
    return (
      <View className="w-56 flex-1 justify-center gap-3 self-center">
        <ProgressBar fraction={downloadedFraction} label={t("fileViewer.opening")} />
        <Text variant="caption" color="muted" className="text-center">
          {t("fileViewer.opening")}
        </Text>
      </View>
    );
  }
  if (hasFailed || !file.mime) {
    return (
      <EmptyState
        icon="file-alert-outline"
        title={t("fileViewer.unreadableTitle")}
        message={t("fileViewer.unreadableMessage")}
        action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
      />
    );
  }
  const Content = file.mime === "application/pdf" ? PdfContent : ImageContent;
  return (
    <Content
      uri={file.uri}
      title={title}
      onLoad={() => onLoad?.()}
      onError={() => setHasFailed(true)}
    />
  );
}

/** Fills its parent with a PDF or an image of kind `document`, from this device or the server. */
export function FileViewer(props: FileViewerProps): ReactElement {
  const [attempt, setAttempt] = useState(0);
  return (
    <View className="flex-1 bg-canvas">
      <FileContent
        key={`${props.mediaId}:${attempt}`}
        {...props}
        onRetry={() => setAttempt(attempt + 1)}
      />
    </View>
  );
}

/** Shows a `FileViewer` full screen. */
export function FileViewerModal({
  mediaId,
  title,
  onClose,
}: Omit<FileViewerProps, "onLoad"> & { onClose: () => void }): ReactElement {
  return (
    <MediaModal title={title} onClose={onClose}>
      <FileViewer mediaId={mediaId} title={title} />
    </MediaModal>
  );
}
