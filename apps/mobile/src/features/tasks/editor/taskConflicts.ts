import type { EditConflict } from "../../../api/types";
import { toTextConflict, type FieldConflict } from "../../items/editing/conflicts";
import { formatDueDate } from "../formatDueDate";
import { parseDueFields, toDueFields, type TaskFormValues } from "./taskForm";

export function toTaskConflict<Values extends Pick<TaskFormValues, "dueAt">>(
  conflict: EditConflict,
): FieldConflict<Values> {
  if (conflict.field !== "schedule") return toTextConflict(conflict);
  return {
    name: "dueAt",
    storedValue: parseDueFields(conflict.stored ?? {}),
    label: "due date",
    formatValue: ({ dueAt }) => formatDueDate(toDueFields(dueAt)) ?? "No due date",
  };
}
