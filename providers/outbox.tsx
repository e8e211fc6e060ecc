import {
  focusManager,
  onlineManager,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query";
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";

import { AFFECTED_TAGS } from "~/lib/api/change-batcher";
import { invalidateTags } from "~/lib/api/query-cache";
import { useRequiredContext } from "~/lib/hooks/use-required-context";
import { activateQueue, createOutboxServices, type OutboxServices } from "~/lib/sync/account-queue";
import type { OutboxItem } from "~/lib/sync/items";

import { useCurrentUser } from "./account";
import { useDeviceServices } from "./device";

const BACKLOG_REFETCH_INTERVAL_MS = 1500;
const RETRY_POLL_INTERVAL_MS = 2000;

const OutboxContext = createContext<OutboxServices | null>(null);

export function useOutboxServices(): OutboxServices {
  return useRequiredContext(OutboxContext);
}

/** Items that are delivered during a refetch share the next one. */
function createRefetcher(queryClient: QueryClient): (item: OutboxItem) => void {
  const pendingTags = new Set<string>();
  let lastRefetch = Promise.resolve();
  return (item) => {
    for (const tag of item.type === "request" ? item.tags : AFFECTED_TAGS.submission)
      pendingTags.add(tag);
    lastRefetch = lastRefetch.then(async () => {
      const tags = [...pendingTags];
      pendingTags.clear();
      if (tags.length === 0) return;
      await invalidateTags(queryClient, tags);
      // A backlog would otherwise spend more requests on refetching than on sending.
      if (pendingTags.size > 0)
        await new Promise((resolve) => setTimeout(resolve, BACKLOG_REFETCH_INTERVAL_MS));
    });
  };
}

/** Sends the user's unsent work on start, reconnect, foreground and a timer, until sign-out. */
export function OutboxProvider({ children }: PropsWithChildren): ReactElement {
  const device = useDeviceServices();
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  const [services] = useState(() =>
    createOutboxServices(device, userId, createRefetcher(queryClient)),
  );

  useEffect(() => {
    const { queue } = services;
    const deactivateQueue = activateQueue(queue);
    const sendWhen = (isReady: boolean): void => void (isReady && queue.sendQueuedItems());
    void queue.sendQueuedItems();
    const timer = setInterval(() => void queue.sendDueItems(), RETRY_POLL_INTERVAL_MS);
    const subscriptions = [onlineManager.subscribe(sendWhen), focusManager.subscribe(sendWhen)];
    return () => {
      deactivateQueue();
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [services]);

  return <OutboxContext value={services}>{children}</OutboxContext>;
}
