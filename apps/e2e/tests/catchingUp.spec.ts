import {
  createSharedSession,
  expect,
  getButton,
  getSessionLink,
  goOffline,
  goOnline,
  holdRequests,
  launchApp,
  longPress,
  pressButton,
  test,
} from "../support";

/** Ben has read Ann's first message. */
async function createReadSession(createUser) {
  const { ann, ben, session, link } = await createSharedSession(createUser);
  const { sequence } = await ann.sendMessage(session, "Have a good weekend");
  await ben.api.post(`/sessions/${session.id}/read`, { sequence });

  async function sendNotes(count, mentionNumber?) {
    const notes = [];
    for (let number = 1; number <= count; number += 1) {
      const mentions = number === mentionNumber ? [ben.id] : [];
      const body = [`Note ${number}.`, ...mentions.map((id) => `<@${id}> call me`)].join(" ");
      notes.push(await ann.sendMessage(session, body, { mentions }));
    }
    return notes;
  }
  const getSummary = () => ben.api.get(`/sessions/${session.id}`);
  return { ann, ben, session, link, sendNotes, getSummary };
}

const getMessage = (page, text) => page.getByTestId("message").filter({ hasText: text });
const getMentionsTab = (page) => page.getByRole("tab", { name: /Mentions/ });

test("a return to 300 unread messages keeps the unseen mention unread", async ({
  createUser,
  openApp,
}) => {
  const { ben, link, sendNotes, getSummary } = await createReadSession(createUser);
  const notes = await sendNotes(300, 150);
  const unreadMentionSequences = [notes[149].sequence];

  const page = await openApp(ben, { link });

  await expect(page.getByText(/^300 new since /)).toBeInViewport();
  await expect(getMessage(page, "Note 1.")).toBeInViewport();
  await expect(getButton(page, /^Jump to latest, 2[78]\d more$/)).toBeVisible();
  await expect.poll(async () => (await getSummary()).readSequence).toBeGreaterThan(5);
  expect((await getSummary()).readSequence).toBeLessThan(30);

  await getButton(page, /^Jump to latest/).click();

  await expect(getMessage(page, "Note 300.")).toBeInViewport();
  await expect(getButton(page, /^Jump to first unread, 2[78]\d unread$/)).toBeVisible();
  expect(await getSummary()).toMatchObject({ unreadMentionSequences });
  await expect(getMentionsTab(page).getByLabel("1 unread")).toBeVisible();

  await getMentionsTab(page).click();

  await expect(getButton(page, /Note 150\./)).toBeInViewport();
  await expect(getMentionsTab(page).getByLabel("1 unread")).toBeHidden();
  await expect.poll(getSummary).toMatchObject({ unreadMentionSequences: [] });

  await page.getByRole("tab", { name: /Chat/ }).click();
  await pressButton(page, "Mark as read");

  await expect.poll(getSummary).toMatchObject({ unreadCount: 0 });
});

test("the Mentions badge is on screen at 320 pt", async ({ createUser, openApp }) => {
  const { ben, link, sendNotes } = await createReadSession(createUser);
  await sendNotes(40, 40);

  const page = await openApp(ben, { link, width: 320 });

  await expect(getMentionsTab(page).getByLabel("1 unread")).toBeInViewport({ ratio: 0.9 });
});

test("scrolling to the end reads every message", async ({ createUser, openApp }) => {
  const { ben, link, sendNotes, getSummary } = await createReadSession(createUser);
  await sendNotes(70);
  const page = await openApp(ben, { link });
  await expect(getButton(page, /^Jump to latest, [45]\d more$/)).toBeVisible();

  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 300);
    await expect(getMessage(page, "Note 70.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });

  await expect.poll(getSummary).toMatchObject({ unreadCount: 0 });
});

test("Mentions clears a mention that loads above a cached one", async ({ createUser, openApp }) => {
  const { ben, link, sendNotes, getSummary } = await createReadSession(createUser);
  await sendNotes(35, 35);
  await sendNotes(45, 45);
  const page = await openApp(ben, { link });
  await expect(getMessage(page, "Note 1.").first()).toBeAttached();
  const releaseRequests = await holdRequests(page, "GET /sessions/:id/mentions");
  await getMentionsTab(page).click();
  await expect(getMentionsTab(page).getByLabel("1 unread")).toBeVisible();

  releaseRequests();

  await expect.poll(getSummary).toMatchObject({ unreadMentionSequences: [] });
});

test("a link to a later message leaves the earlier ones unread", async ({
  createUser,
  openApp,
}) => {
  const { ben, session, sendNotes, getSummary } = await createReadSession(createUser);
  const notes = await sendNotes(70, 60);

  const page = await openApp(ben, { link: getSessionLink(session, { message: notes[59].id }) });

  await expect(page.getByTestId("highlighted-message")).toBeInViewport();
  await expect.poll(getSummary).toMatchObject({ unreadCount: 70, unreadMentionSequences: [] });
  await pressButton(page, "Jump to first unread, 70 unread");
  await expect(page.getByText(/^70 new since /)).toBeInViewport();
});

test("a backlog that arrives on reconnecting opens at its start", async ({
  createUser,
  openApp,
}) => {
  const { ben, link, sendNotes } = await createReadSession(createUser);
  const page = await openApp(ben, { link });
  await expect(getMessage(page, "Have a good weekend")).toBeInViewport();
  await goOffline(page);
  await sendNotes(70);

  await goOnline(page);

  await expect(page.getByText(/^70 new since /)).toBeInViewport();
  await expect(getButton(page, /^Jump to latest, [45]\d more$/)).toBeVisible();
});

test("mark unread works offline and reaches the server later", async ({ createUser, openApp }) => {
  const { ben, link, sendNotes, getSummary } = await createReadSession(createUser);
  await sendNotes(3);
  const page = await openApp(ben, { link });
  await expect(page.getByText(/^3 new since /)).toBeInViewport();
  await expect.poll(getSummary).toMatchObject({ unreadCount: 0 });
  await goOffline(page);

  await longPress(getMessage(page, "Note 2.").getByText("Note 2."));
  await pressButton(page, "Mark unread from here");

  await expect(page.getByText(/^2 new since /)).toBeInViewport();
  await goOnline(page);
  await expect.poll(getSummary).toMatchObject({ unreadCount: 2, readVersion: 1 });
});

test("25 new tasks are one unread group, and a link reaches a folded card", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, session, link, getSummary } = await createReadSession(createUser);
  const tasks = [];
  for (let number = 1; number <= 25; number += 1) {
    tasks.push(await ann.createTask(session, `Step ${number}.`));
  }
  const page = await openApp(ben, { link });

  await expect(page.getByText(/^1 new since /)).toBeInViewport();
  await expect(page.getByText("Added 25 tasks")).toBeInViewport();
  await expect.poll(getSummary).toMatchObject({ unreadCount: 0 });
  await pressButton(page, "Show 22 more");
  await expect(getMessage(page, "Step 4.")).toBeInViewport();

  await launchApp(page, getSessionLink(session, { message: tasks[19].messageId }));

  await expect(page.getByTestId("highlighted-message")).toContainText("Step 20.");
});

test("a day's divider is above its first message", async ({ createUser, openApp }) => {
  const { ben, link } = await createReadSession(createUser);

  const page = await openApp(ben, { link });

  const message = await getMessage(page, "Have a good weekend").boundingBox();
  const divider = await page.getByTestId("message-list").getByText("Today").boundingBox();
  expect(divider.y).toBeLessThan(message.y);
});
