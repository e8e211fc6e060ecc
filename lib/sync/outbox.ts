import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import { createStore } from "zustand/vanilla";

import type { FileStore } from "~/lib/device/types";

import { INITIAL_DELIVERY, outboxItemSchema, type OutboxItem, type SubmissionItem } from "./items";

type ItemStorage = Pick<AsyncStorageStatic, "getAllKeys" | "getItem" | "setItem" | "removeItem">;

export interface OutboxState {
  isLoaded: boolean;
  items: Record<string, OutboxItem>;
  /** Stored items that could not be parsed. They are left in storage. */
  unreadableCount: number;
  /** True while storage cannot be listed. */
  hasLoadFailed: boolean;
}

/**
 * One user's drafts and queued items, with one storage key per item, so that a status change is
 * a single write. Writes run in order, and `store` changes only after a write has succeeded.
 */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({
    isLoaded: false,
    items: {},
    unreadableCount: 0,
    hasLoadFailed: false,
  }));
  private readonly keyPrefix: string;
  private readonly closedDrafts = new Set<string>();
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: ItemStorage,
    private readonly fileStore: Pick<FileStore, "deleteFile">,
    userId: string,
  ) {
    this.keyPrefix = `outbox:${userId}:`;
  }

  getItem(id: string): OutboxItem | undefined {
    return this.store.getState().items[id];
  }

  listItems(): OutboxItem[] {
    return Object.values(this.store.getState().items);
  }

  /** Never rejects, and does nothing once it has succeeded. */
  loadItems(): Promise<void> {
    return this.runInOrder(async () => {
      if (this.store.getState().isLoaded) return;
      const allKeys = await this.storage.getAllKeys().catch(() => null);
      if (!allKeys) return this.store.setState({ hasLoadFailed: true });
      const keys = allKeys.filter((key) => key.startsWith(this.keyPrefix));
      const results = await Promise.allSettled(keys.map((key) => this.readItem(key)));
      const items = results.flatMap((result) =>
        result.status === "fulfilled" ? result.value : [],
      );
      this.store.setState({
        isLoaded: true,
        hasLoadFailed: false,
        items: Object.fromEntries(items.map((item) => [item.id, item])),
        unreadableCount: keys.length - items.length,
      });
    });
  }

  /** Ignores a late autosave of a draft that has been submitted or discarded since. */
  writeDraft(draft: SubmissionItem): Promise<void> {
    return this.runInOrder(async () => {
      const status = this.getItem(draft.id)?.status;
      if (status === "queued" || status === "failed") return;
      if (this.closedDrafts.has(getDraftIdentity(draft))) return;
      await this.writeItem({ ...draft, status: "draft", updatedAt: new Date().toISOString() });
    });
  }

  enqueueItem(item: OutboxItem): Promise<void> {
    const updatedAt = new Date().toISOString();
    return this.runInOrder(() =>
      this.writeItem({ ...item, ...INITIAL_DELIVERY, status: "queued", updatedAt }),
    );
  }

  updateItem(id: string, update: (item: OutboxItem) => OutboxItem): Promise<void> {
    return this.runInOrder(async () => {
      const item = this.getItem(id);
      if (item) await this.writeItem(update(item));
    });
  }

  /** Deletes the record before its files, so that a crash never leaves it without them. */
  removeItem(id: string): Promise<void> {
    return this.runInOrder(async () => {
      const { [id]: item, ...items } = this.store.getState().items;
      if (!item) return;
      await this.storage.removeItem(this.keyPrefix + id);
      if (item.type === "submission") this.closedDrafts.add(getDraftIdentity(item));
      this.store.setState({ items });
      // An item that was sent again under a new id shares its files with the original.
      const usedIds = new Set(
        Object.values(items).flatMap(({ files }) => files.map((file) => file.id)),
      );
      const unusedFiles = item.files.filter((file) => !usedIds.has(file.id));
      await Promise.allSettled(unusedFiles.map((file) => this.fileStore.deleteFile(file)));
    });
  }

  private async readItem(key: string): Promise<OutboxItem> {
    return outboxItemSchema.parse(JSON.parse((await this.storage.getItem(key)) ?? ""));
  }

  private async writeItem(item: OutboxItem): Promise<void> {
    await this.storage.setItem(this.keyPrefix + item.id, JSON.stringify(item));
    this.store.setState(({ items }) => ({ items: { ...items, [item.id]: item } }));
  }

  private runInOrder(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}

/** A revision shares its id with the submission that it replaces, but starts at another time. */
function getDraftIdentity({ id, startedAt }: SubmissionItem): string {
  return `${id}:${startedAt}`;
}
