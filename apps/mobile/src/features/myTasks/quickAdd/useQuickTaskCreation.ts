import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { ApiError, isRetryableStatus } from "../../../api/errors";
import type { Task } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import type { QuickAddAttempt } from "../../../client/drafts";
import { useClient } from "../../../client/hooks/useClient";
import { createOrUpdateTask, deleteTask } from "../../../client/mutations/tasks";
import { showError } from "../../../ui/overlays/showError";
import type { DueFields } from "../../tasks/dueDate";
import { refetchMyTasks } from "../useMyTasks";

interface QuickTaskValues {
  sessionId: string;
  title: string;
  due: DueFields;
}

/** Ignores a permanent error, which is normally the 404 of a task that was never stored. */
async function deleteTaskIfStored(client: Client, taskId: string): Promise<void> {
  try {
    await deleteTask(client, taskId);
  } catch (error) {
    if (!(error instanceof ApiError) || isRetryableStatus(error.status)) throw error;
  }
}

/** Creates one task assigned to the user, however many attempts lose their response. */
export function useQuickTaskCreation(onCreated: (task: Task) => void) {
  const client = useClient();
  const hasSubmittedRef = useRef(false);

  /** In a reopened sheet, another `title` is another task, which must not overwrite the first. */
  function findEarlierAttempt(title: string): QuickAddAttempt | undefined {
    const attempt = client.drafts.store.getState().quickAddAttempt;
    return hasSubmittedRef.current || attempt?.title === title ? attempt : undefined;
  }

  async function createQuickTask({ sessionId, title, due }: QuickTaskValues): Promise<Task> {
    const attempt = findEarlierAttempt(title);
    hasSubmittedRef.current = true;
    // An update cannot change `sessionId`, so a retry in another session replaces the task.
    if (attempt && attempt.sessionId !== sessionId)
      await deleteTaskIfStored(client, attempt.taskId);
    const taskId = attempt?.sessionId === sessionId ? attempt.taskId : randomUUID();
    client.drafts.setQuickAddAttempt({ taskId, sessionId, title });
    const body = { id: taskId, title, assigneeId: client.userId, ...due };
    return createOrUpdateTask(client, sessionId, body);
  }

  return useMutation({
    mutationFn: createQuickTask,
    onSuccess(task) {
      void refetchMyTasks(client);
      client.drafts.setQuickAddText("");
      onCreated(task);
    },
    onError: showError,
  });
}
