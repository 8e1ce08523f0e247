import type { Task } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { pluralize } from "../../../lib/text";
import { showToast } from "../../../ui/overlays/showToast";
import { showToastWithUndo } from "../../items/showUndoToast";
import { confirmReopening } from "../confirmReopening";
import {
  pickFields,
  saveTaskEdits,
  type SavedEdit,
  type TaskEdit,
  type TaskFields,
} from "./saveTaskEdits";

/** The cached versions of `tasks`, without those that have been deleted or moved. */
export function getCurrentTasks({ content }: Client, tasks: Task[]): Task[] {
  return tasks.flatMap(({ sessionId, id }) => content.getContent(sessionId)?.items.task[id] ?? []);
}

function hasFields(task: Task, fields: TaskFields): boolean {
  return Object.entries(fields).every(([name, value]) => task[name as keyof TaskFields] === value);
}

function confirmStatusEdits(edits: TaskEdit[]): Promise<boolean> {
  return confirmReopening(edits.flatMap(({ task, fields }) => (fields.status ? task : [])));
}

/** Restores the fields of `edits`, except on a task where they have changed again since. */
async function undoEdits(client: Client, edits: SavedEdit[]): Promise<void> {
  const reverseEdits = edits.flatMap(({ task: originalTask, savedTask, fields }) => {
    const [task] = getCurrentTasks(client, [savedTask]);
    if (!task || !hasFields(task, pickFields(savedTask, fields))) return [];
    return [{ task, fields: pickFields(originalTask, fields) }];
  });
  if (!(await confirmStatusEdits(reverseEdits))) return;
  await saveTaskEdits(client, reverseEdits);
  const skippedCount = edits.length - reverseEdits.length;
  if (skippedCount > 0) {
    showToast({ message: `Undo skipped ${pluralize(skippedCount, "task")} that changed again` });
  }
}

/**
 * Saves the fields of every task in one request, and offers Undo. Rejects if the request fails,
 * and resolves to undefined if the user dismisses a conflict or a confirmation.
 */
export async function changeTasks(
  client: Client,
  tasks: Task[],
  getFields: (task: Task) => TaskFields,
  describeChange: (savedTasks: Task[]) => string | Promise<string>,
): Promise<Task[] | undefined> {
  const edits = getCurrentTasks(client, tasks)
    .map((task) => ({ task, fields: getFields(task) }))
    .filter(({ task, fields }) => !hasFields(task, fields));
  if (!(await confirmStatusEdits(edits))) return undefined;
  const savedEdits = await saveTaskEdits(client, edits);
  if (!savedEdits) return undefined;
  const savedTasks = savedEdits.map(({ savedTask }) => savedTask);
  if (savedTasks.length > 0) {
    showToastWithUndo(await describeChange(savedTasks), () => undoEdits(client, savedEdits));
  }
  return savedTasks;
}
