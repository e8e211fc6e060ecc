import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { getDateInZone } from "~/lib/time-zones";
import { useCurrentUser } from "~/providers/account";

import { useNow } from "./use-now";

/** The date `dayOffset` days from today in the organisation's time zone, as `YYYY-MM-DD`. */
export function useOrganisationDay(dayOffset = 0): string {
  const today = getDateInZone(useNow(), useCurrentUser().timezone);
  return format(addDays(parseISO(today), dayOffset), "yyyy-MM-dd");
}
