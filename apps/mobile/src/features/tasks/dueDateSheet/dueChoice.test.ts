import { setTimeZone } from "../../../../test/setTimeZone";
import { NO_DUE_DATE } from "../dueDate";
import { applyDueChoice, getShortcutDays } from "./dueChoice";

beforeEach(() => setTimeZone("America/New_York"));

test("postponing a timed task keeps its local time across a clock change", () => {
  const task = { dueAt: "2027-03-13T22:30:00.000Z", dueAllDay: false };

  expect(applyDueChoice(task, { day: new Date(2027, 2, 14, 8) })).toEqual({
    dueAt: "2027-03-14T21:30:00.000Z",
    dueAllDay: false,
  });
});

test.each([NO_DUE_DATE, { dueAt: "2027-03-01T00:00:00.000Z", dueAllDay: true }])(
  "a task due %j gets the local day without a time",
  (task) => {
    expect(applyDueChoice(task, { day: new Date(2027, 2, 14, 23) })).toEqual({
      dueAt: "2027-03-14T00:00:00.000Z",
      dueAllDay: true,
    });
  },
);

test.each([
  ["Monday", 8, 15],
  ["Saturday", 13, 15],
  ["Sunday", 14, 22],
])("on %s the %ith, next week is Monday the %ith", (_weekday, dayOfMonth, expectedDayOfMonth) => {
  const { nextWeek } = getShortcutDays(new Date(2027, 2, dayOfMonth, 12));

  expect(nextWeek.getDate()).toBe(expectedDayOfMonth);
});
