import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";

import { createDraft } from "~/lib/sync/drafts";
import { Outbox } from "~/lib/sync/outbox";

import { createPage, Reply } from "../support/fake-api";
import { copies, documentStore } from "../support/fake-document-store";
import { createSignedInPhone, launchApp, setOnline, SITE } from "../support/render-app";

jest.mock("~/lib/device/document-store", () =>
  jest.requireActual("../support/fake-document-store"),
);

const FORM = { id: "form", version: 1, title: "Gate check", fields: [] };

function buildDocument(id) {
  return { id, title: id, folder: "", version: 1, mediaId: id, ackRequested: true };
}

afterEach(() => jest.restoreAllMocks());

it("warns when the forms could not be downloaded", async () => {
  const { api, device } = await createSignedInPhone();
  api.setRoute("GET /forms", new Reply(500));

  launchApp(device, "/sync");

  expect(await screen.findByText(/^Couldn't download/, {}, { timeout: 5000 })).toBeOnTheScreen();
});

it("counts the documents that are still to download", async () => {
  const { api, device, user } = await createSignedInPhone();
  api.setRoute("GET /documents", createPage(["saved", "missing"].map(buildDocument)));
  copies.add(`${user.id}/saved`);
  jest.spyOn(documentStore, "saveCopy").mockRejectedValue(new Error("ENOSPC"));

  launchApp(device, "/sync");

  expect(await screen.findByText("1 of 2 documents")).toBeOnTheScreen();
});

it("counts a refused form in Settings while another is queued", async () => {
  const { api, device, user } = await createSignedInPhone();
  api.setRoute("POST /submissions", ({ body }) =>
    body.id === "refused" ? new Reply(403, { code: "forbidden" }) : new Reply(429),
  );
  await setOnline(api, true);
  const outbox = new Outbox(AsyncStorage, device.fileStore, user.id);
  await outbox.enqueueItem(createDraft("refused", FORM, SITE.id));
  await outbox.enqueueItem(createDraft("waiting", FORM, SITE.id));

  launchApp(device, "/settings");

  expect(await screen.findByText("1 couldn't be sent")).toBeOnTheScreen();
  expect(await screen.findByText("1 form waiting to send")).toBeOnTheScreen();
});
