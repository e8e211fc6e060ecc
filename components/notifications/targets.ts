import type { Href } from "expo-router";

import type { Role, TargetType } from "~/lib/api/generated";
import type { PushTarget } from "~/lib/device/push";
import { MANAGER_ROLES } from "~/lib/roles";

export function getTargetHref({ type, id, notification }: PushTarget, role: Role): Href {
  if (notification?.type === "commentAdded") return `/submissions/${id}?tab=comments`;
  const isManager = MANAGER_ROLES.includes(role);
  const hrefs: Partial<Record<TargetType, Href>> = {
    action: `/actions/${id}`,
    archive: "/reports/archives",
    company: isManager ? `/companies/${id}` : "/certifications",
    document: `/documents/${id}`,
    employee: isManager ? `/roster/${id}` : "/certifications",
    equipment: `/equipment/${id}`,
    news: `/news/${id}`,
    submission: `/submissions/${id}`,
  };
  return hrefs[type] ?? "/";
}
