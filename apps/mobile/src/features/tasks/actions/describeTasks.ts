import type { Task } from "../../../api/types";
import { pluralize } from "../../../lib/text";
import { quoteTitle } from "../../items/showUndoToast";

/** The quoted title of a single task, or a count such as "3 tasks". */
export function describeTasks(tasks: Task[]): string {
  return tasks.length === 1 && tasks[0]
    ? quoteTitle(tasks[0].title)
    : pluralize(tasks.length, "task");
}

/** Only a completion creates the next occurrence, so deleting an open one ends its series. */
export function getDeletionQualifier(tasks: Task[]): string | undefined {
  if (!tasks.some(({ recurrence, status }) => recurrence && status !== "completed")) return;
  return tasks.length === 1 ? "and its repeats" : "and their repeats";
}
