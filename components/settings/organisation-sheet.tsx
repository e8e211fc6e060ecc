import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BoundField } from "~/components/ui/bound-field";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { SelectField } from "~/components/ui/select-field";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema } from "~/lib/input-schemas";
import { useCurrentUser } from "~/providers/account";
import { useTimezonesQuery, useUpdateOrganisation } from "~/services/administration";

const schema = z.object({ name: lineSchema, timezone: z.string() });

export function formatTimezone(name: string): string {
  return name.replaceAll("_", " ").replaceAll("/", " / ");
}

export function OrganisationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organisationName, timezone } = useCurrentUser();
  const updateOrganisation = useUpdateOrganisation();
  const timezones = new Set([timezone, ...(useTimezonesQuery().data?.names ?? [])]);
  const options = [...timezones].map((value) => ({ value, label: formatTimezone(value) }));
  const form = useSubmitForm({
    schema,
    defaultValues: { name: organisationName, timezone },
    onSubmit: (body) => updateOrganisation.mutateAsync({ body }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t("account.organisationName")}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        autoCapitalize="words"
      />
      <BoundField
        control={form.control}
        name="timezone"
        render={(field) => (
          <SelectField
            label={t("settings.timezone")}
            helpText={t("settings.timezoneHint")}
            options={options}
            {...field}
          />
        )}
      />
    </FormSheet>
  );
}
