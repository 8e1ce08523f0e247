import { buildTask, OTHER_USER_ID, SESSION_ID, USER_ID } from "../../../test/factories";
import { setTimeZone } from "../../../test/setTimeZone";
import { filterTasks, groupTasks, toListItems } from "./taskGroups";

const NOW = new Date("2027-03-12T14:00Z");
const DUE_MARCH_12 = { dueAt: "2027-03-12T00:00:00Z", dueAllDay: true };

function listGroupNames(fields, now = NOW) {
  const groups = groupTasks([buildTask({ assigneeId: USER_ID, ...fields })], USER_ID, now);
  return Object.keys(groups).filter((name) => groups[name].length > 0);
}

test.each([
  ["undated", {}],
  ["today", DUE_MARCH_12],
  ["today", { dueAt: "2027-03-12T15:00:00Z" }],
  ["overdue", { dueAt: "2027-03-12T13:00:00Z" }],
  ["upcoming", { dueAt: "2027-03-13T00:00:00Z" }],
  ["completed", { ...DUE_MARCH_12, status: "completed" }],
  ["approvals", { ...DUE_MARCH_12, approval: "requested", approverId: USER_ID }],
  ["today", { ...DUE_MARCH_12, approval: "requested", approverId: OTHER_USER_ID }],
])("the only group is %s for %j", (expected, fields) => {
  expect(listGroupNames(fields)).toEqual([expected]);
});

test.each([
  ["America/Los_Angeles", "2027-03-12T07:59Z", "upcoming"],
  ["America/Los_Angeles", "2027-03-12T08:00Z", "today"],
  ["Pacific/Auckland", "2027-03-12T10:59Z", "today"],
  ["Pacific/Auckland", "2027-03-12T11:00Z", "overdue"],
])("in %s at %s a task due on 12 March is %s", (zone, now, expected) => {
  setTimeZone(zone);

  expect(listGroupNames(DUE_MARCH_12, new Date(now))).toEqual([expected]);
});

test("a day lists timed tasks first, then date-only tasks by priority", () => {
  const tasks = [
    buildTask({ title: "Low", ...DUE_MARCH_12, priority: "low" }),
    buildTask({ title: "Critical", ...DUE_MARCH_12, priority: "critical" }),
    buildTask({ title: "Timed", dueAt: "2027-03-12T23:00:00Z", priority: "low" }),
  ];

  const { today } = groupTasks(tasks, USER_ID, NOW);

  expect(today.map(({ title }) => title)).toEqual(["Timed", "Critical", "Low"]);
});

test("a task must match every filter", () => {
  const filters = { sessionId: SESSION_ID, status: "wip", priority: "high" } as const;
  const match = buildTask(filters);
  const others = [{ sessionId: "other" }, { status: "blocked" }, { priority: "low" }];
  const tasks = [match, ...others.map((fields) => buildTask({ ...filters, ...fields }))];

  expect(filterTasks(tasks, filters)).toEqual([match]);
});

test.each([
  [false, ["header"]],
  [true, ["header", "task"]],
])("with isCompletedExpanded %s, a completed task gives %j", (isExpanded, expected) => {
  const groups = groupTasks([buildTask({ status: "completed" })], USER_ID, NOW);

  expect(toListItems(groups, isExpanded).map(({ type }) => type)).toEqual(expected);
});
