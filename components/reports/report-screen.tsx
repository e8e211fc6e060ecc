import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { Button } from "~/components/ui/button";
import { QueryState, UnavailableState } from "~/components/ui/query-state";
import { parseFailure } from "~/lib/api/errors";
import type { ReportQuery, SavedReportOutput } from "~/lib/api/generated";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useHasRole } from "~/providers/account";
import {
  useReportResultsQuery,
  useReportSourceQuery,
  useSavedReportQuery,
} from "~/services/reports";

import { ALL_TIME } from "./date-range-sheet";
import { ExportSheet } from "./export-sheet";
import { getSourceName } from "./labels";
import { QueryChips } from "./query-chips";
import { decodeQuery, encodeQuery, extractQuery } from "./query-param";
import { ReportResults } from "./report-results";
import { SaveSheet } from "./save-sheet";

interface ReportScreenProps {
  query: ReportQuery;
  saved?: SavedReportOutput;
  isSaved?: boolean;
}

function useQueryParam(): ReportQuery | null {
  return decodeQuery(useLocalSearchParams<{ query?: string }>().query);
}

function ReportScreen({ query, saved, isSaved = false }: ReportScreenProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isAdmin = useHasRole(["admin"]);
  const [sheet, setSheet] = useState<"export" | "save" | null>(null);
  const sourceQuery = useReportSourceQuery(query.source);
  const results = useReportResultsQuery(query, { isSaved });
  const source = sourceQuery.data;
  const firstPage = results.isPlaceholderData ? undefined : results.data?.pages[0];
  const sourceName = source && getSourceName(source);
  const title = saved?.name ?? sourceName ?? t("modules.reports");
  const closeSheet = (): void => setSheet(null);

  function updateQuery(change: Partial<ReportQuery>): void {
    router.setParams({ query: encodeQuery({ ...query, ...change }) });
  }

  function getSubtitle(): string | undefined {
    if (!saved) return t(source?.title ? "reports.unsavedForm" : "reports.unsaved");
    if (!isSaved) return t("reports.changed", { name: sourceName });
    return source?.title ? t("reports.allVersions", { name: sourceName }) : sourceName;
  }

  const size = isWide ? "compact" : "regular";
  const isSavePrimary = isAdmin && !isSaved;
  const exportButton = (
    <Button
      size={size}
      key="export"
      className={isWide ? undefined : "grow"}
      variant={isSavePrimary ? "outline" : "primary"}
      icon="tray-arrow-down"
      label={t("reports.export.action")}
      disabled={!firstPage?.rowCount}
      onPress={() => setSheet("export")}
    />
  );
  const saveButton = isAdmin && (
    <Button
      size={size}
      key="save"
      className={isWide ? undefined : "shrink grow"}
      variant={isSavePrimary ? "primary" : "outline"}
      label={t(isSaved ? "reports.save.manage" : "reports.save.title")}
      onPress={() => setSheet("save")}
    />
  );
  const buttons =
    source && (isSavePrimary ? [exportButton, saveButton] : [saveButton, exportButton]);
  return (
    <Screen
      layout="list"
      title={title}
      subtitle={source && getSubtitle()}
      {...(isWide ? { actions: buttons } : { footer: buttons })}
    >
      {source ? (
        <>
          <QueryChips source={source} query={query} onChange={updateQuery} />
          <ReportResults
            {...{ source, query, results }}
            onClearFilters={() => updateQuery({ ...ALL_TIME, filters: null })}
          />
        </>
      ) : (
        <QueryState query={sourceQuery}>{() => null}</QueryState>
      )}
      {sheet === "export" && firstPage && (
        <ExportSheet
          name={title}
          query={query}
          rowCount={firstPage.rowCount ?? 0}
          sampleRows={firstPage.rows}
          onClose={closeSheet}
        />
      )}
      {sheet === "save" && source && (
        <SaveSheet {...{ source, query, saved }} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function NewReportScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQueryParam();
  if (query) return <ReportScreen query={query} />;
  return (
    <Screen layout="list" title={t("modules.reports")}>
      <UnavailableState reason="notFound" />
    </Screen>
  );
}

/** Changes stay in the link until an admin saves them. */
export function SavedReportScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const changedQuery = useQueryParam();
  const savedQuery = useSavedReportQuery(id);
  const saved = savedQuery.data;
  if (saved && parseFailure(savedQuery.error).status !== 404) {
    const query = changedQuery ?? extractQuery(saved);
    return <ReportScreen query={query} saved={saved} isSaved={!changedQuery} />;
  }
  return (
    <Screen layout="list" title={t("modules.reports")}>
      <QueryState query={savedQuery}>{() => null}</QueryState>
    </Screen>
  );
}
