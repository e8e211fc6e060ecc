import type { ReactElement } from "react";
import { Platform, View } from "react-native";

/** Not a `Pressable`: on the web that is focusable, and a modal would give it the first focus. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const handlers =
    Platform.OS === "web"
      ? { onClick: onPress }
      : { onStartShouldSetResponder: () => true, onResponderRelease: onPress };
  return <View aria-hidden {...handlers} className="absolute inset-0 bg-scrim" />;
}
