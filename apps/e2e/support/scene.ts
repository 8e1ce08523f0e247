import path from "node:path";

import type { Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../../scripts/lib/paths.mjs";
import type { ApiClient } from "./ApiClient";
import { test, type Fixtures } from "./fixtures";
import { scaleText, setFontScale } from "./largeText";
import { failRequests, holdRequests, type Endpoint } from "./network";
import { getSessionLink, launchApp, PHONE_VIEWPORT } from "./phone";
import { TestUser } from "./TestUser";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
const NARROW_VIEWPORT = { width: 320, height: 693 };
const WIDE_VIEWPORT = { width: 430, height: 932 };
/** An iPhone's status bar and home indicator. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
/** Lets sheets and transitions finish; Playwright cannot skip JavaScript-driven animations. */
const SETTLE_DURATION_MS = 600;

/** In capture order. Scaled text is not restored, so that variant is the last. */
const ALL_VARIANTS = [
  { name: "390-light", colorScheme: "light", viewport: PHONE_VIEWPORT, fontScale: 1 },
  { name: "390-dark", colorScheme: "dark", viewport: PHONE_VIEWPORT, fontScale: 1 },
  { name: "320-dark", colorScheme: "dark", viewport: NARROW_VIEWPORT, fontScale: 1 },
  { name: "320-light", colorScheme: "light", viewport: NARROW_VIEWPORT, fontScale: 1 },
  { name: "430-large-text", colorScheme: "light", viewport: WIDE_VIEWPORT, fontScale: 2 },
] as const;

interface SceneOptions {
  /** A seed user's first name, a function that creates a user, or null for a signed-out app. */
  user: string | null | ((createUser: Fixtures["createUser"]) => Promise<TestUser>);
  /** The name of the user's session to open at launch. */
  session?: string;
  /** An endpoint whose requests stay pending from launch on, for a loading state. */
  hold?: Endpoint;
  /** An endpoint whose requests fail from launch on, for an error state. */
  fail?: Endpoint;
  /** Shows the card that offers pushes. By default the user has already answered it. */
  hasPushPrompt?: boolean;
}

/** Brings the app to the state to capture, and waits until that state is visible. */
type SceneSteps = (page: Page, user: TestUser | null) => Promise<void>;

async function signInSeedUser(api: ApiClient, firstName: string): Promise<TestUser> {
  const seedUsers = await api.get<TestUser["me"][]>("/dev/users");
  const seedUser = seedUsers.find(({ displayName }) => displayName.split(" ")[0] === firstName);
  if (!seedUser) throw new Error(`No seed user has the first name "${firstName}"`);
  return TestUser.signIn(api, seedUser.email);
}

async function emulateSafeArea(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
}

/** Returns the variants that VARIANTS names (comma-separated), or all of them if it is unset. */
function selectVariants() {
  const names = process.env.VARIANTS?.split(",");
  return ALL_VARIANTS.filter(({ name }) => names?.includes(name) ?? true);
}

async function answerPushPrompt(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const value = JSON.stringify({ state: { isAnswered: true }, version: 0 });
    localStorage.setItem("threadwork:pushPrompt", value);
  });
}

async function captureVariants(page: Page, sceneName: string): Promise<void> {
  for (const { name, colorScheme, viewport, fontScale } of selectVariants()) {
    await page.emulateMedia({ colorScheme });
    await setFontScale(page, fontScale);
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    if (fontScale !== 1) {
      await scaleText(page, fontScale);
      await page.waitForTimeout(SETTLE_DURATION_MS);
    }
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${sceneName}.${name}.png`) });
  }
}

/** Declares a scene, which is saved as screenshots/<name>.<variant>.png. */
export function defineScene(name: string, options: SceneOptions, runSteps: SceneSteps): void {
  test(name, async ({ api, createPhone, createUser }) => {
    const user =
      typeof options.user === "string"
        ? await signInSeedUser(api, options.user)
        : ((await options.user?.(createUser)) ?? null);
    const session = options.session ? await user?.findSession(options.session) : undefined;

    const page = await createPhone(user);
    await emulateSafeArea(page);
    if (!options.hasPushPrompt) await answerPushPrompt(page);
    if (options.hold) await holdRequests(page, options.hold);
    if (options.fail) await failRequests(page, options.fail);
    await launchApp(page, session && getSessionLink(session));

    await runSteps(page, user);
    await captureVariants(page, name);
  });
}
