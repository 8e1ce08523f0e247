import { defineConfig } from "@playwright/test";

import testConfig from "./playwright.config";

export default defineConfig(testConfig, {
  testDir: "screenshots",
  testMatch: "*.shots.ts",
  metadata: { isSeeded: true },
  use: { deviceScaleFactor: 2 },
});
