import type { Task } from "../../../api/types";
import { isOverdue } from "../dueDate";
import type { Priority, TaskStatus } from "../taskLabels";

/** The filter value that matches tasks without an assignee, or without a section. */
export const NO_VALUE = "none";

export interface TaskFilters {
  assigneeId?: string;
  sectionId?: string;
  status?: TaskStatus;
  priority?: Priority;
  isOverdue?: boolean;
}

/** The fields that a column, a group or the filters give to a new task. */
export type TaskDefaults = Partial<
  Pick<Task, "assigneeId" | "sectionId" | "status" | "priority" | "dueAt" | "dueAllDay">
>;

export function hasFilters(filters: TaskFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function matchesFilters(task: Task, filters: TaskFilters, now: Date): boolean {
  return (
    (["assigneeId", "sectionId", "status", "priority"] as const).every(
      (field) => filters[field] === undefined || filters[field] === (task[field] ?? NO_VALUE),
    ) &&
    (!filters.isOverdue || isOverdue(task, now))
  );
}

/** The values that make a new task match `filters`. */
export function getFilterDefaults(filters: TaskFilters): TaskDefaults {
  const { assigneeId, sectionId, status, priority } = filters;
  return {
    ...(status && { status }),
    ...(priority && { priority }),
    ...(assigneeId && { assigneeId: assigneeId === NO_VALUE ? null : assigneeId }),
    ...(sectionId && { sectionId: sectionId === NO_VALUE ? null : sectionId }),
  };
}
