import { buildItem } from "../../../test/factories";
import { createEventEntry } from "./entries";
import { formatBlockTime, formatSeriesZoneStart } from "./entryText";

test.each([
  [19, "From 15:00"],
  [21, "Until 11:00"],
])("on day %d, an event of three days is labelled with its time", (dayOfMonth, expected) => {
  const entry = createEventEntry(
    buildItem({ startAt: "2027-03-19T15:00Z", endAt: "2027-03-21T11:00Z", allDay: false }),
  );

  expect(formatBlockTime(entry, new Date(2027, 2, dayOfMonth))).toBe(expected);
});

function buildWeeklyEvent(timeZone, allDay = false) {
  const recurrence = { rule: "FREQ=WEEKLY;BYDAY=MO", timeZone };
  return buildItem({ startAt: "2027-03-16T00:00Z", allDay, recurrence });
}

test("a series from another time zone states its day and time there", () => {
  expect(formatSeriesZoneStart(buildWeeklyEvent("America/New_York"))).toBe(
    "Mon 20:00, New York time",
  );
});

test("a series with the device's UTC offset names no time zone", () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  expect(formatSeriesZoneStart(buildWeeklyEvent(timeZone))).toBeUndefined();
});

test("an all-day series names no time zone", () => {
  expect(formatSeriesZoneStart(buildWeeklyEvent("America/New_York", true))).toBeUndefined();
});
