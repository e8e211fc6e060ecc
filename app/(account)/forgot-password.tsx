import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { accountEmailSchema } from "~/components/account/account-schemas";
import { AccountScreen } from "~/components/account/account-screen";
import { Button } from "~/components/ui/button";
import { EMAIL_INPUT_PROPS, FormTextField } from "~/components/ui/form-text-field";
import { Notice } from "~/components/ui/notice";
import { sendResetLink } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";

const schema = z.object({ email: accountEmailSchema });

export default function ForgotPasswordRoute(): ReactElement {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useSubmitForm({
    schema,
    defaultValues: { email: "" },
    onSubmit: (body) => sendResetLink({ body }).then(() => setRecipient(body.email)),
  });
  if (recipient !== null) {
    return (
      <AccountScreen title={t("account.checkEmail")} subtitle={t("account.checkEmailSubtitle")}>
        <Notice
          tone="success"
          icon="email-check-outline"
          message={t("account.resetSent", { email: recipient })}
        />
        <Button label={t("account.backToSignIn")} onPress={() => router.dismissTo("/sign-in")} />
        <Button variant="link" label={t("account.sendAgain")} onPress={() => setRecipient(null)} />
      </AccountScreen>
    );
  }
  return (
    <AccountScreen title={t("account.forgotPassword")} subtitle={t("account.forgotSubtitle")}>
      <FormTextField
        control={form.control}
        name="email"
        label={t("account.email")}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Notice message={form.submitError} />
      <Button label={t("account.sendLink")} isLoading={form.isSubmitting} onPress={form.submit} />
    </AccountScreen>
  );
}
