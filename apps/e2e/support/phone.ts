import type { Browser, Page } from "@playwright/test";

import { getRunEnvironment } from "./environment";
import { installNetworkControl } from "./network";
import type { TestUser } from "./TestUser";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export interface PhoneOptions {
  /** An IANA name. The default is UTC. */
  timeZone?: string;
  colorScheme?: "light" | "dark";
  width?: number;
}

function getInitialStorage(user: TestUser | null): { name: string; value: string }[] {
  const { serverUrl } = getRunEnvironment();
  // apps/mobile/dev/index.ts reads this key.
  const serverEntry = { name: "threadwork-preview:server-url", value: serverUrl };
  if (!user) return [serverEntry];
  const credentials = { state: { serverUrl, token: user.token, user: user.me }, version: 1 };
  return [serverEntry, { name: "threadwork:credentials", value: JSON.stringify(credentials) }];
}

/** Returns a blank page in a browser context of its own, whose storage signs `user` in. */
export async function createPhonePage(
  browser: Browser,
  user: TestUser | null,
  { timeZone = "UTC", colorScheme = "light", width = PHONE_VIEWPORT.width }: PhoneOptions,
): Promise<Page> {
  const context = await browser.newContext({
    colorScheme,
    timezoneId: timeZone,
    viewport: { ...PHONE_VIEWPORT, width },
    storageState: {
      cookies: [],
      origins: [{ origin: getRunEnvironment().previewUrl, localStorage: getInitialStorage(user) }],
    },
  });
  await installNetworkControl(context);
  return context.newPage();
}

/** Starts the app in `page`, as if `link` had launched it when one is given. */
export async function launchApp(page: Page, link?: string): Promise<void> {
  const query = link ? `?${new URLSearchParams({ link })}` : "";
  await page.goto(`${getRunEnvironment().previewUrl}/${query}`);
}

/** Returns the deep link to a session, or to an item in it, such as `{ task: task.id }`. */
export function getSessionLink(session: { id: string }, item: Record<string, string> = {}): string {
  const query = new URLSearchParams({ ...item, server: getRunEnvironment().serverUrl });
  return `threadwork://s/${session.id}?${query}`;
}
