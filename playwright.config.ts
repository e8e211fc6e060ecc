import { defineConfig } from "@playwright/test";

import {
  API_URL,
  APP_URL,
  findChromium,
  isExternalStack,
  STACK_ENVIRONMENT,
} from "./e2e/support/stack";

export default defineConfig({
  testDir: "e2e",
  outputDir: ".cache/e2e-results",
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  projects: [
    { name: "flows", testIgnore: "screens/*" },
    { name: "screens", testMatch: "screens/*.spec.ts" },
  ],
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--use-fake-device-for-media-stream"],
    },
  },
  webServer: isExternalStack
    ? undefined
    : {
        command: "tsx e2e/support/serve.ts",
        env: STACK_ENVIRONMENT,
        url: `${API_URL}/health`,
        timeout: 600_000,
        gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
      },
});
