import type { Page } from "@playwright/test";

import { defineScene, expect, getButton, goOffline, longPress, startSwipe } from "../support";

const LAUNCH = { user: "Ana", session: "Q3 Launch" } as const;

const getTab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true });
const getRows = (page: Page) =>
  page.getByRole("checkbox", { name: /^Complete / }).locator("+ [role=button]");

async function showList(page: Page) {
  await getTab(page, "Tasks").click();
  await getTab(page, "List").click();
  await expect(page.getByRole("heading", { name: / · \d+$/ }).first()).toBeVisible();
}

async function groupBy(page: Page, name: string) {
  await showList(page);
  await getButton(page, "View options").click();
  await getTab(page, name).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function selectAll(page: Page) {
  await getButton(page, "View options").click();
  await getButton(page, "Select tasks").click();
  await getButton(page, "Select all").click();
  await expect(page.getByRole("heading", { name: /selected$/ })).toBeVisible();
}

defineScene("task-list", LAUNCH, showList);

defineScene("task-list-by-assignee", LAUNCH, (page) => groupBy(page, "Assignee"));

defineScene("task-list-by-due-date", LAUNCH, (page) => groupBy(page, "Due date"));

defineScene("task-list-options", LAUNCH, async (page) => {
  await showList(page);
  await getButton(page, "View options").click();
  await expect(getButton(page, "Manage sections")).toBeInViewport({ ratio: 1 });
});

defineScene("task-list-overdue", LAUNCH, async (page) => {
  await showList(page);
  await page.getByRole("switch", { name: "Overdue" }).click();
  await expect(page.getByRole("switch", { name: "Overdue" })).toBeChecked();
});

defineScene("task-list-swipe", LAUNCH, async (page) => {
  await showList(page);
  await startSwipe(getRows(page).first(), -140);
  await expect(page.getByText("Postpone")).toBeVisible();
});

defineScene("task-list-row-menu", LAUNCH, async (page) => {
  await showList(page);
  await longPress(getRows(page).first());
  await expect(getButton(page, "Postpone")).toBeInViewport({ ratio: 1 });
});

defineScene("task-list-selection", LAUNCH, async (page) => {
  await showList(page);
  await selectAll(page);
});

defineScene("task-list-board-selection", LAUNCH, async (page) => {
  await getTab(page, "Tasks").click();
  await selectAll(page);
});

defineScene("task-list-move-to-session", LAUNCH, async (page) => {
  await showList(page);
  await selectAll(page);
  await getButton(page.getByRole("toolbar"), "Move").click();
  await page.getByRole("radio", { name: "Another session" }).click();
  await page.getByRole("dialog", { name: "Move to session" }).getByRole("radio").first().click();
  await expect(page.getByText("stay behind")).toBeInViewport();
});

defineScene("task-list-read-only", { user: "Chen", session: "Website redesign" }, showList);

defineScene("task-list-offline", LAUNCH, async (page) => {
  await showList(page);
  await goOffline(page);
  await expect(page.getByText("Editing is paused")).toBeVisible();
});
