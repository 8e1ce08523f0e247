import { expect, getSessionLink, launchApp } from "../support";
import { countPushes, getFeedTab, test } from "../support/notifications";

declare const threadworkFakes: {
  runPoll: () => Promise<void>;
  listScheduledPushes: () => { body: string }[];
};

test("a mention sends a push and a Mentions entry that open the message @acceptance", async ({
  team,
  openApp,
  openConnectedApp,
}) => {
  const benPage = await openConnectedApp(team.ben);
  const annPage = await openApp(team.ann, { link: getSessionLink(team.session) });
  const input = annPage.getByRole("textbox", { name: "Message" });
  await input.pressSequentially("Pricing is ready @Be");
  await annPage.getByRole("button", { name: "Mention Ben" }).click();
  await annPage.getByRole("button", { name: "Send", exact: true }).click();

  await benPage.getByTestId("push-banner").getByText("Ann mentioned you in Q3 Launch").click();

  await expect(benPage.getByTestId("highlighted-message")).toContainText("Pricing is ready @Ben");

  await benPage.getByRole("tab", { name: "Mentions" }).click();
  await benPage.getByText("Pricing is ready").filter({ visible: true }).click();

  await expect(benPage.getByRole("tab", { name: "Chat", selected: true })).toBeVisible();
});

test("the chat on screen gets no push", async ({ team, openConnectedApp }) => {
  const page = await openConnectedApp(team.ben, getSessionLink(team.session));
  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();

  await team.sendMention("pricing is ready");
  await team.ann.createTask(team.session, "Write copy", { assigneeId: team.ben.id });

  await expect(page.getByTestId("push-banner")).toContainText("Ann assigned you a task");
  expect(await countPushes(page)).toBe(1);
});

test("a reply sends a push that opens it", async ({ team, openConnectedApp }) => {
  const question = await team.ben.sendMessage(team.session, "Is the venue booked?");
  const page = await openConnectedApp(team.ben);

  await team.ann.sendMessage(team.session, "Yes, for Friday", { replyToId: question.id });
  await page.getByTestId("push-banner").getByText("Ann replied to you in Q3 Launch").click();

  await expect(page.getByTestId("highlighted-message")).toContainText("Yes, for Friday");
});

test("each message sends a push and updates one entry", async ({ team, openConnectedApp }) => {
  await team.ben.api.patch(`/sessions/${team.session.id}/preferences`, { notify: "all" });
  const page = await openConnectedApp(team.ben);
  await getFeedTab(page).click();
  await team.ann.sendMessage(team.session, "Call me now");
  await expect(page.getByTestId("push-banner")).toContainText("Call me now");

  await team.ann.sendMessage(team.session, "The venue cancelled");

  await expect(page.getByTestId("push-banner")).toContainText("The venue cancelled");
  await expect(page.getByRole("button", { name: /^Unread, Ann wrote in Q3 Launch/ })).toHaveText([
    /The venue cancelled/,
  ]);
});

test("@everyone from the suggestions notifies the others", async ({
  team,
  createUser,
  openApp,
  openConnectedApp,
}) => {
  const cara = await createUser("Cara");
  await cara.joinAccount(team.ann);
  await team.ann.shareSession(team.session, cara, "read");
  const benPage = await openConnectedApp(team.ben);
  const annPage = await openApp(team.ann, { link: getSessionLink(team.session) });

  await annPage.getByRole("textbox", { name: "Message" }).pressSequentially("Doors open @ev");
  await annPage.getByRole("button", { name: "Mention everyone" }).click();
  await annPage.getByRole("button", { name: "Send", exact: true }).click();

  await expect(benPage.getByTestId("push-banner")).toContainText("Ann mentioned everyone");
});

test("a follower is notified when the task is completed", async ({ team, openConnectedApp }) => {
  const task = await team.ann.createTask(team.session, "Write copy");
  const page = await openConnectedApp(team.ben, getSessionLink(team.session, { task: task.id }));
  await page.getByRole("button", { name: "Follow task" }).click();
  await expect(page.getByRole("button", { name: "Unfollow task" })).toBeEnabled();
  await page.getByRole("button", { name: "Back" }).click();

  await team.ann.api.patch(`/tasks/${task.id}`, { status: "completed" });

  await expect(page.getByTestId("push-banner")).toContainText("Ann completed a task");
});

test("the poll does not repeat a push from the socket", async ({ team, openConnectedApp }) => {
  const page = await openConnectedApp(team.ben);
  await team.sendMention("pricing is ready");
  await expect(page.getByTestId("push-banner")).toBeVisible();

  await page.evaluate(() => threadworkFakes.runPoll());

  expect(await countPushes(page)).toBe(1);
});

test("the phone schedules a reminder, follows changes, and opens its task", async ({
  team,
  createPhone,
}) => {
  const hourMs = 3_600_000;
  const dueTime = Date.now() + 3 * hourMs;
  const fields = { assigneeId: team.ben.id, dueAt: new Date(dueTime).toISOString() };
  const createTask = (title) =>
    team.ann.createTask(team.session, title, { ...fields, dueAllDay: false });
  await createTask("Send the invoice");
  const deletedTask = await createTask("Book the venue");
  const page = await createPhone(team.ben);
  await page.addInitScript(() => localStorage.setItem("fakePermission.push", "granted"));
  await launchApp(page);
  const listScheduled = () => page.evaluate(() => threadworkFakes.listScheduledPushes());
  await expect.poll(listScheduled).toHaveLength(2);

  await team.ann.api.delete(`/tasks/${deletedTask.id}`);
  await expect
    .poll(listScheduled)
    .toEqual([expect.objectContaining({ body: expect.stringContaining("Send the invoice") })]);

  await page.clock.setSystemTime(dueTime - hourMs);
  await page.getByTestId("push-banner").getByText("Send the invoice").click();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Send the invoice");
});

test("a tapped push does not navigate again after the app returns", async ({
  team,
  openConnectedApp,
}) => {
  const page = await openConnectedApp(team.ben);
  await team.sendMention("pricing is ready");
  await page.getByTestId("push-banner").click();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(getFeedTab(page)).toBeVisible();
  const syncResponse = page.waitForResponse(/\/sync\?/);

  await page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
  await syncResponse;

  await expect(getFeedTab(page)).toBeVisible();
});
