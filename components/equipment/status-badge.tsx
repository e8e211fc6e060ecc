import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import type { IconName } from "~/components/ui/icon";
import type { Tone } from "~/components/ui/tones";
import type { EquipmentStatus } from "~/lib/equipment/status";

export const STATUS_STYLES: Record<EquipmentStatus, { tone: Tone; icon: IconName }> = {
  outOfService: { tone: "danger", icon: "cancel" },
  overdue: { tone: "warning", icon: "clock-outline" },
  inService: { tone: "success", icon: "check-circle-outline" },
  retired: { tone: "neutral", icon: "archive-outline" },
};

export function EquipmentStatusBadge({ status }: { status: EquipmentStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} label={t(`equipment.statuses.${status}`)} />;
}
