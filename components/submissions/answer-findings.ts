/** What a reviewer should look at first: failed items, and answers that changed. */
import type { FormField, RowField, SubmissionDetail } from "~/lib/api/generated";
import {
  evaluateAnswers,
  type AnswerEntry,
  type Answers,
  type Evaluation,
} from "~/lib/forms/evaluation";
import { i18n } from "~/lib/i18n";

export interface FlaggedAnswer {
  entry: AnswerEntry;
  /** The answers that are asked because of `entry`, directly or through another follow-up. */
  followUps: AnswerEntry[];
}

export interface AnswerChange {
  path: string;
  field: RowField;
  before: unknown;
  after: unknown;
}

/** "group.index." inside a repeating group, and otherwise "". */
function getRowPrefix(path: string): string {
  return path.slice(0, path.lastIndexOf(".") + 1);
}

/** Names the row too when the answer is in a repeating group. */
export function describeQuestion(fields: FormField[], path: string, { label }: RowField): string {
  const [groupKey, rowIndex] = path.split(".");
  if (rowIndex === undefined) return label;
  const group = fields.find(({ key }) => key === groupKey)?.label;
  return i18n.t("submissions.rowLabel", { group, number: Number(rowIndex) + 1, label });
}

/** A follow-up that is itself flagged is listed on its own. */
export function findFlaggedAnswers({ entries, flaggedPaths }: Evaluation): FlaggedAnswer[] {
  const flagged: FlaggedAnswer[] = [];
  const ownersByPath = new Map<string, FlaggedAnswer>();
  for (const entry of entries) {
    const causePath = getRowPrefix(entry.path) + (entry.field.visibleWhen?.fieldKey ?? "");
    let owner = ownersByPath.get(causePath);
    if (flaggedPaths.includes(entry.path)) {
      owner = { entry, followUps: [] };
      flagged.push(owner);
    } else {
      owner?.followUps.push(entry);
    }
    if (owner) ownersByPath.set(entry.path, owner);
  }
  return flagged;
}

/** Changed and added answers in form order, followed by the removed ones. */
function findChanges(fields: FormField[], before: Answers, after: Answers): AnswerChange[] {
  const changes = new Map<string, AnswerChange>();
  for (const { path, field, value } of evaluateAnswers(fields, after).entries) {
    changes.set(path, { path, field, before: null, after: value });
  }
  for (const { path, field, value } of evaluateAnswers(fields, before).entries) {
    changes.set(path, { path, field, before: value, after: changes.get(path)?.after ?? null });
  }
  return [...changes.values()].filter(
    (change) => JSON.stringify(change.before) !== JSON.stringify(change.after),
  );
}

/** What `revision` changed, or null when the caller cannot read the one before it. */
export function findRevisionChanges(
  submission: SubmissionDetail,
  revision: number,
): AnswerChange[] | null {
  const revisions = [...submission.earlierRevisions, submission];
  const index = revisions.findIndex((item) => item.revision === revision);
  const [before, after] = [revisions[index - 1], revisions[index]];
  return before && after ? findChanges(submission.fields, before.answers, after.answers) : null;
}
