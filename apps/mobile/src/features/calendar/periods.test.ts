import { setTimeZone } from "../../../test/setTimeZone";
import { getDayKey } from "../../lib/calendarDate";
import {
  getPeriodIndex,
  getVisibleRange,
  isRangeCovered,
  listVisibleDays,
  shiftPeriod,
} from "./periods";

function buildPeriod(mode, localDate, weekStartsOn = 1) {
  return { mode, date: new Date(`${localDate}T00:00`), weekStartsOn };
}

test.each([
  ["month", "2027-07-12", 1, "2027-06-28", 35],
  ["month", "2027-07-12", 0, "2027-06-27", 35],
  ["month", "2027-07-12", 6, "2027-06-26", 42],
  ["month", "2027-02-10", 1, "2027-02-01", 28],
  ["week", "2027-07-11", 1, "2027-07-05", 7],
  ["week", "2027-07-11", 0, "2027-07-11", 7],
  ["day", "2027-07-11", 1, "2027-07-11", 1],
])("the %s of %s with first weekday %i starts on %s", (mode, date, weekStartsOn, first, count) => {
  const days = listVisibleDays(buildPeriod(mode, date, weekStartsOn));

  expect([getDayKey(days[0]), days.length]).toEqual([first, count]);
});

test("days after a DST change at midnight start at midnight", () => {
  setTimeZone("America/Santiago");

  const days = listVisibleDays(buildPeriod("week", "2027-09-07", 0));

  expect(days.map((day) => day.getHours())).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

test("the month after 31 January is February", () => {
  expect(getDayKey(shiftPeriod(buildPeriod("month", "2027-01-31"), 1).date)).toBe("2027-02-28");
});

test.each(["month", "week", "day"])("the next %s has the next index across DST", (mode) => {
  setTimeZone("America/New_York");
  const period = buildPeriod(mode, "2027-03-14");

  expect(getPeriodIndex(shiftPeriod(period, 1))).toBe(getPeriodIndex(period) + 1);
});

test.each([
  ["America/Los_Angeles", "2027-03-12T00:00:00.000Z", "2027-03-13T08:00:00.000Z"],
  ["Pacific/Auckland", "2027-03-11T11:00:00.000Z", "2027-03-13T00:00:00.000Z"],
])("in %s the range of a day covers its instants and its calendar date", (timeZone, from, to) => {
  setTimeZone(timeZone);

  expect(getVisibleRange(buildPeriod("day", "2027-03-12"))).toEqual({ from, to });
});

test.each([
  [[["01", "31"]], true],
  [
    [
      ["10", "20"],
      ["01", "10"],
    ],
    true,
  ],
  [
    [
      ["01", "10"],
      ["11", "20"],
    ],
    false,
  ],
  [[["09", "20"]], false],
  [[], false],
])("the days %j of March cover the 8th to the 15th: %s", (dayPairs, expected) => {
  const toRange = ([from, to]) => ({
    from: `2027-03-${from}T00:00:00.000Z`,
    to: `2027-03-${to}T00:00:00.000Z`,
  });

  expect(isRangeCovered(toRange(["08", "15"]), dayPairs.map(toRange))).toBe(expected);
});
