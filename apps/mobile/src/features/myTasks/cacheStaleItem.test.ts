import { createTestClient } from "../../../test/createTestClient";
import { buildChanges, buildSession, buildTask, SESSION_ID } from "../../../test/factories";
import { cacheStaleItem } from "./cacheStaleItem";

test("the next sync updates a stale task, even in a cache that was already current", async () => {
  const { client, server } = await createTestClient({ sessions: [buildSession({ revision: 9 })] });
  await client.content.loadItems(SESSION_ID, async () => ({}));
  const staleTask = buildTask({ title: "Old title", revision: 3 });
  const changes = buildChanges({
    revision: 9,
    tasks: [{ ...staleTask, title: "New title", revision: 5 }],
  });
  server
    .onGet(`/sessions/${SESSION_ID}/changes`, { params: { afterRevision: 3 } })
    .reply(200, changes);

  cacheStaleItem(client, "task", staleTask);
  await client.sync.syncAll();

  expect(client.content.getContent(SESSION_ID)?.items.task[staleTask.id]?.title).toBe("New title");
});
