import { useCallback } from "react";

import type { Schemas, Task } from "../../api/types";
import { executeInOrder, usePendingVariables } from "../../client/hooks/mutations";
import { useClient } from "../../client/hooks/useClient";
import { showError } from "../../ui/overlays/showError";

export type TaskChanges = Schemas["PatchedTaskUpdateRequest"];

export interface TaskUpdate {
  taskId: string;
  changes: TaskChanges;
}

const MUTATION_KEY = ["updateTask"];

interface UpdateTaskOptions {
  /** Awaited while the update still counts as pending. Refresh a list outside the cache here. */
  onSaved?: (task: Task) => unknown;
}

/**
 * Returns a stable function that saves `changes` and resolves to the saved task, or to undefined
 * after showing the refusal. Until then, `usePendingTaskUpdates` includes the update.
 */
export function useUpdateTask() {
  const { api, content, queryClient, sync } = useClient();

  return useCallback(
    (taskId: string, changes: TaskChanges, { onSaved }: UpdateTaskOptions = {}) => {
      async function saveChanges(): Promise<Task> {
        const task = await api.patch("/tasks/{taskId}", { path: { taskId }, body: changes });
        content.mergeItem("task", task);
        // The server renumbered the column, so the cached orders of the other tasks are stale.
        const wasRenumbered = (changes.boardOrder ?? task.boardOrder) !== task.boardOrder;
        if (wasRenumbered) await Promise.allSettled([sync.syncSession(task.sessionId)]);
        await onSaved?.(task);
        return task;
      }

      return executeInOrder(queryClient, {
        mutationKey: MUTATION_KEY,
        scopeId: taskId,
        variables: { taskId, changes } satisfies TaskUpdate,
        mutationFn: saveChanges,
      }).catch((error: unknown) => void showError(error));
    },
    [api, content, queryClient, sync],
  );
}

/** The updates that the server has not answered, oldest first. */
export function usePendingTaskUpdates(): TaskUpdate[] {
  return usePendingVariables<TaskUpdate>(MUTATION_KEY);
}

/** Overlays `updates` on `task`. Returns the same object when none applies. */
export function applyTaskUpdates<Item extends Task>(task: Item, updates: TaskUpdate[]): Item {
  return updates.reduce(
    (current, { taskId, changes }) => (taskId === task.id ? { ...current, ...changes } : current),
    task,
  );
}
