import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/chromium";
import { PHONE_VIEWPORT } from "./support/phone";

// All workers share one server process, which needs a core of its own.
const WORKER_COUNT = availableParallelism() > 3 ? 3 : 2;

export default defineConfig({
  testDir: "tests",
  globalSetup: "./support/globalSetup.ts",
  fullyParallel: true,
  workers: WORKER_COUNT,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "UTC",
    // A page that reloaded offline has no loopback origin, so it needs local-network-access.
    permissions: ["clipboard-read", "clipboard-write", "local-network-access"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // Playwright turns off background networking; this also stops Chromium's own DNS lookups.
      args: [
        "--disable-gpu",
        "--disable-quic",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      ],
    },
  },
});
