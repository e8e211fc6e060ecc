import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { useFontScale } from "~/lib/hooks/use-font-scale";

import { Button, type ButtonAction } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TONES, type Tone } from "./tones";

// Below this height, in text-scaled units, the full picture pushes the action off a list screen.
const MIN_FULL_HEIGHT = 740;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "primary",
  action,
}: EmptyStateProps): ReactElement {
  const { background, color } = TONES[tone];
  const isCompact = useWindowDimensions().height / useFontScale() < MIN_FULL_HEIGHT;
  return (
    <View className={`grow items-center justify-center gap-2 px-6 ${isCompact ? "py-4" : "py-12"}`}>
      <View className={`rounded-full ${background} ${isCompact ? "p-3.5" : "mb-3 p-7"}`}>
        <Icon name={icon} color={color} size={isCompact ? 28 : 48} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-xs text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-40 max-w-full" />}
    </View>
  );
}

/** An `EmptyState` that fills its parent, and scrolls where large text makes it taller. */
export function ScrollableEmptyState(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <EmptyState {...props} />
    </ScrollView>
  );
}
