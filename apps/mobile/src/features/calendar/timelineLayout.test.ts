import { buildItem } from "../../../test/factories";
import { setTimeZone } from "../../../test/setTimeZone";
import { listEntries } from "./entries";
import { listVisibleDays } from "./periods";
import { layOutAllDayRow, layOutDay } from "./timelineLayout";

function buildEntries(startAt, endAt, allDay = false) {
  return listEntries([buildItem({ startAt, endAt, allDay })], []);
}

function listHours(entries, localDate) {
  const blocks = layOutDay(entries, new Date(`${localDate}T00:00`), 3);
  return blocks.map(({ start, end }) => [start / 60, end / 60]);
}

test.each([
  ["2027-03-14", "2027-03-14T09:00-04:00", "2027-03-14T10:00-04:00", [9, 10]],
  ["2027-11-07", "2027-11-07T09:00-05:00", "2027-11-07T10:00-05:00", [9, 10]],
  ["2027-03-14", "2027-03-14T01:30-05:00", "2027-03-14T03:30-04:00", [1.5, 3.5]],
  ["2027-11-07", "2027-11-07T01:30-04:00", "2027-11-07T01:15-05:00", [1.5, 2]],
])("in New York on %s, %s to %s is at its wall-clock hours", (date, startAt, endAt, expected) => {
  setTimeZone("America/New_York");

  expect(listHours(buildEntries(startAt, endAt), date)).toEqual([expected]);
});

test("an overnight event is split at midnight", () => {
  const entries = buildEntries("2027-03-12T22:00Z", "2027-03-13T02:00Z");

  expect(listHours(entries, "2027-03-12")).toEqual([[22, 24]]);
  expect(listHours(entries, "2027-03-13")).toEqual([[0, 2]]);
});

test("a short event before midnight gets the minimum height inside its day", () => {
  const entries = buildEntries("2027-03-12T23:55Z", "2027-03-12T23:59Z");

  expect(listHours(entries, "2027-03-12")).toEqual([[23.5, 24]]);
});

test("an event of a day or longer has no timed block", () => {
  const entries = buildEntries("2027-03-12T09:00Z", "2027-03-13T09:00Z");

  expect(listHours(entries, "2027-03-12")).toEqual([]);
});

test.each([
  ["2027-03-09T00:00Z", "2027-03-12T00:00Z", true, [[1, 4]]],
  ["2027-03-01T00:00Z", "2027-04-01T00:00Z", true, [[0, 7]]],
  ["2027-03-07T00:00Z", "2027-03-08T00:00Z", true, []],
  ["2027-03-12T09:00Z", "2027-03-13T09:00Z", false, [[4, 6]]],
  ["2027-03-12T09:00Z", "2027-03-12T10:00Z", false, []],
])("%s to %s (all-day: %s) spans %j of the week of 8 March", (startAt, endAt, allDay, expected) => {
  const days = listVisibleDays({ mode: "week", date: new Date(2027, 2, 8), weekStartsOn: 1 });

  const blocks = layOutAllDayRow(buildEntries(startAt, endAt, allDay), days, 3);

  expect(blocks.map(({ start, end }) => [start, end])).toEqual(expected);
});
