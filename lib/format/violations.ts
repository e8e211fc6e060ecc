import type { RowField } from "~/lib/api/generated";
import type { ViolationCode } from "~/lib/forms/value-rules";
import { i18n } from "~/lib/i18n";

import { formatNumber } from "./numbers";

/** The field's type selects a more specific text, such as `violations.required_photo`. */
export function describeViolation(field: RowField, code: ViolationCode): string {
  return i18n.t([`violations.${code}_${field.type}`, `violations.${code}`], {
    defaultValue: "",
    min: formatNumber(field.min ?? 0),
    max: formatNumber(field.max ?? 0),
  });
}
