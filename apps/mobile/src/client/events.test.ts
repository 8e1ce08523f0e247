import { createTestClient } from "../../test/createTestClient";
import { buildMessage, buildSession, buildTask, SESSION_ID, USER_ID } from "../../test/factories";
import { markSeen } from "./mutations/readState";
import { MARKER_INTERVAL_MS } from "./readChanges";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createMessage = (sequence, fields) =>
  buildMessage({ id: `message-${sequence}`, sequence, revision: sequence, ...fields });

/** A session whose four unread messages are cached. */
async function openChat(fields = {}) {
  const messages = [1, 2, 3, 4].map((sequence) => createMessage(sequence));
  const session = buildSession({
    revision: 4,
    lastMessage: messages[3],
    unreadCount: 4,
    ...fields,
  });
  const context = await createTestClient({ sessions: [session] });
  await context.client.content.loadItems(SESSION_ID, async () => ({ messages }));
  await jest.advanceTimersByTimeAsync(1000);
  context.server.resetHistory();
  return context;
}

async function listRequestedUrls(server) {
  await jest.advanceTimersByTimeAsync(1000);
  return server.history.get.map(({ url }) => url);
}

function listSentSequences(server) {
  return server.history.post.map(({ data }) => JSON.parse(data).sequence);
}

async function seeMessages(client, sequences) {
  for (const sequence of sequences) {
    markSeen(client, SESSION_ID, { sequence });
    await jest.advanceTimersByTimeAsync(100);
  }
}

test.each([
  ["the user's task", USER_ID, 1],
  ["another task", null, 0],
])("%s in a session that was never opened is cached or not", async (_name, assigneeId, count) => {
  const { client, socket } = await createTestClient();

  socket.receive("task:update", buildTask({ assigneeId }));

  expect(Object.keys(client.content.getContent(SESSION_ID)?.items.task ?? {})).toHaveLength(count);
});

test("a read marker among cached messages gives the unread count without a request", async () => {
  const { client, server, socket } = await openChat();

  socket.receive("session:read", { sessionId: SESSION_ID, readSequence: 1, readVersion: 0 });

  expect(await listRequestedUrls(server)).toEqual([]);
  expect(client.sessions.getSession(SESSION_ID).unreadCount).toBe(3);
});

test.each([
  ["a read", 1, []],
  ["an unread", 3, [`/sessions/${SESSION_ID}`]],
])(
  "deleting %s message fetches the session only if its count can change",
  async (_name, sequence, expected) => {
    const { server, socket } = await openChat({ readSequence: 2, unreadCount: 2 });

    socket.receive("message:update", createMessage(sequence, { revision: 5, deleted: true }));

    expect(await listRequestedUrls(server)).toEqual(expected);
  },
);

test("markers within one interval are sent as one request", async () => {
  const { client, server } = await openChat();

  await seeMessages(client, [1, 2, 3, 4]);
  await jest.advanceTimersByTimeAsync(MARKER_INTERVAL_MS);

  expect(listSentSequences(server)).toEqual([1, 4]);
});

test("a delayed marker is sent when the app leaves the foreground", async () => {
  const { client, server } = await openChat();
  await seeMessages(client, [1, 2]);

  client.flushWrites();
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentSequences(server)).toEqual([1, 2]);
});

test.each([
  ["a part of the cached messages", [1]],
  ["all messages, in two steps", [1, 4]],
])("reading %s leaves nothing for the next sync to fetch", async (_name, sequences) => {
  const { client, server, socket } = await openChat();
  server.onPost(`/sessions/${SESSION_ID}/read`).reply(200);

  await seeMessages(client, sequences);
  const readSequence = sequences.at(-1);
  socket.receive("session:read", { sessionId: SESSION_ID, readSequence, readVersion: 0 });

  expect(client.sessions.listOutdatedIds()).toEqual([]);
});

test("a read whose event is lost leaves its estimate for the next sync to fetch", async () => {
  const { client } = await openChat();

  await seeMessages(client, [1]);

  expect(client.sessions.listOutdatedIds()).toEqual([SESSION_ID]);
});

test("a delayed marker is sent after the app was killed", async () => {
  const { client, storage } = await openChat();
  await seeMessages(client, [1, 2]);
  jest.clearAllTimers();

  const restarted = await createTestClient({ storage });
  await jest.advanceTimersByTimeAsync(1000);

  expect(listSentSequences(restarted.server)).toEqual([2]);
});
