const DATE_OPTIONS = { year: "numeric", month: "2-digit", day: "2-digit" } as const;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Hermes uses the system's zones, and an older phone lacks newer ones such as Europe/Kyiv. */
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat("en-US", { ...DATE_OPTIONS, timeZone });
  } catch {
    return new Intl.DateTimeFormat("en-US", DATE_OPTIONS);
  }
}

/**
 * The date of `instant` in `timeZone`, as `YYYY-MM-DD`. An unknown zone counts as the device's.
 * @date-fns/tz is not used, because on Hermes it needs Intl polyfills with a time zone database.
 */
export function getDateInZone(instant: number, timeZone: string): string {
  const formatter = formatters.get(timeZone) ?? createFormatter(timeZone);
  formatters.set(timeZone, formatter);
  const [month, day, year] = formatter.format(instant).split("/");
  return `${year}-${month}-${day}`;
}
