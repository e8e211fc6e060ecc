import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountScreen } from "~/components/account/account-screen";
import { CodeForm } from "~/components/account/code-form";
import { useSessionActions } from "~/services/accounts";

export default function JoinRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t("account.join")} subtitle={t("account.joinSubtitle")}>
      <CodeForm
        canScanInvite
        codeLabel={t("account.joinCode")}
        submitLabel={t("account.joinSubmit")}
        onSubmit={useSessionActions().acceptInvite}
      />
    </AccountScreen>
  );
}
