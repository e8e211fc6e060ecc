import type { Page } from "@playwright/test";

import {
  createCompany,
  createEmployee,
  createInvite,
  createTrainingRecord,
} from "~/lib/api/generated";

import { expect, findText, generateEmail, pressButton, test } from "./support/fixtures";

async function saveField(page: Page, label: string, value: string) {
  await page.getByRole("dialog").getByLabel(label, { exact: true }).fill(value);
  await pressButton(page, "Save");
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

/** Presses `name`, then the button of the same name in the sheet titled `title`. */
async function confirmAction(page: Page, name: string, title: RegExp) {
  await pressButton(page, name);
  await page.getByRole("dialog", { name: title }).getByRole("button", { name }).click();
}

test("an admin revokes an invite", async ({ admin, openApp }) => {
  const body = { name: "Ana Costa", email: generateEmail(), role: "admin" } as const;
  await createInvite({ client: admin.client, body });
  const page = await openApp(admin);
  await page.goto("/team");
  await page.getByRole("tab", { name: "Invited" }).click();
  await pressButton(page, /Ana Costa/);

  await confirmAction(page, "Revoke", /^Revoke the invite/);

  await expect(findText(page, "No open invites")).toBeVisible();
});

test("an admin adds a contact to a vendor", async ({ admin, openApp }) => {
  const body = { kind: "vendor", name: "Apex" } as const;
  const { id } = (await createCompany({ client: admin.client, body })).data;
  const page = await openApp(admin);
  await page.goto(`/companies/${id}`);
  await pressButton(page, "Add a contact");

  await saveField(page, "Name", "Jo Bell");

  await expect(findText(page, "Jo Bell")).toBeVisible();
});

test("a supervisor corrects a training record", async ({ supervisor, admin, siteId, openApp }) => {
  const { client } = admin;
  const { id } = (await createEmployee({ client, body: { name: "Lee Tran", siteId } })).data;
  const body = { employeeId: id, courseName: "Frist aid", completedOn: "2024-03-01" };
  await createTrainingRecord({ client, body });
  const page = await openApp(supervisor);
  await page.goto(`/roster/${id}`);
  await pressButton(page, /Frist aid/);
  await pressButton(page, "Correct");

  await saveField(page, "Course", "First aid");

  await expect(page.getByRole("button", { name: /aid/ })).toHaveText(/First aid/);
});
