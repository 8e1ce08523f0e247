import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";

import type { Task } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useSessionValue } from "../../../client/hooks/useSession";
import { showFormError } from "../../../ui/overlays/showError";
import { getChanges, toFormValues, toRequestFields, type TaskFormValues } from "./taskForm";

const FIELDS_WITH_ERRORS = [
  "title",
  "description",
  "status",
  "assigneeId",
  "dueAt",
  "sectionId",
  "needsApproval",
  "approverId",
] as const;

interface TaskFormOptions {
  sessionId: string;
  /** Undefined while creating. */
  task?: Task;
  initialValues?: Partial<Task>;
}

/** The form follows live changes to `task`, except in the fields that the user has edited. */
export function useTaskForm({ sessionId, task, initialValues = {} }: TaskFormOptions) {
  const { api, content } = useClient();
  const ownerId = useSessionValue(sessionId, (session) => session?.ownerId ?? "");
  const [newTaskId] = useState(() => randomUUID());
  const form = useForm<TaskFormValues>({
    values: toFormValues(task ?? initialValues, ownerId),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields, isSubmitting } = form.formState;

  function createTask(values: TaskFormValues): Promise<Task> {
    const { sourceMessageId } = values;
    const body = { ...toRequestFields(values), id: newTaskId, sourceMessageId };
    return api.post("/sessions/{sessionId}/tasks", { path: { sessionId }, body });
  }

  async function saveValues(values: TaskFormValues): Promise<Task> {
    // A repeated create returns the first attempt's task, so later edits follow as an update.
    const savedTask = task ?? (await createTask(values));
    const body = getChanges(toFormValues(savedTask, ownerId), values);
    if (Object.keys(body).length === 0) return savedTask;
    return api.patch("/tasks/{taskId}", { path: { taskId: savedTask.id }, body });
  }

  /** Saves the form with `overrides`. Resolves to false after showing what was refused. */
  async function saveTask(overrides: Partial<TaskFormValues> = {}): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      try {
        const savedTask = await saveValues({ ...values, ...overrides });
        content.mergeItem("task", savedTask);
        form.reset(toFormValues(savedTask, ownerId), { keepDirtyValues: false });
        isSaved = true;
      } catch (error) {
        showFormError(error, form, FIELDS_WITH_ERRORS);
      }
    })();
    return isSaved;
  }

  return { form, saveTask, isSaving: isSubmitting, isDirty: Object.keys(dirtyFields).length > 0 };
}
