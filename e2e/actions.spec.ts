import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { createPublishedForm } from "~/dev/api-records";
import { createAction, getAction, listActions } from "~/lib/api/generated";

import { openForm, submitForm, takePhoto } from "./support/fill";
import { expect, findText, pressButton, test } from "./support/fixtures";

async function enterAction(page: Page, description: string, assigneeName: string) {
  await pressButton(page, "Add an action");
  await page.getByLabel("What needs doing").fill(description);
  await pressButton(page, /^Assigned to/);
  await page.getByRole("radio", { name: assigneeName }).click();
  await pressButton(page, "Save");
}

test("an action raised offline from a failed check arrives with its form", async ({
  admin,
  supervisor,
  employee,
  openApp,
}) => {
  await createPublishedForm(admin, {
    title: "Gate check",
    fields: [
      {
        key: "lock",
        type: "choice",
        label: "Lock",
        options: ["Pass", "Fail"],
        flaggedOptions: ["Fail"],
      },
    ],
  });
  const page = await openApp(employee);
  await openForm(page, "Gate check");
  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "Fail" }).click();
  await enterAction(page, "Replace the padlock", "Dana Reyes");
  await submitForm(page);

  await page.context().setOffline(false);

  await expect
    .poll(async () => (await listActions({ client: supervisor.client })).data.items)
    .toMatchObject([
      { description: "Replace the padlock", answerLabel: "Lock", assigneeName: "Dana Reyes" },
    ]);
});

test("the assignee closes an action from Home with a note and a photo", async ({
  supervisor: { client },
  employee,
  siteId,
  openApp,
}) => {
  const id = randomUUID();
  const details = { description: "Refit the guard rail", dueOn: "2099-01-01" };
  await createAction({ client, body: { id, siteId, assigneeId: employee.user.id, ...details } });
  const page = await openApp(employee);
  await pressButton(page, /1 action assigned to you/);
  await pressButton(page, "Close action");
  await page.getByLabel("What was done").fill("Rail refitted");
  await takePhoto(page, "Photos");

  await page.getByRole("dialog").getByRole("button", { name: "Close action" }).click();

  await expect(findText(page, "Closed")).toBeVisible();
  expect((await getAction({ client, path: { id } })).data.closingPhotoIds).toHaveLength(1);
});
