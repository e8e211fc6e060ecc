import { expect, test } from "./support/fixtures";

test("the tab's title follows the screen, also after going back", async ({ employee, openApp }) => {
  const page = await openApp(employee, "wide");
  await page.getByRole("link", { name: "Documents", exact: true }).click();
  await expect(page).toHaveTitle("Documents · Crewmark");

  await page.goBack();

  await expect(page).toHaveTitle("Home · Crewmark");
});

test("every font loads at start, before a screen needs it offline", async ({ openApp }) => {
  const page = await openApp(null);

  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(Array(5).fill("loaded"));
});
