import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { SiteSelector } from "~/components/sites/site-selector";
import { Badge } from "~/components/ui/badge";
import { Chip, ChipRow } from "~/components/ui/chip";
import { RecordList } from "~/components/ui/record-list";
import { Text } from "~/components/ui/text";
import { showToast } from "~/components/ui/toast";
import { TONES } from "~/components/ui/tones";
import type { OccurrenceOutput, OccurrenceStatus } from "~/lib/api/generated";
import { flattenPages } from "~/lib/api/pagination";
import { formatDateTime } from "~/lib/format/dates";
import { formatNumber } from "~/lib/format/numbers";
import { joinDetails } from "~/lib/format/text";
import { mergeClasses } from "~/lib/theme/class-names";
import { useOrganisationDate } from "~/providers/organisation-date";
import {
  useOccurrenceCountsQuery,
  useOccurrencesQuery,
  useSchedulesQuery,
  type OccurrenceFilters,
} from "~/services/schedules";
import { useSiteSelection } from "~/services/sites";

import { getRangeDates, PROGRESS_RANGES, type ProgressRange } from "./progress-ranges";
import { useNow } from "./use-now";

const GROUP_NAMES = ["done", "due", "missed"] as const;
type GroupName = (typeof GROUP_NAMES)[number];
const GROUP_STATUSES: Record<GroupName, OccurrenceStatus[]> = {
  done: ["done", "doneLate"],
  due: ["due"],
  missed: ["missed"],
};
// Three totals share a phone's width, and stay in view above the list.
const MAX_FONT_SCALE = 1.3;
const STATUS_TONES = {
  done: "success",
  doneLate: "warning",
  due: "primary",
  overdue: "danger",
  missed: "danger",
} as const;

interface StatusTotalsProps {
  filters: OccurrenceFilters;
  selected: GroupName | null;
  onSelect: (name: GroupName | null) => void;
}

/** Each total is also the filter for its rows. */
function StatusTotals({ filters, selected, onSelect }: StatusTotalsProps): ReactElement {
  const { t } = useTranslation();
  const counts = useOccurrenceCountsQuery(filters).data;
  return (
    <View className="flex-row gap-2 lg:gap-3">
      {GROUP_NAMES.map((name) => {
        const total = GROUP_STATUSES[name].reduce(
          (sum, status) => sum + (counts?.[status] ?? 0),
          0,
        );
        const { background, color } = TONES[total > 0 ? STATUS_TONES[name] : "neutral"];
        const isSelected = name === selected;
        return (
          <Pressable
            key={name}
            role="button"
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onSelect(isSelected ? null : name)}
            className={mergeClasses(
              "flex-1 rounded-2xl border-2 px-2.5 py-2 active:opacity-70",
              background,
              isSelected ? "border-primary" : "border-transparent lg:border-border",
            )}
          >
            <Text
              variant="title"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {counts ? formatNumber(total) : "–"}
            </Text>
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t(`schedules.statuses.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export function OccurrenceList({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [range, setRange] = useState<ProgressRange>("last7Days");
  const hasSchedules = flattenPages(useSchedulesQuery().data).length > 0;
  const [group, setGroup] = useState<GroupName | null>(null);
  const { sites, selectedSite } = useSiteSelection();
  const filters = {
    ...getRangeDates(range, useOrganisationDate()),
    siteId: selectedSite?.id,
  };
  const getAssignee = (item: OccurrenceOutput): string =>
    item.assigneeName ?? t("schedules.anyone");
  const renderStatus = ({ status, dueAt }: OccurrenceOutput): ReactElement => {
    const shown = status === "due" && Date.parse(dueAt) < now ? "overdue" : status;
    return <Badge tone={STATUS_TONES[shown]} label={t(`schedules.statuses.${shown}`)} />;
  };

  function openSubmission({ submissionId, filledAt }: OccurrenceOutput): void {
    if (submissionId) router.push(`/submissions/${submissionId}`);
    else showToast(t(filledAt ? "schedules.filledElsewhere" : "schedules.notFilled"), "neutral");
  }

  return (
    <>
      <View className="gap-3 lg:flex-row-reverse lg:items-center">
        {sites.length > 0 && (
          <View>
            <SiteSelector />
          </View>
        )}
        <View className="lg:flex-1">
          <ChipRow>
            {PROGRESS_RANGES.map((name) => (
              <Chip
                key={name}
                label={t(`schedules.ranges.${name}`)}
                isSelected={name === range}
                onPress={() => setRange(name)}
              />
            ))}
          </ChipRow>
        </View>
      </View>
      <StatusTotals filters={filters} selected={group} onSelect={setGroup} />
      <RecordList
        query={useOccurrencesQuery({
          ...filters,
          status: group ? GROUP_STATUSES[group] : [],
          soonestFirst: range === "later",
        })}
        getGroupTitle={(item) => t("schedules.dueGroup", { time: formatDateTime(item.dueAt) })}
        describeRow={(item) => ({
          title: item.formTitle,
          subtitle: joinDetails(getAssignee(item), item.siteName),
          trailing: renderStatus(item),
        })}
        columns={[
          { title: t("forms.form"), flex: 1.6, render: (item) => item.formTitle },
          { title: t("schedules.who"), render: getAssignee },
          { title: t("sites.site"), render: (item) => item.siteName },
          { title: t("schedules.dueTime"), render: (item) => formatDateTime(item.dueAt) },
          {
            title: t("schedules.filledAt"),
            render: (item) => (item.filledAt ? formatDateTime(item.filledAt) : "–"),
          },
          { title: t("common.status"), flex: 0.7, render: renderStatus },
        ]}
        onPressItem={openSubmission}
        isFiltered={group !== null}
        empty={{
          icon: "calendar-check-outline",
          title: t("schedules.nothingDueTitle"),
          message: t(hasSchedules ? "schedules.nothingDueMessage" : "schedules.emptyMessage"),
          action:
            hasSchedules && range !== "later"
              ? { label: t("schedules.seeLater"), onPress: () => setRange("later") }
              : { label: t("schedules.add"), icon: "plus", onPress: onAdd },
        }}
      />
    </>
  );
}
