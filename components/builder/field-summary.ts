import type { Condition, ConditionOperator, FormField } from "~/lib/api/generated";
import { locateField } from "~/lib/builder/field-tree";
import { formatDateAnswer } from "~/lib/format/dates";
import { formatNumber } from "~/lib/format/numbers";
import { joinDetails } from "~/lib/format/text";
import { isQuestion } from "~/lib/forms/pages";
import { i18n } from "~/lib/i18n";

import { getFieldKind } from "./field-types";

export function getFieldTitle(field: FormField): string {
  return field.label.trim() || i18n.t("builder.untitled");
}

export function getPageTitle(page: FormField, fields: FormField[]): string {
  const earlierFields = fields.slice(0, fields.indexOf(page) + 1);
  // Fields before the first page field form a page of their own.
  const number = earlierFields.filter(({ type }, index) => index === 0 || type === "page").length;
  return joinDetails(i18n.t("builder.pageNumber", { number }), page.label);
}

/** Dates have their own words for order: "is after", not "is more than". */
export function getOperatorName(
  operator: ConditionOperator,
  source: FormField,
): ConditionOperator | "after" | "before" {
  if (source.type === "date" && operator === "greaterThan") return "after";
  return source.type === "date" && operator === "lessThan" ? "before" : operator;
}

function formatConditionValue({ value }: Condition, source: FormField): string {
  if (typeof value === "boolean") return i18n.t(value ? "builder.ticked" : "builder.unticked");
  if (typeof value === "number") return formatNumber(value);
  if (!value) return "…";
  const isDate = source.type === "date" && /^\d{4}-/.test(value);
  return isDate ? formatDateAnswer(value, source.dateMode) : value;
}

export function describeCondition({ visibleWhen }: FormField, fields: FormField[]): string {
  if (!visibleWhen) return "";
  const source = locateField(fields, visibleWhen.fieldKey)?.field;
  if (!source) return i18n.t("builder.summary.deletedSource");
  return i18n.t(`builder.summary.when.${getOperatorName(visibleWhen.operator, source)}`, {
    label: getFieldTitle(source),
    value: formatConditionValue(visibleWhen, source),
  });
}

function describeRange({ min, max }: FormField): string {
  const [minText, maxText] = [min, max].map(
    (bound) => typeof bound === "number" && formatNumber(bound),
  );
  if (minText && maxText) return i18n.t("builder.summary.range", { min: minText, max: maxText });
  if (minText) return i18n.t("builder.summary.min", { min: minText });
  return maxText ? i18n.t("builder.summary.max", { max: maxText }) : "";
}

function describeKind(field: FormField): string {
  const { type, linkEntity, dateMode } = field;
  if (type === "recordLink" && linkEntity) return i18n.t(`builder.linkEntities.${linkEntity}`);
  if (type === "date" && dateMode) return i18n.t(`builder.dateModes.${dateMode}`);
  return i18n.t(`fieldTypes.${getFieldKind(field)}`);
}

/** For example "Number · 0 to 99,999 · required". */
export function describeField(field: FormField, fields: FormField[]): string {
  const kind = getFieldKind(field);
  const courses = field.requiredCourses?.join(", ");
  return joinDetails(
    describeKind(field),
    kind === "choice" && i18n.t("builder.summary.options", { count: field.options?.length ?? 0 }),
    kind === "number" && describeRange(field),
    courses && i18n.t("builder.summary.courses", { courses }),
    isQuestion(field) && field.required && i18n.t("builder.summary.required"),
    describeCondition(field, fields),
  );
}
