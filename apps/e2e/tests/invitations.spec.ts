import {
  createUniqueEmail,
  expect,
  fillField,
  getButton,
  getSessionLink,
  pressButton,
  readSignInCode,
  test,
} from "../support";
import {
  acceptMailedInvitation,
  createCompany,
  inviteToAccount,
  inviteToSession,
  launchFromLinkPage,
  readInvitationUrl,
  shareJoinUrl,
  signUp,
} from "../support/invitations";

test("a mailed link takes a new colleague into the account, their team and its session", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const team = await ann.api.post(`/accounts/${ann.me.accountId}/teams`, { name: "Design" });
  const grant = { targetType: "team", targetId: team.id, level: "edit" };
  await ann.api.post(`/sessions/${session.id}/grants`, grant);
  const [benEmail, chenEmail] = [createUniqueEmail(), createUniqueEmail()];
  const annPage = await openApp(ann);
  await pressButton(annPage, /^Account: /);
  await pressButton(annPage, /^Account and Teams/);
  await inviteToAccount(annPage, `Ben <${benEmail}>;\n${chenEmail}`, ["Design"]);
  await expect(annPage.getByText("Sent today · joins Design")).toHaveCount(2);

  const benPage = await acceptMailedInvitation(openApp, benEmail, "Ben");

  await expect(getButton(benPage, /^Q3 Launch/)).toBeVisible();
  await expect(annPage.getByRole("heading", { name: "Invited · 1" })).toBeVisible();
});

test("a mailed link takes an outside client into one session", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  await ann.sendMessage(session, "Here is the first draft");
  const email = createUniqueEmail();
  const annPage = await openApp(ann, { link: getSessionLink(session) });
  await pressButton(annPage, "Share");
  await inviteToSession(annPage, email);

  const clientPage = await acceptMailedInvitation(openApp, email, "Cleo");

  await expect(clientPage.getByTestId("message").getByText("the first draft")).toBeVisible();
});

test("a join link lasts through a restart and a first sign-in, and opens the company", async ({
  createUser,
  createPhone,
  openApp,
}) => {
  const annPage = await openApp(await createUser("Ann"));
  await createCompany(annPage, "Northwind");
  const benPage = await createPhone(null);
  await launchFromLinkPage(benPage, await shareJoinUrl(annPage));
  await expect(benPage.getByText("You're invited. Enter your work address")).toBeVisible();

  await benPage.reload();
  await signUp(benPage, createUniqueEmail(), "Ben");
  await pressButton(benPage, "Join");

  await expect(benPage.getByRole("heading", { name: "Members · 2" })).toBeVisible();
  await expect(benPage.getByRole("heading", { name: "Northwind" })).toBeVisible();
});

test("a link for another address opens after signing in with that address", async ({
  createUser,
  createPhone,
}) => {
  const [ann, ben, chen] = [
    await createUser("Ann"),
    await createUser("Ben"),
    await createUser("Chen"),
  ];
  await ann.api.post(`/accounts/${ann.me.accountId}/invitations`, { email: ben.me.email });
  const page = await createPhone(chen);
  await launchFromLinkPage(page, await readInvitationUrl(ben.me.email));

  await pressButton(page, "Use another address");
  await fillField(page, "Email", ben.me.email);
  await pressButton(page, "Send code");
  await fillField(page, "Code", await readSignInCode(ben.me.email));

  await expect(getButton(page, "Accept")).toBeVisible();
});

test("a signed-in user finds an invitation in their list, and declines it", async ({
  createUser,
  openApp,
}) => {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  const page = await openApp(ben);
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await ann.api.post(`/accounts/${ann.me.accountId}/invitations`, { email: ben.me.email });

  await pressButton(page, /^You're invited to Ann's account/);
  await pressButton(page, "Decline");
  await pressButton(page, "Decline invitation");

  await expect(page.getByText("No sessions yet")).toBeVisible();
  await expect(getButton(page, /^You're invited/)).toBeHidden();
});
