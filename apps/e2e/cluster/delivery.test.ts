import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { createSocket } from "../../mobile/src/client/socket";
import { dropAcknowledgements, restartService, terminateDatabaseConnections } from "./faults";
import {
  countUnsentMessages,
  fetchMessages,
  joinSession,
  listCachedMessages,
  sendMessage,
  waitUntil,
} from "./clients";
import { uploadPhoto } from "./requests";
import { startCluster } from "./setup";

const CLIENT_COUNT = 10;
const MESSAGES_PER_CLIENT = 200;
const MESSAGE_COUNT = CLIENT_COUNT * MESSAGES_PER_CLIENT;

let cluster;

before(async () => {
  cluster = await startCluster({ workerCount: 2 });
});

after(() => cluster.destroy());

async function createOwnerAndMember(context) {
  const { clients, stop, ...rest } = await joinSession(cluster, 2);
  context.after(stop);
  return { owner: clients[0], member: clients[1], ...rest };
}

function postMessage(client, sessionId, body) {
  return client.api.post("/sessions/{sessionId}/messages", { path: { sessionId }, body: { body } });
}

function recordEvents(client, name) {
  const payloads = [];
  client.socket.on(name, (payload) => payloads.push(payload));
  return payloads;
}

describe("10 clients send 2,000 messages while connections, a worker and Redis fail", () => {
  const bodies = Array.from({ length: MESSAGES_PER_CLIENT }, (_, index) => `message ${index}`);
  let group;
  let storedMessages;

  function waitForProgress(fraction) {
    const countSentMessages = () =>
      group.clients.reduce((sum, client) => sum - countUnsentMessages(client), MESSAGE_COUNT);
    return waitUntil(`${fraction} of the messages are sent`, () => {
      return countSentMessages() >= MESSAGE_COUNT * fraction;
    });
  }

  before(async () => {
    group = await joinSession(cluster, CLIENT_COUNT);
    for (const [index, client] of group.clients.entries()) {
      dropAcknowledgements(client, 41 + index);
      for (const body of bodies) sendMessage(client, group.sessionId, body);
    }
    await waitForProgress(0.1);
    await terminateDatabaseConnections(cluster);
    await waitForProgress(0.25);
    await restartService(cluster.redis);
    await waitForProgress(0.5);
    await restartService(cluster.workers[0]);
    await waitForProgress(1);

    storedMessages = await fetchMessages(group.clients[0], group.sessionId);
  });

  after(() => group.stop());

  test("every message is stored once, in its sender's order", () => {
    const bodiesBySender = group.clients.map(({ userId }) =>
      storedMessages
        .filter(({ authorId, kind }) => authorId === userId && kind === "text")
        .map(({ body }) => body),
    );

    assert.deepEqual(bodiesBySender, Array(CLIENT_COUNT).fill(bodies));
  });

  test("every client ends equal to a fresh fetch", async () => {
    const listCaches = () =>
      group.clients.map((client) => listCachedMessages(client, group.sessionId));

    await waitUntil("every client has cached every message", () =>
      listCaches().every((messages) => messages.length >= storedMessages.length),
    );

    assert.deepEqual(listCaches(), Array(CLIENT_COUNT).fill(storedMessages));
  });
});

test("a grant removed on one worker stops events on the other", async (context) => {
  const { owner, member, sessionId, grants } = await createOwnerAndMember(context);
  const messages = recordEvents(member, "message:new");
  const userUpdates = recordEvents(member, "user:update");

  await owner.api.delete("/grants/{grantId}", { path: { grantId: grants[0].id } });
  await postMessage(owner, sessionId, "After the revocation");
  // A later event from the same worker proves that the message had time to arrive.
  await owner.api.patch("/me", { body: { displayName: "Renamed" } });
  await waitUntil("the later event arrives", () => userUpdates.length > 0);

  assert.deepEqual(messages, []);
});

test("a job runs on the Celery worker, and its event reaches clients", async (context) => {
  const { owner, member, sessionId } = await createOwnerAndMember(context);
  const files = recordEvents(member, "file:update");

  await uploadPhoto(owner, sessionId);
  await waitUntil("the second file event arrives", () => files.length >= 2);

  assert.equal(files.at(-1).hasThumbnail, true);
});

describe("during a Redis outage", () => {
  let group;
  let message;
  let disconnectReasons;

  before(async () => {
    group = await joinSession(cluster, 3);
    const [owner, , signedOutClient] = group.clients;
    // A socket without the app's client, which would close it after its next 401 response.
    const socket = createSocket(signedOutClient.serverUrl, signedOutClient.token).connect();
    await waitUntil("the socket connects", () => socket.connected);
    disconnectReasons = recordEvents({ socket }, "disconnect");
    await cluster.redis.kill();
    message = await postMessage(owner, group.sessionId, "Sent without Redis");
    await signedOutClient.api.post("/auth/signout");
    await cluster.redis.start();
  });

  after(() => group.stop());

  test("a write is committed", async () => {
    const messages = await fetchMessages(group.clients[0], group.sessionId);

    assert.equal(messages.at(-1).body, "Sent without Redis");
  });

  test("the server still disconnects a token that was revoked", async () => {
    await waitUntil("the socket closes", () => disconnectReasons.length > 0);

    assert.equal(disconnectReasons[0], "io server disconnect");
  });

  test("a client that stays connected recovers what it missed", async () => {
    const getLastMessage = () => listCachedMessages(group.clients[1], group.sessionId).at(-1);

    await waitUntil("the message arrives", () => getLastMessage()?.id === message.id);

    assert.deepEqual(getLastMessage(), message);
  });
});
