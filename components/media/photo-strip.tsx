import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useMediaSource } from "~/services/media";

import { MediaImage } from "./media-image";
import { PhotoViewer, type PhotoEditing } from "./photo-viewer";

export function PhotoThumbnail({ id, label }: { id: string; label: string }): ReactElement {
  const source = useMediaSource({ id, kind: "photo" }, `/media/${id}/thumbnail`);
  return (
    <View className="h-[76px] w-[76px] overflow-hidden rounded-xl bg-control">
      <MediaImage source={source} label={label} />
    </View>
  );
}

/** Thumbnails that open full screen. `children` follow the last one. */
export function PhotoStrip({
  ids,
  children,
  ...editing
}: PropsWithChildren<{ ids: string[] } & PhotoEditing>): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View className="flex-row flex-wrap gap-2">
      {ids.map((id, index) => {
        const label = t("media.photo", { number: index + 1 });
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={label}
            onPress={() => setOpenIndex(index)}
            className="active:opacity-70"
          >
            <PhotoThumbnail id={id} label={label} />
          </Pressable>
        );
      })}
      {children}
      {openIndex !== null && (
        <PhotoViewer {...editing} ids={ids} index={openIndex} onIndexChange={setOpenIndex} />
      )}
    </View>
  );
}
