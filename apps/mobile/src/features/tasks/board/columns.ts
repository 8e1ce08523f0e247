/** Pure functions that sort tasks into columns and compute the order of a moved one. */
import type { Task } from "../../../api/types";
import type { TaskStatus } from "../taskLabels";

const ORDER_STEP = 1024;

export type Columns = Record<TaskStatus, Task[]>;

export function groupIntoColumns(tasks: Task[]): Columns {
  const columns: Columns = { created: [], wip: [], pending: [], blocked: [], completed: [] };
  // Two `boardOrder` values are equal only while an update is pending. `id` breaks the tie.
  const sortedTasks = [...tasks].sort(
    (a, b) => a.boardOrder - b.boardOrder || (a.id < b.id ? -1 : 1),
  );
  for (const task of sortedTasks) columns[task.status].push(task);
  return columns;
}

/**
 * The order that puts `taskId` directly before `nextTaskId`, or last when that is null.
 * `column` must be unfiltered, so that the result never equals the order of a hidden task.
 */
export function getOrderBefore(column: Task[], taskId: string, nextTaskId: string | null): number {
  const otherTasks = column.filter(({ id }) => id !== taskId);
  const nextIndex = otherTasks.findIndex(({ id }) => id === nextTaskId);
  const next = otherTasks[nextIndex];
  if (!next) return (otherTasks.at(-1)?.boardOrder ?? 0) + ORDER_STEP;
  const previous = otherTasks[nextIndex - 1];
  return previous ? (previous.boardOrder + next.boardOrder) / 2 : next.boardOrder - ORDER_STEP;
}
