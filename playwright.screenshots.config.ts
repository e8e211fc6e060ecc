import { defineConfig } from "@playwright/test";

import testConfig, { DEMO_PROJECT } from "./playwright.config";

export default defineConfig({
  ...testConfig,
  outputDir: ".cache/screenshot-results",
  timeout: 600_000,
  projects: [
    DEMO_PROJECT,
    { name: "screenshots", testMatch: "screens/*.capture.ts", dependencies: [DEMO_PROJECT.name] },
  ],
});
