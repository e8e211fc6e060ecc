import { expect, findText, pressButton, test } from "./support/fixtures";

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
  await page.getByRole("radio", { name: "Photo" }).click();
  await page.getByLabel("Label").fill("Gate");
  await page.getByRole("switch", { name: "Required" }).click();
  await pressButton(page, "Save");
  await expect(findText(page, "Photo · Required")).toBeVisible();

  await pressButton(page, "Publish version 1");

  await expect(findText(page, "Version 1 is live")).toBeVisible();
  await page.getByRole("link", { name: "Forms", exact: true }).click();
  await expect(page.getByRole("button", { name: "Site: North Yard" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Gate check" })).toBeVisible();
});
