import { useEffect, useEffectEvent } from "react";

import { useCurrentUser } from "~/providers/account";
import { useDeviceServices } from "~/providers/device";
import { useLiveUpdates } from "~/providers/live-updates";

import { useOpenTarget } from "./use-open-target";

/** Runs live updates, registers for push and opens the target of a tapped notification. */
export function LiveListener(): null {
  const { pushService } = useDeviceServices();
  const { id } = useCurrentUser();
  const openTarget = useEffectEvent(useOpenTarget());
  useLiveUpdates();

  useEffect(() => {
    pushService
      .getDeviceToken()
      .then((token) => (token ? pushService.register(token) : undefined))
      // The inbox works without push, and the next start tries again.
      .catch(() => undefined);
    return pushService.watchTaps(id, (target) => openTarget(target));
  }, [id, pushService]);

  return null;
}
