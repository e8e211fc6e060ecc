import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import type { SavedReportOutput } from "~/lib/api/generated";
import { joinDetails } from "~/lib/format/text";
import { useHasRole } from "~/providers/account";

import { describeDateRange, getSourceName } from "./labels";

const ICONS = { bar: "chart-bar", line: "chart-line", table: "table" } as const;

export function SavedReportRows({ reports }: { reports: SavedReportOutput[] }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  return (
    <RowGroup>
      {reports.map((report) => {
        const sourceName = getSourceName({ id: report.source, title: report.formTitle });
        const isShared =
          isAdmin && (report.sharedWithSupervisors || Boolean(report.sharedClientIds?.length));
        return (
          <ListRow
            key={report.id}
            title={report.name}
            subtitle={joinDetails(sourceName, describeDateRange(report))}
            leading={
              <IconTile icon={ICONS[report.chart ? (report.chart.type ?? "bar") : "table"]} />
            }
            trailing={isShared ? <Badge tone="primary" label={t("reports.shared")} /> : undefined}
            onPress={() => router.push(`/reports/${report.id}`)}
          />
        );
      })}
    </RowGroup>
  );
}
