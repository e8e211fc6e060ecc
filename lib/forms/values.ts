/** Values are what the inputs hold. They differ from answers in that numbers are still text. */
import type { FormField } from "~/lib/api/generated";

import { evaluateAnswers, isRowList, type Answers, type Evaluation } from "./evaluation";
import { formatNumberInput, parseNumber } from "./numbers";

export type FormValues = Record<string, unknown>;

function getBlankValue({ type }: FormField): unknown {
  if (type === "group") return [];
  return type === "checkbox" ? false : null;
}

function mapValues(
  fields: FormField[],
  source: Answers,
  convertNumber: (value: unknown) => unknown,
): Answers {
  const entries = fields.map((field) => {
    const value = source[field.key] ?? getBlankValue(field);
    if (field.type === "number") return [field.key, convertNumber(value)];
    if (field.type !== "group" || !isRowList(value)) return [field.key, value];
    return [field.key, value.map((row) => mapValues(field.fields ?? [], row, convertNumber))];
  });
  return Object.fromEntries(entries);
}

export function convertAnswersToValues(fields: FormField[], answers: Answers): FormValues {
  return mapValues(fields, answers, (value) =>
    typeof value === "number" ? formatNumberInput(value) : value,
  );
}

/** Text that is not a number is kept as text, so that it is reported and never dropped. */
export function evaluateValues(fields: FormField[], values: FormValues): Evaluation {
  const answers = mapValues(fields, values, (value) =>
    typeof value === "string" ? (parseNumber(value) ?? value) : value,
  );
  return evaluateAnswers(fields, answers);
}
