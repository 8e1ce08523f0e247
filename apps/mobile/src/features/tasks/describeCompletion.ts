import type { Task } from "../../api/types";
import type { Client } from "../../client/createClient";
import { refreshTask } from "../../client/mutations/tasks";
import { quoteTitle } from "../items/showUndoToast";
import { formatDueDate } from "./formatDueDate";

/** The toast's text for `task`, just completed. A repeating one says when the next is due. */
export async function describeCompletion(client: Client, task: Task): Promise<string> {
  const message = `Completed ${quoteTitle(task.title)}`;
  const nextId = task.nextOccurrenceId;
  if (nextId === null) return task.recurrence ? `${message}. That was the last one.` : message;
  const nextTask =
    client.content.getContent(task.sessionId)?.items.task[nextId] ??
    // The completion is saved, so a failed read costs only the date.
    (await refreshTask(client, nextId).catch(() => undefined));
  const dueText = nextTask && formatDueDate(nextTask);
  return dueText ? `${message}. Next: ${dueText}` : message;
}
