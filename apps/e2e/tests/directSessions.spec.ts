import {
  createSharedSession,
  expect,
  getButton,
  getSessionLink,
  longPress,
  pressButton,
  test,
} from "../support";

test("a first private message takes three touches, and only then appears in the other's list", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, session } = await createSharedSession(createUser);
  await ben.sendMessage(session, "Pricing is ready");
  const annPage = await openApp(ann, { link: getSessionLink(session) });
  const benPage = await openApp(ben);
  const conversationRow = getButton(benPage, /^(AL)?\s*Ann Lee/);
  await expect(annPage.getByText("Pricing is ready").last()).toBeVisible();
  await annPage.evaluate(() => {
    sessionStorage.touchCount = 0;
    addEventListener("pointerdown", () => sessionStorage.touchCount++, { capture: true });
  });

  await pressButton(annPage, "Profile of Ben Okafor");
  await pressButton(annPage, "Message");
  await expect(annPage.getByRole("heading", { name: "Just the two of you" })).toBeVisible();
  await expect(annPage.getByRole("textbox", { name: "Message" })).toBeFocused();
  await expect(conversationRow).toBeHidden();
  await annPage.keyboard.type("Call me now");
  await pressButton(annPage, "Send");

  await expect(conversationRow).toContainText("Call me now");
  expect(await annPage.evaluate(() => Number(sessionStorage.touchCount))).toBe(3);
});

test("New starts a conversation with a member who shares no session", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann Lee");
  const ben = await createUser("Ben Okafor");
  await ben.joinAccount(ann);
  const page = await openApp(ann);

  await pressButton(page, "Create a session");
  await pressButton(page, /^Or message someone/);
  await page.getByRole("radio", { name: "Ben Okafor" }).click();

  await expect(page.getByRole("heading", { name: "Just the two of you" })).toBeVisible();
  await pressButton(page, "Back");
  await expect(getButton(page, "Search everything")).toBeVisible();
});

test("an open conversation says when the other person leaves the account", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann Lee");
  const ben = await createUser("Ben Okafor");
  await ben.joinAccount(ann);
  const direct = await ben.openDirectSession(ann);
  await ben.sendMessage(direct, "Today is my last day");
  const page = await openApp(ann, { link: getSessionLink(direct) });
  await expect(page.getByText("Direct conversation")).toBeVisible();

  await ann.api.delete(`/accounts/${ann.me.accountId}/members/${ben.id}`);

  await expect(page.getByText("Outside your accounts")).toBeVisible();
});

test("a private message becomes a task that does not refer to the conversation", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, session } = await createSharedSession(createUser);
  const direct = await ben.openDirectSession(ann);
  await ben.sendMessage(direct, "can you sign the contract tomorrow?");
  const page = await openApp(ann, { link: getSessionLink(direct) });

  await longPress(page.getByTestId("message").getByText("sign the contract"));
  await pressButton(page, "Turn into task");
  await page.getByRole("radio", { name: "Q3 Launch" }).click();
  await pressButton(page, "Save");

  await expect
    .poll(async () => (await ann.api.get(`/sessions/${session.id}/tasks`)).results)
    .toMatchObject([{ title: "Sign the contract", description: "", sourceMessageId: null }]);
});

test("a task made from a private message opens from its toast", async ({ createUser, openApp }) => {
  const { ann, ben } = await createSharedSession(createUser);
  const direct = await ben.openDirectSession(ann);
  await ben.sendMessage(direct, "Sign the contract");
  const page = await openApp(ann, { link: getSessionLink(direct) });
  await longPress(page.getByTestId("message").getByText("Sign the contract"));
  await pressButton(page, "Turn into task");
  await page.getByRole("radio", { name: "Q3 Launch" }).click();
  await pressButton(page, "Save");
  await expect(page.getByText("Task added")).toBeVisible();

  await pressButton(page, "Open");

  await expect(getButton(page, "Unfollow task")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Sign the contract");
});

test("a conversation offers neither user an owner's actions", async ({ createUser, openApp }) => {
  const { ann, ben } = await createSharedSession(createUser);
  const page = await openApp(ann, { link: getSessionLink(await ann.openDirectSession(ben)) });

  await pressButton(page, "Session menu");

  await expect(getButton(page, "Pinned messages")).toBeVisible();
  await expect(getButton(page, /^(Share|Edit|Convert|Archive|Delete|Leave|Copy link)/)).toHaveCount(
    0,
  );
});

test("the history stays readable after the other user is deleted", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben } = await createSharedSession(createUser);
  const direct = await ben.openDirectSession(ann);
  await ben.sendMessage(direct, "The keys are in the drawer");
  const page = await openApp(ann, { link: getSessionLink(direct) });
  await expect(page.getByRole("heading", { name: "Ben Okafor" })).toBeVisible();

  await ben.api.delete("/me");

  await expect(page.getByRole("heading", { name: "Deleted user" })).toBeVisible();
  await expect(page.getByText("This person has left Threadwork")).toBeVisible();
  await expect(page.getByTestId("message")).toContainText("The keys are in the drawer");
});
