import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TONES, type Tone } from "./tones";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const { background, color } = TONES[tone];
  return (
    <View className="shrink flex-row">
      <View className={`shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-1 ${background}`}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="smallStrong" color={color} numberOfLines={2} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
