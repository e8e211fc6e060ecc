import { useTranslation } from "react-i18next";

import { useActionCountsQuery } from "~/services/actions";

export function useActionsCaption(): string | undefined {
  const { t } = useTranslation();
  const count = useActionCountsQuery().data?.openCount;
  return count ? t("actions.openCount", { count }) : undefined;
}
