import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "~/components/ui/button";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { FormSheet } from "~/components/ui/form-sheet";
import { EMAIL_INPUT_PROPS, FormTextField } from "~/components/ui/form-text-field";
import { showToast } from "~/components/ui/toast";
import type { CompanyContact, CompanyOutput } from "~/lib/api/generated";
import { describeError } from "~/lib/format/errors";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema, optionalLineSchema } from "~/lib/input-schemas";
import { useUpdateCompany } from "~/services/companies";

import { optionalEmailSchema } from "./optional-email";

const schema = z.object({
  name: lineSchema,
  jobTitle: optionalLineSchema,
  email: optionalEmailSchema,
  phone: optionalLineSchema,
});

interface ContactSheetProps {
  company: CompanyOutput;
  /** The contact's index; the number of contacts adds one. */
  index: number;
  onClose: () => void;
}

export function ContactSheet({ company, index, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateCompany = useUpdateCompany();
  const [contact] = useState(company.contacts[index]);
  const [isRemoving, setIsRemoving] = useState(false);

  function buildRequest(
    replacements: CompanyContact[],
  ): Parameters<typeof updateCompany.mutate>[0] {
    const contacts = [...company.contacts];
    contacts.splice(index, 1, ...replacements);
    return { path: { id: company.id }, body: { ...company, contacts } };
  }

  const form = useSubmitForm({
    schema,
    defaultValues: { name: "", jobTitle: "", phone: "", ...contact, email: contact?.email ?? "" },
    async onSubmit(values) {
      await updateCompany.mutateAsync(buildRequest([values]));
      showToast(t("roster.saved", { name: values.name }));
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t(contact ? "companies.editContact" : "companies.addContact")}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("common.name")}
        isRequired
        autoCapitalize="words"
      />
      <FormTextField control={control} name="jobTitle" label={t("roster.jobTitle")} />
      <FormTextField
        control={control}
        name="email"
        label={t("account.email")}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <FormTextField control={control} name="phone" label={t("companies.phone")} inputMode="tel" />
      {contact && (
        <Button
          variant="dangerOutline"
          size="compact"
          label={t("companies.remove")}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {isRemoving && (
        <ConfirmSheet
          isDestructive
          title={t("companies.removeTitle", { name: contact?.name })}
          confirmLabel={t("companies.remove")}
          isLoading={updateCompany.isPending}
          onConfirm={() => updateCompany.mutate(buildRequest([]), { onSuccess: onClose })}
          onClose={() => setIsRemoving(false)}
          error={updateCompany.error ? describeError(updateCompany.error) : undefined}
        />
      )}
    </FormSheet>
  );
}
