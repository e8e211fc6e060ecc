import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "~/components/ui/card";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import { useHasRole } from "~/providers/account";
import { useSavedReportsQuery } from "~/services/reports";

import { openSavedReport, useSavedReportRows } from "./saved-report-rows";

const MAX_SHOWN_COUNT = 3;

/** The reports shared with a client, for their Home. */
export function SharedReports(): ReactElement | null {
  const { t } = useTranslation();
  const reports = useSavedReportsQuery().data;
  const describeRow = useSavedReportRows();
  if (!useHasRole(["client"]) || !reports?.length) return null;
  const seeAll = { label: t("reports.seeAll"), onPress: () => router.push("/reports") };
  return (
    <Section
      title={t("reports.sharedWithYou")}
      action={reports.length > MAX_SHOWN_COUNT ? seeAll : undefined}
    >
      <RowGroup>
        {reports.slice(0, MAX_SHOWN_COUNT).map((report) => (
          <ListRow
            key={report.id}
            {...describeRow(report)}
            onPress={() => openSavedReport(report)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
