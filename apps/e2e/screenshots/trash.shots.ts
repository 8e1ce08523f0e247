import type { Page } from "@playwright/test";

import { defineScene, expect, getButton, goOffline, pressButton } from "../support";

const LAUNCH = { user: "Ana", session: "Q3 Launch" } as const;

async function openTrash(page: Page) {
  await pressButton(page, "Session menu");
  await pressButton(page, "Trash");
}

defineScene("trash", LAUNCH, async (page) => {
  await openTrash(page);
  await expect(getButton(page, "Restore Order lanyards")).toBeVisible();
});

defineScene("trash-all-sessions", { user: "Ana" }, async (page) => {
  await pressButton(page, /^Account: /);
  await pressButton(page, "Trash");
  await expect(getButton(page, "Restore Spring campaign")).toBeVisible();
});

defineScene("trash-delete-forever", LAUNCH, async (page) => {
  await openTrash(page);
  await pressButton(page, /^First drafts/);
  await pressButton(page, "Delete forever");
  await expect(page.getByText("This can't be undone.")).toBeVisible();
});

defineScene("trash-empty", { user: "Ana", session: "Brand refresh" }, async (page) => {
  await openTrash(page);
  await expect(page.getByText("Trash is empty")).toBeVisible();
});

defineScene("trash-archived", { user: "Ana", session: "Office move" }, async (page) => {
  await openTrash(page);
  await expect(page.getByText("Trash is empty")).toBeVisible();
});

defineScene("trash-loading", { ...LAUNCH, hold: "GET /trash" }, async (page) => {
  await openTrash(page);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

defineScene("trash-error", { ...LAUNCH, fail: "GET /trash" }, async (page) => {
  await openTrash(page);
  await expect(getButton(page, "Retry")).toBeVisible();
});

defineScene("trash-offline", LAUNCH, async (page) => {
  await openTrash(page);
  await expect(getButton(page, "Restore Order lanyards")).toBeVisible();
  await goOffline(page);
  await expect(getButton(page, "Restore Order lanyards")).toBeHidden();
});

defineScene(
  "trash-undo",
  {
    async user(createUser) {
      const user = await createUser("Ana Silva");
      await user.createTask(await user.createSession("Q3 Launch"), "Order lanyards");
      return user;
    },
    session: "Q3 Launch",
  },
  async (page) => {
    await page.getByRole("button", { name: /Order lanyards/ }).click();
    await pressButton(page, "More actions");
    await pressButton(page, "Delete task");
    await expect(getButton(page, "Undo")).toBeVisible();
  },
);
