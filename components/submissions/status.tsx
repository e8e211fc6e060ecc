import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import type { IconName } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import type { Tone } from "~/components/ui/tones";
import type { SubmissionStatus } from "~/lib/api/generated";
import type { OutboxItem } from "~/lib/sync/items";

export type DisplayStatus = SubmissionStatus | OutboxItem["status"];

const APPEARANCES: Record<DisplayStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: "neutral", icon: "pencil-outline" },
  queued: { tone: "warning", icon: "cloud-upload-outline" },
  failed: { tone: "danger", icon: "alert-outline" },
  refused: { tone: "danger", icon: "alert-outline" },
  submitted: { tone: "primary", icon: "send-outline" },
  approved: { tone: "success", icon: "check" },
  rejected: { tone: "danger", icon: "undo" },
  signedOff: { tone: "success", icon: "draw" },
};

export function StatusBadge({ status }: { status: DisplayStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={APPEARANCES[status].tone} label={t(`statuses.${status}`)} />;
}

export function StatusTile({ status }: { status: DisplayStatus }): ReactElement {
  return <IconTile {...APPEARANCES[status]} />;
}
