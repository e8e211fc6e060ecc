/** Keeps a draft's corrective actions attached to the answers that they were raised from. */
import { evaluateValues } from "~/lib/forms/values";

import type { DraftAction, SubmissionItem } from "./items";

/** The rows of each repeating group as JSON, because the form mutates its values in place. */
export type RowSnapshots = Map<string, string[]>;

/** Covers only the groups that have an action. */
export function snapshotRows({ actions = [], values }: SubmissionItem): RowSnapshots {
  const snapshots: RowSnapshots = new Map();
  for (const { answerPath } of actions) {
    const [groupKey = "", rowIndex] = answerPath.split(".");
    const rows = values[groupKey];
    if (rowIndex && Array.isArray(rows)) {
      snapshots.set(
        groupKey,
        rows.map((row) => JSON.stringify(row)),
      );
    }
  }
  return snapshots;
}

function findRemovedIndex(previousRows: string[] = [], rows: string[] = []): number | null {
  if (rows.length !== previousRows.length - 1) return null;
  return previousRows.findIndex((row, index) => row !== rows[index]);
}

/** After a group row is removed, drops its actions and renumbers those of later rows. */
export function realignActions(
  actions: DraftAction[],
  previous: RowSnapshots,
  current: RowSnapshots,
): DraftAction[] {
  let realigned = actions;
  for (const [groupKey, rows] of current) {
    const removedIndex = findRemovedIndex(previous.get(groupKey), rows);
    if (removedIndex === null) continue;
    realigned = realigned.flatMap((action) => {
      const [key, indexText, fieldKey] = action.answerPath.split(".");
      const index = Number(indexText);
      if (key !== groupKey || index < removedIndex) return action;
      if (index === removedIndex) return [];
      return { ...action, answerPath: `${key}.${index - 1}.${fieldKey}` };
    });
  }
  return realigned;
}

/** An action is not sent when its answer has been changed to one that is not flagged. */
export function listFlaggedActions({
  actions,
  fields,
  values,
}: SubmissionItem): DraftAction[] | undefined {
  if (!actions) return undefined;
  const { flaggedPaths } = evaluateValues(fields, values);
  return actions.filter((action) => flaggedPaths.includes(action.answerPath));
}
