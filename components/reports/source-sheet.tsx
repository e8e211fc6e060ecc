import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import type { IconName } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { QueryState } from "~/components/ui/query-state";
import { SearchField } from "~/components/ui/search-field";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import type { ReportSource } from "~/lib/api/generated";
import { matchesSearch } from "~/lib/format/text";
import { useReportSourcesQuery } from "~/services/reports";

import { getSourceName } from "./labels";
import { openReport } from "./query-param";

const GROUPS = ["forms", "entities"] as const;
const MIN_SEARCHABLE_COUNT = 12;
const ENTITY_ICONS: Record<string, IconName> = {
  submissions: "clipboard-check-outline",
  employees: "account-hard-hat-outline",
  training: "certificate-outline",
  equipment: "forklift",
  companies: "domain",
  actions: "checkbox-marked-circle-outline",
  acknowledgements: "file-check-outline",
  scheduledForms: "calendar-check-outline",
  deviceEvents: "access-point",
};
// These are registers rather than streams of events, so they start without a date range.
const UNDATED_ENTITIES = [
  "employees",
  "training",
  "equipment",
  "companies",
  "actions",
  "acknowledgements",
];

function SourceList({
  sources,
  onSelect,
}: {
  sources: ReportSource[];
  onSelect: (source: ReportSource) => void;
}): ReactElement {
  const { t } = useTranslation();
  const forms = sources.filter(({ title }) => title !== null);
  const [group, setGroup] = useState<(typeof GROUPS)[number]>(
    forms.length > 0 ? "forms" : "entities",
  );
  const [search, setSearch] = useState("");
  const listed =
    group === "forms"
      ? forms.filter((form) => matchesSearch(getSourceName(form), search))
      : sources.filter(({ title }) => title === null);
  return (
    <>
      {forms.length > 0 && (
        <SegmentedControl
          options={GROUPS.map((value) => ({ value, label: t(`reports.sourceGroups.${value}`) }))}
          value={group}
          onChange={setGroup}
        />
      )}
      {group === "forms" && forms.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t("forms.search")} value={search} onChange={setSearch} />
      )}
      <View className="-mx-3.5 shrink">
        <FlatList
          data={listed}
          initialNumToRender={15}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <ListRow
              title={getSourceName(item)}
              subtitle={t(`reports.sourceHints.${item.id}`, { defaultValue: "" })}
              leading={<IconTile icon={ENTITY_ICONS[item.id] ?? "clipboard-text-outline"} />}
              onPress={() => onSelect(item)}
            />
          )}
          ListEmptyComponent={
            <Text color="muted" className="py-6 text-center">
              {t("states.noResults")}
            </Text>
          }
        />
      </View>
    </>
  );
}

/** The first step of a new report: a form or an entity. */
export function SourceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useReportSourcesQuery();

  function startReport({ id: source }: ReportSource): void {
    onClose();
    openReport({ source, datePreset: UNDATED_ENTITIES.includes(source) ? null : "last30Days" });
  }

  return (
    <Sheet title={t("reports.chooseSource")} isScrollable={!query.data} onClose={onClose}>
      <QueryState query={query}>
        {(sources) => <SourceList sources={sources} onSelect={startReport} />}
      </QueryState>
    </Sheet>
  );
}
