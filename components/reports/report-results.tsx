import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { getTargetHref } from "~/components/notifications/targets";
import { EmptyState } from "~/components/ui/empty-state";
import { QueryState } from "~/components/ui/query-state";
import type { ReportQuery, ReportRow, ReportSourceDetail } from "~/lib/api/generated";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useThemeColors } from "~/lib/theme/colors";
import { useCurrentUser } from "~/providers/account";
import type { useReportResultsQuery } from "~/services/reports";

import { ChartCard } from "./chart-card";
import { selectColumns } from "./columns-sheet";
import { describeChart, getSourceName } from "./labels";
import { ResultCards } from "./result-cards";
import { ResultTable } from "./result-table";

interface ReportResultsProps {
  source: ReportSourceDetail;
  query: ReportQuery;
  results: ReturnType<typeof useReportResultsQuery>;
  onClearFilters: () => void;
}

export function ReportResults({
  source,
  query,
  results,
  onClearFilters,
}: ReportResultsProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isWide = useIsWide();
  const colors = useThemeColors();
  const firstPage = results.data?.pages[0];
  const countLabel = t("reports.results.rowCount", { count: firstPage?.rowCount ?? 0 });
  const isFiltered = Boolean(
    query.filters?.length || query.datePreset || query.dateFrom || query.dateTo,
  );
  const list = {
    columns: selectColumns(source, query.columns),
    rows: results.data?.pages.flatMap((page) => page.rows) ?? [],
    getOpenAction: ({ targetType: type, targetId: id }: ReportRow) =>
      type && id ? () => router.push(getTargetHref({ type, id }, role)) : undefined,
    onEndReached: () => results.hasNextPage && !results.isFetching && results.fetchNextPage(),
  };
  const chart = query.chart && firstPage?.chart && (
    <ChartCard
      title={describeChart(
        { ...query.chart, interval: firstPage.chart.interval ?? undefined },
        source.columns,
        source.title ? t("reports.entities.submissions") : getSourceName(source),
      )}
      settings={query.chart}
      data={firstPage.chart}
      group={source.columns.find(({ key }) => key === query.chart?.groupBy)}
      measured={source.columns.find(({ key }) => key === query.chart?.column)}
    />
  );

  function renderRows(): ReactElement {
    if (list.rows.length === 0) {
      const clear = { label: t("reports.results.clearFilters"), onPress: onClearFilters };
      return (
        <EmptyState
          icon="table-search"
          title={t("reports.results.emptyTitle")}
          message={t(isFiltered ? "reports.results.filteredOut" : "reports.results.noRecords")}
          action={isFiltered ? clear : undefined}
        />
      );
    }
    if (!isWide) {
      return <ResultCards {...{ ...list, chart, countLabel }} onRefresh={results.refetch} />;
    }
    return (
      <>
        {chart}
        <ResultTable {...list} countLabel={countLabel} />
      </>
    );
  }

  return (
    <QueryState query={results}>
      {() => (
        <View className="flex-1">
          <View className="flex-1 gap-3" style={{ opacity: results.isPlaceholderData ? 0.4 : 1 }}>
            {renderRows()}
          </View>
          {results.isPlaceholderData && (
            <ActivityIndicator
              size="large"
              aria-label={t("states.loading")}
              color={colors.primary}
              className="absolute inset-0"
            />
          )}
        </View>
      )}
    </QueryState>
  );
}
