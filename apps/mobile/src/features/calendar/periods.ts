import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { differenceInCalendarWeeks } from "date-fns/differenceInCalendarWeeks";
import { getWeeksInMonth } from "date-fns/getWeeksInMonth";
import { max } from "date-fns/max";
import { min } from "date-fns/min";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";

import { serializeCalendarDate } from "../../lib/calendarDate";
import type { WeekdayIndex } from "../../lib/deviceLocale";

export const DAYS_PER_WEEK = 7;
export const INITIAL_AGENDA_DAY_COUNT = 46;
export const MAX_AGENDA_DAY_COUNT = 365;

const INDEX_ORIGIN = new Date(2000, 0, 1);

export type CalendarMode = "agenda" | "month" | "week" | "day";

/** The month, week or day that contains `date`. The period of an agenda is its first day. */
export interface Period {
  mode: CalendarMode;
  date: Date;
  weekStartsOn: WeekdayIndex;
}

/** ISO instants; `to` is exclusive. */
export interface CalendarRange {
  from: string;
  to: string;
}

/** Returns the start of the day `dayCount` days after `day`, also where DST skips midnight. */
export function shiftDay(day: Date, dayCount: number): Date {
  return startOfDay(addDays(day, dayCount));
}

/** Consecutive periods of one `mode` have consecutive indexes. */
export function getPeriodIndex({ mode, date, weekStartsOn }: Period): number {
  if (mode === "month") return differenceInCalendarMonths(date, INDEX_ORIGIN);
  if (mode === "week") return differenceInCalendarWeeks(date, INDEX_ORIGIN, { weekStartsOn });
  return differenceInCalendarDays(date, INDEX_ORIGIN);
}

export function shiftPeriod(period: Period, offset: number): Period {
  const { mode, date } = period;
  if (mode === "month") return { ...period, date: addMonths(date, offset) };
  return { ...period, date: shiftDay(date, mode === "week" ? offset * DAYS_PER_WEEK : offset) };
}

function getVisibleSpan({ mode, date, weekStartsOn }: Period) {
  if (mode === "day" || mode === "agenda") return { firstDay: startOfDay(date), dayCount: 1 };
  if (mode === "week") {
    return { firstDay: startOfWeek(date, { weekStartsOn }), dayCount: DAYS_PER_WEEK };
  }
  return {
    firstDay: startOfWeek(startOfMonth(date), { weekStartsOn }),
    dayCount: getWeeksInMonth(date, { weekStartsOn }) * DAYS_PER_WEEK,
  };
}

/** A month includes the days of adjacent months that complete its weeks. */
export function listVisibleDays(period: Period): Date[] {
  const { firstDay, dayCount } = getVisibleSpan(period);
  return Array.from({ length: dayCount }, (_, index) => shiftDay(firstDay, index));
}

export function getVisibleRange(period: Period): CalendarRange {
  const { firstDay, dayCount } = getVisibleSpan(period);
  return getDayRange(firstDay, dayCount);
}

/** Covers the days both as local instants and as stored calendar dates (UTC midnight). */
export function getDayRange(firstDay: Date, dayCount: number): CalendarRange {
  const endDay = shiftDay(firstDay, dayCount);
  return {
    from: min([firstDay, serializeCalendarDate(firstDay)]).toISOString(),
    to: max([endDay, serializeCalendarDate(endDay)]).toISOString(),
  };
}

/** Whether every instant of `range` is in one of `ranges`. */
export function isRangeCovered(range: CalendarRange, ranges: readonly CalendarRange[]): boolean {
  // ISO instants in UTC sort chronologically as strings.
  const sortedRanges = [...ranges].sort((a, b) => (a.from < b.from ? -1 : 1));
  let coveredUntil = range.from;
  for (const { from, to } of sortedRanges) {
    if (from <= coveredUntil && to > coveredUntil) coveredUntil = to;
  }
  return coveredUntil >= range.to;
}
