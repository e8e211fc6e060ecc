import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
} from "react-hook-form";

import { describeFieldCode } from "~/lib/format/errors";

interface BoundFieldProps<Input extends FieldValues, Name extends Path<Input>, Output> {
  control: Control<Input, unknown, Output>;
  name: Name;
  render: (field: {
    value: PathValue<Input, Name>;
    onChange: (value: PathValue<Input, Name>) => void;
    error: string | undefined;
  }) => ReactElement;
}

/** Binds any control to a form from `useSubmitForm`, with its error in the user's words. */
export function BoundField<Input extends FieldValues, Name extends Path<Input>, Output>({
  control,
  name,
  render,
}: BoundFieldProps<Input, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && describeFieldCode(fieldState.error.message ?? "invalid");
  return render({ value: field.value, onChange: field.onChange, error });
}
