import { randomUUID } from "node:crypto";

import {
  createSharedSession,
  dragAndDrop,
  expect,
  getSessionLink,
  goOffline,
  goOnline,
  movePointerTo,
  startDrag,
  test,
} from "../support";
import { addQuickTask } from "../support/quickAdd";

const getColumn = (page, name) => page.getByRole("group", { name });
const getCard = (scope, title) => scope.getByRole("button", { name: title });
const getStatusButton = (page, name) =>
  page.getByRole("tablist", { name: "Columns" }).getByRole("tab", { name });

async function showBoard(page) {
  await page.getByRole("tab", { name: "Tasks", exact: true }).click();
  return page;
}

async function createTasks(user, session, titles, fields = {}) {
  for (const [index, title] of titles.entries()) {
    await user.createTask(session, title, { boardOrder: index + 1, ...fields });
  }
}

async function listTitles(user, session, status) {
  const { results } = await user.api.get(`/sessions/${session.id}/tasks`, { status });
  return results.sort((a, b) => a.boardOrder - b.boardOrder).map(({ title }) => title);
}

test("a new task reaches two people as a card and on the board", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, link } = await createSharedSession(createUser, "read");
  const annPage = await openApp(ann, { link });
  const benPage = await openApp(ben, { link });

  await annPage.getByRole("button", { name: "Add to session" }).click();
  await annPage.getByRole("button", { name: "Task", exact: true }).click();
  await addQuickTask(annPage, "Lock pricing");

  for (const page of [annPage, benPage]) {
    await expect(getCard(page, /^Lock pricing/)).toBeVisible();
    await showBoard(page);
    await expect(getCard(getColumn(page, "Created"), "Lock pricing")).toBeVisible();
  }
});

test("a task dragged to Blocked is still there after a reload @acceptance", async ({
  createUser,
  openApp,
}) => {
  const { ann, session, link } = await createSharedSession(createUser, "read");
  await ann.createTask(session, "Lock pricing");
  const page = await showBoard(await openApp(ann, { link }));

  await dragAndDrop(
    getCard(getColumn(page, "Created"), "Lock pricing"),
    getStatusButton(page, "Blocked"),
  );
  await expect(page.getByRole("alert")).toHaveText("Moved to Blocked");
  await page.reload();
  await page.getByRole("button", { name: "Q3 Launch" }).click();
  await showBoard(page);

  await expect(getCard(getColumn(page, "Blocked"), "Lock pricing")).toBeVisible();
  await expect(getCard(getColumn(page, "Created"), "Lock pricing")).toHaveCount(0);
});

test("a card dropped on another card takes its position", async ({ createUser, openApp }) => {
  const { ann, session, link } = await createSharedSession(createUser, "read");
  await createTasks(ann, session, ["Alpha", "Bravo", "Charlie"]);
  const column = getColumn(await showBoard(await openApp(ann, { link })), "Created");

  await dragAndDrop(getCard(column, "Alpha"), getCard(column, "Bravo"));

  await expect
    .poll(() => listTitles(ann, session, "created"))
    .toEqual(["Bravo", "Alpha", "Charlie"]);
});

test("holding a card at the right edge scrolls to a later column", async ({
  createUser,
  openApp,
}) => {
  const { ann, session, link } = await createSharedSession(createUser, "read");
  await ann.createTask(session, "Lock pricing");
  const page = await showBoard(await openApp(ann, { link }));

  await startDrag(getCard(getColumn(page, "Created"), "Lock pricing"));
  await page.mouse.move(380, 400, { steps: 10 });
  await expect(getColumn(page, "Completed")).toBeInViewport({ ratio: 1, timeout: 15_000 });
  await movePointerTo(getColumn(page, "Completed"));
  await page.mouse.up();

  await expect.poll(() => listTitles(ann, session, "completed")).toEqual(["Lock pricing"]);
});

test("holding a card at the bottom edge scrolls its column", async ({ createUser, openApp }) => {
  const { ann, session, link } = await createSharedSession(createUser, "read");
  const titles = Array.from({ length: 30 }, (_, index) => `Step ${index + 1}.`);
  await createTasks(ann, session, titles);
  const page = await showBoard(await openApp(ann, { link }));
  const column = getColumn(page, "Created");

  await startDrag(getCard(column, "Step 1."));
  const box = await column.boundingBox();
  await page.mouse.move(150, box.y + box.height - 10, { steps: 10 });
  await expect(getCard(column, "Step 28.")).toBeInViewport({ timeout: 15_000 });
  await expect(getCard(column, "Step 30.")).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect.poll(async () => (await listTitles(ann, session, "created")).at(-1)).toBe("Step 1.");
});

test("a rejected move rolls back with the server's message", async ({ createUser, openApp }) => {
  const { ann, session, link } = await createSharedSession(createUser, "read");
  await ann.createTask(session, "Press release", { status: "pending", needsApproval: true });
  const page = await showBoard(await openApp(ann, { link }));
  const card = getCard(getColumn(page, "Pending"), "Press release");

  await dragAndDrop(card, getStatusButton(page, "Completed"));

  await expect(page.getByRole("alert")).toHaveText("Awaiting approval");
  await expect(card).toBeVisible();
  await expect(getStatusButton(page, "Completed, 0 cards")).toBeVisible();
});

test("an approver with Comment approves, and the editor completes the task", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, session } = await createSharedSession(createUser, "comment");
  const fields = { needsApproval: true, approverId: ben.id };
  const task = await ann.createTask(session, "Press release", fields);
  const link = getSessionLink(session, { task: task.id });
  const annPage = await openApp(ann, { link });
  const benPage = await openApp(ben, { link });

  await annPage.getByRole("button", { name: "Ask for approval" }).click();
  await expect(benPage.getByText("Ann asks for your approval")).toBeVisible();
  await benPage.getByRole("button", { name: "Approve", exact: true }).click();
  await annPage.getByRole("button", { name: "Mark as completed" }).click();

  await expect(annPage.getByRole("button", { name: "Status: Completed" })).toBeVisible();
});

test("a reply sent from a long task scrolls into view", async ({ createUser, openApp }) => {
  const { ann, session } = await createSharedSession(createUser, "read");
  const task = await ann.createTask(session, "Press release", {
    description: "A line\n".repeat(30),
  });
  const page = await openApp(ann, { link: getSessionLink(session, { task: task.id }) });

  await page.getByRole("textbox", { name: "Comment" }).fill("Shorter now");
  await page.getByRole("button", { name: "Send" }).click();

  await expect(page.getByText("Shorter now").filter({ visible: true })).toBeInViewport();
});

test("offline, the cached board is readable and has no editing controls", async ({
  createUser,
  openApp,
}) => {
  const { ann, session, link } = await createSharedSession(createUser, "read");
  await ann.createTask(session, "Lock pricing");
  const page = await showBoard(await openApp(ann, { link }));
  await expect(page.getByRole("button", { name: "Move to…" })).toBeVisible();

  await goOffline(page);

  await expect(page.getByRole("button", { name: "Move to…" })).toHaveCount(0);
  await expect(getCard(getColumn(page, "Created"), "Lock pricing")).toBeVisible();
});

test("the board stays on its column when the window is resized", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann Lee");
  const session = await ann.createSession("Q3 Launch");
  await ann.createTask(session, "Book the venue");
  const page = await showBoard(await openApp(ann, { link: getSessionLink(session) }));
  await getStatusButton(page, "Pending").click();
  await expect.poll(async () => (await getColumn(page, "Pending").boundingBox()).x).toBe(16);

  await page.setViewportSize({ width: 320, height: 693 });

  await expect(getColumn(page, "Pending")).toBeInViewport({ ratio: 1 });
});

test("a board keeps its scroll offset when a section of 1,500 tasks is deleted", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, session, link } = await createSharedSession(createUser);
  const section = await ann.api.post(`/sessions/${session.id}/sections`, { name: "Venue" });
  const fields = { title: "Order chairs", status: "blocked", sectionId: section.id };

  for (let batchCount = 0; batchCount < 3; batchCount += 1) {
    const tasks = Array.from({ length: 500 }, () => ({ ...fields, id: randomUUID() }));
    await ann.api.post(`/sessions/${session.id}/tasks/bulk`, { tasks });
  }
  const page = await showBoard(await openApp(ben, { link }));
  await getStatusButton(page, "Blocked, 1,500 cards").click();
  await expect(getColumn(page, "Blocked").getByText("Venue").first()).toBeInViewport();

  // Offline, the whole change arrives at once, which is too large to merge.
  await goOffline(page);
  await ann.api.delete(`/sections/${section.id}`);
  const listTasks = () => ann.api.get(`/sessions/${session.id}/tasks`, { limit: 2000 });
  await expect
    .poll(async () => (await listTasks()).results.some(({ sectionId }) => sectionId))
    .toBe(false);
  const reload = page.waitForResponse(/\/tasks$/);
  await goOnline(page);
  await reload;

  await expect(getColumn(page, "Blocked").getByText("Venue")).toHaveCount(0);
  await expect(getCard(getColumn(page, "Blocked"), "Order chairs").first()).toBeInViewport();
});
