import { findCallUrl, formatShortLocation } from "./eventLinks";

test.each([
  ["https://acme.zoom.us/j/1?pwd=a", "", "https://acme.zoom.us/j/1?pwd=a"],
  ["Room 2, or meet.google.com/abc-def", "", "https://meet.google.com/abc-def"],
  ["Studio", "Read docs.example.com/a, then meet.example.com/b", "https://meet.example.com/b"],
  ["https://maps.example.com/studio", "", undefined],
  ["https://zoom.us@example.com/j/1", "", undefined],
  ["https://notzoom.us/j/1", "", undefined],
])("the call of location %j and notes %j is %j", (location, notes, expectedUrl) => {
  expect(findCallUrl({ location, notes })).toBe(expectedUrl);
});

test("a short location has only the host of its link", () => {
  expect(formatShortLocation("Room 2 or https://meet.example.com/a?b=c")).toBe(
    "Room 2 or meet.example.com",
  );
});
