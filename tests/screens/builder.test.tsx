import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { FORM, openBuilder, SAVE_ROUTE, waitForSave } from "../support/builder";
import { createPage, Reply } from "../support/fake-api";
import { enterText, pressButton, setOnline } from "../support/render-app";

it("autosaves a field's settings under the same key", async () => {
  const api = await openBuilder();
  await pressButton(/^Hours/);

  await enterText("Label", "Hour meter");
  await enterText("Max", "999");

  await waitForSave(api, {
    fields: [{ key: "notes" }, { key: "hours", label: "Hour meter", max: 999 }],
  });
});

it("adds pasted lines as Pass / Fail / N/A questions", async () => {
  const api = await openBuilder();
  await pressButton("Paste a list");
  await enterText("Questions", "1. Tyres\n2. Brakes");

  await pressButton("Add 2 fields");

  const preset = { options: ["Pass", "Fail", "N/A"], flaggedOptions: ["Fail"], required: true };
  await waitForSave(api, {
    fields: [{}, {}, { label: "Tyres", ...preset }, { label: "Brakes", ...preset }],
  });
});

it("refuses a pasted list that passes the field limit", async () => {
  await openBuilder();
  await pressButton("Paste a list");
  await enterText("Questions", "Tyres\n".repeat(499));

  await pressButton("Add 499 fields");

  expect(await screen.findByText("That would take the form past 500 fields")).toBeOnTheScreen();
});

it("lists a long form one range at a time", async () => {
  await openBuilder();
  await pressButton("Paste a list");
  await enterText("Questions", `${"Tyres\n".repeat(98)}Brakes`);
  await pressButton("Add 99 fields");

  await act(async () => fireEvent.press(screen.getByText("101–101")));

  expect(screen.getByText("Brakes")).toBeOnTheScreen();
  expect(screen.queryByText("Tyres")).toBeNull();
});

it("reorders a field with a button", async () => {
  const api = await openBuilder();
  await pressButton("More for Hours");

  await pressButton("Move up");

  await waitForSave(api, { fields: [{ key: "hours" }, { key: "notes" }] });
});

it("restores a deleted field to its index on Undo", async () => {
  const api = await openBuilder();
  await pressButton("More for Notes");
  await pressButton("Delete");
  await waitForSave(api, { fields: [{ key: "hours" }] });

  await pressButton("Undo");

  await waitForSave(api, { fields: [{ key: "notes" }, { key: "hours" }] });
});

it("opens the field that a refused publish names", async () => {
  const api = await openBuilder();
  api.setRoute(
    "POST /forms/form-1/publish",
    new Reply(422, { code: "form_incomplete", fields: { hours: "min_above_max" } }),
  );

  await pressButton("Publish version 1");

  expect(await screen.findByDisplayValue("Hours")).toBeOnTheScreen();
  expect(screen.getAllByText("Min is above max")).not.toHaveLength(0);
});

it("asks for a question when an empty form is published", async () => {
  const api = await openBuilder({ form: { ...FORM, fields: [] } });
  const refusal = { code: "form_incomplete", fields: { "settings.fields": "no_questions" } };
  api.setRoute("POST /forms/form-1/publish", new Reply(422, refusal));

  await pressButton("Publish version 1");

  expect(await screen.findByText("Add at least one question")).toBeOnTheScreen();
});

describe("after another tab has saved the draft", () => {
  async function openConflict() {
    const api = await openBuilder();
    await pressButton("Settings", "tab");
    api
      .setRoute(SAVE_ROUTE, ({ body }) =>
        body.draftRevision === 2
          ? { ...body, draftRevision: 3 }
          : new Reply(409, { code: "stale_draft" }),
      )
      .setRoute("GET /forms/form-1", { ...FORM, title: "Their title", draftRevision: 2 });
    await enterText("Title", "My title");
    await waitForSave(api, { title: "My title" });
    await pressButton("Choose");
    return api;
  }

  it("loads the other draft without saving", async () => {
    const api = await openConflict();

    await pressButton("Load the other draft");

    expect(await screen.findByDisplayValue("Their title")).toBeOnTheScreen();
    expect(api.findRequests(SAVE_ROUTE)).toHaveLength(1);
  });

  it("saves the local draft over the latest revision", async () => {
    const api = await openConflict();

    await pressButton("Keep mine");

    await waitForSave(api, { title: "My title", draftRevision: 2 });
  });
});

it("recognises a preset that was written in another language", async () => {
  const field = { key: "belt", type: "choice", label: "Cinturón", options: ["Sí", "No"] };

  await openBuilder({ form: { ...FORM, fields: [field] } });

  expect(await screen.findByRole("button", { name: "Cinturón" })).toHaveTextContent(/Yes \/ No/);
});

it("saves an offline edit when the connection returns", async () => {
  const api = await openBuilder();
  await pressButton("Settings", "tab");
  await setOnline(api, false);
  await pressButton("Confidential", "switch");
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText("Your latest changes are only on this device")).toBeOnTheScreen();

  await setOnline(api, true);

  await waitForSave(api, { confidential: true });
});

it("creates a draft from a starter form", async () => {
  const api = await openBuilder({ url: "/builder" });
  const starter = { id: "toolboxTalk", title: "Toolbox talk", fields: FORM.fields };
  api.setRoute("GET /forms/starters", createPage([starter])).setRoute("POST /forms", FORM);
  await pressButton("See starter forms");
  await pressButton(/^Toolbox talk/);

  await pressButton("Use this form");

  await waitFor(() => expect(screen).toHavePathname("/builder/form-1"));
  expect(api.findRequests("POST /forms")).toMatchObject([{ body: starter }]);
});

it("asks supervisors to approve a new form", async () => {
  const api = await openBuilder({ url: "/builder" });
  api.setRoute("POST /forms", FORM);
  await pressButton("New form");
  await enterText("Title", "Pour record");

  await pressButton("Create");

  await waitFor(() => expect(screen).toHavePathname("/builder/form-1"));
  expect(api.findRequests("POST /forms")).toMatchObject([{ body: { approverRole: "supervisor" } }]);
});

it("refuses a supervisor", async () => {
  await openBuilder({ role: "supervisor" });

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});
