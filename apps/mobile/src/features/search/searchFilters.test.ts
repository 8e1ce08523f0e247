import { setTimeZone } from "../../../test/setTimeZone";
import { applyFilterChanges, toSearchParameters } from "./searchFilters";

test("a date range covers whole local days, also one of 23 hours", () => {
  setTimeZone("America/New_York");
  const day = new Date(2027, 2, 14, 15);

  const parameters = toSearchParameters("plan", { dateRange: { firstDay: day, lastDay: day } });

  expect(parameters).toMatchObject({
    createdFrom: "2027-03-14T05:00:00.000Z",
    createdTo: "2027-03-15T04:00:00.000Z",
  });
});

test.each([
  ["messages", { kind: "messages" }],
  ["tasks", { kind: "tasks", status: "blocked" }],
  [undefined, { status: "blocked" }],
])("choosing the kind %s with a task status gives %j", (kind, expected) => {
  expect(applyFilterChanges({ status: "blocked" }, { kind })).toEqual(expected);
});
