import { screen, waitFor } from "expo-router/testing-library";

import { createPage, Reply } from "../support/fake-api";
import {
  buildUser,
  createSignedInPhone,
  launchApp,
  pressButton,
  setOnline,
} from "../support/render-app";

const LOAD_FAILED = /Couldn't check what's due/;

async function openHome(role, routes = {}) {
  const { api, device } = await createSignedInPhone(buildUser({ role }));
  for (const [route, reply] of Object.entries(routes)) api.setRoute(route, reply);
  launchApp(device);
  await screen.findByRole("link", { name: /^Forms/ });
  return api;
}

it.each([403, 500])("says so when loading what is due fails with status=%d", async (status) => {
  await openHome("employee", { "GET /schedules/due": new Reply(status, {}) });

  expect(await screen.findByText(LOAD_FAILED, {}, { timeout: 5000 })).toBeOnTheScreen();
});

it("removes the warning after a successful retry", async () => {
  const api = await openHome("employee", { "GET /schedules/due": new Reply(500, {}) });
  await screen.findByText(LOAD_FAILED, {}, { timeout: 5000 });
  api.setRoute("GET /schedules/due", createPage([]));

  await pressButton("Retry");

  await waitFor(() => expect(screen.queryByText(LOAD_FAILED)).toBeNull());
});

it("says that forms can be filled in offline", async () => {
  const api = await openHome("employee");

  await setOnline(api, false);

  expect(screen.getByText("You're offline. You can still fill in forms.")).toBeOnTheScreen();
  await setOnline(api, true);
});

it("describes Forms to a client without a count of zero", async () => {
  await openHome("client");

  expect(await screen.findByRole("link", { name: /Read and sign off/ })).toBeOnTheScreen();
});

it("says that no forms are due to an employee without open work", async () => {
  await openHome("employee", { "GET /schedules/due": createPage([]) });

  expect(await screen.findByText("No forms are due")).toBeOnTheScreen();
});

it("does not say that no forms are due when that could not be loaded", async () => {
  await openHome("employee", { "GET /schedules/due": new Reply(500, {}) });

  await screen.findByText(LOAD_FAILED, {}, { timeout: 5000 });

  expect(screen.queryByText("No forms are due")).toBeNull();
});

it("tells a vendor without a site to ask the admin", async () => {
  await openHome("vendor", { "GET /sites": createPage([]) });

  expect(await screen.findByText(/Ask your admin to add you/)).toBeOnTheScreen();
});

it("asks a vendor without certificates to add them", async () => {
  await openHome("vendor", { "GET /certifications": { records: [], missingCourseNames: [] } });

  expect(await screen.findByText("Add your certificates")).toBeOnTheScreen();
});

it("keeps administration off the tiles and in the menu", async () => {
  await openHome("admin");
  expect(screen.queryByRole("link", { name: /^Team/ })).toBeNull();

  await pressButton("Menu");

  expect(await screen.findByRole("link", { name: "Team" })).toBeOnTheScreen();
});
