import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./text";

function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [letters[0], letters.slice(1).at(-1)].join("").toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-primary-tint"
    >
      <Text variant="label" color="primary" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
