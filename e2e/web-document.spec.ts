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

test("text follows the browser's font size, and the layout keeps its sizes", async ({
  openApp,
}) => {
  const page = await openApp(null);
  const session = await page.context().newCDPSession(page);

  await session.send("Page.setFontSizes", { fontSizes: { standard: 32 } });

  const button = page.getByRole("button", { name: "Sign in" });
  await expect(button.getByText("Sign in")).toHaveCSS("font-size", "32px");
  await expect(button).toHaveCSS("padding-left", "16px");
});

test("icons follow a change of theme, and the change back", async ({ openApp }) => {
  const page = await openApp(null);
  const icon = page
    .getByRole("button", { name: /^Language/ })
    .locator("[aria-hidden]")
    .first();

  await page.emulateMedia({ colorScheme: "dark" });
  await expect(icon).toHaveCSS("color", "rgb(165, 190, 255)");
  await page.emulateMedia({ colorScheme: "light" });

  await expect(icon).toHaveCSS("color", "rgb(0, 34, 124)");
});
