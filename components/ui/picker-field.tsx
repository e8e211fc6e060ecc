import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable } from "react-native";

import { FieldFrame, getControlClasses, type FieldProps } from "./field-frame";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  renderSheet: (close: () => void) => ReactElement;
}

/** A control that shows its value and opens a sheet to change it. */
export function PickerField({
  valueText,
  placeholder,
  icon = "chevron-down",
  renderSheet,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = valueText || (placeholder ?? t("common.choose"));
  return (
    <FieldFrame {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        className={`${getControlClasses(field.error)} gap-2 py-2 active:opacity-70`}
      >
        <Text
          color={valueText ? "foreground" : "muted"}
          numberOfLines={2}
          className="min-w-0 flex-1"
        >
          {text}
        </Text>
        <Icon name={icon} color="muted" />
      </Pressable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </FieldFrame>
  );
}
