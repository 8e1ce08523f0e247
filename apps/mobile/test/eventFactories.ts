import { buildItem } from "./factories";

export function buildEvent(fields = {}) {
  return buildItem({
    title: "Review",
    notes: "",
    location: "",
    attendeeIds: [],
    reminderMinutes: null,
    recurrence: null,
    seriesId: null,
    mergedOverrideId: null,
    occurrenceDate: null,
    startAt: "2027-03-12T09:00:00.000Z",
    endAt: "2027-03-12T10:00:00.000Z",
    allDay: false,
    ...fields,
  });
}

/** Every Monday at 9:00 UTC from 1 March 2027. */
export function buildSeries(fields = {}) {
  return buildEvent({
    title: "Stand-up",
    recurrence: { rule: "FREQ=WEEKLY;BYDAY=MO", timeZone: "UTC" },
    startAt: "2027-03-01T09:00:00.000Z",
    endAt: "2027-03-01T10:00:00.000Z",
    ...fields,
  });
}

/** The row of a range list for the occurrence of `series` on `occurrenceDate`. */
export function buildOccurrenceRow(series, occurrenceDate) {
  return {
    ...series,
    occurrenceDate,
    startAt: occurrenceDate + series.startAt.slice(10),
    endAt: occurrenceDate + series.endAt.slice(10),
    firstStartAt: series.startAt,
    firstEndAt: series.endAt,
  };
}
