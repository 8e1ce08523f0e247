import { expect, type Locator, type Page } from "@playwright/test";

import { fillField, pressButton } from "./controls";

export function getQuickAdd(page: Page): Locator {
  return page.getByRole("dialog", { name: "New task" });
}

export async function closeQuickAdd(page: Page): Promise<void> {
  await getQuickAdd(page)
    .getByRole("button", { name: "Close" })
    .click({ position: { x: 10, y: 10 } });
  await expect(getQuickAdd(page)).toBeHidden();
}

/** Adds the first task in the open sheet, waits until it is stored, and closes the sheet. */
export async function addQuickTask(page: Page, text: string): Promise<void> {
  await fillField(page, "Task", text);
  await pressButton(page, "Add task");
  await expect(page.getByText("1 added")).toBeVisible();
  await closeQuickAdd(page);
}
