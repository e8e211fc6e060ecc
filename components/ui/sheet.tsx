import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useFocusRestoration } from "~/lib/theme/web-document";

import { AppModal } from "./app-modal";
import { Backdrop } from "./backdrop";
import { IconButton } from "./icon-button";
import { Notice } from "./notice";
import { SheetBody } from "./sheet-body";
import { Text } from "./text";

const PANEL_STYLE = { width: "100%", maxWidth: 576, flexShrink: 1 } as const;
// A transform, not a layout animation, so that the keyboard can move the sheet meanwhile.
const SLIDE_STYLE = {
  animationName: {
    from: { transform: [{ translateY: 240 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 220,
  animationTimingFunction: "ease-out",
} as const;

export interface SheetProps {
  title: string;
  description?: string;
  onClose: () => void;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  /** The message of a failed action, which stays visible above the buttons. */
  error?: string;
  /** The number of submit attempts. Each one scrolls to the first field with an error. */
  submitCount?: number;
  /** False when `children` hold their own list. */
  isScrollable?: boolean;
}

/** A bottom sheet on a phone and a dialog on a wide screen. It is open while it is mounted. */
export function Sheet({
  title,
  description,
  onClose,
  footer,
  error,
  submitCount = 0,
  isScrollable = true,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isMotionReduced = useReducedMotion();
  useFocusRestoration();
  const content = (
    <>
      {description ? (
        <Text variant="caption" color="muted">
          {description}
        </Text>
      ) : null}
      {children}
    </>
  );
  return (
    <AppModal transparent animationType="fade" label={title} onClose={onClose}>
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <View
          pointerEvents="box-none"
          className="flex-1 items-center justify-end lg:justify-center lg:pb-8"
          style={{ paddingTop: top + 32, paddingLeft: left, paddingRight: right }}
        >
          <Animated.View style={[PANEL_STYLE, !isWide && !isMotionReduced && SLIDE_STYLE]}>
            <View
              className="shrink rounded-t-3xl bg-surface lg:rounded-3xl lg:px-2"
              style={{ paddingBottom: Math.max(bottom, 16) }}
            >
              <View className="flex-row items-center pl-4 pr-1 pt-3">
                <Text role="heading" aria-level={2} variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton
                  variant="plain"
                  icon="close"
                  label={t("common.close")}
                  onPress={onClose}
                />
              </View>
              {isScrollable ? (
                <SheetBody submitCount={submitCount}>{content}</SheetBody>
              ) : (
                <View className="shrink gap-3 px-4 py-1">{content}</View>
              )}
              {error ? (
                <View className="px-4 pt-3">
                  <Notice message={error} />
                </View>
              ) : null}
              {footer ? (
                <View className="mt-3 flex-row flex-wrap-reverse gap-3 px-4">{footer}</View>
              ) : null}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}
