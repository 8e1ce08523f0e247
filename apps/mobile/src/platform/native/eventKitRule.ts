import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import type { Frequency, RecurrenceRule } from "expo-calendar/legacy";

import { WEEKDAY_CODES } from "../../lib/recurrence/repeatPattern";

function parseWeekday(value: string) {
  return {
    // `DayOfTheWeek` counts from 1, which is Sunday.
    dayOfTheWeek: WEEKDAY_CODES.indexOf(value.slice(-2)) + 1,
    // EventKit reads 0 as every such weekday.
    weekNumber: Number(value.slice(0, -2)),
  };
}

/** Converts an RRULE that the server has validated. EventKit takes no WKST. */
export function toEventKitRule(rule: string): RecurrenceRule {
  const parts: Partial<Record<string, string>> = Object.fromEntries(
    rule.split(";").map((part) => part.split("=")),
  );
  const parseNumbers = (name: string) => parts[name]?.split(",").map(Number);
  const { FREQ = "", INTERVAL = "1", COUNT, UNTIL, BYDAY } = parts;
  const until = UNTIL && (UNTIL.endsWith("Z") ? parseISO(UNTIL) : endOfDay(parseISO(UNTIL)));

  return {
    // EventKit ignores the weekdays of a daily rule.
    frequency: (FREQ === "DAILY" && BYDAY ? "weekly" : FREQ.toLowerCase()) as Frequency,
    interval: Number(INTERVAL),
    occurrence: COUNT ? Number(COUNT) : undefined,
    endDate: until ? until.toISOString() : undefined,
    daysOfTheWeek: BYDAY?.split(",").map(parseWeekday),
    daysOfTheMonth: parseNumbers("BYMONTHDAY"),
    monthsOfTheYear: parseNumbers("BYMONTH"),
    weeksOfTheYear: parseNumbers("BYWEEKNO"),
    daysOfTheYear: parseNumbers("BYYEARDAY"),
    setPositions: parseNumbers("BYSETPOS"),
  };
}
