import { getCalendars } from "expo-localization";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { accountEmailSchema } from "~/components/account/account-schemas";
import { AccountScreen } from "~/components/account/account-screen";
import { NEW_PASSWORD_INPUT_PROPS } from "~/components/account/new-password-props";
import { Button } from "~/components/ui/button";
import { EMAIL_INPUT_PROPS, FormTextField } from "~/components/ui/form-text-field";
import { Notice } from "~/components/ui/notice";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema, newPasswordSchema } from "~/lib/input-schemas";
import { useSessionActions } from "~/services/accounts";

const schema = z.object({
  organisationName: lineSchema,
  name: lineSchema,
  email: accountEmailSchema,
  password: newPasswordSchema,
});

export default function RegisterRoute(): ReactElement {
  const { t } = useTranslation();
  const { registerOrganisation } = useSessionActions();
  const form = useSubmitForm({
    schema,
    defaultValues: { organisationName: "", name: "", email: "", password: "" },
    onSubmit: (values) =>
      registerOrganisation({ ...values, timezone: getCalendars()[0].timeZone ?? "UTC" }),
  });
  return (
    <AccountScreen title={t("account.register")} subtitle={t("account.registerSubtitle")}>
      <FormTextField
        control={form.control}
        name="organisationName"
        label={t("account.organisationName")}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("name")}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t("account.yourName")}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t("account.email")}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t("account.password")}
        helpText={t("account.passwordHint")}
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={form.submit}
      />
      <Notice message={form.submitError} />
      <Button
        label={t("account.createOrganisation")}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </AccountScreen>
  );
}
