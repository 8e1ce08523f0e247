import { millisecondsInDay, minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";

import { filterByDay, getInclusiveEnd, type CalendarEntry } from "./entries";
import { layOutIntervals, type Block } from "./overlapLayout";

/** The minimum rendered duration of an entry, so that its title fits. */
const MIN_BLOCK_MINUTES = 30;

export type EntryBlock = Block<CalendarEntry>;

/** Wall-clock minutes, not elapsed ones: 9:00 is on the 9:00 line on a DST day too. */
export function getMinuteOfDay(date: Date): number {
  return date.getHours() * minutesInHour + date.getMinutes();
}

function isInAllDayRow({ isAllDay, start, end }: CalendarEntry): boolean {
  return isAllDay || end.getTime() - start.getTime() >= millisecondsInDay;
}

/** Lays out the timed entries of `day`. A block's `start` and `end` are minutes of the day. */
export function layOutDay(
  entries: readonly CalendarEntry[],
  day: Date,
  maxLaneCount: number,
): EntryBlock[] {
  const timedEntries = filterByDay(entries, day).filter((entry) => !isInAllDayRow(entry));
  const intervals = timedEntries.map((entry) => {
    const startMinute = isSameDay(entry.start, day) ? getMinuteOfDay(entry.start) : 0;
    const endMinute = isSameDay(entry.end, day) ? getMinuteOfDay(entry.end) : minutesInDay;
    const start = Math.min(startMinute, minutesInDay - MIN_BLOCK_MINUTES);
    return { item: entry, start, end: Math.max(endMinute, start + MIN_BLOCK_MINUTES) };
  });
  return layOutIntervals(intervals, maxLaneCount);
}

/** Lays out entries of a day or longer. A block's `start` and `end` are indexes into `days`. */
export function layOutAllDayRow(
  entries: readonly CalendarEntry[],
  days: readonly Date[],
  maxLaneCount: number,
): EntryBlock[] {
  const [firstDay] = days;
  if (!firstDay) return [];
  const intervals = entries.filter(isInAllDayRow).map((entry) => ({
    item: entry,
    start: Math.max(0, differenceInCalendarDays(entry.start, firstDay)),
    end: Math.min(days.length, differenceInCalendarDays(getInclusiveEnd(entry), firstDay) + 1),
  }));
  return layOutIntervals(
    intervals.filter(({ start, end }) => start < end),
    maxLaneCount,
  );
}
