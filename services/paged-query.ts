import { keepPreviousData, useInfiniteQuery, type QueryKey } from "@tanstack/react-query";

import { flattenPages, type Page } from "~/lib/api/pagination";

interface PagedQueryOptions<Item> {
  enabled?: boolean;
  /** In milliseconds, or false to stop polling. */
  getPollInterval?: (loadedItems: Item[]) => number | false;
}

/** A cursor-paged list under a generated query key. Rows stay in view while a filter changes. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<{ data: Page<Item> }>,
  { enabled = true, getPollInterval }: PagedQueryOptions<Item> = {},
) {
  return useInfiniteQuery({
    queryKey: [...queryKey, "pages"],
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam ?? undefined)).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled,
    refetchInterval: ({ state }) => getPollInterval?.(flattenPages(state.data)) ?? false,
  });
}
