import { isSameDay } from "date-fns/isSameDay";

import type { Task } from "../../../api/types";
import { formatDate } from "../../../lib/dateFormat";
import { describeRecurrenceShort } from "../../../lib/recurrence/describeRecurrence";
import { pluralize } from "../../../lib/text";
import {
  APPROVAL_APPEARANCE,
  PRIORITY_APPEARANCE,
  STATUS_APPEARANCE,
} from "../../tasks/taskLabels";
import type { CalendarEntry } from "../entries";
import { formatAgendaTime, formatEventLength } from "../entryText";
import { formatShortLocation } from "../eventLinks";

/** Omits the default status and priority. */
function listTaskDetails(task: Task) {
  const { approval, status, priority, recurrence, subtaskCount, doneSubtaskCount } = task;
  return [
    "Task",
    approval === "requested"
      ? APPROVAL_APPEARANCE.requested.label
      : status !== "created" && STATUS_APPEARANCE[status].shortLabel,
    (priority === "critical" || priority === "high") && PRIORITY_APPEARANCE[priority].label,
    recurrence && describeRecurrenceShort(recurrence),
    subtaskCount > 0 && `${doneSubtaskCount} of ${pluralize(subtaskCount, "subtask")}`,
  ];
}

/** "45 min · Studio" or "Task · 1 of 3 subtasks". Empty for an all-day event with no details. */
export function formatRowDetails(entry: CalendarEntry, day: Date, sessionName?: string): string {
  if (entry.kind === "task") {
    return [...listTaskDetails(entry.task), sessionName].filter(Boolean).join(" · ");
  }
  const { location, recurrence } = entry.event;
  const detail =
    formatShortLocation(location) || (recurrence && describeRecurrenceShort(recurrence));
  return [formatEventLength(entry, day), sessionName, detail].filter(Boolean).join(" · ");
}

/** The time column of an overdue task: "8 Jul", "Jul 2026", or its time if it was due today. */
export function formatOverdueTime(entry: CalendarEntry, now: Date): string {
  if (isSameDay(entry.start, now)) return formatAgendaTime(entry, now);
  const isSameYear = entry.start.getFullYear() === now.getFullYear();
  return formatDate(
    entry.start,
    isSameYear ? { day: "numeric", month: "short" } : { month: "short", year: "numeric" },
  );
}
