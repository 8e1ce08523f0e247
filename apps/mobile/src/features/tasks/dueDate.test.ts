import { setTimeZone } from "../../../test/setTimeZone";
import { getDayKey } from "../../lib/calendarDate";
import { getDueDate, isOverdue } from "./dueDate";

const ZONES = ["Europe/Vienna", "America/New_York", "America/Los_Angeles", "Pacific/Auckland"];
const DATE_ONLY_TASK = { dueAt: "2027-03-12T00:00:00.000Z", dueAllDay: true, status: "wip" };

test.each(ZONES)("a date-only task is due on the 12th in %s", (zone) => {
  setTimeZone(zone);

  expect(getDayKey(getDueDate(DATE_ONLY_TASK))).toBe("2027-03-12");
});

test.each(ZONES)("a date-only task is overdue from the next local midnight in %s", (zone) => {
  setTimeZone(zone);

  expect(isOverdue(DATE_ONLY_TASK, new Date(2027, 2, 12, 23, 59))).toBe(false);
  expect(isOverdue(DATE_ONLY_TASK, new Date(2027, 2, 13))).toBe(true);
});

test.each([
  { status: "wip", dueAt: "2027-03-12T10:59:00Z", expected: true },
  { status: "wip", dueAt: "2027-03-12T11:01:00Z", expected: false },
  { status: "completed", dueAt: "2027-03-12T10:59:00Z", expected: false },
  { status: "wip", dueAt: null, expected: false },
])("at 11:00, a $status task due $dueAt is overdue: $expected", ({ status, dueAt, expected }) => {
  const now = new Date("2027-03-12T11:00:00Z");

  expect(isOverdue({ status, dueAt, dueAllDay: false }, now)).toBe(expected);
});
