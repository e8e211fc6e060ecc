import { act, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { createPage, Reply } from "../support/fake-api";
import {
  buildUser,
  createSignedInPhone,
  launchApp,
  pressButton,
  setOnline,
  SITE,
} from "../support/render-app";

async function openForms(width, fontScale) {
  act(() => Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } }));
  const { api, device } = await createSignedInPhone();
  api
    .setRoute("GET /notifications", createPage([]))
    .setRoute("GET /notifications/unread", { count: 1 });
  launchApp(device, "/forms");
  await screen.findByRole("heading", { name: "Forms" });
}

it("shows the bell in the header of a regular phone", async () => {
  await openForms(390, 1);

  expect(await screen.findByRole("button", { name: "1 unread notification" })).toBeOnTheScreen();
});

it.each([
  [320, 1],
  [390, 2],
])("moves the bell into the drawer at width=%d and fontScale=%d", async (width, fontScale) => {
  await openForms(width, fontScale);
  await screen.findByText("1");
  expect(screen.queryByRole("button", { name: "1 unread notification" })).toBeNull();
  await pressButton("Menu");

  await pressButton("1 unread notification");

  expect(await screen.findByRole("heading", { name: "Notifications" })).toBeOnTheScreen();
});

async function openForbiddenSites() {
  const { api, device } = await createSignedInPhone(buildUser({ role: "admin" }));
  api.setRoute("GET /sites", new Reply(403, { code: "forbidden" }));
  launchApp(device, "/sites");
  await screen.findByText("You don't have access");
  return api;
}

it("hides the search and the main action of a forbidden list", async () => {
  await openForbiddenSites();

  expect(screen.queryByRole("searchbox")).toBeNull();
  expect(screen.queryByRole("button", { name: /^Add/ })).toBeNull();
});

it("shows a forbidden list again once its query succeeds", async () => {
  const api = await openForbiddenSites();
  api.setRoute("GET /sites", createPage([SITE]));

  await setOnline(api, false);
  await setOnline(api, true);

  expect(await screen.findByRole("button", { name: /^Add/ })).toBeOnTheScreen();
  expect(await screen.findByText(SITE.name)).toBeOnTheScreen();
});
