import { router } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "~/components/shell/screen";
import { SiteSelector } from "~/components/sites/site-selector";
import { Button } from "~/components/ui/button";
import { Chip, ChipRow } from "~/components/ui/chip";
import { IconTile } from "~/components/ui/icon-tile";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import type { EquipmentOutput } from "~/lib/api/generated";
import {
  EQUIPMENT_STATUSES,
  getEquipmentStatus,
  type EquipmentStatus,
} from "~/lib/equipment/status";
import { formatDay } from "~/lib/format/dates";
import { formatNumber } from "~/lib/format/numbers";
import { joinDetails } from "~/lib/format/text";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useOrganisationDate } from "~/providers/organisation-date";
import { useEquipmentCatalogueQuery } from "~/services/record-links";
import { useSiteNames, useSiteSelection } from "~/services/sites";

import { EquipmentSheet } from "./equipment-sheet";
import { LabelButton } from "./label-button";
import { ScanButton } from "./scan-button";
import { EquipmentStatusBadge, STATUS_STYLES } from "./status-badge";

export function EquipmentScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const isManager = useHasRole(MANAGER_ROLES);
  const isWide = useIsWide();
  const today = useOrganisationDate();
  const getSiteName = useSiteNames();
  const { sites, selectedSite } = useSiteSelection();
  const { data: catalogue, error, refetch } = useEquipmentCatalogueQuery();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<EquipmentStatus | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  const deferredSearch = useDeferredValue(search);
  const getStatus = (item: EquipmentOutput): EquipmentStatus => getEquipmentStatus(item, today);
  const matches = (catalogue?.searchRecords(deferredSearch) ?? []).filter(
    (item) => !selectedSite || item.siteId === selectedSite.id,
  );
  const groups = EQUIPMENT_STATUSES.map((status) => ({
    status,
    items: matches.filter((item) => getStatus(item) === status),
  }));
  const items = groups
    .filter(({ status }) => (filter ? status === filter : status !== "retired"))
    .flatMap((group) => group.items);
  const chips = groups.filter((group) => group.items.length > 0 || group.status === filter);

  const addItem = isAdmin
    ? ({ label: t("equipment.add"), icon: "plus", onPress: () => setIsAdding(true) } as const)
    : undefined;
  const renderStatus = (item: EquipmentOutput): ReactElement => (
    <EquipmentStatusBadge status={getStatus(item)} />
  );
  const describeLastInspection = ({ lastInspectedAt }: EquipmentOutput): string =>
    lastInspectedAt
      ? t("equipment.inspectedOn", { date: formatDay(lastInspectedAt) })
      : t("equipment.neverInspected");

  const toolVariant = isWide ? "outline" : "link";
  const tools = (
    <>
      {isManager && Boolean(catalogue?.records.length) && (
        <LabelButton
          variant={toolVariant}
          label={t("equipment.labels")}
          filter={selectedSite ? { siteId: selectedSite.id } : {}}
        />
      )}
      {isAdmin && (
        <Button
          variant={toolVariant}
          size="compact"
          icon="tray-arrow-up"
          label={t("equipment.import")}
          onPress={() => router.push("/import?kind=equipment")}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t("modules.equipment")}
      layout="list"
      actions={isWide ? tools : undefined}
      primaryAction={addItem}
    >
      {(sites.length > 0 || (isAdmin && !isWide)) && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-4">
          <View className="max-w-full grow">
            <SiteSelector />
          </View>
          {!isWide && <View className="-my-3 flex-row gap-3">{tools}</View>}
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField label={t("equipment.search")} value={search} onChange={setSearch} />
        </View>
        <ScanButton isIconOnly />
      </View>
      {chips.length > 0 && (
        <ChipRow>
          <Chip label={t("equipment.all")} isSelected={!filter} onPress={() => setFilter(null)} />
          {chips.map(({ status, items: { length } }) => (
            <Chip
              key={status}
              label={joinDetails(t(`equipment.statuses.${status}`), formatNumber(length))}
              isSelected={filter === status}
              onPress={() => setFilter(status)}
            />
          ))}
        </ChipRow>
      )}
      <RecordList
        query={{ data: catalogue && items, error, refetch }}
        isFiltered={search !== "" || filter !== null}
        describeRow={(item) => ({
          title: item.name,
          subtitle: [
            joinDetails(item.serial, getSiteName(item.siteId)),
            describeLastInspection(item),
          ].join("\n"),
          leading: <IconTile icon="forklift" tone={STATUS_STYLES[getStatus(item)].tone} />,
          trailing: renderStatus(item),
        })}
        columns={[
          { title: t("common.name"), flex: 2, render: (item) => item.name },
          { title: t("equipment.serial"), render: (item) => item.serial },
          { title: t("sites.site"), flex: 1.3, render: (item) => getSiteName(item.siteId) },
          {
            title: t("equipment.lastInspection"),
            render: ({ lastInspectedAt: at }) => (at ? formatDay(at) : t("equipment.noneYet")),
          },
          {
            title: t("equipment.nextInspection"),
            render: ({ inspectionDueOn: day }) => (day ? formatDay(day) : t("equipment.notSet")),
          },
          { title: t("common.status"), render: renderStatus },
        ]}
        onPressItem={(item) => router.push(`/equipment/${item.id}`)}
        empty={{
          icon: "forklift",
          title: t("equipment.emptyTitle"),
          message: t(isAdmin ? "equipment.emptyMessageAdmin" : "equipment.emptyMessage"),
          action: addItem,
        }}
      />
      {isAdding && <EquipmentSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
