import { useTranslation } from "react-i18next";

import type { AttentionItem } from "~/components/home/attention-item";
import { formatDay } from "~/lib/format/dates";
import { useHasRole } from "~/providers/account";
import { useLocalSubmissions } from "~/services/outbox";
import { useSubmissionCountsQuery } from "~/services/submissions";

export function useSubmissionAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const isClient = useHasRole(["client"]);
  const drafts = useLocalSubmissions().filter((item) => item.status === "draft");
  const counts = useSubmissionCountsQuery().data;
  const items: AttentionItem[] = [];
  if (counts?.oldestAwaitingAt) {
    const count = counts.awaitingCount;
    items.push({
      title: t(isClient ? "submissions.toSignOff" : "submissions.toReview", { count }),
      subtitle: t("submissions.oldest", { day: formatDay(counts.oldestAwaitingAt) }),
      icon: isClient ? "draw" : "clipboard-check-outline",
      href: "/forms?tab=review",
    });
  }
  if (counts?.rejectedCount) {
    items.push({
      title: t("submissions.toFix", { count: counts.rejectedCount }),
      subtitle: t("submissions.toFixHint"),
      icon: "undo",
      tone: "danger",
      href: "/forms?tab=submissions&status=rejected",
    });
  }
  if (drafts[0]) {
    items.push({
      title: t("submissions.toFinish", { count: drafts.length }),
      subtitle: drafts[0].title,
      icon: "pencil-outline",
      href: "/forms?tab=submissions&status=draft",
    });
  }
  return items;
}
