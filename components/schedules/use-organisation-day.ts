import { TZDate } from "@date-fns/tz";
import { addDays, format } from "date-fns";

import { useCurrentUser } from "~/providers/account";

import { useNow } from "./use-now";

/** The date `dayOffset` days from today in the organisation's time zone, as `YYYY-MM-DD`. */
export function useOrganisationDay(dayOffset = 0): string {
  return format(addDays(new TZDate(useNow(), useCurrentUser().timezone), dayOffset), "yyyy-MM-dd");
}
