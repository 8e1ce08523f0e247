import { setImmediate as waitForPromises } from "node:timers/promises";

import { SESSION_ID } from "../../test/factories";
import { buildFile } from "../../test/fileFactories";
import { answerRequest, createDevice, failRequest, startApp } from "../../test/uploadQueue";
import { UPLOAD_IDLE_TIMEOUT_MS } from "./fileSender";

test("a failed upload is not sent again by a restart", async () => {
  const device = createDevice();
  const firstRun = await startApp(device);
  await firstRun.enqueueFile("a.pdf");
  await failRequest(device.requests[0]);
  firstRun.client.dispose();

  await startApp(device);
  await waitForPromises();

  expect(device.requests).toHaveLength(1);
});

test("a retry after a restart repeats the id and the other fields", async () => {
  const device = createDevice();
  const firstRun = await startApp(device);
  await firstRun.enqueueFile("a.pdf");
  await failRequest(device.requests[0]);
  firstRun.client.dispose();
  const { queue, listUploads } = await startApp(device);

  queue.retryEntry(listUploads()[0].id);
  await waitForPromises();

  expect(device.requests[1].fields).toEqual(device.requests[0].fields);
});

test("an interrupted upload resumes after a restart", async () => {
  const device = createDevice();
  const firstRun = await startApp(device);
  await firstRun.enqueueFile("a.pdf");
  firstRun.client.dispose();

  await startApp(device);
  await waitForPromises();

  expect(device.requests[1].id).toBe(device.requests[0].id);
});

test("an upload whose response was lost ends when its file arrives", async () => {
  const device = createDevice();
  const { socket, enqueueFile, listUploads } = await startApp(device);
  await enqueueFile("a.pdf");
  await failRequest(device.requests[0]);

  socket.receive("file:update", buildFile({ id: device.requests[0].id }));

  expect(listUploads()).toEqual([]);
});

test("a 401 ends the sign-in", async () => {
  const device = createDevice();
  const { onUnauthorized, enqueueFile } = await startApp(device);
  await enqueueFile("a.pdf");

  await answerRequest(device.requests[0], 401, { code: "unauthorized", message: "Sign in." });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("a 401 keeps the upload for the same user", async () => {
  const device = createDevice();
  const { client, onUnauthorized, enqueueFile } = await startApp(device);
  onUnauthorized.mockImplementation(client.dispose);
  await enqueueFile("a.pdf");

  await answerRequest(device.requests[0], 401, { code: "unauthorized", message: "Sign in." });
  await startApp(device);
  await waitForPromises();

  expect(device.requests[1].id).toBe(device.requests[0].id);
});

test("losing the session fails its upload and keeps the saved file", async () => {
  const device = createDevice();
  const { client, enqueueFile, listUploads } = await startApp(device);
  await enqueueFile("a.pdf");

  client.sessions.removeSession(SESSION_ID, "access_lost");
  await waitForPromises();

  const [{ id, signal }] = device.requests;
  expect(listUploads()).toMatchObject([{ id, hasFailed: true }]);
  expect([signal.aborted, [...device.savedIds]]).toEqual([true, [id]]);
});

test("an upload that is queued at an offline launch is sent on reconnecting", async () => {
  const device = createDevice();
  const firstRun = await startApp(device);
  await firstRun.enqueueFile("a.pdf");
  firstRun.client.dispose();
  const { socket } = await startApp(device, { isOffline: true });
  await waitForPromises();
  const offlineRequestCount = device.requests.length;

  socket.goOnline();
  await waitForPromises();

  expect([offlineRequestCount, device.requests.length]).toEqual([1, 2]);
});

test("an upload that going offline interrupts is sent again on reconnecting", async () => {
  const device = createDevice();
  const { socket, enqueueFile } = await startApp(device);
  await enqueueFile("a.pdf");
  socket.goOffline();
  await failRequest(device.requests[0]);

  socket.goOnline();
  await waitForPromises();

  expect(device.requests[1].id).toBe(device.requests[0].id);
});

test("an upload that fails before the socket disconnects is sent again on reconnecting", async () => {
  const device = createDevice();
  const { socket, enqueueFile } = await startApp(device);
  await enqueueFile("a.pdf");
  await failRequest(device.requests[0]);

  socket.goOffline();
  socket.goOnline();
  await waitForPromises();

  expect(device.requests.map(({ fields }) => fields.name)).toEqual(["a.pdf", "a.pdf"]);
});

test("an upload that the server failed is not sent again on reconnecting", async () => {
  const device = createDevice();
  const { socket, enqueueFile } = await startApp(device);
  await enqueueFile("a.pdf");
  await answerRequest(device.requests[0], 502, "<html>Bad gateway</html>");

  socket.goOffline();
  socket.goOnline();
  await waitForPromises();

  expect(device.requests).toHaveLength(1);
});

describe("the idle timeout", () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ["setImmediate"] }));
  afterEach(() => jest.useRealTimers());

  test("fails a stalled upload, and the next one starts", async () => {
    const device = createDevice();
    const { enqueueFile, listUploads } = await startApp(device);
    await enqueueFile("a.pdf");
    await enqueueFile("b.pdf");

    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS);

    expect(listUploads().map(({ hasFailed }) => hasFailed)).toEqual([true, false]);
    expect(device.requests).toHaveLength(2);
  });

  test("starts again with each progress report", async () => {
    const device = createDevice();
    const { enqueueFile, listUploads } = await startApp(device);
    await enqueueFile("a.pdf");
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS - 1);

    device.requests[0].onProgress(0.5);
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS - 1);

    expect(listUploads()).toMatchObject([{ hasFailed: false }]);
  });
});
