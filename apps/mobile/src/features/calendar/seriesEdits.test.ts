import { buildSeries } from "../../../test/eventFactories";
import { parseEvent } from "./eventValues";
import { getSeriesChanges, moveSchedule } from "./seriesEdits";

jest.mock("expo-localization", () => ({
  getCalendars: () => [{ firstWeekday: 2 }],
  getLocales: () => [{ languageTag: "en-GB" }],
}));

test("a rule follows its start to another weekday", () => {
  const tuesday = {
    startAt: new Date("2027-03-02T09:00Z"),
    endAt: new Date("2027-03-02T10:00Z"),
    allDay: false,
  };

  const { recurrence } = moveSchedule(parseEvent(buildSeries()), tuesday);

  expect(recurrence.rule).toBe("FREQ=WEEKLY;BYDAY=TU");
});

test.each([
  ["another day sends the moved rule", "2027-03-02T09:00:00.000Z", "FREQ=WEEKLY;BYDAY=TU"],
  ["another time sends no rule", "2027-03-01T11:00:00.000Z", undefined],
])("moving a series to %s", (_name, startAt, expectedRule) => {
  expect(getSeriesChanges(buildSeries(), { startAt }).recurrence?.rule).toBe(expectedRule);
});

test.each([
  ["the same device day", "2027-03-02T14:00:00.000Z", "FREQ=WEEKLY;BYDAY=TU"],
  ["another device day", "2027-03-01T14:00:00.000Z", undefined],
])("a move to %s counts days in the zone of the series", (_name, startAt, expectedRule) => {
  // Monday 20:00 in New York, and Tuesday on the device.
  const series = buildSeries({
    startAt: "2027-03-02T01:00:00.000Z",
    recurrence: { rule: "FREQ=WEEKLY;BYDAY=MO", timeZone: "America/New_York" },
  });

  expect(getSeriesChanges(series, { startAt }).recurrence?.rule).toBe(expectedRule);
});
