/** The states in which the demo's screens are captured. save-flows.ts has saving and success. */
import { expect, type Page } from "@playwright/test";

import { failRequests, interceptApi, lengthenText, repeatRows } from "./api-interception";
import type { ScreenBrowser, ScreenRoute } from "./screen-browser";
import { combineSteps, clickButton, selectOption } from "./steps";

interface ScreenState {
  appliesTo: (route: ScreenRoute, userName: string) => boolean;
  beforeSignIn?: (page: Page) => Promise<unknown>;
  afterSignIn?: (browser: ScreenBrowser, userName: string) => Promise<unknown>;
  afterOpen?: (browser: ScreenBrowser, route: ScreenRoute) => Promise<unknown>;
  beforeCapture?: (browser: ScreenBrowser) => Promise<unknown>;
}

/** Runs in the page. Returns the number of elements that were not yet at their end. */
function scrollElementsToEnd() {
  return [...document.querySelectorAll("[role=main] *")].filter((element) => {
    if (getComputedStyle(element).overflowY !== "auto") return false;
    const previousTop = element.scrollTop;
    element.scrollTop = element.scrollHeight;
    return element.scrollTop !== previousTop;
  }).length;
}

/** A virtualised list grows as it measures its rows, so one scroll does not reach its end. */
async function scrollToEnd(browser: ScreenBrowser) {
  await expect(async () => {
    await browser.waitUntilSettled();
    expect(await browser.page.evaluate(scrollElementsToEnd)).toBe(0);
  }).toPass({ intervals: [100], timeout: 30_000 });
}

async function chooseSpanish(browser: ScreenBrowser, userName: string) {
  await browser.navigate(userName === "visitor" ? "/sign-in" : "/settings");
  await combineSteps(clickButton(/^Language/), selectOption("Español"))(browser.page);
}

function hasRemoteData({ openView, prepare }: ScreenRoute, userName: string) {
  return userName !== "visitor" && !openView && !prepare;
}

export const STATES: Record<string, ScreenState> = {
  filled: { appliesTo: () => true },
  spanish: { appliesTo: () => true, afterSignIn: chooseSpanish },
  "long-text": { appliesTo: (_, userName) => userName !== "visitor", beforeSignIn: lengthenText },
  "many-rows": { appliesTo: hasRemoteData, beforeSignIn: repeatRows, beforeCapture: scrollToEnd },
  loading: { appliesTo: hasRemoteData, beforeSignIn: interceptApi(() => undefined) },
  error: { appliesTo: hasRemoteData, beforeSignIn: failRequests(500) },
  "not-permitted": { appliesTo: hasRemoteData, beforeSignIn: failRequests(403) },
  "not-found": {
    appliesTo: (route, userName) =>
      hasRemoteData(route, userName) && typeof route.path !== "string",
    beforeSignIn: failRequests(404),
  },
  offline: { appliesTo: hasRemoteData, afterSignIn: ({ page }) => page.context().setOffline(true) },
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
