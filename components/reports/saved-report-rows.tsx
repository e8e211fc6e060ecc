import { router } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { IconTile } from "~/components/ui/icon-tile";
import type { ListRow } from "~/components/ui/list-row";
import type { Column } from "~/components/ui/table";
import type { SavedReportOutput } from "~/lib/api/generated";
import { joinDetails } from "~/lib/format/text";
import { useHasRole } from "~/providers/account";

import { describeDateRange, getSourceName } from "./labels";

const ICONS = { bar: "chart-bar", line: "chart-line", table: "table" } as const;

function getReportSourceName({ source, formTitle }: SavedReportOutput): string {
  return getSourceName({ id: source, title: formTitle });
}

export function openSavedReport({ id }: SavedReportOutput): void {
  router.push(`/reports/${id}`);
}

export function useSavedReportRows(): (
  report: SavedReportOutput,
) => ComponentProps<typeof ListRow> {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  return (report) => {
    const sourceName = getReportSourceName(report);
    const isShared =
      isAdmin && (report.sharedWithSupervisors || Boolean(report.sharedClientIds?.length));
    return {
      title: report.name,
      subtitle: joinDetails(sourceName !== report.name && sourceName, describeDateRange(report)),
      leading: <IconTile icon={ICONS[report.chart ? (report.chart.type ?? "bar") : "table"]} />,
      trailing: isShared ? <Badge tone="primary" label={t("reports.shared")} /> : undefined,
    };
  };
}

export function useSavedReportColumns(): Column<SavedReportOutput>[] {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);

  function describeAudience(report: SavedReportOutput): string {
    const count = report.sharedClientIds?.length ?? 0;
    const audience = joinDetails(
      report.sharedWithSupervisors && t("reports.list.supervisors"),
      count > 0 && t("reports.list.clientCount", { count }),
    );
    return audience || t("reports.list.adminsOnly");
  }

  return [
    { title: t("reports.list.report"), flex: 1.6, render: (report) => report.name },
    { title: t("reports.list.source"), flex: 1.3, render: getReportSourceName },
    { title: t("reports.dates.title"), render: describeDateRange },
    ...(isAdmin ? [{ title: t("reports.list.sharedWith"), render: describeAudience }] : []),
  ];
}
