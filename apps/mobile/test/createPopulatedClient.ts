import { buildFeedEntry, buildFeedPage } from "./buildFeedEntry";
import { buildTrashEntry } from "./buildTrashEntry";
import { createTestClient } from "./createTestClient";
import { buildEvent } from "./eventFactories";
import {
  ACCOUNT_ID,
  buildItem,
  buildMe,
  buildMessage,
  buildPage,
  buildSession,
  buildTask,
  buildUser,
  OTHER_USER_ID,
  SESSION_ID,
  USER_ID,
} from "./factories";
import { buildFile, buildFolder, buildPhoto } from "./fileFactories";

const NOW = new Date().toISOString();
const NEXT_HOUR = new Date(Date.parse(NOW) + 3_600_000).toISOString();

const label = { id: "label-1", accountId: ACCOUNT_ID, name: "Marketing", color: "#7c3aed" };
export const team = { id: "team-1", accountId: ACCOUNT_ID, name: "Design", memberIds: [USER_ID] };
const section = buildItem({ name: "Website", order: 0 });
export const task = buildTask({ assigneeId: USER_ID, dueAt: NOW, needsApproval: true });
export const event = buildEvent({
  title: "Kickoff",
  notes: "",
  startAt: NOW,
  endAt: NEXT_HOUR,
  allDay: false,
});
export const checklist = buildItem({
  title: "Launch day",
  items: [
    { id: "item-1", text: "Publish the post", done: false, order: 0 },
    { id: "item-2", text: "Email the press", done: true, order: 1 },
  ],
  createdAt: NOW,
});
export const file = buildFile();
export const photo = buildPhoto();

const mention = buildMessage({
  body: `<@${USER_ID}> see **the plan** at https://example.com`,
  mentions: [USER_ID],
  reactions: [{ emoji: "👍", userIds: [USER_ID] }],
  pinnedAt: NOW,
});
const card = buildMessage({ id: task.messageId, sequence: 2, kind: "task_card", refId: task.id });
const reply = buildMessage({ sequence: 7, body: "Numbers attached", replyTo: card });
/** One message of every kind, newest first. */
const messages = [
  buildMessage({ sequence: 8, kind: "system", body: "set the status to Active" }),
  reply,
  buildMessage({ sequence: 6, kind: "file", refId: photo.id }),
  buildMessage({ sequence: 5, kind: "file", refId: file.id }),
  buildMessage({ sequence: 4, kind: "checklist_card", refId: checklist.id }),
  buildMessage({ sequence: 3, kind: "event_card", refId: event.id }),
  card,
  mention,
];

const users = [buildMe(), buildUser()];
const account = {
  id: ACCOUNT_ID,
  name: "Northwind",
  role: "admin",
  isPersonal: false,
  inviteCode: "ABCDEFGH",
  memberCount: users.length,
};
const members = users.map((user) => ({ ...user, role: "admin", joinedAt: NOW }));
const grantTarget = { targetType: "team", targetId: team.id, name: team.name, memberCount: 1 };
const accessRequest = buildItem({
  userId: OTHER_USER_ID,
  level: "edit",
  note: "For the launch",
  state: "pending",
  createdAt: NOW,
});

const signIn = { id: "sign-in-1", deviceName: "Pixel 9", createdAt: NOW, lastUsedAt: NOW };

const departurePreview = {
  version: "1",
  assignedTaskCount: 2,
  approverTaskCount: 0,
  unlistedSessionCount: 0,
  candidates: users,
  sessions: [
    {
      id: SESSION_ID,
      name: "Q3 Launch",
      outcome: "transferred",
      successorId: OTHER_USER_ID,
      assignedTaskCount: 2,
    },
  ],
};

function buildMessagePage(results) {
  const items = { tasks: [task], events: [event], checklists: [checklist], files: [file, photo] };
  return buildPage(results, items);
}

const RESPONSES = {
  "/access-requests": buildPage([accessRequest], { users }),
  "/accounts": buildPage([account]),
  [`/accounts/${ACCOUNT_ID}/labels`]: buildPage([label]),
  [`/accounts/${ACCOUNT_ID}/members`]: buildPage(members),
  [`/accounts/${ACCOUNT_ID}/teams`]: buildPage([team]),
  [`/checklists/${checklist.id}`]: checklist,
  [`/events/${event.id}`]: event,
  [`/files/${file.id}/metadata`]: file,
  "/invitations/invitation-1": {
    id: "invitation-1",
    name: "Brand refresh",
    state: "pending",
    level: "edit",
    senderName: "Ben",
    senderEmail: "ben@example.com",
  },
  "/me/calendar-feed": { createdAt: null, lastFetchedAt: null },
  "/me/calendar/events": buildPage([event]),
  "/me/calendar/tasks": buildPage([task]),
  "/me/device": { pushEnabled: true, prefs: {} },
  "/me/overview/tasks": buildPage([task], { counts: { overdue: 1, blocked: 0, unassigned: 0 } }),
  "/me/reminders": buildPage(),
  "/me/sign-ins": buildPage([signIn]),
  "/me/tasks": buildPage([task]),
  "/notifications": buildFeedPage([buildFeedEntry()]),
  "/search": {
    sessions: buildPage(),
    messages: buildPage([mention]),
    tasks: buildPage([task]),
    events: buildPage([]),
    checklists: buildPage([]),
    files: buildPage([file]),
  },
  [`/sessions/${SESSION_ID}/access-requests/mine`]: { request: null },
  [`/sessions/${SESSION_ID}/checklists`]: buildPage([checklist]),
  [`/sessions/${SESSION_ID}/events`]: buildPage([event]),
  [`/sessions/${SESSION_ID}/files`]: buildPage([file, photo]),
  [`/sessions/${SESSION_ID}/folders`]: buildPage([buildFolder()]),
  [`/sessions/${SESSION_ID}/grant-targets`]: buildPage([grantTarget]),
  [`/sessions/${SESSION_ID}/grants`]: buildPage([buildItem({ ...grantTarget, level: "edit" })]),
  [`/sessions/${SESSION_ID}/media`]: buildPage([photo]),
  [`/sessions/${SESSION_ID}/mentions`]: buildMessagePage([mention]),
  [`/sessions/${SESSION_ID}/messages`]: buildMessagePage(messages),
  [`/sessions/${SESSION_ID}/sections`]: buildPage([section]),
  [`/sessions/${SESSION_ID}/tasks`]: buildPage([task]),
  [`/tasks/${task.id}`]: task,
  [`/tasks/${task.id}/activity`]: buildPage(),
  [`/tasks/${task.id}/discussion`]: buildMessagePage([reply]),
  "/trash": buildPage([buildTrashEntry()]),
};

/** A test client whose server returns at least one item for every screen's requests. */
export async function createPopulatedClient(sessionFields = {}) {
  const session = buildSession({ labels: [label], lastMessage: messages[0], ...sessionFields });
  const { client, server } = await createTestClient({ sessions: [session] });
  for (const [path, body] of Object.entries(RESPONSES)) server.onGet(path).reply(200, body);
  server.onGet(/\/departure$/).reply(200, departurePreview);
  server.onPost("/accounts/preview").reply(200, { ...account, isMember: false });
  return client;
}
