import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import type { IconName } from "~/components/ui/icon";
import type { Tone } from "~/components/ui/tones";
import type { ComplianceStatus } from "~/lib/api/generated";

export type TrainingStatus = ComplianceStatus | "missing";

export const STATUS_APPEARANCES: Record<TrainingStatus, { tone: Tone; icon: IconName }> = {
  ok: { tone: "success", icon: "check-circle-outline" },
  expiring: { tone: "warning", icon: "clock-outline" },
  expired: { tone: "danger", icon: "close-circle-outline" },
  missing: { tone: "danger", icon: "minus-circle-outline" },
};

/** The status of a person or a vendor, across all of their certifications. */
export function ComplianceBadge({ status }: { status: ComplianceStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`roster.statuses.${status}`)} />;
}

/** The status of one certification. */
export function CertificationBadge({
  status,
  label,
}: {
  status: TrainingStatus;
  label?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge {...STATUS_APPEARANCES[status]} label={label ?? t(`training.statuses.${status}`)} />
  );
}
