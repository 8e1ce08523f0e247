import { createTestClient } from "../../test/createTestClient";
import { buildItem, SESSION_ID } from "../../test/factories";

const CHECKLIST = buildItem({ title: "Packing", items: [] });

beforeEach(() => jest.useFakeTimers());

async function toggleItem(client, id, done) {
  const toggle = { id, done, text: id, sessionId: SESSION_ID, checklistId: CHECKLIST.id };
  client.unsentWork.toggles.enqueueToggle(toggle);
  await jest.advanceTimersByTimeAsync(0);
}

function listSentToggles(server) {
  return server.history.patch.map(({ url, data }) => [url.split("/").pop(), JSON.parse(data).done]);
}

test("toggles made offline are sent in order after a restart, the last of each item", async () => {
  const { client, storage } = await createTestClient({ isOffline: true });
  await toggleItem(client, "tent", true);
  await toggleItem(client, "stove", true);
  await toggleItem(client, "tent", false);
  client.dispose();

  const { server } = await createTestClient({ storage });
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentToggles(server)).toEqual([
    ["stove", true],
    ["tent", false],
  ]);
});

test("a toggle that replaces one in flight is sent after its response", async () => {
  const { client, server } = await createTestClient();
  const responseDelayMs = 1_000;
  server
    .onPatch()
    .reply(() => new Promise((resolve) => setTimeout(resolve, responseDelayMs, [200, CHECKLIST])));
  await toggleItem(client, "tent", true);

  await toggleItem(client, "tent", false);
  const sentBeforeResponse = listSentToggles(server);
  await jest.advanceTimersByTimeAsync(3 * responseDelayMs);

  expect(sentBeforeResponse).toEqual([["tent", true]]);
  expect(listSentToggles(server).at(-1)).toEqual(["tent", false]);
});

test("a toggle is repeated until the server answers", async () => {
  const { client, server } = await createTestClient();
  server.onPatch().networkErrorOnce().onPatch().reply(200, CHECKLIST);

  await toggleItem(client, "tent", true);
  await jest.advanceTimersByTimeAsync(10_000);

  expect([server.history.patch.length, client.unsentWork.toggles.getEntries()]).toEqual([2, []]);
});

test("a rejected toggle does not block the next one", async () => {
  const { client, server } = await createTestClient();
  server.onPatch().replyOnce(404).onPatch().reply(200, CHECKLIST);

  await toggleItem(client, "tent", true);
  await toggleItem(client, "stove", true);

  expect(client.unsentWork.toggles.getEntries()).toMatchObject([{ id: "tent", hasFailed: true }]);
});
