/** Expiry is worked out on the device too, so that a cached record is right on any later day. */
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import type { ComplianceStatus } from "~/lib/api/generated";
import { getDateInZone } from "~/lib/time-zones";

const EXPIRY_WINDOW_DAYS = 30;

/** Today in `timezone`, as `YYYY-MM-DD`. */
export function getToday(timezone: string): string {
  return getDateInZone(Date.now(), timezone);
}

/** Both dates are `YYYY-MM-DD`. The result is negative once `expiresOn` has passed. */
export function countDaysLeft(expiresOn: string, today: string): number {
  return differenceInCalendarDays(parseISO(expiresOn), parseISO(today));
}

export function computeExpiryStatus(expiresOn: string | null, today: string): ComplianceStatus {
  if (expiresOn === null) return "ok";
  const dayCount = countDaysLeft(expiresOn, today);
  if (dayCount < 0) return "expired";
  return dayCount <= EXPIRY_WINDOW_DAYS ? "expiring" : "ok";
}
