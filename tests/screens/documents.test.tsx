import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { SessionManager } from "~/lib/api/session";

import { createPage } from "../support/fake-api";
import { copies } from "../support/fake-document-store";
import {
  buildUser,
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
  setOnline,
} from "../support/render-app";

jest.mock("~/lib/device/document-store", () =>
  jest.requireActual("../support/fake-document-store"),
);

const PROCEDURE = {
  id: "procedure",
  title: "Working at height",
  folder: "Safety/Access",
  version: 1,
  effectiveOn: "2024-03-01",
  changeNote: "",
  mediaId: "procedure-1",
  mime: "application/pdf",
  requiresAck: true,
  ackRequested: true,
  acknowledged: false,
  acknowledgedAt: null,
  released: true,
  archived: false,
  audienceSiteIds: [],
  audienceCompanyIds: [],
};
const SECOND_VERSION = { ...PROCEDURE, version: 2, mediaId: "procedure-2" };
const CONTACTS = {
  ...PROCEDURE,
  id: "contacts",
  title: "Emergency contacts",
  folder: "",
  mediaId: "contacts-1",
  requiresAck: false,
  ackRequested: false,
};

async function launchWithDocuments(url, documents = [CONTACTS, PROCEDURE]) {
  const phone = await createSignedInPhone();
  await setOnline(phone.api, true);
  phone.api
    .setRoute("GET /documents", createPage(documents))
    .setRoute("POST /acks", ({ body }) => ({ id: body.id }));
  for (const { mediaId } of [PROCEDURE, SECOND_VERSION, CONTACTS]) {
    phone.api.setRoute(`GET /media/${mediaId}/info`, { id: mediaId });
  }
  launchApp(phone.device, url);
  return phone;
}

function waitForCopies(mediaIds) {
  return waitFor(() => expect([...copies].map((key) => key.split("/")[1])).toEqual(mediaIds));
}

async function emitPdfEvent(name) {
  const pdf = await waitFor(() => screen.UNSAFE_getByType("Pdf"));
  await act(async () => fireEvent(pdf, name));
}

async function acknowledgeOffline() {
  const phone = await launchWithDocuments("/");
  await waitForCopies(["procedure-1"]);
  await setOnline(phone.api, false);
  await pressButton(/1 document to acknowledge/);
  await emitPdfEvent("loadComplete");
  await pressButton("Acknowledge");
  await screen.findByText(/^Your acknowledgement is saved on this device/);
  return phone;
}

beforeEach(() => copies.clear());

it("opens nested folders and returns by the breadcrumbs", async () => {
  await launchWithDocuments("/documents");
  await pressButton(/^Safety/);
  await pressButton(/^Access/);
  expect(await screen.findByText("Version 1 · 1 Mar 2024")).toBeOnTheScreen();

  await pressButton("All documents");

  expect(await screen.findByText("Emergency contacts")).toBeOnTheScreen();
});

it("searches every folder", async () => {
  await launchWithDocuments("/documents");
  await screen.findByText("Emergency contacts");

  await enterText("Search documents", "height");

  expect(await screen.findByText("Safety › Access")).toBeOnTheScreen();
  expect(screen.queryByText("Emergency contacts")).toBeNull();
});

it("offers an employee no way to add to an empty library", async () => {
  await launchWithDocuments("/documents", []);

  expect(await screen.findByText("No documents yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add a document" })).toBeNull();
});

it("shows not found for a document outside the library", async () => {
  await launchWithDocuments("/documents/unknown");

  expect(await screen.findByText("Not found")).toBeOnTheScreen();
});

it("keeps Acknowledge disabled when the file does not open", async () => {
  await launchWithDocuments("/documents/procedure");

  await emitPdfEvent("error");

  expect(screen.getByText("This file won't open")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Acknowledge" })).toBeDisabled();
});

it("sends an offline acknowledgement for the version that was read, and asks again", async () => {
  const { api } = await acknowledgeOffline();
  api.setRoute("GET /documents", createPage([SECOND_VERSION]));

  await setOnline(api, true);

  expect(await screen.findByText("I have read and understood version 2.")).toBeOnTheScreen();
  await waitFor(() =>
    expect(api.findRequests("POST /acks")).toMatchObject([{ body: { documentVersion: 1 } }]),
  );
});

it("replaces the offline copy when a new version arrives", async () => {
  const { api } = await launchWithDocuments("/");
  await waitForCopies(["procedure-1"]);
  await setOnline(api, false);
  api.setRoute("GET /documents", createPage([SECOND_VERSION]));

  await setOnline(api, true);

  await waitForCopies(["procedure-2"]);
});

it("keeps a document offline once the user marks it", async () => {
  await launchWithDocuments("/documents/contacts", [CONTACTS]);
  await pressButton("Details");

  await pressButton("Keep offline", "switch");

  await waitForCopies(["contacts-1"]);
});

it("deletes offline copies when the session ends", async () => {
  const { device } = await launchWithDocuments("/", [PROCEDURE]);
  await waitForCopies(["procedure-1"]);

  await act(() => new SessionManager(device).endSession({ hasExpired: false }));

  await waitForCopies([]);
});

it("opens the audience at Acknowledged when nobody is outstanding", async () => {
  const { api, device } = await createSignedInPhone(buildUser({ role: "admin" }));
  api.setRoute("GET /documents/procedure/progress", { audienceCount: 2, acknowledgedCount: 2 });

  launchApp(device, "/documents/procedure/audience");

  expect(
    await screen.findByRole("tab", { name: "Acknowledged", selected: true }),
  ).toBeOnTheScreen();
});

it("shows no tabs above the audience of a document that is not found", async () => {
  const { device } = await createSignedInPhone(buildUser({ role: "admin" }));

  launchApp(device, "/documents/missing/audience");

  await screen.findByText("Not found");
  expect(screen.queryByRole("tab")).toBeNull();
});

it("names who acknowledged a replaced version", async () => {
  const { api, device } = await createSignedInPhone(buildUser({ role: "admin" }));
  await setOnline(api, true);
  const version = { ...PROCEDURE, status: "replaced", authorName: "Alex", acknowledgementCount: 1 };
  const member = {
    id: "lee",
    userName: "Lee Tran",
    role: "employee",
    acknowledgedAt: "2024-03-02T12:00:00Z",
  };
  api
    .setRoute("GET /documents", createPage([SECOND_VERSION]))
    .setRoute("GET /documents/procedure/versions", createPage([version]))
    .setRoute("GET /documents/procedure/versions/1/acknowledgements", createPage([member]));
  launchApp(device, "/documents/procedure/versions");

  await pressButton(/^Version 1/);

  expect(await screen.findByText("Lee Tran")).toBeOnTheScreen();
});
