import AsyncStorage from "@react-native-async-storage/async-storage";
import { defineTask } from "expo-task-manager";

import { SessionManager } from "~/lib/api/session";
import { useSessionStore } from "~/lib/store/session";
import { registerBackgroundSync } from "~/lib/sync/background-task";
import { Outbox } from "~/lib/sync/outbox";
import { createRequestItem } from "~/lib/sync/requests";

import { createSignedInPhone } from "../../support/render-app";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Available: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: async () => undefined,
}));

it.each([
  ["sends the signed-in user's queue", false, 1],
  ["sends nothing after sign-out", true, 0],
])("without the app running, %s", async (_name, isSignedOut, expectedCount) => {
  const { api, device, user } = await createSignedInPhone();
  api.setRoute("POST /actions", { id: "a" });
  const item = createRequestItem({ id: "a", title: "Fix", url: "/actions", body: {}, tags: [] });
  await new Outbox(AsyncStorage, device.fileStore, user.id).enqueueItem(item);
  if (isSignedOut) await new SessionManager(device).endSession({ hasExpired: false });
  useSessionStore.setState(useSessionStore.getInitialState());
  registerBackgroundSync(device);
  const [, runTask] = defineTask.mock.lastCall;

  await runTask();

  expect(api.findRequests("POST /actions")).toHaveLength(expectedCount);
});
