import { TZDate } from "@date-fns/tz";
import { format } from "date-fns";

import { useCurrentUser } from "~/providers/account";

/** Today as `YYYY-MM-DD` in the organisation's time zone. */
export function useOrganisationDate(): string {
  return format(TZDate.tz(useCurrentUser().timezone), "yyyy-MM-dd");
}
