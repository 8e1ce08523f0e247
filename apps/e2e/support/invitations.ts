import { expect, type Page } from "@playwright/test";

import { fillField, getButton, pressButton } from "./controls";
import { getRunEnvironment } from "./environment";
import type { Fixtures } from "./fixtures";
import { readMails, readSignInCode } from "./mail";
import { launchApp } from "./phone";

const INVITATION_URL = /^http\S+\/i\/\S+/m;

/** From the Session List. Ends on the company's Account and Teams screen. */
export async function createCompany(page: Page, name: string): Promise<void> {
  await pressButton(page, /^Account: /);
  await pressButton(page.getByRole("dialog", { name: "Accounts" }), "Create a company");
  await fillField(page, "Company name", name);
  await pressButton(page, "Create");
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

async function sendInvitations(page: Page): Promise<void> {
  await pressButton(page, /^Send (\d+ )?invitations?$/);
  await expect(page.getByRole("heading", { name: /^Invited · / })).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Email addresses" })).toBeHidden();
}

/** From Account and Teams, and back to it. `addresses` is the text as a person would paste it. */
export async function inviteToAccount(
  page: Page,
  addresses: string,
  teamNames: string[] = [],
): Promise<void> {
  await pressButton(page, "Invite by email");
  await fillField(page, "Email addresses", addresses);
  for (const name of teamNames) await page.getByRole("switch", { name }).click();
  await sendInvitations(page);
}

/** From a session's Share screen, and back to it. */
export async function inviteToSession(
  page: Page,
  addresses: string,
  level: "Read" | "Comment" | "Edit" = "Comment",
): Promise<void> {
  await pressButton(page, "Invite by email");
  await expect(page.getByText("They'll see this session's whole history")).toBeVisible();
  await fillField(page, "Email addresses", addresses);
  await page.getByRole("radio", { name: level }).click();
  await sendInvitations(page);
}

/** Waits for an invitation mail to `email`, and returns the link in the newest one. */
export async function readInvitationUrl(email: string): Promise<string> {
  const readNewestUrl = async () =>
    (await readMails(email)).flatMap((mail) => INVITATION_URL.exec(mail)?.[0] ?? []).at(-1) ?? "";
  await expect.poll(readNewestUrl, `an invitation mail to ${email}`).not.toBe("");
  return readNewestUrl();
}

/** Opens the page at `url` in the phone's browser, and launches the app through its button. */
export async function launchFromLinkPage(page: Page, url: string): Promise<void> {
  const { pathname, search } = new URL(url);
  await page.goto(getRunEnvironment().serverUrl + pathname + search);
  const appUrl = await page.getByRole("link", { name: "Open Threadwork" }).getAttribute("href");
  await launchApp(page, appUrl ?? "");
}

/** From the email screen through the name step of a first sign-in. */
export async function signUp(page: Page, email: string, name: string): Promise<void> {
  await fillField(page, "Email", email);
  await pressButton(page, "Send code");
  await fillField(page, "Code", await readSignInCode(email));
  await fillField(page, "Your name", name);
  await pressButton(page, "Continue");
}

/** A new person opens their mailed link on a signed-out phone, and accepts. Returns that phone. */
export async function acceptMailedInvitation(
  openApp: Fixtures["openApp"],
  email: string,
  name: string,
): Promise<Page> {
  const page = await openApp(null);
  await launchFromLinkPage(page, await readInvitationUrl(email));
  await signUp(page, email, name);
  await pressButton(page, "Accept");
  await expect(page.getByRole("heading", { name: "Invitation", exact: true })).toBeHidden();
  return page;
}

/** From Account and Teams: shares the join link, and returns it. */
export async function shareJoinUrl(page: Page): Promise<string> {
  await getButton(page, "Share link").click();
  const sharedText = await page.getByTestId("share-banner").innerText();
  return /http\S+/.exec(sharedText)?.[0] ?? "";
}
