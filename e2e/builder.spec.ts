import type { Page } from "@playwright/test";

import { createPublishedForm } from "~/dev/api-records";
import { getForm, listSubmissions, publishForm, updateForm } from "~/lib/api/generated";

import { openForm, submitForm } from "./support/fill";
import { expect, findText, pressButton, test } from "./support/fixtures";

const NOTES_FIELD = { key: "notes", type: "text", label: "Notes", required: true } as const;

async function chooseOption(page: Page, label: string, option: string) {
  await page.getByRole("button", { name: `${label}:` }).click();
  await page.getByRole("radio", { name: option, exact: true }).click();
}

test("acceptance 1: a form published for a new site appears in its Forms list", async ({
  admin,
  openApp,
}) => {
  const page = await openApp(admin, "wide");
  await page.getByRole("button", { name: "Add a site" }).click();
  await page.getByRole("button", { name: "Add a site", exact: true }).first().click();
  await page.getByLabel("Site name").fill("North Yard");
  await pressButton(page, "Save");
  await page.getByRole("link", { name: "Form builder" }).click();
  await page.getByRole("button", { name: "New form" }).first().click();
  await page.getByLabel("Title").fill("Gate check");
  await pressButton(page, "Create");
  await pressButton(page, "Add field");
  await page.getByRole("button", { name: "Photo", exact: true }).click();
  await page.getByLabel("Label", { exact: true }).fill("Gate");
  await page.getByRole("switch", { name: "Required" }).click();
  await expect(findText(page, "Photo · required")).toBeVisible();

  await pressButton(page, "Publish version 1");

  await expect(findText(page, "Version 1 is live")).toBeVisible();
  await page.getByRole("link", { name: "Forms", exact: true }).click();
  await expect(page.getByRole("button", { name: "Site: North Yard" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Gate check" })).toBeVisible();
});

test("a pasted checklist with a condition is published, scheduled and completed", async ({
  admin,
  employee,
  openApp,
}) => {
  const office = await openApp(admin, "wide");
  await office.getByRole("link", { name: "Form builder", exact: true }).click();
  await pressButton(office, "New form");
  await office.getByLabel("Title").fill("Ladder check");
  await pressButton(office, "Create");
  await pressButton(office, "Paste a list");
  await office.getByLabel("Questions").fill("1.\tRungs are sound\n• Feet have grips\n");
  await pressButton(office, "Add 2 fields");
  await pressButton(office, "Add field");
  await pressButton(office, "Text");
  await office.getByLabel("Label", { exact: true }).fill("What is wrong?");
  await office.getByRole("switch", { name: "Show only when" }).click();
  await expect(findText(office, "Text · when “Feet have grips” is Fail")).toBeVisible();
  await pressButton(office, "Publish version 1");
  await office.getByRole("tab", { name: "Schedule" }).click();
  await pressButton(office, "Schedule this form");
  await chooseOption(office, "Role", "Employees");
  // A one-off stays due past midnight, so the test does not depend on the time of day.
  await chooseOption(office, "How often", "Once");
  await pressButton(office, "Save");
  await expect(findText(office, "Running")).toBeVisible();

  const phone = await openApp(employee);
  await phone.getByRole("button", { name: /^Ladder check Due/ }).click();
  await phone.getByRole("radio", { name: "Pass" }).first().click();
  await expect(phone.getByLabel("What is wrong?")).toBeHidden();
  await phone.getByRole("radio", { name: "Fail" }).last().click();
  await phone.getByLabel("What is wrong?").fill("One grip is missing");
  await submitForm(phone);

  await office.getByRole("link", { name: "Schedules", exact: true }).click();
  await expect(
    office.getByRole("button", { name: /^Ladder check Sam Okafor.*Done/ }),
  ).toBeVisible();
  await pressButton(phone, "Back");
  await expect(phone.getByRole("heading", { name: /^Good / })).toBeVisible();
  await expect(phone.getByRole("heading", { name: "Due", exact: true })).toBeHidden();
});

test("a draft of version 1 submits after version 2 is published", async ({
  admin,
  employee,
  openApp,
}) => {
  const { client } = admin;
  const { id } = await createPublishedForm(admin, { title: "Gate check", fields: [NOTES_FIELD] });
  const page = await openApp(employee);
  await openForm(page, "Gate check");
  await page.getByLabel("Notes").fill("Padlock replaced");
  const draftUrl = page.url();
  await pressButton(page, "Save draft");
  await expect(page).not.toHaveURL(draftUrl);
  const fields = [{ ...NOTES_FIELD, key: "lockNumber", label: "Lock number" }];
  await updateForm({ client, path: { id }, body: { title: "Gate check", fields } });
  await publishForm({ client, path: { id } });

  await page.goto(draftUrl);
  await submitForm(page);

  await expect
    .poll(async () => (await listSubmissions({ client })).data.items)
    .toMatchObject([{ status: "submitted", templateVersion: 1 }]);
});

test("dragging a field by its handle saves the new order", async ({ admin, openApp }) => {
  const fields = ["First", "Second", "Third"].map((label) => ({
    ...NOTES_FIELD,
    key: label,
    label,
  }));
  const { id } = await createPublishedForm(admin, { title: "Gate check", fields });
  const page = await openApp(admin, "wide");
  await page.goto(`/builder/${id}`);
  const lastHandle = page.getByTestId("drag-handle:Third");
  await lastHandle.hover();
  const target = await lastHandle.boundingBox();
  if (!target) throw new Error("the last drag handle has no bounding box");

  // The list ignores a press that comes before it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await page.getByTestId("drag-handle:First").hover();
    await page.mouse.down();
    await expect(async () => {
      await page.mouse.move(target.x + 20, target.y, { steps: 10 });
      await page.mouse.move(target.x + 20, target.y + 40, { steps: 10 });
      expect((await lastHandle.boundingBox())?.y).toBeLessThan(target.y - 30);
    }).toPass({ timeout: 10_000 });
  }).toPass();
  await page.mouse.up();

  await expect
    .poll(async () => (await getForm({ client: admin.client, path: { id } })).data.fields)
    .toMatchObject([{ key: "Second" }, { key: "Third" }, { key: "First" }]);
});
