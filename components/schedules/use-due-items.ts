import { useState } from "react";

import { listDueItems, type DueItem } from "~/lib/schedules/due-items";
import type { SubmissionItem } from "~/lib/sync/items";
import { useLocalSubmissions } from "~/services/outbox";
import { useDueSchedulesQuery } from "~/services/schedules";

/** A delivered item leaves the outbox before the refetch that shows it, so it counts until then. */
function useCountedSubmissions(dataUpdatedAt: number): SubmissionItem[] {
  const local = useLocalSubmissions();
  const unsent = local.filter(({ status }) => status === "queued" || status === "failed");
  const [seen, setSeen] = useState({ dataUpdatedAt, items: unsent });
  const delivered =
    seen.dataUpdatedAt === dataUpdatedAt
      ? seen.items.filter((item) => !local.some(({ id }) => id === item.id))
      : [];
  const items = [...delivered, ...unsent];
  const isChanged =
    items.length !== seen.items.length || items.some((item) => !seen.items.includes(item));
  if (isChanged || seen.dataUpdatedAt !== dataUpdatedAt) setSeen({ dataUpdatedAt, items });
  return items;
}

export function useDueItems(now: number): DueItem[] {
  const { data, dataUpdatedAt } = useDueSchedulesQuery();
  return listDueItems(data?.items ?? [], useCountedSubmissions(dataUpdatedAt), now);
}
