import { isAxiosError } from "axios";
import { z } from "zod";

import type { ErrorBody } from "./generated";

export interface ApiFailure extends Pick<ErrorBody, "code"> {
  /** Null when the API did not answer. */
  status: number | null;
  fields: NonNullable<ErrorBody["fields"]>;
}

/** A 2xx response that did not come from the API, such as a captive portal's page. */
export class UnexpectedResponseError extends Error {}

/** An error response to a request that did not go through axios. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {
    super(`the API answered with status=${status}`);
  }
}

const errorBodySchema = z.object({
  code: z.string(),
  fields: z.record(z.string(), z.string()).default({}),
});

function parseErrorResponse({ status, data }: { status: number; data: unknown }): ApiFailure {
  const body = errorBodySchema.safeParse(data);
  if (body.success) return { status, ...body.data };
  return { status, code: status === 413 ? "too_large" : "server_error", fields: {} };
}

export function parseFailure(error: unknown): ApiFailure {
  const unreachable = { status: null, code: "unreachable", fields: {} };
  if (error instanceof UnexpectedResponseError) return unreachable;
  if (error instanceof HttpError) return parseErrorResponse(error);
  if (!isAxiosError(error)) return { ...unreachable, code: "unknown" };
  if (!error.response) {
    const isTimeout = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT";
    return isTimeout ? { ...unreachable, code: "timeout" } : unreachable;
  }
  return parseErrorResponse(error.response);
}

export function isConnectionFailure(error: unknown): boolean {
  return ["unreachable", "timeout"].includes(parseFailure(error).code);
}
