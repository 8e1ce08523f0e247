import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";

import { hasStatus, isPermanentError } from "../../../api/errors";
import type { EditConflict, Task } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import type { QuickAddAttempt, QuickAddValues } from "../../../client/drafts";
import {
  createTask,
  deleteTask,
  getTaskChanges,
  updateTask,
} from "../../../client/mutations/tasks";
import { chooseVersion } from "../../items/editing/chooseVersion";
import type { FieldConflict } from "../../items/editing/conflicts";
import { createRetryState } from "../../items/editing/editState";
import { saveEdits, saveNewItem } from "../../items/editing/saveEdits";
import { parseDueFields, toDueFields } from "../editor/taskForm";
import { toTaskConflict } from "../editor/taskConflicts";

export function toQuickAddValues(
  task: Pick<Task, "title" | "dueAt" | "dueAllDay">,
): QuickAddValues {
  return { title: task.title, dueAt: parseDueFields(task) };
}

function toRequestFields({ title, dueAt }: QuickAddValues) {
  return { title, ...toDueFields(dueAt) };
}

/** `formatValue` hides "Keep both", because the field holds the date's phrase as well as the title. */
function toFieldConflict(conflict: EditConflict): FieldConflict<QuickAddValues> {
  return { formatValue: ({ title }) => title, ...toTaskConflict<QuickAddValues>(conflict) };
}

/** Ignores a permanent error, which is normally the 404 of a task that was never stored. */
async function deleteTaskIfStored(client: Client, taskId: string): Promise<void> {
  try {
    await deleteTask(client, taskId);
  } catch (error) {
    if (!isPermanentError(error)) throw error;
  }
}

async function sendAttempt(
  client: Client,
  attempt: QuickAddAttempt,
  values: QuickAddValues,
): Promise<string | undefined> {
  const { taskId, sessionId, submissions } = attempt;
  client.drafts.setQuickAddAttempt({ ...attempt, submissions: [...submissions, values] });
  const store = createStore(() => createRetryState(submissions, values));
  await saveNewItem(store, values, async () => {
    const body = { id: taskId, assigneeId: client.userId, ...toRequestFields(values) };
    return toQuickAddValues(await createTask(client, sessionId, body));
  });
  const isSaved = await saveEdits(store, values, {
    async update(baseValues, editedValues) {
      const changes = getTaskChanges(toRequestFields(baseValues), toRequestFields(editedValues));
      if (Object.keys(changes).length === 0) return editedValues;
      return toQuickAddValues(await updateTask(client, taskId, changes));
    },
    toFieldConflict,
    chooseVersion,
  });
  return isSaved ? taskId : undefined;
}

/**
 * Creates a task assigned to the user, or updates the one that `earlierAttempt` stored. Resolves to
 * the task's id, or to undefined when the user dismisses a conflict.
 */
export async function saveQuickTask(
  client: Client,
  sessionId: string,
  values: QuickAddValues,
  earlierAttempt: QuickAddAttempt | undefined,
): Promise<string | undefined> {
  if (earlierAttempt?.sessionId === sessionId) {
    try {
      return await sendAttempt(client, earlierAttempt, values);
    } catch (error) {
      // The server answers 404 for the id of a task that has been deleted since.
      if (!hasStatus(error, 404)) throw error;
    }
  } else if (earlierAttempt) {
    // An update cannot change `sessionId`, so a retry in another session replaces the task.
    await deleteTaskIfStored(client, earlierAttempt.taskId);
  }
  return sendAttempt(client, { taskId: randomUUID(), sessionId, submissions: [] }, values);
}
