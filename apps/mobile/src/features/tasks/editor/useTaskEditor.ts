import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from "react";
import type { FieldPath } from "react-hook-form";

import type { Task } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useIsEditable, useSessionValue } from "../../../client/hooks/useSession";
import { updateSubtasks } from "../../../client/mutations/checklists";
import { createTask, refreshTask, updateTask } from "../../../client/mutations/tasks";
import { showToast } from "../../../ui/overlays/showToast";
import { useIsForeground } from "../../chat/useIsForeground";
import { getRowsError, rebaseChecklistEdits } from "../../checklists/checklistForm";
import { useItemEditor } from "../../items/useItemEditor";
import { useSubtasks } from "../subtasks/useSubtasks";
import {
  copyEditorValues,
  getEditorChanges,
  getTaskValues,
  listSubtaskFieldNames,
  listSubtasks,
  toEditorConflict,
  toEditorValues,
  type EditedTask,
  type EditorChanges,
  type EditorValues,
} from "./editorValues";
import { toRequestFields, type TaskFormValues } from "./taskForm";
import { useInputFocus } from "./useInputFocus";

export interface TaskEditorProps {
  sessionId: string;
  /** Undefined while creating. */
  task?: Task;
  initialValues?: Partial<Task>;
  /** Set once the task is deleted. It replaces the editor unless there are unsaved changes. */
  deletedScreen?: ReactElement;
  onCreated?: (taskId: string) => void;
}

export type TaskEditorState = ReturnType<typeof useTaskEditor>;

function validateSubtasks(values: EditorValues): boolean {
  const message = getRowsError(listSubtasks(values), "Subtask");
  if (message) showToast({ tone: "danger", message });
  return !message;
}

/** A new task is saved as a whole, and an existing one field by field. */
export function useTaskEditor(props: TaskEditorProps) {
  const { sessionId, task, initialValues = {}, deletedScreen, onCreated } = props;
  const client = useClient();
  const ownerId = useSessionValue(sessionId, (session) => session?.ownerId ?? "");
  const canEdit = useIsEditable(sessionId);
  const isDeleted = deletedScreen !== undefined;
  const isAutoSaved = task !== undefined && canEdit && !isDeleted;
  const subtasks = useSubtasks(sessionId, task);
  const { checklist } = subtasks;
  const item = useMemo(() => task && { id: task.id, task, checklist }, [task, checklist]);
  const typing = useInputFocus();
  const [ownContentVersions, setOwnContentVersions] = useState<number[]>([]);

  async function createItem(id: string, values: EditorValues): Promise<EditedTask> {
    const { sourceMessageId } = values;
    const fields = { ...toRequestFields(getTaskValues(values)), id, sourceMessageId };
    const createdTask = await createTask(client, sessionId, fields);
    const items = listSubtasks(values);
    const created = items.length > 0 ? await updateSubtasks(client, id, { items }) : undefined;
    onCreated?.(id);
    return { id, task: createdTask, checklist: created };
  }

  async function updateItem(id: string, changes: EditorChanges): Promise<EditedTask> {
    const savedTask = changes.task && (await updateTask(client, id, changes.task));
    if (savedTask && (changes.task?.title ?? changes.task?.description) !== undefined) {
      setOwnContentVersions((versions) => [...versions, savedTask.contentVersion]);
    }
    if (changes.subtasks) await updateSubtasks(client, id, changes.subtasks);
    return getCachedItem(id);
  }

  /** The cache has the responses of earlier saves, which this render may predate. */
  async function getCachedItem(id: string): Promise<EditedTask> {
    const items = client.content.getContent(sessionId)?.items;
    return {
      id,
      task: items?.task[id] ?? (await refreshTask(client, id)),
      checklist: Object.values(items?.checklist ?? {}).find(({ taskId }) => taskId === id),
    };
  }

  const editor = useItemEditor<EditedTask, EditorValues, EditorChanges>({
    noun: "task",
    item,
    isDeleted,
    shouldSaveOnLeave: isAutoSaved,
    newItemValues: toEditorValues(initialValues, [], ownerId),
    toValues: (saved) => toEditorValues(saved.task, saved.checklist?.items ?? [], ownerId),
    getChanges: getEditorChanges,
    rebaseEdits: rebaseChecklistEdits,
    toFieldConflict: toEditorConflict,
    listTexts: (values) => [
      values.title,
      values.description,
      ...listSubtasks(values).map(({ text }) => text),
    ],
    create: createItem,
    copyValues: copyEditorValues,
    update: updateItem,
    shouldSave: validateSubtasks,
    errorFieldNames: ["title", "description"],
  });

  function changeProperties(values: Partial<TaskFormValues>) {
    if (isAutoSaved) void editor.saveFields(values);
    else editor.setValues(values);
  }

  async function saveText(names: FieldPath<EditorValues>[]): Promise<boolean> {
    return isAutoSaved && editor.saveEnteredFields(names);
  }

  // An input gets no blur when the app is left, and the system may end the app at any time after.
  const isForeground = useIsForeground();
  const saveTypedText = useEffectEvent(() => {
    if (!typing.isTyping) return;
    void saveText(["title", "description", ...listSubtaskFieldNames(editor.form.getValues())]);
  });
  useEffect(() => {
    if (!isForeground) saveTypedText();
  }, [isForeground]);

  return {
    ...editor,
    sessionId,
    /** Undefined while creating, and once the task is deleted. */
    task: isDeleted ? undefined : task,
    isNew: task === undefined,
    canEdit,
    isAutoSaved,
    subtasks,
    typing,
    ownContentVersions,
    changeProperties,
    saveText,
  };
}
