import type { Page } from "@playwright/test";
import { subDays } from "date-fns";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { createPublishedForm, submitAnswers } from "~/dev/api-records";
import { PYTHON } from "~/dev/environment";

import { expect, findText, pressButton, test as baseTest } from "./support/fixtures";

const PARSE_CSV = `import csv, json, sys
print(json.dumps(list(csv.DictReader(open(sys.argv[1], encoding="utf-8-sig", newline="")))))`;
const NOTES_BY_AGE_IN_DAYS = {
  1: 'Hinge "loose",\nlatch bent',
  2: "José and 李",
  3: "Fine",
  20: "Old",
};

const test = baseTest.extend<{ formId: string }>({
  formId: async ({ admin, employee, siteId }, provide) => {
    const form = await createPublishedForm(admin, {
      title: "Gate check",
      fields: [{ key: "notes", type: "text", label: "Notes", multiline: true }],
    });
    for (const [dayCount, notes] of Object.entries(NOTES_BY_AGE_IN_DAYS)) {
      const submittedAt = subDays(new Date(), Number(dayCount)).toISOString();
      await submitAnswers(employee, form, { siteId, submittedAt, answers: { notes } });
    }
    await provide(form.id);
  },
});

async function startReport(page: Page) {
  await page.goto("/reports");
  await pressButton(page, "New report");
  await page.getByRole("button", { name: "Gate check", exact: true }).click();
  await expect(findText(page, "4 rows")).toBeVisible();
}

async function downloadFile(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent("download"), startDownload()]);
  return download.path();
}

test("acceptance 10: the CSV has the table's row count", async ({ admin, formId: _, openApp }) => {
  const page = await openApp(admin, "wide");
  await startReport(page);
  await pressButton(page, "Last 30 days");
  await pressButton(page, "Last 7 days");
  await expect(findText(page, "3 rows")).toBeVisible();
  await pressButton(page, "Export");

  const path = await downloadFile(page, () =>
    page.getByRole("dialog").getByRole("button", { name: "Export" }).click(),
  );

  const rows = JSON.parse(execFileSync(PYTHON, ["-c", PARSE_CSV, path], { encoding: "utf8" }));
  expect(rows.map((row) => row.Notes)).toEqual([
    'Hinge "loose",\nlatch bent',
    "José and 李",
    "Fine",
  ]);
});

test("a supervisor opens a row of a filtered report that an admin shared", async ({
  admin,
  supervisor,
  formId: _,
  openApp,
}) => {
  const adminPage = await openApp(admin, "wide");
  await startReport(adminPage);
  await pressButton(adminPage, "Add filter");
  await pressButton(adminPage, "Column: Choose");
  await adminPage.getByRole("radio", { name: "Notes" }).click();
  await adminPage.getByRole("textbox", { name: "Value" }).fill("latch");
  await pressButton(adminPage, "Apply");
  await pressButton(adminPage, "Save report");
  await adminPage.getByRole("textbox", { name: "Name" }).fill("Bent latches");
  await adminPage.getByRole("switch", { name: "Share with supervisors" }).click();
  await pressButton(adminPage, "Save");
  await expect(adminPage.getByRole("heading", { name: "Bent latches" })).toBeVisible();

  const page = await openApp(supervisor);
  await page.goto("/reports");
  await page.getByRole("tab", { name: "Saved reports" }).click();
  await pressButton(page, /Bent latches/);
  await expect(findText(page, "1 row")).toBeVisible();
  await pressButton(page, /latch bent/);

  await expect(page).toHaveURL(/\/submissions\//);
});

test("the worker builds an audit archive", async ({ supervisor, formId: _, openApp }) => {
  const page = await openApp(supervisor);
  await page.goto("/reports/archives");
  await pressButton(page, "New archive");
  await page.getByRole("button", { name: "Site: Riverside Tower" }).waitFor();
  await pressButton(page, "Build archive");

  const path = await downloadFile(page, () => pressButton(page, "Download ZIP"));

  const pdfNames = readFileSync(path, "latin1").match(/submissions\/[\w -]+\.pdf/g);
  expect(new Set(pdfNames).size).toBe(4);
});
