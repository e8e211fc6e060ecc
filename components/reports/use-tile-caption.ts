import { useTranslation } from "react-i18next";

import { useSavedReportsQuery } from "~/services/reports";

export function useReportsCaption(): string | undefined {
  const { t } = useTranslation();
  const count = useSavedReportsQuery().data?.length;
  return count ? t("reports.savedCount", { count }) : undefined;
}
