import { describeLoad, describeProgress, getCompletedPercent } from "./figures";

const NO_COUNTS = { open: 0, overdue: 0, thisWeek: 0, blocked: 0, unassigned: 0, completed: 0 };
const FRIDAY = new Date(2027, 2, 12, 9);

test.each([
  [{}, "No open tasks"],
  [{ open: 5, thisWeek: 2 }, "2 this week"],
  [{ open: 5, overdue: 1 }, "5 open"],
  [{ open: 2, overdue: 2 }, ""],
])("a load of %o reads %p", (counts, expectedText) => {
  expect(describeLoad({ ...NO_COUNTS, ...counts })).toBe(expectedText);
});

test.each([
  [{ completed: 2 }, "All done"],
  [{ open: 2, blocked: 1, nextDueDate: "2027-03-13" }, "1 blocked"],
  [{ open: 2, nextDueDate: "2027-03-13" }, "Next due tomorrow"],
  [{ open: 2, overdue: 1, nextDueDate: "2027-03-16" }, "next due Tue"],
  [{ open: 2 }, "2 open"],
])("a session with %o reads %p", (fields, expectedText) => {
  const progress = { ...NO_COUNTS, nextDueDate: null, ...fields };

  expect(describeProgress(progress, FRIDAY)).toBe(expectedText);
});

test("a session with one open task is below 100%", () => {
  expect(getCompletedPercent({ ...NO_COUNTS, open: 1, completed: 999 })).toBe(99);
});
