import { act, screen, waitFor } from "expo-router/testing-library";

import { createPage } from "../support/fake-api";
import { buildUser, createSignedInPhone, launchApp, pressButton } from "../support/render-app";

const REPORT = { id: "report-1", name: "Weekly pours", source: "submissions", formTitle: null };

it("shows a newly shared report when a client returns to Home", async () => {
  const { api, device } = await createSignedInPhone(buildUser({ role: "client" }));
  api.setRoute("GET /reports", createPage([]));
  launchApp(device);
  await waitFor(() => expect(api.findRequests("GET /reports")).toHaveLength(1));
  await pressButton(/^Documents/, "link");
  api.setRoute("GET /reports", createPage([REPORT]));
  await act(() => jest.advanceTimersByTimeAsync(6000));

  await pressButton("Back");

  expect(await screen.findByText("Weekly pours")).toBeOnTheScreen();
});

it("fetches an open overview again after 30 seconds", async () => {
  const { api, device } = await createSignedInPhone(buildUser({ role: "admin" }));
  launchApp(device, "/reports");
  await waitFor(() => expect(api.findRequests("GET /reports/overview")).toHaveLength(1));

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(api.findRequests("GET /reports/overview")).toHaveLength(2);
});

it.each([
  ["client", "1 of 3 steps done"],
  ["employee", "2 of 3 steps done"],
])("counts the set-up steps after an invite with role=%s", async (role, expected) => {
  const admin = buildUser({ role: "admin" });
  const { api, device } = await createSignedInPhone(admin);
  api
    .setRoute("GET /users", createPage([admin]))
    .setRoute("GET /invites", createPage([{ id: "invite-1", role }]))
    .setRoute("GET /forms/summaries", createPage([]));

  launchApp(device);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
