import type { ApiFailure } from "~/lib/api/errors";

import type { OutboxItem } from "./items";

const MAX_UPLOAD_ATTEMPTS = 5;
const BASE_RETRY_DELAY_MS = 2000;
const UNCOUNTED_RETRY_DELAY_MS = 10_000;
const REFUSAL_STATUSES = [403, 404, 409, 413, 415, 422];

function computeRetryDelay(failureCount: number): number {
  return BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1);
}

/** Returns `item` as it is after a failed attempt at time `now`. */
export function applyFailure(item: OutboxItem, apiFailure: ApiFailure, now: number): OutboxItem {
  const { status, code, fields } = apiFailure;
  // Being offline, signed out or rate-limited says nothing about the item.
  if (code === "unreachable" || status === 401 || status === 429) {
    return { ...item, retryAt: now + UNCOUNTED_RETRY_DELAY_MS };
  }
  const failure = { code, fields };
  const isMediaMissing = code === "media_missing" && item.uploadedIds.length > 0;
  if (REFUSAL_STATUSES.includes(status ?? 0) && !isMediaMissing) {
    return { ...item, status: "refused", failure };
  }
  const failureCount = item.failureCount + 1;
  return {
    ...item,
    status: failureCount >= MAX_UPLOAD_ATTEMPTS ? "failed" : "queued",
    uploadedIds: isMediaMissing ? [] : item.uploadedIds,
    failure,
    failureCount,
    retryAt: now + computeRetryDelay(failureCount),
  };
}
