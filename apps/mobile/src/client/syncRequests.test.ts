import { QueryObserver } from "@tanstack/react-query";

import { createTestClient } from "../../test/createTestClient";
import { buildMessage, buildSession, buildUser, SESSION_ID } from "../../test/factories";
import { serveSessions } from "../../test/serveSessions";
import { getOverviewKey, getSessionKey } from "./queries";
import { MAX_INTERVAL_MS, MAX_RETRY_INTERVAL_MS } from "./syncSchedule";

const SETTLE_MS = 1_000;
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 12, 9) }));

function buildSessions(count) {
  const others = Array.from({ length: count - 1 }, (_, index) => buildSession({ id: `s${index}` }));
  return [buildSession(), ...others];
}

/** Returns the query's `queryFn`, with its first call cleared. */
async function observeQuery(client, queryKey, meta) {
  const queryFn = jest.fn(async () => []);
  new QueryObserver(client.queryClient, { queryKey, queryFn, meta }).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  return queryFn.mockClear();
}

async function startIdleClient(options) {
  const context = await createTestClient(options);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  context.server.resetHistory();
  return context;
}

async function reconnect({ socket }) {
  socket.goOffline();
  socket.goOnline();
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
}

function listRequests({ history }) {
  return history.get.map(({ url, params }) => (params?.ids ? `${url}?ids=${params.ids}` : url));
}

test.each([20, 2_000])(
  "an idle phone with %i sessions checks at most once a minute",
  async (count) => {
    const { client, server } = await startIdleClient({ sessions: buildSessions(count) });
    const queryFn = await observeQuery(client, ["accounts"], { refetchOn: ["account:update"] });

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(new Set(listRequests(server))).toEqual(new Set(["/sync"]));
    expect(server.history.get.length).toBeLessThanOrEqual(10);
    expect(queryFn).not.toHaveBeenCalled();
  },
);

test("a check that times out is repeated before the usual interval", async () => {
  const context = await startIdleClient();
  context.server.onGet("/sync").timeout();
  await reconnect(context);

  await jest.advanceTimersByTimeAsync(MAX_RETRY_INTERVAL_MS);

  expect(listRequests(context.server).slice(0, 2)).toEqual(["/sync", "/sync"]);
});

test("a reconnect with no change makes one request", async () => {
  const context = await startIdleClient();
  await context.client.content.loadItems(SESSION_ID, async () => ({}));

  await reconnect(context);

  expect(listRequests(context.server)).toEqual(["/sync"]);
});

test.each([
  { revision: 1 },
  { level: "read" },
  { readSequence: 1 },
  { readVersion: 1 },
  { unreadMentionSequences: [1] },
  { notify: "none" },
  { pinned: true },
])("a reconnect fetches only the session with %j", async (change) => {
  const sessions = buildSessions(200);
  const context = await startIdleClient({ sessions });
  serveSessions(context.server, [buildSession(change), ...sessions.slice(1)]);

  await reconnect(context);

  expect(listRequests(context.server)).toEqual(["/sync", `/sessions?ids=${SESSION_ID}`]);
  expect(context.client.sessions.getSession(SESSION_ID)).toMatchObject(change);
});

test("a reconnect adds a gained session and removes a lost one", async () => {
  const context = await startIdleClient();
  serveSessions(context.server, [buildSession({ id: "gained" })]);

  await reconnect(context);

  expect(Object.keys(context.client.sessions.store.getState().sessions)).toEqual(["gained"]);
});

test("a session whose events all arrived is not fetched again", async () => {
  const { client, server, socket } = await startIdleClient();
  const lastMessage = buildMessage({ sequence: 1, revision: 1 });
  serveSessions(server, [buildSession({ revision: 1, lastMessage, unreadCount: 1 })]);
  socket.receive("message:new", lastMessage);

  await client.sync.syncAll();

  expect(listRequests(server)).toEqual(["/sync"]);
});

test("a changed version refetches only the lists that name its event", async () => {
  const context = await startIdleClient();
  const { client, server } = context;
  const fetchAccounts = await observeQuery(client, ["accounts"], { refetchOn: ["account:update"] });
  const fetchTrash = await observeQuery(client, ["trash"], { refetchOn: ["trash:update"] });
  serveSessions(server, [buildSession()], { versions: { "account:update": "1" } });

  await reconnect(context);

  expect([fetchAccounts.mock.calls.length, fetchTrash.mock.calls.length]).toEqual([1, 0]);
});

test("a missed revision refetches cross-session lists, and not another session's", async () => {
  const context = await startIdleClient();
  const { client, server } = context;
  const meta = { refetchOnMissed: ["task:update"] };
  const fetchMyTasks = await observeQuery(client, getOverviewKey("tasks"), meta);
  const fetchOther = await observeQuery(client, getSessionKey("other", "activity"), meta);
  serveSessions(server, [buildSession({ revision: 1 })]);

  await reconnect(context);

  expect([fetchMyTasks.mock.calls.length, fetchOther.mock.calls.length]).toEqual([1, 0]);
});

test.each([
  ["one missed message", { revision: 1, messageRevision: 1 }, 0],
  ["a missed change before a message", { revision: 2, messageRevision: 2 }, 1],
  ["a missed change after a message", { revision: 2, messageRevision: 1 }, 1],
])("%s, %j, refetches a list of tasks %i times", async (_, revisions, expectedCount) => {
  const context = await startIdleClient();
  const meta = { refetchOnMissed: ["task:update"] };
  const fetchMyTasks = await observeQuery(context.client, getOverviewKey("tasks"), meta);
  const lastMessage = buildMessage({ sequence: 1, revision: revisions.messageRevision });
  serveSessions(context.server, [buildSession({ revision: revisions.revision, lastMessage })]);

  await reconnect(context);

  expect(fetchMyTasks).toHaveBeenCalledTimes(expectedCount);
});

test("one missed message refetches the lists that name its event", async () => {
  const context = await startIdleClient();
  const meta = { refetchOnMissed: ["message:new"] };
  const queryFn = await observeQuery(context.client, getSessionKey(SESSION_ID, "count"), meta);
  const lastMessage = buildMessage({ sequence: 1, revision: 1 });
  serveSessions(context.server, [buildSession({ revision: 1, lastMessage })]);

  await reconnect(context);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test("one missed message reaches a cached chat without a request for changes", async () => {
  const context = await startIdleClient();
  const { content } = context.client;
  await content.loadItems(SESSION_ID, async () => ({}));
  const lastMessage = buildMessage({ sequence: 1, revision: 1 });
  serveSessions(context.server, [buildSession({ revision: 1, lastMessage })]);

  await reconnect(context);

  expect(listRequests(context.server)).toEqual(["/sync", `/sessions?ids=${SESSION_ID}`]);
  expect(content.getContent(SESSION_ID)).toMatchObject({
    syncedRevision: 1,
    items: { message: { [lastMessage.id]: lastMessage } },
  });
});

test("a rename fetches only the direct session with that user", async () => {
  const user = buildUser();
  const sessions = [buildSession({ directUserId: user.id }), buildSession({ id: "other" })];
  const { server, socket } = await startIdleClient({ sessions });

  socket.receive("user:update", { ...user, displayName: "Benjamin" });
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect(listRequests(server)).toEqual([`/sessions/${SESSION_ID}`]);
});

test("a missed rename fetches the names in use and the direct sessions", async () => {
  const user = buildUser();
  const sessions = [buildSession({ directUserId: user.id })];
  const context = await startIdleClient({ sessions });
  context.client.users.requestUser(user.id);
  serveSessions(context.server, sessions, { versions: { "user:update": "1" } });

  await reconnect(context);

  const expected = ["/sync", `/sessions?ids=${SESSION_ID}`, `/users?ids=${user.id}`];
  expect(listRequests(context.server)).toEqual(expected);
});

test("a failed refetch of a list is repeated by the next sync", async () => {
  const context = await startIdleClient();
  const { client, server } = context;
  const queryFn = await observeQuery(client, ["accounts"], { refetchOn: ["account:update"] });
  queryFn.mockRejectedValueOnce(new Error("Network error"));
  serveSessions(server, [buildSession()], { versions: { "account:update": "1" } });

  await reconnect(context);
  await reconnect(context);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test("a session whose refetch failed is fetched after a restart", async () => {
  const { client, server, storage } = await startIdleClient();
  server.onGet(`/sessions/${SESSION_ID}`).networkError();
  client.sync.scheduleSession(SESSION_ID);
  client.sync.recordEvent({ sessionId: SESSION_ID, revision: 1 });
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  client.dispose();

  const sessions = [buildSession({ revision: 1, peopleCount: 9 })];
  const restarted = await createTestClient({ storage, sessions });

  expect(restarted.client.sessions.getSession(SESSION_ID).peopleCount).toBe(9);
});

test("a cold start with a current cache fetches no session", async () => {
  const { client, storage } = await startIdleClient();
  client.dispose();

  const { server } = await createTestClient({ storage });

  expect(new Set(listRequests(server))).toEqual(new Set(["/sync"]));
});

test("a list without events is refetched on a return to the foreground", async () => {
  const { client } = await startIdleClient();
  const queryFn = await observeQuery(client, ["signIns"], { changesWithoutEvent: true });

  client.handleForeground();
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test("the first sync of a new day refetches the lists", async () => {
  const { client } = await startIdleClient();
  const queryFn = await observeQuery(client, ["overdue"], { refetchOn: ["task:update"] });

  jest.setSystemTime(new Date(2027, 2, 13));
  await jest.advanceTimersByTimeAsync(MAX_INTERVAL_MS + SETTLE_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
