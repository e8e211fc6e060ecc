import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppModal } from "~/components/ui/app-modal";
import { IconButton } from "~/components/ui/icon-button";
import { Text } from "~/components/ui/text";

interface MediaModalProps {
  title: string;
  actions?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
}

/** The full-screen frame of the camera and the viewers. It is open while it is mounted. */
export function MediaModal({
  title,
  actions,
  footer,
  onClose,
  children,
}: PropsWithChildren<MediaModalProps>): ReactElement {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <AppModal label={title} onClose={onClose}>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-row items-center gap-2 px-4 py-2">
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          <Text
            role="heading"
            variant="label"
            color="primary"
            numberOfLines={2}
            className="flex-1 px-1"
          >
            {title}
          </Text>
          {actions}
        </View>
        <View className="flex-1 overflow-hidden bg-black">{children}</View>
        {footer ? <View className="w-full max-w-xl gap-3 self-center p-4">{footer}</View> : null}
      </View>
    </AppModal>
  );
}
