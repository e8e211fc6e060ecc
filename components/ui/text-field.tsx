import { useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";

import { mergeClasses } from "~/lib/theme/class-names";
import { useThemeColors } from "~/lib/theme/colors";

import { FieldFrame, getControlClasses, type FieldProps } from "./field-frame";
import { IconButton } from "./icon-button";
import { Text } from "./text";

export interface TextFieldProps extends FieldProps, TextInputProps {
  suffix?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  helpText,
  error,
  isRequired,
  suffix,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame {...{ label, helpText, error, isRequired }}>
      <View className={getControlClasses(error, isFocused)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={props.multiline ? "top" : "center"}
          className={mergeClasses(
            "min-w-0 flex-1 self-stretch py-3 font-inter text-[1rem] text-foreground web:outline-none",
            props.multiline && "min-h-28",
          )}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        {suffix ? (
          <Text variant="caption" color="muted" className="pl-2">
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <View className="-mr-2.5">
            <IconButton
              variant="plain"
              icon={isRevealed ? "eye-off-outline" : "eye-outline"}
              label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
