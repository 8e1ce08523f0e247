import { QueryObserver } from "@tanstack/react-query";
import fc from "fast-check";

import { createTestClient } from "../../test/createTestClient";
import {
  buildChanges,
  buildMessage,
  buildSession,
  buildTask,
  SESSION_ID,
} from "../../test/factories";
import { serveSessions } from "../../test/serveSessions";

beforeEach(() => jest.useFakeTimers());

const ITEM_ACTIONS = ["sendMessage", "editMessage", "saveTask", "deleteTask", "restoreTask"];
const OTHER_ACTIONS = ["shareSession", "readMessage", "togglePin", "renameAccount"];

const writeArbitrary = fc.record({
  action: fc.constantFrom(...ITEM_ACTIONS, ...OTHER_ACTIONS),
  target: fc.nat(3),
});

/** A model of the server: applies `writes` in order. */
function simulateServer(writes) {
  const messages = [];
  const tasks = new Map();
  const deletions = new Map();
  const events = [];
  const fields = { revision: 0, peopleCount: 2, readSequence: 0, pinned: false };
  let accountVersion = 0;

  for (const { action, target } of writes) {
    const revision = fields.revision + 1;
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
    } else if (action === "shareSession") {
      fields.peopleCount += 1;
      events.push(["session:update", { ...buildSession({ revision }), sessionId: SESSION_ID }]);
    } else if (action === "readMessage" && fields.readSequence < messages.length) {
      const readSequence = ++fields.readSequence;
      events.push(["session:read", { sessionId: SESSION_ID, readSequence, readVersion: 0 }]);
    } else if (action === "togglePin") {
      const { notify, pinned } = buildSession({ pinned: (fields.pinned = !fields.pinned) });
      events.push(["session:preferences", { sessionId: SESSION_ID, notify, pinned }]);
    } else if (action === "renameAccount") {
      accountVersion += 1;
      events.push(["account:update", {}]);
    }
    if (events.at(-1)?.[1].revision === revision) fields.revision = revision;
  }

  const lastMessage = messages.at(-1) ?? null;
  const session = buildSession({
    ...fields,
    lastMessage,
    unreadCount: messages.length - fields.readSequence,
  });
  return {
    events,
    accountVersion,
    session,
    messages,
    tasks: [...tasks.values()],
    deletions: [...deletions.values()],
  };
}

function serveModel(server, model) {
  const versions = { "account:update": String(model.accountVersion) };
  serveSessions(server, [model.session], { versions });
  server.onGet(`/sessions/${SESSION_ID}`).reply(200, model.session);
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
      const queryFn = jest.fn().mockResolvedValueOnce(0).mockResolvedValue(model.accountVersion);
      const meta = { refetchOn: ["account:update"] };
      const account = new QueryObserver(client.queryClient, {
        queryKey: ["account"],
        queryFn,
        meta,
      });
      account.subscribe(() => {});
      serveModel(server, model);

      deliverEvents(socket, model.events, indexesBeforeSync);
      await client.sync.syncAll();
      deliverEvents(socket, model.events, indexesAfterSync);
      // Preferences have no revision, so a late event of theirs is undone by the next sync.
      if (model.events.some(([name]) => name === "session:preferences"))
        await client.sync.syncAll();

      const { items, deletionRevisions } = client.content.getContent(SESSION_ID);
      const { message, task } = items;
      const deletedIds = new Set(deletionRevisions.keys());
      const session = client.sessions.getSession(SESSION_ID);
      await jest.advanceTimersByTimeAsync(1_000);
      const accountVersion = account.getCurrentResult().data;
      client.dispose();
      expect({ session, message, task, deletedIds, accountVersion }).toEqual({
        accountVersion: model.accountVersion,
        deletedIds: new Set(model.deletions.map(({ id }) => id)),
        session: model.session,
        message: indexById(model.messages),
        task: indexById(model.tasks),
      });
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 200 });
});
