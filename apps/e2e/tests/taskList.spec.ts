import type { Page } from "@playwright/test";

import {
  countTouches,
  expect,
  getButton,
  getSessionLink,
  longPress,
  swipeRow,
  test,
} from "../support";

const OVERDUE = { dueAt: "2020-01-06T00:00:00Z", dueAllDay: true };

const getTab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole("heading", { name });
/** A row has a checkbox beside it, unlike the task's card in the chat. */
const getRow = (page: Page, title: string) =>
  page.getByRole("checkbox", { name: `Complete ${title}` }).locator("+ [role=button]");

async function showList(page: Page) {
  await getTab(page, "Tasks").click();
  await getTab(page, "List").click();
}

test("a task is postponed in two touches, and Undo restores its date", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const task = await ann.createTask(session, "Pay the venue", { ...OVERDUE, assigneeId: ann.id });
  const page = await openApp(ann);
  await page.getByRole("tab", { name: "My Tasks" }).click();
  await expect(getHeading(page, "Overdue · 1")).toBeVisible();

  const touchCount = await countTouches(page, async () => {
    await swipeRow(getRow(page, "Pay the venue"), "left");
    await getButton(page.getByRole("dialog"), "Tomorrow").click();
  });

  expect(touchCount).toBe(2);
  await expect(getRow(page, "Pay the venue")).toContainText("Tomorrow");
  await getButton(page, "Undo").click();
  await expect(getHeading(page, "Overdue · 1")).toBeVisible();
  expect(Date.parse((await ann.api.get(`/tasks/${task.id}`)).dueAt)).toBe(
    Date.parse(OVERDUE.dueAt),
  );
});

test("a swipe to the right completes a task and stays on the list", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  await ann.createTask(session, "Pay the venue");
  const page = await openApp(ann, { link: getSessionLink(session) });
  await showList(page);

  await swipeRow(getRow(page, "Pay the venue"), "right");

  await expect(getHeading(page, "Completed · 1")).toBeVisible();
  await expect(getTab(page, "Tasks")).toHaveAttribute("aria-selected", "true");
});

test("selected tasks move to another session, and Undo brings them back", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const target = await ann.createSession("Offsite");
  for (const title of ["Pay the venue", "Book flights", "Lock pricing"]) {
    await ann.createTask(session, title);
  }
  const page = await openApp(ann, { link: getSessionLink(session) });
  await showList(page);

  await longPress(getRow(page, "Pay the venue"));
  await getButton(page, "Select").click();
  await page.getByRole("checkbox", { name: "Book flights", exact: true }).last().click();
  await getButton(page.getByRole("toolbar"), "Move").click();
  await page.getByRole("radio", { name: "Another session" }).click();
  await page.getByRole("radio", { name: "Offsite" }).click();
  await getButton(page.getByRole("dialog"), "Move").click();

  await expect(getHeading(page, "Open · 1")).toBeVisible();
  expect((await ann.api.get(`/sessions/${target.id}/tasks`)).results).toHaveLength(2);
  await getButton(page, "Undo").click();
  await expect(getHeading(page, "Open · 3")).toBeVisible();
});

test("a link to a task opens it after it has moved to another session", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const target = await ann.createSession("Offsite");
  const task = await ann.createTask(session, "Pay the venue");
  await ann.api.post("/tasks/bulk-move", { tasks: [{ id: task.id, sessionId: target.id }] });

  const page = await openApp(ann, { link: getSessionLink(session, { task: task.id }) });

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Pay the venue");
});
