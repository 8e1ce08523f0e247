import { buildItem, buildTask } from "../../../test/factories";
import { setTimeZone } from "../../../test/setTimeZone";
import { listEntries } from "./entries";
import { listVisibleDays } from "./periods";
import { getFreeMinutes, layOutAllDayRow, layOutDay } from "./timelineLayout";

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

  expect(listHours(entries, "2027-03-12")).toEqual([[23.75, 24]]);
});

test.each([
  ["2027-03-19", [[15, 24]]],
  ["2027-03-20", []],
  ["2027-03-21", [[0, 11]]],
])("on %s, an event from the 19th 15:00 to the 21st 11:00 has the hours %j", (date, expected) => {
  const entries = buildEntries("2027-03-19T15:00Z", "2027-03-21T11:00Z");

  expect(listHours(entries, date)).toEqual(expected);
});

describe("back-to-back events of 15 minutes", () => {
  function layOutShortEvents() {
    const events = [0, 15, 30].map((minute) =>
      buildItem({
        startAt: new Date(2027, 2, 12, 9, minute).toISOString(),
        endAt: new Date(2027, 2, 12, 9, minute + 15).toISOString(),
        allDay: false,
      }),
    );
    return layOutDay(listEntries(events, []), new Date(2027, 2, 12), 3);
  }

  test("are stacked in one lane", () => {
    expect(layOutShortEvents()).toMatchObject([
      { start: 540, end: 555, laneCount: 1 },
      { start: 555, end: 570, laneCount: 1 },
      { start: 570, end: 600, laneCount: 1 },
    ]);
  });

  test("leave no room to enlarge the middle one's touch target", () => {
    const blocks = layOutShortEvents();

    expect(getFreeMinutes(blocks[1], blocks)).toEqual({ before: 0, after: 0 });
  });
});

test("entries that do not fit under long events are counted on their own day", () => {
  const days = listVisibleDays({ mode: "week", date: new Date(2027, 2, 8), weekStartsOn: 1 });
  const events = [1, 2, 3].map(() =>
    buildItem({ startAt: "2027-03-08T00:00Z", endAt: "2027-03-12T00:00Z", allDay: true }),
  );
  const tasks = [1, 2, 3, 4, 5].map(() =>
    buildTask({ dueAt: "2027-03-09T00:00Z", dueAllDay: true }),
  );

  const blocks = layOutAllDayRow(listEntries(events, tasks), days, 3);

  const lastLane = blocks.filter(({ lane }) => lane === 2);
  expect(lastLane.map(({ start, end, items }) => [start, end, items.length])).toEqual([
    [0, 1, 1],
    [1, 2, 6],
    [2, 4, 1],
  ]);
});

test.each([
  ["2027-03-09T00:00Z", "2027-03-12T00:00Z", true, [[1, 4]]],
  ["2027-03-01T00:00Z", "2027-04-01T00:00Z", true, [[0, 7]]],
  ["2027-03-07T00:00Z", "2027-03-08T00:00Z", true, []],
  ["2027-03-12T09:00Z", "2027-03-13T09:00Z", false, []],
  ["2027-03-09T15:00Z", "2027-03-12T11:00Z", false, [[2, 4]]],
  ["2027-03-12T09:00Z", "2027-03-12T10:00Z", false, []],
])("%s to %s (all-day: %s) spans %j of the week of 8 March", (startAt, endAt, allDay, expected) => {
  const days = listVisibleDays({ mode: "week", date: new Date(2027, 2, 8), weekStartsOn: 1 });

  const blocks = layOutAllDayRow(buildEntries(startAt, endAt, allDay), days, 3);

  expect(blocks.map(({ start, end }) => [start, end])).toEqual(expected);
});
