import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/badge";
import { RowGroup } from "~/components/ui/card";
import { Chip, ChipRow } from "~/components/ui/chip";
import { ListRow } from "~/components/ui/list-row";
import { Notice } from "~/components/ui/notice";
import { OptionSheet } from "~/components/ui/option-sheet";
import { QueryState } from "~/components/ui/query-state";
import { Section } from "~/components/ui/section";
import { SelectChip } from "~/components/ui/select-chip";
import type { DatePreset, FailedItem } from "~/lib/api/generated";
import { useOverviewQuery } from "~/services/reports";
import { useActiveSites } from "~/services/sites";

import { StatisticCards, SubmissionsChart } from "./overview-cards";
import { DATE_PRESETS, openReport } from "./query-param";
import { SiteComparison } from "./site-comparison";

function FailedItems({ items }: { items: FailedItem[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("reports.overview.mostFailed")}>
      {items.length === 0 ? (
        <Notice tone="success" message={t("reports.overview.noFailures")} />
      ) : (
        <RowGroup>
          {items.map(({ label, formTitle, count, query }, index) => (
            <ListRow
              key={index}
              title={label}
              subtitle={formTitle}
              trailing={<Badge tone="danger" label={t("reports.overview.failCount", { count })} />}
              onPress={() => openReport(query)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function Overview(): ReactElement {
  const { t } = useTranslation();
  const sites = useActiveSites();
  const [datePreset, setDatePreset] = useState<DatePreset>("last30Days");
  const [siteId, setSiteId] = useState<string>();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const query = useOverviewQuery({ datePreset, siteId });
  return (
    <>
      <ChipRow>
        <Chip
          isSelected
          icon="chevron-down"
          label={t(`reports.presets.${datePreset}`)}
          onPress={() => setIsChoosingDates(true)}
        />
        {sites.length > 1 && (
          <SelectChip
            title={t("sites.site")}
            allLabel={t("sites.all")}
            placeholder={t("sites.all")}
            options={sites.map(({ id, name }) => ({ value: id, label: name }))}
            value={siteId}
            onChange={setSiteId}
          />
        )}
      </ChipRow>
      <QueryState query={query}>
        {(overview) => (
          <View className="gap-3" style={{ opacity: query.isPlaceholderData ? 0.4 : 1 }}>
            <StatisticCards overview={overview} />
            <SubmissionsChart overview={overview} />
            <View className="gap-3 lg:flex-row">
              {overview.submissions.count > 0 && (
                <View className="lg:flex-1">
                  <FailedItems items={overview.failedItems} />
                </View>
              )}
              {sites.length > 1 && !siteId && (
                <View className="lg:flex-1">
                  <SiteComparison overview={overview} sites={sites} />
                </View>
              )}
            </View>
          </View>
        )}
      </QueryState>
      {isChoosingDates && (
        <OptionSheet
          title={t("reports.dates.title")}
          options={DATE_PRESETS.map((value) => ({ value, label: t(`reports.presets.${value}`) }))}
          selectedValues={[datePreset]}
          onSelect={setDatePreset}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </>
  );
}
