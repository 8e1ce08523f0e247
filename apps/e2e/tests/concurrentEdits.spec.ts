import {
  createSharedSession,
  expect,
  fillField,
  getSessionLink,
  pressButton,
  test,
} from "../support";

test("two people add a line to one description, and both lines are kept", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, session } = await createSharedSession(createUser);
  const task = await ann.createTask(session, "Pricing page", { description: "Three plans" });
  const link = getSessionLink(session, { task: task.id });
  const annPage = await openApp(ann, { link });
  const benPage = await openApp(ben, { link });
  await fillField(annPage, "Description", "Three plans\nAdd the student plan");
  await fillField(benPage, "Description", "Three plans\nLegal wants the VAT note");
  await pressButton(benPage, "Done");
  await expect(annPage.getByText("Ben edited the description")).toBeVisible();

  await pressButton(annPage, "Done");
  await expect(annPage.getByText("Ben changed the description too")).toBeVisible();
  await pressButton(annPage, "Keep both and edit");
  await pressButton(annPage, "Save");

  await expect
    .poll(() => ann.api.get(`/tasks/${task.id}`))
    .toMatchObject({ description: "Three plans\nLegal wants the VAT note\nAdd the student plan" });
});

test("an inserted checklist item and another person's reordering both hold", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, session } = await createSharedSession(createUser);
  const { id, items } = await ann.api.post(`/sessions/${session.id}/checklists`, {
    title: "Press kit",
    items: ["Logos", "Photos", "Quotes"].map((text) => ({ text })),
  });
  const page = await openApp(ann, { link: getSessionLink(session, { checklist: id }) });
  await page.getByRole("textbox", { name: "Item 1" }).press("End");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("textbox", { name: "Item 2" })).toHaveValue("");
  await fillField(page, "Item 2", "Fact sheet");
  await ben.api.patch(`/checklists/${id}`, { itemMoves: [{ id: items[2].id, afterId: null }] });

  await pressButton(page, "Save");

  await expect
    .poll(async () => (await ann.api.get(`/checklists/${id}`)).items.map(({ text }) => text))
    .toEqual(["Quotes", "Logos", "Fact sheet", "Photos"]);
});

test("a task's edits are kept while a reply is turned into a task", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, session } = await createSharedSession(createUser);
  const task = await ann.createTask(session, "Pricing page");
  await ben.sendMessage(session, "Call the printer", { replyToId: task.messageId });
  const page = await openApp(ann, { link: getSessionLink(session, { task: task.id }) });
  await fillField(page, "Title", "Pricing page, final");

  await page.getByText("Call the printer").filter({ visible: true }).click({ delay: 700 });
  await pressButton(page, "Turn into task");
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Call the printer");
  await pressButton(page, "Save");

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Pricing page, final");
});
