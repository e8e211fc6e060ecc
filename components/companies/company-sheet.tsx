import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SitesField } from "~/components/sites/sites-field";
import { BoundField } from "~/components/ui/bound-field";
import { FormSheet } from "~/components/ui/form-sheet";
import { EMAIL_INPUT_PROPS, FormTextField } from "~/components/ui/form-text-field";
import { showToast } from "~/components/ui/toast";
import { SwitchField } from "~/components/ui/toggles";
import type { CompanyKind, CompanyOutput } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema } from "~/lib/input-schemas";
import { useCreateCompany, useUpdateCompany } from "~/services/companies";

import { optionalEmailSchema } from "./optional-email";

const schema = z.object({
  name: lineSchema,
  contactEmail: optionalEmailSchema,
  siteIds: z.array(z.string()),
  active: z.boolean(),
});

interface CompanySheetProps {
  kind: CompanyKind;
  /** The company to edit. */
  company?: CompanyOutput;
  onClose: () => void;
}

export function CompanySheet({ kind, company, onClose }: CompanySheetProps): ReactElement {
  const { t } = useTranslation();
  const createCompany = useCreateCompany();
  const updateCompany = useUpdateCompany();
  const contactEmail = company?.contactEmail ?? "";
  const form = useSubmitForm({
    schema,
    defaultValues: { name: "", siteIds: [], active: true, ...company, contactEmail },
    async onSubmit(values) {
      const body = { ...company, ...values, kind };
      if (company) await updateCompany.mutateAsync({ path: { id: company.id }, body });
      else await createCompany.mutateAsync({ body });
      showToast(t("companies.saved", { name: values.name }));
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t(company ? "companies.edit" : `companies.${kind}.add`)}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("companies.name")}
        isRequired
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("contactEmail")}
      />
      <FormTextField
        control={control}
        name="contactEmail"
        label={t("account.email")}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <BoundField
        control={control}
        name="siteIds"
        render={({ value, ...field }) => (
          <SitesField helpText={t(`companies.${kind}.sitesHint`)} values={value} {...field} />
        )}
      />
      {company && (
        <BoundField
          control={control}
          name="active"
          render={(field) => (
            <SwitchField label={t("team.active")} helpText={t("companies.activeHint")} {...field} />
          )}
        />
      )}
    </FormSheet>
  );
}
