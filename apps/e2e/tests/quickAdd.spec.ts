import {
  countTouches,
  createSharedSession,
  expect,
  failRequests,
  fillField,
  getButton,
  goOffline,
  goOnline,
  pressButton,
  test,
} from "../support";
import { openCalendar } from "../support/calendar";
import { addQuickTask } from "../support/quickAdd";

async function createTeamSession(createUser) {
  const { ann, ben, session, link } = await createSharedSession(createUser);
  const listTasks = async () => {
    const { results } = await ann.api.get(`/sessions/${session.id}/tasks`);
    return results.sort((a, b) => a.title.localeCompare(b.title));
  };
  return { ann, ben, link, listTasks };
}

async function openFromChat(page) {
  await pressButton(page, "Add to session");
  await pressButton(page, "Task");
}

test("a task with an owner and a date takes two touches, and each further one takes one", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, link, listTasks } = await createTeamSession(createUser);
  const page = await openApp(ann, { link });
  await page.getByRole("tab", { name: "Tasks", exact: true }).click();

  // Typing goes to whatever has the focus, so a field that needed a touch would fail the test.
  async function typeAndAdd(text, expectedStatus) {
    await expect(page.getByRole("textbox", { name: "Task" })).toBeFocused();
    await page.keyboard.type(text);
    await pressButton(page, "Add task");
    await expect(page.getByText(expectedStatus)).toBeVisible();
  }
  const firstTouchCount = await countTouches(page, async () => {
    await pressButton(page, "New task");
    await typeAndAdd("Send the invoice @Ben by 28 July 2099", "1 added");
  });
  const furtherTouchCount = await countTouches(page, () =>
    typeAndAdd("Book the venue @Ann 3 August 2099", "2 added"),
  );

  expect([firstTouchCount, furtherTouchCount]).toEqual([2, 1]);
  expect(await listTasks()).toMatchObject([
    { title: "Book the venue", assigneeId: ann.id, dueAt: expect.stringContaining("2099-08-03") },
    { title: "Send the invoice", assigneeId: ben.id, dueAt: expect.stringContaining("2099-07-28") },
  ]);
});

test("a pasted list becomes several tasks", async ({ createUser, openApp }) => {
  const { ann, ben, link, listTasks } = await createTeamSession(createUser);
  const page = await openApp(ann, { link });
  await openFromChat(page);

  await fillField(
    page,
    "Task",
    "1. Book the venue @Ben\r\n\r\n2. Order food every Monday\r\n3. Print badges\r\n",
  );
  await pressButton(page, "Add 3 tasks");

  await expect(page.getByText("3 added")).toBeVisible();
  expect(await listTasks()).toMatchObject([
    { title: "Book the venue", assigneeId: ben.id },
    { title: "Order food", recurrence: { rule: "FREQ=WEEKLY;BYDAY=MO" } },
    { title: "Print badges", assigneeId: null },
  ]);
});

test("a task that is added on a day of the calendar is due on that day", async ({
  createUser,
  openApp,
}) => {
  const { ann, link, listTasks } = await createTeamSession(createUser);
  const page = await openApp(ann, { link });
  await openCalendar(page);
  await pressButton(page, /^\w+, \w+ 15\b/);

  await pressButton(page, "Add a task on this day");
  await addQuickTask(page, "Book the venue");

  expect(await listTasks()).toMatchObject([
    { dueAt: expect.stringContaining("-15T00:00"), dueAllDay: true },
  ]);
});

test("a person without a Full session gets a private one", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const page = await openApp(ann);
  await page.getByRole("tab", { name: "My Tasks" }).click();

  await pressButton(page, "New task");
  await addQuickTask(page, "Renew my passport");

  await expect(getButton(page, /^Renew my passport/)).toBeVisible();
  expect((await ann.api.get("/sessions")).results).toMatchObject([
    { type: "full", peopleCount: 1 },
  ]);
});

test("a task that is added as the connection drops arrives after a restart", async ({
  createUser,
  openApp,
}) => {
  const { ann, link, listTasks } = await createTeamSession(createUser);
  const page = await openApp(ann, { link });
  await openFromChat(page);
  await fillField(page, "Task", "Book the venue");
  const stopFailing = await failRequests(page, "POST /sessions/:id/tasks");

  await pressButton(page, "Add task");
  await expect(page.getByText("Adding 1…")).toBeVisible();
  await goOffline(page);
  await expect(page.getByText("1 waiting to send")).toBeVisible();
  await page.reload();
  stopFailing();
  await goOnline(page);

  await expect.poll(listTasks).toMatchObject([{ title: "Book the venue" }]);
});

test("More details continues with what was typed, and uses it up", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, link, listTasks } = await createTeamSession(createUser);
  const page = await openApp(ann, { link });
  await openFromChat(page);
  await fillField(page, "Task", "Book the venue @Ben");

  await pressButton(page, "More details");
  await pressButton(page, "Save");

  await expect.poll(listTasks).toMatchObject([{ title: "Book the venue", assigneeId: ben.id }]);
  await openFromChat(page);
  await expect(page.getByRole("textbox", { name: "Task" })).toHaveValue("");
});
