import type { ImportField, ImportKind } from "~/lib/api/generated";
import { i18n } from "~/lib/i18n";

/** A person's tag is their badge number. */
export function getFieldLabel(kind: ImportKind, field: ImportField): string {
  const isBadge = field === "tag" && kind !== "equipment";
  return i18n.t(isBadge ? "roster.badgeTag" : `imports.fields.${field}`);
}
