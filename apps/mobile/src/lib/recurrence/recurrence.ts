import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getCalendars } from "expo-localization";

import { buildRule, createPattern, readRule, WORKDAYS } from "./repeatPattern";

/** The `recurrence` of a task or event. */
export interface Recurrence {
  rule: string;
  timeZone: string;
}

/** `rule` in the device's time zone. */
export function createRecurrence(rule: string): Recurrence {
  return { rule, timeZone: getCalendars()[0].timeZone ?? "UTC" };
}

/**
 * `recurrence` with its days moved as its start was: "every Monday" becomes "every Tuesday". A rule
 * that the app cannot edit is returned unchanged.
 */
export function moveRecurrence(recurrence: Recurrence, oldStart: Date, newStart: Date): Recurrence {
  const pattern = readRule(recurrence.rule, oldStart);
  const dayCount = differenceInCalendarDays(newStart, oldStart);
  if (!pattern || dayCount === 0) return recurrence;
  const { frequency, interval, weekdays, weekStart, monthlyBy, end } = pattern;
  const isWorkweek = weekdays.join() === WORKDAYS.join() && WORKDAYS.includes(newStart.getDay());
  const movedPattern = createPattern(newStart, {
    frequency,
    interval,
    weekdays: isWorkweek ? weekdays : weekdays.map((day) => (day + (dayCount % 7) + 7) % 7),
    weekStart,
    monthlyBy,
    end,
  });
  return { ...recurrence, rule: buildRule(movedPattern) };
}
