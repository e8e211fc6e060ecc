import { readFile } from "node:fs/promises";

import { createPublishedForm, submitAnswers } from "~/dev/api-records";
import { rejectSubmission, type FormInput } from "~/lib/api/generated";

import { openForm, submitForm } from "./support/fill";
import { expect, findText, pressButton, test as baseTest } from "./support/fixtures";

const GATE_CHECK: FormInput = {
  title: "Gate check",
  fields: [{ key: "notes", type: "text", label: "Notes" }],
};

const test = baseTest.extend<{ submissionId: string }>({
  submissionId: async ({ admin, employee, siteId }, provide) => {
    const form = await createPublishedForm(admin, GATE_CHECK);
    await provide((await submitAnswers(employee, form, { siteId, answers: { notes: "Fine" } })).id);
  },
});

test("a supervisor approves a submission", async ({ supervisor, submissionId, openApp }) => {
  const page = await openApp(supervisor);
  await page.goto(`/submissions/${submissionId}`);

  await pressButton(page, "Approve");

  await expect(findText(page, "Approved")).toBeVisible();
});

test("acceptance 5: rejecting needs a reason, and the submitter gets a push", async ({
  supervisor,
  employee,
  submissionId,
  openApp,
}) => {
  const employeePage = await openApp(employee);
  const page = await openApp(supervisor);
  await page.goto(`/submissions/${submissionId}`);
  await pressButton(page, "Reject");
  const confirmButton = page.getByRole("dialog").getByRole("button", { name: "Reject" });
  await confirmButton.click();
  await expect(findText(page, "Give a reason to reject")).toBeVisible();

  await page.getByLabel("Reason").fill("Add a photo");
  await confirmButton.click();

  await expect(findText(page, "Rejected")).toBeVisible();
  await expect
    .poll(() => employeePage.evaluate("globalThis.pushFake.sends"))
    .toEqual([
      {
        userId: employee.user.id,
        title: "Dana Reyes rejected Gate check",
        target: expect.objectContaining({ type: "submission", id: submissionId }),
      },
    ]);
});

test("a submission appears in another browser without a reload", async ({
  admin,
  supervisor,
  employee,
  openApp,
}) => {
  await createPublishedForm(admin, GATE_CHECK);
  const officePage = await openApp(supervisor, "wide");
  await officePage.goto("/forms?tab=review");
  await expect(findText(officePage, "Nothing to review")).toBeVisible();
  const page = await openApp(employee);
  await openForm(page, "Gate check");
  await page.getByLabel("Notes").fill("Locked");

  await submitForm(page);

  await expect(officePage.getByRole("button", { name: /Gate check.*Sam Okafor/ })).toBeVisible();
});

test("a submission is saved as a PDF", async ({ supervisor, submissionId, openApp }) => {
  const page = await openApp(supervisor);
  await page.goto(`/submissions/${submissionId}`);
  const download = page.waitForEvent("download");

  await pressButton(page, "Save or share as PDF");

  expect(await readFile(await (await download).path(), "latin1")).toMatch(/^%PDF/);
});

test("a rejected submission is edited and resent", async ({
  supervisor,
  employee,
  submissionId,
  openApp,
}) => {
  const body = { revision: 1, reason: "Say more" };
  await rejectSubmission({ client: supervisor.client, path: { id: submissionId }, body });
  const page = await openApp(employee);
  await page.goto(`/submissions/${submissionId}`);
  await pressButton(page, "Edit and resend");
  await page.getByLabel("Notes").fill("Fine, and locked");

  await submitForm(page);

  await expect(page.getByRole("button", { name: /Gate check.*Submitted/ })).toBeVisible();
});
