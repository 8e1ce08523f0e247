import { setImmediate as waitForPromises } from "node:timers/promises";

import { buildMe, OTHER_USER_ID, SESSION_ID } from "../../test/factories";
import { buildFile } from "../../test/fileFactories";
import { answerRequest, createDevice, failRequest, startApp } from "../../test/uploadQueue";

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
