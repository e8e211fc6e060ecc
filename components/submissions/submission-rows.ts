import type { Href } from "expo-router";

import type { SubmissionSummary } from "~/lib/api/generated";
import type { SubmissionItem } from "~/lib/sync/items";

import type { DisplayStatus } from "./status";

/** A list row for a submission on the server or on this device. */
export interface SubmissionRow extends Pick<
  SubmissionSummary,
  "id" | "title" | "siteName" | "userName" | "rejectReason" | "score"
> {
  status: DisplayStatus;
  at: string;
  isLocal: boolean;
  href: Href;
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
  names: { siteName: string; userName: string },
): SubmissionRow {
  const { id, title, status, updatedAt: at } = item;
  const href = status === "draft" ? `/fill/${id}` : "/sync";
  return { id, title, status, at, href, ...names, rejectReason: null, score: null, isLocal: true };
}
