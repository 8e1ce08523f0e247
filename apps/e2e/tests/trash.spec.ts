import type { Page } from "@playwright/test";

import {
  expect,
  fillField,
  getButton,
  getSessionLink,
  pressButton,
  test,
  type TestUser,
} from "../support";

async function createSharedTask(owner: TestUser, editor: TestUser, fields = {}) {
  const session = await owner.createSessionWith(editor, "Q3 Launch", "edit");
  return { session, task: await owner.createTask(session, "Order lanyards", fields) };
}

function getTaskCard(page: Page) {
  return page.getByRole("button", { name: /Order lanyards/ });
}

async function deleteOpenTask(page: Page) {
  await pressButton(page, "More actions");
  await pressButton(page, "Delete task");
}

async function openSessionTrash(page: Page) {
  await pressButton(page, "Session menu");
  await pressButton(page, "Trash");
}

test("Undo brings a deleted task back on every phone", async ({ createUser, openApp }) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const { session } = await createSharedTask(ann, ben);
  const annPage = await openApp(ann, { link: getSessionLink(session) });
  const benPage = await openApp(ben, { link: getSessionLink(session) });
  await getTaskCard(annPage).click();
  await deleteOpenTask(annPage);
  await expect(annPage.getByText("Deleted “Order lanyards”")).toBeVisible();
  await expect(getButton(benPage, "This task was deleted")).toBeVisible();

  await pressButton(annPage, "Undo");

  await expect(getTaskCard(annPage)).toBeVisible();
  await expect(getTaskCard(benPage)).toBeVisible();
});

test("Trash restores what someone else deleted, and opens it", async ({ createUser, openApp }) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const { session, task } = await createSharedTask(ann, ben);
  const page = await openApp(ann, { link: getSessionLink(session) });
  await openSessionTrash(page);
  await expect(page.getByText("Trash is empty")).toBeVisible();
  await ben.api.delete(`/tasks/${task.id}`);
  await expect(page.getByText(/Deleted by .?Ben/)).toBeVisible();

  await pressButton(page, "Restore Order lanyards");
  await pressButton(page, "Open");

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Order lanyards");
});

test("Delete forever asks first, and then erases", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  await ann.api.delete(`/tasks/${(await ann.createTask(session, "Order lanyards")).id}`);
  const page = await openApp(ann, { link: getSessionLink(session) });
  await openSessionTrash(page);

  await pressButton(page, /^Order lanyards/);
  await pressButton(page, "Delete forever");
  await pressButton(page.getByRole("dialog", { name: /forever\?$/ }), "Delete forever");

  await expect(page.getByText("Trash is empty")).toBeVisible();
  expect((await ann.api.get("/trash")).results).toEqual([]);
});

test("a session restored from the drawer's Trash returns for everyone", async ({
  createUser,
  openApp,
}) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const { session } = await createSharedTask(ann, ben);
  const [annPage, benPage] = [await openApp(ann), await openApp(ben)];
  await ann.api.delete(`/sessions/${session.id}`);
  await expect(benPage.getByText("No sessions yet")).toBeVisible();

  await pressButton(annPage, /^Account: /);
  await pressButton(annPage, "Trash");
  await pressButton(annPage, "Restore Q3 Launch");

  await expect(benPage.getByRole("button", { name: /Q3 Launch/ })).toBeVisible();
});

test("deleting a folder removes its file from open search results", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const folder = await ann.api.post(`/sessions/${session.id}/folders`, { name: "Drafts" });
  const file = { name: "Budget.txt", mimeType: "text/plain", buffer: Buffer.from("1k") };
  await ann.api.upload(`/sessions/${session.id}/files`, file, { folderId: folder.id });
  const page = await openApp(ann);
  await pressButton(page, "Search everything");
  await page.getByRole("searchbox").fill("budget");
  await expect(getButton(page, /^Budget.txt/)).toBeVisible();

  await ann.api.delete(`/folders/${folder.id}`);

  await expect(getButton(page, /^Budget.txt/)).toBeHidden();
});

test("two people edit one description, then delete and restore its task", async ({
  createUser,
  openApp,
}) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const { session, task } = await createSharedTask(ann, ben, { description: "200 blue" });
  const link = getSessionLink(session, { task: task.id });
  const [annPage, benPage] = [await openApp(ann, { link }), await openApp(ben, { link })];
  await fillField(annPage, "Description", "200 blue\nWith clips");
  await fillField(benPage, "Description", "200 blue\nBy Friday");
  await pressButton(benPage, "Done");
  await expect(annPage.getByText("Ben edited the description")).toBeVisible();
  await pressButton(annPage, "Done");
  await expect(annPage.getByText("Ben changed the description too")).toBeVisible();
  await pressButton(annPage, "Keep both and edit");
  await pressButton(annPage, "Save");
  await expect(benPage.getByText("Ann edited the description")).toBeVisible();
  await pressButton(annPage, "Back");

  await deleteOpenTask(benPage);
  await expect(getButton(annPage, "This task was deleted")).toBeVisible();
  await openSessionTrash(annPage);
  await pressButton(annPage, "Restore Order lanyards");

  await getTaskCard(benPage).click();
  await expect(benPage.getByRole("textbox", { name: "Description" })).toHaveValue(
    "200 blue\nBy Friday\nWith clips",
  );
});

test("a task that is deleted during an edit can be restored with that edit", async ({
  createUser,
  openApp,
}) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const { session, task } = await createSharedTask(ann, ben);
  const page = await openApp(ann, { link: getSessionLink(session, { task: task.id }) });
  await fillField(page, "Description", "With clips");
  await ben.api.delete(`/tasks/${task.id}`);

  await pressButton(page, "Keep my text");
  await pressButton(page, "Restore the task");
  await expect(page.getByText("Restored. Save to keep your changes.")).toBeVisible();
  await pressButton(page, "Save");

  await expect
    .poll(() => ann.api.get(`/tasks/${task.id}`))
    .toMatchObject({ description: "With clips" });
});

test("the link of a deleted task leads to its restore", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const task = await ann.createTask(session, "Order lanyards");
  await ann.api.delete(`/tasks/${task.id}`);
  const page = await openApp(ann, { link: getSessionLink(session, { task: task.id }) });

  await pressButton(page, "Open trash");
  await pressButton(page, "Restore Order lanyards");
  await expect(page.getByText("Trash is empty")).toBeVisible();
  await pressButton(page, "Go back");

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Order lanyards");
});
