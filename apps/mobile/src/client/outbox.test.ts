import { createTestClient } from "../../test/createTestClient";
import { buildMe, buildMessage, OTHER_USER_ID, SESSION_ID } from "../../test/factories";

beforeEach(() => jest.useFakeTimers());

function buildOutgoingMessage(body) {
  return { id: `id-${body}`, sessionId: SESSION_ID, body, mentions: [] };
}

function acceptMessage(outgoing) {
  return { message: buildMessage(outgoing) };
}

function mockErrorAck(status, message, code = "rejected") {
  return () => ({ error: { status, code, message, fieldErrors: {} } });
}

function listSentBodies(socket) {
  return socket.sent.map(([, message]) => message.body);
}

test("a message is stored before it is sent", async () => {
  const { client, socket, storage } = await createTestClient();
  let storedAtSend;
  socket.acknowledge.mockImplementation((outgoing) => {
    storedAtSend = [...storage.values.values()].join();
    return acceptMessage(outgoing);
  });

  client.outbox.enqueueMessage(buildOutgoingMessage("on the train"));
  await jest.advanceTimersByTimeAsync(0);

  expect(storedAtSend).toContain("on the train");
});

test("queued messages keep their order when the first attempt times out", async () => {
  const { client, socket } = await createTestClient();
  socket.acknowledge.mockRejectedValueOnce(new Error("timeout")).mockImplementation(acceptMessage);

  for (const body of ["1", "2", "3"]) client.outbox.enqueueMessage(buildOutgoingMessage(body));
  await jest.advanceTimersByTimeAsync(5_000);

  expect(listSentBodies(socket)).toEqual(["1", "1", "2", "3"]);
});

test("a message queued offline is still sending after a restart", async () => {
  const { client, storage } = await createTestClient({ isOffline: true });
  client.outbox.enqueueMessage(buildOutgoingMessage("1"));

  const restarted = await createTestClient({ storage, isOffline: true });

  expect(restarted.client.outbox.getEntries()).toMatchObject([
    { message: { body: "1" }, hasFailed: false },
  ]);
});

test("a message queued before a restart is sent once on reconnection", async () => {
  const { client, storage } = await createTestClient({ isOffline: true });
  client.outbox.enqueueMessage(buildOutgoingMessage("1"));
  const { socket } = await createTestClient({ storage, isOffline: true });
  socket.acknowledge.mockImplementation(acceptMessage);

  socket.goOnline();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentBodies(socket)).toEqual(["1"]);
});

test("a rejected message keeps its text and the server's error message", async () => {
  const { client, socket } = await createTestClient();
  socket.acknowledge.mockImplementation(mockErrorAck(403, "This session is archived."));

  client.outbox.enqueueMessage(buildOutgoingMessage("1"));
  await jest.advanceTimersByTimeAsync(0);

  expect(client.outbox.getEntries()).toMatchObject([
    { message: { body: "1" }, hasFailed: true, errorMessage: "This session is archived." },
  ]);
});

test("a rejection by an archived session is stored in the past tense", async () => {
  const { client, socket } = await createTestClient();
  socket.acknowledge.mockImplementation(mockErrorAck(403, "This session is archived.", "archived"));

  client.outbox.enqueueMessage(buildOutgoingMessage("1"));
  await jest.advanceTimersByTimeAsync(0);

  expect(client.outbox.getEntries()).toMatchObject([{ errorMessage: "The session was archived." }]);
});

test("a rejected message does not block the next", async () => {
  const { client, socket } = await createTestClient();
  socket.acknowledge
    .mockImplementationOnce(mockErrorAck(403, "This session is archived."))
    .mockImplementation(acceptMessage);

  for (const body of ["1", "2"]) client.outbox.enqueueMessage(buildOutgoingMessage(body));
  await jest.advanceTimersByTimeAsync(0);

  expect(client.outbox.getEntries()).toMatchObject([{ message: { body: "1" } }]);
});

test("a message that is cancelled while it is being stored is not sent", async () => {
  const { client, socket } = await createTestClient();
  client.outbox.enqueueMessage(buildOutgoingMessage("1"));

  client.unsentWork.cancelEntry({ id: "id-1", sessionId: SESSION_ID });
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentBodies(socket)).toEqual([]);
});

test.each([429, 500, 503])("status %d is retried", async (status) => {
  const { client, socket } = await createTestClient();
  socket.acknowledge
    .mockImplementationOnce(mockErrorAck(status, "Try again."))
    .mockImplementation(acceptMessage);

  client.outbox.enqueueMessage(buildOutgoingMessage("1"));
  await jest.advanceTimersByTimeAsync(5_000);

  expect(listSentBodies(socket)).toEqual(["1", "1"]);
});

test("the message's own event clears it when the acknowledgement is lost", async () => {
  const { client, socket } = await createTestClient();
  client.outbox.enqueueMessage(buildOutgoingMessage("1"));

  socket.receive("message:new", buildMessage(buildOutgoingMessage("1")));

  expect(client.outbox.getEntries()).toEqual([]);
});

test("another user on the same phone does not get the outbox", async () => {
  const { client, storage } = await createTestClient({ isOffline: true });
  client.outbox.enqueueMessage(buildOutgoingMessage("1"));

  const other = await createTestClient({ storage, user: buildMe({ id: OTHER_USER_ID }) });

  expect(other.client.outbox.getEntries()).toEqual([]);
});

test("a fetched message clears its entry when the acknowledgement and the event are lost", async () => {
  const { client } = await createTestClient();
  client.outbox.enqueueMessage(buildOutgoingMessage("1"));
  const messages = [buildMessage(buildOutgoingMessage("1"))];

  await client.content.loadItems(SESSION_ID, async () => ({ messages }));

  expect(client.outbox.getEntries()).toEqual([]);
});

test("losing a session keeps its unsent messages as failed", async () => {
  const { client } = await createTestClient();
  client.outbox.enqueueMessage(buildOutgoingMessage("1"));

  client.sessions.removeSession(SESSION_ID, "access_lost");

  expect(client.outbox.getEntries()).toMatchObject([{ message: { body: "1" }, hasFailed: true }]);
});
