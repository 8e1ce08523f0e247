import {
  expect,
  getSessionLink,
  goOffline,
  openAccountScreen,
  openLink,
  pressButton,
  signInWithEmail,
  test,
} from "../support";

async function signIn(page, user) {
  await signInWithEmail(page, user.me.email);
  await expect(page.getByRole("tab", { name: "Profile" })).toBeVisible();
}

test("a user joins by code, and reaches a session through a new team", async ({
  createUser,
  openApp,
}) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const session = await ann.createSession("Q3 Launch");
  const [annPage, benPage] = [await openApp(ann), await openApp(ben)];
  await openAccountScreen(annPage);
  const inviteCode = await annPage.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();

  await pressButton(benPage, "Join an account");
  await benPage.getByRole("textbox", { name: "Invite code" }).fill(inviteCode.toLowerCase());
  await pressButton(benPage, "Join");
  await expect(benPage.getByRole("button", { name: "Account: Ann's account" })).toBeVisible();
  await expect(annPage.getByRole("button", { name: "Manage Ben" })).toBeVisible();

  await pressButton(annPage, "New team");
  await annPage.getByRole("textbox", { name: "Team name" }).fill("Design");
  await pressButton(annPage, "Create");
  await pressButton(annPage, "Add people");
  const [team] = (await ann.api.get(`/accounts/${ann.me.accountId}/teams`)).results;
  const grant = { targetType: "team", targetId: team.id, level: "edit" };
  await ann.api.post(`/sessions/${session.id}/grants`, grant);
  await annPage.getByRole("checkbox", { name: "Ben" }).click();
  await pressButton(annPage, "Add");

  await expect(benPage.getByRole("button", { name: /^Q3 Launch/ })).toBeVisible();
});

test("a removed member returns to their personal account, without its sessions", async ({
  createUser,
  openApp,
}) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  await ann.createSessionWith(ben, "Q3 Launch", "edit");
  const [annPage, benPage] = [await openApp(ann), await openApp(ben)];
  await expect(benPage.getByRole("button", { name: /^Q3 Launch/ })).toBeVisible();

  await openAccountScreen(annPage);
  await pressButton(annPage, "Manage Ben");
  await pressButton(annPage, /^Remove from account/);
  await pressButton(annPage, "Remove");

  await expect(benPage.getByRole("button", { name: "Account: Ben's account" })).toBeVisible();
  await expect(benPage.getByText("No sessions yet")).toBeVisible();
});

test("a swipe to the left closes the account drawer", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser("Ann"));
  await pressButton(page, /^Account: /);
  await page.getByRole("button", { name: "Account and Teams" }).hover();

  await page.mouse.move(300, 500);
  await page.mouse.down();
  await page.mouse.move(40, 500, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole("dialog", { name: "Accounts" })).toBeHidden();
});

test("after sign-out with a request in flight, the next user has nothing of the first", async ({
  createUser,
  openApp,
}) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const session = await ann.createSession("Secret plan");
  const colleague = await createUser("Cy");
  await colleague.joinAccount(ann);
  await ann.shareSession(session, colleague, "comment");
  await ann.sendMessage(session, "Secret message");
  const page = await openApp(ann, { link: getSessionLink(session) });
  await page.getByRole("textbox", { name: "Message" }).fill("Secret draft");
  await pressButton(page, "Back");
  await pressButton(page, "Search everything");
  await page.getByRole("searchbox").fill("secret");
  await page.keyboard.press("Enter");
  await pressButton(page, "Back");
  // The response to Ann's request is delayed until Ben has signed in.
  let deliverResponse;
  await page.route(`**/sessions/${session.id}`, async (route) => {
    const response = await route.fetch();
    deliverResponse = () => route.fulfill({ response });
  });
  await ann.api.patch(`/sessions/${session.id}`, { name: "Secret plan B" });
  await expect.poll(() => deliverResponse).toBeDefined();

  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "Sign out");
  await pressButton(page.getByRole("dialog"), "Sign out");
  await signIn(page, ben);
  await deliverResponse();
  await colleague.sendMessage(session, `Secret for <@${ann.id}>`, { mentions: [ann.id] });

  await expect(page.getByText("No sessions yet")).toBeVisible();
  await pressButton(page, "Search everything");
  await expect(page.getByRole("heading", { name: "Search everything" })).toBeVisible();
  await expect(page.getByText(/secret/i)).toHaveCount(0);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toMatch(new RegExp(`secret|${ann.id}|${ann.token}`, "i"));
});

test("sign-out asks first when a message is unsent, then discards it", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const page = await openApp(ann, { link: getSessionLink(await ann.createSession("Q3 Launch")) });
  await page.getByRole("textbox", { name: "Message" }).fill("Unsent text");
  await goOffline(page);
  await pressButton(page, "Send");
  await pressButton(page, "Back");
  await page.getByRole("tab", { name: "Profile" }).click();

  await pressButton(page, "Sign out");
  await expect(page.getByText("You'll lose 1 unsent message.")).toBeVisible();
  await pressButton(page.getByRole("dialog"), "Sign out");

  await expect(page.getByRole("button", { name: "Continue with email" })).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch("Unsent");
});

test("a 401 returns to Sign-in and keeps the same user's draft", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const link = getSessionLink(await ann.createSession("Q3 Launch"));
  const page = await openApp(ann, { link });
  await page.getByRole("textbox", { name: "Message" }).fill("Half a thought");

  await ann.api.post("/auth/signout");
  await signIn(page, ann);
  await openLink(page, link);

  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("Half a thought");
});

test("deleting an account signs out and passes its shared session on", async ({
  createUser,
  openApp,
}) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const session = await ann.createSessionWith(ben, "Q3 Launch", "comment");
  await ann.sendMessage(session, "Pricing is ready");
  const benPage = await openApp(ben, { link: getSessionLink(session) });
  const annPage = await openApp(ann);
  await expect(annPage.getByRole("button", { name: /^Q3 Launch/ })).toBeVisible();

  await annPage.getByRole("tab", { name: "Profile" }).click();
  await pressButton(annPage, "Delete my account");
  await expect(annPage.getByRole("button", { name: /Q3 Launch.*Ownership.*Ben/ })).toBeVisible();
  await pressButton(annPage, "Delete for good");

  await expect(annPage.getByRole("button", { name: "Continue with email" })).toBeVisible();
  await expect(benPage.getByText("Deleted user").filter({ visible: true }).first()).toBeVisible();
  await expect(benPage.getByRole("button", { name: "Share", exact: true })).toBeVisible();
});
