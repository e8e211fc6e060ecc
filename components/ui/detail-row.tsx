import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface DetailRowProps {
  label: string;
  /** A string is shown as the value's text. */
  children: ReactNode;
  trailing?: ReactNode;
}

/** A label above its value, for a `RowGroup`. */
export function DetailRow({ label, children, trailing }: DetailRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-3.5 py-3">
      <View className="flex-1 gap-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        {typeof children === "string" ? (
          <Text variant="value" selectable>
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
      {trailing}
    </View>
  );
}
