import { getCalendars, getLocales } from "expo-localization";

export type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Returns a cached formatter: constructing one costs milliseconds on Hermes. */
export function getDateFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify(options);
  const formatter = formatters.get(key) ?? createDateFormatter(options);
  formatters.set(key, formatter);
  return formatter;
}

function createDateFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const { uses24hourClock } = getCalendars()[0];
  const hasClockSetting = options.hour !== undefined && uses24hourClock !== null;
  return new Intl.DateTimeFormat(getLocales()[0].languageTag, {
    // Month grids and date arithmetic are Gregorian, so their labels must be too.
    calendar: "gregory",
    ...options,
    ...(hasClockSetting && { hourCycle: uses24hourClock ? "h23" : "h12" }),
  });
}

/** A formatter keeps the locale, clock format and time zone that it was created with. */
export function clearDateFormatters(): void {
  formatters.clear();
}

/** Returns the device's first day of the week as date-fns counts it: 0 is Sunday. */
export function getFirstDayOfWeek(): WeekdayIndex {
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday === null ? 1 : ((firstWeekday - 1) as WeekdayIndex);
}
