import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "~/components/ui/icon-button";
import { useMediaSource } from "~/services/media";

import { MediaImage } from "./media-image";

interface PhotoProps {
  id: string;
  label: string;
  onRemove?: (id: string) => void;
}

function Photo({ id, label, onRemove }: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const source = useMediaSource({ id, kind: "photo" });
  const [isOpen, setIsOpen] = useState(false);
  const closeViewer = (): void => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setIsOpen(true)}
        className="h-[76px] w-[76px] overflow-hidden rounded-xl bg-control active:opacity-70"
      >
        <MediaImage source={source} label={label} />
      </Pressable>
      {isOpen && (
        <Modal aria-label={label} onRequestClose={closeViewer}>
          <View className="flex-1 bg-black">
            <MediaImage source={source} label={label} contentFit="contain" />
            <View className="absolute inset-x-4 flex-row justify-between" style={{ top: top + 12 }}>
              <IconButton icon="close" label={t("common.close")} onPress={closeViewer} />
              {onRemove && (
                <IconButton
                  icon="trash-can-outline"
                  label={t("media.removePhoto")}
                  onPress={() => onRemove(id)}
                />
              )}
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

/** Thumbnails that open full screen. `children` follow the last one. */
export function PhotoStrip({
  ids,
  onRemove,
  children,
}: PropsWithChildren<{ ids: string[]; onRemove?: (id: string) => void }>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {ids.map((id, index) => (
        <Photo
          key={id}
          id={id}
          label={t("media.photo", { number: index + 1 })}
          onRemove={onRemove}
        />
      ))}
      {children}
    </View>
  );
}
