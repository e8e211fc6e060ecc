import { useQueryClient } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "~/components/shell/screen";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { RecordList } from "~/components/ui/record-list";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { invalidateTags } from "~/lib/api/query-cache";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useSavedReportsQuery } from "~/services/reports";

import { Overview } from "./overview";
import { openSavedReport, useSavedReportColumns, useSavedReportRows } from "./saved-report-rows";
import { SourceSheet } from "./source-sheet";

const TABS = ["overview", "saved"] as const;

interface SavedReportsProps {
  header?: ReactElement;
  onBuild: () => void;
}

function SavedReports({ header, onBuild }: SavedReportsProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const isManager = useHasRole(MANAGER_ROLES);
  return (
    <RecordList
      query={useSavedReportsQuery()}
      describeRow={useSavedReportRows()}
      columns={useSavedReportColumns()}
      getGroupTitle={isManager ? undefined : () => t("reports.sharedWithYou")}
      header={header}
      onPressItem={openSavedReport}
      empty={{
        icon: "chart-bar",
        title: t("reports.emptyTitle"),
        message: t(isAdmin ? "reports.emptyForAdmin" : "reports.emptyForViewer"),
        action: { label: t("reports.build"), icon: "plus", onPress: onBuild },
      }}
    />
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isWide = useIsWide();
  const isManager = useHasRole(MANAGER_ROLES);
  const tab = useLocalSearchParams().tab === "saved" ? "saved" : "overview";
  const isOverview = isManager && tab === "overview";
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const chooseSource = (): void => setIsChoosingSource(true);
  const openArchives = (): void => router.push("/reports/archives");
  const archivesButton = (
    <Button
      variant="outline"
      size="compact"
      icon="folder-zip-outline"
      label={t("archives.title")}
      onPress={openArchives}
    />
  );
  const archivesRow =
    isManager && !isWide ? (
      <RowGroup>
        <ListRow
          title={t("archives.title")}
          subtitle={t("archives.summary")}
          leading={<IconTile icon="folder-zip-outline" tone="warning" />}
          onPress={openArchives}
        />
      </RowGroup>
    ) : undefined;
  return (
    <Screen
      layout={isOverview ? "scroll" : "list"}
      title={t("modules.reports")}
      subtitle={isManager ? undefined : t("reports.sharedWithYou")}
      actions={isManager && isWide ? archivesButton : undefined}
      primaryAction={{ label: t("reports.new"), onPress: chooseSource }}
      onRefresh={() => invalidateTags(queryClient, ["reports"])}
    >
      {isManager && (
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`reports.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      )}
      {isOverview ? (
        <>
          <Overview />
          {archivesRow}
        </>
      ) : (
        <SavedReports
          header={archivesRow && <View className="pb-3">{archivesRow}</View>}
          onBuild={chooseSource}
        />
      )}
      {isChoosingSource && <SourceSheet onClose={() => setIsChoosingSource(false)} />}
    </Screen>
  );
}
