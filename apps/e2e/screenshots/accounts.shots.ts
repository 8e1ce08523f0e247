import { defineScene, expect, goOffline } from "../support";

const createNewUser = (createUser) => createUser("Sam Rivera");

async function createLargeAccountAdmin(createUser) {
  const admin = await createUser("Maximiliane Wilhelmina von Hohenzollern-Sigmaringen");
  const names = [
    "ليلى حداد",
    "王小明",
    ...Array.from({ length: 11 }, (_, index) => `Kim ${index}`),
  ];
  for (const name of names) await (await createUser(name)).joinAccount(admin);
  return admin;
}

async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole("button", { name }).click();
}

const openAccount = (page) => pressButtons(page, /^Account: /, "Account and Teams");
const openProfile = (page) => page.getByRole("tab", { name: "Profile" }).click();
const expectText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

defineScene("account-drawer", { user: "Ana" }, async (page) => {
  await pressButtons(page, /^Account: /);
  await expectText(page, "New sessions go to");
});

defineScene("account-drawer-alone", { user: createNewUser }, async (page) => {
  await pressButtons(page, /^Account: /);
  await expectText(page, "To work together");
});

defineScene("account-join-error", { user: createNewUser }, async (page) => {
  await pressButtons(page, "Join an account");
  await page.getByRole("textbox", { name: "Invite code" }).fill("0000 0000");
  await pressButtons(page, /^Join$/);
  await expectText(page, "No account has this invite code");
});

defineScene("account-admin", { user: "Ana" }, async (page) => {
  await openAccount(page);
  await expectText(page, "Engineering");
});

defineScene("account-member", { user: "Ben" }, async (page) => {
  await openAccount(page);
  await expectText(page, "Engineering");
});

defineScene("account-alone", { user: createNewUser }, async (page) => {
  await openAccount(page);
  await expectText(page, "No teams yet");
});

defineScene("account-large", { user: createLargeAccountAdmin }, async (page) => {
  await openAccount(page);
  await expectText(page, "Members · 14");
});

defineScene("account-member-actions", { user: "Ana" }, async (page) => {
  await openAccount(page);
  await pressButtons(page, "Manage Ben Okafor");
  await expectText(page, "Make admin");
});

defineScene("account-loading", { user: "Ana", hold: "/accounts/:id/members" }, async (page) => {
  await openAccount(page);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

defineScene("account-error", { user: "Ana", fail: "/accounts/:id/members" }, async (page) => {
  await openAccount(page);
  await expectText(page, "Retry");
});

defineScene("account-offline", { user: "Ana" }, async (page) => {
  await openAccount(page);
  await expectText(page, "Engineering");
  await goOffline(page);
  await expectText(page, "You're offline");
});

defineScene("team", { user: "Ana" }, async (page) => {
  await openAccount(page);
  await pressButtons(page, /^Design/);
  await expectText(page, "People · 3");
});

defineScene("team-empty", { user: createNewUser }, async (page, user) => {
  await user.api.post(`/accounts/${user.me.accountId}/teams`, { name: "Family" });
  await openAccount(page);
  await pressButtons(page, /^Family/);
  await expectText(page, "No one in this team yet");
});

defineScene("profile", { user: "Ana" }, async (page) => {
  await openProfile(page);
  await expectText(page, "Admin · 5 members");
});

defineScene("profile-offline", { user: "Ana" }, async (page) => {
  await openProfile(page);
  await expectText(page, "Admin · 5 members");
  await goOffline(page);
  await expectText(page, "You're offline");
});

defineScene("profile-delete", { user: "Ana" }, async (page) => {
  await expectText(page, "Q3 Launch");
  await openProfile(page);
  await pressButtons(page, "Delete my account");
  await expectText(page, "Delete for good");
});
