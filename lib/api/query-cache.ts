import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type Query, type QueryKey } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import { milliseconds } from "date-fns";

import type { KeyValueStorage } from "~/lib/device/types";
import { useSessionStore } from "~/lib/store/session";

import { parseFailure } from "./errors";
import { getCacheKey } from "./session";

const STALE_TIME_MS = 5000;
const MAX_PERSISTED_AGE_MS = milliseconds({ days: 90 });
/** Increment when a response changes shape, to discard caches written by earlier releases. */
const CACHE_FORMAT_VERSION = "1";

interface GeneratedKey {
  tags?: readonly string[];
  query?: { search?: string };
}

function readGeneratedKey(queryKey: QueryKey): GeneratedKey {
  return queryKey[0] as GeneratedKey;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: "always",
        staleTime: STALE_TIME_MS,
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

/** Unlike the default, keeps a query whose refetch failed, as every refetch does offline. */
function shouldPersistQuery({ state, queryKey, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_PERSISTED_AGE_MS;
  const isRevoked = [403, 404].includes(parseFailure(state.error).status ?? 0);
  const isTransient = Boolean(meta?.isTransient || readGeneratedKey(queryKey).query?.search);
  return state.data !== undefined && isRecent && !isRevoked && !isTransient;
}

/** Drops errors, because an axios error holds the request's Authorization header. */
function serialiseCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  storage: KeyValueStorage,
  userId: string,
): Omit<PersistQueryClientOptions, "queryClient"> {
  const persister = createAsyncStoragePersister({
    key: getCacheKey(userId),
    serialize: serialiseCache,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so one can be due after sign-out has cleared the cache.
      async setItem(key, value) {
        if (useSessionStore.getState().user?.id === userId) await storage.setItem(key, value);
      },
    },
  });
  return {
    persister,
    buster: CACHE_FORMAT_VERSION,
    maxAge: MAX_PERSISTED_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
