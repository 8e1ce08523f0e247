import { expect, getSessionLink, goOffline } from "../support";
import { countPushes, getFeedTab, test } from "../support/notifications";

test("an entry under Mentions opens the message and becomes read", async ({ team, openApp }) => {
  await team.sendMention("pricing is ready");
  const page = await openApp(team.ben);
  await getFeedTab(page).click();
  await page.getByRole("tab", { name: "Mentions" }).click();

  await page.getByRole("button", { name: /^Unread, Ann mentioned you in Q3 Launch/ }).click();

  await expect(page.getByTestId("highlighted-message")).toContainText("@Ben pricing is ready");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByRole("button", { name: /^Ann mentioned you/ })).toBeVisible();
});

test("an assignment appears in the open feed and opens the task @acceptance", async ({
  team,
  openApp,
  openConnectedApp,
}) => {
  const task = await team.ann.createTask(team.session, "Write copy");
  const benPage = await openConnectedApp(team.ben);
  await getFeedTab(benPage).click();
  const link = getSessionLink(team.session, { task: task.id });
  const annPage = await openApp(team.ann, { link });
  await annPage.getByRole("button", { name: "More", exact: true }).click();
  await annPage.getByRole("button", { name: "Assignee" }).click();
  await annPage.getByRole("radio", { name: "Ben" }).click();

  await benPage.getByRole("button", { name: /^Unread, Ann assigned you a task/ }).click();

  await expect(benPage.getByRole("textbox", { name: "Title" })).toHaveValue("Write copy");
});

test("marking all read empties Unread and the badge", async ({ team, openApp }) => {
  await team.sendMention("first");
  await team.sendMention("second");
  const page = await openApp(team.ben);
  await page.getByRole("tab", { name: "Notifications, 2 unread" }).click();
  await page.getByRole("tab", { name: "Unread", exact: true }).click();

  await page.getByRole("button", { name: "Mark all as read" }).click();

  await expect(page.getByText("You're all caught up")).toBeVisible();
  await expect(getFeedTab(page)).toHaveAccessibleName("Notifications");
});

test("a muted session sends no push, and its mention stays in the feed", async ({
  team,
  openConnectedApp,
}) => {
  const question = await team.ben.sendMessage(team.session, "Is the venue booked?");
  await team.ben.api.patch(`/sessions/${team.session.id}/preferences`, { notify: "none" });
  const page = await openConnectedApp(team.ben);
  await getFeedTab(page).click();

  await team.ann.sendMessage(team.session, "Yes, for Friday", { replyToId: question.id });
  await team.sendMention("pricing is ready");

  await expect(page.getByRole("button", { name: /^Unread, / })).toHaveText([/Ann mentioned you/]);
  expect(await countPushes(page)).toBe(0);
});

test("a kind that is turned off reaches only the feed", async ({ team, openConnectedApp }) => {
  const page = await openConnectedApp(team.ben);
  await getFeedTab(page).click();
  await page.getByRole("button", { name: "Notification settings" }).click();
  const saveResponse = page.waitForResponse((response) => response.request().method() === "PATCH");
  await page.getByRole("switch", { name: "Mentions" }).click();
  await saveResponse;
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await team.sendMention("pricing is ready");

  await expect(page.getByRole("button", { name: /Ann mentioned you/ })).toBeVisible();
  expect(await countPushes(page)).toBe(0);
});

test("losing access removes the session's entries", async ({ team, openConnectedApp }) => {
  await team.sendMention("pricing is ready");
  const page = await openConnectedApp(team.ben);
  await getFeedTab(page).click();
  await expect(page.getByRole("button", { name: /Ann mentioned you/ })).toBeVisible();

  await team.ann.api.delete(`/grants/${team.grant.id}`);

  await expect(page.getByText("No notifications yet")).toBeVisible();
});

test("the feed can be read after an offline restart", async ({ team, openApp }) => {
  await team.sendMention("pricing is ready");
  const page = await openApp(team.ben);
  await getFeedTab(page).click();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("pageParams"));

  await goOffline(page);
  await page.reload();
  await getFeedTab(page).click();

  await expect(page.getByRole("button", { name: /Ann mentioned you/ })).toBeVisible();
});
