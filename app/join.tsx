import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountScreen } from "~/components/account/account-screen";
import { PasswordSubmit } from "~/components/account/password-submit";
import { SignedOutGate } from "~/components/account/signed-out-gate";
import { useCodeForm, useLinkCode } from "~/components/account/use-code-form";
import { ScanInviteButton } from "~/components/team/scan-invite-button";
import { FormTextField } from "~/components/ui/form-text-field";
import { useSessionActions } from "~/services/accounts";

export default function JoinRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignedOutGate title={t("account.join")}>
      <JoinScreen key={useLinkCode()} />
    </SignedOutGate>
  );
}

function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const hasLinkCode = useLinkCode() !== "";
  const form = useCodeForm(useSessionActions().acceptInvite);
  return (
    <AccountScreen
      title={t("account.join")}
      subtitle={t(hasLinkCode ? "account.joinLinkSubtitle" : "account.joinSubtitle")}
    >
      {!hasLinkCode && (
        <ScanInviteButton
          onScan={(code) => form.setValue("code", code, { shouldValidate: true })}
        />
      )}
      <FormTextField
        control={form.control}
        name="code"
        label={t("account.joinCode")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordSubmit form={form} label={t("account.joinSubmit")} />
    </AccountScreen>
  );
}
