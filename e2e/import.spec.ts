import type { Page } from "@playwright/test";

import { listEmployees } from "~/lib/api/generated";

import { chooseFile } from "./support/files";
import { expect, findText, pressButton, test } from "./support/fixtures";

async function openEmployeeImport(page: Page, content: string) {
  await page.goto("/import?kind=employees");
  const file = { name: "crew.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
  await chooseFile(page, "Choose a file", file);
}

test("an admin matches a column, answers the date question and imports", async ({
  admin,
  siteId: _siteId,
  openApp,
}) => {
  const page = await openApp(admin, "wide");
  await openEmployeeImport(page, "Who;Site;Hired\nInés Muñoz;riverside tower;03/04/2020\n");
  await pressButton(page, "Name: Choose");
  await page.getByRole("radio", { name: "Who" }).click();
  await pressButton(page, "Date order: Choose");
  await page.getByRole("radio", { name: "Day first" }).click();

  await pressButton(page, "Import 1 row");

  await expect(findText(page, "Imported: 1 added, 0 updated")).toBeVisible();
  const { data } = await listEmployees({ client: admin.client });
  expect(data.items).toMatchObject([{ name: "Inés Muñoz", hiredOn: "2020-04-03" }]);
});

test("a problem is shown by row and blocks the import", async ({ admin, openApp }) => {
  const page = await openApp(admin);

  await openEmployeeImport(page, "Name,Site\nBo Lind,Harbor\n");

  await expect(findText(page, "Row 2 · Site")).toBeVisible();
  await expect(page.getByRole("button", { name: "Import", exact: true })).toBeDisabled();
});

test("adding an unknown site from the preview unblocks the import", async ({ admin, openApp }) => {
  const page = await openApp(admin);
  await openEmployeeImport(page, "Name,Site\nBo Lind,Harbor\nAna Costa,Harbor\n");
  await pressButton(page, "Add “Harbor” as a site");

  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: "Import 2 rows" })).toBeEnabled();
});
