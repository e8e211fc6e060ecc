import { router } from "expo-router";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { omitStaleError } from "~/components/roster/section-query";
import { SectionState } from "~/components/roster/section-state";
import { Chip, ChipRow } from "~/components/ui/chip";
import { RecordList } from "~/components/ui/record-list";
import { Section } from "~/components/ui/section";
import type { EquipmentHistoryKind } from "~/lib/api/generated";
import { formatDay } from "~/lib/format/dates";
import { useEquipmentHistoryQuery } from "~/services/equipment";

import { EntrySheet } from "./entry-sheet";
import { getEntryHref, useHistoryRows, type HistoryEntry } from "./history-rows";

const FILTERS = [undefined, "inspection", "action", "serviceChange", "deviceEvent"] as const;

interface HistoryListProps {
  itemId: string;
  /** When it changes, the history is fetched again. Undefined until it is known. */
  lastEventId: string | null | undefined;
  /** Scrolls above the history, and is shown even when the history cannot be loaded. */
  summary?: ReactNode;
}

export function HistoryList({ itemId, lastEventId, summary }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<EquipmentHistoryKind>();
  const [openEntry, setOpenEntry] = useState<HistoryEntry | null>(null);
  const query = useEquipmentHistoryQuery(itemId, kind);
  const describeRow = useHistoryRows();
  const { refetch } = query;

  const knownEventId = useRef(lastEventId);
  useEffect(() => {
    if (knownEventId.current !== undefined && knownEventId.current !== lastEventId) void refetch();
    knownEventId.current = lastEventId;
  }, [lastEventId, refetch]);

  function showEntry(entry: HistoryEntry): void {
    const href = getEntryHref(entry);
    if (href) router.push(href);
    else setOpenEntry(entry);
  }

  const header = (
    <View className="gap-3 pb-3">
      {summary}
      <Section title={t("equipment.history.title")}>
        <ChipRow>
          {FILTERS.map((filter) => (
            <Chip
              key={filter ?? "all"}
              label={t(filter ? `equipment.history.kinds.${filter}` : "equipment.all")}
              isSelected={filter === kind}
              onPress={() => setKind(filter)}
            />
          ))}
        </ChipRow>
      </Section>
    </View>
  );
  if (!query.data) {
    return (
      <ScrollView>
        {header}
        <SectionState query={query}>{() => null}</SectionState>
      </ScrollView>
    );
  }
  return (
    <>
      <RecordList<HistoryEntry>
        query={{ ...query, ...omitStaleError(query) }}
        header={header}
        describeRow={describeRow}
        getGroupTitle={(entry) => formatDay(entry.at)}
        onPressItem={showEntry}
        empty={{
          icon: "history",
          title: t("equipment.history.emptyTitle"),
          message: t("equipment.history.emptyMessage"),
        }}
      />
      {openEntry && <EntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </>
  );
}
