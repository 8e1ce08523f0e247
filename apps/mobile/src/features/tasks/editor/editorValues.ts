/** The task screen's values: the task's own, and its subtasks as the rows of a checklist. */
import { randomUUID } from "expo-crypto";
import type { FieldPath } from "react-hook-form";

import type { Checklist, EditConflict, Task } from "../../../api/types";
import {
  getChecklistChanges,
  type ChecklistChanges,
} from "../../../client/mutations/checklistChanges";
import type { TaskChanges } from "../../../client/mutations/tasks";
import {
  hasText,
  listRows,
  toChecklistValues,
  toFieldConflict,
  type ChecklistValues,
  type Row,
} from "../../checklists/checklistForm";
import type { FieldConflict } from "../../items/editing/conflicts";
import { toTaskConflict } from "./taskConflicts";
import { getChanges, toFormValues, type TaskFormValues } from "./taskForm";

export type EditorValues = TaskFormValues & ChecklistValues;

export interface EditedTask {
  id: string;
  task: Task;
  checklist: Checklist | undefined;
}

/** The body of each request that a save needs. */
export interface EditorChanges {
  task?: TaskChanges;
  subtasks?: ChecklistChanges;
}

function isSubtaskFieldName(name: string): boolean {
  return name === "order" || name.startsWith("text_") || name.startsWith("done_");
}

function combineValues(taskValues: TaskFormValues, items: Row[]): EditorValues {
  return { ...toChecklistValues({ title: taskValues.title, items }), ...taskValues };
}

export function toEditorValues(task: Partial<Task>, items: Row[], ownerId: string): EditorValues {
  return combineValues(toFormValues(task, ownerId), items);
}

export function getTaskValues(values: EditorValues): TaskFormValues {
  const taskValues = { ...values };
  for (const name of Object.keys(values).filter(isSubtaskFieldName)) {
    Reflect.deleteProperty(taskValues, name);
  }
  return taskValues;
}

/** Blank rows are dropped. */
export function listSubtasks(values: EditorValues): Row[] {
  return listRows(values).filter(hasText);
}

/** The fields that save the subtasks. A blank row is being typed, so it and the order wait. */
export function listSubtaskFieldNames(values: EditorValues): FieldPath<EditorValues>[] {
  const blankRows = listRows(values).filter((row) => !hasText(row));
  const skippedNames = blankRows.flatMap(({ id }) => ["order", `text_${id}`, `done_${id}`]);
  const names = Object.keys(values) as FieldPath<EditorValues>[];
  return names.filter((name) => isSubtaskFieldName(name) && !skippedNames.includes(name));
}

export function copyEditorValues(values: EditorValues): EditorValues {
  const items = listSubtasks(values).map((row) => ({ ...row, id: randomUUID() }));
  return combineValues(getTaskValues(values), items);
}

export function getEditorChanges(baseValues: EditorValues, values: EditorValues): EditorChanges {
  const task = getChanges(getTaskValues(baseValues), getTaskValues(values));
  const subtasks = getChecklistChanges(
    { title: "", items: listSubtasks(baseValues) },
    { title: "", items: listSubtasks(values) },
  );
  return {
    ...(Object.keys(task).length > 0 && { task }),
    ...(Object.keys(subtasks).length > 0 && { subtasks }),
  };
}

export function toEditorConflict(conflict: EditConflict): FieldConflict<EditorValues> {
  if (conflict.itemId === null) return toTaskConflict(conflict);
  return { ...toFieldConflict(conflict, randomUUID), label: "subtask" };
}
