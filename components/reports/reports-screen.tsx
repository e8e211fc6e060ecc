import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { RowGroup } from "~/components/ui/card";
import { EmptyState } from "~/components/ui/empty-state";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { QueryState } from "~/components/ui/query-state";
import { Section } from "~/components/ui/section";
import { invalidateTags } from "~/lib/api/query-cache";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useSavedReportsQuery } from "~/services/reports";

import { Overview } from "./overview";
import { SavedReportRows } from "./saved-report-rows";
import { SourceSheet } from "./source-sheet";

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isAdmin = useHasRole(["admin"]);
  const isManager = useHasRole(MANAGER_ROLES);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const savedReports = useSavedReportsQuery();
  const chooseSource = (): void => setIsChoosingSource(true);
  return (
    <Screen
      layout={isManager ? "scroll" : "reading"}
      title={t("modules.reports")}
      primaryAction={{ label: t("reports.new"), onPress: chooseSource }}
      onRefresh={() => invalidateTags(queryClient, ["reports"])}
    >
      {isManager && <Overview />}
      <Section title={t(isAdmin ? "reports.savedReports" : "reports.sharedWithYou")}>
        <QueryState query={savedReports}>
          {(reports) =>
            reports.length > 0 ? (
              <SavedReportRows reports={reports} />
            ) : (
              <EmptyState
                icon="chart-bar"
                title={t("reports.emptyTitle")}
                message={t(isAdmin ? "reports.emptyForAdmin" : "reports.emptyForViewer")}
                action={{ label: t("reports.build"), onPress: chooseSource }}
              />
            )
          }
        </QueryState>
      </Section>
      {isManager && (
        <RowGroup>
          <ListRow
            title={t("archives.title")}
            subtitle={t("archives.summary")}
            leading={<IconTile icon="folder-zip-outline" tone="warning" />}
            onPress={() => router.push("/reports/archives")}
          />
        </RowGroup>
      )}
      {isChoosingSource && <SourceSheet onClose={() => setIsChoosingSource(false)} />}
    </Screen>
  );
}
