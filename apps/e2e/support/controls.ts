import type { Locator, Page } from "@playwright/test";

import { readSignInCode } from "./mail";

/** A string `name` must match the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

/** Sends `text` from the composer of the open chat. */
export async function sendMessage(page: Page, text: string): Promise<void> {
  await fillField(page, "Message", text);
  await pressButton(page, "Send");
}

export function getMessage(page: Page, text: string | RegExp): Locator {
  return page.getByTestId("message").filter({ hasText: text });
}

/** Goes from the Session List to the current account's screen. */
export async function openAccountScreen(page: Page): Promise<void> {
  await pressButton(page, /^Account: /);
  await pressButton(page, /^Account and Teams/);
}

/** Goes from the welcome screen through the mailed code. */
export async function signInWithEmail(page: Page, email: string): Promise<void> {
  await pressButton(page, "Continue with email");
  await fillField(page, "Email", email);
  await pressButton(page, "Send code");
  await fillField(page, "Code", await readSignInCode(email));
}
