import { setImmediate as waitForPromises } from "node:timers/promises";

import { createMemoryStorage } from "../../../../test/createMemoryStorage";
import { createTestClient } from "../../../../test/createTestClient";
import { buildMe, OTHER_USER_ID, SESSION_ID } from "../../../../test/factories";
import { buildFile } from "../../../../test/fileFactories";
import { createUploadQueue } from "./uploadQueue";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

/** One phone's storage. Each request stays pending in `requests` until the test answers it. */
function createDevice() {
  const savedIds = new Set();
  const requests = [];
  const uploads = {
    saveFile: async (id) => void savedIds.add(id),
    removeFile: async (id) => void savedIds.delete(id),
    sendFile: (request) =>
      new Promise((resolve, reject) => {
        request.signal.addEventListener("abort", () => reject(new Error("aborted")));
        requests.push({
          ...request,
          async respond(status, body) {
            resolve({ status, body: typeof body === "string" ? body : JSON.stringify(body) });
            await waitForPromises();
          },
          async disconnect() {
            reject(new Error("network error"));
            await waitForPromises();
          },
        });
      }),
  };
  return { storage: createMemoryStorage(), savedIds, requests, uploads };
}

async function startApp(device, options = {}) {
  const app = await createTestClient({ storage: device.storage, ...options });
  await app.client.content.loadItems(SESSION_ID, async () => ({}));
  const queue = createUploadQueue(app.client, device.uploads);
  queue.start();

  async function enqueue(name, destination = {}) {
    const file = { uri: "file:///picked", name, mime: "application/pdf", sizeBytes: 10 };
    await queue.enqueue(file, { sessionId: SESSION_ID, ...destination });
    await waitForPromises();
  }
  return { ...app, queue, enqueue, listUploads: () => queue.store.getState().uploads };
}

test("an upload sends its id, exact name and destination", async () => {
  const device = createDevice();
  const { enqueue } = await startApp(device);

  await enqueue('"a".pdf', { folderId: "folder", replyToId: undefined });

  const [{ id, fields, url }] = device.requests;
  expect(fields).toStrictEqual({ id, name: '"a".pdf', folderId: "folder" });
  expect(url).toBe(`https://threadwork.test/sessions/${SESSION_ID}/files`);
});

test("a confirmed upload becomes a cached file, and its copy is removed", async () => {
  const device = createDevice();
  const { client, enqueue, listUploads } = await startApp(device);
  await enqueue("a.pdf");
  const [{ id, respond }] = device.requests;

  await respond(201, buildFile({ id }));

  expect(client.content.getContent(SESSION_ID).items.file).toHaveProperty(id);
  expect([listUploads(), [...device.savedIds]]).toEqual([[], []]);
});

test("uploads go one at a time, and a failure does not block the next", async () => {
  const device = createDevice();
  const { enqueue } = await startApp(device);
  await enqueue("a.pdf");
  await enqueue("b.pdf");
  expect(device.requests).toHaveLength(1);

  await device.requests[0].disconnect();

  expect(device.requests.map(({ fields }) => fields.name)).toEqual(["a.pdf", "b.pdf"]);
});

test("cancelling aborts the request and removes the copy", async () => {
  const device = createDevice();
  const { queue, enqueue, listUploads } = await startApp(device);
  await enqueue("a.pdf");

  await queue.discard(device.requests[0].id);

  expect(device.requests[0].signal.aborted).toBe(true);
  expect([listUploads(), [...device.savedIds]]).toEqual([[], []]);
});

test.each([
  [403, { code: "archived", message: "This session is archived." }, "This session is archived."],
  [502, "<html>Bad gateway</html>", undefined],
])("status %i fails the upload", async (status, body, expectedRefusal) => {
  const device = createDevice();
  const { enqueue, listUploads } = await startApp(device);
  await enqueue("a.pdf");

  await device.requests[0].respond(status, body);

  const [{ hasFailed, refusal }] = listUploads();
  expect([hasFailed, refusal]).toEqual([true, expectedRefusal]);
});

test("a failed upload survives a restart, and its retry repeats the id", async () => {
  const device = createDevice();
  const firstRun = await startApp(device);
  await firstRun.enqueue("a.pdf");
  await device.requests[0].disconnect();
  firstRun.client.dispose();
  const { queue, listUploads } = await startApp(device);
  await waitForPromises();
  expect(device.requests).toHaveLength(1);

  queue.retry(listUploads()[0].id);
  await waitForPromises();

  expect(device.requests[1].fields).toEqual(device.requests[0].fields);
});

test("an interrupted upload resumes after a restart", async () => {
  const device = createDevice();
  const firstRun = await startApp(device);
  await firstRun.enqueue("a.pdf");
  firstRun.client.dispose();

  await startApp(device);
  await waitForPromises();

  expect(device.requests[1].id).toBe(device.requests[0].id);
});

test("an upload whose response was lost ends when its file arrives", async () => {
  const device = createDevice();
  const { socket, enqueue, listUploads } = await startApp(device);
  await enqueue("a.pdf");
  await device.requests[0].disconnect();

  socket.receive("file:update", buildFile({ id: device.requests[0].id }));

  expect(listUploads()).toEqual([]);
});

test("a retry goes to the top level once the folder is deleted", async () => {
  const device = createDevice();
  const { queue, enqueue } = await startApp(device);
  await enqueue("a.pdf", { folderId: "folder" });
  const refusal = { code: "invalid", message: "Deleted.", fieldErrors: { folderId: ["Deleted."] } };
  await device.requests[0].respond(422, refusal);

  queue.retry(device.requests[0].id);
  await waitForPromises();

  expect(device.requests[1].fields).not.toHaveProperty("folderId");
});

test("a 401 ends the sign-in and keeps the upload for the same user", async () => {
  const device = createDevice();
  const { client, onUnauthorized, enqueue } = await startApp(device);
  onUnauthorized.mockImplementation(client.dispose);
  await enqueue("a.pdf");

  await device.requests[0].respond(401, { code: "unauthorized", message: "Sign in." });
  await startApp(device);
  await waitForPromises();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(device.requests[1].id).toBe(device.requests[0].id);
});

test("losing the session discards its uploads", async () => {
  const device = createDevice();
  const { client, enqueue, listUploads } = await startApp(device);
  await enqueue("a.pdf");

  client.sessions.removeSession(SESSION_ID, "access_lost");

  expect([listUploads(), [...device.savedIds]]).toEqual([[], []]);
});

test("a session that was lost while signed out has its uploads discarded", async () => {
  const device = createDevice();
  const firstRun = await startApp(device);
  await firstRun.enqueue("a.pdf");
  await device.requests[0].disconnect();
  firstRun.client.dispose();

  const { listUploads } = await startApp(device, { sessions: [] });
  await waitForPromises();

  expect([listUploads(), [...device.savedIds]]).toEqual([[], []]);
});

test("discardAll leaves another user's files", async () => {
  const device = createDevice();
  const otherRun = await startApp(device, { user: buildMe({ id: OTHER_USER_ID }) });
  await otherRun.enqueue("theirs.pdf");
  otherRun.client.dispose();
  const { queue, enqueue } = await startApp(device);
  await enqueue("mine.pdf");

  await queue.discardAll();

  expect([...device.savedIds]).toEqual([device.requests[0].id]);
});
