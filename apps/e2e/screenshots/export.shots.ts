import { defineScene, expect, getButton, goOffline, pressButton } from "../support";

const ROUTE = "/sessions/:id/export";
const IN_SESSION = { user: "Ana", session: "Q3 Launch" };

async function openExport(page) {
  await pressButton(page, "Session menu");
  await pressButton(page, "Export…");
  await expect(page.getByText("In the archive")).toBeVisible();
}

async function startExport(page) {
  await openExport(page);
  await pressButton(page, "Export");
}

defineScene("export-session", IN_SESSION, openExport);

defineScene("export-running", { ...IN_SESSION, hold: ROUTE }, async (page) => {
  await startExport(page);
  await expect(page.getByText("Starting…")).toBeVisible();
});

defineScene("export-ready", IN_SESSION, async (page) => {
  await startExport(page);
  await expect(getButton(page, "Save or share")).toBeVisible();
});

defineScene("export-error", { ...IN_SESSION, fail: ROUTE }, async (page) => {
  await startExport(page);
  await expect(getButton(page, "Retry")).toBeVisible();
});

defineScene("export-spreadsheet-offline", IN_SESSION, async (page) => {
  await openExport(page);
  await page.getByRole("radio", { name: /spreadsheet/ }).click();
  await goOffline(page);
  await expect(getButton(page, "Export")).toBeDisabled();
});

defineScene("export-my-data", { user: "Ana" }, async (page) => {
  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "Export my data");
  await expect(page.getByText("In the archive")).toBeVisible();
});
