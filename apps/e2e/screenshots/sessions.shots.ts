import { defineScene, expect, goOffline } from "../support";

const LONG_NAME =
  "Quarterly planning for the northern region warehouse and delivery network rebuild";

function pressButton(page, name) {
  return page.getByRole("button", { name }).click();
}

function createNewUser(createUser) {
  return createUser("Sam Reed");
}

defineScene("sessions-list", { user: "Ana" }, async (page) => {
  await expect(page.getByRole("button", { name: /Q3 Launch/ })).toBeVisible();
});

defineScene("sessions-empty", { user: createNewUser }, async (page) => {
  await expect(page.getByText("No sessions yet")).toBeVisible();
});

defineScene("sessions-loading", { user: "Ana", hold: "/sessions" }, async (page) => {
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

defineScene("sessions-error", { user: "Ana", fail: "/sessions" }, async (page) => {
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});

defineScene("sessions-offline", { user: "Ana" }, async (page) => {
  await expect(page.getByRole("button", { name: /Q3 Launch/ })).toBeVisible();
  await goOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();
});

defineScene("sessions-no-match", { user: "Ana" }, async (page) => {
  await page.getByRole("tab", { name: "Archived" }).click();
  await pressButton(page, "Filter");
  await pressButton(page, "Label");
  await page.getByRole("radio", { name: "Design" }).click();
  await expect(page.getByText("No sessions match")).toBeVisible();
});

defineScene(
  "sessions-long-content",
  {
    async user(createUser) {
      const user = await createUser("Sam Reed");
      const labelIds = [];
      for (const name of ["Customer research and interviews", "Operations", "Urgent"]) {
        const label = await user.api.post(`/accounts/${user.me.accountId}/labels`, {
          name,
          color: "#0f766e",
        });
        labelIds.push(label.id);
      }
      const session = await user.createSession(LONG_NAME.slice(0, 80), { labelIds });
      await user.createTask(session, "Count the shelves");
      await user.sendMessage(await user.createSession("إطلاق المنتج الجديد"), "مرحباً بالجميع");
      await user.sendMessage(await user.createSession("第三季度发布", { type: "chat" }), "大家好");
      return user;
    },
  },
  async (page) => {
    await expect(page.getByRole("button", { name: /Quarterly planning/ })).toBeVisible();
  },
);

defineScene("session-new", { user: "Ana" }, async (page) => {
  await pressButton(page, "New session");
  await page.getByRole("checkbox", { name: "Design" }).click();
});

defineScene("session-labels", { user: "Ana" }, async (page) => {
  await pressButton(page, "New session");
  await pressButton(page, "Manage labels");
  await expect(page.getByRole("button", { name: "Delete Design" })).toBeVisible();
});

defineScene("session-label-editor", { user: "Ana" }, async (page) => {
  await pressButton(page, "New session");
  await pressButton(page, "New label");
  await expect(page.getByRole("dialog", { name: "New label" })).toBeVisible();
});

defineScene("session-menu", { user: "Ana", session: "Q3 Launch" }, async (page) => {
  await pressButton(page, "Session menu");
  await expect(page.getByRole("button", { name: "Delete session" })).toBeVisible();
});

defineScene("session-about", { user: "Ana", session: "Q3 Launch" }, async (page) => {
  await pressButton(page, "Session menu");
  await pressButton(page, "About this session");
  await expect(page.getByText("Owned by Ana Silva")).toBeVisible();
});

defineScene("session-status", { user: "Ana", session: "Q3 Launch" }, async (page) => {
  await pressButton(page, "Session status");
  await expect(page.getByRole("radio", { name: "On hold" })).toBeVisible();
});

defineScene("session-archived", { user: "Ana", session: "Office move" }, async (page) => {
  await expect(page.getByText("archived and read-only")).toBeVisible();
});
