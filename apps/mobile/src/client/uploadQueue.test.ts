import { randomUUID } from "node:crypto";
import { setImmediate as waitForPromises } from "node:timers/promises";

import { createMemoryStorage } from "../../test/createMemoryStorage";
import { createMemoryUploadFiles } from "../../test/createMemoryUploadFiles";
import { createTestClient } from "../../test/createTestClient";
import { buildMe, OTHER_USER_ID, SESSION_ID } from "../../test/factories";
import { buildFile } from "../../test/fileFactories";
import { UPLOAD_IDLE_TIMEOUT_MS } from "./fileSender";

/** What outlives a restart of the app. */
function createDevice() {
  const uploadFiles = createMemoryUploadFiles();
  return { ...uploadFiles, uploadFiles, storage: createMemoryStorage() };
}

async function startApp({ storage, uploadFiles }, options = {}) {
  const app = await createTestClient({ storage, uploadFiles, ...options });
  await app.client.content.loadItems(SESSION_ID, async () => ({}));
  const queue = app.client.uploads;

  async function enqueueFile(name, destination = {}) {
    const file = { uri: "file:///picked", name, mime: "application/pdf", sizeBytes: 10 };
    await queue.enqueueFile(randomUUID(), file, { sessionId: SESSION_ID, ...destination });
    await waitForPromises();
  }
  return { ...app, queue, enqueueFile, listUploads: queue.getEntries };
}

async function answerRequest(request, status, body) {
  request.resolve({ status, body: typeof body === "string" ? body : JSON.stringify(body) });
  await waitForPromises();
}

async function failRequest(request) {
  request.reject(new Error("network error"));
  await waitForPromises();
}

test("an upload sends its id, exact name and destination", async () => {
  const device = createDevice();
  const { enqueueFile } = await startApp(device);

  await enqueueFile('"a".pdf', { folderId: "folder", replyToId: undefined });

  const [{ id, fields, url }] = device.requests;
  expect(fields).toStrictEqual({ id, name: '"a".pdf', folderId: "folder" });
  expect(url).toBe(`https://threadwork.test/sessions/${SESSION_ID}/files`);
});

test("a confirmed upload becomes a cached file", async () => {
  const device = createDevice();
  const { client, enqueueFile } = await startApp(device);
  await enqueueFile("a.pdf");
  const [{ id }] = device.requests;

  await answerRequest(device.requests[0], 201, buildFile({ id }));

  expect(client.content.getContent(SESSION_ID).items.file).toHaveProperty(id);
});

test("a confirmed upload is removed with its saved file", async () => {
  const device = createDevice();
  const { enqueueFile, listUploads } = await startApp(device);
  await enqueueFile("a.pdf");

  await answerRequest(device.requests[0], 201, buildFile({ id: device.requests[0].id }));

  expect([listUploads(), [...device.savedIds]]).toEqual([[], []]);
});

test("uploads are sent one at a time", async () => {
  const device = createDevice();
  const { enqueueFile } = await startApp(device);
  await enqueueFile("a.pdf");

  await enqueueFile("b.pdf");

  expect(device.requests).toHaveLength(1);
});

test("a failed upload does not block the next", async () => {
  const device = createDevice();
  const { enqueueFile } = await startApp(device);
  await enqueueFile("a.pdf");
  await enqueueFile("b.pdf");

  await failRequest(device.requests[0]);

  expect(device.requests.map(({ fields }) => fields.name)).toEqual(["a.pdf", "b.pdf"]);
});

test("cancelling aborts the request and removes the copy", async () => {
  const device = createDevice();
  const { client, enqueueFile, listUploads } = await startApp(device);
  await enqueueFile("a.pdf");

  client.unsentWork.cancelEntry(listUploads()[0]);

  expect(device.requests[0].signal.aborted).toBe(true);
  expect([listUploads(), [...device.savedIds]]).toEqual([[], []]);
});

test.each([
  [403, { code: "archived", message: "This session is archived." }, "The session was archived."],
  [507, { code: "storage_unavailable", message: "The disk is full." }, "The disk is full."],
  [502, "<html>Bad gateway</html>", null],
])("status %i fails the upload", async (status, body, expectedMessage) => {
  const device = createDevice();
  const { enqueueFile, listUploads } = await startApp(device);
  await enqueueFile("a.pdf");

  await answerRequest(device.requests[0], status, body);

  const [{ hasFailed, errorMessage }] = listUploads();
  expect([hasFailed, errorMessage]).toEqual([true, expectedMessage]);
});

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

test("a retry goes to the top level once the folder is deleted", async () => {
  const device = createDevice();
  const { queue, enqueueFile } = await startApp(device);
  await enqueueFile("a.pdf", { folderId: "folder" });
  const errorBody = {
    code: "invalid",
    message: "Deleted.",
    fieldErrors: { folderId: ["Deleted."] },
  };
  await answerRequest(device.requests[0], 422, errorBody);

  queue.retryEntry(device.requests[0].id);
  await waitForPromises();

  expect(device.requests[1].fields).not.toHaveProperty("folderId");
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

test("removeAllEntries leaves another user's files", async () => {
  const device = createDevice();
  const otherRun = await startApp(device, { user: buildMe({ id: OTHER_USER_ID }) });
  await otherRun.enqueueFile("theirs.pdf");
  otherRun.client.dispose();
  const { queue, enqueueFile } = await startApp(device);
  await enqueueFile("mine.pdf");

  await queue.removeAllEntries();

  expect([...device.savedIds]).toEqual([device.requests[0].id]);
});
