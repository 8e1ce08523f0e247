import { expect, type Page } from "@playwright/test";

import { pressButton } from "./controls";

/** From Account and Teams, opens the preview of removing the member called `name`. */
export async function openMemberRemoval(page: Page, name: string): Promise<void> {
  await pressButton(page, `Manage ${name}`);
  await pressButton(page, /^Remove from account/);
  await expect(page.getByRole("heading", { name: `Remove ${name}` })).toBeVisible();
}

/** In a departure's preview, hands everything to the person whose name contains `name`. */
export async function chooseSuccessor(page: Page, name: string): Promise<void> {
  await pressButton(page, /^Hand over to: /);
  await page.getByRole("dialog").getByRole("radio", { name }).click();
  await expect(page.getByRole("button", { name: `Hand over to: ${name}` })).toBeVisible();
}

/** Starts and ends on Account and Teams. Without `successorName`, the suggested people take over. */
export async function removeMember(
  page: Page,
  { name, successorName }: { name: string; successorName?: string },
): Promise<void> {
  await openMemberRemoval(page, name);
  if (successorName) await chooseSuccessor(page, successorName);
  await pressButton(page, "Remove");
  await expect(page.getByText(`${name} was removed`)).toBeVisible();
}
