import * as Progress from "@rn-primitives/progress";
import type { ReactElement } from "react";
import { View } from "react-native";

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <Progress.Root value={percent} aria-label={label}>
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </Progress.Root>
  );
}
