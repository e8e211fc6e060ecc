import type { FieldProps } from "~/components/ui/field-frame";
import type { FormField } from "~/lib/api/generated";

export interface InputProps<Value> {
  field: FormField;
  /** `key`, or `group.index.key` inside a repeating group. */
  path: string;
  /** The label, help text, required mark and error, to spread into the control. */
  frame: FieldProps;
  value: Value | null;
  onChange: (value: Value | null) => void;
}
