import { formatDate } from "../dateFormat";
import { getFirstDayOfWeek } from "../deviceLocale";
import { joinWithAnd } from "../joinWithAnd";
import type { Recurrence } from "./recurrence";
import {
  getYearlyDate,
  hasExplicitDays,
  LAST_MONTH_DAY,
  LAST_ORDINAL,
  readRule,
  WORKDAYS,
  type Frequency,
  type RepeatEnd,
  type RepeatPattern,
} from "./repeatPattern";

const UNITS = { daily: "day", weekly: "week", monthly: "month", yearly: "year" };
const ADVERBS = { daily: "Daily", weekly: "Weekly", monthly: "Monthly", yearly: "Yearly" };
const DAY_SUFFIXES: Record<number, string> = { 1: "st", 2: "nd", 3: "rd" };
const ORDINAL_NAMES = ["first", "second", "third", "fourth"];

/** The weekdays in the order of the device's calendar. 0 is Sunday. */
export function listWeekdays(): number[] {
  return [0, 1, 2, 3, 4, 5, 6].map((offset) => (getFirstDayOfWeek() + offset) % 7);
}

export function formatWeekday(weekday: number, width: "long" | "short" | "narrow" = "long") {
  // 1 January 2023 was a Sunday.
  return formatDate(new Date(2023, 0, 1 + weekday), { weekday: width });
}

/** "1st", "22nd" or "last day". */
export function formatMonthDay(monthDay: number): string {
  if (monthDay === LAST_MONTH_DAY) return "last day";
  const isTeen = monthDay > 10 && monthDay < 20;
  return `${monthDay}${(!isTeen && DAY_SUFFIXES[monthDay % 10]) || "th"}`;
}

/** "second" or "last". */
export function formatOrdinal(ordinal: number): string {
  return (ordinal !== LAST_ORDINAL && ORDINAL_NAMES[ordinal - 1]) || "last";
}

/** "week" or "2 weeks". */
export function formatInterval(frequency: Frequency, interval: number): string {
  return interval === 1 ? UNITS[frequency] : `${interval} ${UNITS[frequency]}s`;
}

function isEveryWorkday({ frequency, interval, weekdays }: RepeatPattern): boolean {
  return frequency === "weekly" && interval === 1 && weekdays.join() === WORKDAYS.join();
}

function describeWeekdays(weekdays: number[]): string {
  const names = listWeekdays()
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, weekdays.length > 2 ? "short" : "long"));
  return joinWithAnd(names);
}

function describeDays(pattern: RepeatPattern): string {
  switch (pattern.frequency) {
    case "daily":
      return "";
    case "weekly":
      return ` on ${describeWeekdays(pattern.weekdays)}`;
    case "monthly":
      return pattern.monthlyBy === "date"
        ? ` on the ${formatMonthDay(pattern.monthDay)}`
        : ` on the ${formatOrdinal(pattern.ordinal)} ${formatWeekday(pattern.ordinalWeekday)}`;
    case "yearly":
      return ` on ${formatDate(getYearlyDate(pattern), { day: "numeric", month: "long" })}`;
  }
}

function describeSchedule(pattern: RepeatPattern): string {
  if (isEveryWorkday(pattern)) return "weekday";
  return formatInterval(pattern.frequency, pattern.interval) + describeDays(pattern);
}

function describeEnd(end: RepeatEnd, now: Date): string {
  if (end.type === "never") return "";
  if (end.type === "count") return end.count === 1 ? ", once" : `, ${end.count} times`;
  const year = end.lastDay.getFullYear() === now.getFullYear() ? undefined : "numeric";
  return `, until ${formatDate(end.lastDay, { day: "numeric", month: "long", year })}`;
}

/** "Every 2 weeks on Monday, until 30 August". */
export function describePattern(pattern: RepeatPattern, now = new Date()): string {
  return `Every ${describeSchedule(pattern)}${describeEnd(pattern.end, now)}`;
}

/**
 * "week on Monday, 3 times", or undefined for a rule that the app cannot edit. States only the days
 * that `rule` names, because a postponed or moved occurrence is not on the day that it implies.
 */
function describeRule(rule: string, now: Date): string | undefined {
  const pattern = readRule(rule, now);
  if (!pattern) return undefined;
  const schedule = hasExplicitDays(rule)
    ? describeSchedule(pattern)
    : formatInterval(pattern.frequency, pattern.interval);
  return schedule + describeEnd(pattern.end, now);
}

export function describeRecurrence({ rule }: Recurrence, now = new Date()): string {
  const description = describeRule(rule, now);
  return description ? `Every ${description}` : "Repeats on a custom schedule";
}

/** "Weekly", "Weekdays" or "Every 2 weeks". */
export function describeRecurrenceShort({ rule }: Recurrence): string {
  const pattern = readRule(rule, new Date());
  if (!pattern) return "Repeats";
  if (isEveryWorkday(pattern)) return "Weekdays";
  const { frequency, interval } = pattern;
  return interval === 1 ? ADVERBS[frequency] : `Every ${formatInterval(frequency, interval)}`;
}

/** Completes "Ben …". */
export function describeRecurrenceChange(recurrence: Recurrence | null, now = new Date()): string {
  if (!recurrence) return "stopped it from repeating";
  const description = describeRule(recurrence.rule, now);
  return `set it to repeat ${description ? `every ${description}` : "on a custom schedule"}`;
}
