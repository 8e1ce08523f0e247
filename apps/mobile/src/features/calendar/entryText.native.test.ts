import { buildItem } from "../../../test/factories";
import { createEventEntry } from "./entries";
import { formatBlockTime } from "./entryText";

test.each([
  [19, "From 15:00"],
  [21, "Until 11:00"],
])("on day %d, an event of three days is labelled with its time", (dayOfMonth, expected) => {
  const entry = createEventEntry(
    buildItem({ startAt: "2027-03-19T15:00Z", endAt: "2027-03-21T11:00Z", allDay: false }),
  );

  expect(formatBlockTime(entry, new Date(2027, 2, dayOfMonth))).toBe(expected);
});
