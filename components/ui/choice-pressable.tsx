import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import { playSelectionHaptic } from "~/lib/device/haptics";

import { buildKeyActivationProps } from "./key-activation";

interface ChoicePressableProps extends PressableProps {
  role: "radio" | "checkbox" | "tab";
  onPress: () => void;
}

/** A control that selects a value: it plays a haptic tick, and the space bar operates it. */
export function ChoicePressable({ onPress, ...props }: ChoicePressableProps): ReactElement {
  function selectValue(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable {...props} {...buildKeyActivationProps(" ", selectValue)} onPress={selectValue} />
  );
}
