import {
  createUniqueEmail,
  expect,
  fillField,
  getButton,
  getMessage,
  goOffline,
  goOnline,
  pressButton,
  sendMessage,
  signInWithEmail,
  test,
} from "../support";
import { addQuickTask } from "../support/quickAdd";

test("a new user signs in, starts a project with a teammate and works through an outage", async ({
  createUser,
  openApp,
}) => {
  const annPage = await openApp(null);
  const benPage = await openApp(await createUser("Ben"));

  await test.step("sign in with the mailed code", async () => {
    await signInWithEmail(annPage, createUniqueEmail());
    await fillField(annPage, "Your name", "Ann");
    await pressButton(annPage, "Continue");
    await expect(annPage.getByText("No sessions yet")).toBeVisible();
  });

  await test.step("invite the teammate", async () => {
    await pressButton(annPage, /^Account: /);
    await pressButton(annPage, /^Account and Teams/);
    const inviteCode = await annPage.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
    await pressButton(benPage, "Join an account");
    await fillField(benPage, "Invite code", inviteCode);
    await pressButton(benPage, "Join");
    await expect(getButton(annPage, "Manage Ben")).toBeVisible();
    await pressButton(annPage, "Back");
  });

  await test.step("create and share a session", async () => {
    await pressButton(annPage, "Create a session");
    await fillField(annPage, "Name", "Q3 Launch");
    await pressButton(annPage, "Create");
    await pressButton(annPage, "Share");
    await pressButton(annPage, "Add people or teams");
    await annPage.getByRole("checkbox", { name: "Ben" }).click();
    await pressButton(annPage, "Next");
    await annPage.getByRole("radio", { name: "Edit" }).click();
    await pressButton(benPage, /^Q3 Launch/);
    await pressButton(annPage, "Back");
  });

  await test.step("chat live", async () => {
    await sendMessage(annPage, "Can we lock pricing?");
    await expect(getMessage(benPage, "Can we lock pricing?")).toBeVisible();
    await sendMessage(benPage, "On it");
    await expect(getMessage(annPage, "On it")).toBeVisible();
  });

  await test.step("create a task that both see as a card and on the board", async () => {
    await pressButton(annPage, "Add to session");
    await pressButton(annPage, "Task");
    await addQuickTask(annPage, "Lock pricing");
    for (const page of [annPage, benPage]) {
      await expect(getButton(page, /^Lock pricing/)).toBeVisible();
      await page.getByRole("tab", { name: "Tasks", exact: true }).click();
      const column = page.getByRole("group", { name: "Created" });
      await expect(getButton(column, /^Lock pricing/)).toBeVisible();
      await page.getByRole("tab", { name: "Chat" }).click();
    }
  });

  await test.step("send offline, restart and reconnect", async () => {
    await goOffline(annPage);
    await sendMessage(annPage, "From the train");
    await expect(getMessage(annPage, "From the train")).toContainText("Sending…");
    await annPage.reload();
    await pressButton(annPage, /^Q3 Launch/);
    await expect(getMessage(annPage, "From the train")).toContainText("Sending…");
    await goOnline(annPage);
    await expect(annPage.getByText("Sending…")).toBeHidden();
    await expect(getMessage(benPage, "From the train")).toHaveCount(1);
  });
});
