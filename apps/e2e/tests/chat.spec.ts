import {
  expect,
  getMessage,
  getSessionLink,
  goOffline,
  goOnline,
  launchApp,
  longPress,
  sendMessage,
  test,
} from "../support";

async function createChat(createUser, level = "edit", fields = {}) {
  const ann = await createUser("Ann Lee");
  const gael = await createUser("Gaël Roux");
  const session = await ann.createSessionWith(gael, "Q3 Launch", level, fields);
  return { ann, gael, session, link: getSessionLink(session) };
}

function getInput(page) {
  return page.getByRole("textbox", { name: "Message" });
}

function getHighlightedMessage(page, text) {
  return page.getByTestId("highlighted-message").filter({ hasText: text });
}

async function chooseAction(page, text, name) {
  await longPress(getMessage(page, text).getByText(text));
  await page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}

test("two people chat live", async ({ createUser, openApp }) => {
  const { ann, gael, link } = await createChat(createUser);
  const annPage = await openApp(ann, { link });
  const gaelPage = await openApp(gael, { link });
  await expect(gaelPage.getByRole("heading", { name: "No messages yet" })).toBeVisible();

  await sendMessage(annPage, "Can we lock pricing?");
  await chooseAction(gaelPage, "Can we lock pricing?", "React with 👍");
  await chooseAction(gaelPage, "Can we lock pricing?", "Reply");
  await sendMessage(gaelPage, "Yes, on Friday");

  await expect(annPage.getByRole("button", { name: "👍 1 reaction" })).toBeVisible();
  await expect(getMessage(annPage, "Yes, on Friday")).toContainText("Can we lock pricing?");
});

test("the other person sees who is typing", async ({ createUser, openApp }) => {
  const { ann, gael, link } = await createChat(createUser);
  const annPage = await openApp(ann, { link });
  const gaelPage = await openApp(gael, { link });

  // Typing is not replayed, so Ann keeps typing until both sockets have connected.
  await expect(async () => {
    await getInput(annPage).pressSequentially("a");
    await expect(gaelPage.getByText("Ann is typing…")).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test("a message sent offline survives a reload and is delivered once @acceptance", async ({
  createUser,
  openApp,
}) => {
  const { ann, session, link } = await createChat(createUser);
  await ann.sendMessage(session, "Before the tunnel");
  const page = await openApp(ann, { link });
  await expect(getMessage(page, "Before the tunnel")).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("syncedRevision"));

  await goOffline(page);
  await sendMessage(page, "Inside the tunnel");
  await expect(getMessage(page, "Inside the tunnel")).toContainText("Sending…");
  await launchApp(page, link);
  await expect(getMessage(page, "Before the tunnel")).toBeVisible();
  await expect(getMessage(page, "Inside the tunnel")).toContainText("Sending…");
  await goOnline(page);

  await expect(page.getByText("Sending…")).toBeHidden();
  await expect(getMessage(page, "Inside the tunnel")).toHaveCount(1);
  const { results } = await ann.api.get(`/sessions/${session.id}/messages`);
  expect(results.map(({ body }) => body)).toEqual(["Inside the tunnel", "Before the tunnel"]);
});

test("an edit and a deletion reach the other person", async ({ createUser, openApp }) => {
  const { ann, gael, session, link } = await createChat(createUser);
  await ann.sendMessage(session, "Launch on Monday");
  const annPage = await openApp(ann, { link });
  const gaelPage = await openApp(gael, { link });

  await chooseAction(annPage, "Launch on Monday", "Edit");
  await expect(getInput(annPage)).toHaveValue("Launch on Monday");
  await getInput(annPage).fill("Launch on Tuesday");
  await annPage.getByRole("button", { name: "Save message" }).click();
  await expect(getMessage(gaelPage, "Launch on Tuesday")).toContainText("(edited)");

  await chooseAction(annPage, "Launch on Tuesday", "Delete");
  const confirmation = annPage.getByRole("dialog", { name: "Delete this message?" });
  await confirmation.getByRole("button", { name: "Delete" }).click();
  await expect(getMessage(gaelPage, "This message was deleted")).toBeVisible();
  await expect(getMessage(gaelPage, "Launch on Tuesday")).toBeHidden();
});

test("a picked mention leads from Mentions to its message", async ({ createUser, openApp }) => {
  const { ann, gael, link } = await createChat(createUser);
  const annPage = await openApp(ann, { link });

  await getInput(annPage).pressSequentially("Thanks @gael");
  await annPage.getByRole("button", { name: "Mention Gaël Roux" }).click();
  await annPage.keyboard.type("for the deck");
  await annPage.getByRole("button", { name: "Send" }).click();
  const gaelPage = await openApp(gael, { link });
  await gaelPage.getByRole("tab", { name: "Mentions" }).click();
  await gaelPage.getByRole("button", { name: "Thanks @Gaël Roux for the deck" }).click();

  await expect(getHighlightedMessage(gaelPage, "for the deck")).toBeInViewport();
});

test("a message link opens history that scrolls both ways", async ({ createUser, openApp }) => {
  const { ann, session } = await createChat(createUser);
  const messages = [];
  for (let number = 1; number <= 120; number += 1) {
    messages.push(await ann.sendMessage(session, `Note ${number}.`));
  }
  const page = await openApp(ann, { link: getSessionLink(session, { message: messages[49].id }) });
  async function scrollUntil(distance, assertTargetReached) {
    await expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, distance);
      await assertTargetReached({ timeout: 200 });
    }).toPass({ intervals: [0] });
  }

  await expect(getHighlightedMessage(page, "Note 50.")).toBeInViewport();
  // The browser has no maintainVisibleContentPosition, so newer rows can push this one off screen.
  await scrollUntil(300, (options) => expect(getMessage(page, "Note 80.")).toBeAttached(options));
  await scrollUntil(-600, (options) => expect(getMessage(page, "Note 1.")).toBeInViewport(options));
  await sendMessage(page, "Back at the end");

  await expect(getMessage(page, "Back at the end")).toBeInViewport();
  await expect(getMessage(page, "Note 120.")).toBeInViewport();
});

test("a task's discussion and the chat are one conversation", async ({ createUser, openApp }) => {
  const { ann, session, link } = await createChat(createUser);
  const source = await ann.sendMessage(session, "We need a deck");
  await ann.createTask(session, "Send the deck", { sourceMessageId: source.id });
  const page = await openApp(ann, { link });

  await getMessage(page, "We need a deck").getByRole("link", { name: "Send the deck" }).click();
  await page.getByRole("textbox", { name: "Comment" }).fill("First draft tonight");
  await page.getByRole("button", { name: "Send", exact: true }).click();
  const reply = getMessage(page, "First draft tonight").filter({ visible: true });
  await expect(reply).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(
    reply.getByRole("button", { name: "In reply to Task: Send the deck" }),
  ).toBeVisible();
});
