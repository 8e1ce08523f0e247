import type { ReactElement } from "react";

import type { Task } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useSessionValue } from "../../../client/hooks/useSession";
import { createTask, updateTask } from "../../../client/mutations/tasks";
import { useItemEditor } from "../../items/useItemEditor";
import { toTaskConflict } from "./taskConflicts";
import { getChanges, toFormValues, toRequestFields } from "./taskForm";

const ERROR_FIELD_NAMES = [
  "title",
  "description",
  "status",
  "assigneeId",
  "dueAt",
  "sectionId",
  "needsApproval",
  "approverId",
] as const;

export interface TaskEditorProps {
  sessionId: string;
  /** Undefined while creating. */
  task?: Task;
  initialValues?: Partial<Task>;
  /** Set once the task is deleted. It replaces the editor unless there are unsaved changes. */
  deletedScreen?: ReactElement;
  onCreated?: (taskId: string) => void;
}

export function useTaskEditor(props: TaskEditorProps) {
  const { sessionId, task, initialValues = {}, deletedScreen, onCreated } = props;
  const client = useClient();
  const ownerId = useSessionValue(sessionId, (session) => session?.ownerId ?? "");
  return useItemEditor({
    noun: "task",
    item: task,
    isDeleted: deletedScreen !== undefined,
    newItemValues: toFormValues(initialValues, ownerId),
    toValues: (savedTask) => toFormValues(savedTask, ownerId),
    getChanges,
    toFieldConflict: toTaskConflict,
    listTexts: ({ title, description }) => [title, description],
    async create(id, values) {
      const { sourceMessageId } = values;
      const fields = { ...toRequestFields(values), id, sourceMessageId };
      const createdTask = await createTask(client, sessionId, fields);
      onCreated?.(id);
      return createdTask;
    },
    update: (id, changes) => updateTask(client, id, changes),
    errorFieldNames: ERROR_FIELD_NAMES,
  });
}
