import { createTestClient } from "../../test/createTestClient";
import { buildChanges, buildSession, buildTask, SESSION_ID } from "../../test/factories";
import { serveSessions } from "../../test/serveSessions";
import { selectReferencedItems, toItemReferences } from "./itemReferences";
import { getOverviewKey } from "./queries";

const LIST_KEY = getOverviewKey("tasks");

beforeEach(() => jest.useFakeTimers());

/** Loads a persisted cross-session list whose request resolves to `await fetchTasks()`. */
function loadTaskList({ content, queryClient }, fetchTasks) {
  const request = async () => ({ tasks: await fetchTasks() });
  return queryClient.fetchQuery({
    queryKey: LIST_KEY,
    queryFn: () => content.loadItemsAcrossSessions(request).then(toItemReferences),
    meta: { isPersisted: true, hasItemReferences: true },
  });
}

function listTitles({ content, queryClient }) {
  const references = queryClient.getQueryData(LIST_KEY);
  const tasks = selectReferencedItems(content.store.getState(), "task", references);
  return tasks.map(({ title }) => title);
}

function serveRenamedTask(server, task, revision) {
  const changes = buildChanges({ revision, tasks: [{ ...task, title: "New title", revision }] });
  serveSessions(server, [buildSession({ revision })]);
  server
    .onGet(`/sessions/${SESSION_ID}/changes`, { params: { afterRevision: revision - 1 } })
    .reply(200, changes);
}

test("an event updates a listed task of a session that was never opened", async () => {
  const { client, socket } = await createTestClient();
  const task = buildTask();
  await loadTaskList(client, () => [task]);

  socket.receive("task:update", { ...task, title: "New title", revision: 2 });

  expect(listTitles(client)).toEqual(["New title"]);
});

test("a deleted task leaves the list", async () => {
  const { client, socket } = await createTestClient();
  const task = buildTask();
  await loadTaskList(client, () => [task]);

  socket.receive("task:delete", { id: task.id, sessionId: SESSION_ID, revision: 2 });

  expect(listTitles(client)).toEqual([]);
});

test("the next sync updates a stale task, even in a cache that was already current", async () => {
  const { client, server } = await createTestClient({ sessions: [buildSession({ revision: 4 })] });
  const staleTask = buildTask({ title: "Old title", revision: 3 });
  await loadTaskList(client, async () => {
    serveRenamedTask(server, staleTask, 5);
    await client.sync.syncAll();
    await client.content.loadItems(SESSION_ID, async () => ({}));
    return [staleTask];
  });

  await client.sync.syncAll();

  expect(listTitles(client)).toEqual(["New title"]);
});

test("a list that loads before the Session List has its tasks", async () => {
  const { client, server } = await createTestClient({ isOffline: true });
  server.reset();
  serveSessions(server, [buildSession()]);

  await loadTaskList(client, () => [buildTask({ title: "Send the deck" })]);

  expect(listTitles(client)).toEqual(["Send the deck"]);
});

test("a list is outdated when a session is added", async () => {
  const { client } = await createTestClient({ sessions: [] });
  await jest.advanceTimersByTimeAsync(1_000);
  await loadTaskList(client, () => [buildTask()]);

  client.sessions.mergeSession(buildSession());
  await jest.advanceTimersByTimeAsync(1_000);

  expect(client.queryClient.getQueryState(LIST_KEY).isInvalidated).toBe(true);
});

test("a late response does not cache the items of a session whose access was lost", async () => {
  const { client } = await createTestClient();

  await client.content.loadItemsAcrossSessions(async () => {
    client.sessions.removeSession(SESSION_ID, "access_lost");
    return { tasks: [buildTask()] };
  });

  expect(client.content.getContent(SESSION_ID)).toBeUndefined();
});

test("a list is outdated when too many changes drop the content of a session", async () => {
  const { client, server } = await createTestClient();
  await loadTaskList(client, () => [buildTask()]);
  serveSessions(server, [buildSession({ revision: 9 })]);
  server.onGet(`/sessions/${SESSION_ID}/changes`).reply(200, buildChanges({ isComplete: false }));

  await client.sync.syncAll();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(client.queryClient.getQueryState(LIST_KEY).isInvalidated).toBe(true);
});

describe("after a restart", () => {
  async function createStorageWithoutContent(task) {
    const { client, storage } = await createTestClient({
      sessions: [buildSession({ revision: 4 })],
    });
    await loadTaskList(client, () => [task]);
    client.dispose();
    await storage.multiRemove([...storage.values.keys()].filter((key) => key.includes("content:")));
    return storage;
  }

  test("a listed task is available offline although its session was evicted", async () => {
    const storage = await createStorageWithoutContent(buildTask({ title: "Send the deck" }));

    const { client } = await createTestClient({ storage, isOffline: true });

    expect(listTitles(client)).toEqual(["Send the deck"]);
  });

  test("a sync updates a listed task whose session was evicted", async () => {
    const task = buildTask();
    const storage = await createStorageWithoutContent(task);
    const { client, server } = await createTestClient({ storage });
    serveRenamedTask(server, task, 5);

    await client.sync.syncAll();

    expect(listTitles(client)).toEqual(["New title"]);
  });
});

test("losing access removes the listed tasks from the phone's storage", async () => {
  const { client, storage } = await createTestClient();
  await loadTaskList(client, () => [buildTask({ title: "Confidential" })]);
  await jest.advanceTimersByTimeAsync(1_000);

  client.sessions.removeSession(SESSION_ID, "access_lost");
  await jest.advanceTimersByTimeAsync(1_000);

  expect(JSON.stringify([...storage.values])).not.toContain("Confidential");
});
