/**
 * Visibility, validation and score of a set of answers.
 * The server implements the same rules; both run `tests/form-rule-cases.json`.
 */
import type { FormField, RowField } from "~/lib/api/generated";

import { isBlank, isConditionMet } from "./conditions";
import { VALUE_CHECKS, type ViolationCode } from "./value-rules";

export const MAX_GROUP_ROW_COUNT = 200;

export type Answers = Record<string, unknown>;

/** A valid answer. `path` is `key`, or `group.index.key` inside a repeating group. */
export interface AnswerEntry {
  path: string;
  field: RowField;
  value: unknown;
}

interface Findings {
  violations: Record<string, ViolationCode>;
  entries: AnswerEntry[];
  visiblePaths: string[];
}

export interface Evaluation extends Findings {
  /** The input without blank answers and the answers of hidden fields. */
  answers: Answers;
  flaggedPaths: string[];
  /** The percentage of scored answers that are not flagged; null without scored answers. */
  score: number | null;
}

export function isRowList(value: unknown): value is Answers[] {
  const isRow = (row: unknown): boolean =>
    typeof row === "object" && row !== null && !Array.isArray(row);
  return Array.isArray(value) && value.every(isRow);
}

function getSelectedOptions({ field, value }: AnswerEntry): string[] {
  return field.type === "choice" ? [value as string | string[]].flat() : [];
}

function isFlagged(entry: AnswerEntry): boolean {
  return getSelectedOptions(entry).some((option) => entry.field.flaggedOptions?.includes(option));
}

/** Only a choice that has a flagged option can fail, so only such a choice is scored. */
function isScored(entry: AnswerEntry): boolean {
  const { flaggedOptions, unscoredOptions } = entry.field;
  return (
    Boolean(flaggedOptions?.length) &&
    getSelectedOptions(entry).some((option) => !unscoredOptions?.includes(option))
  );
}

function computeScore(entries: AnswerEntry[]): number | null {
  const scored = entries.filter(isScored);
  const passCount = scored.filter((entry) => !isFlagged(entry)).length;
  return scored.length > 0 ? (100 * passCount) / scored.length : null;
}

function collectRows(
  findings: Findings,
  group: FormField,
  rows: unknown,
  outer: Answers,
): Answers[] {
  if (!isRowList(rows) || rows.length > MAX_GROUP_ROW_COUNT) {
    findings.violations[group.key] = isRowList(rows) ? "too_many" : "invalid";
    return [];
  }
  return rows.map((row, index) =>
    collectAnswers(findings, group.fields ?? [], row, outer, `${group.key}.${index}.`),
  );
}

function collectAnswers(
  findings: Findings,
  fields: FormField[],
  answers: Answers,
  outer: Answers,
  prefix: string,
): Answers {
  const retained: Answers = {};
  const isShown = ({ visibleWhen: condition }: RowField): boolean =>
    !condition ||
    isConditionMet(condition, retained[condition.fieldKey] ?? outer[condition.fieldKey]);
  let isPageVisible = true;
  for (const field of fields) {
    if (field.type === "page") isPageVisible = isShown(field);
    if (!isPageVisible || !isShown(field)) continue;
    const path = prefix + field.key;
    const value = answers[field.key];
    findings.visiblePaths.push(path);
    if (field.type === "page" || field.type === "instruction") continue;
    if (isBlank(value)) {
      if (field.required) findings.violations[path] = "required";
    } else if (field.type === "group") {
      retained[field.key] = collectRows(findings, field, value, retained);
    } else {
      retained[field.key] = value;
      const violation = VALUE_CHECKS[field.type]?.(field, value);
      if (violation) findings.violations[path] = violation;
      else findings.entries.push({ path, field, value });
    }
  }
  const knownKeys = new Set(fields.map((field) => field.key));
  for (const key of Object.keys(answers)) {
    if (!knownKeys.has(key)) findings.violations[prefix + key] = "unknown_field";
  }
  return retained;
}

export function evaluateAnswers(fields: FormField[], answers: Answers): Evaluation {
  const findings: Findings = { violations: {}, entries: [], visiblePaths: [] };
  const retained = collectAnswers(findings, fields, answers, {}, "");
  return {
    ...findings,
    answers: retained,
    flaggedPaths: findings.entries.filter(isFlagged).map((entry) => entry.path),
    score: computeScore(findings.entries),
  };
}
