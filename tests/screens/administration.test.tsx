import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { createPage, Reply } from "../support/fake-api";
import {
  buildUser,
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
  SITE,
} from "../support/render-app";

const ADMIN = buildUser({ role: "admin", name: "Alex Kim", active: true });
const INVITE = buildUser({ id: "invite", name: "Ana Costa", expiresAt: "2021-01-01T00:00:00Z" });

async function openAsAdmin(url, routes) {
  const { api, device } = await createSignedInPhone(ADMIN);
  api.setRoute("GET /users", createPage([ADMIN])).setRoute("GET /invites", createPage([INVITE]));
  for (const [route, response] of Object.entries(routes)) api.setRoute(route, response);
  launchApp(device, url);
  return api;
}

async function saveCoordinates(text) {
  const api = await openAsAdmin("/sites", { [`PUT /sites/${SITE.id}`]: SITE });
  await pressButton(SITE.name);
  await enterText("Coordinates", text);
  await pressButton("Save");
  return () => api.findRequests(`PUT /sites/${SITE.id}`);
}

it("explains why the last admin cannot be deactivated", async () => {
  await openAsAdmin("/team", {
    [`PUT /users/${ADMIN.id}`]: new Reply(409, { code: "last_admin" }),
  });
  await pressButton(/Alex Kim/);
  await pressButton("Deactivate");

  await act(async () =>
    fireEvent.press(screen.getAllByRole("button", { name: "Deactivate" }).at(-1)),
  );

  expect(await screen.findByText(/This is your only admin/)).toBeOnTheScreen();
});

it("shows the new code and QR code of a resent invite", async () => {
  const issued = { ...INVITE, code: "ABCD-EFGH", link: "https://app.example", qrCode: "data:," };
  await openAsAdmin("/team", { "POST /invites/invite/resend": issued });
  await pressButton(/Invited/, "tab");
  await pressButton("Invite expired");

  await pressButton("Resend");

  expect(await screen.findByText("ABCD-EFGH")).toBeOnTheScreen();
  expect(screen.getByLabelText("QR code of the invite link")).toBeOnTheScreen();
});

it("does not say No client for a site whose client's name is unknown", async () => {
  await openAsAdmin("/sites", {
    "GET /sites": createPage([{ ...SITE, clientId: "meridian" }]),
    "GET /companies": createPage([]),
  });

  expect(await screen.findByRole("button", { name: SITE.name })).not.toHaveTextContent(/No client/);
});

it("saves coordinates pasted from a map", async () => {
  const findRequests = await saveCoordinates("(53.4794, -2.2571)");

  await waitFor(() => expect(findRequests()[0].body).toMatchObject({ lat: 53.4794, lng: -2.2571 }));
});

it.each(["53,4794", "95.1, 2.2", "Manchester"])("refuses the coordinates %s", async (text) => {
  await saveCoordinates(text);

  expect(await screen.findByText(/Enter latitude, then longitude/)).toBeOnTheScreen();
});

it("marks a wrong current password", async () => {
  const body = { code: "wrong_password", fields: { currentPassword: "wrong_password" } };
  await openAsAdmin("/settings", { "POST /profile/password": new Reply(422, body) });
  await pressButton("Change password");
  await enterText("Current password", "not this one");
  await enterText("New password", "a new passphrase");

  await pressButton("Save");

  expect(await screen.findByText("That isn't your current password")).toBeOnTheScreen();
});

it("adds the first site from an invite and keeps what was typed", async () => {
  const api = await openAsAdmin("/team", { "GET /sites": createPage([]), "POST /sites": SITE });
  await pressButton("Invite someone");
  await enterText("Name", "Lee Tran");
  await pressButton("Add a site");
  await enterText("Site name", SITE.name);
  api.setRoute("GET /sites", createPage([SITE]));

  await pressButton("Save");

  await waitFor(() => expect(screen.queryByRole("button", { name: "Add a site" })).toBeNull());
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lee Tran");
});

it("links an invite to the roster entry that matches the typed name", async () => {
  const employee = { id: "lee", name: "Lee Tran", siteId: SITE.id, userId: null };
  const issued = { ...INVITE, code: "ABCD-EFGH", link: "https://app.example", qrCode: "data:," };
  const api = await openAsAdmin("/team", {
    "GET /roster": createPage([employee]),
    "POST /invites": issued,
  });
  await pressButton("Invite someone");
  await enterText("Name", "lee");
  await pressButton(/Lee Tran/);
  await enterText("Email", "lee@northgate.example");

  await pressButton("Send invite");

  await screen.findByText("ABCD-EFGH");
  expect(api.findRequests("POST /invites")[0].body).toMatchObject({
    name: "Lee Tran",
    employeeId: "lee",
    siteIds: [SITE.id],
  });
});

it.each([
  ["site", "created", "Added a site"],
  ["employee", "imported", "Imported employees"],
  ["session", "signedIn", "Signed in"],
])("words the audit entry %s %s", async (resource, verb, expectedTitle) => {
  const entry = { id: "1", resource, verb, subject: "4", at: "2024-03-02T12:00:00Z" };

  await openAsAdmin("/audit", { "GET /audit-entries": createPage([entry]) });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
