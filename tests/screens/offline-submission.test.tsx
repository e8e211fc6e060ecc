import { act, screen, waitFor } from "expo-router/testing-library";

import { createPage, Reply } from "../support/fake-api";
import {
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
  setOnline,
} from "../support/render-app";

const FORM = {
  id: "44444444-4444-4444-8444-444444444444",
  version: 1,
  title: "Gate check",
  siteIds: [],
  fields: [
    { key: "notes", type: "text", label: "Notes", required: true },
    { key: "photos", type: "photo", label: "Gate" },
  ],
};

/** Runs the app online once, so that it caches the form, then starts it again with no network. */
async function openFormAfterOfflineStart() {
  const phone = await createSignedInPhone();
  phone.api
    .setRoute("GET /forms", createPage([FORM]))
    .setRoute("POST /media", ({ body }) => ({ id: body.get("id") }))
    .setRoute("POST /submissions", ({ body }) => ({ id: body.id, status: "submitted" }));
  const firstRun = launchApp(phone.device);
  await waitFor(() => expect([...phone.device.cache.values()].join()).toContain("Gate check"), {
    timeout: 5000,
  });
  firstRun.unmount();
  await setOnline(phone.api, false);
  launchApp(phone.device);
  await pressButton(/^Forms/, "link");
  await pressButton(/Gate check/);
  return phone;
}

async function submitWithPhoto() {
  await enterText("Notes", "Hinge is loose");
  await pressButton("Add a photo: Gate");
  await pressButton("Take photo");
  await pressButton("Check answers");
  await pressButton("Submit");
}

it("queues a form that is submitted after a cold start with no network", async () => {
  await openFormAfterOfflineStart();

  await submitWithPhoto();

  expect(await screen.findByText("Queued")).toBeOnTheScreen();
});

it("sends the photo and then the record when the network returns", async () => {
  const { api } = await openFormAfterOfflineStart();
  await submitWithPhoto();

  await setOnline(api, true);

  await waitFor(() => expect(screen.queryByText("Queued")).toBeNull());
  const [upload, record] = api.requests.filter(({ route }) =>
    /POST \/(media|submissions)/.test(route),
  );
  expect(record.body.answers).toEqual({ notes: "Hinge is loose", photos: [upload.body.get("id")] });
});

it("blocks Submit and marks an empty required field", async () => {
  await openFormAfterOfflineStart();
  await pressButton("Check answers");

  await pressButton("Submit");

  expect(await screen.findByLabelText("Notes")).toHaveProp("aria-invalid", true);
});

it("keeps the queued form through a 401 and sends it after sign-in", async () => {
  const { api, user } = await openFormAfterOfflineStart();
  await submitWithPhoto();
  api.setRoute("POST /media", new Reply(401, { code: "unauthorized" }));
  await setOnline(api, true);
  await enterText("Email", user.email);
  await enterText("Password", "correct horse battery");
  api.setRoute("POST /media", ({ body }) => ({ id: body.get("id") }));

  await pressButton("Sign in");

  await waitFor(() => expect(api.findRequests("POST /submissions")).toHaveLength(1));
});

it("keeps the token out of the persisted cache", async () => {
  const { device } = await openFormAfterOfflineStart();

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect([...device.cache.values()].join()).not.toContain("Bearer");
});
