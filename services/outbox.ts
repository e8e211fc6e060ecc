import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import type { OutboxItem, SubmissionItem } from "~/lib/sync/items";
import { createRequestItem } from "~/lib/sync/requests";
import { useOutboxServices } from "~/providers/outbox";

/** Drafts and unsent items, newest first. */
export function useOutboxItems(): OutboxItem[] {
  const items = useStore(useOutboxServices().outbox.store, (state) => state.items);
  return useMemo(
    () => Object.values(items).sort((left, right) => right.updatedAt.localeCompare(left.updatedAt)),
    [items],
  );
}

export function useLocalSubmissions(): SubmissionItem[] {
  return useOutboxItems().filter((item) => item.type === "submission");
}

/** Returns a function that stores a request and sends it as soon as there is a connection. */
export function useEnqueueRequest() {
  const { outbox, queue } = useOutboxServices();
  return async (request: Parameters<typeof createRequestItem>[0]): Promise<void> => {
    await outbox.enqueueItem(createRequestItem(request));
    void queue.sendDueItems();
  };
}

/** Items that were submitted on this device and that the server has not confirmed. */
export function useUnsentCount(): number {
  return useStore(
    useOutboxServices().outbox.store,
    ({ items }) => Object.values(items).filter((item) => item.status !== "draft").length,
  );
}

export function useSyncNow() {
  const { queue } = useOutboxServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      await queue.sendAllItems();
      await queryClient.invalidateQueries(undefined, { throwOnError: true });
    },
  });
}
