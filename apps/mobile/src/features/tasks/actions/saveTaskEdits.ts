import { ApiError } from "../../../api/errors";
import type { EditConflict, Task } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { updateTasks, type TaskValues } from "../../../client/mutations/bulkTasks";
import { getTaskChanges, updateTask } from "../../../client/mutations/tasks";
import { chooseVersion } from "../../items/editing/chooseVersion";
import { quoteTitle } from "../../items/showUndoToast";
import { NO_DUE_DATE } from "../dueDate";
import { formatDueDate } from "../formatDueDate";

export type TaskFields = Omit<TaskValues, "id" | "previous">;

export interface TaskEdit {
  /** The version that `fields` replace. */
  task: Task;
  fields: TaskFields;
}

export interface SavedEdit extends TaskEdit {
  savedTask: Task;
}

/** The values that `task` has for the keys of `fields`. */
export function pickFields(task: Task, fields: TaskFields): TaskFields {
  const names = Object.keys(fields) as (keyof TaskFields)[];
  return Object.fromEntries(names.map((name) => [name, task[name]]));
}

function getEditChanges({ task, fields }: TaskEdit) {
  return getTaskChanges(pickFields(task, fields), fields);
}

/** A single task takes its own route, whose errors and conflicts say more. */
async function sendEdits(client: Client, edits: TaskEdit[]): Promise<Task[]> {
  const [firstEdit] = edits;
  if (!firstEdit) return [];
  if (edits.length === 1) {
    return [await updateTask(client, firstEdit.task.id, getEditChanges(firstEdit))];
  }
  return updateTasks(
    client,
    edits.map((edit) => ({ id: edit.task.id, ...getEditChanges(edit) })),
  );
}

function formatDueVersion(fields: TaskFields): string {
  return formatDueDate({ ...NO_DUE_DATE, ...fields }) ?? "No due date";
}

/** Resolves to the edits that the user keeps, or to undefined if they dismiss a question. */
async function resolveConflicts(
  edits: TaskEdit[],
  conflicts: EditConflict[],
): Promise<TaskEdit[] | undefined> {
  const keptEdits: TaskEdit[] = [];
  for (const { task, fields } of edits) {
    // `itemId` is null in the response for a single task.
    const conflict = conflicts.find(({ itemId }) => itemId === null || itemId === task.id);
    if (!conflict) {
      keptEdits.push({ task, fields });
      continue;
    }
    const storedTask = { ...task, ...conflict.stored };
    const choice = await chooseVersion({
      label: `due date of ${quoteTitle(task.title)}`,
      theirText: formatDueVersion(storedTask),
      myText: formatDueVersion(fields),
      canKeepBoth: false,
      changedById: conflict.changedById,
      changedAt: conflict.changedAt,
      index: conflicts.indexOf(conflict),
      count: conflicts.length,
    });
    if (!choice) return undefined;
    if (choice === "mine") keptEdits.push({ task: storedTask, fields });
  }
  return keptEdits;
}

/**
 * Saves `edits` in one request. The user chooses between the versions of a due date that changed
 * concurrently. Resolves to undefined, with nothing saved, if they dismiss that question.
 */
export async function saveTaskEdits(
  client: Client,
  edits: TaskEdit[],
): Promise<SavedEdit[] | undefined> {
  try {
    const savedTasks = new Map((await sendEdits(client, edits)).map((task) => [task.id, task]));
    return edits.flatMap((edit) => {
      const savedTask = savedTasks.get(edit.task.id);
      return savedTask ? [{ ...edit, savedTask }] : [];
    });
  } catch (error) {
    if (!(error instanceof ApiError) || error.conflicts.length === 0) throw error;
    const keptEdits = await resolveConflicts(edits, error.conflicts);
    return keptEdits && saveTaskEdits(client, keptEdits);
  }
}
