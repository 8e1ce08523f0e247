import type { Page } from "@playwright/test";

import {
  countTouches,
  expect,
  getButton,
  getSessionLink,
  goOffline,
  longPress,
  test,
} from "../support";
import { addQuickTask } from "../support/quickAdd";

const openMyTasks = (page: Page) => page.getByRole("tab", { name: "My Tasks" }).click();

test("a message becomes a task in three touches, and its assignee replies and completes it", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const ben = await createUser("Ben");
  const session = await ann.createSessionWith(ben, "Q3 Launch", "edit");
  const timeZone = "America/Los_Angeles";
  const annPage = await openApp(ann, { link: getSessionLink(session), timeZone });
  const benPage = await openApp(ben);
  await openMyTasks(benPage);
  const composer = annPage.getByRole("textbox", { name: "Message" });
  await composer.pressSequentially("@Be");
  await getButton(annPage, "Mention Ben").click();
  await composer.pressSequentially("send the deck by Friday 5pm");
  await getButton(annPage, "Send").click();
  await expect(getButton(annPage, "Message actions")).toBeVisible();
  // The stored message replaces the pending row, which would cancel a press on it.
  await expect(annPage.getByText("Sending…")).toBeHidden();

  const touchCount = await countTouches(annPage, async () => {
    await longPress(
      annPage.getByText("send the deck by Friday 5pm").filter({ visible: true }).last(),
    );
    await getButton(annPage, "Turn into task").click();
    await getButton(annPage, "Save").click();
  });

  expect(touchCount).toBe(3);
  const card = getButton(annPage, /^Send the deck/).last();
  await expect(card).toBeVisible();
  const [task] = (await ben.api.get("/me/tasks")).results;
  expect(task).toMatchObject({ title: "Send the deck", assigneeId: ben.id, dueAllDay: false });
  expect(
    new Date(task.dueAt).toLocaleString("en-US", { timeZone, weekday: "long", hour: "numeric" }),
  ).toMatch(/^Friday,? 5\sPM$/);

  await getButton(benPage, /^Send the deck/).click();
  await benPage.getByRole("textbox", { name: "Comment" }).fill("Sent it just now");
  await getButton(benPage, "Send").click();
  await expect(annPage.getByText("Sent it just now").filter({ visible: true })).toBeVisible();
  await getButton(benPage, "Back").click();
  await benPage.getByRole("checkbox", { name: "Complete Send the deck" }).click();

  await expect(benPage.getByRole("heading", { name: "All done" })).toBeVisible();
  await expect(card).toContainText("Completed");
});

test("the owner of a Chat session converts it on the way to a task", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Offsite", { type: "chat" });
  await ann.sendMessage(session, "book the venue tomorrow");
  const page = await openApp(ann, { link: getSessionLink(session) });

  await getButton(page, "Message actions").click();
  await getButton(page, "Turn into task").click();
  await getButton(page, "Convert").click();

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Book the venue");
  await expect(getButton(page, "Due date: Tomorrow")).toBeVisible();
});

test("quick add reads the due date and remembers the session", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  await ann.createSession("Personal");
  const newerSession = await ann.createSession("Q3 Launch");
  const page = await openApp(ann);
  await openMyTasks(page);

  await getButton(page, "New task").click();
  await getButton(page, "Session: Q3 Launch").click();
  await page.getByRole("radio", { name: "Personal" }).click();
  await addQuickTask(page, "Book flights tomorrow at 5pm");

  await expect(getButton(page, /^Book flights/)).toContainText(/Personal.*Tomorrow, 5:00\sPM/);
  await ann.sendMessage(newerSession, "Now the most recently active session");
  await getButton(page, "New task").click();
  await expect(getButton(page, "Session: Personal")).toBeVisible();
});

test("the Today chip is live and scrolls to today's tasks", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const overdueFields = { assigneeId: ann.id, dueAt: "2020-01-01T09:00:00Z" };
  for (let index = 0; index < 15; index++) await ann.createTask(session, "Late", overdueFields);
  const page = await openApp(ann);
  await expect(getButton(page, "15 overdue")).toBeVisible();
  await expect(getButton(page, /^\d+ today$/)).toBeHidden();

  const dueAt = `${new Date().toISOString().slice(0, 10)}T00:00:00Z`;
  await ann.createTask(session, "Pay the venue", { assigneeId: ann.id, dueAt, dueAllDay: true });
  await getButton(page, "1 today").click();

  await expect(getButton(page, /^Pay the venue/)).toBeInViewport();
});

test("a task opens offline although its session was never opened", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  await ann.createTask(session, "Pay the venue", { assigneeId: ann.id, description: "IBAN 123" });
  const page = await openApp(ann);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("IBAN 123");
  await goOffline(page);
  await page.reload();

  await openMyTasks(page);
  await getButton(page, /^Pay the venue/).click();

  await expect(page.getByRole("textbox", { name: "Description" })).toHaveValue("IBAN 123");
});
