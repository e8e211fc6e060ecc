import { startTransition, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Avatar } from "~/components/ui/avatar";
import { Badge } from "~/components/ui/badge";
import { Button } from "~/components/ui/button";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { QueryState } from "~/components/ui/query-state";
import { SearchField } from "~/components/ui/search-field";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import type { LinkEntity } from "~/lib/api/generated";
import { joinDetails } from "~/lib/format/text";
import {
  getRecordName,
  isEquipment,
  type Catalogue,
  type LinkableRecord,
} from "~/lib/record-links/catalogue";
import { computeWarnings, normaliseCourseName } from "~/lib/record-links/warnings";
import { useOrganisationDate } from "~/providers/organisation-date";
import { useCatalogueQuery } from "~/services/record-links";
import { useSiteNames } from "~/services/sites";

import { WarningBadge } from "./warnings";

/** Holds the typed text itself, so that a keystroke is shown before the rows render. */
function PickerSearch({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (search: string) => void;
}): ReactElement {
  const [text, setText] = useState("");

  function changeText(value: string): void {
    setText(value);
    startTransition(() => onSearch(value));
  }

  return <SearchField label={label} value={text} onChange={changeText} />;
}

interface RecordPickerProps {
  title: string;
  entity: LinkEntity;
  requiredCourses?: string[] | null;
  selectedId: string | null;
  onSelect: (record: LinkableRecord | null) => void;
  onClose: () => void;
}

/** A sheet that searches the stored catalogue of `entity`, and so works offline. Qualified records come first. */
export function RecordPicker({
  title,
  entity,
  requiredCourses,
  selectedId,
  onSelect,
  onClose,
}: RecordPickerProps): ReactElement {
  const { t } = useTranslation();
  const query = useCatalogueQuery(entity);
  const today = useOrganisationDate();
  const getSiteName = useSiteNames();
  const [search, setSearch] = useState("");
  const hasCourses = entity !== "equipment" && Boolean(requiredCourses?.length);

  function selectRecord(record: LinkableRecord | null): void {
    onSelect(record);
    onClose();
  }

  function describeRecord(record: LinkableRecord): string {
    if ("kind" in record) return t(`roles.${record.kind}`);
    const detail = isEquipment(record) ? record.tagId : record.jobTitle;
    return joinDetails(detail, getSiteName(record.siteId));
  }

  function renderPicture({ id, name }: LinkableRecord): ReactElement {
    if (id === selectedId) return <IconTile icon="check" tone="success" />;
    if (entity === "employee") return <Avatar name={name} />;
    return <IconTile icon={entity === "equipment" ? "forklift" : "domain"} />;
  }

  function renderList(catalogue: Catalogue): ReactElement {
    const check = { today, requiredCourses, courseKeys: catalogue.courseKeys };
    const rows = catalogue
      .searchRecords(search)
      .filter((record) => !isEquipment(record) || record.active)
      .map((record) => ({ record, warning: computeWarnings(record, check)[0] }));
    const isCovered = requiredCourses?.every(
      (name) => check.courseKeys?.includes(normaliseCourseName(name)) ?? true,
    );
    const qualifiedBadge = hasCourses && isCovered && (
      <Badge tone="success" icon="check" label={t("recordLinks.qualified")} />
    );
    if (hasCourses) rows.sort((first, second) => Number(!second.warning) - Number(!first.warning));
    return (
      <FlatList
        data={rows}
        keyExtractor={({ record }) => record.id}
        className="-mx-3.5"
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        renderItem={({ item: { record, warning } }) => (
          <ListRow
            title={getRecordName(record)}
            subtitle={describeRecord(record)}
            leading={renderPicture(record)}
            trailing={warning ? <WarningBadge isShort warning={warning} /> : qualifiedBadge}
            onPress={() => selectRecord(record)}
          />
        )}
        ListEmptyComponent={
          <Text color="muted" className="px-6 py-10 text-center">
            {t(search ? "states.noResults" : `recordLinks.empty.${entity}`)}
          </Text>
        }
      />
    );
  }

  const description = hasCourses
    ? t("recordLinks.requires", { courses: requiredCourses?.join(", ") })
    : undefined;
  const clearButton = selectedId && (
    <Button
      variant="outline"
      label={t("common.clear")}
      onPress={() => selectRecord(null)}
      className="flex-1"
    />
  );
  return (
    <Sheet
      title={title}
      description={description}
      onClose={onClose}
      isScrollable={false}
      footer={clearButton}
    >
      <PickerSearch label={t(`recordLinks.search.${entity}`)} onSearch={setSearch} />
      <View className="h-[460px] shrink gap-2">
        <QueryState query={query}>{renderList}</QueryState>
      </View>
    </Sheet>
  );
}
