import type { KeyboardEvent } from "react";
import { Platform } from "react-native";

/**
 * Props that make `key` operate a `Pressable`. React Native for Web ignores Enter on the link role,
 * and the space bar on every role but button.
 */
export function buildKeyActivationProps(key: "Enter" | " ", activate: () => void): object {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== key) return;
    event.preventDefault();
    if (!event.repeat) activate();
  }
  return Platform.OS === "web" ? { onKeyDown } : {};
}
