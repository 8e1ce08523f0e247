import {
  expect,
  failRequests,
  fillField,
  getButton,
  goOffline,
  pressButton,
  readMails,
  signInWithEmail,
  test,
} from "../support";
import { getRunEnvironment } from "../support/environment";

async function openSignIns(page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "Signed-in phones");
}

async function signOutPhone(page, name) {
  await pressButton(page, `Sign out ${name}`);
  await pressButton(page, "Sign out that phone");
}

/** Returns the API client of a second sign-in of `user`, which has no device name. */
async function addSignIn(api, user) {
  return api.withToken((await api.post("/dev/signin", { email: user.me.email })).token);
}

test("a lost phone is signed out from another one", async ({ createUser, openApp }) => {
  const ana = await createUser("Ana Silva");
  const lostPhone = await openApp(null);
  await signInWithEmail(lostPhone, ana.me.email);
  await expect(lostPhone.getByRole("tab", { name: "Profile" })).toBeVisible();
  const phone = await openApp(ana);
  await openSignIns(phone);

  await signOutPhone(phone, "Browser preview");

  await expect(phone.getByText("You're not signed in anywhere else.")).toBeVisible();
  await expect(getButton(lostPhone, "Continue with email")).toBeVisible();
});

test("a phone that has already signed out leaves the list", async ({
  api,
  createUser,
  openApp,
}) => {
  const ana = await createUser("Ana Silva");
  const otherPhone = await addSignIn(api, ana);
  const phone = await openApp(ana);
  await openSignIns(phone);
  await pressButton(phone, "Sign out Unnamed phone");
  await otherPhone.post("/auth/signout");

  await pressButton(phone, "Sign out that phone");

  await expect(phone.getByText("Unnamed phone is signed out")).toBeVisible();
});

test("a failed sign-out is shown, and the phone stays listed", async ({
  api,
  createUser,
  openApp,
}) => {
  const ana = await createUser("Ana Silva");
  await addSignIn(api, ana);
  const phone = await openApp(ana);
  await openSignIns(phone);
  await failRequests(phone, "DELETE /me/sign-ins/:id");

  await signOutPhone(phone, "Unnamed phone");

  await expect(phone.getByText("Something went wrong")).toBeVisible();
  await expect(getButton(phone, "Sign out Unnamed phone")).toBeEnabled();
});

test("offline, another phone cannot be signed out", async ({ api, createUser, openApp }) => {
  const ana = await createUser("Ana Silva");
  await addSignIn(api, ana);
  const phone = await openApp(ana);
  await openSignIns(phone);
  await expect(getButton(phone, "Sign out Unnamed phone")).toBeEnabled();

  await goOffline(phone);

  await expect(getButton(phone, "Sign out Unnamed phone")).toBeDisabled();
});

test("the long code signs in after a stranger's requests and guesses", async ({
  createUser,
  openApp,
  request,
}) => {
  const { email } = (await createUser("Ben Okafor")).me;
  const { serverUrl } = getRunEnvironment();
  for (let index = 0; index < 10; index += 1) {
    await request.post(`${serverUrl}/auth/code`, { data: { email } });
  }
  for (let index = 0; index < 5; index += 1) {
    await request.post(`${serverUrl}/auth/signin`, { data: { email, code: "wrong" } });
  }
  const phone = await openApp(null);
  await signInWithEmail(phone, email);

  await pressButton(phone, "Use the long code");
  await fillField(phone, "Long code", /\d{4}( \d{4}){3}/.exec((await readMails(email)).at(-1))[0]);

  await expect(phone.getByRole("tab", { name: "Profile" })).toBeVisible();
});
