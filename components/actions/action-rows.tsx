import { isPast } from "date-fns/isPast";
import { isToday } from "date-fns/isToday";
import { isTomorrow } from "date-fns/isTomorrow";
import { isYesterday } from "date-fns/isYesterday";
import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";

import type { ListRow } from "~/components/ui/list-row";
import type { ActionInput, ActionSummary } from "~/lib/api/generated";
import { formatDay } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { i18n } from "~/lib/i18n";
import { useAssigneeNames, useUnsentActions } from "~/services/actions";
import { useSiteNames } from "~/services/sites";

import {
  ActionStateBadge,
  ActionTile,
  getActionState,
  PriorityBadge,
  type ActionState,
} from "./badges";

export interface ActionRow extends Pick<
  ActionSummary,
  "id" | "description" | "priority" | "dueOn" | "assigneeName" | "siteName" | "closedAt"
> {
  state: ActionState;
  /** True until the server has the action, which has no detail screen before then. */
  isLocal: boolean;
}

/** Puts the unsent actions that `isListed` accepts before `summaries`, and marks unsent closures. */
export function useActionRows(
  summaries: ActionSummary[],
  isListed: (unsent: ActionInput) => boolean,
): ActionRow[] {
  const { raised, closures } = useUnsentActions();
  const getAssigneeName = useAssigneeNames();
  const getSiteName = useSiteNames();
  const localRows = raised
    .filter((action) => isListed(action) && !summaries.some(({ id }) => id === action.id))
    .map((action): ActionRow => ({
      ...action,
      priority: action.priority ?? "medium",
      assigneeName: getAssigneeName(action.assigneeId),
      siteName: getSiteName(action.siteId),
      closedAt: null,
      state: "unsent",
      isLocal: true,
    }));
  const remoteRows = summaries.map((summary): ActionRow => {
    const hasUnsentClosure = closures.some(({ id }) => id === summary.id);
    return { ...summary, state: getActionState(summary, hasUnsentClosure), isLocal: false };
  });
  return [...localRows, ...remoteRows];
}

export function describeDueDate(dueOn: string): string {
  if (isToday(parseISO(dueOn))) return i18n.t("actions.dueToday");
  if (isTomorrow(parseISO(dueOn))) return i18n.t("actions.dueTomorrow");
  if (isYesterday(parseISO(dueOn))) return i18n.t("actions.dueYesterday");
  const key = isPast(parseISO(dueOn)) ? "actions.duePastDay" : "actions.dueDay";
  return i18n.t(key, { day: formatDay(dueOn) });
}

/** Only what stands out gets a badge, which leaves the row's width to the description. */
function renderBadge({ state, priority }: ActionRow): ReactElement | undefined {
  if (state !== "open") return <ActionStateBadge state={state} />;
  return priority === "high" ? <PriorityBadge priority={priority} /> : undefined;
}

export function describeActionRow(row: ActionRow): ComponentProps<typeof ListRow> {
  const dateText = row.closedAt ? formatDay(row.closedAt) : describeDueDate(row.dueOn);
  return {
    title: row.description,
    subtitle: joinDetails(row.assigneeName, dateText),
    leading: <ActionTile state={row.state} />,
    trailing: renderBadge(row),
  };
}

export function openActionRow({ id, isLocal }: ActionRow): void {
  router.push(isLocal ? "/sync" : `/actions/${id}`);
}
