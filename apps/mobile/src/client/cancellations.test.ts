import { createTestClient } from "../../test/createTestClient";
import { buildSession, SESSION_ID } from "../../test/factories";

const ROUTE = `/sessions/${SESSION_ID}/cancellations`;
const MESSAGE = { id: "message-id", sessionId: SESSION_ID, body: "Wrong chat", mentions: [] };

beforeEach(() => jest.useFakeTimers());

async function sendAndCancelMessage(client) {
  client.outbox.enqueueMessage(MESSAGE);
  await jest.advanceTimersByTimeAsync(0);
  client.unsentWork.cancelEntry(MESSAGE);
  await jest.advanceTimersByTimeAsync(0);
}

function listCancelledIds(server) {
  const requests = server.history.post.filter(({ url }) => url === ROUTE);
  return requests.map(({ data }) => JSON.parse(data).id);
}

test("a message that is cancelled in flight is cancelled on the server", async () => {
  const { client, server } = await createTestClient();
  server.onPost(ROUTE).reply(204);

  await sendAndCancelMessage(client);

  expect([listCancelledIds(server), client.outbox.getEntries()]).toEqual([[MESSAGE.id], []]);
});

test("a cancellation made offline is sent after a restart, and its message is not", async () => {
  const { client, storage } = await createTestClient({ isOffline: true });
  await sendAndCancelMessage(client);
  client.dispose();

  const { server, socket } = await createTestClient({ storage });
  await jest.advanceTimersByTimeAsync(0);

  expect([listCancelledIds(server), socket.sent]).toEqual([[MESSAGE.id], []]);
});

test("a cancellation is repeated until the server answers", async () => {
  const { client, server } = await createTestClient();
  server.onPost(ROUTE).networkErrorOnce().onPost(ROUTE).reply(204);

  await sendAndCancelMessage(client);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listCancelledIds(server)).toEqual([MESSAGE.id, MESSAGE.id]);
});

test("a cancellation for a lost session is sent again when the session returns", async () => {
  const { client, server } = await createTestClient({ sessions: [] });
  server.onPost(ROUTE).replyOnce(404).onPost(ROUTE).reply(204);
  await sendAndCancelMessage(client);

  client.sessions.mergeSession(buildSession());
  await jest.advanceTimersByTimeAsync(0);

  expect(listCancelledIds(server)).toEqual([MESSAGE.id, MESSAGE.id]);
});
