import { createTestClient } from "../../../test/createTestClient";
import { buildSession, buildTask, SESSION_ID } from "../../../test/factories";
import { moveTasks } from "./bulkTasks";

const TARGET_ID = "target-session";
const TASK = buildTask({ revision: 40 });

/** Caches TASK in its session. The target session is cached too, at a much lower revision. */
async function createClientWithTask() {
  const sessions = [buildSession({ revision: 40 }), buildSession({ id: TARGET_ID, revision: 2 })];
  const context = await createTestClient({ sessions });
  await context.client.content.loadItems(SESSION_ID, async () => ({ tasks: [TASK] }));
  await context.client.content.loadItems(TARGET_ID, async () => ({ tasks: [] }));
  return context;
}

function moveTask({ client, server }, source, target) {
  server.onPost("/tasks/bulk-move").replyOnce(200, {
    tasks: [{ ...TASK, ...target }],
    checklists: [],
    deletions: [{ kind: "task", id: TASK.id, ...source }],
  });
  return moveTasks(client, [{ id: TASK.id, sessionId: target.sessionId }]);
}

const moveToTarget = (context) =>
  moveTask(context, { sessionId: SESSION_ID, revision: 41 }, { sessionId: TARGET_ID, revision: 3 });

function listSessionsWithTask({ client }) {
  return [SESSION_ID, TARGET_ID].filter(
    (id) => TASK.id in client.content.getContent(id).items.task,
  );
}

test("a moved task is cached in its new session only, whatever its revision there", async () => {
  const context = await createClientWithTask();

  await moveToTarget(context);

  expect(listSessionsWithTask(context)).toEqual([TARGET_ID]);
});

test("a task that moves back is cached in its first session again", async () => {
  const context = await createClientWithTask();
  await moveToTarget(context);

  await moveTask(
    context,
    { sessionId: TARGET_ID, revision: 4 },
    { sessionId: SESSION_ID, revision: 42 },
  );

  expect(listSessionsWithTask(context)).toEqual([SESSION_ID]);
});

test("a late event from before the move does not bring the task back", async () => {
  const context = await createClientWithTask();
  await moveToTarget(context);

  context.socket.receive("task:update", TASK);

  expect(listSessionsWithTask(context)).toEqual([TARGET_ID]);
});
