import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { IconTile } from "~/components/ui/icon-tile";
import type { ActionPriority, ActionSummary } from "~/lib/api/generated";

const STATE_STYLES = {
  open: { tone: "primary", icon: "wrench-outline" },
  overdue: { tone: "danger", icon: "clock-alert-outline" },
  closed: { tone: "success", icon: "check-circle-outline" },
  unsent: { tone: "warning", icon: "clock-outline" },
} as const;

const PRIORITY_STYLES = {
  low: { tone: "neutral", icon: "arrow-down" },
  medium: { tone: "neutral", icon: "equal" },
  high: { tone: "warning", icon: "arrow-up" },
} as const;

/** `unsent` is an action, or its closure, that is still on this device. */
export type ActionState = keyof typeof STATE_STYLES;

export function getActionState(
  { status, isOverdue }: ActionSummary,
  hasUnsentClosure: boolean,
): ActionState {
  if (status === "open" && hasUnsentClosure) return "unsent";
  return isOverdue ? "overdue" : status;
}

export function ActionTile({ state }: { state: ActionState }): ReactElement {
  return <IconTile {...STATE_STYLES[state]} />;
}

export function ActionStateBadge({ state }: { state: ActionState }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATE_STYLES[state].tone} label={t(`actions.states.${state}`)} />;
}

export function PriorityBadge({ priority }: { priority: ActionPriority }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...PRIORITY_STYLES[priority]} label={t(`actions.priorities.${priority}`)} />;
}
