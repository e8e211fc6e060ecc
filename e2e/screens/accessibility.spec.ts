import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import { SCREEN_ROUTES } from "./routes";
import { ScreenBrowser, type Display } from "./screen-browser";

const VIEWPORTS = { phone: { width: 390, height: 844 }, wide: { width: 1440, height: 900 } };

async function listViolations(page: Page, colorScheme: Display["colorScheme"]) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({
    resultTypes: ["violations"],
    // The only frame is the browser's own PDF viewer.
    iframes: false,
  });
  // The themes differ in colour only, so the other rules run once.
  if (colorScheme === "dark") axe.withRules("color-contrast");
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0]?.html}`);
}

for (const [userName, routes] of Object.entries(SCREEN_ROUTES)) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    test(`axe finds nothing serious on the ${userName}'s ${viewportName} screens`, async ({
      page,
    }) => {
      test.slow();
      const browser = new ScreenBrowser(page);
      await page.setViewportSize(viewport);
      await browser.start(userName);
      const findings: string[] = [];

      async function checkBothThemes(viewName: string) {
        for (const colorScheme of ["dark", "light"] as const) {
          await browser.setDisplay({ ...viewport, colorScheme });
          const violations = await listViolations(page, colorScheme);
          findings.push(...violations.map((text) => `${viewName}, ${colorScheme}: ${text}`));
        }
      }

      for (const route of routes) {
        await browser.open(route);
        await checkBothThemes(route.name);
        if (!route.formButtons) continue;
        await browser.submitEmptyForm(route);
        await checkBothThemes(`${route.name} with field errors`);
      }

      expect(findings).toEqual([]);
    });
  }
}
