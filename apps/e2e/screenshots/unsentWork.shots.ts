import {
  defineScene,
  expect,
  failRequests,
  fillField,
  getButton,
  getSessionLink,
  goOffline,
  goOnline,
  launchApp,
  longPress,
  openLink,
  pickFiles,
  pressButton,
} from "../support";

const NEW_USER = { user: (createUser) => createUser("Sam Rivera") };
const PLAN = { name: "Floor plan v3.pdf", mimeType: "application/pdf", buffer: Buffer.alloc(9000) };
const DRAFT =
  "Two things before Thursday: the caterer needs final numbers, and we still owe the venue a " +
  "signed copy of the contract. I can do the first if someone takes the second.";

async function openNewSession(page, user, name) {
  const session = await user.createSession(name);
  await user.sendMessage(session, `Welcome to ${name}`);
  await openLink(page, getSessionLink(session));
  await expect(page.getByTestId("message").getByText(`Welcome to ${name}`)).toBeVisible();
  return session;
}

async function sendMessage(page, text) {
  await fillField(page, "Message", text);
  await pressButton(page, "Send");
}

async function attachFailingFile(page) {
  await pressButton(page, "Attach");
  await pickFiles(getButton(page, "File"), [PLAN]);
  await expect(getButton(page, /Failed – retry/)).toBeVisible();
}

/** Ends offline on the Session List, with a lost, an archived and three active sessions. */
async function createUnsentWork(page, user) {
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await failRequests(page, "POST /sessions/:id/files");
  await openNewSession(page, user, "Office move");
  await attachFailingFile(page);
  await pressButton(page, "Back");
  await openNewSession(page, user, "Hiring");
  await fillField(page, "Message", "Can we move the interview to");
  await pressButton(page, "Back");
  const archived = await openNewSession(page, user, "Spring campaign");
  await fillField(page, "Message", "One more thing about the invoice");
  await pressButton(page, "Back");
  const deleted = await openNewSession(page, user, "Lisbon offsite");
  await attachFailingFile(page);
  await goOffline(page);
  await sendMessage(page, DRAFT);
  await pressButton(page, "Back");
  await user.api.patch(`/sessions/${archived.id}`, { archived: true });
  await user.api.delete(`/sessions/${deleted.id}`);
  await goOnline(page);
  await expect(page.getByText("4 items haven't been sent.")).toBeVisible();
  await openNewSession(page, user, "Q3 Launch");
  await goOffline(page);
  await sendMessage(page, "On the train, back soon");
  await pressButton(page, "Back");
}

async function openSessionOffline(page, user) {
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await openNewSession(page, user, "Q3 Launch");
  await goOffline(page);
  await sendMessage(page, "On the train, back soon");
}

defineScene("unsent-session-list", NEW_USER, async (page, user) => {
  await createUnsentWork(page, user);
  await expect(page.getByText("1 to send")).toBeVisible();
});

defineScene("unsent-work", NEW_USER, async (page, user) => {
  await createUnsentWork(page, user);
  await goOnline(page);
  await pressButton(page, "Review");
  await expect(page.getByText("This session is archived.")).toBeVisible();
});

defineScene("unsent-without-cache", NEW_USER, async (page, user) => {
  await openSessionOffline(page, user);
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.includes(":cache:"));
    for (const key of cacheKeys) localStorage.removeItem(key);
  });
  await launchApp(page);
  await expect(getButton(page, "Review")).toBeVisible();
});

defineScene("unsent-unreadable", NEW_USER, async (page, user) => {
  await openSessionOffline(page, user);
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith(":unsent:outbox"));
    localStorage.setItem(key, localStorage.getItem(key).slice(0, -60));
  });
  await launchApp(page);
  await pressButton(page, "Review");
  await expect(page.getByText("Work that couldn't be opened", { exact: true })).toBeVisible();
});

defineScene("unsent-pending-message", NEW_USER, async (page, user) => {
  await openSessionOffline(page, user);
  await sendMessage(page, "Start without me");
  await expect(getButton(page, "Cancel sending")).toHaveCount(2);
});

defineScene("unsent-message-actions", NEW_USER, async (page, user) => {
  await openSessionOffline(page, user);
  await longPress(page.getByTestId("message").getByText("On the train"));
  await expect(getButton(page, "Discard")).toBeInViewport();
});

defineScene("unsent-draft-read-only", NEW_USER, async (page, user) => {
  await expect(page.getByText("No sessions yet")).toBeVisible();
  const session = await openNewSession(page, user, "Q3 Launch");
  await fillField(page, "Message", DRAFT);
  await user.api.patch(`/sessions/${session.id}`, { archived: true });
  await expect(getButton(page, "Copy")).toBeVisible();
});

defineScene("unsent-sign-out", NEW_USER, async (page, user) => {
  await createUnsentWork(page, user);
  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "Sign out");
  await expect(page.getByText("You'll lose")).toBeVisible();
});

defineScene("unsent-sign-in-ended", NEW_USER, async (page, user) => {
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await user.api.post("/auth/signout");
  await expect(page.getByText("You were signed out")).toBeVisible();
});
