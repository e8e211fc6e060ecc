import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "~/components/ui/form-sheet";
import { EMAIL_INPUT_PROPS, FormTextField } from "~/components/ui/form-text-field";
import type { CompanyOutput, EmployeeOutput } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { emailSchema } from "~/lib/input-schemas";
import { useCreateInvite } from "~/services/users";

import { AccessFields, accessSchema } from "./access-fields";
import { IssuedInviteSheet } from "./issued-invite-sheet";

const schema = accessSchema.safeExtend({ email: emailSchema });

interface InviteSheetProps {
  /** The roster entry that the login is for. */
  employee?: EmployeeOutput;
  /** The client or vendor that the login is for. */
  company?: CompanyOutput;
  onClose: () => void;
}

export function InviteSheet({ employee, company, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const createInvite = useCreateInvite();
  const form = useSubmitForm({
    schema,
    defaultValues: {
      name: employee?.name ?? "",
      email: "",
      role: company?.kind ?? "employee",
      siteIds: employee ? [employee.siteId] : [],
    },
    onSubmit: (values) =>
      createInvite.mutateAsync({
        body: { ...values, employeeId: employee?.id, companyId: company?.id },
      }),
  });
  const hint = company ? t(`team.companyHints.${company.kind}`) : t("team.rosterHint");
  return (
    <FormSheet
      form={form}
      title={t("team.invite")}
      description={employee ? undefined : hint}
      confirmLabel={t("team.send")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t("account.email")}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
      {createInvite.data && <IssuedInviteSheet invite={createInvite.data} onClose={onClose} />}
    </FormSheet>
  );
}
