import { router } from "expo-router";

import { useDueItems } from "~/components/schedules/use-due-items";
import { useNow } from "~/components/schedules/use-now";
import { useOpenDueForm } from "~/components/schedules/use-open-due-form";
import type { PushTarget } from "~/lib/device/push";
import { useCurrentUser } from "~/providers/account";
import { useMarkNotificationRead } from "~/services/notifications";

import { getTargetHref } from "./targets";

/** Returns a function that marks a notification read and opens the record that it names. */
export function useOpenTarget(): (target: PushTarget, options?: { isRead: boolean }) => void {
  const { role } = useCurrentUser();
  const dueItems = useDueItems(useNow());
  const openDueForm = useOpenDueForm();
  const markRead = useMarkNotificationRead();

  /** Falls back on Home, which shows what is still due and asks for the site. */
  function openSchedule(scheduleId: string): void {
    const items = dueItems.filter(({ schedule }) => schedule.id === scheduleId);
    const [siteId, ...otherSiteIds] = items.flatMap(({ siteIds }) => siteIds);
    if (items[0] && siteId && otherSiteIds.length === 0) openDueForm(items[0], siteId);
    else router.dismissTo("/");
  }

  return (target, options) => {
    if (target.notification && !options?.isRead) {
      markRead.mutate({ path: { id: target.notification.id } });
    }
    if (target.type === "schedule") openSchedule(target.id);
    else router.navigate(getTargetHref(target, role));
  };
}
