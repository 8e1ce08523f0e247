import type { Task } from "../../../api/types";
import { pluralize } from "../../../lib/text";
import { quoteTitle } from "../../items/showUndoToast";

/** The quoted title of a single task, or a count such as "3 tasks". */
export function describeTasks(tasks: Task[]): string {
  return tasks.length === 1 && tasks[0]
    ? quoteTitle(tasks[0].title)
    : pluralize(tasks.length, "task");
}
