import type { Page } from "@playwright/test";

import { expect, getSessionLink, goOffline, goOnline, test, type TestUser } from "../support";

async function createSharedChecklist(owner: TestUser, commenter: TestUser) {
  const session = await owner.createSessionWith(commenter, "Q3 Launch", "comment");
  const checklist = await owner.api.post(`/sessions/${session.id}/checklists`, {
    title: "Launch day",
    items: [{ text: "Freeze the release" }, { text: "Brief support" }],
  });
  return { session, checklist };
}

function getCardHeader(page: Page, label: string) {
  return page.getByRole("button", { name: `Checklist: ${label}` });
}

test("a Chat Session has no Tasks or Calendar, and adds only checklists @acceptance", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Offsite ideas", { type: "chat" });
  const page = await openApp(ann, { link: getSessionLink(session) });

  await expect(page.getByRole("tab")).toHaveText(["Chat", "Media", "ToDo", "Mentions"]);
  await page.getByRole("button", { name: "Add to session" }).click();

  const menu = page.getByRole("dialog");
  await expect(menu.getByRole("button", { name: /^(Task|Event|Checklist)/ })).toHaveText([
    /^Checklist/,
  ]);
});

test("a checklist is typed with Enter, pasted into and reordered", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const page = await openApp(ann, { link: getSessionLink(await ann.createSession("Offsite")) });
  await page.getByRole("tab", { name: "ToDo" }).click();
  await page.getByRole("button", { name: "New checklist" }).click();

  await page.getByRole("textbox", { name: "Title" }).fill("To book");
  await page.getByRole("textbox", { name: "Item 1" }).fill("Flights");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("textbox", { name: "Item 2" })).toBeFocused();
  await page.keyboard.insertText("- House\n- Dinner");
  await page.getByRole("button", { name: "Reorder Dinner" }).click();
  await page.getByRole("button", { name: "Move up" }).click();
  await expect(page.getByRole("textbox", { name: "Item 2" })).toHaveValue("Dinner");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("checkbox")).toHaveText(["Flights", "Dinner", "House"]);
});

test("concurrent toggles of different items are both saved", async ({ createUser, openApp }) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const { session, checklist } = await createSharedChecklist(ann, ben);
  const annPage = await openApp(ann, { link: getSessionLink(session) });
  const benPage = await openApp(ben, { link: getSessionLink(session) });
  await expect(getCardHeader(benPage, "Launch day, 0 of 2")).toBeVisible();

  await Promise.all([
    annPage.getByRole("checkbox", { name: "Freeze the release" }).click(),
    benPage.getByRole("checkbox", { name: "Brief support" }).click(),
  ]);

  await expect(getCardHeader(annPage, "Launch day, 2 of 2")).toBeVisible();
  await expect(getCardHeader(benPage, "Launch day, 2 of 2")).toBeVisible();
  const { items } = await ann.api.get(`/checklists/${checklist.id}`);
  expect(items).toMatchObject([{ done: true }, { done: true }]);
});

test("saving the editor keeps a concurrent toggle", async ({ createUser, openApp }) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const { session, checklist } = await createSharedChecklist(ann, ben);
  const page = await openApp(ann, { link: getSessionLink(session, { checklist: checklist.id }) });
  await page.getByRole("textbox", { name: "Item 2" }).fill("Brief sales");
  await ben.api.patch(`/checklists/${checklist.id}/items/${checklist.items[1].id}`, { done: true });

  await page.getByRole("button", { name: "Save" }).click();

  await expect(getCardHeader(page, "Launch day, 1 of 2")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Brief sales" })).toBeChecked();
});

test("an item that is ticked offline is saved on reconnecting", async ({ createUser, openApp }) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const { session, checklist } = await createSharedChecklist(ann, ben);
  const page = await openApp(ben, { link: getSessionLink(session) });
  await expect(getCardHeader(page, "Launch day, 0 of 2")).toBeVisible();
  await goOffline(page);

  await page.getByRole("checkbox", { name: "Brief support" }).click();
  await expect(getCardHeader(page, "Launch day, 1 of 2, 1 to send")).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => ann.api.get(`/checklists/${checklist.id}`))
    .toMatchObject({ items: [{ done: false }, { done: true }] });
});
