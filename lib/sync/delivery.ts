import { parseFailure } from "~/lib/api/errors";
import type { MediaKind } from "~/lib/api/generated";

import { listAttachments, type OutboxItem } from "./items";
import type { Outbox } from "./outbox";
import type { Transport } from "./transport";

/** Byte counts cover all of an item's files; `kind` is that of the one being sent. */
export interface ItemProgress {
  kind: MediaKind;
  sentBytes: number;
  totalBytes: number;
}

interface DeliveryOptions {
  outbox: Outbox;
  transport: Transport;
  signal: AbortSignal;
  onProgress: (progress: ItemProgress) => void;
}

function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** One attempt to send one item: its files first, then its record. */
export class Delivery {
  /** True once the server has confirmed bytes that it did not have. */
  hasMovedBytes = false;

  constructor(private readonly options: DeliveryOptions) {}

  async sendItem(item: OutboxItem): Promise<void> {
    const { transport, signal } = this.options;
    await this.sendFiles(item);
    try {
      await transport.sendRecord(item, signal);
    } catch (error) {
      // The server deletes unused uploads, so those of earlier attempts may be gone.
      if (parseFailure(error).code !== "media_missing" || item.uploadedIds.length === 0)
        throw error;
      await this.writeUploadedIds(item.id, []);
      await this.sendItem({ ...item, uploadedIds: [] });
    }
  }

  private async sendFiles(item: OutboxItem): Promise<void> {
    const { transport, signal, onProgress } = this.options;
    const files = listAttachments(item);
    const byteCounts = await Promise.all(files.map((file) => transport.measureFile(file)));
    const totalBytes = computeSum(byteCounts);
    let { uploadedIds } = item;
    for (const [index, file] of files.entries()) {
      if (uploadedIds.includes(file.id)) continue;
      const precedingBytes = computeSum(byteCounts.slice(0, index));
      const reportProgress = (receivedBytes: number): void =>
        onProgress({ kind: file.kind, sentBytes: precedingBytes + receivedBytes, totalBytes });
      reportProgress(0);
      await transport.sendFile(file, {
        signal,
        onProgress: ({ receivedBytes, addedBytes }) => {
          this.hasMovedBytes ||= addedBytes > 0;
          reportProgress(receivedBytes);
        },
      });
      uploadedIds = [...uploadedIds, file.id];
      await this.writeUploadedIds(item.id, uploadedIds);
    }
  }

  /** A failed write only costs a repeated upload, and a full disk is freed by sending on. */
  private async writeUploadedIds(id: string, uploadedIds: string[]): Promise<void> {
    await this.options.outbox
      .updateItem(id, (item) => ({ ...item, uploadedIds }))
      .catch(() => undefined);
  }
}
