import { getToday } from "~/lib/expiry";

import { useCurrentUser } from "./account";

/** Today as `YYYY-MM-DD` in the organisation's time zone. */
export function useOrganisationDate(): string {
  return getToday(useCurrentUser().timezone);
}
