import { createTestClient } from "../../../test/createTestClient";
import {
  buildMessage,
  buildPage,
  buildSession,
  SESSION_ID,
  USER_ID,
} from "../../../test/factories";
import { markSeen, markSessionRead, markSessionUnread } from "./readState";

beforeEach(() => jest.useFakeTimers());

const lastMessage = buildMessage({ sequence: 9 });
const UNREAD = buildSession({ lastMessage, unreadCount: 9, unreadMentionSequences: [8, 4] });
const READ = buildSession({ lastMessage, readSequence: 9 });

const getSession = (client) => client.sessions.getSession(SESSION_ID);
const listPosts = (server) =>
  server.history.post.map(({ url, data }) => [url.split("/").at(-1), JSON.parse(data)]);

test("marking a session read clears its count and its mentions", async () => {
  const { client, server } = await createTestClient({ sessions: [UNREAD] });

  markSessionRead(client, SESSION_ID);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSession(client)).toMatchObject({ unreadCount: 0, unreadMentionSequences: [] });
  expect(listPosts(server)).toEqual([["read", { sequence: 9, version: 0 }]]);
});

test("a mention that the marker skips stays unread", async () => {
  const { client } = await createTestClient({ sessions: [UNREAD] });

  markSeen(client, SESSION_ID, { sequence: 9, messages: [buildMessage({ sequence: 8 })] });

  expect(getSession(client)).toMatchObject({ unreadCount: 0, unreadMentionSequences: [4] });
});

test("a mention older than a full list of unread mentions is sent when it is seen", async () => {
  const unreadMentionSequences = Array.from({ length: 100 }, (_, index) => 200 - index);
  const sessions = [buildSession({ unreadMentionSequences })];
  const { client, server } = await createTestClient({ sessions });

  markSeen(client, SESSION_ID, { messages: [buildMessage({ sequence: 7, mentions: [USER_ID] })] });
  await jest.advanceTimersByTimeAsync(0);

  expect(listPosts(server)).toEqual([["read", { sequence: 0, version: 0, mentionSequences: [7] }]]);
});

test.each([
  ["the user's own message", [USER_ID], 0],
  ["another's message and the user's own", [buildMessage().authorId, USER_ID], 1],
])("seeing %s sends the marker only if one was unread", async (_, authorIds, expectedCount) => {
  const { client, server, socket } = await createTestClient({ sessions: [READ] });
  const messages = authorIds.map((authorId, index) =>
    buildMessage({ authorId, sequence: 10 + index, revision: 1 + index }),
  );
  for (const message of messages) socket.receive("message:new", message);

  markSeen(client, SESSION_ID, { sequence: messages.at(-1).sequence, messages });
  await jest.advanceTimersByTimeAsync(0);

  expect(listPosts(server)).toHaveLength(expectedCount);
});

test("seeing the user's own message reads a session that was marked unread there", async () => {
  const ownMessage = buildMessage({ authorId: USER_ID, sequence: 9 });
  const sessions = [buildSession({ lastMessage: ownMessage, readSequence: 8, unreadCount: 1 })];
  const { client } = await createTestClient({ sessions });

  markSeen(client, SESSION_ID, { sequence: 9, messages: [ownMessage] });

  expect(getSession(client).unreadCount).toBe(0);
});

test.each([
  ["the user's own", 0, 8],
  ["unread", 2, 6],
])(
  "mark as unread after %s messages (%i unread) sets the marker to %i",
  async (_, unreadCount, expectedSequence) => {
    const ownMessage = buildMessage({ authorId: USER_ID, sequence: 9 });
    const sessions = [buildSession({ lastMessage: ownMessage, readSequence: 6, unreadCount })];
    const { client } = await createTestClient({ sessions });

    markSessionUnread(client, SESSION_ID);

    expect(getSession(client).readSequence).toBe(expectedSequence);
  },
);

test("markers that queue behind a request are sent as one", async () => {
  const { client, server } = await createTestClient({ sessions: [UNREAD] });

  for (const sequence of [2, 4, 6, 8]) {
    markSeen(client, SESSION_ID, { sequence, messages: [buildMessage({ sequence })] });
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(listPosts(server).map(([, body]) => body)).toEqual([
    { sequence: 2, version: 0, mentionSequences: [] },
    { sequence: 8, version: 0, mentionSequences: [4, 8] },
  ]);
});

test("a sync keeps a change that the server has not confirmed", async () => {
  const { client, server } = await createTestClient({ sessions: [READ] });
  server.onPost(`/sessions/${SESSION_ID}/unread`).networkError();
  markSessionUnread(client, SESSION_ID);

  await client.sync.syncAll();

  expect(getSession(client)).toMatchObject({ unreadCount: 1, readSequence: 8 });
});

test("changes made offline are sent in order after a restart", async () => {
  const { client: first, storage } = await createTestClient({ sessions: [UNREAD] });
  first.dispose();
  const { client: offline } = await createTestClient({ storage, isOffline: true });
  markSessionRead(offline, SESSION_ID);
  markSessionUnread(offline, SESSION_ID, 5);
  offline.dispose();

  const { server } = await createTestClient({ sessions: [UNREAD], storage });
  await jest.advanceTimersByTimeAsync(0);

  expect(listPosts(server)).toEqual([
    ["read", { sequence: 9, version: 0 }],
    ["unread", { sequence: 5, version: 0 }],
  ]);
});

test("a late event does not revert mark as unread", async () => {
  const { client, socket } = await createTestClient({ sessions: [READ] });
  markSessionUnread(client, SESSION_ID);

  socket.receive("session:read", { sessionId: SESSION_ID, readSequence: 9, readVersion: 0 });

  expect(getSession(client).unreadCount).toBe(1);
});

test("mark as unread on another device moves the marker back", async () => {
  const { client, socket } = await createTestClient({ sessions: [READ] });

  socket.receive("session:read", { sessionId: SESSION_ID, readSequence: 8, readVersion: 1 });

  expect(getSession(client)).toMatchObject({ unreadCount: 1, readSequence: 8 });
});

test.each([
  ["read", UNREAD, markSessionRead, { unreadCount: 0, unreadMentionSequences: [] }],
  ["unread", READ, markSessionUnread, { unreadCount: 1, readSequence: 8 }],
])("a late list does not revert mark as %s", async (_, session, markSession, expected) => {
  const { client, server } = await createTestClient({ sessions: [session] });
  const response = [200, buildPage([session], { users: [] })];
  server.onGet("/sessions").reply(() => new Promise((done) => setTimeout(done, 100, response)));
  void client.sessions.refreshSessions();

  markSession(client, SESSION_ID);
  await jest.advanceTimersByTimeAsync(100);

  expect(getSession(client)).toMatchObject(expected);
});
