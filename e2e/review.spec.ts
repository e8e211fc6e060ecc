import { createPublishedForm, submitAnswers } from "~/dev/api-records";
import { rejectSubmission } from "~/lib/api/generated";

import { submitForm } from "./support/fill";
import { expect, findText, pressButton, test as baseTest } from "./support/fixtures";

const test = baseTest.extend<{ submissionId: string }>({
  submissionId: async ({ admin, employee, siteId }, provide) => {
    const form = await createPublishedForm(admin, {
      title: "Gate check",
      fields: [{ key: "notes", type: "text", label: "Notes" }],
    });
    await provide((await submitAnswers(employee, form, { siteId, answers: { notes: "Fine" } })).id);
  },
});

test("a supervisor approves a submission", async ({ supervisor, submissionId, openApp }) => {
  const page = await openApp(supervisor);
  await page.goto(`/submissions/${submissionId}`);

  await pressButton(page, "Approve");

  await expect(findText(page, "Approved")).toBeVisible();
});

test("rejecting needs a reason", async ({ supervisor, submissionId, openApp }) => {
  const page = await openApp(supervisor);
  await page.goto(`/submissions/${submissionId}`);
  await pressButton(page, "Reject");
  const confirmButton = page.getByRole("dialog").getByRole("button", { name: "Reject" });
  await confirmButton.click();
  await expect(findText(page, "Give a reason to reject")).toBeVisible();

  await page.getByLabel("Reason").fill("Add a photo");
  await confirmButton.click();

  await expect(findText(page, "Rejected")).toBeVisible();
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
