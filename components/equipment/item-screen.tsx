import { useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { openNewForm } from "~/components/fill/use-start-form";
import { Screen } from "~/components/shell/screen";
import { useMainAction } from "~/components/shell/use-screen-buttons";
import { QueryState, type QueryResult } from "~/components/ui/query-state";
import { parseFailure } from "~/lib/api/errors";
import type { EquipmentOutput } from "~/lib/api/generated";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useLastSeenQuery } from "~/services/device-events";
import { useEquipmentQuery } from "~/services/equipment";
import { isFormForSite, useFormsQuery } from "~/services/forms";
import { useEquipmentCatalogueQuery } from "~/services/record-links";

import { EquipmentSheet } from "./equipment-sheet";
import { HistoryList } from "./history-list";
import { ItemSummary } from "./item-summary";
import { ServiceSheet } from "./service-sheet";

interface LoadedItemScreenProps {
  item: EquipmentOutput;
  /** Its error marks `item` as a stored copy, whose service status may have changed. */
  query: QueryResult<EquipmentOutput>;
}

function LoadedItemScreen({ item, query }: LoadedItemScreenProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const forms = useFormsQuery().data;
  const lastSeen = useLastSeenQuery(item.id, { isPolling: useIsFocused() }).data;
  const [openSheet, setOpenSheet] = useState<"edit" | "service" | null>(null);
  const form = forms?.find(({ id }) => id === item.inspectionFormId);
  const canInspect = item.active && form && isFormForSite(form, item.siteId);

  function getInspectionNotice(): string | undefined {
    if (canInspect || !item.active || !forms) return undefined;
    return t(item.inspectionFormId ? "equipment.formUnavailable" : "equipment.formMissing");
  }

  const mainAction = useMainAction(
    canInspect
      ? {
          icon: "clipboard-check-outline",
          label: t("equipment.startInspection"),
          onPress: () =>
            openNewForm({ formId: form.id, siteId: item.siteId, equipmentId: item.id }),
        }
      : undefined,
  );
  const summary = (
    <ItemSummary
      item={item}
      lastEvent={lastSeen?.event}
      inspectionNotice={getInspectionNotice()}
      onEdit={() => setOpenSheet("edit")}
      onChangeService={() => setOpenSheet("service")}
    />
  );
  const history = { itemId: item.id, lastEventId: lastSeen && (lastSeen.event?.id ?? null) };
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen title={t("equipment.item")} layout="list" documentTitle={item.name} {...mainAction}>
      <QueryState query={{ ...query, data: item }}>
        {() =>
          isWide ? (
            <View className="flex-1 flex-row gap-8">
              <ScrollView className="flex-[2]" contentContainerClassName="gap-3 pb-8">
                {summary}
              </ScrollView>
              <View className="flex-[3] gap-3">
                <HistoryList {...history} />
              </View>
            </View>
          ) : (
            <HistoryList {...history} summary={summary} />
          )
        }
      </QueryState>
      {openSheet === "edit" && <EquipmentSheet item={item} onClose={closeSheet} />}
      {openSheet === "service" && <ServiceSheet item={item} onClose={closeSheet} />}
    </Screen>
  );
}

/** Shows the newer of the item's own response and its catalogue entry, so that it opens offline. */
export function ItemScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEquipmentQuery(id);
  const catalogue = useEquipmentCatalogueQuery({ enabled: false });
  const listed = catalogue.data?.findRecord(id);
  const item = catalogue.dataUpdatedAt > query.dataUpdatedAt ? (listed ?? query.data) : query.data;
  const { status } = parseFailure(query.error);
  if (item && status !== 403 && status !== 404)
    return <LoadedItemScreen item={item} query={query} />;
  return (
    <Screen title={t("equipment.item")} layout="list">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
