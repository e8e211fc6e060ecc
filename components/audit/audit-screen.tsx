import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { Chip, ChipRow } from "~/components/ui/chip";
import { CalendarSheet } from "~/components/ui/date-field";
import type { IconName } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import { OptionSheet } from "~/components/ui/option-sheet";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import type { AuditEntryOutput, AuditResource } from "~/lib/api/generated";
import { formatDate, formatDateTime, formatDay, formatTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useAuditEntriesQuery } from "~/services/audit";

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
  const [resource, setResource] = useState<AuditResource | "all">("all");
  const [day, setDay] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<"resource" | "day" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const query = useAuditEntriesQuery({
    resource: resource === "all" ? undefined : resource,
    day: day ?? undefined,
    search: useDebouncedValue(search) || undefined,
  });
  const describeEvent = (entry: AuditEntryOutput): string =>
    joinDetails(t(`audit.resources.${entry.resource}`), t(`audit.verbs.${entry.verb}`));
  const describeSubject = ({ subject, role, verb }: AuditEntryOutput): string =>
    verb === "imported"
      ? t("audit.rowCount", { count: Number(subject) })
      : joinDetails(subject, role && t(`roles.${role}`));

  return (
    <Screen title={t("modules.audit")} layout="list">
      <SearchField label={t("audit.search")} value={search} onChange={setSearch} />
      <ChipRow>
        <Chip
          icon="chevron-down"
          label={t(`audit.resources.${resource}`)}
          isSelected={resource !== "all"}
          onPress={() => setOpenSheet("resource")}
        />
        <Chip
          icon="chevron-down"
          label={day ? formatDate(day) : t("audit.anyDay")}
          isSelected={day !== null}
          onPress={() => setOpenSheet("day")}
        />
      </ChipRow>
      <RecordList
        query={query}
        getGroupTitle={(entry) => formatDay(entry.at)}
        describeRow={(entry) => ({
          title: describeEvent(entry),
          subtitle: joinDetails(entry.actorName, describeSubject(entry), formatTime(entry.at)),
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
        isFiltered={search !== "" || resource !== "all" || day !== null}
        empty={{
          icon: "history",
          title: t("audit.emptyTitle"),
          message: t("audit.emptyMessage"),
          action: { label: t("common.refresh"), icon: "refresh", onPress: query.refetch },
        }}
      />
      {openSheet === "resource" && (
        <OptionSheet
          title={t("audit.event")}
          options={["all" as const, ...RESOURCES].map((value) => ({
            value,
            label: t(`audit.resources.${value}`),
          }))}
          selectedValues={[resource]}
          onSelect={setResource}
          onClose={closeSheet}
        />
      )}
      {openSheet === "day" && (
        <CalendarSheet label={t("audit.day")} value={day} onChange={setDay} onClose={closeSheet} />
      )}
    </Screen>
  );
}
