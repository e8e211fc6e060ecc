import { useTranslation } from "react-i18next";

import { getEquipmentStatus } from "~/lib/equipment/status";
import { STAFF_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useOrganisationDate } from "~/providers/organisation-date";
import { useCataloguePrefetch, useEquipmentCatalogueQuery } from "~/services/record-links";
import { useSiteSelection } from "~/services/sites";

/** Runs on Home for every role, so it also fetches the pickers ahead for offline use. */
export function useEquipmentCaption(): string | undefined {
  const { t } = useTranslation();
  const today = useOrganisationDate();
  const { selectedSite } = useSiteSelection();
  const { data } = useEquipmentCatalogueQuery({ enabled: useHasRole(STAFF_ROLES) });
  useCataloguePrefetch();
  const statuses = (data?.records ?? [])
    .filter((item) => !selectedSite || item.siteId === selectedSite.id)
    .map((item) => getEquipmentStatus(item, today));
  for (const status of ["outOfService", "overdue", "inService"] as const) {
    const count = statuses.filter((other) => other === status).length;
    if (count > 0) return t(`equipment.counts.${status}`, { count });
  }
  return undefined;
}
