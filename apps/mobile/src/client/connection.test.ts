import { createTestClient } from "../../test/createTestClient";

beforeEach(() => jest.useFakeTimers());

test("a dropped connection is not reported as offline while the first retry is pending", async () => {
  const { client, socket } = await createTestClient();

  socket.receive("disconnect", "transport close");

  expect(client.connection.store.getState().status).toBe("connecting");
});

test("a failed connection attempt is reported as offline", async () => {
  const { client, socket } = await createTestClient();

  socket.goOffline();

  expect(client.connection.store.getState().status).toBe("offline");
});

test("a restored network reconnects without waiting for the backoff", async () => {
  const { client, socket } = await createTestClient({ isOffline: true });
  socket.isServerReachable = true;

  client.connection.handleNetworkChange({ isOnline: true });

  expect(client.connection.store.getState().status).toBe("online");
});

test.each([
  [["wifi", "cellular"], 1],
  [["wifi", undefined, "cellular"], 1],
  [["wifi", "wifi"], 0],
  [[undefined, "wifi"], 0],
])("the network types %j reconnect the socket %i times", async (types, expectedCount) => {
  const { client, socket } = await createTestClient();
  const onConnect = jest.fn();
  socket.on("connect", onConnect);

  for (const type of types) client.connection.handleNetworkChange({ isOnline: true, type });

  expect(onConnect).toHaveBeenCalledTimes(expectedCount);
});

test("a handshake rejected for its token ends the sign-in", async () => {
  const { socket, onUnauthorized } = await createTestClient();

  socket.receive("connect_error", new Error("unauthorized"));

  expect(onUnauthorized).toHaveBeenCalled();
});

test("a handshake rejected for another reason is retried", async () => {
  const { socket } = await createTestClient();
  socket.disconnect().active = false;

  socket.receive("connect_error", new Error("unavailable"));
  await jest.advanceTimersByTimeAsync(5_000);

  expect(socket.connected).toBe(true);
});

test("a 401 response ends the sign-in", async () => {
  const { client, server, onUnauthorized } = await createTestClient();
  server.onGet("/sync").reply(401);

  await client.sync.syncAll();

  expect(onUnauthorized).toHaveBeenCalled();
});

test("a 401 that arrives after sign-out does not end the next sign-in", async () => {
  const { client, server, onUnauthorized } = await createTestClient();
  server.onGet("/sync").reply(401);
  const sync = client.sync.syncAll();

  client.dispose();
  await sync;

  expect(onUnauthorized).not.toHaveBeenCalled();
});
