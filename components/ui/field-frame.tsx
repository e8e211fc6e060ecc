import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "~/lib/theme/class-names";

import { useErrorScroll } from "./error-scroll";
import { Icon } from "./icon";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  helpText?: string | null;
  error?: string;
  isRequired?: boolean;
}

/** The outline that every text-like control shares. */
export function getControlClasses(error: string | undefined, isFocused = false): string {
  return mergeClasses(
    "min-h-[54px] flex-row items-center rounded-xl border border-input bg-surface px-3.5",
    isFocused && "border-2 border-primary px-[13px]",
    error && "border-2 border-danger px-[13px]",
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon name="alert-circle-outline" color="danger" size={20} />
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** The label, help text and error around a control. */
export function FieldFrame({
  label,
  helpText,
  error,
  isRequired,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const fieldRef = useErrorScroll(error);
  return (
    <View ref={fieldRef} collapsable={false} className="gap-2">
      <View>
        <Text variant="label">
          {label}
          {isRequired && (
            <Text variant="label" color="danger">
              {"\u00A0*"}
            </Text>
          )}
        </Text>
        {helpText ? (
          <Text variant="caption" color="muted">
            {helpText}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}
