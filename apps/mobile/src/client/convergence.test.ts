import fc from "fast-check";

import { createTestClient } from "../../test/createTestClient";
import {
  buildChanges,
  buildMessage,
  buildPage,
  buildSession,
  buildTask,
  SESSION_ID,
} from "../../test/factories";

beforeEach(() => jest.useFakeTimers());

const writeArbitrary = fc.record({
  action: fc.constantFrom("sendMessage", "editMessage", "saveTask", "deleteTask", "restoreTask"),
  target: fc.nat(3),
});

/** A model of the server: applies `writes` in order, each with the next revision. */
function simulateServer(writes) {
  const messages = [];
  const tasks = new Map();
  const deletions = new Map();
  const events = [];

  for (const { action, target } of writes) {
    const revision = events.length + 1;
    const id = `task-${target}`;
    if (action === "sendMessage") {
      messages.push(buildMessage({ sequence: messages.length + 1, revision }));
      events.push(["message:new", messages.at(-1)]);
    } else if (action === "editMessage" && messages[target]) {
      messages[target] = { ...messages[target], revision, body: `edit ${revision}` };
      events.push(["message:update", messages[target]]);
    } else if (action === "saveTask" && !deletions.has(id)) {
      tasks.set(id, buildTask({ id, revision, title: `title ${revision}` }));
      events.push(["task:update", tasks.get(id)]);
    } else if (action === "deleteTask" && tasks.delete(id)) {
      deletions.set(id, { id, kind: "task", sessionId: SESSION_ID, revision });
      events.push(["task:delete", deletions.get(id)]);
    } else if (action === "restoreTask" && deletions.delete(id)) {
      tasks.set(id, buildTask({ id, revision, title: `title ${revision}` }));
      events.push(["task:update", tasks.get(id)]);
    }
  }

  const revision = events.length;
  const session = buildSession({
    revision,
    lastMessage: messages.at(-1) ?? null,
    unreadCount: messages.length,
  });
  return {
    events,
    session,
    messages,
    tasks: [...tasks.values()],
    deletions: [...deletions.values()],
  };
}

function serveModel(server, model) {
  server.onGet("/sessions").reply(200, buildPage([model.session], { users: [] }));
  server.onGet(`/sessions/${SESSION_ID}/changes`).reply(({ params }) => {
    const isNewer = (item) => item.revision > params.afterRevision;
    const changes = buildChanges({
      revision: model.session.revision,
      messages: model.messages.filter(isNewer),
      tasks: model.tasks.filter(isNewer),
      deletions: model.deletions.filter(isNewer),
    });
    return [200, changes];
  });
}

function deliverEvents(socket, events, indexes) {
  for (const index of events.length > 0 ? indexes : []) {
    socket.receive(...events[index % events.length]);
  }
}

function indexById(items) {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

test("any reordering, duplication or loss of events, then a sync, equals a fresh fetch", async () => {
  const indexesArbitrary = fc.array(fc.nat(40), { maxLength: 40, size: "max" });
  const property = fc.asyncProperty(
    fc.array(writeArbitrary, { maxLength: 40, size: "max" }),
    indexesArbitrary,
    indexesArbitrary,
    async (writes, indexesBeforeSync, indexesAfterSync) => {
      const model = simulateServer(writes);
      const { client, server, socket } = await createTestClient();
      await client.content.loadItems(SESSION_ID, async () => ({}));
      serveModel(server, model);

      deliverEvents(socket, model.events, indexesBeforeSync);
      await client.sync.syncAll();
      deliverEvents(socket, model.events, indexesAfterSync);

      const { items, deletionRevisions } = client.content.getContent(SESSION_ID);
      const { message, task } = items;
      const deletedIds = new Set(deletionRevisions.keys());
      const session = client.sessions.getSession(SESSION_ID);
      expect({ session, message, task, deletedIds }).toEqual({
        deletedIds: new Set(model.deletions.map(({ id }) => id)),
        session: model.session,
        message: indexById(model.messages),
        task: indexById(model.tasks),
      });
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 200 });
});
