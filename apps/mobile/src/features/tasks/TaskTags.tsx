import Calendar from "lucide-react-native/icons/calendar";
import Flag from "lucide-react-native/icons/flag";

import type { Task } from "../../api/types";
import { Tag } from "../../ui/Tag";
import { useNow } from "../../ui/useNow";
import { isOverdue, type DueFields } from "./dueDate";
import { formatDueDate } from "./formatDueDate";
import { PRIORITY_APPEARANCE, STATUS_APPEARANCE } from "./taskLabels";

export function StatusTag({ status }: Pick<Task, "status">) {
  const { label, tone } = STATUS_APPEARANCE[status];
  return <Tag label={label} tone={tone} />;
}

export function PriorityTag({ priority }: Pick<Task, "priority">) {
  const { label, tone } = PRIORITY_APPEARANCE[priority];
  return <Tag label={label} tone={tone} icon={Flag} accessibilityLabel={`${label} priority`} />;
}

/** Renders nothing when `dueAt` is null. */
export function DueTag({ task }: { task: DueFields & Pick<Task, "status"> }) {
  const now = useNow();
  const label = formatDueDate(task, now);
  if (label === null) return null;
  const isTaskOverdue = isOverdue(task, now);
  return (
    <Tag
      label={label}
      icon={Calendar}
      tone={isTaskOverdue ? "danger" : "neutral"}
      accessibilityLabel={`${isTaskOverdue ? "Overdue since" : "Due"} ${label}`}
    />
  );
}
