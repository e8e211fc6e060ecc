import { screen } from "expo-router/testing-library";

import { buildItem, ITEM_ID } from "../support/equipment";
import { createPage, Reply } from "../support/fake-api";
import {
  buildUser,
  createSignedInPhone,
  launchApp,
  pressButton,
  setOnline,
} from "../support/render-app";

async function openEquipmentList() {
  const { api, device } = await createSignedInPhone(buildUser({ role: "employee" }));
  api
    .setRoute("GET /record-links/equipment", { items: [buildItem()] })
    .setRoute(`GET /equipment/${ITEM_ID}/history`, createPage([]))
    .setRoute(`GET /equipment/${ITEM_ID}/last-seen`, { event: null });
  launchApp(device, "/equipment");
  await screen.findByText(/Toyota/);
  return api;
}

it("says that an item's status is the saved one while offline", async () => {
  await setOnline(await openEquipmentList(), false);

  await pressButton(/Toyota/);

  await screen.findByRole("heading", { name: /Toyota/ });
  expect(await screen.findByText(/Showing what's saved on this device/)).toBeOnTheScreen();
});

it("hides a stored item that the server refuses with a 403", async () => {
  const api = await openEquipmentList();
  api.setRoute(`GET /equipment/${ITEM_ID}`, new Reply(403, { code: "forbidden" }));

  await pressButton(/Toyota/);

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});
