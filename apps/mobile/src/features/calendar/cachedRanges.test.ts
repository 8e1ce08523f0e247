import { buildOccurrenceRow, buildSeries } from "../../../test/eventFactories";
import { splitOccurrenceRows } from "../../client/occurrences";
import { mergeReferences, selectCoveringRanges } from "./cachedRanges";

const SERIES = buildSeries();

function buildRange(firstDate, endDate, occurrenceDates = []) {
  const rows = occurrenceDates.map((date) => buildOccurrenceRow(SERIES, date));
  const [from, to] = [firstDate, endDate].map((date) => new Date(date).toISOString());
  return { from, to, data: splitOccurrenceRows(rows).references };
}

test("where two ranges overlap, only the newer one's occurrences remain", () => {
  const newer = buildRange("2027-03-08", "2027-03-15", ["2027-03-09"]);
  const older = buildRange("2027-03-01", "2027-03-22", ["2027-03-08", "2027-03-15"]);

  const [{ occurrences }] = mergeReferences([newer, older]);

  expect(occurrences.map(({ occurrenceDate }) => occurrenceDate)).toEqual([
    "2027-03-09",
    "2027-03-15",
  ]);
});

test("older ranges are ignored once newer ones cover the days", () => {
  const april = buildRange("2027-04-01", "2027-05-01");
  const march = buildRange("2027-03-01", "2027-04-01");
  const year = buildRange("2027-01-01", "2028-01-01");

  const ranges = selectCoveringRanges([april, march, year], buildRange("2027-03-08", "2027-03-15"));

  expect(ranges).toEqual([march]);
});
