import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { useIsWide } from "~/lib/hooks/use-is-wide";
import { mergeClasses } from "~/lib/theme/class-names";

import type { ButtonAction } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

export function Chip({
  label,
  icon,
  isSelected = false,
  onPress,
}: ButtonAction & { isSelected?: boolean }): ReactElement {
  const color = isSelected ? "primary" : "foreground";
  return (
    <Pressable
      role="button"
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className="justify-center py-1.5 active:opacity-70"
    >
      <View
        className={mergeClasses(
          "min-h-9 max-w-xs flex-row items-center gap-1 rounded-full border px-3.5 py-0.5",
          isSelected ? "border-primary bg-primary-tint" : "border-border bg-surface",
        )}
      >
        <Text variant="captionStrong" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {icon && <Icon name={icon} size={18} color={color} />}
      </View>
    </Pressable>
  );
}

/** Scrolls sideways on a phone and wraps on a wide screen. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  if (useIsWide()) return <View className="-my-1.5 flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <View className="-mx-4 -my-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
