import { act, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { createPage } from "../support/fake-api";
import { createSignedInPhone, launchApp, pressButton } from "../support/render-app";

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
