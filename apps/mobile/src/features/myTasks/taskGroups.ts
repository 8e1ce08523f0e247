import type { Task } from "../../api/types";
import { getDueGroupName, sortByCompletion, sortByUrgency } from "../tasks/taskOrder";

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
  return task.status === "completed" ? "completed" : getDueGroupName(task, now);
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
  for (const task of sortByUrgency(tasks)) {
    groups[getGroupName(task, userId, now)].push(task);
  }
  return { ...groups, completed: sortByCompletion(groups.completed) };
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
