import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { QueryObserver } from "@tanstack/react-query";

import { getLatestPageQuery } from "../../mobile/src/client/feed";
import { getFeedDigest } from "../../mobile/src/client/fingerprints";
import { countUnsentMessages, joinSession, sendMessage, waitUntil } from "./clients";
import { startCluster } from "./setup";

let cluster;

before(async () => {
  cluster = await startCluster({ workerCount: 2 });
});

after(() => cluster.destroy());

/** Lists without revisions, with the events that their queries in the app name. */
const LIST_EVENTS = {
  "/accounts/{accountId}/labels": ["account:update"],
  "/accounts/{accountId}/members": ["account:update", "user:update"],
  "/me/tasks": ["task:update"],
  "/notifications": ["notification:new", "notification:renew", "notification:update"],
  "/trash": ["trash:update"],
};

/** Keeps the lists active, as open screens do. Returns a function that fetches and compares them. */
async function observeLists(client, accountId) {
  const fetchList = async (route) => (await client.api.get(route, { path: { accountId } })).results;
  for (const [route, refetchOn] of Object.entries(LIST_EVENTS)) {
    const options = { queryKey: [route], queryFn: () => fetchList(route), meta: { refetchOn } };
    const observer = new QueryObserver(client.queryClient, options);
    observer.subscribe(() => {});
    await observer.refetch();
  }
  return async function listOutdatedRoutes() {
    const outdatedRoutes = [];
    for (const route of Object.keys(LIST_EVENTS)) {
      const cached = client.queryClient.getQueryData([route]);
      if (JSON.stringify(cached) !== JSON.stringify(await fetchList(route)))
        outdatedRoutes.push(route);
    }
    return outdatedRoutes;
  };
}

async function assertSessionsAreCurrent(client) {
  const { results } = await client.api.get("/sessions");
  const expected = Object.fromEntries(results.map((session) => [session.id, session]));
  assert.deepEqual(client.sessions.store.getState().sessions, expected);
}

async function shareNewSession(owner, member) {
  const grants = [{ targetType: "user", targetId: member.userId, level: "edit" }];
  const { id } = await owner.api.post("/sessions", { body: { name: "Q3", type: "full", grants } });
  return { path: { sessionId: id } };
}

test("a session whose events all arrived has the server's fingerprint", async (context) => {
  const { clients, sessionId, stop } = await joinSession(cluster, 2);
  context.after(stop);
  const [owner, member] = clients;
  const path = { sessionId };
  await member.api.patch("/sessions/{sessionId}/preferences", { path, body: { pinned: true } });
  for (const client of [owner, member, owner]) sendMessage(client, sessionId, "Hello");
  await waitUntil("the messages are sent", () => !clients.some(countUnsentMessages));
  const { revision } = await owner.api.get("/sessions/{sessionId}", { path });
  await waitUntil("the events arrive", () => {
    const session = member.sessions.getSession(sessionId);
    return session.revision === revision && !member.sessions.isOutdated(sessionId);
  });
  const requests = context.mock.method(member.api, "get");

  await member.sync.syncAll();

  assert.deepEqual(
    requests.mock.calls.map((call) => call.arguments[0]),
    ["/sync"],
  );
});

test("a feed whose events all arrived has the server's digest", async (context) => {
  const { clients, sessionId, stop } = await joinSession(cluster, 2);
  context.after(stop);
  const [owner, member] = clients;
  const path = { sessionId };
  await member.api.patch("/sessions/{sessionId}/preferences", { path, body: { notify: "all" } });
  const observer = new QueryObserver(member.queryClient, getLatestPageQuery(member.api));
  observer.subscribe(() => {});
  await observer.refetch();
  await member.api.post("/notifications/read");
  for (const body of ["First", "Second"]) {
    await owner.api.post("/sessions/{sessionId}/messages", { path, body: { body } });
  }
  const getPage = () => observer.getCurrentResult().data;
  await waitUntil("the renewal arrives", () => getPage().results[0]?.preview === "Second");

  const { feedDigest } = await member.api.get("/sync");

  assert.equal(getFeedDigest(getPage()), feedDigest);
});

test("one sync recovers every kind of change made while Redis is down", async (context) => {
  const { clients, sessionId, stop } = await joinSession(cluster, 2);
  context.after(stop);
  const [owner, member] = clients;
  const { accountId } = owner.sessions.getSession(sessionId);
  const [lost, read, pinned] = await Promise.all(
    [1, 2, 3].map(() => shareNewSession(owner, member)),
  );
  await owner.api.post("/sessions/{sessionId}/messages", { ...read, body: { body: "Hello" } });
  await owner.api.post("/direct-sessions", { body: { userId: member.userId } });
  const listOutdatedRoutes = await observeLists(member, accountId);
  await member.sync.syncAll();
  await cluster.redis.kill();
  context.after(() => cluster.redis.start());

  const path = { sessionId, accountId };
  await shareNewSession(owner, member);
  await owner.api.delete("/sessions/{sessionId}", lost);
  await member.api.post("/sessions/{sessionId}/read", { ...read, body: { sequence: 1 } });
  await member.api.patch("/sessions/{sessionId}/preferences", {
    ...pinned,
    body: { pinned: true },
  });
  await owner.api.patch("/me", { body: { displayName: "Renamed" } });
  const labelFields = { name: "Client", color: "#1264a3" };
  const label = await owner.api.post("/accounts/{accountId}/labels", { path, body: labelFields });
  await owner.api.patch("/sessions/{sessionId}", { path, body: { labelIds: [label.id] } });
  const taskFields = { title: "Book the venue", assigneeId: member.userId };
  await owner.api.post("/sessions/{sessionId}/tasks", { path, body: taskFields });
  const task = await owner.api.post("/sessions/{sessionId}/tasks", { path, body: taskFields });
  await owner.api.delete("/tasks/{taskId}", { path: { taskId: task.id } });
  await member.sync.syncAll();

  await assertSessionsAreCurrent(member);
  assert.equal(Object.keys(member.content.getContent(sessionId).items.task).length, 1);
  await waitUntil("the lists are current", async () => (await listOutdatedRoutes()).length === 0);
});
