import { QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";

import { parseFailure } from "./errors";

const STALE_TIME_MS = 5000;

interface GeneratedKey {
  tags?: readonly string[];
  query?: { search?: string };
}

export function readGeneratedKey(queryKey: QueryKey): GeneratedKey {
  return queryKey[0] as GeneratedKey;
}

/** A 403 or 404 without the API's error body comes from a proxy, and says nothing of a record. */
function isRevocation(error: unknown): boolean {
  const { status, code } = parseFailure(error);
  return (status === 403 || status === 404) && code !== "server_error";
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // A record that the user may no longer read must not return with the next offline refetch.
      onError(error, query) {
        if (isRevocation(error)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: "always",
        staleTime: STALE_TIME_MS,
        // QueryPersister bounds the cache by count.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && (parseFailure(error).status ?? 0) >= 500,
      },
      mutations: { networkMode: "always" },
    },
  });
}

/** Refetches the queries of every API operation that has one of the OpenAPI `tags`. */
export function invalidateTags(queryClient: QueryClient, tags: readonly string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      readGeneratedKey(queryKey).tags?.some((tag) => tags.includes(tag)) ?? false,
  });
}
