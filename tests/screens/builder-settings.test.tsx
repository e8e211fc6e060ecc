import { screen, waitFor } from "expo-router/testing-library";

import { FORM, openBuilder, waitForSave } from "../support/builder";
import { Reply } from "../support/fake-api";
import { pressButton } from "../support/render-app";

const LIVE_FORM = {
  ...FORM,
  status: "published",
  version: 1,
  hasUnpublishedChanges: false,
  fields: [
    { key: "hoses", type: "choice", label: "Hoses", options: ["Sound", "Leaking"] },
    { key: "locked", type: "checkbox", label: "Locked" },
  ],
};
const RETIRED_FORM = { ...LIVE_FORM, status: "retired" };
const ANSWER_TRIGGER = { onEvent: "fieldValue", notifyRole: "supervisor" };

async function openSettings(form) {
  const api = await openBuilder({ form });
  await pressButton("Settings", "tab");
  return api;
}

async function chooseOption(label, option) {
  await pressButton(new RegExp(`^${label}:`));
  await pressButton(option, "radio");
}

it("saves a trigger on an answer", async () => {
  const api = await openSettings(LIVE_FORM);
  await pressButton("Add a notification");
  await chooseOption("When", "A question gets an answer");
  await chooseOption("Notify", "Admins");
  await chooseOption("Question", "Hoses");

  await chooseOption("Answer", "Leaking");

  await waitForSave(api, {
    triggers: [
      { onEvent: "fieldValue", notifyRole: "admin", fieldKey: "hoses", equals: "Leaking" },
    ],
  });
});

it.each([
  ["hoses", "Leaking"],
  ["locked", "true"],
])("returns a trigger on fieldKey=%s to any answer", async (fieldKey, equals) => {
  const triggers = [{ ...ANSWER_TRIGGER, fieldKey, equals }];
  const api = await openSettings({ ...LIVE_FORM, triggers });

  await chooseOption("Answer", "Any answer");

  await waitForSave(api, { triggers: [{ fieldKey, equals: null }] });
});

it("removes a trigger", async () => {
  const api = await openSettings({ ...LIVE_FORM, triggers: [ANSWER_TRIGGER] });

  await pressButton("Remove");

  await waitForSave(api, { triggers: [] });
});

it("opens the duplicate of a form under a new title", async () => {
  const api = await openSettings(LIVE_FORM);
  const copy = { ...FORM, id: "form-2", title: "Gate check (copy)" };
  api.setRoute("POST /forms/form-1/duplicate", copy).setRoute("GET /forms/form-2", copy);
  await pressButton("Duplicate form");

  await pressButton("Create");

  await waitFor(() => expect(screen).toHavePathname("/builder/form-2"));
  expect(api.findRequests("POST /forms/form-1/duplicate")).toMatchObject([
    { body: { title: "Gate check (copy)" } },
  ]);
});

it.each([
  ["this tab", RETIRED_FORM],
  ["another tab", new Reply(409, { code: "form_status_changed" })],
])("shows that a form was retired by %s", async (_, response) => {
  const api = await openSettings(LIVE_FORM);
  api.setRoute("POST /forms/form-1/retire", response).setRoute("GET /forms/form-1", RETIRED_FORM);
  await pressButton("Retire form");

  await pressButton("Retire");

  expect(await screen.findByText(/^Nobody can start this form/)).toBeOnTheScreen();
});

it("restores a retired form from its notice", async () => {
  const api = await openBuilder({ form: RETIRED_FORM });
  api.setRoute("POST /forms/form-1/restore", LIVE_FORM);

  await pressButton("Restore");

  expect(await screen.findByText("Version 1 is live")).toBeOnTheScreen();
});
