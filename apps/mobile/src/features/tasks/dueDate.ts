import { startOfDay } from "date-fns/startOfDay";

import type { Task } from "../../api/types";
import { parseApiDate } from "../../lib/calendarDate";

export type DueFields = Pick<Task, "dueAt" | "dueAllDay">;

export const NO_DUE_DATE: DueFields = { dueAt: null, dueAllDay: false };

/** The due date in the device's zone. A date-only one is local midnight of its day. */
export function getDueDate({ dueAt, dueAllDay }: DueFields): Date | null {
  return dueAt === null ? null : parseApiDate(dueAt, dueAllDay);
}

/** A date-only task is overdue from the next local day, and a completed one never is. */
export function isOverdue(task: DueFields & Pick<Task, "status">, now: Date): boolean {
  const dueDate = getDueDate(task);
  if (dueDate === null || task.status === "completed") return false;
  return dueDate < (task.dueAllDay ? startOfDay(now) : now);
}
