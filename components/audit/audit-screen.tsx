import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { Chip, ChipRow } from "~/components/ui/chip";
import { CalendarSheet } from "~/components/ui/date-field";
import type { IconName } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import { SelectChip } from "~/components/ui/select-chip";
import type { AuditResource } from "~/lib/api/generated";
import { formatDate, formatDateTime, formatDay, formatTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useAuditEntriesQuery } from "~/services/audit";

import { describeEvent, describeSubject } from "./describe-entry";

const RESOURCE_ICONS: Record<AuditResource, IconName> = {
  session: "login",
  password: "lock-outline",
  user: "account-outline",
  invite: "email-outline",
  organisation: "office-building-outline",
  site: "map-marker-outline",
  company: "domain",
  employee: "account-hard-hat-outline",
  training: "certificate-outline",
  requirement: "table-check",
  equipment: "forklift",
  form: "clipboard-text-outline",
  schedule: "calendar-check-outline",
  document: "file-document-outline",
  report: "chart-bar",
  apiKey: "key-outline",
};
const RESOURCES = Object.keys(RESOURCE_ICONS) as AuditResource[];

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [resource, setResource] = useState<AuditResource>();
  const [day, setDay] = useState<string | null>(null);
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const query = useAuditEntriesQuery({
    resource,
    day: day ?? undefined,
    search: useDebouncedValue(search.trim()) || undefined,
  });

  return (
    <Screen title={t("modules.audit")} layout="list">
      <SearchField label={t("audit.search")} value={search} onChange={setSearch} />
      <ChipRow>
        <SelectChip
          title={t("audit.event")}
          allLabel={t("audit.resources.all")}
          placeholder={t("audit.resources.all")}
          options={RESOURCES.map((value) => ({ value, label: t(`audit.resources.${value}`) }))}
          value={resource}
          onChange={(value) => setResource(RESOURCES.find((name) => name === value))}
        />
        <Chip
          icon="chevron-down"
          label={day ? formatDate(day) : t("audit.anyDay")}
          isSelected={day !== null}
          onPress={() => setIsChoosingDay(true)}
        />
      </ChipRow>
      <RecordList
        query={query}
        getGroupTitle={(entry) => formatDay(entry.at)}
        describeRow={(entry) => ({
          title: describeEvent(entry),
          subtitle: [joinDetails(formatTime(entry.at), entry.actorName), describeSubject(entry)]
            .filter(Boolean)
            .join("\n"),
          leading: (
            <IconTile
              icon={RESOURCE_ICONS[entry.resource]}
              tone={entry.verb === "signInFailed" ? "danger" : "primary"}
            />
          ),
        })}
        columns={[
          { title: t("audit.event"), flex: 1.5, render: describeEvent },
          { title: t("audit.subject"), flex: 2, render: describeSubject },
          { title: t("audit.actor"), render: (entry) => entry.actorName },
          { title: t("audit.time"), render: (entry) => formatDateTime(entry.at) },
        ]}
        isFiltered={search !== "" || resource !== undefined || day !== null}
        empty={{
          icon: "history",
          title: t("audit.emptyTitle"),
          message: t("audit.emptyMessage"),
          action: { label: t("common.refresh"), icon: "refresh", onPress: query.refetch },
        }}
      />
      {isChoosingDay && (
        <CalendarSheet
          label={t("audit.day")}
          value={day}
          onChange={setDay}
          onClose={() => setIsChoosingDay(false)}
        />
      )}
    </Screen>
  );
}
