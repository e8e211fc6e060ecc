import { router, type Href } from "expo-router";

import type { TargetType } from "~/lib/api/generated";
import type { PushTarget } from "~/lib/device/push";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";

function findTargetHref({ type, id }: PushTarget, isManager: boolean): Href | undefined {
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
  return hrefs[type];
}

/** Returns a function that opens the record that a notification names. */
export function useOpenTarget(): (target: PushTarget) => void {
  const isManager = useHasRole(MANAGER_ROLES);
  return (target) => {
    const href = findTargetHref(target, isManager);
    if (href) router.navigate(href);
    else router.dismissTo("/");
  };
}
