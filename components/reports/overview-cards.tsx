import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import type { ReportOverview } from "~/lib/api/generated";

import { ChartCard } from "./chart-card";
import { buildStatistics, type Statistic } from "./overview-figures";
import { openReport } from "./query-param";

// Two cards share a phone's width, and a larger scale would split their words.
const MAX_FONT_SCALE = 1.4;

function StatisticCard({ label, icon, value, detail, query }: Statistic): ReactElement {
  return (
    <View className="w-1/2 p-1.5 lg:w-1/4">
      <Pressable
        role="button"
        onPress={() => openReport(query)}
        className="grow rounded-2xl border border-primary-border bg-primary-tint p-3.5 active:opacity-70 lg:border-border lg:bg-surface"
      >
        <View className="flex-row items-center gap-2">
          <Text
            variant="title"
            color="primary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1"
          >
            {value}
          </Text>
          <Icon name={icon} size={22} color="accent" />
        </View>
        <View className="gap-x-2 lg:flex-row lg:flex-wrap lg:items-baseline">
          <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} className="shrink">
            {label}
          </Text>
          {detail && (
            <Text variant="small" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {detail}
            </Text>
          )}
        </View>
      </Pressable>
    </View>
  );
}

export function StatisticCards({ overview }: { overview: ReportOverview }): ReactElement {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {buildStatistics(overview).map((statistic) => (
        <StatisticCard key={statistic.label} {...statistic} />
      ))}
    </View>
  );
}

export function SubmissionsChart({ overview }: { overview: ReportOverview }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChartCard
      title={t("reports.chart.titles.day", { what: t("reports.entities.submissions") })}
      settings={{ type: "bar" }}
      data={overview.submissionsChart}
    />
  );
}
