import type { ReactElement } from "react";
import { View } from "react-native";

import { useFontScale } from "~/lib/hooks/use-font-scale";

import { Button, type ButtonAction } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TONES, type Tone } from "./tones";

// `action` moves below the message when it would leave the message less than this.
const MIN_MESSAGE_WIDTH = 128;
const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "information-outline",
  primary: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  danger: "alert-circle-outline",
};

interface NoticeProps {
  /** Renders nothing when empty. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({
  message,
  title,
  tone = "danger",
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactElement | null {
  const flexBasis = MIN_MESSAGE_WIDTH * useFontScale();
  if (!message) return null;
  const { background, color } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={`flex-row items-center gap-2.5 rounded-xl px-3.5 py-3 ${background}`}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-2">
        <View className="shrink grow" style={{ flexBasis }}>
          {title ? (
            <Text variant="captionStrong" color={color}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={color}>
            {message}
          </Text>
        </View>
        {action && <Button {...action} variant="link" size="compact" className="-mx-1 -my-3" />}
      </View>
    </View>
  );
}
