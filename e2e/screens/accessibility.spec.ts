import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import { PHONE_DISPLAY, WIDE_DISPLAY } from "./displays";
import { SCREEN_ROUTES } from "./routes";
import { ScreenBrowser, type Display } from "./screen-browser";

const DISPLAYS = { phone: PHONE_DISPLAY, wide: WIDE_DISPLAY };

async function listViolations(page: Page, colorScheme: Display["colorScheme"]) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({
    resultTypes: ["violations"],
    // The only frame is the browser's own PDF viewer.
    iframes: false,
  });
  // The screen behind a sheet has a route of its own.
  if (await page.getByRole("dialog").count()) axe.include("[role=dialog]");
  // The themes differ in colour only, so the other rules run once.
  if (colorScheme === "dark") axe.withRules("color-contrast");
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0]?.html}`);
}

for (const [userName, routes] of Object.entries(SCREEN_ROUTES)) {
  for (const [displayName, display] of Object.entries(DISPLAYS)) {
    test(`axe finds nothing serious on the ${userName}'s ${displayName} screens`, async ({
      page,
    }) => {
      test.slow();
      const browser = new ScreenBrowser(page);
      await page.setViewportSize({ width: display.width, height: display.height });
      await browser.start(userName);
      const findings: string[] = [];

      async function checkBothThemes(viewName: string) {
        for (const colorScheme of ["dark", "light"] as const) {
          await browser.setDisplay({ ...display, colorScheme });
          const violations = await listViolations(page, colorScheme);
          findings.push(...violations.map((text) => `${viewName}, ${colorScheme}: ${text}`));
        }
      }

      for (const route of routes) {
        if (route.isPhoneOnly && display !== PHONE_DISPLAY) continue;
        await browser.open(route);
        await checkBothThemes(route.name);
        if (!route.formButtons) continue;
        await browser.submitEmptyForm(route);
        await checkBothThemes(`${route.name} with field errors`);
      }
      await browser.stop();

      expect(findings).toEqual([]);
    });
  }
}
