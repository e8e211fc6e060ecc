import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "expo-router/testing-library";

import { SessionManager } from "~/lib/api/session";
import { createDraft } from "~/lib/sync/drafts";
import { Outbox } from "~/lib/sync/outbox";

import { Reply } from "../support/fake-api";
import {
  buildUser,
  createSignedInPhone,
  launchApp,
  pressButton,
  setOnline,
  SITE,
} from "../support/render-app";

const FORM = { id: "form", version: 1, title: "Gate check", fields: [] };

async function createPhoneWithQueuedForm(response = ({ body }) => ({ id: body.id })) {
  const phone = await createSignedInPhone();
  phone.api.setRoute("POST /submissions", response);
  await setOnline(phone.api, true);
  const outbox = new Outbox(AsyncStorage, phone.device.fileStore, phone.user.id);
  await outbox.enqueueItem(createDraft("first-id", FORM, SITE.id));
  return phone;
}

it("lists a queued form offline, and sends it on Sync now", async () => {
  const { api, device } = await createPhoneWithQueuedForm();
  api.isOnline = false;
  launchApp(device, "/sync");
  await screen.findByText("Queued");
  api.isOnline = true;

  await pressButton("Sync now");

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

it("shows why a form was refused", async () => {
  const { device } = await createPhoneWithQueuedForm(new Reply(403, { code: "site_not_assigned" }));

  launchApp(device, "/sync");

  expect(await screen.findByText(/You're no longer on this site/)).toBeOnTheScreen();
});

it("sends a conflicting form again under a new id", async () => {
  const { api, device } = await createPhoneWithQueuedForm(({ body: { id } }) =>
    id === "first-id" ? new Reply(409, { code: "submission_conflict" }) : { id },
  );
  launchApp(device, "/sync");

  await pressButton("Send as new");

  await screen.findByText("Everything is sent");
  expect(api.findRequests("POST /submissions")).toHaveLength(2);
});

it("discards a refused form only after confirmation", async () => {
  const { device } = await createPhoneWithQueuedForm(new Reply(403, { code: "forbidden" }));
  launchApp(device, "/sync");
  await pressButton("Discard Gate check");
  expect(screen.queryByText("Everything is sent")).toBeNull();

  await pressButton("Discard");

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

it("claims no full sync while the forms have not been fetched", async () => {
  const { api, device } = await createSignedInPhone(buildUser({ role: "vendor" }));
  api.setRoute("GET /forms", new Reply(500));

  launchApp(device, "/sync");

  await screen.findByText("1 site");
  expect(screen.queryByText(/^Last full sync/)).toBeNull();
});

it("shows the time of the last full sync", async () => {
  const { device } = await createSignedInPhone(buildUser({ role: "vendor" }));

  launchApp(device, "/sync");

  expect(await screen.findByText(/^Last full sync: Today/)).toBeOnTheScreen();
});

it("reports an unreadable item", async () => {
  const { device, user } = await createSignedInPhone();
  await AsyncStorage.setItem(`outbox:${user.id}:a`, "{cut");

  launchApp(device, "/sync");

  expect(await screen.findByText(/^1 saved item can't be opened/)).toBeOnTheScreen();
});

it("neither shows nor sends another account's form", async () => {
  const { api, device } = await createPhoneWithQueuedForm();
  const session = { token: "other-token", user: buildUser({ id: "other-user" }) };
  await new SessionManager(device).startSession(session);
  api.setRoute("POST /auth/refresh", session);
  launchApp(device, "/sync");

  await pressButton("Sync now");

  await screen.findByText("Everything is sent");
  expect(api.findRequests("POST /submissions")).toEqual([]);
});

it("shows the unsent count at sign-out, then keeps the form and stops sending", async () => {
  const { api, device, user } = await createPhoneWithQueuedForm();
  api.isOnline = false;
  launchApp(device);
  await screen.findByText("1 form waiting to send");
  await pressButton("Menu");
  await pressButton("Sign out", "link");
  await screen.findByText(/^1 item hasn't been sent.* need a connection/);

  await act(() => new SessionManager(device).endSession({ hasExpired: false }));
  api.isOnline = true;
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await waitFor(() => expect(screen.getByLabelText("Email")).toBeOnTheScreen());
  expect(api.findRequests("POST /submissions")).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toContain(`outbox:${user.id}:first-id`);
});
