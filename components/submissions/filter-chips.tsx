import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { Chip, ChipRow } from "~/components/ui/chip";
import { DateField } from "~/components/ui/date-field";
import { SelectChip } from "~/components/ui/select-chip";
import { Sheet } from "~/components/ui/sheet";
import { formatDay } from "~/lib/format/dates";
import { useHasRole } from "~/providers/account";
import { useSitesQuery } from "~/services/sites";
import { useSubmittedFormsQuery } from "~/services/submissions";

import {
  countActiveFilters,
  NO_FILTERS,
  updateListFilters,
  type ListFilters,
} from "./list-filters";

function DatesChip({ dateFrom, dateTo }: ListFilters): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function describeDates(): string {
    const days = { from: dateFrom && formatDay(dateFrom), to: dateTo && formatDay(dateTo) };
    if (dateFrom) return t(dateTo ? "submissions.dateRange" : "submissions.dateSince", days);
    return dateTo ? t("submissions.dateUntil", days) : t("submissions.dates");
  }

  return (
    <>
      <Chip
        icon="chevron-down"
        label={describeDates()}
        isSelected={Boolean(dateFrom ?? dateTo)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t("submissions.dates")}
          onClose={closeSheet}
          footer={<Button label={t("common.done")} onPress={closeSheet} className="flex-1" />}
        >
          <DateField
            label={t("submissions.dateFrom")}
            value={dateFrom ?? null}
            onChange={(date) => updateListFilters({ dateFrom: date ?? undefined })}
          />
          <DateField
            label={t("submissions.dateTo")}
            value={dateTo ?? null}
            error={dateFrom && dateTo && dateTo < dateFrom ? t("submissions.dateOrder") : undefined}
            onChange={(date) => updateListFilters({ dateTo: date ?? undefined })}
          />
        </Sheet>
      )}
    </>
  );
}

export function FilterChips({ filters }: { filters: ListFilters }): ReactElement {
  const { t } = useTranslation();
  const sites = useSitesQuery().data ?? [];
  const forms = useSubmittedFormsQuery().data ?? [];
  return (
    <ChipRow>
      {sites.length > 1 && (
        <SelectChip
          title={t("sites.site")}
          allLabel={t("submissions.allSites")}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={filters.siteId}
          onChange={(siteId) => updateListFilters({ siteId })}
        />
      )}
      <SelectChip
        title={t("forms.form")}
        allLabel={t("submissions.allForms")}
        options={forms.map(({ id, title }) => ({ value: id, label: title }))}
        value={filters.templateId}
        onChange={(templateId) => updateListFilters({ templateId })}
      />
      <DatesChip {...filters} />
      <Chip
        label={t("submissions.flaggedFilter")}
        isSelected={filters.flagged !== undefined}
        onPress={() => updateListFilters({ flagged: filters.flagged ? undefined : "true" })}
      />
      {countActiveFilters(filters) > 0 && (
        <Button
          variant="link"
          size="compact"
          label={t("submissions.clearFilters")}
          onPress={() => updateListFilters({ ...NO_FILTERS, status: filters.status })}
        />
      )}
    </ChipRow>
  );
}

const STATUS_FILTERS = [
  undefined,
  "draft",
  "submitted",
  "approved",
  "rejected",
  "signedOff",
] as const;
const CLIENT_STATUS_FILTERS = [undefined, "approved", "signedOff"] as const;

export function StatusChips({ status }: ListFilters): ReactElement {
  const { t } = useTranslation();
  const statuses = useHasRole(["client"]) ? CLIENT_STATUS_FILTERS : STATUS_FILTERS;
  return (
    <ChipRow>
      {statuses.map((value) => (
        <Chip
          key={value ?? "all"}
          label={t(`submissions.filters.${value ?? "all"}`)}
          isSelected={value === status}
          onPress={() => updateListFilters({ status: value })}
        />
      ))}
    </ChipRow>
  );
}
