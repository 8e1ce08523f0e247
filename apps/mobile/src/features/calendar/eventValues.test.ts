import { buildSeries } from "../../../test/eventFactories";
import { setTimeZone } from "../../../test/setTimeZone";
import {
  getChanges,
  getDefaultStart,
  getEndError,
  parseEvent,
  serializeEvent,
  setAllDay,
  setEnd,
  setStart,
} from "./eventValues";

function buildSchedule(start, end, allDay = false) {
  return { startAt: new Date(start), endAt: new Date(end), allDay };
}

function buildValues(schedule) {
  return { title: "Review", notes: "", schedule };
}

test("moving the start keeps the duration", () => {
  const schedule = buildSchedule("2027-03-12T09:00", "2027-03-12T10:30");

  const moved = setStart(schedule, new Date("2027-03-15T23:00"));

  expect(moved).toEqual(buildSchedule("2027-03-15T23:00", "2027-03-16T00:30"));
});

test("moving an all-day event across DST keeps its days and its times of day", () => {
  setTimeZone("America/New_York");
  const schedule = buildSchedule("2027-03-01T09:00", "2027-03-03T23:30", true);

  const moved = setStart(schedule, new Date("2027-03-13T00:00"));

  expect(moved).toEqual(buildSchedule("2027-03-13T09:00", "2027-03-15T23:30", true));
});

test("moving the start leaves an invalid end unchanged", () => {
  const schedule = buildSchedule("2027-03-12T09:00", "2027-03-12T08:00");

  const moved = setStart(schedule, new Date("2027-03-12T07:00"));

  expect(moved).toEqual(buildSchedule("2027-03-12T07:00", "2027-03-12T08:00"));
});

test("picking the last day of an all-day event keeps its time of day", () => {
  const schedule = buildSchedule("2027-03-12T09:00", "2027-03-12T10:00", true);

  const { endAt } = setEnd(schedule, new Date("2027-03-14T00:00"));

  expect(endAt).toEqual(new Date("2027-03-14T10:00"));
});

test("an event that ends at midnight becomes one whole day", () => {
  const schedule = setAllDay(buildSchedule("2027-03-12T23:00", "2027-03-13T00:00"), true);

  expect(serializeEvent(buildValues(schedule))).toMatchObject({
    startAt: "2027-03-12T00:00:00.000Z",
    endAt: "2027-03-13T00:00:00.000Z",
  });
});

test.each([
  ["2027-03-12T09:01", false, undefined],
  ["2027-03-12T09:00", false, "The end must be after the start."],
  ["2027-03-12T08:00", false, "The end must be after the start."],
  ["2027-03-12T08:00", true, undefined],
  ["2027-03-11T10:00", true, "The last day can't be before the first."],
])("from 12 March 9:00 to %s (all-day: %s) the error is %s", (end, allDay, expectedError) => {
  expect(getEndError(buildSchedule("2027-03-12T09:00", end, allDay))).toBe(expectedError);
});

test.each(["America/New_York", "America/Santiago", "Pacific/Auckland"])(
  "an all-day event is unchanged by the editor in %s",
  (timeZone) => {
    setTimeZone(timeZone);
    const fields = {
      title: "Review",
      notes: "",
      startAt: "2027-03-14T00:00:00.000Z",
      endAt: "2027-09-06T00:00:00.000Z",
      allDay: true,
    };

    expect(serializeEvent(parseEvent(fields))).toEqual(fields);
  },
);

test("only the changed fields are sent", () => {
  const saved = buildValues(buildSchedule("2027-03-12T09:00", "2027-03-12T10:00"));

  const changes = getChanges(saved, { ...saved, notes: "Room 2" });

  expect(changes).toEqual({ notes: "Room 2", previous: { notes: "" } });
});

test("a new end is sent with the whole schedule", () => {
  const saved = buildValues(buildSchedule("2027-03-12T09:00", "2027-03-12T10:00"));
  const extended = buildValues(buildSchedule("2027-03-12T09:00", "2027-03-12T11:00"));

  const changes = getChanges(saved, extended);

  const unchangedFields = { startAt: "2027-03-12T09:00:00.000Z", allDay: false };
  expect(changes).toEqual({
    ...unchangedFields,
    endAt: "2027-03-12T11:00:00.000Z",
    previous: { ...unchangedFields, endAt: "2027-03-12T10:00:00.000Z" },
  });
});

test.each([
  ["2027-03-12T00:00", "2027-03-12T15:00"],
  ["2027-03-20T00:00", "2027-03-20T09:00"],
])("at 14:20 on 12 March a new event on %s starts at %s", (day, expectedStart) => {
  const start = getDefaultStart(new Date(day), new Date("2027-03-12T14:20"));

  expect(start).toEqual(new Date(expectedStart));
});

test("an unchanged rule and unchanged attendees are not sent", () => {
  const values = parseEvent(buildSeries({ attendeeIds: ["ana"] }));

  expect(getChanges(values, structuredClone(values))).toEqual({});
});
