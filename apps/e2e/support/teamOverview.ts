import type { Page } from "@playwright/test";

/** From any bottom tab. */
export async function openTeamOverview(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "My Tasks" }).click();
  await page.getByRole("tab", { name: /^(Team|Overview)$/ }).click();
}
