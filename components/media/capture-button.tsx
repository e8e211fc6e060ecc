import type { ReactElement } from "react";
import { Keyboard, Pressable, View } from "react-native";

import type { IconName } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import { Text } from "~/components/ui/text";

interface CaptureButtonProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The accessible name, which also names the field. */
  label: string;
  hasError: boolean;
  onPress: () => void;
}

export function getCaptureClasses(hasError: boolean): string {
  const border = hasError ? "border-2 border-danger" : "border border-input";
  return `rounded-xl border-dashed bg-surface active:opacity-70 ${border}`;
}

/** The empty state of a field whose answer is captured. */
export function CaptureButton({
  icon,
  title,
  hint,
  label,
  hasError,
  onPress,
}: CaptureButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`min-h-[68px] flex-row items-center gap-3 p-3 ${getCaptureClasses(hasError)}`}
    >
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text variant="label" color="primary">
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
