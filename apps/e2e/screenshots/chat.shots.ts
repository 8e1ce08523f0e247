import {
  defineScene,
  expect,
  getSessionLink,
  goOffline,
  goOnline,
  launchApp,
  longPress,
} from "../support";

const LAUNCH = { user: "Ana", session: "Q3 Launch" };
const NEW_USER = { user: (createUser) => createUser("Sam Rivera") };
const LAST_TEXT = "pricing page is ready for review";

function getInput(page) {
  return page.getByRole("textbox", { name: "Message" });
}

function getMessage(page, text) {
  return page.getByTestId("message").filter({ hasText: text }).last();
}

async function openActions(page, text) {
  await longPress(getMessage(page, text).getByText(text));
  await expect(page.getByRole("button", { name: "Copy link" })).toBeInViewport();
}

async function openNewSession(page, user, bodies = []) {
  const session = await user.createSession("Spring campaign for the northern region and partners");
  for (const body of bodies) await user.sendMessage(session, body);
  await launchApp(page, getSessionLink(session));
  await expect(getInput(page)).toBeVisible();
  return session;
}

defineScene("chat", LAUNCH, async (page) => {
  await expect(getMessage(page, LAST_TEXT)).toBeVisible();
});

defineScene("chat-actions", LAUNCH, (page) => openActions(page, LAST_TEXT));

defineScene("chat-emoji", LAUNCH, async (page) => {
  await openActions(page, LAST_TEXT);
  await page.getByRole("button", { name: "More reactions" }).click();
  await expect(page.getByText("😀")).toBeInViewport();
});

defineScene("chat-reactors", LAUNCH, async (page) => {
  await longPress(getMessage(page, LAST_TEXT).getByRole("button", { name: "reaction" }).first());
  await expect(page.getByRole("dialog", { name: "Reactions" })).toBeVisible();
});

defineScene("chat-reply-mention", LAUNCH, async (page) => {
  await openActions(page, LAST_TEXT);
  await page.getByRole("button", { name: "Reply", exact: true }).click();
  await expect(page.getByText("Replying to")).toBeVisible();
  await getInput(page).fill("Looks good. Over to you @");
  await expect(page.getByRole("button", { name: "Mention Ben" })).toBeVisible();
});

defineScene("chat-add-menu", LAUNCH, async (page) => {
  await page.getByRole("button", { name: "Add to session" }).click();
  await expect(page.getByRole("button", { name: "Checklist", exact: true })).toBeInViewport();
});

defineScene("chat-mentions", LAUNCH, async (page) => {
  await page.getByRole("tab", { name: "Mentions" }).click();
  await expect(page.getByRole("button", { name: LAST_TEXT })).toBeVisible();
});

defineScene("chat-linked-message", LAUNCH, async (page) => {
  await page.getByRole("tab", { name: "Mentions" }).click();
  await page.getByRole("button", { name: "it's with you" }).click();
  await expect(page.getByTestId("highlighted-message")).toBeInViewport();
});

defineScene("chat-pinned", LAUNCH, async (page) => {
  await page.getByRole("button", { name: "Session menu" }).click();
  await page.getByRole("button", { name: "Pinned messages" }).click();
  await expect(page.getByRole("button", { name: "Unpin" })).toHaveCount(2);
});

defineScene("chat-loading", { ...LAUNCH, hold: "/sessions/:id/messages" }, async (page) => {
  await expect(getInput(page)).toBeVisible();
});

defineScene("chat-error", { ...LAUNCH, fail: "/sessions/:id/messages" }, async (page) => {
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});

defineScene("chat-empty", NEW_USER, async (page, user) => {
  await openNewSession(page, user);
  await expect(page.getByRole("heading", { name: "No messages yet" })).toBeVisible();
});

defineScene("chat-offline-formatting", NEW_USER, async (page, user) => {
  await openNewSession(page, user, [
    "**Bold**, _italic_, ~~struck~~ and `code`, but 2*3*4 and snake_case_name stay as typed.",
    "The brief is at https://example.com/briefs/spring_campaign_2027.",
    "مرحبا بالفريق، الخطة جاهزة للمراجعة",
    "方案已经准备好了，请大家看一下。",
  ]);
  await expect(getMessage(page, "方案")).toBeVisible();
  await goOffline(page);
  await getInput(page).fill("On the train, back soon");
  await page.getByRole("button", { name: "Send" }).click();
  await expect(page.getByText("Sending…")).toBeVisible();
});

defineScene("chat-too-long", NEW_USER, async (page, user) => {
  await openNewSession(page, user, ["Pasting the notes below."]);
  await getInput(page).fill("Notes from the call. ".repeat(200));
  await expect(page.getByText("Too long by")).toBeVisible();
});

defineScene("chat-archived-rejected", NEW_USER, async (page, user) => {
  const session = await openNewSession(page, user, ["That's a wrap."]);
  await expect(getMessage(page, "That's a wrap.")).toBeVisible();
  await goOffline(page);
  await getInput(page).fill("One more thing about the invoice");
  await page.getByRole("button", { name: "Send" }).click();
  await user.api.patch(`/sessions/${session.id}`, { archived: true });
  await goOnline(page);
  await expect(page.getByText("Not sent.")).toBeVisible();
  await expect(getInput(page)).toBeHidden();
});

defineScene("chat-mentions-empty", NEW_USER, async (page, user) => {
  await openNewSession(page, user);
  await page.getByRole("tab", { name: "Mentions" }).click();
  await expect(page.getByRole("heading", { name: "No mentions yet" })).toBeVisible();
});

async function createReader(createUser) {
  const owner = await createUser("Maximiliane Featherstonehaugh-Villanueva");
  const reader = await createUser("Sam Rivera");
  await reader.joinAccount(owner);
  const session = await owner.createSession("Board report");
  await owner.shareSession(session, reader, "read");
  const source = await owner.sendMessage(session, "We need the figures by Friday.");
  await owner.createTask(session, "Collect the figures", { sourceMessageId: source.id });
  const deletedMessage = await owner.sendMessage(session, "Wrong chat");
  await owner.api.delete(`/messages/${deletedMessage.id}`);
  await owner.api.patch(`/sessions/${session.id}`, { status: "on_hold" });
  return reader;
}

defineScene("chat-read-only", { user: createReader, session: "Board report" }, async (page) => {
  await expect(getMessage(page, "This message was deleted")).toBeVisible();
});
