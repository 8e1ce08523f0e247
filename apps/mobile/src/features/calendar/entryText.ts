import { minutesInHour } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";

import type { CalendarEvent } from "../../api/types";
import {
  formatDate,
  formatLongDate,
  formatShortDate,
  formatTime,
  formatTimeRange,
} from "../../lib/dateFormat";
import { pluralize, preventLineBreaks } from "../../lib/text";
import { getInclusiveEnd, type CalendarEntry } from "./entries";

/** The number of calendar days that `entry` overlaps. */
export function countDays(entry: CalendarEntry): number {
  return differenceInCalendarDays(getInclusiveEnd(entry), entry.start) + 1;
}

/** "45 min", "1 hour" or "1 hr 30 min". */
export function formatDuration(start: Date, end: Date): string {
  const totalMinutes = differenceInMinutes(end, start, { roundingMethod: "ceil" });
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? pluralize(hours, "hour") : `${hours} hr ${minutes} min`;
}

/** "14:00 – 15:00", "All day", "12 Jul – 14 Jul" or "Due 11:00". */
export function formatSchedule(entry: CalendarEntry): string {
  const { start, end, isAllDay } = entry;
  if (entry.kind === "task") return isAllDay ? "Due" : `Due ${formatTime(start)}`;
  if (countDays(entry) === 1) return isAllDay ? "All day" : formatTimeRange(start, end);
  if (isAllDay) return `${formatShortDate(start)} – ${formatShortDate(getInclusiveEnd(entry))}`;
  return [start, end].map((date) => `${formatShortDate(date)}, ${formatTime(date)}`).join(" – ");
}

/** "Monday 12 July, 14:00 – 15:00", "Monday 12 July, all day" or "Monday 12 July – Friday 16 July". */
export function formatFullSchedule(entry: CalendarEntry): string {
  const { start, end, isAllDay } = entry;
  if (countDays(entry) === 1) {
    const time = isAllDay ? "all day" : formatTimeRange(start, end);
    return `${formatLongDate(start)}, ${preventLineBreaks(time)}`;
  }
  if (isAllDay) return `${formatLongDate(start)} – ${formatLongDate(getInclusiveEnd(entry))}`;
  return [start, end].map((date) => `${formatLongDate(date)}, ${formatTime(date)}`).join(" – ");
}

/** "New York" for "America/New_York". */
function formatTimeZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/**
 * "Mon 9:00, New York time": the start in `recurrence.timeZone`, whose weekdays and clock changes
 * the series follows. Undefined if the device shows the same day and time.
 */
export function formatSeriesZoneStart({ startAt, allDay, recurrence }: CalendarEvent) {
  if (!recurrence || allDay) return undefined;
  const options = { weekday: "short", hour: "numeric", minute: "2-digit" } as const;
  const zonedStart = formatDate(startAt, { ...options, timeZone: recurrence.timeZone });
  if (zonedStart === formatDate(startAt, options)) return undefined;
  return `${zonedStart}, ${formatTimeZoneName(recurrence.timeZone)} time`;
}

/** The times of a block on `day`: "14:00 – 15:00", or "From 15:00" or "Until 11:00" across midnight. */
export function formatBlockTime(entry: CalendarEntry, day: Date): string {
  if (entry.start < day) return `Until ${formatTime(entry.end)}`;
  if (countDays(entry) > 1) return `From ${formatTime(entry.start)}`;
  return formatTimeRange(entry.start, entry.end);
}

/** The time column of the entry's agenda row on `day`. */
export function formatAgendaTime(entry: CalendarEntry, day: Date): string {
  if (entry.isAllDay) return entry.kind === "task" ? "Due" : "All day";
  if (isSameDay(entry.start, day)) return formatTime(entry.start);
  return isSameDay(entry.end, day) ? `Until ${formatTime(entry.end)}` : "All day";
}

/** "1 hour" or "Day 2 of 3". Undefined for an all-day event of one day. */
export function formatEventLength(entry: CalendarEntry, day: Date): string | undefined {
  const dayCount = countDays(entry);
  if (dayCount > 1) return `Day ${differenceInCalendarDays(day, entry.start) + 1} of ${dayCount}`;
  return entry.isAllDay ? undefined : formatDuration(entry.start, entry.end);
}
