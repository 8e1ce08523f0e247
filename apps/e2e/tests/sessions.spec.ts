import { expect, getSessionLink, longPress, pressButton, test } from "../support";

function getSessionRow(page, name) {
  return page.getByRole("button", { name: new RegExp(name) });
}

test("a new user creates a Full session and sees its seven views @acceptance", async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser("Ann"));
  await expect(page.getByText("No sessions yet")).toBeVisible();

  await pressButton(page, "Create a session");
  await page.getByRole("textbox", { name: "Name" }).fill("Q3 Launch");
  await pressButton(page, "Create");

  await expect(page.getByRole("heading", { name: "Q3 Launch" })).toBeVisible();
  await expect(page.getByRole("tab")).toHaveText([
    "Chat",
    "Tasks",
    "Calendar",
    "Files",
    "Media",
    "ToDo",
    "Mentions",
  ]);
  await expect(page.getByRole("tab", { name: "Mentions" })).toBeInViewport({ ratio: 1 });
});

test("a label created in the editor filters the list", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  await ann.createSession("Hiring");
  const page = await openApp(ann, { link: getSessionLink(await ann.createSession("Q3 Launch")) });
  await pressButton(page, "Session menu");
  await pressButton(page, "Edit session");
  await pressButton(page, "New label");
  await page.getByRole("textbox", { name: "Label name" }).fill("Marketing");
  await pressButton(page, "Create label");
  await expect(page.getByRole("checkbox", { name: "Marketing" })).toBeChecked();
  await pressButton(page, "Save");
  await expect(page.getByRole("tab", { name: "Chat" })).toBeVisible();
  await pressButton(page, "Back");

  await pressButton(page, "Filter");
  await pressButton(page, "Label");
  await page.getByRole("radio", { name: "Marketing" }).click();

  await expect(getSessionRow(page, "Q3 Launch")).toBeVisible();
  await expect(getSessionRow(page, "Hiring")).toBeHidden();
});

test("an archived session is read-only and moves to the Archived tab @acceptance", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const page = await openApp(ann, { link: getSessionLink(await ann.createSession("Q3 Launch")) });
  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();

  await pressButton(page, "Session menu");
  await pressButton(page, "Archive");

  await expect(page.getByText("archived and read-only")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Message" })).toBeHidden();
  await pressButton(page, "Back");
  await expect(page.getByText("No active sessions")).toBeVisible();
  await expect(page.getByText("Your finished sessions are under Archived.")).toBeVisible();
  await page.getByRole("tab", { name: "Archived" }).click();
  await expect(getSessionRow(page, "Q3 Launch")).toBeVisible();
});

test("deleting a session returns to the list", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const page = await openApp(ann, { link: getSessionLink(await ann.createSession("Q3 Launch")) });

  await pressButton(page, "Session menu");
  await pressButton(page, "Delete session");
  await page
    .getByRole("dialog", { name: "Delete “Q3 Launch”?" })
    .getByRole("button", { name: "Delete session" })
    .click();

  await expect(page.getByText("No sessions yet")).toBeVisible();
});

test("a pinned session stays above a more recent one after a restart", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  await ann.createSession("Hiring");
  await ann.createSession("Q3 Launch");
  const page = await openApp(ann);

  await longPress(getSessionRow(page, "Hiring"));
  await pressButton(page, "Pin to top");
  await expect.poll(() => ann.findSession("Hiring")).toMatchObject({ pinned: true });
  await page.reload();

  await expect(page.getByRole("heading", { name: "Pinned" })).toBeVisible();
  await expect(getSessionRow(page, "Hiring|Q3 Launch")).toContainText(["Hiring", "Q3 Launch"]);
});

test("a session that is marked unread from its header is unread in the list", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  await ann.sendMessage(session, "Call the venue");
  const page = await openApp(ann, { link: getSessionLink(session) });

  await pressButton(page, "Session menu");
  await pressButton(page, "Mark as unread");

  await expect(getSessionRow(page, "Q3 Launch").getByLabel("1 unread")).toBeVisible();
});

test("leaving a session removes it and hands the user's task to the owner", async ({
  createUser,
  openApp,
}) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const session = await ann.createSessionWith(ben, "Q3 Launch", "edit");
  const task = await ann.createTask(session, "Book the venue", { assigneeId: ben.id });
  const page = await openApp(ben, { link: getSessionLink(session) });

  await pressButton(page, "Session menu");
  await pressButton(page, "Leave session");
  await expect(page.getByRole("button", { name: /Q3 Launch.*1 task.*Ann/ })).toBeVisible();
  await pressButton(page, "Leave session");

  await expect(page.getByText("You left “Q3 Launch”")).toBeVisible();
  await expect(page.getByText("No sessions yet")).toBeVisible();
  expect(await ann.api.get(`/tasks/${task.id}`)).toMatchObject({ assigneeId: ann.id });
});

test("a session that the whole account has is muted instead of left", async ({
  createUser,
  openApp,
}) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  await ben.joinAccount(ann);
  const session = await ann.createSession("Office banter");
  const grant = { targetType: "account", targetId: ann.me.accountId, level: "comment" };
  await ann.api.post(`/sessions/${session.id}/grants`, grant);
  const page = await openApp(ben);

  await longPress(getSessionRow(page, "Office banter"));
  await pressButton(page, "Leave session");
  await pressButton(page, "Mute session");

  await expect(getSessionRow(page, "Office banter").getByLabel("Muted")).toBeVisible();
});
