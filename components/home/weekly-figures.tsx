import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatisticCards } from "~/components/reports/overview-cards";
import { Section } from "~/components/ui/section";
import { SkeletonRows } from "~/components/ui/skeleton";
import { useOverviewQuery } from "~/services/reports";
import { useSiteSelection } from "~/services/sites";

/** A manager's headline figures. Reports shows why they failed to load, so Home omits them. */
export function WeeklyFigures(): ReactElement | null {
  const { t } = useTranslation();
  const siteId = useSiteSelection().selectedSite?.id;
  const { data, error } = useOverviewQuery({ datePreset: "last7Days", siteId });
  if (!data && error) return null;
  return (
    <Section
      title={t("reports.presets.last7Days")}
      action={{ label: t("home.openReports"), onPress: () => router.push("/reports") }}
    >
      {data ? <StatisticCards overview={data} /> : <SkeletonRows rowCount={1} />}
    </Section>
  );
}
