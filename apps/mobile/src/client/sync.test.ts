import { createTestClient } from "../../test/createTestClient";
import { buildChanges, buildMessage, buildSession, SESSION_ID } from "../../test/factories";
import { serveSessions } from "../../test/serveSessions";
import { MAX_INTERVAL_MS } from "./syncSchedule";

const CHANGES_ROUTE = `/sessions/${SESSION_ID}/changes`;

beforeEach(() => jest.useFakeTimers());

async function openSession(messages = []) {
  const context = await createTestClient({
    sessions: [buildSession({ revision: messages.length })],
  });
  await context.client.content.loadItems(SESSION_ID, async () => ({ messages }));
  return context;
}

function buildNthMessage(sequence, fields = {}) {
  return buildMessage({ sequence, revision: sequence, body: `message ${sequence}`, ...fields });
}

function listBodies(client) {
  return Object.values(client.content.getContent(SESSION_ID).items.message)
    .sort((a, b) => a.sequence - b.sequence)
    .map((message) => message.body);
}

function serveChanges(server, changes) {
  const session = buildSession({ revision: changes.revision });
  serveSessions(server, [session]);
  server.onGet(`/sessions/${SESSION_ID}`).reply(200, session);
  server.onGet(CHANGES_ROUTE).reply(200, buildChanges(changes));
}

test("a send, an edit and a deletion missed offline appear with the next message", async () => {
  const [first, second] = [buildNthMessage(1), buildNthMessage(2)];
  const { client, server, socket } = await openSession([first, second]);
  socket.goOffline();
  serveChanges(server, {
    revision: 5,
    messages: [
      buildNthMessage(3, { body: "m1" }),
      { ...first, revision: 4, body: "edited" },
      { ...second, revision: 5, body: "", deleted: true },
    ],
  });

  socket.goOnline();
  socket.receive("message:new", buildNthMessage(4, { revision: 6, body: "m2" }));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listBodies(client)).toEqual(["edited", "", "m1", "m2"]);
});

test("a gap in revisions fetches the missing change", async () => {
  const { client, server, socket } = await openSession();
  serveChanges(server, { revision: 2, messages: [buildNthMessage(1)] });

  socket.receive("message:new", buildNthMessage(2));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listBodies(client)).toEqual(["message 1", "message 2"]);
});

test("events that arrive out of order need no request for changes", async () => {
  const { server, socket } = await openSession();

  socket.receive("message:new", buildNthMessage(2));
  socket.receive("message:new", buildNthMessage(1));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(server.history.get.map((request) => request.url)).not.toContain(CHANGES_ROUTE);
});

test("a lost last event is recovered by the next timed sync", async () => {
  const { client, server } = await openSession();
  serveChanges(server, { revision: 1, messages: [buildNthMessage(1)] });

  await jest.advanceTimersByTimeAsync(MAX_INTERVAL_MS);

  expect(listBodies(client)).toEqual(["message 1"]);
});

test("too many changes drop the cached content, so that views load it again", async () => {
  const { client, server } = await openSession([buildNthMessage(1)]);
  serveChanges(server, { revision: 5_000, isComplete: false });

  await client.sync.syncAll();

  expect(client.content.getContent(SESSION_ID)).toBeUndefined();
});

test("a session that is no longer listed loses its cached content", async () => {
  const { client, server } = await openSession([buildNthMessage(1)]);
  serveSessions(server, []);

  await client.sync.syncAll();

  expect(client.content.getContent(SESSION_ID)).toBeUndefined();
});

test("updates to many sessions are fetched with one request", async () => {
  const { server, socket } = await createTestClient();
  server.resetHistory();

  for (let index = 0; index < 100; index++) {
    socket.receive("session:update", { sessionId: `session-${index}`, revision: 1 });
  }
  await jest.advanceTimersByTimeAsync(1_000);

  const urls = server.history.get.map((request) => request.url);
  expect(urls.filter((url) => url.startsWith("/sessions"))).toEqual(["/sessions"]);
});

test("changes with an unknown item kind are merged without it", async () => {
  const { client, server } = await openSession();
  const poll = { id: "poll-id", sessionId: SESSION_ID, revision: 2 };
  const deletion = { id: "other-poll-id", kind: "poll", sessionId: SESSION_ID, revision: 3 };
  const messages = [buildNthMessage(1)];
  serveChanges(server, { revision: 3, messages, polls: [poll], deletions: [deletion] });

  await client.sync.syncAll();

  expect(listBodies(client)).toEqual(["message 1"]);
});

test("an event of an unknown item kind leaves no permanent revision gap", async () => {
  const { client, server, socket } = await openSession();
  serveChanges(server, { revision: 2 });

  socket.receive("poll:update", { id: "poll-id", sessionId: SESSION_ID, revision: 1 });
  socket.receive("message:new", buildNthMessage(1, { revision: 2 }));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(client.content.getContent(SESSION_ID).syncedRevision).toBe(2);
});

test("a failed fetch of one session does not delay the missing change of another", async () => {
  const { client, server, socket } = await openSession();
  serveChanges(server, { revision: 2, messages: [buildNthMessage(1)] });
  server.onGet("/sessions/other").reply(503);

  client.sync.scheduleSession("other");
  socket.receive("message:new", buildNthMessage(2));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listBodies(client)).toEqual(["message 1", "message 2"]);
});

test.each([
  ["a return to the foreground", (client) => client.handleForeground()],
  ["a manual refresh", (client) => void client.sync.syncAll()],
])("%s does not wait for a stalled check", async (_, startCheck) => {
  const { client, server } = await openSession();
  server.onGet("/sync").reply(() => new Promise(() => {}));
  void client.sync.syncAll();
  await jest.advanceTimersByTimeAsync(1_000);
  serveChanges(server, { revision: 1, messages: [buildNthMessage(1)] });

  startCheck(client);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listBodies(client)).toEqual(["message 1"]);
});
