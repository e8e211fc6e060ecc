import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow } from "~/components/ui/chip";
import type { ReportFilter, ReportQuery, ReportSourceDetail } from "~/lib/api/generated";
import { useIsNarrow } from "~/lib/hooks/use-is-narrow";

import { ChartSheet } from "./chart-sheet";
import { ColumnsSheet, selectColumns } from "./columns-sheet";
import { DateRangeSheet } from "./date-range-sheet";
import { describeFilter, useFilterOptions } from "./filter-labels";
import { FilterSheet } from "./filter-sheet";
import { describeDateRange } from "./labels";

const MAX_FILTER_COUNT = 20;
const MAX_WRAPPED_FILTER_COUNT = 1;

interface QueryChipsProps {
  source: ReportSourceDetail;
  query: ReportQuery;
  onChange: (change: Partial<ReportQuery>) => void;
}

function WrappingChipRow({ children }: PropsWithChildren): ReactElement {
  return <View className="-my-1.5 flex-row flex-wrap gap-x-2">{children}</View>;
}

/** Each chip states one setting of the report, and opens the sheet that changes it. */
export function QueryChips({ source, query, onChange }: QueryChipsProps): ReactElement {
  const { t } = useTranslation();
  const getOptions = useFilterOptions();
  // A number is the index of a filter.
  const [editor, setEditor] = useState<"dates" | "columns" | "chart" | number | null>(null);
  const filters = query.filters ?? [];
  const dateColumn = source.columns.find(({ key }) => key === source.dateColumn);
  // Wrapping keeps the chart's chip in view, as long as it leaves room for the rows.
  const Row =
    useIsNarrow() || filters.length > MAX_WRAPPED_FILTER_COUNT ? ChipRow : WrappingChipRow;
  const closeEditor = (): void => setEditor(null);

  function applyChange(change: Partial<ReportQuery>): void {
    closeEditor();
    onChange(change);
  }

  function replaceFilter(index: number, filter: ReportFilter | null): void {
    const replacement = filter ? [filter] : [];
    applyChange({
      filters: [...filters.slice(0, index), ...replacement, ...filters.slice(index + 1)],
    });
  }

  function getFilterLabel(filter: ReportFilter): string {
    const column = source.columns.find(({ key }) => key === filter.column);
    return column ? describeFilter(column, filter, getOptions(column)) : t("reports.filters.edit");
  }

  return (
    <>
      <Row>
        {dateColumn && (
          <Chip
            isSelected={Boolean(query.datePreset || query.dateFrom || query.dateTo)}
            icon="chevron-down"
            label={describeDateRange(query)}
            onPress={() => setEditor("dates")}
          />
        )}
        {filters.map((filter, index) => (
          <Chip
            key={index}
            isSelected
            label={getFilterLabel(filter)}
            onPress={() => setEditor(index)}
          />
        ))}
        {filters.length < MAX_FILTER_COUNT && (
          <Chip
            icon="plus"
            label={t("reports.filters.add")}
            onPress={() => setEditor(filters.length)}
          />
        )}
        <Chip
          icon="chevron-down"
          label={t("reports.columns.count", { count: selectColumns(source, query.columns).length })}
          onPress={() => setEditor("columns")}
        />
        <Chip
          icon={query.chart ? "chevron-down" : "plus"}
          label={t(
            query.chart ? `reports.chart.types.${query.chart.type ?? "bar"}` : "reports.chart.add",
          )}
          onPress={() => setEditor("chart")}
        />
      </Row>
      {editor === "dates" && dateColumn && (
        <DateRangeSheet
          columnName={dateColumn.name}
          value={query}
          onApply={applyChange}
          onClose={closeEditor}
        />
      )}
      {editor === "columns" && (
        <ColumnsSheet
          source={source}
          value={query.columns}
          onApply={(columns) => applyChange({ columns })}
          onClose={closeEditor}
        />
      )}
      {editor === "chart" && (
        <ChartSheet
          source={source}
          value={query.chart}
          onApply={(chart) => applyChange({ chart })}
          onClose={closeEditor}
        />
      )}
      {typeof editor === "number" && (
        <FilterSheet
          columns={source.columns}
          value={filters[editor]}
          onApply={(filter) => replaceFilter(editor, filter)}
          onClose={closeEditor}
        />
      )}
    </>
  );
}
