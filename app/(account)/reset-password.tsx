import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountScreen } from "~/components/account/account-screen";
import { CodeForm } from "~/components/account/code-form";
import { useSessionActions } from "~/services/accounts";

export default function ResetPasswordRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t("account.reset")} subtitle={t("account.resetSubtitle")}>
      <CodeForm
        codeLabel={t("account.resetCode")}
        submitLabel={t("account.resetSubmit")}
        onSubmit={useSessionActions().confirmReset}
      />
    </AccountScreen>
  );
}
