/** A report's settings travel in the `query` parameter, so that its link survives a reload. */
import { router } from "expo-router";
import { z } from "zod";

import type { ReportQuery } from "~/lib/api/generated";

export const DATE_PRESETS = [
  "today",
  "last7Days",
  "last30Days",
  "last90Days",
  "thisMonth",
  "lastMonth",
  "thisYear",
] as const;

// The API checks operators and chart settings against the source.
const querySchema = z.object({
  source: z.string(),
  columns: z.array(z.string()).nullish(),
  filters: z.array(z.looseObject({ column: z.string(), operator: z.string() })).nullish(),
  dateFrom: z.iso.date().nullish(),
  dateTo: z.iso.date().nullish(),
  datePreset: z.enum(DATE_PRESETS).nullish(),
  chart: z.looseObject({ groupBy: z.string() }).nullish(),
});

/** Drops everything but the query from a saved report. */
export function extractQuery(value: unknown): ReportQuery {
  return querySchema.parse(value) as ReportQuery;
}

export function encodeQuery(query: ReportQuery): string {
  // The router decodes parameters again, which would alter a literal percent sign.
  return JSON.stringify(query, (_, value: unknown) => value ?? undefined).replaceAll(
    "%",
    "\\u0025",
  );
}

export function decodeQuery(text: string | undefined): ReportQuery | null {
  try {
    return extractQuery(JSON.parse(text ?? ""));
  } catch {
    return null;
  }
}

export function openReport(query: ReportQuery): void {
  router.push({ pathname: "/reports/new", params: { query: encodeQuery(query) } });
}
