/**
 * `npm run screenshots` writes .cache/screenshots/<state>/<display>/<user>-<screen>.png.
 * `-- --grep "filled admin"` selects states and users, DISPLAYS=390,dark-390 selects displays, and
 * SCREENS=home,sync selects screens.
 */
import type { Page } from "@playwright/test";

import { failRequests, interceptApi, lengthenText, repeatRows } from "./api-interception";
import { SCREEN_ROUTES, type ScreenRoute } from "./routes";
import { ScreenBrowser, type Display } from "./screen-browser";
import { pressButton, signIn, test } from "../support/fixtures";

const OUTPUT_DIRECTORY = ".cache/screenshots";
const HIDE_DEV_OVERLAY = ".__expo_fast_refresh { display: none !important }";
const NON_ADMIN_SCREENS = ["certifications", "admin-route"];
const DISPLAYS: Record<string, Display> = {
  "320": { width: 320, height: 640, colorScheme: "light" },
  "390": { width: 390, height: 844, colorScheme: "light" },
  "tall-390": { width: 390, height: 2000, colorScheme: "light" },
  "1440": { width: 1440, height: 900, colorScheme: "light" },
  "dark-390": { width: 390, height: 844, colorScheme: "dark" },
  "dark-1440": { width: 1440, height: 900, colorScheme: "dark" },
  "large-text-390": { width: 390, height: 844, colorScheme: "light", fontScale: 2 },
};
const displayNames = process.env.DISPLAYS?.split(",") ?? Object.keys(DISPLAYS);
const screenNames = process.env.SCREENS?.split(",");

async function captureDisplays(browser: ScreenBrowser, stateName: string, fileName: string) {
  const { page } = browser;
  for (const name of displayNames) {
    await browser.setDisplay(DISPLAYS[name]!);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${stateName}/${name}/${fileName}.png`,
      style: HIDE_DEV_OVERLAY,
    });
  }
}

function scrollToEnd() {
  for (const element of document.querySelectorAll("[role=main] *"))
    if (getComputedStyle(element).overflowY === "auto") element.scrollTop = element.scrollHeight;
}

async function chooseSpanish(browser: ScreenBrowser, userName: string) {
  await browser.open({ name: "language", path: userName === "visitor" ? "/sign-in" : "/settings" });
  await pressButton(browser.page, /^Language/);
  await browser.page.getByRole("radio", { name: "Español" }).click();
}

const isSelected = ({ name }: ScreenRoute) => screenNames?.includes(name) ?? true;
const loadsData = ({ openView }: ScreenRoute, user: string) => user !== "visitor" && !openView;

interface ScreenState {
  appliesTo: (route: ScreenRoute, userName: string) => boolean;
  beforeSignIn?: (page: Page) => Promise<unknown>;
  afterSignIn?: (browser: ScreenBrowser, userName: string) => Promise<unknown>;
  afterOpen?: (browser: ScreenBrowser, route: ScreenRoute) => Promise<unknown>;
}

const STATES: Record<string, ScreenState> = {
  filled: { appliesTo: () => true },
  spanish: { appliesTo: ({ openView }) => !openView, afterSignIn: chooseSpanish },
  "long-text": { appliesTo: (_, user) => user !== "visitor", beforeSignIn: lengthenText },
  "many-rows": {
    appliesTo: loadsData,
    beforeSignIn: repeatRows,
    afterOpen: ({ page }) => page.evaluate(scrollToEnd),
  },
  loading: { appliesTo: loadsData, beforeSignIn: interceptApi(() => undefined) },
  error: { appliesTo: loadsData, beforeSignIn: failRequests(500) },
  "not-permitted": { appliesTo: loadsData, beforeSignIn: failRequests(403) },
  "not-found": {
    appliesTo: (route, user) => loadsData(route, user) && typeof route.path !== "string",
    beforeSignIn: failRequests(404),
  },
  offline: { appliesTo: loadsData, afterSignIn: ({ page }) => page.context().setOffline(true) },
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
    const routes = allRoutes.filter(
      (route) => isSelected(route) && state.appliesTo(route, userName),
    );
    if (routes.length === 0) continue;
    test(`${stateName} ${userName}`, async ({ page }) => {
      const browser = new ScreenBrowser(page, stateName !== "loading");
      await state.beforeSignIn?.(page);
      await browser.start(userName);
      await state.afterSignIn?.(browser, userName);
      for (const route of routes) {
        await browser.open(route);
        await state.afterOpen?.(browser, route);
        await captureDisplays(browser, stateName, `${userName}-${route.name}`);
      }
      await page.unrouteAll({ behavior: "ignoreErrors" });
    });
  }
}

test("empty organisation", async ({ page, admin }) => {
  const browser = new ScreenBrowser(page);
  await browser.start("visitor");
  await signIn(page, admin.user.email);
  const { employee = [], supervisor = [], admin: adminRoutes = [] } = SCREEN_ROUTES;
  for (const route of [...employee, ...supervisor, ...adminRoutes].filter(isSelected)) {
    if (typeof route.path !== "string" || NON_ADMIN_SCREENS.includes(route.name)) continue;
    await browser.open(route);
    await captureDisplays(browser, "empty", `admin-${route.name}`);
  }
});
