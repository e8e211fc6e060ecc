import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ComplianceBadge } from "~/components/roster/compliance-badge";
import { Badge } from "~/components/ui/badge";
import type { CompanyOutput } from "~/lib/api/generated";

export function CompanyBadge({ company }: { company: CompanyOutput }): ReactElement {
  const { t } = useTranslation();
  if (!company.active) return <Badge label={t("team.deactivated")} />;
  if (company.kind === "client") return <Badge tone="success" label={t("team.active")} />;
  if (company.certificateCount === 0) return <Badge label={t("companies.noCertificates")} />;
  return <ComplianceBadge status={company.complianceStatus} />;
}
