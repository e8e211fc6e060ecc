import * as Checkbox from "@rn-primitives/checkbox";
import * as Switch from "@rn-primitives/switch";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import Animated from "react-native-reanimated";

import { playSelectionHaptic } from "~/lib/device/haptics";
import { mergeClasses } from "~/lib/theme/class-names";

import { FieldError, type FieldProps } from "./field-frame";
import { Icon } from "./icon";
import { buildKeyActivationProps } from "./key-activation";
import { Text } from "./text";

const THUMB_TRAVEL = 20;
const THUMB_STYLE = { transitionProperty: "transform", transitionDuration: 120 } as const;

interface ToggleProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

function ToggleLabel({ label, helpText, isRequired }: FieldProps): ReactElement {
  return (
    <View className="flex-1">
      <Text variant="value">
        {label}
        {isRequired && <Text color="danger">{" *"}</Text>}
      </Text>
      {helpText ? (
        <Text variant="caption" color="muted">
          {helpText}
        </Text>
      ) : null}
    </View>
  );
}

function buildToggleProps({ value, onChange }: Pick<ToggleProps, "value" | "onChange">): object {
  return { onPress: playSelectionHaptic, ...buildKeyActivationProps(" ", () => onChange(!value)) };
}

export function CheckboxField({ value, onChange, error, ...field }: ToggleProps): ReactElement {
  return (
    <View className="gap-2">
      <Checkbox.Root asChild checked={value} onCheckedChange={onChange} aria-label={field.label}>
        <Pressable
          {...buildToggleProps({ value, onChange })}
          className={mergeClasses(
            "min-h-[54px] flex-row items-center gap-3 rounded-xl border px-3.5 py-3 active:opacity-70",
            value ? "border-primary bg-primary-tint" : "border-outline bg-surface",
            error && "border-2 border-danger",
          )}
        >
          <Icon
            name={value ? "checkbox-marked" : "checkbox-blank-outline"}
            color={value ? "primary" : "input"}
            size={26}
          />
          <ToggleLabel {...field} />
        </Pressable>
      </Checkbox.Root>
      <FieldError message={error} />
    </View>
  );
}

export function SwitchField({ value, onChange, error, ...field }: ToggleProps): ReactElement {
  return (
    <View>
      <Switch.Root asChild checked={value} onCheckedChange={onChange} aria-label={field.label}>
        <Pressable
          {...buildToggleProps({ value, onChange })}
          // The primitive would have a phone read an English "on" or "off" in every language.
          aria-valuetext={undefined}
          className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-70"
        >
          <ToggleLabel {...field} />
          <View
            className={mergeClasses(
              "h-7 w-12 items-start justify-center rounded-full px-1",
              value ? "bg-primary" : "bg-input",
            )}
          >
            <Animated.View
              style={[THUMB_STYLE, { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] }]}
            >
              <View className="h-5 w-5 rounded-full bg-background" />
            </Animated.View>
          </View>
        </Pressable>
      </Switch.Root>
      <FieldError message={error} />
    </View>
  );
}
