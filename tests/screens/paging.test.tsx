import { screen, waitFor } from "expo-router/testing-library";

import { createPage, servePages } from "../support/fake-api";
import { buildUser, createSignedInPhone, launchApp, pressButton } from "../support/render-app";

const COMPANY = {
  ...{ id: "meridian", kind: "client", name: "Meridian Homes", active: true },
  ...{ contactEmail: null, contacts: [], siteIds: [] },
};

async function openAsAdmin(url, routes) {
  const { api, device } = await createSignedInPhone(buildUser({ role: "admin" }));
  for (const [route, response] of Object.entries(routes)) api.setRoute(route, response);
  launchApp(device, url);
  return api;
}

it("lists a company's logins past the first page", async () => {
  const pages = ["Priya Shah", "Zoe Young"].map((name) => [buildUser({ id: name, name })]);

  await openAsAdmin("/companies/meridian", {
    "GET /companies/meridian": COMPANY,
    "GET /invites": createPage([]),
    "GET /users": servePages(...pages),
  });

  expect(await screen.findByText("Zoe Young")).toBeOnTheScreen();
});

it("skips from the end of the review queue's first page to its second", async () => {
  const [a, b, c] = ["a", "b", "c"].map((id) => ({ id, submittedAt: "2026-05-04T08:00:00Z" }));
  await openAsAdmin("/submissions/b?queue=true", {
    "GET /submissions": servePages([a, b], [c]),
    "GET /submissions/b": () => new Promise(() => undefined),
  });
  await screen.findByRole("heading", { name: "2 of 3" });

  await pressButton("Skip");

  await waitFor(() => expect(screen).toHavePathname("/submissions/c"));
});

it("polls an archive until it is built", async () => {
  const archive = {
    ...{ id: "archive-1", siteName: "Riverside Tower", requesterName: "Dana Reyes" },
    ...{ dateFrom: "2026-10-01", dateTo: "2026-12-31", createdAt: "2027-01-04T09:00:00Z" },
    ...{ status: "building", renderedCount: 12, submissionCount: 40 },
  };
  const route = "GET /reports/archives";
  const api = await openAsAdmin("/reports/archives", { [route]: createPage([archive]) });
  await screen.findByText("12 of 40 submissions added");

  api.setRoute(route, createPage([{ ...archive, status: "ready" }]));

  expect(await screen.findByRole("button", { name: /Download/ }, { timeout: 5000 })).toBeEnabled();
});
