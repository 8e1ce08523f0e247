import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { ApiError, isRetryableStatus } from "../../../api/errors";
import type { Task } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { useClient } from "../../../client/hooks/useClient";
import { createTask, deleteTask } from "../../../client/mutations/tasks";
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
  const attemptRef = useRef<{ taskId: string; sessionId: string }>(null);

  async function createQuickTask({ sessionId, title, due }: QuickTaskValues): Promise<Task> {
    // An update cannot change `sessionId`, so a retry in another session replaces the task.
    if (attemptRef.current && attemptRef.current.sessionId !== sessionId) {
      await deleteTaskIfStored(client, attemptRef.current.taskId);
      attemptRef.current = null;
    }
    attemptRef.current ??= { taskId: randomUUID(), sessionId };
    const body = { id: attemptRef.current.taskId, title, assigneeId: client.userId, ...due };
    return createTask(client, sessionId, body);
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
