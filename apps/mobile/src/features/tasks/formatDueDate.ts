import {
  formatCompactDay,
  formatDateTime,
  formatShortDayLabel,
  formatTime,
} from "../../lib/dateFormat";
import { getDueDate, type DueFields } from "./dueDate";

/** "Today", "Mon 12 Jul" or "Mon 12 Jul, 11:00"; null without a due date. */
export function formatDueDate(task: DueFields, now = new Date()): string | null {
  const dueDate = getDueDate(task);
  if (dueDate === null) return null;
  return task.dueAllDay ? formatShortDayLabel(dueDate, now) : formatDateTime(dueDate, now);
}

/** "Today", "Fri, 11:00" or "12 Jul"; null without a due date. */
export function formatCompactDueDate(task: DueFields, now: Date): string | null {
  const dueDate = getDueDate(task);
  if (dueDate === null) return null;
  const day = formatCompactDay(dueDate, now);
  return task.dueAllDay ? day : `${day}, ${formatTime(dueDate)}`;
}
