import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CodeScreen } from "~/components/account/code-screen";
import { useSessionActions } from "~/services/accounts";

export default function JoinRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <CodeScreen
      title={t("account.join")}
      subtitle={t("account.joinSubtitle")}
      canScanInvite
      codeLabel={t("account.joinCode")}
      submitLabel={t("account.joinSubmit")}
      onSubmit={useSessionActions().acceptInvite}
    />
  );
}
