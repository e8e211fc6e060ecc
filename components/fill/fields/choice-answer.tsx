import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getOptionAppearance } from "~/components/answers/option-tone";
import { ChoicePressable } from "~/components/ui/choice-pressable";
import { FieldFrame } from "~/components/ui/field-frame";
import { Icon } from "~/components/ui/icon";
import { toggleValue } from "~/components/ui/option";
import { MultiSelectField, SelectField } from "~/components/ui/select-field";
import { Text } from "~/components/ui/text";
import { TONES, type Tone } from "~/components/ui/tones";
import { mergeClasses } from "~/lib/theme/class-names";

import type { InputProps } from "./input-props";

const MAX_INLINE_OPTION_COUNT = 6;
const SELECTED_BORDERS: Partial<Record<Tone, string>> = {
  primary: "border-primary",
  success: "border-success",
  danger: "border-danger",
};

export function ChoiceAnswer({
  field,
  frame,
  value,
  onChange,
}: InputProps<string | string[]>): ReactElement {
  const { t } = useTranslation();
  const options = field.options ?? [];
  const selected = [value ?? []].flat();

  function toggleOption(option: string): void {
    if (field.multiple) onChange(toggleValue(selected, option));
    else onChange(value === option ? null : option);
  }

  if (options.length > MAX_INLINE_OPTION_COUNT) {
    const items = options.map((option) => ({ value: option, label: option }));
    return field.multiple ? (
      <MultiSelectField {...frame} options={items} values={selected} onChange={onChange} />
    ) : (
      <SelectField {...frame} options={items} value={selected[0]} onChange={toggleOption} />
    );
  }

  return (
    <FieldFrame
      {...frame}
      helpText={frame.helpText || (field.multiple ? t("fill.chooseAll") : null)}
    >
      <View
        role={field.multiple ? "group" : "radiogroup"}
        aria-label={field.label}
        className="flex-row flex-wrap gap-2"
      >
        {options.map((option) => {
          const isSelected = selected.includes(option);
          const { tone, icon } = getOptionAppearance(field, option);
          const { background, color } = TONES[tone];
          return (
            <ChoicePressable
              key={option}
              role={field.multiple ? "checkbox" : "radio"}
              aria-label={option}
              aria-checked={isSelected}
              onPress={() => toggleOption(option)}
              className={mergeClasses(
                "min-h-[50px] min-w-[30%] max-w-full grow flex-row items-center justify-center gap-1.5 rounded-xl border border-outline bg-surface py-2 active:opacity-70",
                // The padding reserves the icon's width, so that no target moves on selection.
                isSelected ? "px-2" : "px-[21px]",
                frame.error && "border-2 border-danger",
                isSelected && [background, SELECTED_BORDERS[tone]],
              )}
            >
              {isSelected && <Icon name={icon} color={color} size={20} />}
              <Text variant="label" color={isSelected ? color : "foreground"} className="shrink">
                {option}
              </Text>
            </ChoicePressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
