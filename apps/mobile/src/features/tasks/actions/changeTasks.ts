import type { Task } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { updateTasks, type TaskValues } from "../../../client/mutations/bulkTasks";
import { getTaskChanges, updateTask } from "../../../client/mutations/tasks";
import { pluralize } from "../../../lib/text";
import { showToast } from "../../../ui/overlays/showToast";
import { showToastWithUndo } from "../../items/showUndoToast";

type Fields = Omit<TaskValues, "id">;

interface TaskEdit {
  task: Task;
  fields: Fields;
}

/** The cached versions of `tasks`, without those that have been deleted or moved. */
export function getCurrentTasks({ content }: Client, tasks: Task[]): Task[] {
  return tasks.flatMap(({ sessionId, id }) => content.getContent(sessionId)?.items.task[id] ?? []);
}

function pickFields(task: Task, fields: Fields): Fields {
  const names = Object.keys(fields) as (keyof Fields)[];
  return Object.fromEntries(names.map((name) => [name, task[name]]));
}

function hasFields(task: Task, fields: Fields): boolean {
  return Object.entries(fields).every(([name, value]) => task[name as keyof Fields] === value);
}

/** A single task takes the route that checks `previous`, and sends its own notifications. */
async function saveEdits(client: Client, edits: TaskEdit[]): Promise<Task[]> {
  const [edit] = edits;
  if (!edit) return [];
  if (edits.length > 1) {
    return updateTasks(
      client,
      edits.map(({ task, fields }) => ({ id: task.id, ...fields })),
    );
  }
  const changes = getTaskChanges(pickFields(edit.task, edit.fields), edit.fields);
  return [await updateTask(client, edit.task.id, changes)];
}

/** Restores the fields of `edits`, except on a task where they have changed again since. */
async function undoEdits(client: Client, edits: TaskEdit[], savedTasks: Task[]): Promise<void> {
  const editsById = new Map(edits.map((edit) => [edit.task.id, edit]));
  const reverseEdits = savedTasks.flatMap((savedTask) => {
    const edit = editsById.get(savedTask.id);
    const [task] = getCurrentTasks(client, [savedTask]);
    if (!edit || !task || !hasFields(task, pickFields(savedTask, edit.fields))) return [];
    return [{ task, fields: pickFields(edit.task, edit.fields) }];
  });
  await saveEdits(client, reverseEdits);
  const skippedCount = savedTasks.length - reverseEdits.length;
  if (skippedCount > 0) {
    showToast({ message: `Undo skipped ${pluralize(skippedCount, "task")} that changed again` });
  }
}

/** Saves the fields of every task in one request, and offers Undo. Rejects if the request fails. */
export async function changeTasks(
  client: Client,
  tasks: Task[],
  getFields: (task: Task) => Fields,
  describeChange: (savedTasks: Task[]) => string,
): Promise<Task[]> {
  const edits = getCurrentTasks(client, tasks)
    .map((task) => ({ task, fields: getFields(task) }))
    .filter(({ task, fields }) => !hasFields(task, fields));
  const savedTasks = await saveEdits(client, edits);
  if (savedTasks.length > 0) {
    showToastWithUndo(describeChange(savedTasks), () => undoEdits(client, edits, savedTasks));
  }
  return savedTasks;
}
