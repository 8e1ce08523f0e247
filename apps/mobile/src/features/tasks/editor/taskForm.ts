/** Converts between a task and the values of its form. */
import type { Task } from "../../../api/types";
import { getTaskChanges, type TaskChanges } from "../../../client/mutations/tasks";
import { DEFAULT_ITEM_COLOR } from "../../../theme/palettes";
import type { DueFields } from "../dueDate";

const DAY_KEY_LENGTH = "yyyy-mm-dd".length;

export interface TaskFormValues extends Pick<
  Task,
  | "title"
  | "description"
  | "status"
  | "assigneeId"
  | "recurrence"
  | "priority"
  | "sectionId"
  | "color"
  | "needsApproval"
  | "sourceMessageId"
> {
  approverId: string;
  /**
   * "yyyy-mm-dd" for a date-only value, and an ISO instant otherwise. One field, so that a live
   * update cannot combine another user's `dueAllDay` with this form's `dueAt`.
   */
  dueAt: string | null;
}

export function parseDueFields({ dueAt, dueAllDay }: Partial<DueFields>): string | null {
  return (dueAllDay ? dueAt?.slice(0, DAY_KEY_LENGTH) : dueAt) ?? null;
}

export function toFormValues(task: Partial<Task>, ownerId: string): TaskFormValues {
  return {
    title: task.title ?? "",
    description: task.description ?? "",
    status: task.status ?? "created",
    assigneeId: task.assigneeId ?? null,
    dueAt: parseDueFields(task),
    recurrence: task.recurrence ?? null,
    priority: task.priority ?? "medium",
    sectionId: task.sectionId ?? null,
    color: task.color ?? DEFAULT_ITEM_COLOR,
    needsApproval: task.needsApproval ?? false,
    approverId: task.approverId ?? ownerId,
    sourceMessageId: task.sourceMessageId ?? null,
  };
}

export function toDueFields(dueValue: string | null): DueFields {
  return {
    dueAt: dueValue && new Date(dueValue).toISOString(),
    dueAllDay: dueValue?.length === DAY_KEY_LENGTH,
  };
}

export function toRequestFields(values: TaskFormValues) {
  const { dueAt, approverId, sourceMessageId, ...otherValues } = values;
  return {
    ...otherValues,
    ...toDueFields(dueAt),
    ...(values.needsApproval && { approverId }),
  };
}

export function getChanges(baseValues: TaskFormValues, values: TaskFormValues): TaskChanges {
  return getTaskChanges(toRequestFields(baseValues), toRequestFields(values));
}
