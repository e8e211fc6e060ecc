import { useState, type ReactElement } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "~/components/ui/form-sheet";
import { EMAIL_INPUT_PROPS, FormTextField } from "~/components/ui/form-text-field";
import type { CompanyOutput, EmployeeOutput } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { emailSchema } from "~/lib/input-schemas";
import { useCreateInvite } from "~/services/users";

import { AccessFields, accessSchema } from "./access-fields";
import { IssuedInviteSheet } from "./issued-invite-sheet";
import { RosterMatches } from "./roster-matches";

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
  const [linkedEmployee, setLinkedEmployee] = useState(employee);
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
        body: { ...values, employeeId: linkedEmployee?.id, companyId: company?.id },
      }),
  });
  const name = useWatch({ control: form.control, name: "name" });

  function linkEmployee(match: EmployeeOutput | undefined): void {
    setLinkedEmployee(match);
    if (!match) return;
    form.setValue("name", match.name, { shouldValidate: true });
    form.setValue("siteIds", [match.siteId], { shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      title={t("team.invite")}
      description={company && t(`team.companyHints.${company.kind}`)}
      confirmLabel={t("team.send")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        isRequired
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("email")}
      />
      {!employee && !company && (
        <RosterMatches name={name} value={linkedEmployee} onChange={linkEmployee} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        isRequired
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
