import { readFile } from "node:fs/promises";

import { expect, getButton, getSessionLink, pressButton, test } from "../support";
import { failRequests } from "../support/network";

/** The preview's share sheet is the browser's download. */
async function saveExport(page, buttonName = "Export") {
  const button = getButton(page, buttonName);
  const [download] = await Promise.all([page.waitForEvent("download"), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test("a reader exports a session as an archive, and its tasks as a spreadsheet", async ({
  createUser,
  openApp,
}) => {
  const [ana, ben] = [await createUser("Ana Silva"), await createUser("Ben Okafor")];
  await ben.joinAccount(ana);
  const session = await ana.createSession("Summit");
  await ana.shareSession(session, ben, "read");
  await ana.createTask(session, "=SUM(A1:A9)");
  const page = await openApp(ben, { link: getSessionLink(session) });
  await pressButton(page, "Session menu");
  await pressButton(page, "Export…");

  const archive = await saveExport(page);
  await page.getByRole("radio", { name: /spreadsheet/ }).click();
  const spreadsheet = await saveExport(page);

  expect(archive.name).toMatch(/^Summit [\d-]+\.zip$/);
  expect(archive.content.includes("manifest.json")).toBe(true);
  expect(spreadsheet.name).toMatch(/^Summit [\d-]+\.csv$/);
  expect(spreadsheet.content.toString()).toContain(`"'=SUM(A1:A9)"`);
});

test("a user exports their own data after a failed attempt", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser("Ana Silva"));
  const stopFailing = await failRequests(page, "/me/export");
  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "Export my data");
  await pressButton(page, "Export");
  await expect(page.getByText("The server couldn't make the export.")).toBeVisible();
  stopFailing();

  const archive = await saveExport(page, "Retry");

  expect(archive.content.includes("data/profile.json")).toBe(true);
  await expect(getButton(page, "Save or share")).toBeVisible();
});
