import { useTranslation } from "react-i18next";

import type { AttentionItem } from "~/components/home/attention-item";
import { flattenPages } from "~/lib/api/pagination";
import { joinDetails } from "~/lib/format/text";
import { useActionCountsQuery, useAssignedActionsQuery } from "~/services/actions";

import { describeDueDate } from "./action-rows";

export function useActionAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const counts = useActionCountsQuery().data;
  const [earliest] = flattenPages(useAssignedActionsQuery().data);
  if (!counts) return [];
  const items: AttentionItem[] = [];
  if (earliest && counts.assignedCount > 0) {
    items.push({
      title: t("actions.assignedToYou", { count: counts.assignedCount }),
      subtitle: joinDetails(
        earliest.isOverdue ? t("actions.states.overdue") : describeDueDate(earliest.dueOn),
        earliest.description,
      ),
      icon: "wrench-outline",
      tone: earliest.isOverdue ? "danger" : "primary",
      href: counts.assignedCount === 1 ? `/actions/${earliest.id}` : "/actions?filter=mine",
    });
  }
  const othersOverdueCount = counts.overdueCount - counts.assignedOverdueCount;
  if (othersOverdueCount > 0) {
    items.push({
      title: t("actions.overdueForOthers", { count: othersOverdueCount }),
      subtitle: t("actions.overdueForOthersHint"),
      icon: "clock-alert-outline",
      tone: "danger",
      href: "/actions?filter=overdue",
    });
  }
  return items;
}
