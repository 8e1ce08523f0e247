import { createTestClient } from "../../../test/createTestClient";
import { buildTask } from "../../../test/factories";
import { describeCompletion } from "./describeCompletion";

const recurrence = { rule: "FREQ=DAILY", timeZone: "UTC" };
const nextTask = buildTask({ dueAt: "2027-03-09T00:00:00.000Z", dueAllDay: true });
const task = buildTask({ title: "Backup", recurrence, nextOccurrenceId: nextTask.id });

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 8, 12)));

test("the next occurrence is fetched for its due date", async () => {
  const { client, server } = await createTestClient();
  server.onGet(`/tasks/${nextTask.id}`).reply(200, nextTask);

  expect(await describeCompletion(client, task)).toBe("Completed “Backup”. Next: Tomorrow");
});

test("a failed read still reports the completion", async () => {
  const { client, server } = await createTestClient();
  server.onGet(`/tasks/${nextTask.id}`).reply(404);

  expect(await describeCompletion(client, task)).toBe("Completed “Backup”");
});

test("the last occurrence says so", async () => {
  const { client } = await createTestClient();

  const message = await describeCompletion(client, { ...task, nextOccurrenceId: null });

  expect(message).toBe("Completed “Backup”. That was the last one.");
});
