import { differenceInDays } from "date-fns/differenceInDays";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";

import type { NewsOutput } from "~/lib/api/generated";
import { formatDay } from "~/lib/format/dates";
import { i18n } from "~/lib/i18n";

const MAX_RELATIVE_DAYS = 7;

export function formatPostAge({ postedAt }: NewsOutput): string {
  const now = new Date();
  const dayCount = differenceInDays(now, postedAt);
  if (dayCount >= MAX_RELATIVE_DAYS) return formatDay(postedAt);
  if (dayCount > 0) return i18n.t("news.daysAgo", { count: dayCount });
  const hourCount = differenceInHours(now, postedAt);
  if (hourCount > 0) return i18n.t("news.hoursAgo", { count: hourCount });
  const minuteCount = differenceInMinutes(now, postedAt);
  if (minuteCount > 0) return i18n.t("news.minutesAgo", { count: minuteCount });
  return i18n.t("news.justNow");
}

export function describePostScope({ siteName }: NewsOutput): string {
  return siteName ?? i18n.t("news.company");
}
