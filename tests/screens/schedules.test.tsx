import { addHours } from "date-fns";
import { router } from "expo-router";
import { act, screen, waitFor } from "expo-router/testing-library";

import { createPage } from "../support/fake-api";
import {
  buildUser,
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
  setOnline,
  SITE,
} from "../support/render-app";

const FORM = {
  id: "form-1",
  title: "Site walk",
  version: 1,
  status: "published",
  siteIds: [],
  audienceRoles: ["employee"],
  fields: [{ key: "notes", type: "text", label: "Notes" }],
};
const SCHEDULE = {
  id: "schedule-1",
  formId: FORM.id,
  formTitle: FORM.title,
  siteIds: [SITE.id],
  role: "employee",
  assigneeNames: [],
  completion: "eachPerson",
  canEdit: true,
  recurrence: {
    frequency: "weekdays",
    weekdays: [0, 1, 2, 3, 4],
    startsOn: "2026-12-01",
    dueTime: "10:00",
  },
};
const getInstant = (hourOffset) => addHours(new Date(), hourOffset).toISOString();

async function openHome(role) {
  const { api, device } = await createSignedInPhone(buildUser({ role }));
  const period = {
    startsAt: getInstant(-5),
    dueAt: getInstant(-1),
    endsAt: getInstant(5),
    doneSiteIds: [],
  };
  const schedule = {
    id: "daily",
    formId: FORM.id,
    formTitle: FORM.title,
    frequency: "daily",
    completion: "eachPerson",
    siteIds: [SITE.id],
    periods: [period],
  };
  api
    .setRoute("GET /forms", createPage([FORM]))
    .setRoute("GET /schedules/due", createPage([schedule]));
  launchApp(device);
  return api;
}

async function openSchedules({ forms = [FORM] } = {}) {
  const { api, device } = await createSignedInPhone(buildUser({ role: "supervisor" }));
  const missed = {
    id: "missed",
    formTitle: FORM.title,
    assigneeName: "Lee Tran",
    siteName: SITE.name,
    dueAt: getInstant(-30),
    status: "missed",
  };
  api
    .setRoute("GET /schedules/forms", createPage(forms))
    .setRoute("GET /schedules", createPage([SCHEDULE]))
    .setRoute("GET /schedules/occurrence-counts", { done: 3, doneLate: 1, due: 0, missed: 1 })
    .setRoute("GET /schedules/occurrences", ({ query }) =>
      createPage(
        query.get("status") === "missed"
          ? [missed]
          : [{ ...missed, assigneeName: "Sam Okafor", status: "done" }],
      ),
    )
    .setRoute("POST /schedules", ({ body }) => body);
  launchApp(device, "/schedules");
  return api;
}

it.each(["employee", "vendor"])("shows an overdue form on Home for role=%s", async (role) => {
  await openHome(role);

  expect(await screen.findByRole("button", { name: "Site walk" })).toHaveTextContent(/Overdue/);
});

it("clears a due form from Home as soon as it is queued offline", async () => {
  const api = await openHome("employee");
  await screen.findByText("Overdue");
  await setOnline(api, false);
  await pressButton(/Site walk/);
  await enterText("Notes", "All clear");
  await pressButton("Check answers");
  await pressButton("Submit");
  await waitFor(() => expect(screen).toHavePathname("/forms"));

  await act(async () => router.dismissTo("/"));

  expect(await screen.findByText(/^Good /)).toBeOnTheScreen();
  expect(screen.queryByText("Overdue")).toBeNull();
});

it("counts late forms in the Done total", async () => {
  await openSchedules();

  expect(await screen.findByRole("button", { name: "4" })).toHaveTextContent("4Done");
});

it("filters the rows by a total", async () => {
  await openSchedules();
  await screen.findByText(/Sam Okafor/);

  await pressButton("Missed");

  expect(await screen.findByText(/Lee Tran/)).toBeOnTheScreen();
});

it("asks for a form and a role before saving a schedule", async () => {
  await openSchedules();
  await pressButton("Schedule a form");

  await pressButton("Save");

  expect(await screen.findAllByText("Choose one")).toHaveLength(2);
});

it("schedules a form for a supervisor's own sites", async () => {
  const api = await openSchedules();
  await pressButton("Schedule a form");
  for (const [label, option] of [
    [/^Form:/, "Site walk"],
    [/^Role:/, "Employees"],
    [/^How often:/, "Weekly"],
  ]) {
    await pressButton(label);
    await pressButton(option, "radio");
  }
  await pressButton("Tue");

  await pressButton("Save");

  const body = {
    formId: FORM.id,
    siteIds: [SITE.id],
    role: "employee",
    recurrence: { frequency: "weekly", weekdays: [1] },
  };
  await waitFor(() => expect(api.findRequests("POST /schedules")).toMatchObject([{ body }]));
});

it.each([
  ["Today", { dateFrom: "2027-03-10", dateTo: "2027-03-10", soonestFirst: "false" }],
  ["7 days", { dateFrom: "2027-03-04", dateTo: "2027-03-10", soonestFirst: "false" }],
  ["Due later", { dateFrom: "2027-03-11", soonestFirst: "true" }],
])("requests the dates of the range %s", async (rangeName, expectedQuery) => {
  const api = await openSchedules();
  jest.setSystemTime(new Date("2027-03-10T12:00:00Z"));
  await pressButton("30 days");

  await pressButton(rangeName);

  const { query } = api.findRequests("GET /schedules/occurrences").at(-1);
  expect(Object.fromEntries(query)).toEqual({ ...expectedQuery, siteId: SITE.id });
});

it("explains that no form can be scheduled yet", async () => {
  await openSchedules({ forms: [] });

  await pressButton("Schedule a form");

  expect(await screen.findByText("No form to schedule")).toBeOnTheScreen();
});

describe("an existing schedule", () => {
  async function openSchedule() {
    const api = await openSchedules();
    await pressButton("Schedules", "tab");
    await pressButton(/Mon to Fri by 10:00/);
    return api;
  }

  it("saves an edit and keeps the other settings", async () => {
    const api = await openSchedule();
    api.setRoute("PUT /schedules/schedule-1", SCHEDULE);
    await pressButton("Wed");

    await pressButton("Save");

    const recurrence = { ...SCHEDULE.recurrence, weekdays: [0, 1, 3, 4] };
    expect(api.findRequests("PUT /schedules/schedule-1")).toMatchObject([
      { body: { role: "employee", siteIds: [SITE.id], recurrence } },
    ]);
  });

  it("is listed as stopped once the stop is confirmed", async () => {
    const api = await openSchedule();
    const stopped = { ...SCHEDULE, stoppedAt: getInstant(0) };
    api.setRoute("POST /schedules/schedule-1/stop", () => {
      api.setRoute("GET /schedules", createPage([stopped]));
      return stopped;
    });
    await pressButton("Stop this schedule");

    await pressButton("Stop");

    expect(await screen.findByText("Stopped")).toBeOnTheScreen();
  });
});
