import { useTranslation } from "react-i18next";

import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useEmployeesQuery, useRosterSummaryQuery } from "~/services/roster";
import { useSiteSelection } from "~/services/sites";

export function useRosterCaption(): string | undefined {
  const { t } = useTranslation();
  const siteId = useSiteSelection().selectedSite?.id;
  // Caches the roster's first page, the most urgent people, for use offline.
  useEmployeesQuery({ siteId }, useHasRole(MANAGER_ROLES));
  const { ok = 0, expiring = 0, expired = 0 } = useRosterSummaryQuery(siteId).data ?? {};
  const count = ok + expiring + expired;
  return count > 0 ? t("roster.peopleCount", { count }) : undefined;
}
