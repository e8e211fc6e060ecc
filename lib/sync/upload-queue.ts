import { createStore } from "zustand/vanilla";

import { parseFailure } from "~/lib/api/errors";

import { INITIAL_DELIVERY, type OutboxItem } from "./items";
import type { Outbox } from "./outbox";
import { applyFailure } from "./retry-policy";
import type { Transport } from "./transport";

export interface UploadState {
  activeId: string | null;
}

interface UploadQueueOptions {
  outbox: Outbox;
  transport: Transport;
  getNow: () => number;
  onDelivered: (item: OutboxItem) => void;
}

/** Sends an outbox's queued items: media first, then the record. */
export class UploadQueue {
  readonly store = createStore<UploadState>(() => ({ activeId: null }));
  private activeLoop: Promise<void> | null = null;

  constructor(private readonly options: UploadQueueOptions) {}

  /** Sends what is due. Concurrent calls share one loop. */
  sendDueItems(): Promise<void> {
    this.activeLoop ??= this.runLoop().finally(() => (this.activeLoop = null));
    return this.activeLoop;
  }

  /** Skips the backoff, for when the connection has returned. */
  async sendQueuedItems(): Promise<void> {
    await this.resetItems("queued", (item) => ({ ...item, retryAt: 0 }));
    await this.sendDueItems();
  }

  /** Sync now: also gives failed items five more attempts. */
  async sendAllItems(): Promise<void> {
    await this.resetItems("failed", (item) => ({ ...item, ...INITIAL_DELIVERY, status: "queued" }));
    await this.sendQueuedItems();
  }

  private async resetItems(
    status: OutboxItem["status"],
    reset: (item: OutboxItem) => OutboxItem,
  ): Promise<void> {
    const { outbox } = this.options;
    const items = outbox.listItems().filter((item) => item.status === status);
    await Promise.all(items.map((item) => outbox.updateItem(item.id, reset)));
  }

  private findDueItem(): OutboxItem | undefined {
    const { outbox, getNow } = this.options;
    return outbox.listItems().find((item) => item.status === "queued" && item.retryAt <= getNow());
  }

  private async runLoop(): Promise<void> {
    const { outbox, getNow } = this.options;
    for (let item = this.findDueItem(); item; item = this.findDueItem()) {
      this.store.setState({ activeId: item.id });
      try {
        await this.sendItem(item);
      } catch (error) {
        const failure = parseFailure(error);
        await outbox.updateItem(item.id, (current) => applyFailure(current, failure, getNow()));
      } finally {
        this.store.setState({ activeId: null });
      }
    }
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    const { outbox, transport, onDelivered } = this.options;
    for (const file of item.files) {
      if (!item.attachmentIds.includes(file.id) || item.uploadedIds.includes(file.id)) continue;
      await transport.sendFile(file);
      await outbox.updateItem(item.id, (current) => ({
        ...current,
        uploadedIds: [...current.uploadedIds, file.id],
      }));
    }
    await transport.sendRecord(item);
    await outbox.removeItem(item.id);
    onDelivered(item);
  }
}
