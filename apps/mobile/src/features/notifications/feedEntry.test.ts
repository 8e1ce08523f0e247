import { buildFeedEntry } from "../../../test/buildFeedEntry";
import { setTimeZone } from "../../../test/setTimeZone";
import { buildFeedRows, formatEntryPreview, getEntryDestination } from "./feedEntry";

jest.mock("expo-localization", () => ({}));

test.each([
  ["UTC", ["2027-03-13", "late", "2027-03-12", "early"]],
  ["America/Los_Angeles", ["2027-03-12", "late", "early"]],
])("entries are grouped by the day in %s", (timeZone, expectedKeys) => {
  setTimeZone(timeZone);
  const entries = [
    buildFeedEntry({ id: "late", createdAt: "2027-03-13T01:00:00.000Z" }),
    buildFeedEntry({ id: "early", createdAt: "2027-03-12T20:00:00.000Z" }),
  ];

  expect(buildFeedRows(entries).map((row) => row.key)).toEqual(expectedKeys);
});

test.each([
  [{ refKind: null, refId: null }, undefined],
  [{ refKind: "poll", refId: "item" }, undefined],
  [
    { refKind: "task", refId: "item" },
    { kind: "task", id: "item" },
  ],
  [
    { refKind: "access_request", refId: "item" },
    { kind: "request", id: "item" },
  ],
])("an entry with %j leads to the item %j", (fields, expectedItem) => {
  expect(getEntryDestination(buildFeedEntry(fields)).item).toEqual(expectedItem);
});

test("an assignment of several tasks leads to the session's tasks", () => {
  const entry = buildFeedEntry({ kind: "assigned", refKind: "task", isSummary: true });

  expect(getEntryDestination(entry)).toEqual({ sessionId: entry.sessionId, view: "tasks" });
});

test.each([
  ["message", "Ship it today"],
  ["task", "Ship it **today**"],
])("the preview of a %s reads %s", (refKind, expected) => {
  const entry = buildFeedEntry({ refKind, preview: "Ship it **today**" });

  expect(formatEntryPreview(entry)).toBe(expected);
});
