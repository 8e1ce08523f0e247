import { buildTask, USER_ID } from "../../../../test/factories";
import { matchesFilters, NO_VALUE } from "./taskFilters";

const NOW = new Date("2027-03-12T14:00Z");

test.each([
  [{}, true],
  [{ assigneeId: USER_ID, priority: "high" }, true],
  [{ assigneeId: USER_ID, status: "blocked" }, false],
  [{ assigneeId: NO_VALUE }, false],
  [{ sectionId: NO_VALUE }, true],
])("the filters %j match: %s", (filters, expected) => {
  const task = buildTask({ assigneeId: USER_ID, priority: "high" });

  expect(matchesFilters(task, filters, NOW)).toBe(expected);
});

test.each([
  [{ dueAt: "2027-03-12T13:00:00Z" }, true],
  [{ dueAt: "2027-03-12T13:00:00Z", status: "completed" }, false],
  [{ dueAt: "2027-03-12T00:00:00Z", dueAllDay: true }, false],
  [{ dueAt: null }, false],
])("the overdue filter matches %j: %s", (fields, expected) => {
  expect(matchesFilters(buildTask(fields), { isOverdue: true }, NOW)).toBe(expected);
});
