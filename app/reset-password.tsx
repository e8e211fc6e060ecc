import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountScreen } from "~/components/account/account-screen";
import { PasswordSubmit } from "~/components/account/password-submit";
import { SignedOutGate } from "~/components/account/signed-out-gate";
import { useCodeForm, useLinkCode } from "~/components/account/use-code-form";
import { Button } from "~/components/ui/button";
import { useSessionActions } from "~/services/accounts";

export default function ResetPasswordRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignedOutGate title={t("account.reset")}>
      <ResetScreen key={useLinkCode()} />
    </SignedOutGate>
  );
}

/** The e-mail holds the code only in its link, so there is no input for it. */
function ResetScreen(): ReactElement {
  const { t } = useTranslation();
  const code = useLinkCode();
  const form = useCodeForm(useSessionActions().confirmReset);
  if (code === "" || form.formState.errors.code) {
    return (
      <AccountScreen title={t("account.linkExpired")} subtitle={t("account.linkExpiredSubtitle")}>
        <Button
          label={t("account.requestLink")}
          onPress={() => router.replace("/forgot-password")}
        />
      </AccountScreen>
    );
  }
  return (
    <AccountScreen title={t("account.reset")} subtitle={t("account.resetSubtitle")}>
      <PasswordSubmit form={form} label={t("account.resetSubmit")} />
    </AccountScreen>
  );
}
