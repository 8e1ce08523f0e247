import { setTimeZone } from "../../test/setTimeZone";
import { getDayKey, parseApiDate, parseCalendarDate, serializeApiDate } from "./calendarDate";

describe.each(["Europe/Vienna", "America/Los_Angeles", "Pacific/Auckland"])("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test("a calendar date keeps its day", () => {
    expect(parseCalendarDate("2027-03-12T00:00:00Z")).toEqual(new Date(2027, 2, 12));
  });

  test("an all-day value late in the evening is stored as that day's UTC midnight", () => {
    expect(serializeApiDate(new Date(2027, 2, 12, 23, 30), true)).toBe("2027-03-12T00:00:00.000Z");
  });
});

test("an instant falls on the device's day", () => {
  setTimeZone("America/Los_Angeles");

  expect(getDayKey(parseApiDate("2027-03-13T07:30:00Z", false))).toBe("2027-03-12");
});
