import {
  defineScene,
  expect,
  getSessionLink,
  goOffline,
  holdRequests,
  movePointerTo,
  openLink,
  startDrag,
} from "../support";

const LAUNCH = { user: "Ana", session: "Q3 Launch" };
const NEW_USER = { user: (createUser) => createUser("Sam Rivera") };

const getButton = (page, name) => page.getByRole("button", { name });
const getStatusButton = (page, name) =>
  page.getByRole("tablist", { name: "Columns" }).getByRole("tab", { name });

async function showBoard(page) {
  await page.getByRole("tab", { name: "Tasks", exact: true }).click();
}

async function showColumn(page, name) {
  await showBoard(page);
  await getStatusButton(page, name).click();
  const column = page.getByRole("group", { name });
  await expect.poll(async () => (await column.boundingBox()).x).toBeLessThan(80);
  await expect(column).toBeInViewport({ ratio: 1 });
  return column;
}

async function openTask(page, columnName, title) {
  await getButton(await showColumn(page, columnName), title).click();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(title);
}

defineScene("tasks-board", LAUNCH, async (page) => {
  await showColumn(page, "Work In Progress");
});

defineScene("tasks-board-drag", LAUNCH, async (page) => {
  const column = await showColumn(page, "Work In Progress");
  await startDrag(getButton(column, "Finalize pricing page"));
  const box = await getButton(column, "Update help center").boundingBox();
  await page.mouse.move(box.x + box.width / 2 + 40, box.y + box.height / 2 + 16, { steps: 10 });
  await expect
    .poll(async () => (await getButton(column, "Update help center").boundingBox()).y)
    .toBeLessThan(box.y - 60);
});

defineScene("tasks-board-drag-status-bar", LAUNCH, async (page) => {
  const column = await showColumn(page, "Work In Progress");
  await startDrag(getButton(column, "Finalize pricing page"));
  await movePointerTo(getStatusButton(page, "Blocked"));
  await page.waitForTimeout(400);
});

defineScene("tasks-board-filtered", LAUNCH, async (page) => {
  await showColumn(page, "Pending");
  await page.getByRole("button", { name: "Section", exact: true }).click();
  await page.getByRole("radio", { name: "Website" }).click();
  await expect(getButton(page, "Section: Website")).toBeVisible();
});

defineScene("tasks-board-move", LAUNCH, async (page) => {
  await getButton(await showColumn(page, "Created"), "Move to…")
    .nth(1)
    .click();
  await expect(getButton(page, "Move down")).toBeInViewport({ ratio: 1 });
});

defineScene(
  "tasks-board-read-only",
  { user: "Chen", session: "Website redesign" },
  async (page) => {
    await showColumn(page, "Pending");
  },
);

defineScene("tasks-board-offline", LAUNCH, async (page) => {
  await showColumn(page, "Completed");
  await goOffline(page);
  await expect(page.getByText("Editing is paused")).toBeVisible();
});

defineScene("tasks-board-empty", NEW_USER, async (page, user) => {
  await openLink(page, getSessionLink(await user.createSession("Garden")));
  await showBoard(page);
  await expect(page.getByText("No tasks yet")).toBeVisible();
});

defineScene("tasks-board-loading", NEW_USER, async (page, user) => {
  await holdRequests(page, "/sessions/:id/tasks");
  await openLink(page, getSessionLink(await user.createSession("Garden")));
  await showBoard(page);
  await expect(page.getByRole("progressbar", { name: "Loading" }).last()).toBeVisible();
});

defineScene("tasks-board-error", { ...LAUNCH, fail: "/sessions/:id/tasks" }, async (page) => {
  await showBoard(page);
  await expect(getButton(page, "Retry")).toBeVisible();
});

defineScene("tasks-sections", LAUNCH, async (page) => {
  await showBoard(page);
  await getButton(page, "View options").click();
  await getButton(page, "Manage sections").click();
  await expect(getButton(page, "Rename Checkout")).toBeVisible();
});

defineScene("tasks-task-approval", LAUNCH, async (page) => {
  await openTask(page, "Pending", "Press release");
  await expect(page.getByText("Dana asks for your approval")).toBeVisible();
});

defineScene("tasks-task-discussion", LAUNCH, async (page) => {
  await openTask(page, "Work In Progress", "Record the product tour");
  await getButton(page, "In reply to Ben Okafor: Two.").scrollIntoViewIfNeeded();
});

defineScene("tasks-task-read-only", { user: "Chen", session: "Website redesign" }, async (page) => {
  await openTask(page, "Pending", "About page layout");
});

defineScene("tasks-task-new", LAUNCH, async (page) => {
  await showBoard(page);
  await getButton(page, "Add task to Created").click();
  await getButton(page, "More details").click();
  await getButton(page, "Save").click();
  await expect(page.getByText("Give the task a title.")).toBeVisible();
});

defineScene("tasks-task-long-text", NEW_USER, async (page, user) => {
  await user.updateProfile({
    displayName: "Maximiliana Featherstonehaugh-Cholmondeley of Northwind",
  });
  const session = await user.createSession("إطلاق المنتج");
  const message = await user.sendMessage(session, "请在周五之前把发布会的演示文稿发给所有合作伙伴");
  const task = await user.createTask(
    session,
    "راجع خطة الإطلاق مع فريق التسويق قبل نهاية الأسبوع",
    {
      assigneeId: user.id,
      needsApproval: true,
      sourceMessageId: message.id,
    },
  );
  await openLink(page, getSessionLink(session, { task: task.id }));
  await expect(getButton(page, "From message")).toBeVisible();
});

defineScene("tasks-task-deleted", NEW_USER, async (page, user) => {
  const session = await user.createSession("Garden");
  const task = await user.createTask(session, "Order seeds");
  await user.api.delete(`/tasks/${task.id}`);
  await openLink(page, getSessionLink(session, { task: task.id }));
  await expect(page.getByRole("heading", { name: "This task was deleted" })).toBeVisible();
});
