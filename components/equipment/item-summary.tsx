import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { Notice } from "~/components/ui/notice";
import { Text } from "~/components/ui/text";
import type { DeviceEventOutput, EquipmentOutput } from "~/lib/api/generated";
import { getEquipmentStatus, isOverdue } from "~/lib/equipment/status";
import { formatDate, formatDateTime, formatDay } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { useIsNarrow } from "~/lib/hooks/use-is-narrow";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useOrganisationDate } from "~/providers/organisation-date";
import { useSiteNames } from "~/services/sites";

import { LabelButton } from "./label-button";
import { EquipmentStatusBadge } from "./status-badge";
import { UnsentInspection } from "./unsent-inspection";
import { useEventLocation } from "./use-event-location";

interface ItemSummaryProps {
  item: EquipmentOutput;
  lastEvent: DeviceEventOutput | null | undefined;
  /** Why Start inspection is not offered. */
  inspectionNotice: string | undefined;
  onEdit: () => void;
  onChangeService: () => void;
}

export function ItemSummary({
  item,
  lastEvent,
  inspectionNotice,
  onEdit,
  onChangeService,
}: ItemSummaryProps): ReactElement {
  const { t } = useTranslation();
  const today = useOrganisationDate();
  const isAdmin = useHasRole(["admin"]);
  const isManager = useHasRole(MANAGER_ROLES);
  const isNarrow = useIsNarrow();
  const siteName = useSiteNames()(item.siteId);
  const describeLocation = useEventLocation();
  const { inspectionDueOn: dueOn, inspectionIntervalDays: intervalDays, serviceChangedAt } = item;
  const isLate = item.active && isOverdue(item, today);

  return (
    <>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            maxFontSizeMultiplier={1.5}
            className="min-w-0 shrink"
          >
            {item.name}
          </Text>
          <EquipmentStatusBadge status={getEquipmentStatus(item, today)} />
        </View>
        <Text color="muted">{joinDetails(item.serial, siteName)}</Text>
      </View>
      {item.outOfService && serviceChangedAt && (
        <Notice
          icon="cancel"
          title={t("recordLinks.warnings.outOfService", { date: formatDate(serviceChangedAt) })}
          message={item.serviceReason}
        />
      )}
      <UnsentInspection item={item} />
      {isLate && dueOn && (
        <Notice
          tone="warning"
          icon="clock-outline"
          message={t("recordLinks.warnings.inspectionOverdue", { date: formatDate(dueOn) })}
        />
      )}
      <RowGroup>
        <View className={isNarrow ? "" : "flex-row"}>
          <View className={isNarrow ? "" : "flex-1"}>
            <DetailRow label={t("equipment.lastInspection")}>
              {item.lastInspectedAt ? formatDateTime(item.lastInspectedAt) : t("equipment.noneYet")}
            </DetailRow>
          </View>
          <View className={`border-border ${isNarrow ? "border-t" : "flex-1 border-l"}`}>
            <DetailRow label={t("equipment.nextInspection")}>
              <Text variant="value" color={isLate ? "warning" : "foreground"}>
                {dueOn ? formatDay(dueOn) : t("equipment.notSet")}
              </Text>
              {intervalDays !== null && (
                <Text variant="caption" color="muted">
                  {t("equipment.everyDays", { count: intervalDays })}
                </Text>
              )}
            </DetailRow>
          </View>
        </View>
        {lastEvent && (
          <DetailRow label={t("deviceEvents.lastSeen")}>
            {joinDetails(describeLocation(lastEvent), formatDateTime(lastEvent.at))}
          </DetailRow>
        )}
        {item.tagId ? <DetailRow label={t("equipment.tag")}>{item.tagId}</DetailRow> : null}
      </RowGroup>
      <Notice
        tone="neutral"
        message={inspectionNotice}
        action={isAdmin ? { label: t("common.choose"), onPress: onEdit } : undefined}
      />
      {isManager && (
        <View className="flex-row flex-wrap gap-2">
          {item.active && (
            <Button
              variant={item.outOfService ? "outline" : "dangerOutline"}
              size="compact"
              label={t(`equipment.service.${item.outOfService ? "return" : "takeOut"}.action`)}
              onPress={onChangeService}
              className={isAdmin ? "w-full" : "grow"}
            />
          )}
          <LabelButton
            variant="outline"
            label={t("equipment.label")}
            filter={{ equipmentId: item.id }}
            className="grow"
          />
          {isAdmin && (
            <Button
              variant="outline"
              size="compact"
              icon="pencil-outline"
              label={t("equipment.editAction")}
              onPress={onEdit}
              className="grow"
            />
          )}
        </View>
      )}
    </>
  );
}
