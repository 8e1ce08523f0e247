import { LIMITS } from "../../api/generated/limits";
import type { Task } from "../../api/types";

const RECENT_PERIOD_MS = LIMITS.recentlyCompletedDays * 24 * 60 * 60 * 1000;

/** Whether My Tasks lists `task` at the time `now`. Mirrors `list_my_tasks` on the server. */
export function isMyTask(task: Task, userId: string, now: number): boolean {
  if (task.approverId === userId && task.approval === "requested") return true;
  const { assigneeId, completedAt } = task;
  const isOld = completedAt !== null && Date.parse(completedAt) < now - RECENT_PERIOD_MS;
  return assigneeId === userId && !isOld;
}
