import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SiteField } from "~/components/sites/sites-field";
import { BoundField } from "~/components/ui/bound-field";
import { DateField } from "~/components/ui/date-field";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { showToast } from "~/components/ui/toast";
import { SwitchField } from "~/components/ui/toggles";
import type { EmployeeOutput } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { choiceSchema, lineSchema, optionalLineSchema } from "~/lib/input-schemas";
import { useCreateEmployee, useUpdateEmployee } from "~/services/roster";
import { useSiteSelection } from "~/services/sites";
import { useJobRequirementsQuery } from "~/services/training";

import { Suggestions } from "./suggestions";

const schema = z.object({
  name: lineSchema,
  jobTitle: optionalLineSchema,
  siteId: choiceSchema,
  badgeTag: optionalLineSchema.transform((tag) => tag || null),
  hiredOn: z.string().nullable(),
  active: z.boolean(),
});

/** Adds an employee, or edits `employee`. */
export function EmployeeSheet({
  employee,
  onClose,
}: {
  employee?: EmployeeOutput;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const createEmployee = useCreateEmployee();
  const updateEmployee = useUpdateEmployee();
  const jobTitles = useJobRequirementsQuery().data?.map((job) => job.jobTitle) ?? [];
  const siteId = useSiteSelection().selectedSite?.id ?? "";
  const defaults = { name: "", jobTitle: "", siteId, hiredOn: null, active: true };
  const form = useSubmitForm({
    schema,
    defaultValues: { ...defaults, ...employee, badgeTag: employee?.badgeTag ?? "" },
    async onSubmit(body) {
      if (employee) await updateEmployee.mutateAsync({ path: { id: employee.id }, body });
      else await createEmployee.mutateAsync({ body });
      showToast(t("roster.saved", { name: body.name }));
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t(employee ? "roster.edit" : "roster.menu.employee")}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("common.name")}
        isRequired
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("jobTitle")}
      />
      <FormTextField control={control} name="jobTitle" label={t("roster.jobTitle")} />
      <BoundField
        control={control}
        name="jobTitle"
        render={({ value, onChange }) => (
          <Suggestions names={jobTitles} text={value} onSelect={onChange} />
        )}
      />
      <BoundField
        control={control}
        name="siteId"
        render={(field) => <SiteField isRequired {...field} />}
      />
      <BoundField
        control={control}
        name="hiredOn"
        render={(field) => <DateField label={t("roster.hiredOn")} {...field} />}
      />
      <FormTextField
        control={control}
        name="badgeTag"
        label={t("roster.badgeTag")}
        helpText={t("roster.badgeTagHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {employee && (
        <BoundField
          control={control}
          name="active"
          render={(field) => (
            <SwitchField label={t("roster.active")} helpText={t("roster.activeHint")} {...field} />
          )}
        />
      )}
    </FormSheet>
  );
}
