import { buildTask, OTHER_USER_ID, USER_ID } from "../../../test/factories";
import { isMyTask } from "./membership";

const NOW = Date.parse("2027-03-12T09:00:00Z");

test.each([
  [{ assigneeId: USER_ID }, true],
  [{ assigneeId: OTHER_USER_ID }, false],
  [{ assigneeId: USER_ID, status: "completed", completedAt: "2027-03-05T09:00:00Z" }, true],
  [{ assigneeId: USER_ID, status: "completed", completedAt: "2027-03-05T08:59:59Z" }, false],
  [{ approverId: USER_ID, approval: "requested" }, true],
  [{ approverId: USER_ID, approval: "approved" }, false],
])("a task with %j is in My Tasks: %s", (fields, expected) => {
  expect(isMyTask(buildTask(fields), USER_ID, NOW)).toBe(expected);
});
