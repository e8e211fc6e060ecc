import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import type { Recurrence, ScheduleOutput } from "~/lib/api/generated";
import { formatDay, formatTime, formatWithPattern } from "~/lib/format/dates";
import { i18n } from "~/lib/i18n";

/** The index is the API's weekday number. */
export const WEEKDAYS = [
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
  "sunday",
] as const;

const MIN_RANGE_DAY_COUNT = 3;

function formatWeekday(weekday: number): string {
  // 1 January 2024 was a Monday.
  return formatWithPattern(`2024-01-0${weekday + 1}`, "EEEE");
}

/** "Mon to Fri" for consecutive days, and otherwise "Mon, Wed". */
function describeWeekdays(weekdays: number[]): string {
  const names = WEEKDAYS.filter((_, index) => weekdays.includes(index)).map((name) =>
    i18n.t(`schedules.weekdays.${name}`),
  );
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) === names.length - 1;
  if (!isConsecutive || names.length < MIN_RANGE_DAY_COUNT) return names.join(", ");
  return i18n.t("schedules.weekdayRange", { first: names[0], last: names.at(-1) });
}

export function describeRecurrence({
  frequency,
  dueTime,
  dueOn,
  weekdays,
  monthDay,
}: Recurrence): string {
  return i18n.t(`schedules.recurrences.${frequency}`, {
    time: dueTime,
    date: dueOn ? formatDay(dueOn) : "",
    days: describeWeekdays(weekdays ?? []),
    weekday: formatWeekday(weekdays?.[0] ?? 0),
    monthDay: monthDay ?? 1,
  });
}

export function describeAssignees({ role, assigneeNames, userIds = [] }: ScheduleOutput): string {
  if (role) return i18n.t(`schedules.roles.${role}`);
  const names = assigneeNames.join(", ");
  const count = userIds.length - assigneeNames.length;
  return count > 0 ? i18n.t("schedules.namesAndMore", { names, count }) : names;
}

export function describeDueTime(dueAt: string, now: number): string {
  const time = formatTime(dueAt);
  switch (differenceInCalendarDays(parseISO(dueAt), now)) {
    case -1:
      return i18n.t("schedules.due.yesterday");
    case 0:
      return i18n.t("schedules.due.today", { time });
    case 1:
      return i18n.t("schedules.due.tomorrow", { time });
    default:
      return i18n.t("schedules.due.onDay", { day: formatDay(dueAt) });
  }
}
