import { defineConfig } from "@playwright/test";

import testConfig from "./playwright.config";

export default defineConfig({
  ...testConfig,
  outputDir: ".cache/screenshot-results",
  timeout: 600_000,
  projects: [{ name: "screenshots", testMatch: "screens/*.capture.ts" }],
});
