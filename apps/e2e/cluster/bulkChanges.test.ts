import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { joinSession, waitUntil } from "./clients";
import { createSessionOwners, runWhileReading, sendRequest } from "./requests";
import { startCluster } from "./setup";

const SESSION_COUNT = 200;

/** Adds copies of the session SESSION_ID that are shared with its account. */
const SHARE_SESSIONS_SCRIPT = `
import os
from threadwork.sessions.models import Level, Session
original = Session.objects.get(id=os.environ["SESSION_ID"])
for _ in range(${SESSION_COUNT}):
    session = Session.objects.create(account=original.account, owner=original.owner, name="Copy", type="full")
    session.grants.create(account=original.account, level=Level.READ)
`;

/** Holds the lock of the session SESSION_ID for over twice the lock timeout. */
const HOLD_LOCK_SCRIPT = `
import os, time
from threadwork.sessions.models import Session
from threadwork.sessions.writes import lock_sessions
with lock_sessions(Session.objects.filter(id=os.environ["SESSION_ID"])):
    time.sleep(12)
`;

let cluster;

before(async () => {
  cluster = await startCluster({ workerCount: 2 });
});

after(() => cluster.destroy());

function removeMember(owner, member, sessionId) {
  const { accountId } = owner.sessions.getSession(sessionId);
  const path = { accountId, userId: member.userId };
  return owner.api.delete("/accounts/{accountId}/members/{userId}", { path });
}

test("a removed member receives session:delete for each of many sessions", async (context) => {
  const { clients, sessionId, stop } = await joinSession(cluster, 2);
  context.after(stop);
  const [owner, member] = clients;
  await cluster.runScript(SHARE_SESSIONS_SCRIPT, { SESSION_ID: sessionId });
  const lostIds = new Set();
  member.socket.on("session:delete", (event) => lostIds.add(event.sessionId));

  await removeMember(owner, member, sessionId);
  await waitUntil("the job publishes its events", () => lostIds.size > SESSION_COUNT);

  assert.equal(lostIds.size, SESSION_COUNT + 1);
});

test("a member removed on one worker receives no typing on the other", async (context) => {
  const { clients, sessionId, stop } = await joinSession(cluster, 2);
  context.after(stop);
  const [owner, member] = clients;
  await member.socket.emitWithAck("session:join", { sessionId });
  const eventNames: string[] = [];
  member.socket.onAny((name) => eventNames.push(name));

  await removeMember(owner, member, sessionId);
  await owner.socket.emitWithAck("typing", { sessionId });
  // A later event through the same channel proves that `typing` had time to arrive.
  await member.api.patch("/me", { body: { displayName: "Renamed" } });
  await waitUntil("the later event arrives", () => eventNames.includes("user:update"));

  assert.equal(eventNames.includes("typing"), false);
});

test("a write to a session that stays locked gets 503, and others keep reading", async () => {
  const [writer, reader] = await createSessionOwners(cluster, 2);
  const lockHolder = cluster.runScript(HOLD_LOCK_SCRIPT, { SESSION_ID: writer.sessionId });
  const path = `/sessions/${writer.sessionId}/messages`;
  let response;

  await runWhileReading(reader, () =>
    waitUntil("a write fails", async () => {
      response = await sendRequest(writer, "POST", path, { body: "Hello" });
      return !response.ok;
    }),
  );
  await lockHolder;

  assert.deepEqual([response.status, (await response.json()).code], [503, "server_busy"]);
});
