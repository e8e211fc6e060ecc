import { useTranslation } from "react-i18next";

import type { AttentionItem } from "~/components/home/attention-item";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useCompaniesQuery } from "~/services/companies";
import { useRosterSummaryQuery } from "~/services/roster";
import { useSiteSelection } from "~/services/sites";

export function useTrainingAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const isManager = useHasRole(MANAGER_ROLES);
  const siteId = useSiteSelection().selectedSite?.id;
  const expiredCount = useRosterSummaryQuery(siteId).data?.expired ?? 0;
  const vendors = (useCompaniesQuery(isManager).data ?? []).filter(
    ({ active, complianceStatus, siteIds }) =>
      active && complianceStatus === "expired" && (!siteId || siteIds.includes(siteId)),
  );
  const items: AttentionItem[] = [];
  if (!isManager) return items;
  if (expiredCount > 0) {
    items.push({
      title: t("roster.expiredPeople", { count: expiredCount }),
      subtitle: t("roster.expiredPeopleHint"),
      icon: "account-alert-outline",
      tone: "danger",
      href: "/roster?status=expired",
    });
  }
  if (vendors.length > 0) {
    items.push({
      title: t("companies.expiredVendors", { count: vendors.length }),
      subtitle: vendors.map(({ name }) => name).join(", "),
      icon: "certificate-outline",
      tone: "danger",
      href: "/companies?kind=vendor",
    });
  }
  return items;
}
