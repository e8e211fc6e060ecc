/** Fills in the demo's Site walk form, for the views that follow a filled form. */
import type { Page } from "@playwright/test";

import { buildFillPath } from "./demo-paths";
import type { ScreenBrowser } from "./screen-browser";
import { combineSteps, enterText, clickButton, findToasts, type Step } from "./steps";
import { API_URL } from "../support/stack";

export const SITE_WALK_PATH = buildFillPath("Site walk");

function passCheck(label: RegExp): Step {
  return (page) =>
    page.getByRole("radiogroup", { name: label }).getByRole("radio", { name: "Pass" }).click();
}

export const answerSiteWalk = combineSteps(
  enterText(/^Area walked/, "Level 4, east side"),
  enterText(/^People on site/, "12"),
  clickButton("Next"),
  passCheck(/^Access routes/),
  passCheck(/^Edge protection/),
  clickButton("Check answers"),
);

/** Refuses the first submission and drops every later one, so that none reaches the demo. */
async function blockSubmissions(page: Page) {
  let isFirstRequest = true;
  await page.route(`${API_URL}/submissions`, (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    if (!isFirstRequest) return route.abort();
    isFirstRequest = false;
    return route.fulfill({ status: 403, json: { code: "site_not_assigned" } });
  });
}

/** Leaves one refused and one waiting form in the outbox, for the rest of the page's life. */
export async function queueSiteWalks(browser: ScreenBrowser) {
  await blockSubmissions(browser.page);
  for (let formCount = 0; formCount < 2; formCount++) {
    await browser.navigate(SITE_WALK_PATH);
    await combineSteps(answerSiteWalk, clickButton("Submit"))(browser.page);
    await browser.page.waitForURL(({ pathname }) => !pathname.startsWith("/fill"));
  }
  await findToasts(browser.page).waitFor({ state: "detached" });
}
