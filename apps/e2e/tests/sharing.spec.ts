import { expect, getSessionLink, pressButton, test } from "../support";
import { addQuickTask } from "../support/quickAdd";

/** Ann owns "Q3 Launch". Ben is in her account, with a grant if `level` is given. */
async function createTeam(createUser, level?) {
  const [ann, ben] = [await createUser("Ann"), await createUser("Ben")];
  await ben.joinAccount(ann);
  const session = await ann.createSession("Q3 Launch");
  if (level) await ann.shareSession(session, ben, level);
  return { ann, ben, session, link: getSessionLink(session) };
}

test("a session shared at Read appears live, without a message input @acceptance", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, session, link } = await createTeam(createUser);
  await ann.sendMessage(session, "Pricing is ready");
  const [annPage, benPage] = [await openApp(ann, { link }), await openApp(ben)];
  await expect(benPage.getByText("No sessions yet")).toBeVisible();

  await pressButton(annPage, "Share");
  await pressButton(annPage, "Add people or teams");
  await annPage.getByRole("checkbox", { name: "Ben" }).click();
  await pressButton(annPage, "Next");
  await annPage.getByRole("radio", { name: "Read" }).click();

  await benPage.getByRole("button", { name: /Q3 Launch/ }).click();
  await expect(benPage.getByText("Pricing is ready", { exact: true })).toBeVisible();
  await expect(benPage.getByRole("textbox", { name: "Message" })).toBeHidden();
});

test("an approved non-member can create tasks and is notified @acceptance", async ({
  createUser,
  openApp,
}) => {
  const { ann, link } = await createTeam(createUser);
  const [annPage, camPage] = [
    await openApp(ann, { link }),
    await openApp(await createUser("Cam"), { link }),
  ];
  await camPage.getByRole("radio", { name: "Edit" }).click();
  await camPage.getByRole("textbox", { name: "Note" }).fill("For the checkout work");
  await pressButton(camPage, "Request access");
  await expect(camPage.getByText("Request sent")).toBeVisible();
  await expect(camPage.getByText("Q3 Launch")).toHaveCount(0);

  await pressButton(annPage, "Share");
  await pressButton(annPage, "Approve Cam");
  await expect(annPage.getByRole("dialog")).toContainText("whole history");
  await pressButton(annPage, "Give Edit access");

  await pressButton(camPage, "Add to session");
  await camPage.getByRole("dialog").getByRole("button", { name: /^Task/ }).click();
  await addQuickTask(camPage, "Build checkout");
  await expect(camPage.getByRole("button", { name: /Build checkout/ })).toBeVisible();
  await pressButton(camPage, "Back");
  await camPage.getByRole("tab", { name: /Notifications/ }).click();
  await expect(camPage.getByRole("button", { name: /Ann.*shared/ })).toBeVisible();
});

test("a reader who requests a higher level gets the message input on approval", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, link } = await createTeam(createUser, "read");
  const page = await openApp(ben, { link });
  await pressButton(page, "Session menu");
  await page.getByRole("dialog").getByRole("button", { name: "Ask for more access" }).click();
  await pressButton(page, "Request access");
  await expect(page.getByText("Request sent")).toBeVisible();

  const [request] = (await ann.api.get("/access-requests")).results;
  await ann.api.patch(`/access-requests/${request.id}`, { state: "approved" });

  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
});

test("removing a grant closes the session on the other phone", async ({ createUser, openApp }) => {
  const { ann, ben, link } = await createTeam(createUser, "edit");
  const [annPage, benPage] = [await openApp(ann, { link }), await openApp(ben, { link })];
  await expect(benPage.getByRole("textbox", { name: "Message" })).toBeVisible();

  await pressButton(annPage, "Share");
  await pressButton(annPage, "Access for Ben: Edit");
  await pressButton(annPage, "Remove access");
  await pressButton(annPage, "Remove");

  await expect(benPage.getByText("You no longer have access to “Q3 Launch”")).toBeVisible();
  await expect(benPage.getByText("No sessions yet")).toBeVisible();
});
