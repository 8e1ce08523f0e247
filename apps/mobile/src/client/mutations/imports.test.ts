import { buildImport, IMPORT_ID } from "../../../test/buildImport";
import { createTestClient } from "../../../test/createTestClient";
import { getRecentImportsQuery, recordImportState } from "../recentImports";
import { confirmImport, discardPreview, getImportQuery, uploadImport } from "./imports";

const ROUTE = `/imports/${IMPORT_ID}`;
const FILE = { uri: "file:///plan.csv", name: "plan.csv", mime: "text/csv", sizeBytes: 10 };

async function createClientWithPreview() {
  const testClient = await createTestClient();
  const { client } = testClient;
  client.queryClient.setQueryData(getImportQuery(client, IMPORT_ID).queryKey, buildImport());
  return testClient;
}

const readRecentImports = (client) =>
  client.queryClient.ensureQueryData(getRecentImportsQuery(client));

test("an upload that is cancelled before its request sends nothing and keeps no copy", async () => {
  const { client, uploadFiles } = await createTestClient();
  const controller = new AbortController();
  const { signal } = controller;

  const result = uploadImport(client, { id: IMPORT_ID, file: FILE, signal, onProgress: jest.fn() });
  controller.abort();

  await expect(result).resolves.toBeUndefined();
  expect([uploadFiles.requests.length, uploadFiles.savedIds.size]).toEqual([0, 0]);
});

test("a confirmation without any response is still followed after a restart", async () => {
  const { client, server, storage } = await createClientWithPreview();
  server.onAny(new RegExp(ROUTE)).networkError();
  await expect(confirmImport(client, IMPORT_ID)).rejects.toMatchObject({ status: 0 });

  const restarted = await createTestClient({ storage });

  expect(await readRecentImports(restarted.client)).toEqual([{ id: IMPORT_ID, state: "running" }]);
});

test("a preview whose confirmation had no response is not discarded", async () => {
  const { client, server } = await createClientWithPreview();
  server.onAny(new RegExp(ROUTE)).networkError();
  await confirmImport(client, IMPORT_ID).catch(() => undefined);

  await discardPreview(client, IMPORT_ID);

  expect(server.history.delete).toEqual([]);
});

test("an import that the server no longer has leaves the recent imports", async () => {
  const { client, server } = await createTestClient();
  await recordImportState(client, { id: IMPORT_ID, state: "running" });
  server.onGet(ROUTE).reply(404, { code: "not_found", message: "Not found" });

  await client.queryClient.prefetchQuery(getImportQuery(client, IMPORT_ID));

  expect(await readRecentImports(client)).toEqual([]);
});

test("only the newest five imports are stored", async () => {
  const { client } = await createTestClient();

  for (const id of "abcdef") await recordImportState(client, { id, state: "done" });

  expect((await readRecentImports(client)).map(({ id }) => id)).toEqual([..."fedcb"]);
});
