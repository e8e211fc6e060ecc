import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CodeScreen } from "~/components/account/code-screen";
import { useSessionActions } from "~/services/accounts";

export default function ResetPasswordRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <CodeScreen
      title={t("account.reset")}
      subtitle={t("account.resetSubtitle")}
      codeLabel={t("account.resetCode")}
      submitLabel={t("account.resetSubmit")}
      onSubmit={useSessionActions().confirmReset}
    />
  );
}
