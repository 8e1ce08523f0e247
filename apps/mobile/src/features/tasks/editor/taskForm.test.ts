import { buildTask, OTHER_USER_ID, USER_ID } from "../../../../test/factories";
import { setTimeZone } from "../../../../test/setTimeZone";
import { getDayKey } from "../../../lib/calendarDate";
import { getDueDate } from "../dueDate";
import { getChanges, toDueFields, toFormValues, toRequestFields } from "./taskForm";

function getChangesAfter(taskFields, editedValues) {
  const savedValues = toFormValues(buildTask(taskFields), USER_ID);
  return getChanges(savedValues, { ...savedValues, ...editedValues });
}

test.each([
  [{}, {}],
  [{ title: "Prices" }, { title: "Prices", previous: { title: "Lock pricing" } }],
  [{ priority: "high" }, { priority: "high" }],
  [{ approverId: OTHER_USER_ID }, {}],
  [{ needsApproval: true }, { needsApproval: true, approverId: USER_ID }],
])("editing %j sends %j", (editedValues, expectedChanges) => {
  expect(getChangesAfter({}, editedValues)).toEqual(expectedChanges);
});

test.each([
  ["2027-03-13", { dueAt: "2027-03-13T00:00:00.000Z", dueAllDay: true }],
  ["2027-03-12T00:00:00.000Z", { dueAt: "2027-03-12T00:00:00.000Z", dueAllDay: false }],
  [null, { dueAt: null, dueAllDay: false }],
])("changing the due date to %s sends both due fields", (dueAt, expectedChanges) => {
  const taskFields = { dueAt: "2027-03-12T00:00:00.000Z", dueAllDay: true };

  expect(getChangesAfter(taskFields, { dueAt })).toEqual({
    ...expectedChanges,
    previous: taskFields,
  });
});

test("in Los Angeles, a task due on the 12th at 23:30 stays on the 12th when saved again", () => {
  setTimeZone("America/Los_Angeles");
  const task = buildTask(toDueFields(new Date(2027, 2, 12, 23, 30).toISOString()));

  const savedAgain = toRequestFields(toFormValues(task, USER_ID));

  expect(savedAgain.dueAt).toBe("2027-03-13T07:30:00.000Z");
  expect(getDayKey(getDueDate(savedAgain))).toBe("2027-03-12");
});

test.each(["Europe/Vienna", "America/Los_Angeles", "Pacific/Auckland"])(
  "a date picked in %s is stored as that day's UTC midnight",
  (zone) => {
    setTimeZone(zone);

    const { dueAt } = toDueFields(getDayKey(new Date(2027, 2, 12, 23, 30)));

    expect(dueAt).toBe("2027-03-12T00:00:00.000Z");
  },
);
