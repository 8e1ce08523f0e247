import { useMutationState } from "@tanstack/react-query";
import { useCallback } from "react";

import type { Schemas, Task } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { showError } from "../common/showError";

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

      // Not useMutation, whose scope is fixed per hook: each task's updates are sent in order.
      return queryClient
        .getMutationCache()
        .build<Task, unknown, TaskUpdate, unknown>(queryClient, {
          mutationKey: MUTATION_KEY,
          mutationFn: saveChanges,
          scope: { id: taskId },
          gcTime: 0,
        })
        .execute({ taskId, changes })
        .catch((error: unknown) => void showError(error));
    },
    [api, content, queryClient, sync],
  );
}

/** The unanswered updates, oldest first. A refused one leaves the list, which is its rollback. */
export function usePendingTaskUpdates(): TaskUpdate[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: "pending" },
    select: (mutation) => mutation.state.variables as TaskUpdate,
  });
}

/** Overlays `updates` on `task`. Returns the same object when none applies. */
export function applyTaskUpdates<Item extends Task>(task: Item, updates: TaskUpdate[]): Item {
  return updates.reduce(
    (current, { taskId, changes }) => (taskId === task.id ? { ...current, ...changes } : current),
    task,
  );
}
