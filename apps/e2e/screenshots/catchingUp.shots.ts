import { defineScene, expect, getButton, getSessionLink, pressButton, openLink } from "../support";

const TASK_TITLES = ["Book the venue", "Sign the AV contract", "Order lanyards"];
const NOTES = [
  "They need a deposit first.",
  "Lanyard samples arrive on Wednesday. I'll post photos here.",
  "The caterer can do 120 if we confirm by Friday.",
  "Who has the floor plan from last year?",
  "Found it, it's in the shared folder under Venue.",
];

/** Returns scene options for a reader with a group of 25 tasks and `noteCount` notes unread. */
function createBacklog(noteCount) {
  const backlog = { session: null, messages: [] };
  async function createReader(createUser) {
    const names = ["Ana Silva", "Chen Wei", "Dana Kim", "Sam Rivera"];
    const [ana, chen, dana, sam] = await Promise.all(names.map((name) => createUser(name)));
    const session = await ana.createSession("Q3 Launch");
    for (const member of [chen, dana, sam]) {
      await member.joinAccount(ana);
      await ana.shareSession(session, member, "edit");
    }
    const { sequence } = await dana.sendMessage(session, "Heading out. Have a good weekend!");
    await sam.api.post(`/sessions/${session.id}/read`, { sequence });
    for (let index = 0; index < 25; index += 1) {
      const title = TASK_TITLES[index] ?? `Confirm speaker ${index - 2}`;
      await ana.createTask(session, title, { assigneeId: [chen, dana, ana][index % 3].id });
    }
    for (let index = 0; index < noteCount; index += 1) {
      const mentions = index % 25 === 20 ? [sam.id] : [];
      const body = [...mentions.map((id) => `<@${id}>`), NOTES[index % NOTES.length]].join(" ");
      const author = [chen, dana, ana][index % 3];
      backlog.messages.push(await author.sendMessage(session, body, { mentions }));
    }
    backlog.session = session;
    return sam;
  }
  return { backlog, user: createReader };
}

const OPEN_SESSION = { user: createBacklog(70).user, session: "Q3 Launch" };

defineScene("catching-up-first-unread", OPEN_SESSION, async (page) => {
  await expect(page.getByText(/^71 new since /)).toBeInViewport();
  await expect(getButton(page, /^Jump to latest, 6\d more$/)).toBeVisible();
});

defineScene("catching-up-expanded-group", OPEN_SESSION, async (page) => {
  await expect(getButton(page, /^Jump to latest/)).toBeVisible();
  await pressButton(page, "Show 22 more");
  await expect(page.getByText("Confirm speaker 1", { exact: true })).toBeInViewport();
});

defineScene("catching-up-mentions", OPEN_SESSION, async (page) => {
  await page.getByRole("tab", { name: /Mentions/ }).click();
  await expect(page.getByLabel("Unread", { exact: true })).toHaveCount(2);
  await expect(page.getByRole("tab", { name: /Mentions/ }).getByLabel(/unread/)).toBeHidden();
});

const linked = createBacklog(70);

defineScene("catching-up-linked-message", { user: linked.user }, async (page) => {
  const { session, messages } = linked.backlog;
  await expect(page.getByText("Q3 Launch").first()).toBeVisible();
  await openLink(page, getSessionLink(session, { message: messages[45].id }));
  await expect(getButton(page, /^Jump to first unread/)).toBeVisible();
});
