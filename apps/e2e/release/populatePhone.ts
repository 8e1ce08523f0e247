// Makes the app write every storage key, through its screens.
import {
  expect,
  failRequests,
  fillField,
  getButton,
  getSessionLink,
  goOffline,
  goOnline,
  holdRequests,
  launchApp,
  longPress,
  openLink,
  pickFiles,
  pressButton,
  signInWithEmail,
} from "../support";
import { buildTextFile } from "./populateServer";

const UPLOAD_ENDPOINT = "POST /sessions/:id/files";

/** The list is inverted, so the last match is the message itself, not a later quote of it. */
function getMessage(page, text) {
  return page
    .getByTestId(/^(highlighted-)?message$/)
    .filter({ hasText: text, visible: true })
    .last();
}

async function chooseMessageAction(page, text, action) {
  await longPress(getMessage(page, text).getByText(text));
  await pressButton(page.getByRole("dialog"), action);
}

async function sendMessage(page, text) {
  await fillField(page, "Message", text);
  await pressButton(page, "Send");
}

async function uploadFiles(page, buttonName, files) {
  await pressButton(page, buttonName);
  await pickFiles(getButton(page, "File"), files);
}

async function openSession(page, session, item = {}) {
  await openLink(page, getSessionLink(session, item));
}

async function storePreferences(page) {
  await pressButton(page, "Not now");

  await page.getByRole("button", { name: "Search everything" }).click();
  await page.getByRole("searchbox").fill("menu");
  await page.getByRole("searchbox").press("Enter");
  await pressButton(page, "Back");

  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, /^Appearance/);
  await page.getByRole("radio", { name: "Dark" }).click();

  await page.getByRole("tab", { name: /My Tasks/ }).click();
  await pressButton(page, "New task");
  await fillField(page, "Task", "Book flights");
  await pressButton(page, "Add task");
  await expect(page.getByText("1 added")).toBeVisible();
  await fillField(page, "Task", "Call the crêperie");
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("crêperie");
  await launchApp(page);
  await expect(page.getByRole("tab", { name: "Profile" })).toBeVisible();
}

/** The server rejects a message and an upload, because their session is archived meanwhile. */
async function storeRejectedEntries(page, { users, sessions }) {
  const setArchived = (archived) =>
    users.gael.api.patch(`/sessions/${sessions.hiring.id}`, { archived });
  await openSession(page, sessions.hiring);
  await expect(getMessage(page, "Two interviews this week")).toBeVisible();

  const releaseUpload = await holdRequests(page, UPLOAD_ENDPOINT);
  await uploadFiles(page, "Attach", [buildTextFile("rejected.txt", "Rejected")]);
  await expect(page.getByText("rejected.txt")).toBeVisible();
  await setArchived(true);
  releaseUpload();
  await expect(page.getByText("Failed – retry")).toBeVisible();
  await setArchived(false);
  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();

  await goOffline(page);
  await sendMessage(page, "Rejected: résumé attached");
  await setArchived(true);
  await goOnline(page);
  await expect(page.getByText(/^Not sent\./)).toBeVisible();
  await setArchived(false);
  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
}

/** Leaves one upload failed, one in flight and one waiting. */
async function storeUploads(page, { sessions, task }) {
  await openSession(page, sessions.launch);
  const stopFailing = await failRequests(page, UPLOAD_ENDPOINT);
  await uploadFiles(page, "Attach", [buildTextFile("failed.txt", "Failed")]);
  await expect(page.getByText("Failed – retry").filter({ visible: true })).toBeVisible();
  stopFailing();

  await holdRequests(page, UPLOAD_ENDPOINT);
  await page.getByRole("tab", { name: "Files" }).click();
  await pressButton(page, /^Press kit/);
  await uploadFiles(page, "Upload", [buildTextFile("Communiqué.txt", "In flight")]);
  await expect(page.getByText("Communiqué.txt").filter({ visible: true }).first()).toBeVisible();

  await openSession(page, sessions.launch, { task: task.id });
  await uploadFiles(page, "Attach", [buildTextFile("菜單.txt", "Waiting")]);
  await expect(page.getByText("菜單.txt").filter({ visible: true }).first()).toBeVisible();
}

async function storeOutboxAndDrafts(page, { sessions, messages, task }) {
  await openSession(page, sessions.hiring);
  await fillField(page, "Message", "Draft: kept during the edit");
  await chooseMessageAction(page, "I can do Monday", "Edit");
  await fillField(page, "Message", "I can do Wednesday");

  const openChat = () => openSession(page, sessions.launch, { message: messages.question.id });
  await openChat();
  await expect(getMessage(page, "booked?")).toBeVisible();
  await goOffline(page);
  await chooseMessageAction(page, "booked?", "Reply");
  await page.getByRole("textbox", { name: "Message" }).pressSequentially("First: merci @gael");
  await pressButton(page, "Mention Gaël Roux");
  await pressButton(page, "Send");

  await openSession(page, sessions.launch, { task: task.id });
  await fillField(page, "Comment", "Second: 六人分です");
  await pressButton(page, "Send");
  await fillField(page, "Comment", "Draft: add a vegan dish");

  await openChat();
  await sendMessage(page, "Third: see you there");
  await chooseMessageAction(page, "Booked for Tuesday", "Reply");
  await fillField(page, "Message", "Draft: I can drive 🚐");
}

/** Resolves to the app's storage by key. `scenario` is the result of populateServer. */
export async function populatePhone(page, scenario) {
  await launchApp(page);
  await signInWithEmail(page, scenario.users.ann.me.email);
  await storePreferences(page);
  await storeRejectedEntries(page, scenario);
  await storeUploads(page, scenario);
  await storeOutboxAndDrafts(page, scenario);

  const readStorage = () => page.evaluate(() => Object.entries(localStorage).sort());
  await expect.poll(async () => JSON.stringify(await readStorage())).toContain("I can drive");
  const isAppEntry = ([key]) => !/^(fake|threadwork-preview:)/.test(key);
  return Object.fromEntries((await readStorage()).filter(isAppEntry));
}
