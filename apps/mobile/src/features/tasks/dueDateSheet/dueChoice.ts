import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";

import { serializeApiDate } from "../../../lib/calendarDate";
import { getNextWeekStart } from "../../../lib/dateParsing/nextWeek";
import { getDueDate, type DueFields } from "../dueDate";

/** A `day` moves a task and keeps its time of day. A `due` replaces both. */
export type DueChoice = { day: Date } | { due: DueFields };

export function applyDueChoice(task: DueFields, choice: DueChoice): DueFields {
  if ("due" in choice) return choice.due;
  const { day } = choice;
  const dueTime = task.dueAllDay ? null : getDueDate(task);
  if (dueTime === null) return { dueAt: serializeApiDate(day, true), dueAllDay: true };
  const date = set(day, {
    hours: dueTime.getHours(),
    minutes: dueTime.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
  return { dueAt: serializeApiDate(date, false), dueAllDay: false };
}

/** The three days always differ. */
export function getShortcutDays(today: Date) {
  return { today, tomorrow: addDays(today, 1), nextWeek: getNextWeekStart(today) };
}
