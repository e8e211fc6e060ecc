import type { Href } from "expo-router";

import type { SubmissionSummary } from "~/lib/api/generated";
import { matchesSearch } from "~/lib/format/text";
import { countQuestions } from "~/lib/forms/pages";
import { evaluateValues } from "~/lib/forms/values";
import type { SubmissionItem } from "~/lib/sync/items";

import type { ListFilters } from "./list-filters";
import type { DisplayStatus } from "./status";

interface DraftProgress {
  answered: number;
  total: number;
}

/** A list row for a submission on the server or on this device. */
export interface SubmissionRow extends Pick<
  SubmissionSummary,
  "id" | "title" | "siteName" | "userId" | "userName" | "rejectReason" | "score" | "flagCount"
> {
  status: DisplayStatus;
  at: string;
  isLocal: boolean;
  href: Href;
  progress?: DraftProgress;
}

/** Counts the visible questions. A repeating group is one question. */
function computeDraftProgress({ fields, values }: SubmissionItem): DraftProgress {
  const { answers, violations, visiblePaths } = evaluateValues(fields, values);
  const visibleKeys = new Set(visiblePaths);
  return {
    answered: Object.keys(answers).filter((key) => !violations[key]).length,
    total: countQuestions(fields.filter(({ key }) => visibleKeys.has(key))),
  };
}

/** Unsent work has no submission date or failed items yet, so those filters exclude it. */
export function matchesFilters(
  item: SubmissionItem,
  filters: ListFilters,
  search: string,
): boolean {
  const names = ["status", "siteId", "templateId"] as const;
  return (
    !(filters.dateFrom ?? filters.dateTo ?? filters.flagged) &&
    names.every((name) => filters[name] === undefined || filters[name] === item[name]) &&
    matchesSearch(item.title, search)
  );
}

export function convertSummaryToRow(summary: SubmissionSummary): SubmissionRow {
  return {
    ...summary,
    at: summary.submittedAt,
    isLocal: false,
    href: `/submissions/${summary.id}`,
  };
}

export function convertItemToRow(
  item: SubmissionItem,
  owner: Pick<SubmissionRow, "siteName" | "userId" | "userName">,
): SubmissionRow {
  const { id, title, status, updatedAt: at } = item;
  const row = { id, title, status, at, ...owner, rejectReason: null, score: null, flagCount: 0 };
  return status === "draft"
    ? { ...row, isLocal: true, href: `/fill/${id}`, progress: computeDraftProgress(item) }
    : { ...row, isLocal: true, href: "/sync" };
}
