import {
  createUniqueEmail,
  defineScene,
  expect,
  fillField,
  launchApp,
  openLink,
  pressButton,
} from "../support";
import { getRunEnvironment } from "../support/environment";

const UNKNOWN_ID = "3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f";

const createNewUser = (createUser) => createUser("Sam Rivera");
const expectText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function createInvitedUser(createUser) {
  const [sender, user] = [await createUser("Priya Nair"), await createNewUser(createUser)];
  const account = await sender.api.post("/accounts", { name: "Contoso Labs" });
  const session = await sender.createSession("Packaging redesign");
  const { email } = user.me;
  await sender.api.post(`/accounts/${account.id}/invitations`, { email });
  await sender.api.post(`/sessions/${session.id}/invitations`, { email, level: "comment" });
  return user;
}

async function openInviteScreen(page) {
  await pressButton(page, /^Account: /);
  await pressButton(page.getByRole("dialog"), "Invite people");
}

defineScene("invite-create-company", { user: createNewUser }, async (page) => {
  await pressButton(page, /^Account: /);
  await pressButton(page.getByRole("dialog"), "Create a company");
  await fillField(page, "Company name", "Contoso Labs");
});

defineScene("invite-account", { user: "Ana" }, async (page) => {
  await openInviteScreen(page);
  await fillField(page, "Email addresses", "Lena Vogt <lena@example.com>, kofi@example.com");
  await page.getByRole("switch", { name: "Design" }).click();
});

defineScene("invite-account-error", { user: "Ana" }, async (page) => {
  await openInviteScreen(page);
  await fillField(page, "Email addresses", "lena@example.com, kofi@example");
  await pressButton(page, "Send invitation");
  await expectText(page, "isn't an email address");
});

defineScene("invite-session-list", { user: "Ana", session: "Q3 Launch" }, async (page) => {
  await pressButton(page, "Share");
  await expectText(page, "Invited · 1");
});

defineScene("invite-session", { user: "Ana", session: "Q3 Launch" }, async (page) => {
  await pressButton(page, "Share");
  await pressButton(page, "Invite by email");
  await fillField(page, "Email addresses", "lena@example.com");
});

defineScene("invitation-cards", { user: createInvitedUser }, async (page) => {
  await expectText(page, "You're invited to Contoso Labs");
});

defineScene("invitation-session", { user: createInvitedUser }, async (page) => {
  await pressButton(page, /^You're invited to Packaging/);
  await expectText(page, "Accept");
});

defineScene("invitation-other-address", { user: createNewUser }, async (page, user) => {
  const path = `/accounts/${user.me.accountId}/invitations`;
  const { id } = await user.api.post(path, { email: createUniqueEmail() });
  await launchApp(page, `threadwork://i/${id}`);
  await expectText(page, "for another address");
});

defineScene("invitation-ended", { user: "Ana" }, async (page) => {
  await expectText(page, "Q3 Launch");
  await openLink(page, `threadwork://i/${UNKNOWN_ID}`);
  await expectText(page, "has ended");
});

defineScene("invitation-join-link", { user: createNewUser }, async (page, user) => {
  const { inviteCode } = await user.api.post("/accounts", { name: "Contoso Labs" });
  await launchApp(page, `threadwork://join?code=${inviteCode}`);
  await expectText(page, "You're already in");
});

defineScene("invitation-sign-in", { user: null }, async (page) => {
  await launchApp(page, `threadwork://i/${UNKNOWN_ID}`);
  await expectText(page, "You're invited");
});

defineScene("invitation-page", { user: null }, async (page) => {
  await page.goto(`${getRunEnvironment().serverUrl}/i/${UNKNOWN_ID}`);
  await expectText(page, "Don't have the app?");
});
