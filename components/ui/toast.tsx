import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastShowParams } from "react-native-toast-message";

import { playOutcomeHaptic } from "~/lib/device/haptics";
import { describeError } from "~/lib/format/errors";

import type { ButtonAction } from "./button";
import { Notice } from "./notice";
import type { Tone } from "./tones";

const VISIBLE_MS = 3000;
const VISIBLE_WITH_ACTION_MS = 6000;
const BOTTOM_BAR_CLEARANCE = 96;

const RENDERERS: ToastConfig = {
  notice: ({ text1, props, isVisible }) =>
    isVisible && (
      <View className="w-full max-w-[480px] px-4">
        <View className="rounded-xl bg-surface shadow-lg">
          <Notice message={text1} {...props} />
        </View>
      </View>
    ),
};

let latestToast: { params: ToastShowParams; expiresAt: number } | null = null;

/** The library shows it in the host that was mounted last. */
function presentLatestToast(): void {
  const visibilityTime = (latestToast?.expiresAt ?? 0) - Date.now();
  if (visibilityTime > 0) Toast.show({ ...latestToast?.params, visibilityTime });
}

export function showToast(message: string, tone: Tone = "success", action?: ButtonAction): void {
  const visibilityTime = action || tone === "danger" ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS;
  const closingAction = action && {
    ...action,
    onPress: (): void => {
      latestToast = null;
      Toast.hide();
      action.onPress();
    },
  };
  if (tone === "success") playOutcomeHaptic("success");
  if (tone === "danger") playOutcomeHaptic("error");
  AccessibilityInfo.announceForAccessibility(message);
  latestToast = {
    params: { type: "notice", text1: message, props: { tone, action: closingAction } },
    expiresAt: Date.now() + visibilityTime,
  };
  presentLatestToast();
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), "danger");
}

/** The root and each modal have one. A toast that outlives its modal moves to the host below. */
export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    const earlierToast = latestToast;
    return () => void (latestToast !== earlierToast && presentLatestToast());
  }, []);
  // Without `type`, the library renders its own toast off screen, where Tab can reach it.
  return (
    <Toast
      config={RENDERERS}
      type="notice"
      position="bottom"
      bottomOffset={bottom + BOTTOM_BAR_CLEARANCE}
    />
  );
}
