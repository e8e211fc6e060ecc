/** Builds a user's outbox and queue, and keeps one queue at a time sending. */
import AsyncStorage from "@react-native-async-storage/async-storage";

import type { SessionManager } from "~/lib/api/session";
import type { FileStore } from "~/lib/device/types";

import type { OutboxItem } from "./items";
import { Outbox } from "./outbox";
import { createTransport } from "./transport";
import { UploadQueue } from "./upload-queue";

export interface OutboxServices {
  outbox: Outbox;
  queue: UploadQueue;
}

let activeQueue: UploadQueue | null = null;

export function createOutboxServices(
  { fileStore, session }: { fileStore: FileStore; session: SessionManager },
  userId: string,
  onDelivered: (item: OutboxItem) => void = () => undefined,
): OutboxServices {
  const outbox = new Outbox(AsyncStorage, fileStore, userId);
  const transport = createTransport(fileStore, () => session.getToken(userId));
  const queue = new UploadQueue({ outbox, transport, getNow: () => Date.now(), onDelivered });
  return { outbox, queue };
}

export function getActiveQueue(): UploadQueue | null {
  return activeQueue;
}

/** Stops any other queue, such as a background task's. Returns a function that stops `queue`. */
export function activateQueue(queue: UploadQueue): () => void {
  activeQueue?.stopSending();
  activeQueue = queue;
  queue.resumeSending();
  return () => {
    queue.stopSending();
    if (activeQueue === queue) activeQueue = null;
  };
}
