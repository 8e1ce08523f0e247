import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";

import { getErrorMessage, isPermanentError } from "../../../api/errors";
import { LIMITS } from "../../../api/generated/limits";
import type { Task } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { useClient } from "../../../client/hooks/useClient";
import { deleteTasks, duplicateTask, restoreTasks } from "../../../client/mutations/bulkTasks";
import { showError } from "../../../ui/overlays/showError";
import { showToast } from "../../../ui/overlays/showToast";
import { quoteTitle, showToastWithUndo } from "../../items/showUndoToast";
import { describeTasks, getDeletionQualifier } from "./describeTasks";
import { assignTasks, postponeTasks } from "./editActions";
import { moveToSession, pickAndMoveTasks } from "./moveActions";

type BulkAction = (client: Client, tasks: Task[]) => Promise<Task[] | undefined>;

async function deleteWithUndo(client: Client, tasks: Task[]): Promise<Task[]> {
  const taskIds = tasks.map(({ id }) => id);
  await deleteTasks(client, taskIds);
  const subject = [describeTasks(tasks), getDeletionQualifier(tasks)].filter(Boolean).join(" ");
  showToastWithUndo(`Deleted ${subject}`, async () => {
    await restoreTasks(client, taskIds);
    showToast({ message: `Restored ${subject}` });
  });
  return tasks;
}

function bindAction(client: Client, action: BulkAction) {
  return async (tasks: Task[]): Promise<Task[] | undefined> => {
    if (tasks.length > LIMITS.bulkTasks) {
      const message = `Select up to ${LIMITS.bulkTasks} tasks at a time.`;
      showToast({ tone: "danger", message });
      return undefined;
    }
    return action(client, tasks).catch((error: unknown) => void showError(error));
  };
}

/**
 * The actions on one task or several. Each shows its own sheets, its error or its Undo, and
 * resolves to the affected tasks, or to undefined when it is cancelled or fails.
 */
export function useTaskActions() {
  const client = useClient();
  const navigation = useNavigation();

  return useMemo(() => {
    function openTask({ sessionId, id }: Task) {
      navigation.navigate("Task", { sessionId, taskId: id });
    }

    async function saveCopy(task: Task, copyId: string): Promise<Task | undefined> {
      try {
        const copy = await duplicateTask(client, task.id, copyId);
        const action = copy && { label: "Open", onPress: () => openTask(copy) };
        showToast({ message: `Duplicated ${quoteTitle(task.title)}`, action });
        return copy;
      } catch (error) {
        // The copy may exist although its response was lost, so a retry repeats `copyId`.
        const retryAction = { label: "Retry", onPress: () => saveCopy(task, copyId) };
        const action = isPermanentError(error) ? undefined : retryAction;
        showToast({ tone: "danger", message: getErrorMessage(error), action });
        return undefined;
      }
    }

    return {
      openTask,
      duplicateTask: (task: Task) => saveCopy(task, randomUUID()),
      assignTasks: bindAction(client, assignTasks),
      postponeTasks: bindAction(client, postponeTasks),
      moveTasks: bindAction(client, pickAndMoveTasks),
      moveToSession: bindAction(client, moveToSession),
      deleteTasks: bindAction(client, deleteWithUndo),
    };
  }, [client, navigation]);
}
