import type { Schemas } from "../../../api/types";
import type { TaskImport } from "../../../client/mutations/imports";
import type { Option } from "../../../ui/overlays/OptionList";
import { STATUS_OPTIONS, type TaskStatus } from "../../tasks/taskLabels";

type ImportField = Schemas["ImportField"];

/** In the picker's order: the most common fields first. */
const FIELDS: Record<ImportField, { label: string; description?: string }> = {
  title: { label: "Title" },
  description: { label: "Description", description: "The task's main text" },
  extra: { label: "In description", description: "Added as a line, with the column's name" },
  ignore: { label: "Leave out", description: "Not imported" },
  assignee: { label: "Assignee" },
  due: { label: "Due" },
  status: { label: "Status" },
  priority: { label: "Priority" },
  section: { label: "Section" },
  completed: { label: "Completed", description: "A tick, a yes or a date completes the task" },
  subtasks: { label: "Subtasks", description: "One on each line" },
  parent: { label: "Parent task", description: "Makes the row a subtask of that task" },
  repeat: { label: "Repeat" },
  section_order: { label: "Section order" },
  time_zone: { label: "Time zone" },
  assignee_email: { label: "Assignee email" },
  needs_approval: { label: "Needs approval" },
  approver: { label: "Approver" },
  approver_email: { label: "Approver email" },
  approval: { label: "Approval", description: "Requested, approved or rejected" },
  color: { label: "Color" },
};

export const FIELD_OPTIONS: Option<ImportField>[] = Object.entries(FIELDS).map(
  ([value, field]) => ({ value: value as ImportField, ...field }),
);

export const NOBODY_OPTION: Option<null> = {
  value: null,
  label: "Nobody",
  description: "The name is kept in the description",
};

export function listStatusOptions(format: TaskImport["format"]): Option<TaskStatus | null>[] {
  const noStatusOption =
    format === "trello"
      ? { value: null, label: "Section", description: "The list becomes a section" }
      : { value: null, label: "In description", description: "The task starts as Created" };
  return [...STATUS_OPTIONS, noStatusOption];
}
