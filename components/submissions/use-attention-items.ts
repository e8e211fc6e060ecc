import { useTranslation } from "react-i18next";

import type { AttentionItem } from "~/components/home/attention-item";
import { flattenPages } from "~/components/ui/record-list";
import { MANAGER_ROLES } from "~/lib/roles";
import { useCurrentUser } from "~/providers/account";
import { useOutboxItems } from "~/services/outbox";
import { useSubmissionsQuery } from "~/services/submissions";

export function useSubmissionAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const drafts = useOutboxItems().filter((item) => item.status === "draft");
  const rejected = flattenPages(useSubmissionsQuery({ status: "rejected", userId: user.id }).data);
  const submitted = flattenPages(useSubmissionsQuery({ status: "submitted" }).data);
  const toReview = MANAGER_ROLES.includes(user.role) ? submitted : [];
  const groups = [
    { name: "toReview", records: toReview, icon: "clipboard-check-outline", tab: "review" },
    { name: "toFix", records: rejected, icon: "undo", tab: "submissions" },
    { name: "toFinish", records: drafts, icon: "pencil-outline", tab: "submissions" },
  ] as const;
  return groups
    .filter(({ records }) => records.length > 0)
    .map(({ name, records, icon, tab }) => ({
      title: t(`submissions.${name}`, { count: records.length }),
      subtitle: records[0]?.title ?? "",
      icon,
      tone: name === "toFix" ? "danger" : "primary",
      href: `/forms?tab=${tab}`,
    }));
}
