import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "~/lib/theme/class-names";

import { ChoicePressable } from "./choice-pressable";
import type { Option } from "./option";
import { Text } from "./text";

interface SegmentedControlProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row flex-wrap rounded-3xl bg-control p-1 lg:self-start lg:border lg:border-border lg:bg-surface"
    >
      {options.map((option) => (
        <ChoicePressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          hitSlop={{ top: 4, bottom: 4 }}
          onPress={() => onChange(option.value)}
          className={mergeClasses(
            "min-h-10 max-w-full grow items-center justify-center rounded-full px-1.5 py-1 active:opacity-70 lg:px-5",
            option.value === value && "bg-primary",
          )}
        >
          <Text
            variant="captionStrong"
            color={option.value === value ? "on-fill" : "muted"}
            className="text-center"
          >
            {option.label}
          </Text>
        </ChoicePressable>
      ))}
    </View>
  );
}
