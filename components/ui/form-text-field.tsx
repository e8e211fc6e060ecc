import type { ReactElement } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";

import { describeFieldCode } from "~/lib/format/errors";

import { TextField, type TextFieldProps } from "./text-field";

export const EMAIL_INPUT_PROPS = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

/** A `TextField` bound to a form from `useSubmitForm`. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && describeFieldCode(error.message ?? "invalid")}
      {...props}
    />
  );
}
