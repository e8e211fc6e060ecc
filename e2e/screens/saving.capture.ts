/** Captures each flow of save-flows.ts while its write is held open, and again after it. */
import type { Page } from "@playwright/test";

import { holdWrites } from "./api-interception";
import { captureDisplays, isScreenSelected, PHONE_DISPLAY } from "./displays";
import { SAVE_FLOWS } from "./save-flows";
import { ScreenBrowser } from "./screen-browser";
import { clickButton, findToasts } from "./steps";
import { signIn, test } from "../support/fixtures";

/** Runs in the page. Keeps toasts on screen, and held requests from timing out. */
function dropLongTimers() {
  const MIN_DROPPED_DELAY_MS = 2000;
  const startTimer = window.setTimeout;
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delay = 0, ...parameters: unknown[]) =>
      delay < MIN_DROPPED_DELAY_MS ? startTimer(handler, delay, ...parameters) : 0,
  });
}

/** A toast is animated by script, which `waitUntilSettled` cannot observe. */
async function waitForToastAnimation({ page }: { page: Page }) {
  const toasts = await findToasts(page).elementHandles();
  await Promise.all(toasts.map((toast) => toast.waitForElementState("stable")));
}

for (const flow of SAVE_FLOWS.filter(isScreenSelected)) {
  // Each flow has its own organisation, so that its write leaves the demo unchanged.
  test(`saving success ${flow.name}`, async ({ page, admin, siteId, employee }) => {
    const browser = new ScreenBrowser(page);
    const { path, user = admin } = await flow.arrange({ admin, siteId, employee });
    const fileName = `${user?.user.role ?? "visitor"}-${flow.name}`;
    const options = { fileName, beforeCapture: waitForToastAnimation };
    await browser.start("visitor");
    await browser.setDisplay(PHONE_DISPLAY);
    if (user) await signIn(page, user.user.email);
    await browser.navigate(path);
    for (const step of flow.steps) await step(page);
    await browser.waitUntilSettled();

    await page.evaluate(dropLongTimers);
    const writes = await holdWrites(page);
    await clickButton(flow.saveButton)(page);
    await writes.waitForFirst();
    await captureDisplays(new ScreenBrowser(page, false), { ...options, stateName: "saving" });

    await writes.release();
    await browser.waitUntilSettled();
    await captureDisplays(browser, { ...options, stateName: "success" });
  });
}
