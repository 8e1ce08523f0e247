import { createTestClient } from "../../test/createTestClient";
import { buildMessage, buildPage, buildSession, SESSION_ID, USER_ID } from "../../test/factories";

beforeEach(() => jest.useFakeTimers());

/** Starts a refresh whose response is `sessions`, and returns a function that delivers it. */
async function deferListResponse({ client, server }, sessions) {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  server.onGet("/sessions").reply(() => response);
  const refresh = client.sessions.refreshSessions();
  await jest.advanceTimersByTimeAsync(0);
  return async () => {
    resolveResponse([200, buildPage(sessions, { users: [] })]);
    await refresh;
  };
}

test.each([
  ["another person's message", {}, 1],
  ["my own message", { authorId: USER_ID }, 0],
])("%s sets the unread count", async (_, fields, expectedCount) => {
  const { client, socket } = await createTestClient();

  socket.receive("message:new", buildMessage(fields));

  expect(client.sessions.getSession(SESSION_ID).unreadCount).toBe(expectedCount);
});

test("a repeated event counts once", async () => {
  const { client, socket } = await createTestClient();
  const message = buildMessage();

  socket.receive("message:new", message);
  socket.receive("message:new", message);

  expect(client.sessions.getSession(SESSION_ID).unreadCount).toBe(1);
});

test("reading on another device clears the unread count", async () => {
  const { client, socket } = await createTestClient();
  socket.receive("message:new", buildMessage());

  socket.receive("session:read", { sessionId: SESSION_ID, readSequence: 1, readVersion: 0 });

  expect(client.sessions.getSession(SESSION_ID).unreadCount).toBe(0);
});

test("one author's consecutive cards count once", async () => {
  const { client, socket } = await createTestClient();

  for (const sequence of [1, 2, 3]) {
    socket.receive("message:new", buildMessage({ sequence, kind: "task_card" }));
  }

  expect(client.sessions.getSession(SESSION_ID).unreadCount).toBe(1);
});

test("a new message that mentions the user is an unread mention", async () => {
  const { client, socket } = await createTestClient();

  socket.receive("message:new", buildMessage({ mentions: [USER_ID] }));

  expect(client.sessions.getSession(SESSION_ID).unreadMentionSequences).toEqual([1]);
});

test("a late list keeps a newer last message", async () => {
  const context = await createTestClient();
  const deliverList = await deferListResponse(context, [buildSession()]);
  context.socket.receive("message:new", buildMessage({ body: "Newer" }));

  await deliverList();

  expect(context.client.sessions.getSession(SESSION_ID).lastMessage.body).toBe("Newer");
});

test("a late list keeps the count of the messages that arrived meanwhile", async () => {
  const context = await createTestClient();
  const deliverList = await deferListResponse(context, [buildSession()]);
  context.socket.receive("message:new", buildMessage({ sequence: 1, revision: 1 }));
  context.socket.receive("message:new", buildMessage({ sequence: 2, revision: 2 }));

  await deliverList();

  const session = context.client.sessions.getSession(SESSION_ID);
  expect(session).toMatchObject({ revision: 2, unreadCount: 2 });
});

test("a late list does not restore a session whose access was lost", async () => {
  const context = await createTestClient();
  const deliverList = await deferListResponse(context, [buildSession()]);
  context.socket.receive("session:delete", { sessionId: SESSION_ID, reason: "access_lost" });

  await deliverList();

  expect(context.client.sessions.getSession(SESSION_ID)).toBeUndefined();
});

test("a late list does not remove a session that was just created", async () => {
  const context = await createTestClient({ sessions: [] });
  const deliverList = await deferListResponse(context, []);
  context.client.sessions.mergeSession(buildSession());

  await deliverList();

  expect(context.client.sessions.getSession(SESSION_ID)).toBeDefined();
});

test("an unchanged session keeps its identity across a sync", async () => {
  const { client } = await createTestClient();
  const before = client.sessions.getSession(SESSION_ID);

  await client.sync.syncAll();

  expect(client.sessions.getSession(SESSION_ID)).toBe(before);
});
