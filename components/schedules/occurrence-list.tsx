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
import { formatDateTime } from "~/lib/format/dates";
import { formatNumber } from "~/lib/format/numbers";
import { joinDetails } from "~/lib/format/text";
import { mergeClasses } from "~/lib/theme/class-names";
import {
  useOccurrenceCountsQuery,
  useOccurrencesQuery,
  type OccurrenceFilters,
} from "~/services/schedules";
import { useSiteSelection } from "~/services/sites";

import { useNow } from "./use-now";
import { useOrganisationDay } from "./use-organisation-day";

const RANGE_DAY_COUNTS = [1, 7, 30];
const GROUP_NAMES = ["done", "due", "missed"] as const;
type GroupName = (typeof GROUP_NAMES)[number];
const GROUP_STATUSES: Record<GroupName, OccurrenceStatus[]> = {
  done: ["done", "doneLate"],
  due: ["due"],
  missed: ["missed"],
};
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
        const { background, color } = TONES[STATUS_TONES[name]];
        const total = GROUP_STATUSES[name].reduce(
          (sum, status) => sum + (counts?.[status] ?? 0),
          0,
        );
        const isSelected = name === selected;
        return (
          <Pressable
            key={name}
            role="button"
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onSelect(isSelected ? null : name)}
            className={mergeClasses(
              "flex-1 rounded-2xl border-2 px-3 py-2 active:opacity-70",
              background,
              isSelected ? "border-primary" : "border-transparent",
            )}
          >
            <Text variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {counts ? formatNumber(total) : "–"}
            </Text>
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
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
  const [dayCount, setDayCount] = useState(7);
  const [group, setGroup] = useState<GroupName | null>(null);
  const filters = {
    dateFrom: useOrganisationDay(1 - dayCount),
    siteId: useSiteSelection().selectedSite?.id,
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
      <SiteSelector />
      <ChipRow>
        {RANGE_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            label={count === 1 ? t("schedules.fromToday") : t("schedules.lastDays", { count })}
            isSelected={count === dayCount}
            onPress={() => setDayCount(count)}
          />
        ))}
      </ChipRow>
      <StatusTotals filters={filters} selected={group} onSelect={setGroup} />
      <RecordList
        query={useOccurrencesQuery(filters, group ? GROUP_STATUSES[group] : [])}
        getGroupTitle={(item) => formatDateTime(item.dueAt)}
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
          message: t("schedules.emptyMessage"),
          action: { label: t("schedules.add"), icon: "plus", onPress: onAdd },
        }}
      />
    </>
  );
}
