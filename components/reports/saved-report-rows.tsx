import { router } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { IconTile } from "~/components/ui/icon-tile";
import type { ListRow } from "~/components/ui/list-row";
import type { SavedReportOutput } from "~/lib/api/generated";
import { joinDetails } from "~/lib/format/text";
import { useHasRole } from "~/providers/account";

import { describeDateRange, getSourceName } from "./labels";

const ICONS = { bar: "chart-bar", line: "chart-line", table: "table" } as const;

export function openSavedReport({ id }: SavedReportOutput): void {
  router.push(`/reports/${id}`);
}

export function useSavedReportRows(): (
  report: SavedReportOutput,
) => ComponentProps<typeof ListRow> {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  return (report) => {
    const sourceName = getSourceName({ id: report.source, title: report.formTitle });
    const isShared =
      isAdmin && (report.sharedWithSupervisors || Boolean(report.sharedClientIds?.length));
    return {
      title: report.name,
      subtitle: joinDetails(sourceName, describeDateRange(report)),
      leading: <IconTile icon={ICONS[report.chart ? (report.chart.type ?? "bar") : "table"]} />,
      trailing: isShared ? <Badge tone="primary" label={t("reports.shared")} /> : undefined,
    };
  };
}
