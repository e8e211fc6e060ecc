/** Instants are shown in the device's time zone. Calendar dates are never converted. */
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { parseISO } from "date-fns/parseISO";

import type { DateMode } from "~/lib/api/generated";
import { getActiveLanguage, i18n } from "~/lib/i18n";

const DATE_LOCALES = { en: enGB, es };

/** `pattern` is a date-fns pattern, whose names are written in the active language. */
export function formatWithPattern(value: string, pattern: string): string {
  return format(parseISO(value), pattern, { locale: DATE_LOCALES[getActiveLanguage()] });
}

/** Formats `YYYY-MM-DD`, or the day of an instant, as "27 Dec 2026". */
export function formatDate(value: string): string {
  return formatWithPattern(value, "d MMM yyyy");
}

export function formatTime(instant: string): string {
  return format(parseISO(instant), "HH:mm");
}

/** "Today", "Yesterday", "Tomorrow", "27 Dec", or "27 Dec 2026" in another year. */
export function formatDay(value: string): string {
  const date = parseISO(value);
  const dayOffset = differenceInCalendarDays(date, new Date());
  if (dayOffset === 0) return i18n.t("dates.today");
  if (dayOffset === -1) return i18n.t("dates.yesterday");
  if (dayOffset === 1) return i18n.t("dates.tomorrow");
  return isThisYear(date) ? formatWithPattern(value, "d MMM") : formatDate(value);
}

export function formatDateTime(instant: string): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** The time is not parsed, because it may not exist in the viewer's time zone. */
export function formatDateAnswer(value: string, mode: DateMode = "date"): string {
  if (mode === "time") return value;
  const [date = "", time] = value.split("T");
  return time ? `${formatDate(date)}, ${time}` : formatDate(date);
}
