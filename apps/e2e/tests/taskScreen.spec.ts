import {
  expect,
  fillField,
  getButton,
  getSessionLink,
  goOffline,
  goOnline,
  pickFiles,
  pressButton,
  test,
} from "../support";

async function createTask(createUser) {
  const ann = await createUser("Ann Lee");
  const session = await ann.createSession("Q3 Launch");
  const task = await ann.createTask(session, "Pricing page");
  return { ann, session, task, link: getSessionLink(session, { task: task.id }) };
}

test("typed subtasks are saved, and ToDo leads back to their task", async ({
  createUser,
  openApp,
}) => {
  const { ann, link } = await createTask(createUser);
  const page = await openApp(ann, { link });

  await pressButton(page, "Add subtask");
  await fillField(page, "Subtask 1", "Agree the discount");
  await page.keyboard.press("Enter");
  await fillField(page, "Subtask 2", "Update the table");
  await pressButton(page, "Back");
  await expect(page.getByRole("textbox", { name: "Title" })).toBeHidden();
  await page.getByRole("tab", { name: "ToDo" }).click();
  await pressButton(page, "Subtasks: Pricing page, 0 of 2");

  await expect(page.getByRole("textbox", { name: "Subtask 2" })).toHaveValue("Update the table");
});

test("a subtask that is ticked offline is sent on reconnecting", async ({
  createUser,
  openApp,
}) => {
  const { ann, task, link } = await createTask(createUser);
  await ann.api.patch(`/tasks/${task.id}/subtasks`, { items: [{ text: "Agree the discount" }] });
  const page = await openApp(ann, { link });
  await expect(page.getByRole("textbox", { name: "Subtask 1" })).toBeVisible();
  await goOffline(page);
  await expect(page.getByRole("textbox", { name: "Subtask 1" })).toBeHidden();

  await page.getByRole("checkbox", { name: "Agree the discount" }).click();
  await expect(page.getByText("1 to send")).toBeVisible();
  await goOnline(page);

  await expect.poll(() => ann.api.get(`/tasks/${task.id}`)).toMatchObject({ doneSubtaskCount: 1 });
});

test("an attached file joins the strip", async ({ createUser, openApp }) => {
  const { ann, link } = await createTask(createUser);
  const page = await openApp(ann, { link });
  const file = { name: "Prices.txt", mimeType: "text/plain", buffer: Buffer.from("10, 20, 30") };

  await pressButton(page, "Add attachment");
  await pickFiles(getButton(page, "File"), [file]);

  await expect(getButton(page, "Attachment Prices.txt")).toBeVisible();
});

test("a change and a nested reply share the timeline", async ({ createUser, openApp }) => {
  const { ann, session, task, link } = await createTask(createUser);
  const comment = await ann.sendMessage(session, "Yearly first?", { replyToId: task.messageId });
  await ann.sendMessage(session, "Yes, agreed", { replyToId: comment.id });
  const page = await openApp(ann, { link });

  await pressButton(page, "More");
  await pressButton(page, "Due date");
  await pressButton(page, "Tomorrow");

  await expect(getButton(page, "Due date: Tomorrow")).toBeVisible();
  await expect(page.getByText("Ann set the due date to")).toBeVisible();
  await expect(page.getByText("Yes, agreed").filter({ visible: true })).toBeVisible();
});

test("the screen follows its task to another session, and back on Undo", async ({
  createUser,
  openApp,
}) => {
  const { ann, task, link } = await createTask(createUser);
  await ann.createSession("Website");
  await ann.api.patch(`/tasks/${task.id}/subtasks`, { items: [{ text: "Agree the discount" }] });
  const page = await openApp(ann, { link });

  await pressButton(page, "More actions");
  await pressButton(page, "Move to session");
  await page.getByRole("radio", { name: "Website" }).click();
  await pressButton(page, "Move");
  await expect(page.getByText("Website", { exact: true }).filter({ visible: true })).toBeVisible();
  await pressButton(page, "Undo");

  await expect(
    page.getByText("Q3 Launch", { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Subtask 1" })).toHaveValue("Agree the discount");
});
