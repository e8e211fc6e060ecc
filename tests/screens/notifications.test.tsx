import { addHours } from "date-fns/addHours";
import { act, screen, waitFor } from "expo-router/testing-library";

import { createPage } from "../support/fake-api";
import { FakeSocket } from "../support/fake-socket";
import {
  buildUser,
  createSignedInPhone,
  launchApp,
  pressButton,
  setOnline,
  SITE,
} from "../support/render-app";

const NOTIFICATION = {
  id: "n1",
  type: "submissionRejected",
  targetType: "submission",
  targetId: "s1",
  subject: "Gate check",
  personName: "Dana Reyes",
  dayCount: null,
  createdAt: "2026-03-01T08:00:00Z",
  readAt: null,
  actionDescription: null,
};

async function launchWithInbox(initialUrl = "/", overrides = {}, role = "employee") {
  const phone = await createSignedInPhone(buildUser({ role }));
  phone.api
    .setRoute("GET /notifications", createPage([{ ...NOTIFICATION, ...overrides }]))
    .setRoute("GET /notifications/unread", { count: 1 });
  launchApp(phone.device, initialUrl);
  await screen.findByRole("heading", { name: /Good|Notifications/ });
  return phone;
}

it("updates the bell when the socket reports a change", async () => {
  const { api } = await launchWithInbox();
  await screen.findByRole("button", { name: "1 unread notification" });
  api.setRoute("GET /notifications/unread", { count: 2 });

  await act(async () =>
    FakeSocket.current.deliverEvent({ type: "change", targetType: "notification" }),
  );

  expect(await screen.findByRole("button", { name: "2 unread notifications" })).toBeOnTheScreen();
});

it("hands a push event to the push service", async () => {
  const { device, user } = await launchWithInbox();

  FakeSocket.current.deliverEvent({ type: "push", notification: NOTIFICATION });

  expect(device.pushService.sends).toEqual([
    {
      userId: user.id,
      title: "Dana Reyes rejected Gate check",
      target: {
        type: "submission",
        id: "s1",
        notification: { id: "n1", type: "submissionRejected" },
      },
    },
  ]);
});

it("opens the target of a tapped push", async () => {
  const { device } = await launchWithInbox();

  await act(async () => device.pushService.simulateTap({ type: "submission", id: "s1" }));

  expect(screen).toHavePathname("/submissions/s1");
});

async function tapPush(device, overrides = {}) {
  FakeSocket.current.deliverEvent({
    type: "push",
    notification: { ...NOTIFICATION, ...overrides },
  });
  await act(async () => device.pushService.simulateTap(device.pushService.sends[0].target));
}

it("marks the inbox item of a tapped push read", async () => {
  const { api, device } = await launchWithInbox();

  await tapPush(device);

  await waitFor(() => expect(api.findRequests("POST /notifications/n1/read")).toHaveLength(1));
});

it("opens a comment's push at the submission's comments", async () => {
  const { device } = await launchWithInbox();

  await tapPush(device, { type: "commentAdded" });

  expect(screen).toHavePathnameWithParams("/submissions/s1?tab=comments");
});

it("marks an inbox item read when it is opened", async () => {
  const { api } = await launchWithInbox("/notifications");

  await pressButton(/rejected Gate check/);

  await waitFor(() => expect(api.findRequests("POST /notifications/n1/read")).toHaveLength(1));
});

it("opens the inbox offline after only Home was opened", async () => {
  const { api } = await launchWithInbox();
  await waitFor(() => expect(api.findRequests("GET /notifications")).not.toEqual([]));
  await setOnline(api, false);

  await pressButton(/^Notifications/);

  expect(await screen.findByText("Dana Reyes rejected Gate check")).toBeOnTheScreen();
});

it("requests only unread items for the Unread filter", async () => {
  const { api } = await launchWithInbox("/notifications");

  await pressButton("Unread");

  await waitFor(() =>
    expect(api.findRequests("GET /notifications").at(-1).query.get("unreadOnly")).toBe("true"),
  );
});

it.each([
  ["Refit the guard rail", /^Refit the guard rail · /],
  [null, /^Riverside Tower · /],
])("identifies an action whose description is %s", async (actionDescription, expected) => {
  const item = { type: "actionAssigned", targetType: "action", subject: "Riverside Tower" };

  await launchWithInbox("/notifications", { ...item, actionDescription });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  ["certificationExpiring", null, 7, "Your certification “First aid” expires in 7 days"],
  ["certificationExpiring", "Lee Tran", 0, "First aid expires today for Lee Tran"],
  ["certificationExpired", null, 2, "Your certification “First aid” has expired"],
])("words %s with personName=%s dayCount=%s", async (type, personName, dayCount, expected) => {
  await launchWithInbox("/notifications", { type, personName, dayCount, subject: "First aid" });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  ["action", "employee", "/actions/s1"],
  ["archive", "supervisor", "/reports/archives"],
  ["company", "supervisor", "/companies/s1"],
  ["company", "vendor", "/certifications"],
  ["document", "client", "/documents/s1"],
  ["employee", "supervisor", "/roster/s1"],
  ["employee", "employee", "/certifications"],
  ["equipment", "supervisor", "/equipment/s1"],
  ["news", "employee", "/news/s1"],
  ["schedule", "employee", "/"],
])("opens targetType=%s for role=%s at %s", async (targetType, role, expected) => {
  await launchWithInbox("/notifications", { targetType }, role);

  await pressButton(/Gate check/);

  expect(screen).toHavePathname(expected);
});

it("opens a comment's submission at its comments", async () => {
  await launchWithInbox("/notifications", { type: "commentAdded" });

  await pressButton(/commented on Gate check/);

  expect(screen).toHavePathnameWithParams("/submissions/s1?tab=comments");
});

it("opens the form of an overdue schedule", async () => {
  const { api, device } = await createSignedInPhone();
  const [startsAt, dueAt, endsAt] = [-5, -1, 5].map((hours) =>
    addHours(new Date(), hours).toISOString(),
  );
  const schedule = {
    ...{ id: "daily", formId: "form", formTitle: "Site walk", siteIds: [SITE.id] },
    periods: [{ startsAt, dueAt, endsAt, doneSiteIds: [] }],
  };
  api.setRoute("GET /schedules/due", createPage([schedule]));
  launchApp(device);
  await screen.findByText("Overdue");

  await act(async () => device.pushService.simulateTap({ type: "schedule", id: "daily" }));

  expect(screen.getSearchParams()).toMatchObject({ formId: "form", siteId: SITE.id });
});
