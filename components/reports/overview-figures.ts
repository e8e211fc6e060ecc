import type { IconName } from "~/components/ui/icon";
import type { OverviewFigure, ReportOverview, ReportQuery } from "~/lib/api/generated";
import { formatNumber, formatScore } from "~/lib/format/numbers";
import { i18n } from "~/lib/i18n";

export interface Statistic {
  label: string;
  icon: IconName;
  value: string;
  /** "3 of 4", for a percentage. */
  detail?: string;
  /** The rows behind the figure. For a percentage, all rows of its denominator. */
  query: ReportQuery;
}

/** The four headline figures, for every site or for one. */
export function buildStatistics(overview: ReportOverview, siteId?: string): Statistic[] {
  const getCount = ({ count, countsBySite }: OverviewFigure): number =>
    siteId ? (countsBySite[siteId] ?? 0) : count;

  function getQuery({ query }: OverviewFigure, groupBy?: string): ReportQuery {
    const chart = groupBy ? { groupBy } : query.chart;
    if (!siteId) return { ...query, chart };
    const isAtSite = { column: "site", operator: "in" as const, value: [siteId] };
    return { ...query, chart, filters: [isAtSite, ...(query.filters ?? [])] };
  }

  function describeShare(
    part: OverviewFigure,
    whole: OverviewFigure,
  ): Pick<Statistic, "value" | "detail"> {
    const [partCount, wholeCount] = [getCount(part), getCount(whole)];
    if (wholeCount === 0) return { value: "–" };
    return {
      value: formatScore((100 * partCount) / wholeCount),
      detail: i18n.t("reports.overview.share", { part: partCount, whole: wholeCount }),
    };
  }

  return [
    {
      label: i18n.t("reports.entities.submissions"),
      icon: "clipboard-text-outline",
      value: formatNumber(getCount(overview.submissions)),
      query: getQuery(overview.submissions),
    },
    {
      label: i18n.t("reports.overview.onTime"),
      icon: "calendar-check-outline",
      ...describeShare(overview.scheduledOnTime, overview.scheduled),
      query: getQuery(overview.scheduled, "status"),
    },
    {
      label: i18n.t("reports.overview.openActions"),
      icon: "checkbox-marked-circle-outline",
      value: formatNumber(getCount(overview.openActions)),
      query: getQuery(overview.openActions, "priority"),
    },
    {
      label: i18n.t("reports.overview.training"),
      icon: "certificate-outline",
      ...describeShare(overview.compliantEmployees, overview.employees),
      query: getQuery(overview.employees, "compliance"),
    },
  ];
}
