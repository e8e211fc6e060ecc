/** Captures each screen of routes.ts in each state of states.ts, and in a new organisation. */
import { captureDisplays, isScreenSelected, PHONE_DISPLAY } from "./displays";
import { SCREEN_ROUTES } from "./routes";
import { ScreenBrowser, type ScreenRoute } from "./screen-browser";
import { STATES } from "./states";
import { signIn, test } from "../support/fixtures";

const SCREENS_WITHOUT_EMPTY_STATE = ["certifications", "admin-route", "drawer"];

function hasEmptyState({ name, path, prepare }: ScreenRoute) {
  return typeof path === "string" && !prepare && !SCREENS_WITHOUT_EMPTY_STATE.includes(name);
}

for (const [stateName, state] of Object.entries(STATES)) {
  for (const [userName, allRoutes] of Object.entries(SCREEN_ROUTES)) {
    const routes = allRoutes.filter(
      (route) => isScreenSelected(route) && state.appliesTo(route, userName),
    );
    if (routes.length === 0) continue;
    test(`${stateName} ${userName}`, async ({ page }) => {
      const browser = new ScreenBrowser(page, stateName !== "loading");
      await state.beforeSignIn?.(page);
      await browser.start(userName);
      await state.afterSignIn?.(browser, userName);
      for (const route of routes) {
        await browser.setDisplay(PHONE_DISPLAY);
        await browser.open(route);
        await state.afterOpen?.(browser, route);
        await captureDisplays(browser, {
          stateName,
          fileName: `${userName}-${route.name}`,
          isPhoneOnly: route.isPhoneOnly,
          beforeCapture: state.beforeCapture,
        });
      }
      await browser.stop();
    });
  }
}

test("empty organisation", async ({ page, admin }) => {
  const browser = new ScreenBrowser(page);
  await browser.start("visitor");
  await signIn(page, admin.user.email);
  const { employee = [], supervisor = [], admin: adminRoutes = [] } = SCREEN_ROUTES;
  const routes = [...employee, ...supervisor, ...adminRoutes];
  for (const route of routes.filter(isScreenSelected).filter(hasEmptyState)) {
    await browser.setDisplay(PHONE_DISPLAY);
    await browser.open(route);
    await captureDisplays(browser, { stateName: "empty", fileName: `admin-${route.name}` });
  }
});
