import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { createChangeBatcher } from "~/lib/api/change-batcher";
import type { LiveEvent } from "~/lib/api/generated";
import { LiveSocket } from "~/lib/api/live-socket";
import { invalidateTags } from "~/lib/api/query-cache";
import { buildPushTarget, describeNotification } from "~/lib/format/notifications";

import { useCurrentUser } from "./account";
import { useDeviceServices } from "./device";

/** Keeps queries current from the server's socket and hands pushes to the push service. */
export function useLiveUpdates(): void {
  const { apiUrl, session, pushService } = useDeviceServices();
  const { id: userId, role, siteIds } = useCurrentUser();
  // A change of role or sites reconnects, which refetches everything under the new access.
  const access = [role, ...siteIds].join();
  const queryClient = useQueryClient();

  useEffect(() => {
    const renewSession = (): void => void session.renewSession().catch(() => undefined);
    const recordChange = createChangeBatcher((tags) => {
      if (tags.includes("users")) renewSession();
      void invalidateTags(queryClient, tags);
    });

    function handleEvent(event: LiveEvent): void {
      if (event.type === "change") return recordChange(event.targetType);
      if (event.type === "ready") return void queryClient.invalidateQueries();
      const { notification } = event;
      const target = buildPushTarget(notification);
      // The inbox has the item even when it cannot be shown.
      pushService.send(userId, describeNotification(notification), target).catch(() => undefined);
    }

    const socket = new LiveSocket({
      apiUrl,
      getToken: () => session.getToken(userId),
      onEvent: handleEvent,
      // Renewal ends the session if it has been revoked.
      onUnauthorized: renewSession,
    });
    socket.connect();
    const reconnectWhen = (isReady: boolean): void => void (isReady && socket.connect());
    const subscriptions = [
      onlineManager.subscribe(reconnectWhen),
      focusManager.subscribe(reconnectWhen),
    ];
    return () => {
      socket.disconnect();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [access, apiUrl, pushService, queryClient, session, userId]);
}
