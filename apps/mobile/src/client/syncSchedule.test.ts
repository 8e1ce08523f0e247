import { QueryObserver } from "@tanstack/react-query";

import { createTestClient } from "../../test/createTestClient";
import { SESSION_ID } from "../../test/factories";
import { getSessionKey } from "./queries";
import { MAX_RETRY_INTERVAL_MS, MAX_SPREAD_MS } from "./syncSchedule";

const OUTAGE_MS = 20_000;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0.5);
});
afterEach(() => jest.restoreAllMocks());

async function startIdleClient() {
  const context = await createTestClient();
  await jest.advanceTimersByTimeAsync(1_000);
  context.server.resetHistory();
  return context;
}

async function closeFromServer(socket, outageMs = OUTAGE_MS) {
  socket.connected = false;
  socket.receive("disconnect", "transport close");
  await jest.advanceTimersByTimeAsync(outageMs);
}

function openSession({ queryClient }) {
  const options = { queryKey: getSessionKey(SESSION_ID, "messages"), queryFn: async () => 0 };
  return new QueryObserver(queryClient, options).subscribe(() => {});
}

async function countChecksAfter(server, delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return server.history.get.filter(({ url }) => url === "/sync").length;
}

test("the check after a server's outage is deferred", async () => {
  const { server, socket } = await startIdleClient();
  await closeFromServer(socket);

  socket.connect();

  expect(await countChecksAfter(server, MAX_SPREAD_MS / 4)).toBe(0);
  expect(await countChecksAfter(server, MAX_SPREAD_MS / 2)).toBe(1);
});

test("a short outage defers the check only briefly", async () => {
  const { server, socket } = await startIdleClient();
  await closeFromServer(socket, 500);

  socket.connect();

  expect(await countChecksAfter(server, 1_000)).toBe(1);
});

test("a phone with an open session checks at once after an outage", async () => {
  const { client, server, socket } = await startIdleClient();
  openSession(client);
  await closeFromServer(socket);

  socket.connect();

  expect(await countChecksAfter(server, 0)).toBe(1);
});

test("syncIfDeferred starts the deferred check in place of its timer", async () => {
  const { client, server, socket } = await startIdleClient();
  await closeFromServer(socket);
  socket.connect();

  client.sync.syncIfDeferred();

  expect(await countChecksAfter(server, 0)).toBe(1);
  expect(await countChecksAfter(server, MAX_SPREAD_MS)).toBe(1);
});

test("syncIfDeferred makes no check when none is deferred", async () => {
  const { client, server } = await startIdleClient();

  client.sync.syncIfDeferred();

  expect(await countChecksAfter(server, 1_000)).toBe(0);
});

test("a phone whose own network returns checks at once", async () => {
  const { client, server, socket } = await startIdleClient();
  await closeFromServer(socket);
  socket.goOffline();
  socket.isServerReachable = true;

  client.connection.handleNetworkChange({ isOnline: true });

  expect(await countChecksAfter(server, 0)).toBe(1);
});

test("a check that began before the socket connected is repeated", async () => {
  const { client, server, socket } = await startIdleClient();
  socket.goOffline();
  void client.sync.syncAll();

  socket.goOnline();

  expect(await countChecksAfter(server, 0)).toBe(2);
});

test("a check that keeps failing returns to at most one a minute", async () => {
  const { client, server } = await startIdleClient();
  server.onGet("/sync").reply(503);

  await client.sync.syncAll();

  expect(await countChecksAfter(server, 10 * 60_000)).toBeLessThanOrEqual(10);
});

test("a failed fetch of a session brings the next check forward", async () => {
  const { client, server } = await startIdleClient();
  server.onGet(`/sessions/${SESSION_ID}`).timeout();

  client.sync.scheduleSession(SESSION_ID);

  expect(await countChecksAfter(server, MAX_RETRY_INTERVAL_MS)).toBe(1);
});
