import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { act, screen, waitFor } from "expo-router/testing-library";
import { AppState, BackHandler, Platform } from "react-native";

import { createPage, Reply } from "../support/fake-api";
import {
  advanceTime,
  buildForm,
  buildFormUrl,
  DRAFT_ID,
  openForm,
  readStoredItems,
  submitForm,
} from "../support/fill-form";
import { enterText, launchApp, pressButton, setOnline } from "../support/render-app";

const OTHER_ID = "66666666-6666-4666-8666-666666666666";
const NOTES = { key: "notes", type: "text", label: "Notes" };
const TWO_PAGES = [
  NOTES,
  { key: "yard", type: "page", label: "Yard" },
  { key: "gate", type: "text", label: "Gate" },
];

async function saveNotes(text, fields = [NOTES]) {
  const phone = await openForm(fields);
  await enterText("Notes", text);
  await advanceTime(500);
  return phone;
}

async function startFormAgain() {
  const { app, device } = await saveNotes("Half done");
  app.unmount();
  launchApp(device, buildFormUrl(OTHER_ID));
}

async function refuseNotes() {
  const { api } = await saveNotes("Hinge is loose");
  const refusal = { code: "invalid_answers", fields: { notes: "too_long" } };
  api.setRoute("POST /submissions", new Reply(422, refusal));
  await submitForm();
  await waitFor(async () => expect(await readStoredItems()).toMatchObject([{ status: "refused" }]));
  await act(async () => router.push(`/fill/${DRAFT_ID}`));
}

describe("autosave", () => {
  it("reopens a draft on its page after a restart", async () => {
    const { app, device } = await saveNotes("Half done", TWO_PAGES);
    await pressButton("Next");
    await enterText("Gate", "Open");
    await advanceTime(500);
    app.unmount();

    launchApp(device, `/fill/${DRAFT_ID}`);

    expect(await screen.findByLabelText("Gate")).toHaveDisplayValue("Open");
  });

  it("writes at once when the app goes to the background", async () => {
    AppState.addEventListener.mockClear();
    await openForm([NOTES]);
    await enterText("Notes", "Half done");

    await act(async () => {
      for (const [type, listener] of AppState.addEventListener.mock.calls) {
        if (type === "change") listener("background");
      }
    });

    expect(await readStoredItems()).toMatchObject([{ values: { notes: "Half done" } }]);
  });

  it("writes at once when the user goes back", async () => {
    await openForm([NOTES]);
    await enterText("Notes", "Half done");

    await act(async () => router.back());

    expect(await readStoredItems()).toMatchObject([{ values: { notes: "Half done" } }]);
  });

  it("stores nothing for a form that is closed untouched", async () => {
    await openForm([NOTES, { key: "crew", type: "group", label: "Crew", fields: [NOTES] }]);

    await pressButton("Close");
    await advanceTime(1000);

    expect(await readStoredItems()).toEqual([]);
  });

  it("leaves one queued item when Submit follows a change at once", async () => {
    const { api } = await saveNotes("Half");
    await setOnline(api, false);
    await enterText("Notes", "Half done");

    await submitForm();
    await advanceTime(1000);

    expect(await readStoredItems()).toMatchObject([
      { status: "queued", answers: { notes: "Half done" } },
    ]);
  });

  it("keeps a draft's form version after a new one is published", async () => {
    const { api, app, device } = await saveNotes("Half done");
    app.unmount();
    api.setRoute("GET /forms", createPage([buildForm([{ ...NOTES, label: "Remarks" }], 2)]));
    device.cache.clear();

    launchApp(device, buildFormUrl());

    expect(await screen.findByLabelText("Notes")).toHaveDisplayValue("Half done");
  });
});

it("takes over the hardware back button on Android only, to turn back a page", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await saveNotes("Half done", TWO_PAGES);
  addListener.mockClear();
  await pressButton("Next");

  await act(async () => addListener.mock.lastCall?.[1]());

  const expectedPage = Platform.select({ android: "Page 1 of 2", ios: "Page 2 of 2" });
  expect(screen.getByText(expectedPage)).toBeOnTheScreen();
});

describe("a full disk", () => {
  const writeItem = AsyncStorage.setItem.getMockImplementation();
  beforeEach(async () => {
    await saveNotes("Earlier");
    AsyncStorage.setItem.mockRejectedValue(new Error("SQLITE_FULL"));
    await enterText("Notes", "Later");
    await advanceTime(500);
  });
  afterEach(() => AsyncStorage.setItem.mockImplementation(writeItem));

  it("is reported, and the earlier draft survives", async () => {
    expect(screen.getByText(/This device may be full/)).toBeOnTheScreen();
    expect(await readStoredItems()).toMatchObject([{ values: { notes: "Earlier" } }]);
  });

  it("makes going back ask first", async () => {
    await act(async () => router.back());

    expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  });

  it("lets the user leave after confirming", async () => {
    await pressButton("Close");

    await pressButton("Leave");

    await waitFor(() => expect(screen).toHavePathname("/"));
  });
});

describe("starting a form that has a draft", () => {
  it("resumes the draft", async () => {
    await startFormAgain();

    await pressButton("Resume draft");

    expect(await screen.findByLabelText("Notes")).toHaveDisplayValue("Half done");
  });

  it("starts another and keeps the draft", async () => {
    await startFormAgain();

    await pressButton("Start a new one");

    expect(await screen.findByLabelText("Notes")).toHaveDisplayValue("");
    expect(await readStoredItems()).toMatchObject([{ id: DRAFT_ID }]);
  });
});

it("marks a form that has a draft in the Forms list", async () => {
  await saveNotes("Half done");

  await act(async () => router.push("/forms"));

  expect(await screen.findByRole("button", { name: "Gate check" })).toHaveTextContent(/Draft/);
});

it("deletes a discarded draft with its photo", async () => {
  const { device } = await openForm([{ key: "photos", type: "photo", label: "Gate" }]);
  await pressButton("Add a photo: Gate");
  await pressButton("Take photo");
  await pressButton("Done");
  await advanceTime(500);

  await pressButton("Discard draft");
  await pressButton("Discard");
  await advanceTime(500);

  expect(await readStoredItems()).toEqual([]);
  expect(device.files.size).toBe(0);
});

describe("a refused submission", () => {
  it("opens with the reason and the server's field error", async () => {
    await refuseNotes();

    expect(await screen.findByText("This form wasn't accepted")).toBeOnTheScreen();
    expect(screen.getByText("Keep this under 10,000 characters")).toBeOnTheScreen();
  });

  it("clears the field error when the answer changes", async () => {
    await refuseNotes();

    await enterText("Notes", "Loose");

    expect(screen.getByLabelText("Notes")).toHaveProp("aria-invalid", false);
  });
});
