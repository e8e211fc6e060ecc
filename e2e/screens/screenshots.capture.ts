/**
 * `npm run screenshots` writes .cache/screenshots/<state>/<display>/<user>-<screen>.png.
 * `-- --grep "filled admin"` selects states and users, and DISPLAYS=390,dark-390 selects displays.
 */
import type { Page, Route } from "@playwright/test";

import { SCREEN_ROUTES, type ScreenRoute } from "./routes";
import { ScreenBrowser, type Display } from "./screen-browser";
import { signIn, test } from "../support/fixtures";
import { API_URL } from "../support/stack";

const OUTPUT_DIRECTORY = ".cache/screenshots";
const HIDE_DEV_OVERLAY = ".__expo_fast_refresh { display: none !important }";
const NON_ADMIN_SCREENS = ["certifications", "admin-route"];
const DISPLAYS: Record<string, Display & { hasLargeText?: boolean }> = {
  "320": { width: 320, height: 640, colorScheme: "light" },
  "390": { width: 390, height: 844, colorScheme: "light" },
  "1440": { width: 1440, height: 900, colorScheme: "light" },
  "dark-390": { width: 390, height: 844, colorScheme: "dark" },
  "dark-1440": { width: 1440, height: 900, colorScheme: "dark" },
  "large-text-390": { width: 390, height: 844, colorScheme: "light", hasLargeText: true },
};
const displayNames = process.env.DISPLAYS?.split(",") ?? Object.keys(DISPLAYS);

/**
 * Doubles text and nothing else, as a phone's font setting does. Icons keep their size.
 * It ignores `maxFontSizeMultiplier`, so titles and counts come out larger than on a phone.
 */
function doubleTextSize() {
  const elements = document.querySelectorAll<HTMLElement>("[class*=font-inter]");
  const sizes = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return `font-size: calc(2 * ${fontSize}); line-height: calc(2 * ${lineHeight});`;
  });
  const style = Object.assign(document.createElement("style"), { id: "large-text" });
  style.textContent = sizes.map((size, index) => `[data-size="${index}"] {${size}}`).join("");
  elements.forEach((element, index) => (element.dataset.size = String(index)));
  document.body.append(style);
}

async function captureDisplays(browser: ScreenBrowser, stateName: string, fileName: string) {
  const { page } = browser;
  for (const name of displayNames) {
    const { hasLargeText, ...display } = DISPLAYS[name]!;
    await browser.setDisplay(display);
    if (hasLargeText) await page.evaluate(doubleTextSize);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${stateName}/${name}/${fileName}.png`,
      style: HIDE_DEV_OVERLAY,
    });
    await page.evaluate(() => document.getElementById("large-text")?.remove());
  }
}

/** Intercepts every API request except those that sign in. */
function interceptApi(handleRequest: (route: Route) => unknown) {
  return (page: Page) =>
    page.route(
      ({ origin, pathname }) => origin === API_URL && !pathname.startsWith("/auth/"),
      handleRequest,
    );
}

const failRequests = (status: number) =>
  interceptApi((route) => route.fulfill({ status, json: {} }));
const loadsData = ({ openView }: ScreenRoute, user: string) => user !== "visitor" && !openView;

interface ScreenState {
  appliesTo: (route: ScreenRoute, userName: string) => boolean;
  beforeSignIn?: (page: Page) => Promise<unknown>;
  afterSignIn?: (page: Page) => Promise<unknown>;
  afterOpen?: (browser: ScreenBrowser, route: ScreenRoute) => Promise<unknown>;
}

const STATES: Record<string, ScreenState> = {
  filled: { appliesTo: () => true },
  loading: { appliesTo: loadsData, beforeSignIn: interceptApi(() => undefined) },
  error: { appliesTo: loadsData, beforeSignIn: failRequests(500) },
  "not-permitted": { appliesTo: loadsData, beforeSignIn: failRequests(403) },
  "not-found": {
    appliesTo: (route, user) => loadsData(route, user) && typeof route.path !== "string",
    beforeSignIn: failRequests(404),
  },
  offline: { appliesTo: loadsData, afterSignIn: (page) => page.context().setOffline(true) },
  "no-results": {
    appliesTo: ({ hasSearch }) => Boolean(hasSearch),
    async afterOpen({ page }) {
      await page.getByRole("searchbox").fill("zzzz");
      await page.getByRole("heading", { name: "No matches" }).waitFor();
    },
  },
  "field-errors": {
    appliesTo: ({ formButtons }) => Boolean(formButtons),
    afterOpen: (browser, route) => browser.submitEmptyForm(route),
  },
};

for (const [stateName, state] of Object.entries(STATES)) {
  for (const [userName, allRoutes] of Object.entries(SCREEN_ROUTES)) {
    const routes = allRoutes.filter((route) => state.appliesTo(route, userName));
    if (routes.length === 0) continue;
    test(`${stateName} ${userName}`, async ({ page }) => {
      const browser = new ScreenBrowser(page, stateName !== "loading");
      await state.beforeSignIn?.(page);
      await browser.start(userName);
      await state.afterSignIn?.(page);
      for (const route of routes) {
        await browser.open(route);
        await state.afterOpen?.(browser, route);
        await captureDisplays(browser, stateName, `${userName}-${route.name}`);
      }
    });
  }
}

test("empty organisation", async ({ page, admin }) => {
  const browser = new ScreenBrowser(page);
  await browser.start("visitor");
  await signIn(page, admin.user.email);
  const { employee = [], supervisor = [], admin: adminRoutes = [] } = SCREEN_ROUTES;
  for (const route of [...employee, ...supervisor, ...adminRoutes]) {
    if (typeof route.path !== "string" || NON_ADMIN_SCREENS.includes(route.name)) continue;
    await browser.open(route);
    await captureDisplays(browser, "empty", `admin-${route.name}`);
  }
});
