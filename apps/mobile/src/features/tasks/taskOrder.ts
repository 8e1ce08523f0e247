import { endOfDay } from "date-fns/endOfDay";
import { isSameDay } from "date-fns/isSameDay";

import type { Task } from "../../api/types";
import { getDueDate, isOverdue } from "./dueDate";
import { PRIORITIES } from "./taskLabels";

export type DueGroupName = "overdue" | "today" | "upcoming" | "undated";

/** The group of an open task, by the device's day at `now`. */
export function getDueGroupName(task: Task, now: Date): DueGroupName {
  const dueDate = getDueDate(task);
  if (dueDate === null) return "undated";
  if (isOverdue(task, now)) return "overdue";
  return isSameDay(dueDate, now) ? "today" : "upcoming";
}

/** A date-only task is due at the end of its day, after that day's timed tasks. */
function getDeadline(task: Task): number {
  const dueDate = getDueDate(task);
  if (dueDate === null) return Number.MAX_SAFE_INTEGER;
  return (task.dueAllDay ? endOfDay(dueDate) : dueDate).getTime();
}

/** Sorts by deadline, then priority, then age. Each task's dates are parsed once. */
export function sortByUrgency(tasks: Task[]): Task[] {
  return tasks
    .map((task) => ({
      task,
      deadline: getDeadline(task),
      rank: PRIORITIES.indexOf(task.priority),
      createdAt: Date.parse(task.createdAt),
    }))
    .sort((a, b) => a.deadline - b.deadline || a.rank - b.rank || a.createdAt - b.createdAt)
    .map(({ task }) => task);
}

/** Most recently completed first. */
export function sortByCompletion(tasks: Task[]): Task[] {
  return tasks
    .map((task) => ({ task, completedAt: Date.parse(task.completedAt ?? task.createdAt) }))
    .sort((a, b) => b.completedAt - a.completedAt)
    .map(({ task }) => task);
}
