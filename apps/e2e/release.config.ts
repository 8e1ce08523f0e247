import { defineConfig } from "@playwright/test";

import testConfig from "./playwright.config";

export default defineConfig(testConfig, {
  testDir: "release",
  testMatch: "record.ts",
  timeout: 300_000,
});
