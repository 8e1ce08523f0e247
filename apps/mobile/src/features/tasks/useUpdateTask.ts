import { useCallback, useSyncExternalStore } from "react";

import type { Task } from "../../api/types";
import { executeInOrder, usePendingVariables } from "../../client/hooks/mutations";
import { useClient } from "../../client/hooks/useClient";
import { updateTask, type TaskChanges } from "../../client/mutations/tasks";
import { showError } from "../../ui/overlays/showError";

export interface TaskUpdate {
  taskId: string;
  changes: TaskChanges;
}

const MUTATION_KEY = ["updateTask"];

/**
 * Returns a stable function that saves `changes` and resolves to the saved task, or to undefined
 * after showing the error. Until then, `usePendingTaskUpdates` includes the update.
 */
export function useUpdateTask() {
  const client = useClient();

  return useCallback(
    (taskId: string, changes: TaskChanges): Promise<Task | undefined> =>
      executeInOrder(client.queryClient, {
        mutationKey: MUTATION_KEY,
        scopeId: taskId,
        variables: { taskId, changes } satisfies TaskUpdate,
        mutationFn: () => updateTask(client, taskId, changes),
      }).catch((error: unknown) => void showError(error)),
    [client],
  );
}

/** The pending updates, oldest first. */
export function usePendingTaskUpdates(): TaskUpdate[] {
  return usePendingVariables<TaskUpdate>(MUTATION_KEY);
}

/** The status of `task` with its pending updates. An update of another task causes no render. */
export function usePendingStatus(task: Task): Task["status"] {
  const cache = useClient().queryClient.getMutationCache();
  return useSyncExternalStore(cache.subscribe, () => {
    const mutations = cache.findAll({ mutationKey: MUTATION_KEY, status: "pending" });
    const updates = mutations.map(({ state }) => state.variables as TaskUpdate);
    return applyTaskUpdates(task, updates).status;
  });
}

/** Overlays `updates` on `task`. Returns the same object when none applies. */
export function applyTaskUpdates<Item extends Task>(task: Item, updates: TaskUpdate[]): Item {
  return updates.reduce(
    (current, { taskId, changes }) => (taskId === task.id ? { ...current, ...changes } : current),
    task,
  );
}
