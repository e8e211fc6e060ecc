import type { RowField } from "~/lib/api/generated";
import { i18n } from "~/lib/i18n";

import { formatNumber } from "./numbers";

function getVariant({ type, dateMode, multiple }: RowField): string {
  if (type === "date") return dateMode ?? "date";
  return type === "choice" && multiple ? "choices" : type;
}

/**
 * `code` is a violation code or the server's code for one answer. The field's type selects a more
 * specific text, such as `violations.required_photo`.
 */
export function describeViolation(field: RowField, code: string): string {
  return i18n.t(
    [
      `violations.${code}_${getVariant(field)}`,
      `violations.${code}_${field.type}`,
      `violations.${code}`,
      `errors.${code}`,
      "violations.invalid",
    ],
    {
      defaultValue: "",
      min: formatNumber(field.min ?? 0),
      max: formatNumber(field.max ?? 0),
    },
  );
}
