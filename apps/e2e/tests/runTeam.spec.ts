import {
  createUniqueEmail,
  expect,
  fillField,
  getButton,
  pressButton,
  signInWithEmail,
  test,
} from "../support";
import { removeMember } from "../support/handovers";
import {
  acceptMailedInvitation,
  createCompany,
  inviteToAccount,
  inviteToSession,
} from "../support/invitations";
import { addQuickTask } from "../support/quickAdd";
import { openTeamOverview } from "../support/teamOverview";

/** From Create Session. Ends in the new session. */
async function submitSharedSession(page, name) {
  await fillField(page, "Name", name);
  await pressButton(page, "Share with: Only me");
  await page.getByRole("checkbox", { name: "Northwind" }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Create");
  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
}

async function addTaskFromChat(page, text) {
  await pressButton(page, "Add to session");
  await pressButton(page, "Task");
  await addQuickTask(page, text);
}

test("a founder invites a colleague and a client, sees the load, and hands the colleague's work over", async ({
  openApp,
}) => {
  const [benEmail, cleoEmail] = [createUniqueEmail(), createUniqueEmail()];
  const annPage = await openApp(null);

  await test.step("sign up and create a company", async () => {
    await signInWithEmail(annPage, createUniqueEmail());
    await fillField(annPage, "Your name", "Ann");
    await pressButton(annPage, "Continue");
    await expect(annPage.getByText("No sessions yet")).toBeVisible();
    await expect(getButton(annPage, /^Bring in your team/)).toBeVisible();
    await createCompany(annPage, "Northwind");
  });

  const benPage = await test.step("invite a colleague, who accepts", async () => {
    await inviteToAccount(annPage, benEmail);
    await pressButton(annPage, "Back");
    await expect(getButton(annPage, /^Import your tasks/)).toBeVisible();
    await expect(getButton(annPage, /^Bring in your team/)).toBeHidden();
    const page = await acceptMailedInvitation(openApp, benEmail, "Ben");
    await expect(page.getByRole("heading", { name: "Members · 2" })).toBeVisible();
    await pressButton(page, "Back");
    return page;
  });

  const cleoPage = await test.step("invite a client to one session, who accepts", async () => {
    await pressButton(annPage, "Create a session");
    await submitSharedSession(annPage, "Rebrand");
    await addTaskFromChat(annPage, "Sketch the logo @Ben");
    await pressButton(annPage, "Share");
    await inviteToSession(annPage, cleoEmail);
    const page = await acceptMailedInvitation(openApp, cleoEmail, "Cleo");
    await pressButton(page, "Back");
    await expect(getButton(page, /^Rebrand.*Guest access/)).toBeVisible();
    return page;
  });

  await test.step("the colleague starts a session that the client cannot reach", async () => {
    await pressButton(benPage, "New session");
    await submitSharedSession(benPage, "Hiring");
    await addTaskFromChat(benPage, "Write the job post");
  });

  await test.step("see the overview, and assign the unassigned task there", async () => {
    await pressButton(annPage, "Back");
    await expect(annPage.getByRole("textbox", { name: "Message" })).toBeVisible();
    await pressButton(annPage, "Back");
    await openTeamOverview(annPage);
    await expect(getButton(annPage, /^Ben: 1 open/)).toBeVisible();
    await pressButton(annPage, "1 unassigned");
    await pressButton(annPage, "Select");
    await annPage.getByRole("checkbox", { name: /^Write the job post/ }).click();
    await pressButton(annPage, "Assign");
    await annPage.getByRole("radio", { name: "Ben" }).click();
    await expect(annPage.getByText("Every task has someone on it")).toBeVisible();
    await pressButton(annPage, "Back");
    await expect(getButton(annPage, /^Ben: 2 open/)).toBeVisible();
  });

  await test.step("the client's overview covers only their session", async () => {
    await openTeamOverview(cleoPage);
    await expect(getButton(cleoPage, /^Ben: 1 open/)).toBeVisible();
    await expect(getButton(cleoPage, /^Hiring/)).toBeHidden();
  });

  await test.step("remove the colleague, and take over their session and tasks", async () => {
    await annPage.getByRole("tab", { name: "Sessions" }).click();
    await pressButton(annPage, "Account: Northwind");
    await pressButton(annPage, /^Account and Teams/);
    await removeMember(annPage, { name: "Ben", successorName: "Ann" });
    await pressButton(annPage, "Back");
    await openTeamOverview(annPage);
    await expect(getButton(annPage, /^Ann: 2 open/)).toBeVisible();
    await expect(getButton(annPage, /^Hiring: /)).toBeVisible();
    await expect(getButton(annPage, /^Ben: /)).toBeHidden();
    await expect(getButton(cleoPage, /^Ann: 1 open/)).toBeVisible();
    await expect(benPage.getByText("No sessions yet")).toBeVisible();
  });
});
