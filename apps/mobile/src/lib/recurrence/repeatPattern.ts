/** The repeat rules that the app can edit, and their RFC 5545 text. Only the server expands one. */
import { getDaysInMonth } from "date-fns/getDaysInMonth";

import { getDayKey } from "../calendarDate";

export type Frequency = "daily" | "weekly" | "monthly" | "yearly";

export type RepeatEnd =
  { type: "never" } | { type: "date"; lastDay: Date } | { type: "count"; count: number };

/** Has a value for every frequency, so that switching between them loses no choice. */
export interface RepeatPattern {
  frequency: Frequency;
  interval: number;
  /** Weekly. Sorted, and numbered as by `Date.getDay`: 0 is Sunday. */
  weekdays: number[];
  /** Weekly. Decides which days share a week when `interval` exceeds 1. */
  weekStart: number;
  monthlyBy: "date" | "weekday";
  /** Monthly by date, and yearly. A month without this day uses its last day. */
  monthDay: number;
  /** Monthly by weekday: 1 to 4, or LAST_ORDINAL. */
  ordinal: number;
  ordinalWeekday: number;
  /** Yearly. 0 is January. */
  month: number;
  end: RepeatEnd;
}

export const LAST_ORDINAL = -1;
export const LAST_MONTH_DAY = 31;
export const WORKDAYS = [1, 2, 3, 4, 5];
/** A year in which every month has its greatest length. */
export const LEAP_YEAR = 2028;

const FREQUENCIES: Frequency[] = ["daily", "weekly", "monthly", "yearly"];
export const WEEKDAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const MONDAY = 1;
const FEBRUARY = 1;
const SHORTEST_MONTH_LENGTH = 28;

/** A pattern without an end whose days are those of `startDate`. */
export function createPattern(startDate: Date, fields: Partial<RepeatPattern> = {}): RepeatPattern {
  const ordinal = Math.ceil(startDate.getDate() / 7);
  return {
    frequency: "weekly",
    interval: 1,
    weekdays: [startDate.getDay()],
    weekStart: MONDAY,
    monthlyBy: "date",
    monthDay: startDate.getDate(),
    ordinal: ordinal > 4 ? LAST_ORDINAL : ordinal,
    ordinalWeekday: startDate.getDay(),
    month: startDate.getMonth(),
    end: { type: "never" },
    ...fields,
  };
}

/** The day of a yearly pattern, in a leap year. */
export function getYearlyDate({ month, monthDay }: RepeatPattern): Date {
  return new Date(LEAP_YEAR, month, Math.min(monthDay, getDaysInMonth(new Date(LEAP_YEAR, month))));
}

/** RFC 5545 skips a month that lacks the day, so a late day is "the last of the 28th to it". */
function buildMonthDayParts(monthDay: number): string {
  if (monthDay <= SHORTEST_MONTH_LENGTH) return `BYMONTHDAY=${monthDay}`;
  if (monthDay === LAST_MONTH_DAY) return "BYMONTHDAY=-1";
  return `BYMONTHDAY=${monthDay === 29 ? "28,29" : "28,29,30"};BYSETPOS=-1`;
}

function buildDayParts(pattern: RepeatPattern): string {
  switch (pattern.frequency) {
    case "daily":
      return "";
    case "weekly": {
      const mondayFirst = [1, 2, 3, 4, 5, 6, 0].filter((day) => pattern.weekdays.includes(day));
      return `BYDAY=${mondayFirst.map((day) => WEEKDAY_CODES[day]).join(",")}`;
    }
    case "monthly":
      return pattern.monthlyBy === "date"
        ? buildMonthDayParts(pattern.monthDay)
        : `BYDAY=${pattern.ordinal}${WEEKDAY_CODES[pattern.ordinalWeekday]}`;
    case "yearly": {
      const day = getYearlyDate(pattern).getDate();
      const isLeapDay = pattern.month === FEBRUARY && day > SHORTEST_MONTH_LENGTH;
      return `BYMONTH=${pattern.month + 1};BYMONTHDAY=${isLeapDay ? -1 : day}`;
    }
  }
}

/** The rule in the server's canonical form, so that equal rules are equal strings. */
export function buildRule(pattern: RepeatPattern): string {
  const { frequency, interval, weekdays, weekStart, end } = pattern;
  const spansWeekStart = frequency === "weekly" && interval > 1 && weekdays.length > 1;
  return [
    `FREQ=${frequency.toUpperCase()}`,
    interval > 1 && `INTERVAL=${interval}`,
    buildDayParts(pattern),
    spansWeekStart && weekStart !== MONDAY && `WKST=${WEEKDAY_CODES[weekStart]}`,
    end.type === "count" && `COUNT=${end.count}`,
    end.type === "date" && `UNTIL=${getDayKey(end.lastDay).replaceAll("-", "")}`,
  ]
    .filter(Boolean)
    .join(";");
}

/** Whether `rule` names its days. Otherwise it takes them from the start of its series. */
export function hasExplicitDays(rule: string): boolean {
  return rule.includes(";BY");
}

function readEnd({ COUNT, UNTIL }: Record<string, string | undefined>): RepeatEnd {
  if (COUNT) return { type: "count", count: Number(COUNT) };
  if (!UNTIL) return { type: "never" };
  const day = UNTIL.replace(/^(\d{4})(\d\d)(\d\d).*/, "$1-$2-$3");
  const time = UNTIL.slice(9).replace(/(\d\d)(\d\d)/, "$1:$2:");
  return { type: "date", lastDay: new Date(`${day}T${time || "00:00"}`) };
}

/** The closest fields for the BY parts. `readRule` checks that they mean the same. */
function readDays({ BYDAY, BYMONTH, BYMONTHDAY }: Record<string, string | undefined>) {
  const fields: Partial<RepeatPattern> = {};
  const [, ordinal, code = ""] = /^(-1|[1-4])(\w\w)$/.exec(BYDAY ?? "") ?? [];
  if (ordinal) {
    fields.monthlyBy = "weekday";
    fields.ordinal = Number(ordinal);
    fields.ordinalWeekday = WEEKDAY_CODES.indexOf(code);
  } else if (BYDAY) {
    fields.weekdays = BYDAY.split(",")
      .map((weekdayCode) => WEEKDAY_CODES.indexOf(weekdayCode))
      .sort();
  }
  if (BYMONTH) fields.month = parseInt(BYMONTH, 10) - 1;
  if (BYMONTHDAY) {
    const lastListedDay = Number(BYMONTHDAY.split(",").at(-1));
    fields.monthDay = lastListedDay < 0 ? LAST_MONTH_DAY : lastListedDay;
  }
  return fields;
}

/**
 * The pattern of a canonical `rule`, or undefined if the app cannot edit it. A rule that names no
 * days takes them from `startDate`.
 */
export function readRule(rule: string, startDate: Date): RepeatPattern | undefined {
  const partTexts = rule.split(";");
  const parts = Object.fromEntries(partTexts.map((part) => part.split("=") as [string, string]));
  const frequency = FREQUENCIES.find((name) => name.toUpperCase() === parts.FREQ);
  if (!frequency) return undefined;
  const pattern = createPattern(startDate, {
    frequency,
    interval: Number(parts.INTERVAL ?? 1),
    weekStart: WEEKDAY_CODES.indexOf(parts.WKST ?? "MO"),
    end: readEnd(parts),
    ...readDays(parts),
  });
  const dayParts = partTexts.filter((part) => part.startsWith("BY")).join(";");
  return dayParts === "" || dayParts === buildDayParts(pattern) ? pattern : undefined;
}
