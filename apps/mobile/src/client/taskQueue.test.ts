import { createTestClient } from "../../test/createTestClient";
import { buildTask, SESSION_ID } from "../../test/factories";
import { mockLostCreateResponse } from "../../test/mockLostCreateResponse";
import { PENDING_STATE } from "./persistentQueue";

const ENTRY = {
  id: "entry-id",
  sessionId: SESSION_ID,
  text: "Call Ben",
  tasks: [{ id: "task-id", title: "Call Ben" }],
  ...PENDING_STATE,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a task whose response is lost is stored once", async () => {
  const { client, server } = await createTestClient();
  const storedTasks = mockLostCreateResponse(server, buildTask);

  client.unsentWork.taskQueue.enqueueEntry(ENTRY);
  await jest.advanceTimersByTimeAsync(5_000);

  expect([...storedTasks.keys()]).toEqual(["task-id"]);
  expect(client.unsentWork.taskQueue.getEntries()).toEqual([]);
});

test("a task that was added offline is sent after a restart", async () => {
  const { client, storage } = await createTestClient({ isOffline: true });
  client.unsentWork.taskQueue.enqueueEntry(ENTRY);
  await jest.advanceTimersByTimeAsync(0);
  client.dispose();

  const { server } = await createTestClient({ storage });
  await jest.advanceTimersByTimeAsync(0);

  expect(JSON.parse(server.history.post[0].data)).toEqual(ENTRY.tasks[0]);
});

test("a waiting task keeps its text when its session is lost", async () => {
  const { client, socket } = await createTestClient();
  socket.goOffline();
  client.unsentWork.taskQueue.enqueueEntry(ENTRY);

  client.sessions.removeSession(SESSION_ID, "access_lost");

  expect(client.unsentWork.taskQueue.getEntries()).toMatchObject([
    { text: "Call Ben", hasFailed: true },
  ]);
});
