import { buildTask } from "../../../test/factories";
import { listTaskDetails } from "./taskDetails";

const NOW = new Date("2027-03-12T14:00Z");
const DUE_TODAY = { dueAt: "2027-03-12T00:00:00Z", dueAllDay: true };

function listLabels(fields, options = {}) {
  const details = listTaskDetails(buildTask(fields), { now: NOW, hasStatus: true, ...options });
  return details.map(({ label }) => label);
}

test.each([
  [{ status: "created", priority: "medium" }, []],
  [{ status: "blocked", priority: "low" }, ["Blocked", "Low"]],
  [{ subtaskCount: 3, doneSubtaskCount: 1, attachmentCount: 2, replyCount: 6 }, ["1/3", "2", "4"]],
  [{ attachmentCount: 2, replyCount: 2 }, ["2"]],
  [{ status: "pending", needsApproval: true, approval: "requested" }, ["Awaiting approval"]],
  [{ status: "completed", priority: "critical", needsApproval: true }, ["Completed"]],
  [{ ...DUE_TODAY, recurrence: { rule: "FREQ=WEEKLY", timeZone: "UTC" } }, ["Today", "Weekly"]],
])("a task with %j shows %j", (fields, expected) => {
  expect(listLabels(fields)).toEqual(expected);
});

test("a date-only task shows no date under a heading that names its day", () => {
  expect(listLabels(DUE_TODAY, { hasDueDay: false })).toEqual([]);
});

test.each([
  ["2027-03-10", "Mar 10"],
  ["2027-03-13", "Tomorrow"],
  ["2027-03-18", "Thu"],
  ["2027-03-19", "Mar 19"],
])("a row shows %s as %s", (day, expected) => {
  const fields = { dueAt: `${day}T00:00:00Z`, dueAllDay: true };

  expect(listLabels(fields, { isCompact: true })).toEqual([expected]);
});
