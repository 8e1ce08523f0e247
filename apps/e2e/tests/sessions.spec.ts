import { expect, getSessionLink, pressButton, test } from "../support";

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
