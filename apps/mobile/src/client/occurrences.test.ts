import { buildEvent, buildOccurrenceRow, buildSeries } from "../../test/eventFactories";
import { getOccurrenceTarget, listOccurrences, splitOccurrenceRows } from "./occurrences";

const SERIES = buildSeries();
const ROWS = ["2027-03-08", "2027-03-15"].map((date) => buildOccurrenceRow(SERIES, date));
const EDITED = buildEvent({ seriesId: SERIES.id, occurrenceDate: "2027-03-08" });
const { references: REFERENCES } = splitOccurrenceRows(ROWS);

test("the rows of a series are stored as the series, once", () => {
  expect(splitOccurrenceRows(ROWS).events).toEqual([SERIES]);
});

test("each occurrence has its own times and the current fields of its series", () => {
  const occurrences = listOccurrences([{ ...SERIES, title: "Renamed" }], REFERENCES);

  expect(occurrences).toMatchObject([
    { title: "Renamed", startAt: "2027-03-08T09:00:00.000Z" },
    { title: "Renamed", startAt: "2027-03-15T09:00:00.000Z" },
  ]);
});

test("an occurrence that was edited after its range loaded is listed once", () => {
  const occurrences = listOccurrences([SERIES, EDITED], REFERENCES);

  expect(occurrences.filter(({ occurrenceDate }) => occurrenceDate === "2027-03-08")).toEqual([
    EDITED,
  ]);
});

test("a series without occurrences in the range is not listed", () => {
  expect(listOccurrences([SERIES], [])).toEqual([]);
});

test.each([
  ["a single event", buildEvent(), undefined],
  ["an occurrence", ROWS[0], "2027-03-08"],
  ["an edited occurrence", EDITED, undefined],
])("the target of %s has the date that a request needs", (_name, event, expectedDate) => {
  expect(getOccurrenceTarget(event).occurrenceDate).toBe(expectedDate);
});
