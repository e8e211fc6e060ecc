import { isAxiosError } from "axios";

import { parseFailure, type ApiFailure } from "~/lib/api/errors";

import type { OutboxItem } from "./items";

const MAX_UPLOAD_ATTEMPTS = 5;
const BASE_RETRY_DELAY_MS = 2000;
const MAX_RETRY_AFTER_MS = 15 * 60_000;
const REFUSAL_STATUSES = [403, 404, 409, 413, 415, 422];

/** The wait after a failure that says nothing about the item, and is not counted against it. */
export const UNCOUNTED_RETRY_DELAY_MS = 10_000;

/** The token of the items' owner cannot be read, for example from a locked keystore. */
export class TokenUnavailableError extends Error {}

export interface UploadFailure extends ApiFailure {
  /** The wait that a Retry-After header asks for. */
  retryAfterMs: number | null;
}

function parseRetryAfter(error: unknown, now: number): number | null {
  const header: unknown = isAxiosError(error) ? error.response?.headers["retry-after"] : null;
  if (typeof header !== "string") return null;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  if (Number.isNaN(delayMs)) return null;
  return Math.min(Math.max(delayMs, BASE_RETRY_DELAY_MS), MAX_RETRY_AFTER_MS);
}

export function parseUploadFailure(error: unknown, now: number): UploadFailure {
  if (error instanceof TokenUnavailableError) {
    return { status: 401, code: "unauthorized", fields: {}, retryAfterMs: null };
  }
  return { ...parseFailure(error), retryAfterMs: parseRetryAfter(error, now) };
}

export function isDisconnected({ code, status }: UploadFailure): boolean {
  return code === "unreachable" || status === 401;
}

function computeRetryDelay(failureCount: number): number {
  return BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1);
}

/** Returns `item` as it is after an attempt that ended in a refusal, server error or timeout. */
export function applyFailure(
  item: OutboxItem,
  { retryAfterMs, ...failure }: UploadFailure,
  now: number,
): OutboxItem {
  // A 403 or 404 without the API's error body comes from a proxy, and is retried.
  const isRefusal =
    REFUSAL_STATUSES.includes(failure.status ?? 0) && failure.code !== "server_error";
  if (isRefusal) return { ...item, status: "refused", failure };
  const failureCount = item.failureCount + 1;
  return {
    ...item,
    status: failureCount >= MAX_UPLOAD_ATTEMPTS ? "failed" : "queued",
    failure,
    failureCount,
    retryAt: now + Math.max(computeRetryDelay(failureCount), retryAfterMs ?? 0),
  };
}
