import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import { buildKeyActivationProps } from "./key-activation";

/** A control that leads to another screen. Enter operates it. */
export function LinkPressable(
  props: Omit<PressableProps, "role"> & { onPress: () => void },
): ReactElement {
  return <Pressable role="link" {...props} {...buildKeyActivationProps("Enter", props.onPress)} />;
}
