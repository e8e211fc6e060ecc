import { router } from "expo-router";
import { useEffect } from "react";

import { useCurrentUser } from "~/providers/account";
import { useDeviceServices } from "~/providers/device";
import { useLiveUpdates } from "~/providers/live-updates";

import { getTargetHref } from "./targets";

/** Runs live updates, registers for push and opens the target of a tapped notification. */
export function LiveListener(): null {
  const { pushService } = useDeviceServices();
  const { id, role } = useCurrentUser();
  useLiveUpdates();

  useEffect(() => {
    pushService
      .getDeviceToken()
      .then((token) => (token ? pushService.register(token) : undefined))
      // The inbox works without push, and the next start tries again.
      .catch(() => undefined);
    return pushService.watchTaps(id, (target) => router.navigate(getTargetHref(target, role)));
  }, [id, pushService, role]);

  return null;
}
