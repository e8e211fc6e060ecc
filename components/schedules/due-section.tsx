import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { OptionSheet } from "~/components/ui/option-sheet";
import { Section } from "~/components/ui/section";
import { joinDetails } from "~/lib/format/text";
import type { DueItem } from "~/lib/schedules/due-items";
import { useSiteNames, useSiteSelection } from "~/services/sites";

import { describeDueTime } from "./schedule-text";
import { useDueItems } from "./use-due-items";
import { useNow } from "./use-now";
import { useOpenDueForm } from "./use-open-due-form";

const COLLAPSED_ITEM_COUNT = 3;

export function DueSection(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { selectedSite } = useSiteSelection();
  const getSiteName = useSiteNames();
  const openForm = useOpenDueForm();
  const items = useDueItems(now).filter(
    ({ siteIds }) => !selectedSite || siteIds.includes(selectedSite.id),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const [pendingItem, setPendingItem] = useState<DueItem | null>(null);

  function renderItem(item: DueItem): ReactElement {
    const { schedule, siteIds, isOverdue } = item;
    const siteId = selectedSite?.id ?? (siteIds.length === 1 ? siteIds[0] : undefined);
    const isLongPeriod = schedule.frequency === "weekly" || schedule.frequency === "monthly";
    return (
      <ListRow
        key={item.id}
        title={schedule.formTitle}
        subtitle={joinDetails(
          isLongPeriod && t(`schedules.frequencies.${schedule.frequency}`),
          describeDueTime(item.dueAt, now),
          !selectedSite && siteId && getSiteName(siteId),
        )}
        leading={
          <IconTile
            icon={isOverdue ? "clipboard-alert-outline" : "clipboard-text-outline"}
            tone={isOverdue ? "danger" : "primary"}
          />
        }
        trailing={
          isOverdue ? <Badge tone="danger" label={t("schedules.statuses.overdue")} /> : undefined
        }
        onPress={() => (siteId ? openForm(item, siteId) : setPendingItem(item))}
      />
    );
  }

  if (items.length === 0) return null;
  const toggle = {
    label: t(isExpanded ? "schedules.due.showFewer" : "schedules.due.seeAll"),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={t("schedules.due.title")}
      action={items.length > COLLAPSED_ITEM_COUNT ? toggle : undefined}
    >
      <RowGroup>
        {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map(renderItem)}
      </RowGroup>
      {pendingItem && (
        <OptionSheet
          title={t("fill.chooseSite")}
          options={pendingItem.siteIds.map((value) => ({ value, label: getSiteName(value) }))}
          selectedValues={[]}
          onSelect={(siteId) => openForm(pendingItem, siteId)}
          onClose={() => setPendingItem(null)}
        />
      )}
    </Section>
  );
}
