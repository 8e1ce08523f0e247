import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";

import { getDateFormatter } from "./deviceLocale";
import { pluralize } from "./text";

/** A Date, or an instant as an ISO string. Parse calendar dates with `parseCalendarDate` first. */
type DateInput = Date | string;

const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

export function formatDate(date: DateInput, options: Intl.DateTimeFormatOptions): string {
  return getDateFormatter(options).format(new Date(date));
}

/** Adds the year to `options` when it differs from that of `now`. */
function formatDay(date: DateInput, now: Date, options: Intl.DateTimeFormatOptions): string {
  const isSameYear = new Date(date).getFullYear() === now.getFullYear();
  return formatDate(date, { ...options, day: "numeric", year: isSameYear ? undefined : "numeric" });
}

function getAdjacentDayName(date: DateInput, now: Date): string | undefined {
  return ADJACENT_DAY_NAMES[differenceInCalendarDays(date, now)];
}

/** "14:05" or "2:05 PM". */
export function formatTime(date: DateInput): string {
  return formatDate(date, { hour: "numeric", minute: "2-digit" });
}

/** "14:00 – 15:00". */
export function formatTimeRange(start: DateInput, end: DateInput): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** "12 Jul". */
export function formatShortDate(date: DateInput, now = new Date()): string {
  return formatDay(date, now, { month: "short" });
}

/** "Monday 12 July". */
export function formatLongDate(date: DateInput, now = new Date()): string {
  return formatDay(date, now, { weekday: "long", month: "long" });
}

/** "July 2027". */
export function formatMonth(date: DateInput): string {
  return formatDate(date, { month: "long", year: "numeric" });
}

/** "Today", "Yesterday", "Tomorrow" or "Monday 12 July". */
export function formatDayLabel(date: DateInput, now = new Date()): string {
  return getAdjacentDayName(date, now) ?? formatLongDate(date, now);
}

/** "Today", "Yesterday", "Tomorrow" or "Mon 12 Jul". */
export function formatShortDayLabel(date: DateInput, now = new Date()): string {
  return (
    getAdjacentDayName(date, now) ?? formatDay(date, now, { weekday: "short", month: "short" })
  );
}

/** "Today", "Yesterday", "Tomorrow", "Fri" within the coming week, and "12 Jul". */
export function formatCompactDay(date: DateInput, now = new Date()): string {
  const dayCount = differenceInCalendarDays(date, now);
  if (dayCount > 1 && dayCount < 7) return formatDate(date, { weekday: "short" });
  return getAdjacentDayName(date, now) ?? formatShortDate(date, now);
}

/** "Today, 11:00" or "Mon 12 Jul, 11:00". */
export function formatDateTime(date: DateInput, now = new Date()): string {
  return `${formatShortDayLabel(date, now)}, ${formatTime(date)}`;
}

/** For use in a sentence: "today", "yesterday", "tomorrow" or "Mon 12 Jul". */
export function formatInlineDay(date: DateInput, now = new Date()): string {
  return getAdjacentDayName(date, now)?.toLowerCase() ?? formatShortDayLabel(date, now);
}

/** "9:38" today, then "Yesterday", "Mon" within a week, and "2 Jul". */
export function formatListTimestamp(date: DateInput, now = new Date()): string {
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays <= 0) return formatTime(date);
  if (ageDays === 1) return "Yesterday";
  return ageDays < 7 ? formatDate(date, { weekday: "short" }) : formatShortDate(date, now);
}

/** For use in a sentence: "9:38" today, then "yesterday", "Friday" within a week, and "2 Jul". */
export function formatPastTime(date: DateInput, now = new Date()): string {
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays === 1) return "yesterday";
  const isThisWeek = ageDays > 1 && ageDays < 7;
  return isThisWeek ? formatDate(date, { weekday: "long" }) : formatListTimestamp(date, now);
}

/** "Just now", "10 minutes ago", "3 hours ago", then the day. Hermes has no RelativeTimeFormat. */
export function formatRelativeTime(date: DateInput, now = new Date()): string {
  const ageMinutes = differenceInMinutes(now, date);
  if (ageMinutes < 1) return "Just now";
  if (ageMinutes < 60) return `${pluralize(ageMinutes, "minute")} ago`;
  if (ageMinutes < 24 * 60) return `${pluralize(Math.floor(ageMinutes / 60), "hour")} ago`;
  return formatShortDayLabel(date, now);
}

/** "Now", "3m" or "2h" today, and the time on earlier days. For rows under a day heading. */
export function formatCompactAge(date: DateInput, now = new Date()): string {
  if (differenceInCalendarDays(now, date) > 0) return formatTime(date);
  const ageMinutes = differenceInMinutes(now, date);
  if (ageMinutes < 1) return "Now";
  return ageMinutes < 60 ? `${ageMinutes}m` : `${Math.floor(ageMinutes / 60)}h`;
}
