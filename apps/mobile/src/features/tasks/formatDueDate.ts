import { formatDateTime, formatShortDayLabel } from "../../lib/dateFormat";
import { getDueDate, type DueFields } from "./dueDate";

/** "Today", "Mon 12 Jul" or "Mon 12 Jul, 11:00"; null without a due date. */
export function formatDueDate(task: DueFields, now = new Date()): string | null {
  const dueDate = getDueDate(task);
  if (dueDate === null) return null;
  return task.dueAllDay ? formatShortDayLabel(dueDate, now) : formatDateTime(dueDate, now);
}
