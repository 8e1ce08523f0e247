import { minutesInDay, minutesInHour } from "date-fns/constants";
import { isSameDay } from "date-fns/isSameDay";

import { filterByDay, type CalendarEntry } from "./entries";
import { layOutIntervals, type Block } from "./overlapLayout";
import { shiftDay } from "./periods";

/** An entry is drawn this long, so that its title fits, unless the next entry starts sooner. */
const PREFERRED_BLOCK_MINUTES = 30;
/** The shortest block that holds a line of small text. */
const MIN_BLOCK_MINUTES = 15;

export type EntryBlock = Block<CalendarEntry>;

/** Wall-clock minutes, not elapsed ones: 9:00 is on the 9:00 line on a DST day too. */
export function getMinuteOfDay(date: Date): number {
  return date.getHours() * minutesInHour + date.getMinutes();
}

/** A timed event of several days fills only the days between its first and its last. */
function isFillingDay({ isAllDay, start, end }: CalendarEntry, day: Date): boolean {
  return isAllDay || (start <= day && end >= shiftDay(day, 1));
}

/** Lays out the entries that start or end during `day`. A block's `start` and `end` are minutes of the day. */
export function layOutDay(
  entries: readonly CalendarEntry[],
  day: Date,
  maxLaneCount: number,
): EntryBlock[] {
  const intervals = filterByDay(entries, day)
    .filter((entry) => !isFillingDay(entry, day))
    .map((entry) => {
      const startMinute = isSameDay(entry.start, day) ? getMinuteOfDay(entry.start) : 0;
      const endMinute = isSameDay(entry.end, day) ? getMinuteOfDay(entry.end) : minutesInDay;
      const start = Math.min(startMinute, minutesInDay - MIN_BLOCK_MINUTES);
      return { item: entry, start, end: Math.max(endMinute, start + MIN_BLOCK_MINUTES) };
    });
  const laterStarts = [...intervals.map(({ start }) => start), minutesInDay];
  const extendedIntervals = intervals.map(({ item, start, end }) => {
    const nextStart = Math.min(...laterStarts.filter((minute) => minute >= end));
    return {
      item,
      start,
      end: Math.max(end, Math.min(start + PREFERRED_BLOCK_MINUTES, nextStart)),
    };
  });
  return layOutIntervals(extendedIntervals, maxLaneCount);
}

/** One block per day for `hiddenBlocks`, except that an entry which is alone on adjacent days spans them. */
function layOutLastLane(hiddenBlocks: EntryBlock[], dayCount: number, lane: number): EntryBlock[] {
  const blocks: EntryBlock[] = [];
  for (let index = 0; index < dayCount; index += 1) {
    const [first, ...others] = hiddenBlocks
      .filter(({ start, end }) => start <= index && index < end)
      .flatMap(({ items }) => items);
    if (!first) continue;
    const previous = blocks.at(-1);
    if (others.length === 0 && previous?.items.length === 1 && previous.items[0] === first) {
      previous.end = index + 1;
    } else {
      blocks.push({
        items: [first, ...others],
        start: index,
        end: index + 1,
        lane,
        laneSpan: 1,
        laneCount: lane + 1,
      });
    }
  }
  return blocks;
}

/**
 * Lays out the entries that fill whole days. A block's `start` and `end` are indexes into `days`.
 * The last lane counts, for each day, the entries that do not fit.
 */
export function layOutAllDayRow(
  entries: readonly CalendarEntry[],
  days: readonly Date[],
  maxLaneCount: number,
): EntryBlock[] {
  const entriesByDay = days.map(
    (day) => new Set(filterByDay(entries, day).filter((entry) => isFillingDay(entry, day))),
  );
  const intervals = [...new Set(entriesByDay.flatMap((dayEntries) => [...dayEntries]))].map(
    (entry) => {
      const isOnDay = entriesByDay.map((dayEntries) => dayEntries.has(entry));
      return { item: entry, start: isOnDay.indexOf(true), end: isOnDay.lastIndexOf(true) + 1 };
    },
  );
  const lastLane = maxLaneCount - 1;
  const blocks = layOutIntervals(intervals, Infinity);
  const hiddenBlocks = blocks.filter(({ lane }) => lane >= lastLane);
  return [
    ...blocks.filter(({ lane }) => lane < lastLane),
    ...layOutLastLane(hiddenBlocks, days.length, lastLane),
  ];
}

/** The minutes between `block` and the nearest blocks above and below it. */
export function getFreeMinutes(block: EntryBlock, blocks: readonly EntryBlock[]) {
  const gapsBefore = blocks.map(({ end }) => block.start - end).filter((gap) => gap >= 0);
  const gapsAfter = blocks.map(({ start }) => start - block.end).filter((gap) => gap >= 0);
  return { before: Math.min(...gapsBefore), after: Math.min(...gapsAfter) };
}

export function countLanes(blocks: readonly { lane: number }[]): number {
  return Math.max(0, ...blocks.map(({ lane }) => lane + 1));
}
