import { buildItem, buildTask } from "../../../test/factories";
import { setTimeZone } from "../../../test/setTimeZone";
import { getDayKey, parseApiDate, serializeApiDate } from "../../lib/calendarDate";
import { filterByDay, listEntries } from "./entries";
import { createEventValues, serializeEvent } from "./eventValues";
import { listVisibleDays } from "./periods";

function listOccupiedDays({ events = [], tasks = [] }) {
  const entries = listEntries(events, tasks);
  return listVisibleDays({ mode: "month", date: entries[0].start, weekStartsOn: 1 })
    .filter((day) => filterByDay(entries, day).length > 0)
    .map(getDayKey);
}

/** As the Event Editor saves it in the current time zone. */
function buildAllDayEvent(localDate) {
  const values = createEventValues(new Date(`${localDate}T09:00`));
  return buildItem(serializeEvent({ ...values, allDay: true }));
}

test.each(["2027-03-14", "2027-11-07"])(
  "in New York an all-day event on the DST day %s fills one cell",
  (date) => {
    setTimeZone("America/New_York");

    expect(listOccupiedDays({ events: [buildAllDayEvent(date)] })).toEqual([date]);
  },
);

test.each(["America/Los_Angeles", "Pacific/Auckland"])(
  "an all-day event on 12 March, created in Vienna, is on the 12th in %s",
  (timeZone) => {
    setTimeZone("Europe/Vienna");
    const event = buildAllDayEvent("2027-03-12");

    setTimeZone(timeZone);

    expect(listOccupiedDays({ events: [event] })).toEqual(["2027-03-12"]);
  },
);

test("in Los Angeles a task due at 23:30 is on that day, also after saving again", () => {
  setTimeZone("America/Los_Angeles");
  const task = buildTask({ dueAt: "2027-03-13T07:30:00.000Z" });
  const resaved = buildTask({ dueAt: serializeApiDate(parseApiDate(task.dueAt, false), false) });

  expect(listOccupiedDays({ tasks: [task, resaved] })).toEqual(["2027-03-12"]);
});

test.each(["America/Los_Angeles", "Pacific/Kiritimati"])(
  "a date-only task keeps its day in %s",
  (timeZone) => {
    setTimeZone(timeZone);
    const task = buildTask({ dueAt: "2027-03-12T00:00:00.000Z", dueAllDay: true });

    expect(listOccupiedDays({ tasks: [task] })).toEqual(["2027-03-12"]);
  },
);

test.each([
  ["2027-03-13T00:00Z", ["2027-03-12"]],
  ["2027-03-13T00:01Z", ["2027-03-12", "2027-03-13"]],
  ["2027-03-14T09:00Z", ["2027-03-12", "2027-03-13", "2027-03-14"]],
])("an evening event that ends at %s is on %j", (endAt, expectedDays) => {
  const event = buildItem({ startAt: "2027-03-12T22:00Z", endAt, allDay: false });

  expect(listOccupiedDays({ events: [event] })).toEqual(expectedDays);
});

test("entries are sorted with all-day ones first, then by start", () => {
  const tasks = [
    buildTask({ title: "Late", dueAt: "2027-03-12T15:00Z" }),
    buildTask({ title: "Early", dueAt: "2027-03-11T08:00Z" }),
    buildTask({ title: "Date-only", dueAt: "2027-03-12T00:00Z", dueAllDay: true }),
  ];

  expect(listEntries([], tasks).map(({ title }) => title)).toEqual(["Date-only", "Early", "Late"]);
});

test("a task without a due date has no entry", () => {
  expect(listEntries([], [buildTask({ dueAt: null })])).toEqual([]);
});
