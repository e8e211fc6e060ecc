import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SharedReports } from "~/components/reports/shared-reports";
import { SubmissionSection } from "~/components/roster/submission-section";
import { useSiteSelection } from "~/services/sites";

export function ClientSection(): ReactElement {
  const { t } = useTranslation();
  const siteId = useSiteSelection().selectedSite?.id;
  return (
    <>
      <SubmissionSection
        title={t("companies.recentWork")}
        emptyMessage={t("companies.noRecentWork")}
        filter={{ siteId }}
      />
      <SharedReports />
    </>
  );
}
