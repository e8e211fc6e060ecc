import { screen, waitFor } from "expo-router/testing-library";

import { createPage, Reply } from "../support/fake-api";
import {
  buildUser,
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
  setOnline,
  SITE,
} from "../support/render-app";

const BASE = { jobTitle: "Welder", siteId: SITE.id, userId: null, active: true };
const LEE = { ...BASE, id: "lee", name: "Lee Tran", complianceStatus: "expired" };
const ANA = { ...BASE, id: "ana", name: "Ana Costa", complianceStatus: "ok" };
const LICENCE = {
  id: "licence",
  courseName: "Forklift licence",
  completedOn: "2018-01-01",
  expiresOn: "2021-01-01",
  certificateMediaId: null,
  isCurrent: true,
};
const CERTIFICATIONS = { records: [LICENCE], missingCourseNames: ["First aid"] };

async function openAs(role, url, routes = {}) {
  const phone = await createSignedInPhone(buildUser({ role }));
  phone.api
    .setRoute("GET /roster", ({ query }) =>
      createPage(query.get("status") === "ok" ? [ANA] : [LEE, ANA]),
    )
    .setRoute("GET /roster/summary", { ok: 1, expiring: 0, expired: 1 })
    .setRoute("GET /roster/lee", LEE)
    .setRoute("GET /certifications", CERTIFICATIONS);
  for (const [route, response] of Object.entries(routes)) phone.api.setRoute(route, response);
  return { ...phone, app: launchApp(phone.device, url) };
}

it("filters the roster by a count tile", async () => {
  await openAs("supervisor", "/roster");
  await screen.findByText("Ana Costa");

  await pressButton("Up to date");

  await waitFor(() => expect(screen.queryByText("Lee Tran")).toBeNull());
  expect(screen.getByText("Ana Costa")).toBeOnTheScreen();
});

it("offers an admin the importer from an empty roster", async () => {
  await openAs("admin", "/roster", { "GET /roster": createPage([]) });
  await screen.findByText("No one here yet");

  await pressButton("Add people");

  expect(await screen.findByRole("button", { name: /Import employees/ })).toBeOnTheScreen();
});

it("refuses the roster to an employee", async () => {
  await openAs("employee", "/roster");

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});

it("records a class for the chosen people", async () => {
  const { api } = await openAs("supervisor", "/roster", { "POST /training-classes": {} });
  await pressButton("Record training");
  await pressButton("Who took it: Choose");
  await pressButton("Lee Tran", "checkbox");
  await pressButton("Ana Costa", "checkbox");
  await pressButton("Done");
  await enterText("Course", "Hot work");

  await pressButton("Save");

  await screen.findByText("Hot work saved for 2 people");
  expect(api.findRequests("POST /training-classes")[0].body).toMatchObject({
    courseName: "Hot work",
    employeeIds: ["lee", "ana"],
  });
});

it("shows the server's date error and keeps the course", async () => {
  const refusal = new Reply(422, { code: "invalid_input", fields: { completedOn: "future_date" } });
  await openAs("supervisor", "/roster/lee", { "POST /training-records": refusal });
  await pressButton("First aid");

  await pressButton("Save");

  expect(await screen.findByText("This can't be in the future")).toBeOnTheScreen();
  expect(screen.getByLabelText("Course")).toHaveDisplayValue("First aid");
});

it("shows an employee their certifications after a cold start with no network", async () => {
  const { api, app, device } = await openAs("employee", "/");
  await waitFor(() => expect([...device.cache.values()].join()).toContain("Forklift licence"), {
    timeout: 5000,
  });
  app.unmount();
  await setOnline(api, false);

  launchApp(device, "/certifications");

  expect(await screen.findByText("Expired 1 Jan 2021")).toBeOnTheScreen();
  expect(screen.getByText("First aid")).toBeOnTheScreen();
});

it("lists a missing course in the matrix", async () => {
  const cells = [{ courseKey: "hotwork", courseName: "Hot work", status: null, expiresOn: null }];

  await openAs("supervisor", "/roster/matrix", {
    "GET /training-matrix": createPage([{ ...ANA, cells }]),
  });

  expect(await screen.findByRole("button", { name: "Hot work" })).toHaveTextContent(/Missing/);
});

it("shows where an employee's badge was read", async () => {
  const event = {
    id: "event",
    kind: "deviceEvent",
    source: "rfid",
    deviceId: "North gate",
    lat: null,
    lng: null,
    at: "2024-03-02T12:00:00Z",
  };

  await openAs("supervisor", "/roster/lee", {
    "GET /roster/lee/device-events": createPage([event]),
  });

  expect(await screen.findByText(/North gate/)).toBeOnTheScreen();
});

it("opens a listed employee while offline", async () => {
  const { api } = await openAs("supervisor", "/roster");
  await screen.findByText("Ana Costa");
  await setOnline(api, false);

  await pressButton(/Ana Costa/);

  expect(await screen.findByRole("heading", { name: "Ana Costa" })).toBeOnTheScreen();
});

it("keeps the heading of certifications that are not saved on the device", async () => {
  const { api } = await openAs("supervisor", "/roster");
  await screen.findByText("Ana Costa");
  await setOnline(api, false);

  await pressButton(/Ana Costa/);

  expect(await screen.findByRole("heading", { name: "Certifications" })).toBeOnTheScreen();
});

it("counts an employee's missing courses beside their badge", async () => {
  await openAs("supervisor", "/roster/lee");

  expect(await screen.findByText("1 course missing")).toBeOnTheScreen();
});

it("saves several new required courses at once", async () => {
  const { api } = await openAs("admin", "/roster/requirements", {
    "GET /job-requirements": createPage([
      { id: "welder", jobTitle: "Welder", employeeCount: 2, courses: [] },
    ]),
    "PUT /job-requirements": {},
  });
  await pressButton(/Welder/);
  await enterText("New course", "Hot work");
  await pressButton("Add to the list");
  await enterText("New course", "First aid");

  await pressButton("Save");

  await screen.findByText("Required courses saved");
  const [{ body }] = api.findRequests("PUT /job-requirements");
  expect(body.courseNames).toEqual(["Hot work", "First aid"]);
});

it("refuses to renew an expiring licence without an expiry date", async () => {
  const { api } = await openAs("supervisor", "/roster/lee");
  await pressButton(/Forklift licence/);
  await pressButton("Renew");

  await pressButton("Save");

  // The empty field's placeholder, and its error.
  await waitFor(() => expect(screen.getAllByText("Choose a date")).toHaveLength(2));
  expect(api.findRequests("POST /training-records")).toEqual([]);
});
