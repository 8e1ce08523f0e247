import type { Page } from "@playwright/test";

import { defineScene, expect, goOffline } from "../support";

const ANA = { user: "Ana" } as const;
const MY_TASKS_ENDPOINT = "GET /me/tasks";

const openMyTasks = (page: Page) => page.getByRole("tab", { name: "My Tasks" }).click();

async function openFilledList(page: Page) {
  await openMyTasks(page);
  await expect(page.getByRole("checkbox").first()).toBeVisible();
}

defineScene("my-tasks", ANA, openFilledList);

defineScene("my-tasks-quick-add", ANA, async (page) => {
  await openFilledList(page);
  await page.getByRole("button", { name: "New task" }).click();
  await page.getByRole("textbox", { name: "Task" }).fill("Book the photographer by Friday 5pm");
  await expect(page.getByRole("button", { name: /^Due: / })).toBeVisible();
});

defineScene("my-tasks-calendar", ANA, async (page) => {
  await openFilledList(page);
  const eventsResponse = page.waitForResponse("**/me/calendar/events?*");
  await page.getByRole("button", { name: "My calendar" }).click();
  await eventsResponse;
  await expect(page.getByRole("heading", { name: "My calendar" })).toBeVisible();
});

defineScene("my-tasks-offline", ANA, async (page) => {
  await openFilledList(page);
  await goOffline(page);
  await expect(page.getByRole("checkbox").first()).toBeDisabled();
});

defineScene("my-tasks-loading", { ...ANA, hold: MY_TASKS_ENDPOINT }, async (page) => {
  await openMyTasks(page);
  await expect(page.getByRole("progressbar").last()).toBeVisible();
});

defineScene("my-tasks-error", { ...ANA, fail: MY_TASKS_ENDPOINT }, async (page) => {
  await openMyTasks(page);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});

defineScene("my-tasks-empty", { user: (createUser) => createUser("Sam") }, async (page) => {
  await openMyTasks(page);
  await expect(page.getByRole("heading", { name: "No tasks yet" })).toBeVisible();
});

defineScene(
  "my-tasks-read-only-and-completed",
  {
    async user(createUser) {
      const [owner, sam] = [await createUser("Noor Haddad"), await createUser("Sam")];
      await sam.joinAccount(owner);
      const assigneeId = sam.id;
      const readOnlySession = await owner.createSession(
        "Board meeting preparation for the third quarter",
      );
      await owner.shareSession(readOnlySession, sam, "read");
      await owner.createTask(readOnlySession, "مراجعة جدول الأعمال", {
        assigneeId,
        priority: "high",
      });
      const editableSession = await owner.createSession("Q3 Launch");
      await owner.shareSession(editableSession, sam, "edit");
      const approvalFields = { assigneeId, needsApproval: true, status: "pending" } as const;
      await owner.createTask(editableSession, "Publish the pricing page", approvalFields);
      await owner.createTask(editableSession, "Book the venue", {
        assigneeId,
        status: "completed",
      });
      return sam;
    },
  },
  async (page) => {
    await openFilledList(page);
    await page.getByRole("button", { name: "Show completed tasks" }).click();
    await expect(page.getByRole("checkbox", { checked: true })).toBeVisible();
  },
);
