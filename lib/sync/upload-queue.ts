import { createStore } from "zustand/vanilla";

import { Delivery, type ItemProgress } from "./delivery";
import { INITIAL_DELIVERY, listAttachments, type OutboxItem } from "./items";
import type { Outbox } from "./outbox";
import {
  applyFailure,
  isDisconnected,
  parseUploadFailure,
  UNCOUNTED_RETRY_DELAY_MS,
} from "./retry-policy";
import type { Transport } from "./transport";

/** Items with large files have their own concurrency limit, so that they never hold up the others. */
const MAX_CONCURRENT_UPLOADS = { large: 2, small: 4 };
type SizeClass = keyof typeof MAX_CONCURRENT_UPLOADS;

export interface UploadState {
  /** The items being sent, by id. The progress is null until a file is being sent. */
  activeItems: Record<string, ItemProgress | null>;
  /** The items delivered since the queue was last idle. */
  deliveredCount: number;
}

interface UploadQueueOptions {
  outbox: Outbox;
  transport: Transport;
  getNow: () => number;
  onDelivered: (item: OutboxItem) => void;
}

function getSizeClass(item: OutboxItem): SizeClass {
  const isLarge = listAttachments(item).some(({ kind }) => kind === "video" || kind === "document");
  return isLarge ? "large" : "small";
}

/** Sends an outbox's queued items, oldest first. No method rejects. */
export class UploadQueue {
  readonly store = createStore<UploadState>(() => ({ activeItems: {}, deliveredCount: 0 }));
  private readonly attempts = new Map<
    string,
    { sizeClass: SizeClass; completion: Promise<void> }
  >();
  // The waits below are epoch milliseconds, and in memory so that they hold when storage fails.
  private readonly deferredUntil = new Map<string, number>();
  private disconnectedUntil = 0;
  private rateLimitedUntil = 0;
  private abortController = new AbortController();

  constructor(private readonly options: UploadQueueOptions) {}

  /** Aborts the requests in flight, and sends nothing until `resumeSending`. */
  stopSending(): void {
    this.abortController.abort();
  }

  resumeSending(): void {
    if (this.abortController.signal.aborted) this.abortController = new AbortController();
  }

  /** Resolves when nothing is being sent. Concurrent calls never send an item twice. */
  async sendDueItems(): Promise<void> {
    await this.options.outbox.loadItems();
    this.startDueUploads();
    while (this.attempts.size > 0) {
      await Promise.all([...this.attempts.values()].map(({ completion }) => completion));
    }
  }

  /** Skips the backoff, for when the connection has returned. A 429's wait still holds. */
  sendQueuedItems(): Promise<void> {
    return this.skipBackoff([]);
  }

  /** Sync now: also gives failed items five more attempts. */
  sendAllItems(): Promise<void> {
    return this.skipBackoff(["failed"]);
  }

  private async skipBackoff(restartedStatuses: OutboxItem["status"][]): Promise<void> {
    const { outbox } = this.options;
    const isRestarted = (item: OutboxItem): boolean => restartedStatuses.includes(item.status);
    await outbox.loadItems();
    const items = outbox
      .listItems()
      .filter((item) => isRestarted(item) || (item.status === "queued" && item.retryAt > 0));
    await Promise.allSettled(
      items.map(({ id }) =>
        outbox.updateItem(id, (item) =>
          isRestarted(item)
            ? { ...item, ...INITIAL_DELIVERY, status: "queued" }
            : { ...item, retryAt: 0 },
        ),
      ),
    );
    this.deferredUntil.clear();
    this.disconnectedUntil = 0;
    await this.sendDueItems();
  }

  /** Deferred items come last, so that one that always drops the connection starves no other. */
  private listDueItems(now: number): OutboxItem[] {
    const getDeferral = ({ id }: OutboxItem): number => this.deferredUntil.get(id) ?? 0;
    return this.options.outbox
      .listItems()
      .filter((item) => item.status === "queued" && !this.attempts.has(item.id))
      .filter((item) => Math.max(item.retryAt, getDeferral(item)) <= now)
      .sort(
        (left, right) =>
          getDeferral(left) - getDeferral(right) ||
          Date.parse(left.updatedAt) - Date.parse(right.updatedAt),
      );
  }

  private startDueUploads(): void {
    const now = this.options.getNow();
    const isPaused = now < Math.max(this.disconnectedUntil, this.rateLimitedUntil);
    if (isPaused || this.abortController.signal.aborted) return;
    const freeSlots = { ...MAX_CONCURRENT_UPLOADS };
    for (const { sizeClass } of this.attempts.values()) freeSlots[sizeClass] -= 1;
    for (const item of this.listDueItems(now)) {
      const sizeClass = getSizeClass(item);
      if (freeSlots[sizeClass] === 0) continue;
      freeSlots[sizeClass] -= 1;
      this.setProgress(item.id, null);
      const completion = this.attemptDelivery(item)
        .catch(() => this.deferItem(item.id))
        .then(() => this.finishAttempt(item.id));
      this.attempts.set(item.id, { sizeClass, completion });
    }
  }

  private finishAttempt(id: string): void {
    this.attempts.delete(id);
    this.startDueUploads();
    this.store.setState(({ activeItems, deliveredCount }) => ({
      activeItems: Object.fromEntries(
        Object.entries(activeItems).filter(([key]) => this.attempts.has(key)),
      ),
      deliveredCount: this.attempts.size > 0 ? deliveredCount : 0,
    }));
  }

  private setProgress(id: string, progress: ItemProgress | null): void {
    this.store.setState(({ activeItems }) => ({ activeItems: { ...activeItems, [id]: progress } }));
  }

  private deferItem(id: string): void {
    this.deferredUntil.set(id, this.options.getNow() + UNCOUNTED_RETRY_DELAY_MS);
  }

  /** Rejects only when storage fails. The item is then still queued, and its retry is harmless. */
  private async attemptDelivery(item: OutboxItem): Promise<void> {
    const { outbox, transport, onDelivered } = this.options;
    const { signal } = this.abortController;
    const delivery = new Delivery({
      outbox,
      transport,
      signal,
      onProgress: (progress) => this.setProgress(item.id, progress),
    });
    try {
      await delivery.sendItem(item);
    } catch (error) {
      if (signal.aborted) return;
      if (delivery.hasMovedBytes && item.failureCount > 0) {
        await outbox.updateItem(item.id, (current) => ({ ...current, ...INITIAL_DELIVERY }));
      }
      return this.recordFailure(item.id, error);
    }
    this.disconnectedUntil = 0;
    this.deferredUntil.delete(item.id);
    await outbox.removeItem(item.id);
    this.store.setState(({ deliveredCount }) => ({ deliveredCount: deliveredCount + 1 }));
    onDelivered(item);
  }

  private async recordFailure(id: string, error: unknown): Promise<void> {
    const { outbox, getNow } = this.options;
    const now = getNow();
    const failure = parseUploadFailure(error, now);
    if (failure.status === 429) {
      this.rateLimitedUntil = now + (failure.retryAfterMs ?? UNCOUNTED_RETRY_DELAY_MS);
    } else if (isDisconnected(failure)) {
      this.disconnectedUntil = now + UNCOUNTED_RETRY_DELAY_MS;
      this.deferItem(id);
    } else {
      await outbox.updateItem(id, (item) => applyFailure(item, failure, now));
    }
  }
}
