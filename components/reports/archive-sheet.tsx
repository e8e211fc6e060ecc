import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { subMonths } from "date-fns/subMonths";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BoundField } from "~/components/ui/bound-field";
import { DateField } from "~/components/ui/date-field";
import { FormSheet } from "~/components/ui/form-sheet";
import { SelectField } from "~/components/ui/select-field";
import { showToast } from "~/components/ui/toast";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { choiceSchema, dateSchema } from "~/lib/input-schemas";
import { useOrganisationDate } from "~/providers/organisation-date";
import { useCreateArchive } from "~/services/reports";
import { useSiteSelection, useSitesQuery } from "~/services/sites";

const DEFAULT_MONTH_COUNT = 3;
const DATE_LABELS = { dateFrom: "reports.dates.from", dateTo: "reports.dates.to" } as const;

const schema = z
  .object({ siteId: choiceSchema, dateFrom: dateSchema, dateTo: dateSchema })
  .refine(({ dateFrom, dateTo }) => dateFrom <= dateTo, {
    path: ["dateTo"],
    message: "range_reversed",
  });

export function ArchiveSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const createArchive = useCreateArchive();
  // A closed site can still be audited.
  const sites = useSitesQuery().data ?? [];
  const selectedSiteId = useSiteSelection().selectedSite?.id;
  const today = parseISO(useOrganisationDate());
  const form = useSubmitForm({
    schema,
    defaultValues: {
      siteId: selectedSiteId ?? "",
      dateFrom: format(subMonths(today, DEFAULT_MONTH_COUNT), "yyyy-MM-dd"),
      dateTo: format(today, "yyyy-MM-dd"),
    },
    async onSubmit(body) {
      await createArchive.mutateAsync({ body });
      showToast(t("archives.requested"));
      onClose();
    },
  });
  const { getValues, resetField } = form;

  // The sites can arrive after the sheet has opened.
  useEffect(() => {
    if (selectedSiteId && !getValues("siteId"))
      resetField("siteId", { defaultValue: selectedSiteId });
  }, [selectedSiteId, getValues, resetField]);

  return (
    <FormSheet
      form={form}
      title={t("archives.new")}
      description={t("archives.contents")}
      confirmLabel={t("archives.build")}
      onClose={onClose}
    >
      <BoundField
        control={form.control}
        name="siteId"
        render={(field) => (
          <SelectField
            {...field}
            label={t("sites.site")}
            options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      />
      {(["dateFrom", "dateTo"] as const).map((name) => (
        <BoundField
          key={name}
          control={form.control}
          name={name}
          render={({ value, onChange, error }) => (
            <DateField
              label={t(DATE_LABELS[name])}
              value={value || null}
              onChange={(date) => onChange(date ?? "")}
              error={error}
            />
          )}
        />
      ))}
    </FormSheet>
  );
}
