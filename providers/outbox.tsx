import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";

import { invalidateTags } from "~/lib/api/query-cache";
import { useRequiredContext } from "~/lib/hooks/use-required-context";
import { Outbox } from "~/lib/sync/outbox";
import { createTransport } from "~/lib/sync/transport";
import { UploadQueue } from "~/lib/sync/upload-queue";

import { useCurrentUser } from "./account";
import { useDeviceServices } from "./device";

const SUBMISSION_TAGS = ["submissions", "schedules", "equipment", "actions"];
const RETRY_POLL_INTERVAL_MS = 2000;

interface OutboxServices {
  outbox: Outbox;
  queue: UploadQueue;
}

const OutboxContext = createContext<OutboxServices | null>(null);

export function useOutboxServices(): OutboxServices {
  return useRequiredContext(OutboxContext);
}

/** Loads the user's unsent work and sends it on start, reconnect, foreground and a timer. */
export function OutboxProvider({ children }: PropsWithChildren): ReactElement {
  const { fileStore, session } = useDeviceServices();
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  const [services] = useState(() => {
    const outbox = new Outbox(AsyncStorage, fileStore, userId);
    const queue = new UploadQueue({
      outbox,
      transport: createTransport(fileStore, () => session.getToken(userId)),
      getNow: Date.now,
      onDelivered: (item) =>
        void invalidateTags(queryClient, item.type === "request" ? item.tags : SUBMISSION_TAGS),
    });
    return { outbox, queue };
  });

  useEffect(() => {
    const { outbox, queue } = services;
    const sendWhen = (isReady: boolean): void => void (isReady && queue.sendQueuedItems());
    void outbox.loadItems().then(() => queue.sendQueuedItems());
    const timer = setInterval(() => void queue.sendDueItems(), RETRY_POLL_INTERVAL_MS);
    const subscriptions = [onlineManager.subscribe(sendWhen), focusManager.subscribe(sendWhen)];
    return () => {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [services]);

  return <OutboxContext value={services}>{children}</OutboxContext>;
}
