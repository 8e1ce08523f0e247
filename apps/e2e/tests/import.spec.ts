import { expect, getButton, getSessionLink, launchApp, pressButton, test } from "../support";
import {
  buildCsvFile,
  buildTrelloFile,
  chooseImportFile,
  openSessionImport,
  readWorkbookFile,
} from "../support/imports";

async function chooseMapping(page, chipName, optionName) {
  await pressButton(page, chipName);
  await page.getByRole("radio", { name: optionName }).click();
}

test("a Trello board becomes a new session, and its assignee is notified", async ({
  createUser,
  openApp,
}) => {
  const [ana, ben] = [await createUser("Ana Silva"), await createUser("Ben Okafor")];
  await ben.joinAccount(ana);
  await ana.createSession("General");
  const page = await openApp(ana);

  await pressButton(page, "New session");
  await pressButton(page, /^Or import tasks/);
  await chooseImportFile(page, buildTrelloFile());
  await expect(getButton(page, "Ben Okafor: Ben Okafor")).toBeVisible();
  await expect(getButton(page, "With the landlord: Section")).toBeVisible();
  await pressButton(page, "Import 3 tasks");

  await expect(page.getByRole("heading", { name: "Imported 3 tasks" })).toBeVisible();
  await expect(page.getByText("Old floor plan")).toBeVisible();
  await pressButton(page, "Open tasks");
  await expect(page.getByRole("heading", { name: "Office move" })).toBeVisible();
  await expect(getButton(page, /Book the movers/)).toBeVisible();
  await page.getByRole("tab", { name: "Chat" }).click();
  await expect(page.getByText(/imported 3 tasks from Trello/).last()).toBeVisible();
  await expect(page.getByText(/The deposit is paid/)).toBeHidden();

  const benPage = await openApp(ben);
  await benPage.getByRole("tab", { name: /Notifications/ }).click();
  await pressButton(benPage, /Sign the lease/);
  await expect(benPage.getByText(/The deposit is paid/)).toBeVisible();
});

test("a workbook is imported with the answer and corrections of its preview", async ({
  createUser,
  openApp,
}) => {
  const ana = await createUser("Ana Silva");
  const session = await ana.createSession("Summit");
  const page = await openApp(ana, { link: getSessionLink(session) });

  await page.getByRole("tab", { name: "Tasks" }).click();
  await pressButton(page, "Import tasks");
  await chooseImportFile(page, readWorkbookFile());
  await expect(page.getByText("Is 03/04/2030 in March or April?", { exact: true })).toBeVisible();
  await expect(getButton(page, "Import 4 tasks")).toBeDisabled();
  await page.getByRole("radio", { name: "3 April" }).click();
  await chooseMapping(page, /^With the printer:/, "Blocked");
  await chooseMapping(page, "Priya: Nobody", "Ana Silva (you)");
  await pressButton(page, "Import 4 tasks");

  await expect(page.getByRole("heading", { name: "Imported 4 tasks" })).toBeVisible();
  await expect(page.getByText(/Row 6.*TBD/)).toBeVisible();
  await pressButton(page, "Open tasks");
  await expect(getButton(page, /Send the agenda/)).toBeVisible();
  expect((await ana.api.get(`/sessions/${session.id}/tasks`)).results).toContainEqual(
    expect.objectContaining({
      title: "Print the badges",
      description: "Budget: 300",
      status: "blocked",
      assigneeId: ana.id,
      dueAt: "2030-06-05T00:00:00.000Z",
    }),
  );
});

test("an import is undone after the app restarts", async ({ createUser, openApp }) => {
  const ana = await createUser("Ana Silva");
  const session = await ana.createSession("Summit");
  await ana.createTask(session, "Choose a theme");
  const page = await openApp(ana, { link: getSessionLink(session) });
  await openSessionImport(page);
  await chooseImportFile(page, buildCsvFile("plan.csv", [["Task"], ["Book the hall"]]));
  await pressButton(page, "Import 1 task");
  await expect(page.getByRole("heading", { name: "Imported 1 task" })).toBeVisible();

  await launchApp(page, getSessionLink(session));
  await openSessionImport(page);
  await pressButton(page, /^plan\.csv/);
  await pressButton(page, "Undo import");
  await pressButton(page, "Move to trash");

  await expect(page.getByRole("heading", { name: "Import undone" })).toBeVisible();
  await pressButton(page, "Open trash");
  await expect(page.getByText("Book the hall")).toBeVisible();
  const { results } = await ana.api.get(`/sessions/${session.id}/tasks`);
  expect(results.map(({ title }) => title)).toEqual(["Choose a theme"]);
});
