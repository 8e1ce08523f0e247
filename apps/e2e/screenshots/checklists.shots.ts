import type { Page } from "@playwright/test";

import { defineScene, expect, goOffline } from "../support";

const LAUNCH = { user: "Ana", session: "Q3 Launch" } as const;
const WITHOUT_CHECKLISTS = { user: "Ana", session: "Brand refresh" } as const;
const CHECKLISTS_ENDPOINT = "GET /sessions/:id/checklists";

async function openTodo(page: Page) {
  await page.getByRole("tab", { name: "ToDo" }).click();
}

async function openPressKit(page: Page) {
  await openTodo(page);
  await page.getByRole("button", { name: /^Checklist: Press kit/ }).click();
  await expect(page.getByRole("textbox", { name: "Item 7" })).toBeVisible();
}

defineScene("todo", LAUNCH, async (page) => {
  await openTodo(page);
  await expect(page.getByRole("checkbox", { name: "Fact sheet" })).toBeVisible();
});

defineScene("todo-empty", WITHOUT_CHECKLISTS, async (page) => {
  await openTodo(page);
  await expect(page.getByText("No checklists yet")).toBeVisible();
});

defineScene("todo-loading", { ...WITHOUT_CHECKLISTS, hold: CHECKLISTS_ENDPOINT }, async (page) => {
  await openTodo(page);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

defineScene("todo-error", { ...WITHOUT_CHECKLISTS, fail: CHECKLISTS_ENDPOINT }, async (page) => {
  await openTodo(page);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});

defineScene("checklist", LAUNCH, async (page) => {
  await openPressKit(page);
  await page.getByRole("textbox", { name: "Item 5" }).click();
  await expect(page.getByRole("button", { name: "Delete Two customer quotes" })).toBeVisible();
});

defineScene("checklist-new", WITHOUT_CHECKLISTS, async (page) => {
  await openTodo(page);
  await page.getByRole("button", { name: "New checklist" }).click();
  await expect(page.getByRole("textbox", { name: "Item 1" })).toBeVisible();
});

defineScene("checklist-offline", LAUNCH, async (page) => {
  await openPressKit(page);
  await goOffline(page);
  await expect(page.getByText("You're offline").last()).toBeVisible();
});
