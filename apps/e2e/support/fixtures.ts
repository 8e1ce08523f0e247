import { test as base, expect, type Page } from "@playwright/test";

import { ApiClient } from "./ApiClient";
import { createPhonePage, launchApp, type PhoneOptions } from "./phone";
import { createUniqueEmail, TestUser } from "./TestUser";

export interface Fixtures {
  /** Calls the server without a token. */
  api: ApiClient;
  /** Creates a user with a unique email address and a personal account. */
  createUser: (displayName: string) => Promise<TestUser>;
  /** Like openApp, but leaves the page blank, so that a test can prepare it before launchApp. */
  createPhone: (user: TestUser | null, options?: PhoneOptions) => Promise<Page>;
  /** Opens the app in a new browser context, signed in as `user`, or signed out for null. */
  openApp: (user: TestUser | null, options?: PhoneOptions & { link?: string }) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  api: ({ request }, use) => use(new ApiClient(request)),

  createUser: ({ api }, use) =>
    use(async (displayName) => {
      const user = await TestUser.signIn(api, createUniqueEmail());
      await user.updateProfile({ displayName });
      return user;
    }),

  createPhone: async ({ browser }, use) => {
    const pages: Page[] = [];
    const uncaughtErrors: string[] = [];
    await use(async (user, options = {}) => {
      const page = await createPhonePage(browser, user, options);
      page.on("pageerror", (error) => uncaughtErrors.push(error.stack || error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
  },

  openApp: ({ createPhone }, use) =>
    use(async (user, { link, ...options } = {}) => {
      const page = await createPhone(user, options);
      await launchApp(page, link);
      return page;
    }),
});
