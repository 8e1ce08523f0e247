import type { Page } from "@playwright/test";

import { defineScene, expect, fillField, getButton, pressButton } from "../support";

const LAUNCH = { user: "Ana", session: "Q3 Launch" } as const;

async function typeInQuickAdd(page: Page, text: string) {
  await pressButton(page, "Add to session");
  await pressButton(page, "Task");
  await fillField(page, "Task", text);
}

defineScene("quick-add-added", { user: (createUser) => createUser("Ann Lee") }, async (page) => {
  await page.getByRole("tab", { name: "My Tasks" }).click();
  await pressButton(page, "New task");
  for (const [index, text] of ["Renew my passport by Friday", "Call the bank"].entries()) {
    await fillField(page, "Task", text);
    await pressButton(page, "Add task");
    await expect(page.getByText(`${index + 1} added`)).toBeVisible();
  }
});

defineScene("quick-add-phrases", LAUNCH, async (page) => {
  await typeInQuickAdd(page, "Send the invoice @Ben Okafor every month on the 28th");
  await expect(getButton(page, "Assignee: Ben")).toBeVisible();
});

defineScene("quick-add-suggestions", LAUNCH, async (page) => {
  await typeInQuickAdd(page, "Send the invoice @");
  await expect(getButton(page, "Assign to: Ben Okafor")).toBeVisible();
});

defineScene("quick-add-pasted-list", LAUNCH, async (page) => {
  const lines = ["Book the venue @Ben tomorrow", "Order food by Friday", "Print badges @Ana"];
  await typeInQuickAdd(page, [...lines, ...lines, ...lines].map((line) => `- ${line}`).join("\n"));
  await expect(getButton(page, "Add 9 tasks")).toBeEnabled();
});

defineScene("quick-add-rejected", LAUNCH, async (page) => {
  const json = { code: "invalid", message: "The assignee has no access to this session." };
  await page.route("**/tasks", (route) =>
    route.request().method() === "POST"
      ? route.fulfill({ status: 422, json, headers: { "access-control-allow-origin": "*" } })
      : route.fallback(),
  );
  await typeInQuickAdd(page, "Send the invoice @Ben by Friday");
  await pressButton(page, "Add task");
  await expect(page.getByText(/^Task not added/)).toBeVisible();
});

defineScene("quick-add-due-date", LAUNCH, async (page) => {
  await typeInQuickAdd(page, "Send the invoice by Friday 5pm");
  await pressButton(page, /^Due: /);
  await expect(getButton(page, "Next week")).toBeVisible();
});
