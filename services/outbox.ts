import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import type { OutboxItem } from "~/lib/sync/items";
import { useOutboxServices } from "~/providers/outbox";

/** Drafts and unsent items, newest first. */
export function useOutboxItems(): OutboxItem[] {
  const items = useStore(useOutboxServices().outbox.store, (state) => state.items);
  return useMemo(
    () => Object.values(items).sort((left, right) => right.updatedAt.localeCompare(left.updatedAt)),
    [items],
  );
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
