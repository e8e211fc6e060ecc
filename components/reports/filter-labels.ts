import type { Option } from "~/components/ui/option";
import type { FilterOperator, ReportColumn, ReportFilter } from "~/lib/api/generated";
import { i18n } from "~/lib/i18n";
import { useReportSourcesQuery } from "~/services/reports";
import { useSitesQuery } from "~/services/sites";

import { formatValue, isDateColumn } from "./labels";

const MAX_LISTED_VALUE_COUNT = 2;

export function hasOperand(operator: FilterOperator): boolean {
  return operator !== "isEmpty" && operator !== "isNotEmpty";
}

export function getOperatorName(column: ReportColumn, operator: FilterOperator): string {
  const context = isDateColumn(column) ? "date" : undefined;
  return i18n.t(`reports.operators.${operator}`, { context });
}

/** Returns a lookup of the values that a column's filter can choose from. */
export function useFilterOptions(): (column: ReportColumn) => Option[] {
  const sites = useSitesQuery().data ?? [];
  const sources = useReportSourcesQuery().data ?? [];
  return (column) => {
    if (column.type === "site") return sites.map(({ id, name }) => ({ value: id, label: name }));
    if (column.type === "form") {
      return sources.flatMap(({ id, title }) => (title ? { value: id, label: title } : []));
    }
    return column.options.map((value) => ({ value, label: formatValue(column, value) }));
  };
}

function describeOperand(column: ReportColumn, filter: ReportFilter, options: Option[]): string {
  if (!column.operators.includes("in")) return formatValue(column, filter.value);
  const values = [filter.value].flat();
  const labels = options.flatMap(({ value, label }) => (values.includes(value) ? label : []));
  if (labels.length === values.length && labels.length <= MAX_LISTED_VALUE_COUNT) {
    return labels.join(", ");
  }
  return i18n.t("reports.filters.selectedCount", { count: values.length });
}

export function describeFilter(
  column: ReportColumn,
  filter: ReportFilter,
  options: Option[],
): string {
  const { operator } = filter;
  const parts = { column: column.name, operator: getOperatorName(column, operator) };
  if (!hasOperand(operator)) return i18n.t("reports.filters.withoutValue", parts);
  const value = describeOperand(column, filter, options);
  const isMatch = operator === "in" || operator === "equals";
  return i18n.t(isMatch ? "reports.filters.match" : "reports.filters.withValue", {
    ...parts,
    value,
  });
}
