import type { ReactElement } from "react";

import type { FieldProps } from "./field-frame";
import { toggleValue, type Option } from "./option";
import { OptionSheet } from "./option-sheet";
import { PickerField } from "./picker-field";

interface SelectProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<Value> & {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}): ReactElement {
  return (
    <PickerField
      {...field}
      valueText={options.find((option) => option.value === value)?.label}
      renderSheet={(close) => (
        <OptionSheet
          title={field.label}
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={close}
        />
      )}
    />
  );
}

export function MultiSelectField<Value extends string>({
  options,
  values,
  onChange,
  ...field
}: SelectProps<Value> & { values: Value[]; onChange: (values: Value[]) => void }): ReactElement {
  const selected = options.filter((option) => values.includes(option.value));
  return (
    <PickerField
      {...field}
      valueText={selected.map((option) => option.label).join(", ")}
      renderSheet={(close) => (
        <OptionSheet
          isMultiple
          title={field.label}
          options={options}
          selectedValues={values}
          onSelect={(value) => onChange(toggleValue(values, value))}
          onClose={close}
        />
      )}
    />
  );
}
