import { router, useLocalSearchParams } from "expo-router";
import { z } from "zod";

import type { ListSubmissionsData } from "~/lib/api/generated";

const optionalIdSchema = z.guid().optional().catch(undefined);
const optionalDateSchema = z.iso.date().optional().catch(undefined);

/** The filters live in the URL, so that they survive a reload. An invalid one is ignored. */
const filtersSchema = z.object({
  status: z
    .enum(["draft", "submitted", "approved", "rejected", "signedOff"])
    .optional()
    .catch(undefined),
  siteId: optionalIdSchema,
  templateId: optionalIdSchema,
  dateFrom: optionalDateSchema,
  dateTo: optionalDateSchema,
  flagged: z.literal("true").optional().catch(undefined),
});

export type ListFilters = z.infer<typeof filtersSchema>;

export const NO_FILTERS: ListFilters = Object.fromEntries(
  Object.keys(filtersSchema.shape).map((name) => [name, undefined]),
);

export function useListFilters(): ListFilters {
  return filtersSchema.parse(useLocalSearchParams());
}

export function updateListFilters(changes: ListFilters): void {
  router.setParams(changes);
}

/** Leaves out the status, which has its own row of chips. */
export function countActiveFilters(filters: ListFilters): number {
  const { siteId, templateId, dateFrom, dateTo, flagged } = filters;
  return [siteId, templateId, dateFrom ?? dateTo, flagged].filter(Boolean).length;
}

/** The queue holds what the user can review or sign off, oldest first. */
export function buildListQuery(
  { status, flagged, ...filters }: ListFilters,
  { isQueue, search }: { isQueue: boolean; search?: string },
): ListSubmissionsData["query"] {
  const query = { ...filters, flagged: flagged && true, search: search || undefined };
  if (isQueue) return { ...query, awaitingMe: true, order: "oldest" };
  return { ...query, status: status === "draft" ? undefined : status };
}
