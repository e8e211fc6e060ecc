import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import type { OccurrenceFilters } from "~/services/schedules";

export const PROGRESS_RANGES = ["today", "last7Days", "last30Days", "later"] as const;
export type ProgressRange = (typeof PROGRESS_RANGES)[number];

const FIRST_DAY_OFFSETS = { today: 0, last7Days: -6, last30Days: -29, later: 1 };

/** `today` is `YYYY-MM-DD`. Every range but `later` ends with it. */
export function getRangeDates(range: ProgressRange, today: string): OccurrenceFilters {
  const dateFrom = format(addDays(parseISO(today), FIRST_DAY_OFFSETS[range]), "yyyy-MM-dd");
  return range === "later" ? { dateFrom } : { dateFrom, dateTo: today };
}
