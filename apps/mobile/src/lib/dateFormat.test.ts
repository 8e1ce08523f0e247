import { getCalendars, getLocales } from "expo-localization";

import {
  formatCompactAge,
  formatDayLabel,
  formatListTimestamp,
  formatRelativeTime,
  formatTime,
} from "./dateFormat";
import { clearDateFormatters, getFirstDayOfWeek } from "./deviceLocale";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const NOW = new Date("2027-07-12T15:00:00Z");

function setDeviceSettings({ languageTag = "en-US", uses24hourClock = true, firstWeekday = 1 }) {
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ uses24hourClock, firstWeekday }]);
  clearDateFormatters();
}

beforeEach(() => setDeviceSettings({}));

test.each([
  ["en-US", true, /^00:05$/],
  ["en-GB", false, /^12:05\sam$/],
])("the time in %s follows a 24-hour setting of %s", (languageTag, uses24hourClock, expected) => {
  setDeviceSettings({ languageTag, uses24hourClock });

  expect(formatTime("2027-07-12T00:05:00Z")).toMatch(expected);
});

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
])("the device's first weekday %d is index %d", (firstWeekday, expected) => {
  setDeviceSettings({ firstWeekday });

  expect(getFirstDayOfWeek()).toBe(expected);
});

test.each([
  ["2027-07-12T10:38:00Z", "10:38"],
  ["2027-07-11T23:59:00Z", "Yesterday"],
  ["2027-07-06T12:00:00Z", "Tue"],
  ["2027-07-05T12:00:00Z", "Jul 5"],
  ["2026-12-31T12:00:00Z", "Dec 31, 2026"],
])("the list timestamp of %s is %s", (date, expected) => {
  expect(formatListTimestamp(date, NOW)).toBe(expected);
});

test.each([
  ["2027-07-12T00:00:00Z", "Today"],
  ["2027-07-13T00:00:00Z", "Tomorrow"],
  ["2027-07-09T12:00:00Z", "Friday, July 9"],
])("the day label of %s is %s", (date, expected) => {
  expect(formatDayLabel(date, NOW)).toBe(expected);
});

test.each([
  ["2027-07-12T15:10:00Z", "Just now"],
  ["2027-07-12T14:59:00Z", "1 minute ago"],
  ["2027-07-12T11:30:00Z", "3 hours ago"],
  ["2027-07-11T09:00:00Z", "Yesterday"],
])("the relative time of %s is %s", (date, expected) => {
  expect(formatRelativeTime(date, NOW)).toBe(expected);
});

test.each([
  ["2027-07-12T14:57:00Z", "3m"],
  ["2027-07-12T13:00:00Z", "2h"],
  ["2027-07-11T16:20:00Z", "16:20"],
])("the compact age of %s is %s", (date, expected) => {
  expect(formatCompactAge(date, NOW)).toBe(expected);
});
