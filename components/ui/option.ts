export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

/** Returns `values` with `value` added, or removed when it is present. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}
