import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { TONES, type Tone } from "./tones";

export function IconTile({
  icon,
  tone = "primary",
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  const { background, color } = TONES[tone];
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-xl ${background}`}>
      <Icon name={icon} color={color} />
    </View>
  );
}
