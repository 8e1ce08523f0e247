import { environmentManager } from "@tanstack/react-query";

import { createTestClient } from "../../test/createTestClient";
import { buildMessage, buildSession, buildTask, SESSION_ID } from "../../test/factories";

// TanStack Query treats Node as a server, where it never collects unused queries.
environmentManager.setIsServer(() => false);

beforeEach(() => jest.useFakeTimers());

async function restartOffline({ client, storage }) {
  client.dispose();
  return (await createTestClient({ storage, isOffline: true })).client;
}

function countStoredBytes(storage) {
  return [...storage.values.values()].map((value) => Buffer.byteLength(value));
}

function buildLongTasks(count, sessionId) {
  return Array.from({ length: count }, () =>
    buildTask({ sessionId, description: "字".repeat(900) }),
  );
}

test("the Session List is available offline after a restart", async () => {
  const restarted = await restartOffline(await createTestClient());

  expect(restarted.sessions.getSession(SESSION_ID).name).toBe("Q3 Launch");
});

test("an opened session's messages are available offline after a restart", async () => {
  const context = await createTestClient();
  const message = buildMessage();
  await context.client.content.loadItems(SESSION_ID, async () => ({ messages: [message] }));

  const restarted = await restartOffline(context);

  expect(restarted.content.getContent(SESSION_ID).items.message).toEqual({ [message.id]: message });
});

test("a stored query without an observer is kept", async () => {
  const context = await createTestClient();
  const { queryClient } = context.client;
  await queryClient.fetchQuery({
    queryKey: ["labels"],
    queryFn: () => ["Design"],
    meta: { isPersisted: true },
  });
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  const restarted = await restartOffline(context);

  expect(restarted.queryClient.getQueryData(["labels"])).toEqual(["Design"]);
});

test("losing access removes the session from the phone's storage", async () => {
  const { client, server, socket, storage } = await createTestClient();
  await client.content.loadItems(SESSION_ID, async () => ({ messages: [buildMessage()] }));
  await jest.advanceTimersByTimeAsync(1_000);
  server.onGet(`/sessions/${SESSION_ID}`).reply(404);

  socket.receive("session:delete", { sessionId: SESSION_ID, reason: "access_lost" });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(JSON.stringify([...storage.values])).not.toContain(SESSION_ID);
});

async function storeLargeSession() {
  const context = await createTestClient();
  const tasks = buildLongTasks(100, SESSION_ID);
  await context.client.content.loadItems(SESSION_ID, async () => ({ tasks }));
  await jest.advanceTimersByTimeAsync(1_000);
  return context;
}

test("a large session is stored once for a run of messages", async () => {
  const { client, storage } = await storeLargeSession();
  const setItem = jest.spyOn(storage, "setItem");

  for (let sequence = 1; sequence <= 10; sequence += 1) {
    const messages = [buildMessage({ sequence })];
    await client.content.loadItems(SESSION_ID, async () => ({ messages }));
    await jest.advanceTimersByTimeAsync(1_000);
  }
  await jest.advanceTimersByTimeAsync(10_000);

  expect(setItem.mock.calls.filter(([key]) => key.endsWith(SESSION_ID))).toHaveLength(1);
});

test("a large session's latest message is stored when the app closes", async () => {
  const context = await storeLargeSession();
  const message = buildMessage();
  await context.client.content.loadItems(SESSION_ID, async () => ({ messages: [message] }));

  const restarted = await restartOffline(context);

  expect(restarted.content.getContent(SESSION_ID).items.message).toEqual({ [message.id]: message });
});

test("losing access removes a large session from storage without the longer delay", async () => {
  const { server, socket, storage } = await storeLargeSession();
  server.onGet(`/sessions/${SESSION_ID}`).reply(404);

  socket.receive("session:delete", { sessionId: SESSION_ID, reason: "access_lost" });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(JSON.stringify([...storage.values])).not.toContain(SESSION_ID);
});

test("a very large session is stored within Android's limit for one value", async () => {
  const { client, storage } = await createTestClient();
  await client.content.loadItems(SESSION_ID, async () => ({
    tasks: buildLongTasks(1_000, SESSION_ID),
  }));

  await jest.advanceTimersByTimeAsync(1_000);

  expect(Math.max(...countStoredBytes(storage))).toBeLessThan(2_000_000);
});

test("many large sessions are stored within Android's total limit", async () => {
  const sessions = Array.from({ length: 8 }, (_, index) => buildSession({ id: `s${index}` }));
  const { client, storage } = await createTestClient({ sessions });
  for (const { id } of sessions) {
    await client.content.loadItems(id, async () => ({ tasks: buildLongTasks(300, id) }));
  }

  await jest.advanceTimersByTimeAsync(1_000);

  expect(countStoredBytes(storage).reduce((sum, bytes) => sum + bytes)).toBeLessThan(5_000_000);
});

test("a response that arrives after the client was disposed is not stored", async () => {
  const { client, storage } = await createTestClient();
  client.dispose();

  await client.content.loadItems(SESSION_ID, async () => ({
    messages: [buildMessage({ body: "Late" })],
  }));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(JSON.stringify([...storage.values])).not.toContain("Late");
});

test.each([
  ["fits in storage is still complete", 1, [{ key: ["tasks"], kinds: ["task"] }]],
  ["was truncated in storage is no longer complete", 1000, []],
])("a list that %s after a restart", async (_name, taskCount, expectedLists) => {
  const context = await createTestClient();
  const tasks = buildLongTasks(taskCount, SESSION_ID);
  await context.client.content.loadItems(SESSION_ID, async () => ({ tasks }), ["tasks"]);

  const restarted = await restartOffline(context);

  expect(restarted.content.getContent(SESSION_ID).completeLists).toEqual(expectedLists);
});
