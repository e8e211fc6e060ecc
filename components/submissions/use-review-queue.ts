import { router, useLocalSearchParams, useNavigation, type Href } from "expo-router";
import { useEffect } from "react";

import { navigateBack } from "~/components/shell/navigation";
import type { SubmissionSummary } from "~/lib/api/generated";
import { flattenPages } from "~/lib/api/pagination";
import { useSubmissionsQuery } from "~/services/submissions";

import { buildListQuery, useListFilters, type ListFilters } from "./list-filters";

/** Opens a submission as part of the queue that `filters` and `search` select. */
export function buildQueueHref(id: string, filters: ListFilters, search?: string): Href {
  const entries = Object.entries({ ...filters, search, id, queue: "true" });
  const params = Object.fromEntries(entries.filter(([, value]) => value));
  return { pathname: "/submissions/[id]", params };
}

interface ReviewQueue {
  hasNext: boolean;
  /** Null outside a queue, and while part of the queue is not loaded. */
  position: { number: number; total: number } | null;
  /** Opens the next submission, or returns to the list after the last one. */
  openNext: () => void;
}

/** Outside a queue, `openNext` does nothing. After the newest submission comes the oldest. */
export function useReviewQueue(
  currentId: string,
  loaded: SubmissionSummary | undefined,
): ReviewQueue {
  const { queue, search } = useLocalSearchParams<{ queue?: string; search?: string }>();
  const filters = useListFilters();
  const navigation = useNavigation();
  const isQueue = queue === "true";
  const query = useSubmissionsQuery(buildListQuery(filters, { isQueue: true, search }), {
    enabled: isQueue,
  });
  const items = isQueue ? flattenPages(query.data) : [];
  const index = items.findIndex(({ id }) => id === currentId);
  const position =
    index >= 0 && !query.hasNextPage ? { number: index + 1, total: items.length } : null;
  // The queue has the submission before its detail loads, and loses it after a decision.
  const current = loaded ?? items[index];
  const others = items.filter(({ id }) => id !== currentId);
  const isAfterCurrent = ({ submittedAt, id }: SubmissionSummary): boolean => {
    const difference = Date.parse(submittedAt) - Date.parse(current?.submittedAt ?? "");
    return difference === 0 ? id > currentId : difference > 0;
  };
  const following = others.find(isAfterCurrent);
  const next = following ?? others[0];
  const { fetchNextPage, hasNextPage, isFetching, isError } = query;
  const needsNextPage =
    isQueue && current !== undefined && !following && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [fetchNextPage, needsNextPage, items.length]);

  function openNext(): void {
    // The user may have left the screen while the decision was being sent.
    if (!navigation.isFocused()) return;
    if (next) router.replace(buildQueueHref(next.id, filters, search));
    else if (isQueue) navigateBack("/forms?tab=review");
  }

  return { hasNext: next !== undefined, position, openNext };
}
