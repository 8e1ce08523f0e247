import { buildFeedEntry } from "../../../test/buildFeedEntry";
import { buildReminder } from "../../../test/buildReminder";
import { setTimeZone } from "../../../test/setTimeZone";
import { clearDateFormatters } from "../../lib/deviceLocale";
import { formatEntryPreview } from "./feedEntry";
import { localizeReminder } from "./previewParts";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US" }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

const PARTS = { prefix: "Demo · ", at: "2020-03-02T23:00:00Z", allDay: false, suffix: " · Roof" };

beforeEach(() => {
  setTimeZone("America/New_York");
  clearDateFormatters();
});

test("an event's entry uses the device's locale and clock format", () => {
  const preview = formatEntryPreview(buildFeedEntry({ previewParts: PARTS }));

  expect(preview).toMatch(/^Demo · Mon, Mar 2, 2020 at 6:00\sPM · Roof$/);
});

test("an all-day event keeps its date west of UTC, and has no time", () => {
  const previewParts = { ...PARTS, at: "2020-03-02T00:00:00Z", allDay: true };

  expect(formatEntryPreview(buildFeedEntry({ previewParts }))).toBe(
    "Demo · Mon, Mar 2, 2020 · Roof",
  );
});

test("a reminder names the day relative to the time that it is shown", () => {
  const reminder = buildReminder({ remindAt: "2020-03-01T23:00:00Z", bodyParts: PARTS });

  expect(localizeReminder(reminder).body).toMatch(/^Demo · tomorrow at 6:00\sPM · Roof$/);
});
