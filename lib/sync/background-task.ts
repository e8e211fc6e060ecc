import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { SessionManager } from "~/lib/api/session";
import type { DeviceServices } from "~/lib/device/services";
import { useSessionStore } from "~/lib/store/session";

import { activateQueue, createOutboxServices, getActiveQueue } from "./account-queue";

const TASK_NAME = "send-queued-items";
/** The shortest interval that Android allows. iOS chooses its own. */
const INTERVAL_MINUTES = 15;

/** Uses the running app's queue, or its own when the system started the task without the app. */
async function sendInBackground(services: DeviceServices): Promise<void> {
  const session = new SessionManager(services);
  if (!useSessionStore.getState().isRestored) await session.restoreSession();
  const { user } = useSessionStore.getState();
  if (!user) return;
  const activeQueue = getActiveQueue();
  if (activeQueue) return activeQueue.sendQueuedItems();
  const { queue } = createOutboxServices({ ...services, session }, user.id);
  const deactivateQueue = activateQueue(queue);
  await queue.sendQueuedItems().finally(deactivateQueue);
}

async function scheduleTask(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}

/** Call it while the bundle loads: the system can run the task without mounting any view. */
export function registerBackgroundSync(services: DeviceServices): void {
  if (Platform.OS === "web") return;
  defineTask(TASK_NAME, () =>
    sendInBackground(services).then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Without the task, items are still sent whenever the app is open.
  scheduleTask().catch(() => undefined);
}
