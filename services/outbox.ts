import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";

import { isConnectionFailure } from "~/lib/api/errors";
import { useFocusedStore } from "~/lib/hooks/use-focused-store";
import type { OutboxItem, SubmissionItem } from "~/lib/sync/items";
import { createRequestItem } from "~/lib/sync/requests";
import { prepareResend } from "~/lib/sync/resend";
import type { UploadState } from "~/lib/sync/upload-queue";
import { useOutboxServices } from "~/providers/outbox";

/** Drafts and unsent items, newest first. */
export function useOutboxItems(): OutboxItem[] {
  const items = useFocusedStore(useOutboxServices().outbox.store, (state) => state.items);
  return useMemo(
    () =>
      Object.values(items).sort(
        (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
      ),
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
export function useUnsentItems(): OutboxItem[] {
  return useOutboxItems().filter((item) => item.status !== "draft");
}

export function useUploadState(): UploadState {
  return useFocusedStore(useOutboxServices().queue.store, (state) => state);
}

export function useResendItem() {
  const { outbox, queue } = useOutboxServices();
  return useMutation({
    async mutationFn(item: OutboxItem) {
      const resent = prepareResend(item, randomUUID);
      await outbox.enqueueItem(resent);
      if (resent.id !== item.id) await outbox.removeItem(item.id);
      void queue.sendQueuedItems();
    },
  });
}

export function useDiscardItem() {
  const { outbox } = useOutboxServices();
  return useMutation({ mutationFn: (id: string) => outbox.removeItem(id) });
}

export function useSyncNow() {
  const { queue } = useOutboxServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      await Promise.all([queue.sendAllItems(), queryClient.invalidateQueries()]);
      // A stale query for a record that is gone is no failure of the sync.
      const errors = queryClient
        .getQueryCache()
        .findAll({ type: "active" })
        .map(({ state }) => state.error);
      const connectionError = errors.find(isConnectionFailure);
      if (connectionError) throw connectionError;
    },
  });
}
