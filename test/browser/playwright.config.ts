import { defineConfig } from "@playwright/test";

import { getLaunchOptions, PHONE_OPTIONS } from "./helpers/chromium";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../../test-results",
  globalSetup: "./helpers/global-setup.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    ...PHONE_OPTIONS,
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
  },
});
