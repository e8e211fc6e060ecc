/** The user's words for a report's sources, columns, values and settings. */
import type {
  ChartSettings,
  ReportColumn,
  ReportQuery,
  ReportRow,
  ReportSource,
} from "~/lib/api/generated";
import { formatDate, formatDateAnswer } from "~/lib/format/dates";
import { formatNumber, formatScore } from "~/lib/format/numbers";
import { i18n } from "~/lib/i18n";

export type Cell = ReportRow["values"][string] | undefined;
export type DateRange = Pick<ReportQuery, "dateFrom" | "dateTo" | "datePreset">;

const LOCAL_MINUTE_LENGTH = "YYYY-MM-DDTHH:MM".length;
const SCORE_KEY = "score";
// An export holds the whole id.
const REFERENCE_KEY = "submissionId";
const REFERENCE_LENGTH = 8;

export function getSourceName({ id, title }: ReportSource): string {
  return title ?? i18n.t(`reports.entities.${id}`, { defaultValue: id });
}

export function isDateColumn({ type }: ReportColumn): boolean {
  return type === "date" || type === "dateTime";
}

/** An instant arrives in the organisation's time zone, and is shown in it. */
export function formatValue(column: ReportColumn, value: Cell): string {
  if (value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map((item) => formatValue(column, item)).join(", ");
  if (typeof value === "boolean") return i18n.t(value ? "common.yes" : "common.no");
  if (typeof value === "number") {
    if (column.key === SCORE_KEY) return formatScore(value);
    return column.unit ? `${formatNumber(value)} ${column.unit}` : formatNumber(value);
  }
  if (isDateColumn(column)) return formatDateAnswer(value.slice(0, LOCAL_MINUTE_LENGTH));
  if (column.key === REFERENCE_KEY) return value.slice(0, REFERENCE_LENGTH).toUpperCase();
  if (column.type === "enum") return column.optionNames[value] ?? value;
  return value;
}

/** A repeating group's cell has one numbered line per answered row. */
export function formatCell(column: ReportColumn, cell: Cell): string {
  if (!column.isRepeated || !Array.isArray(cell)) return formatValue(column, cell);
  return cell
    .flatMap((value, index) =>
      value === null ? [] : `${index + 1}: ${formatValue(column, value)}`,
    )
    .join("\n");
}

export function describeDateRange({ dateFrom, dateTo, datePreset }: DateRange): string {
  const from = dateFrom && formatDate(dateFrom);
  const to = dateTo && formatDate(dateTo);
  if (from && to) return from === to ? from : i18n.t("reports.dates.between", { from, to });
  if (from) return i18n.t("reports.dates.since", { from });
  if (to) return i18n.t("reports.dates.until", { to });
  return i18n.t(`reports.presets.${datePreset ?? "all"}`);
}

export function describeChart(
  { measure = "count", column, groupBy, interval = "day" }: ChartSettings,
  columns: ReportColumn[],
  subject: string,
): string {
  const measured = columns.find(({ key }) => key === column);
  const group = columns.find(({ key }) => key === groupBy);
  const what =
    measure === "count" || !measured
      ? subject
      : i18n.t(`reports.chart.subjects.${measure}`, { column: measured.name });
  return group && !isDateColumn(group)
    ? i18n.t("reports.chart.titles.group", {
        what,
        group: group.label ?? group.name.toLocaleLowerCase(i18n.language),
      })
    : i18n.t(`reports.chart.titles.${interval}`, { what });
}
