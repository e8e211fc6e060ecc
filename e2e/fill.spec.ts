import { createPublishedForm } from "~/dev/api-records";
import type { FormInput } from "~/lib/api/generated";

import { openForm, submitForm, takePhoto } from "./support/fill";
import { expect, findText, pressButton, test } from "./support/fixtures";

const SYNC_DEADLINE_MS = 60_000;
const FORM: FormInput = {
  title: "Gate check",
  fields: [
    { key: "notes", type: "text", label: "Notes", required: true },
    { key: "hours", type: "number", label: "Hours", min: 0 },
    { key: "date", type: "date", label: "Date" },
    { key: "lock", type: "choice", label: "Lock", options: ["Pass", "Fail"] },
    { key: "closed", type: "checkbox", label: "Gate closed" },
    { key: "photos", type: "photo", label: "Gate" },
  ],
};

test.beforeEach(({ admin }) => createPublishedForm(admin, FORM));

test("acceptance 2: a form filled offline is queued, then reaches the supervisor", async ({
  employee,
  supervisor,
  openApp,
}) => {
  const phone = await openApp(employee);
  await expect(findText(phone, "1 available")).toBeVisible();
  await phone.context().setOffline(true);
  await openForm(phone, "Gate check");
  await phone.getByLabel("Notes").fill("Hinge is loose");
  await phone.getByLabel("Hours").fill("1,5");
  await pressButton(phone, "Date: Choose a date");
  await pressButton(phone, "Today");
  await phone.getByRole("radio", { name: "Pass" }).click();
  await phone.getByRole("checkbox", { name: "Gate closed" }).click();
  await takePhoto(phone, "Gate");
  await submitForm(phone);
  await expect(findText(phone, "Queued")).toBeVisible();

  await phone.context().setOffline(false);

  await expect(phone.getByRole("button", { name: /Gate check.*Submitted/ })).toBeVisible({
    timeout: SYNC_DEADLINE_MS,
  });
  const office = await openApp(supervisor, "wide");
  await office.goto("/forms?tab=submissions");
  await office.getByRole("button", { name: /Gate check.*Submitted/ }).click();
  await expect(findText(office, "Hinge is loose")).toBeVisible();
  await expect(findText(office, "1.5")).toBeVisible();
  const photo = office.locator('img[alt="Photo 1"]');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test("acceptance 3: an empty required field blocks Submit and is highlighted", async ({
  employee,
  openApp,
}) => {
  const page = await openApp(employee);
  await openForm(page, "Gate check");

  await submitForm(page);

  await expect(page.getByLabel("Notes")).toHaveAttribute("aria-invalid", "true");
  await expect(findText(page, "Answer this question")).toBeVisible();
});

test("a draft survives a reload", async ({ employee, openApp }) => {
  const page = await openApp(employee);
  await openForm(page, "Gate check");
  await page.getByLabel("Notes").fill("Half done");
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("Half done"));

  await page.reload();

  await expect(page.getByLabel("Notes")).toHaveValue("Half done");
});
