import type { Condition, ConditionOperator, FieldType, FormField } from "~/lib/api/generated";

const ORDERED_OPERATORS: ConditionOperator[] = ["equals", "notEquals", "greaterThan", "lessThan"];
const COMPARISON_OPERATORS: Partial<Record<FieldType, ConditionOperator[]>> = {
  text: ["equals", "notEquals", "contains"],
  number: ORDERED_OPERATORS,
  date: ORDERED_OPERATORS,
  choice: ["equals", "notEquals"],
};

/** The operators that are meaningful for the answer to `source`; the first is the default. */
export function listOperators(source: FormField): ConditionOperator[] {
  if (source.type === "checkbox") return ["equals"];
  if (source.type === "choice" && source.multiple) return ["contains", "isNotEmpty"];
  return [...(COMPARISON_OPERATORS[source.type] ?? []), "isNotEmpty"];
}

/** Defaults to the flagged option, because most follow-up questions are about a failure. */
export function createCondition(source: FormField): Condition {
  const [operator = "isNotEmpty"] = listOperators(source);
  const option = source.flaggedOptions?.[0] ?? source.options?.[0] ?? null;
  return { fieldKey: source.key, operator, value: source.type === "checkbox" ? true : option };
}
