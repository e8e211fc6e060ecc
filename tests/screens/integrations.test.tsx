import { screen, waitFor } from "expo-router/testing-library";

import { createPage } from "../support/fake-api";
import { advanceTime } from "../support/fill-form";
import {
  buildUser,
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
} from "../support/render-app";

const KEY = {
  id: "key-1",
  name: "Gate readers",
  prefix: "cmk_0a1b2c",
  scopes: ["sendDeviceEvents"],
  creatorName: "Alex Kim",
  creatorActive: true,
  createdAt: "2024-03-01T12:00:00Z",
  lastUsedAt: null,
  revokedAt: null,
};

async function openIntegrations(role = "admin") {
  const phone = await createSignedInPhone(buildUser({ role }));
  phone.api
    .setRoute("GET /api-keys", createPage([KEY]))
    .setRoute("POST /api-keys", { id: "key-2", secret: "cmk_the-secret" })
    .setRoute("POST /api-keys/key-1/revoke", {});
  launchApp(phone.device, "/integrations");
  return phone;
}

it("shows a new secret and keeps it out of the persisted cache", async () => {
  const { device } = await openIntegrations();
  await pressButton("Create an API key");
  await enterText("Name", "Fleet");

  await pressButton("Create");

  expect(await screen.findByText("cmk_the-secret")).toBeOnTheScreen();
  await advanceTime(3000);
  expect([...device.cache.values()].join()).not.toContain("the-secret");
});

it("revokes a key only after confirmation", async () => {
  const { api } = await openIntegrations();
  await pressButton(/Gate readers/);
  await pressButton("Revoke key");
  expect(api.findRequests("POST /api-keys/key-1/revoke")).toEqual([]);

  await pressButton("Revoke");

  await waitFor(() => expect(api.findRequests("POST /api-keys/key-1/revoke")).toHaveLength(1));
});

it("is not permitted to a supervisor", async () => {
  await openIntegrations("supervisor");

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});
