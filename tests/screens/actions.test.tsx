import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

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

const DANA = { id: "dana", name: "Dana Reyes", role: "supervisor", siteIds: [SITE.id] };
const LEE = { id: "lee", name: "Lee Tran", role: "employee", siteIds: ["other-site"] };
const ACTION = {
  id: "action",
  description: "Refit the guard rail",
  status: "open",
  priority: "high",
  dueOn: "2020-01-10",
  isOverdue: true,
  siteId: SITE.id,
  siteName: SITE.name,
  assigneeId: buildUser().id,
  assigneeName: "Sam Okafor",
  creatorName: "Dana Reyes",
  createdAt: "2020-01-03T09:00:00Z",
  closedAt: null,
  photoIds: [],
  closingPhotoIds: [],
  canEdit: false,
};

async function createPhone(actions = [], user = undefined) {
  const phone = await createSignedInPhone(user);
  const count = actions.length;
  phone.api
    .setRoute("GET /colleagues", createPage([DANA, LEE]))
    .setRoute("GET /actions", createPage(actions))
    .setRoute("GET /actions/counts", {
      openCount: count,
      overdueCount: count,
      assignedCount: count,
      assignedOverdueCount: count,
    })
    .setRoute("GET /actions/action", ACTION)
    .setRoute("POST /actions/action/close", { id: "action" });
  await setOnline(phone.api, true);
  return phone;
}

it("says what to do when there are no actions", async () => {
  launchApp((await createPhone()).device, "/actions");

  expect(await screen.findByText("Nothing to fix")).toBeOnTheScreen();
});

it("is not available to a client", async () => {
  const { api, device } = await createPhone([], buildUser({ role: "client" }));

  launchApp(device, "/actions");

  await screen.findByText("You don't have access");
  expect(api.findRequests("GET /actions")).toEqual([]);
});

it.each([
  ["a description", "Fill this in"],
  ["an assignee", "Choose one"],
])("requires %s", async (_name, expected) => {
  launchApp((await createPhone([ACTION])).device, "/actions");
  await screen.findByText("Refit the guard rail");
  await pressButton("Add an action");

  await pressButton("Save");

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it("offers only the staff of the action's site as assignees", async () => {
  launchApp((await createPhone([ACTION])).device, "/actions");
  await screen.findByText("Refit the guard rail");
  await pressButton("Add an action");

  await pressButton(/^Assigned to/);

  expect(await screen.findByRole("radio")).toHaveTextContent(/Dana Reyes/);
});

it("lists an action that is raised offline", async () => {
  const { api, device } = await createPhone([ACTION]);
  launchApp(device, "/actions");
  await screen.findByText("Refit the guard rail");
  await setOnline(api, false);
  await pressButton("Add an action");
  await enterText("What needs doing", "Clear the walkway");
  await pressButton(/^Assigned to/);
  await pressButton(/Dana Reyes/, "radio");

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /Clear the walkway/ })).toHaveTextContent(
    /Dana Reyes.*Not sent/,
  );
});

it("offers to close a listed action offline although its detail was never fetched", async () => {
  const { api, device } = await createPhone([{ ...ACTION, id: "unfetched" }]);
  launchApp(device, "/actions");
  await screen.findByText("Refit the guard rail");
  await setOnline(api, false);

  await pressButton(/Refit the guard rail/);

  expect(await screen.findByRole("button", { name: "Close action" })).toBeOnTheScreen();
});

it("opens an assigned action from Home offline, and sends its closure later", async () => {
  const { api, device } = await createPhone([ACTION]);
  launchApp(device);
  await waitFor(() => expect(api.findRequests("GET /actions/action")).toHaveLength(1));
  await setOnline(api, false);
  await pressButton(/1 action assigned to you/);
  await pressButton("Close action");
  await enterText("What was done", "Rail refitted");
  await act(async () =>
    fireEvent.press(screen.getAllByRole("button", { name: "Close action" })[0]),
  );
  await screen.findByText("Closed on this device, and waiting to send.");

  await setOnline(api, true);

  await waitFor(() =>
    expect(api.findRequests("POST /actions/action/close")).toMatchObject([
      { body: { note: "Rail refitted", photoIds: [] } },
    ]),
  );
});
