import { isSameDay } from "date-fns/isSameDay";
import { endOfDay } from "date-fns/endOfDay";

import type { Task } from "../../api/types";
import { getDueDate, isOverdue } from "../tasks/dueDate";
import { PRIORITIES } from "../tasks/taskLabels";

/** In display order. */
const GROUP_NAMES = ["approvals", "overdue", "today", "upcoming", "undated", "completed"] as const;

export type GroupName = (typeof GROUP_NAMES)[number];
export type TaskGroups = Record<GroupName, Task[]>;
export type TaskFilters = Partial<Pick<Task, "sessionId" | "status" | "priority">>;

export type ListItem =
  | { type: "header"; key: string; groupName: GroupName; taskCount: number }
  | { type: "task"; key: string; groupName: GroupName; task: Task };

export function filterTasks(tasks: Task[], { sessionId, status, priority }: TaskFilters): Task[] {
  return tasks.filter(
    (task) =>
      (!sessionId || task.sessionId === sessionId) &&
      (!status || task.status === status) &&
      (!priority || task.priority === priority),
  );
}

function getGroupName(task: Task, userId: string, now: Date): GroupName {
  if (task.approval === "requested" && task.approverId === userId) return "approvals";
  if (task.status === "completed") return "completed";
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

function compareByUrgency(a: Task, b: Task): number {
  return (
    getDeadline(a) - getDeadline(b) ||
    PRIORITIES.indexOf(a.priority) - PRIORITIES.indexOf(b.priority) ||
    Date.parse(a.createdAt) - Date.parse(b.createdAt)
  );
}

/** Puts each task in one group, by the device's day at `now`. */
export function groupTasks(tasks: Task[], userId: string, now: Date): TaskGroups {
  const groups: TaskGroups = {
    approvals: [],
    overdue: [],
    today: [],
    upcoming: [],
    undated: [],
    completed: [],
  };
  for (const task of [...tasks].sort(compareByUrgency)) {
    groups[getGroupName(task, userId, now)].push(task);
  }
  groups.completed.sort(
    (a, b) => Date.parse(b.completedAt ?? "") - Date.parse(a.completedAt ?? ""),
  );
  return groups;
}

export function toListItems(groups: TaskGroups, isCompletedExpanded: boolean): ListItem[] {
  return GROUP_NAMES.flatMap((groupName): ListItem[] => {
    const tasks = groups[groupName];
    if (tasks.length === 0) return [];
    const visibleTasks = groupName === "completed" && !isCompletedExpanded ? [] : tasks;
    return [
      { type: "header", key: groupName, groupName, taskCount: tasks.length },
      ...visibleTasks.map((task): ListItem => ({ type: "task", key: task.id, groupName, task })),
    ];
  });
}
