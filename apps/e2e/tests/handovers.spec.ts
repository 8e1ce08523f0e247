import {
  expect,
  fillField,
  getButton,
  getSessionLink,
  openAccountScreen,
  pressButton,
  test,
} from "../support";
import { chooseSuccessor, removeMember } from "../support/handovers";

/** Ben owns a session that Ann's whole account can edit, and has one open task in it. */
async function createCompany(createUser) {
  const [ann, ben, cam] = [
    await createUser("Ann"),
    await createUser("Ben"),
    await createUser("Cam"),
  ];
  await ben.joinAccount(ann);
  await cam.joinAccount(ann);
  const grants = [{ targetType: "account", targetId: ann.me.accountId, level: "edit" }];
  const session = await ben.createSession("Q3 Launch", { grants });
  const task = await ben.createTask(session, "Book the venue", { assigneeId: ben.id });
  return { ann, ben, cam, session, task };
}

test("the successor of a removed member gets their work in one summary", async ({
  createUser,
  openApp,
}) => {
  const { ann, cam, task } = await createCompany(createUser);
  const [annPage, camPage] = [await openApp(ann), await openApp(cam)];
  await openAccountScreen(annPage);

  await removeMember(annPage, { name: "Ben", successorName: "Cam" });

  await camPage.getByRole("tab", { name: /Notifications/ }).click();
  await expect(
    getButton(camPage, /You became the owner of Q3 Launch and took over 1 task/),
  ).toBeVisible();
  expect(await cam.api.get(`/tasks/${task.id}`)).toMatchObject({ assigneeId: cam.id });
});

test("a task that appears after the preview is shown before the member leaves", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, session } = await createCompany(createUser);
  const page = await openApp(ben);
  await openAccountScreen(page);
  await pressButton(page, "Leave account");
  await chooseSuccessor(page, "Cam");
  await expect(getButton(page, "Leave account")).toBeEnabled();
  await ann.createTask(session, "Order badges", { assigneeId: ben.id });

  await pressButton(page, "Leave account");
  await expect(page.getByText("Something changed meanwhile")).toBeVisible();
  await expect(page.getByText("Ownership · 2 tasks")).toBeVisible();
  await pressButton(page, "Leave account");

  await expect(getButton(page, "Account: Ben's account")).toBeVisible();
});

test("an owner transfers a session and keeps Edit", async ({ createUser, openApp }) => {
  const { ben, cam, session } = await createCompany(createUser);
  const page = await openApp(ben, { link: getSessionLink(session) });

  await pressButton(page, "Share");
  await pressButton(page, "Transfer ownership");
  await page.getByRole("radio", { name: "Cam" }).click();
  await pressButton(page, "Transfer");

  await expect(page.getByRole("heading", { name: "People in Q3 Launch" })).toBeVisible();
  expect(await ben.findSession("Q3 Launch")).toMatchObject({ ownerId: cam.id, level: "edit" });
});

test("Create Session shares the session, and remembers with whom", async ({
  createUser,
  openApp,
}) => {
  const { ann, cam } = await createCompany(createUser);
  const page = await openApp(ann);
  await pressButton(page, /^New( session)?$/);
  await fillField(page, "Name", "Offsite");
  await pressButton(page, "Share with: Only me");
  await page.getByRole("checkbox", { name: "Cam" }).click();
  await pressButton(page, "Done");

  await pressButton(page, "Create");

  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
  expect(await cam.findSession("Offsite")).toMatchObject({ level: "edit" });
  await pressButton(page, "Back");
  await pressButton(page, /^New( session)?$/);
  await expect(getButton(page, "Share with: Cam")).toBeVisible();
});
