const formatters = new Map<string, Intl.DateTimeFormat>();

/**
 * The date of `instant` in `timeZone`, as `YYYY-MM-DD`.
 * @date-fns/tz is not used, because on Hermes it needs Intl polyfills with a time zone database.
 */
export function getDateInZone(instant: number, timeZone: string): string {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  formatters.set(timeZone, formatter);
  const [month, day, year] = formatter.format(instant).split("/");
  return `${year}-${month}-${day}`;
}
