import type { Query, QueryClient } from "@tanstack/react-query";
import { milliseconds } from "date-fns/milliseconds";
import { z } from "zod";

import type { KeyValueStorage } from "~/lib/device/types";
import { useSessionStore } from "~/lib/store/session";

import { readGeneratedKey } from "./query-cache";

/** Increment when a response changes shape, to discard caches written by earlier releases. */
const CACHE_FORMAT_VERSION = 2;
/** The storage also holds the form builder's unsaved edits, under other keys. */
const QUERY_KEY_PREFIX = "query-cache:";
const WRITE_DELAY_MS = 1000;
const MAX_AGE_MS = milliseconds({ days: 90 });
/** Unchanged data is written again this often, so that data in use never reaches MAX_AGE_MS. */
const REWRITE_INTERVAL_MS = milliseconds({ days: 1 });
/** Applies to memory and storage. Queries that a mounted screen uses are not counted. */
export const MAX_UNUSED_QUERY_COUNT = 300;

// No error is stored, because an axios error holds the request's Authorization header.
const entrySchema = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  dataUpdatedAt: z.number(),
});

type Entry = z.infer<typeof entrySchema>;

function parseEntry(json: string | null | undefined): Entry | null {
  try {
    const entry = entrySchema.parse(JSON.parse(json ?? ""));
    return Date.now() - entry.dataUpdatedAt < MAX_AGE_MS ? entry : null;
  } catch {
    return null;
  }
}

/** A query whose refetch failed is kept, because every refetch fails offline. */
function shouldPersistQuery({ state, queryKey, meta }: Query): boolean {
  const isTransient = Boolean(meta?.isTransient || readGeneratedKey(queryKey).query?.search);
  return state.data !== undefined && !isTransient;
}

async function listQueryKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(QUERY_KEY_PREFIX));
}

export async function deleteStoredQueries(storage: KeyValueStorage): Promise<void> {
  await Promise.all((await listQueryKeys(storage)).map((key) => storage.removeItem(key)));
}

/** Stores one user's queries under one key each, and writes only those whose data changed. */
export class QueryPersister {
  private readonly keyPrefix: string;
  /** What storage holds, by query hash. */
  private readonly storedEntries = new Map<string, Entry>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {
    this.keyPrefix = `${QUERY_KEY_PREFIX}${CACHE_FORMAT_VERSION}:${userId}:`;
  }

  /** Never rejects. Deletes entries that are unreadable, too old, or another user's. */
  async restoreQueries(): Promise<void> {
    const keys = await listQueryKeys(this.storage).catch(() => []);
    await Promise.allSettled(keys.map((key) => this.restoreQuery(key)));
  }

  /** Writes changes shortly after they occur, until the returned function is called. */
  watchQueries(): () => void {
    const unsubscribe = this.queryClient.getQueryCache().subscribe(({ type }) => {
      if (type !== "updated" && type !== "removed") return;
      this.timer ??= setTimeout(() => this.writeChanges(), WRITE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      this.cancelWrite();
    };
  }

  writeChanges(): void {
    this.evictUnusedQueries();
    this.cancelWrite();
    // Sign-out deletes the entries before this persister is stopped.
    if (useSessionStore.getState().user?.id !== this.userId) return;
    const queries = this.queryClient.getQueryCache().getAll().filter(shouldPersistQuery);
    const hashes = new Set(queries.map((query) => query.queryHash));
    for (const hash of this.storedEntries.keys()) {
      if (!hashes.has(hash)) this.removeEntry(hash);
    }
    for (const query of queries) this.writeEntry(query);
  }

  private async restoreQuery(key: string): Promise<void> {
    const entry = key.startsWith(this.keyPrefix) && parseEntry(await this.storage.getItem(key));
    if (!entry) return this.storage.removeItem(key);
    this.queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.dataUpdatedAt });
    this.storedEntries.set(key.slice(this.keyPrefix.length), entry);
  }

  private cancelWrite(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  /** Evicts searches and other transient queries first, then the least recently fetched. */
  private evictUnusedQueries(): void {
    const cache = this.queryClient.getQueryCache();
    const unused = cache
      .getAll()
      .filter((query) => query.getObserversCount() === 0 && query.state.fetchStatus === "idle");
    if (unused.length <= MAX_UNUSED_QUERY_COUNT) return;
    const getRank = (query: Query): number =>
      shouldPersistQuery(query) ? query.state.dataUpdatedAt : 0;
    unused.sort((left, right) => getRank(right) - getRank(left));
    for (const query of unused.slice(MAX_UNUSED_QUERY_COUNT)) cache.remove(query);
  }

  private removeEntry(hash: string): void {
    this.storedEntries.delete(hash);
    this.storage.removeItem(this.keyPrefix + hash).catch(() => undefined);
  }

  private writeEntry({ queryHash, queryKey, state: { data, dataUpdatedAt } }: Query): void {
    const stored = this.storedEntries.get(queryHash);
    // A refetch with an equal response keeps the identity of `data`.
    const isUnchanged = stored !== undefined && stored.data === data;
    if (isUnchanged && dataUpdatedAt - stored.dataUpdatedAt < REWRITE_INTERVAL_MS) return;
    const entry = { queryKey: [...queryKey], data, dataUpdatedAt };
    this.storedEntries.set(queryHash, entry);
    this.storage
      .setItem(this.keyPrefix + queryHash, JSON.stringify(entry))
      // The next change retries the write. The entry stays listed, so that it can be removed.
      .catch(() => (entry.data = undefined));
  }
}
