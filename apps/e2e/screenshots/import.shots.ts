import { defineScene, expect, getButton, goOffline, holdRequests, pressButton } from "../support";
import {
  buildCsvFile,
  buildTrelloFile,
  chooseImportFile,
  openSessionImport,
} from "../support/imports";

const OWNERS = ["Ben", "Chen", "Priya"];
const SECTIONS = ["Venue", "Speakers", "Travel", "Catering", "Marketing"];

function buildPlanFile() {
  const rows = Array.from({ length: 48 }, (_, index) => [
    `Confirm speaker ${index + 1}`,
    OWNERS[index % OWNERS.length],
    index % 9 === 8 ? "TBD" : "03/04/2030",
    SECTIONS[index % SECTIONS.length],
    4500 - index * 50,
  ]);
  return buildCsvFile("Summit plan.csv", [
    ["Task", "Owner", "Deadline", "Section", "Budget"],
    ...rows,
  ]);
}

function buildLargeFile() {
  const longName = "Alexandria Wolfeschlegelsteinhausenbergerdorff of the Northern Regional Office";
  const owners = [longName, "ليلى عبد الرحمن"];
  const rows = Array.from({ length: 600 }, (_, index) => [
    `Inspect site ${index + 1}`,
    `Stage ${index % 150}`,
    owners[index % 150] ?? `Inspector ${index % 150}`,
  ]);
  return buildCsvFile("Inspections.csv", [["Task", "Status", "Owner"], ...rows]);
}

/** A seed user's import would appear in the other scenes. */
async function createOrganizer(createUser) {
  const user = await createUser("Ana Silva");
  const session = await user.createSession("Summit 2030");
  for (const name of ["Ben Okafor", "Chen Wei"]) {
    const member = await createUser(name);
    await member.joinAccount(user);
    await user.shareSession(session, member, "edit");
  }
  return user;
}

const IN_SESSION = { user: createOrganizer, session: "Summit 2030" };

async function openPreview(page, file = buildPlanFile()) {
  await openSessionImport(page);
  await chooseImportFile(page, file);
  await expect(getButton(page, "Change file")).toBeVisible();
}

async function confirmPlan(page) {
  await page.getByRole("radio", { name: "3 April" }).click();
  await pressButton(page, "Import 48 tasks");
}

async function importPlan(page) {
  await openPreview(page);
  await confirmPlan(page);
  await expect(page.getByRole("heading", { name: "Imported 48 tasks" })).toBeVisible();
}

/** The test server ends a job within its request, so the responses are edited to hold `fields`. */
async function importPlanWithState(page, fields) {
  await openPreview(page);
  await page.route(/\/imports\/[^/]+(\/confirm)?$/, async (route) => {
    if (!["GET", "POST"].includes(route.request().method())) return route.fallback();
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
  await confirmPlan(page);
}

defineScene("import-start", IN_SESSION, async (page) => {
  await openSessionImport(page);
  await expect(page.getByText("How to get the file")).toBeVisible();
});

defineScene("import-upload", IN_SESSION, async (page) => {
  await holdRequests(page, "POST /sessions/:id/imports");
  await openSessionImport(page);
  await chooseImportFile(page, buildLargeFile());
  await expect(page.getByRole("progressbar", { name: "Uploading…" })).toBeVisible();
});

defineScene("import-wrong-file", IN_SESSION, async (page) => {
  await openSessionImport(page);
  const buffer = Buffer.from("%PDF-1.7\n\0");
  await chooseImportFile(page, { name: "Summit plan.pdf", mimeType: "application/pdf", buffer });
  await expect(getButton(page, "Choose another file")).toBeVisible();
});

defineScene("import-preview", IN_SESSION, (page) => openPreview(page));

defineScene("import-preview-offline", IN_SESSION, async (page) => {
  await openPreview(page);
  await goOffline(page);
  await expect(page.getByText(/Reconnect to import/)).toBeVisible();
});

defineScene("import-preview-field", IN_SESSION, async (page) => {
  await openPreview(page);
  await pressButton(page, /^Budget:/);
  await expect(page.getByRole("radio", { name: "Title" })).toBeVisible();
});

defineScene("import-preview-large", IN_SESSION, async (page) => {
  await openPreview(page, buildLargeFile());
  await getButton(page, "Show all 150 statuses").scrollIntoViewIfNeeded();
});

defineScene("import-preview-search", IN_SESSION, async (page) => {
  await openPreview(page, buildLargeFile());
  await pressButton(page, "Find a name");
  await page.getByRole("searchbox").fill("ge");
  await expect(getButton(page, "Change file")).toBeHidden();
});

defineScene("import-new-session", { user: createOrganizer }, async (page) => {
  await pressButton(page, "New session");
  await pressButton(page, /^Or import tasks/);
  await chooseImportFile(page, buildTrelloFile());
  await expect(getButton(page, "New session: Office move")).toBeVisible();
});

defineScene("import-running", IN_SESSION, async (page) => {
  await importPlanWithState(page, { state: "running", progress: 60 });
  await expect(getButton(page, "Keep working")).toBeVisible();
});

defineScene("import-banner", IN_SESSION, async (page) => {
  await importPlanWithState(page, { state: "running", progress: 60 });
  await pressButton(page, "Keep working");
  await expect(getButton(page, "Keep working")).toBeHidden();
});

defineScene("import-failed", IN_SESSION, async (page) => {
  const error = "Someone changed the sections during the import. Try again.";
  await importPlanWithState(page, { state: "failed", error });
  await expect(page.getByText(error)).toBeVisible();
});

defineScene("import-report", IN_SESSION, importPlan);

defineScene("import-undone", IN_SESSION, async (page) => {
  await importPlan(page);
  await pressButton(page, "Undo import");
  await pressButton(page, "Move to trash");
  await expect(page.getByRole("heading", { name: "Import undone" })).toBeVisible();
});
