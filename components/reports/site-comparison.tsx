import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { RowGroup } from "~/components/ui/card";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import type { ReportOverview, SiteOutput } from "~/lib/api/generated";
import { useFontScale } from "~/lib/hooks/use-font-scale";

import { buildStatistics, type Statistic } from "./overview-figures";
import { openReport } from "./query-param";

const BRIEF_SITE_COUNT = 5;
// Two figures whose labels keep their words whole, at the default text size.
const MIN_PAIR_WIDTH = 164;

/** Four figures on one line, or two lines of two. */
function SiteFigures({
  siteName,
  statistics,
}: {
  siteName: string;
  statistics: Statistic[];
}): ReactElement {
  const { t } = useTranslation();
  const flexBasis = MIN_PAIR_WIDTH * useFontScale();
  return (
    <View className="flex-row flex-wrap">
      {[statistics.slice(0, 2), statistics.slice(2)].map((pair, index) => (
        <View key={index} className="shrink grow flex-row" style={{ flexBasis }}>
          {pair.map(({ label, value, query }) => (
            <Pressable
              key={label}
              role="button"
              aria-label={t("reports.overview.siteFigure", { site: siteName, label, value })}
              onPress={() => openReport(query)}
              className="min-h-12 flex-1 rounded-xl py-1.5 pl-1.5 active:bg-control web:hover:bg-control"
            >
              <Text variant="label" color="primary">
                {value}
              </Text>
              <Text variant="small" color="muted">
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The headline figures per site, busiest first. */
export function SiteComparison({
  overview,
  sites,
}: {
  overview: ReportOverview;
  sites: SiteOutput[];
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const getCount = ({ id }: SiteOutput): number => overview.submissions.countsBySite[id] ?? 0;
  const sortedSites = [...sites].sort((first, second) => getCount(second) - getCount(first));
  const hasHiddenSites = !isExpanded && sites.length > BRIEF_SITE_COUNT;
  const expand = { label: t("reports.seeAll"), onPress: () => setIsExpanded(true) };
  return (
    <Section title={t("reports.overview.bySite")} action={hasHiddenSites ? expand : undefined}>
      <RowGroup>
        {sortedSites.slice(0, hasHiddenSites ? BRIEF_SITE_COUNT : undefined).map((site) => (
          <View key={site.id} className="px-2 pb-1.5 pt-3">
            <Text variant="label" className="px-1.5">
              {site.name}
            </Text>
            <SiteFigures siteName={site.name} statistics={buildStatistics(overview, site.id)} />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
