import { defineScene, expect } from "../support";

const PERSON_NAME =
  "Maximiliana Featherstonehaugh-Cholmondeley de la Cruz y Fernández de Córdoba III";
const SESSION_NAME =
  "International partner conference and customer advisory board, spring, in Lisbon";
const ARABIC_TEXT = "راجع خطة الإطلاق مع فريق التسويق قبل نهاية الأسبوع وأرسل الملاحظات";
const CHINESE_TEXT = "请在周五之前把发布会的演示文稿发给所有合作伙伴并确认会场";

/** Returns a user with an 80-character name whose session has Arabic and Chinese content. */
async function createTeam(createUser) {
  const user = await createUser(PERSON_NAME);
  const colleague = await createUser("ليلى عبد الرحمن");
  await colleague.joinAccount(user);
  await user.sendMessage(await user.createSession("إطلاق المنتج"), ARABIC_TEXT);
  await user.sendMessage(await user.createSession("产品发布会"), CHINESE_TEXT);
  const session = await user.createSession(SESSION_NAME);
  await user.shareSession(session, colleague, "edit");
  for (const title of [SESSION_NAME, ARABIC_TEXT, CHINESE_TEXT]) {
    const dueAt = new Date().toISOString();
    await colleague.createTask(session, title, {
      assigneeId: user.id,
      priority: "critical",
      dueAt,
    });
  }
  await user.sendMessage(session, CHINESE_TEXT);
  await colleague.sendMessage(session, ARABIC_TEXT);
  return user;
}

const HOME = { user: createTeam };
const SESSION = { user: createTeam, session: SESSION_NAME };

const findVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

for (const [name, options, tabName, expectedText] of [
  ["sessions", HOME, /^Sessions/, CHINESE_TEXT],
  ["my-tasks", HOME, /^My Tasks/, ARABIC_TEXT],
  ["notifications", HOME, /^Notifications/, "assigned you"],
  ["profile", HOME, /^Profile/, "Sign out"],
  ["chat", SESSION, /^Chat/, ARABIC_TEXT],
  ["board", SESSION, /^Tasks/, "Created"],
  ["calendar", SESSION, /^Calendar/, "Task ·"],
] as const) {
  defineScene(`long-text-${name}`, options, async (page) => {
    await page.getByRole("tab", { name: tabName }).click();
    await expect(findVisibleText(page, expectedText)).toBeVisible();
  });
}

defineScene("long-text-sharing", SESSION, async (page) => {
  await page.getByRole("button", { name: /^Shar/ }).click();
  await expect(page.getByText("Who has access")).toBeVisible();
});
