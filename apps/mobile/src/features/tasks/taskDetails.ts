import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import Flag from "lucide-react-native/icons/flag";
import Layers from "lucide-react-native/icons/layers";
import ListChecks from "lucide-react-native/icons/list-checks";
import MessageSquare from "lucide-react-native/icons/message-square";
import Paperclip from "lucide-react-native/icons/paperclip";
import Repeat from "lucide-react-native/icons/repeat";
import Stamp from "lucide-react-native/icons/stamp";

import type { Task } from "../../api/types";
import { formatTime } from "../../lib/dateFormat";
import { describeRecurrenceShort } from "../../lib/recurrence/describeRecurrence";
import { pluralize } from "../../lib/text";
import type { Tone } from "../../theme/themes";
import { isOverdue } from "./dueDate";
import { formatCompactDueDate, formatDueDate } from "./formatDueDate";
import { APPROVAL_APPEARANCE, PRIORITY_APPEARANCE, STATUS_APPEARANCE } from "./taskLabels";

export interface TaskDetail {
  key: string;
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

interface DetailOptions {
  now: Date;
  /** False where a column or a checkbox shows the status. */
  hasStatus: boolean;
  /** False where a heading names the day. */
  hasDueDay?: boolean;
  /** For a row, whose details share one line: short dates and a short status. */
  isCompact?: boolean;
  sectionName?: string;
}

function getDueDetail(
  task: Task,
  { now, hasDueDay = true, isCompact }: DetailOptions,
): TaskDetail | null {
  const dueLabel = formatDueDate(task, now);
  if (task.dueAt === null || dueLabel === null || (task.dueAllDay && !hasDueDay)) return null;
  const isTaskOverdue = isOverdue(task, now);
  const dayLabel = (isCompact && formatCompactDueDate(task, now)) || dueLabel;
  return {
    key: "due",
    label: hasDueDay ? dayLabel : formatTime(task.dueAt),
    accessibilityLabel: `${isTaskOverdue ? "Overdue since" : "Due"} ${dueLabel}`,
    icon: Calendar,
    tone: isTaskOverdue ? "danger" : "neutral",
  };
}

function getStatusDetail(status: Task["status"], isCompact = false): TaskDetail {
  const { label, shortLabel, tone } = STATUS_APPEARANCE[status];
  return { key: "status", label: isCompact ? shortLabel : label, accessibilityLabel: label, tone };
}

/** What a card or a row shows under the title. Default values and zero counts are left out. */
export function listTaskDetails(task: Task, options: DetailOptions): TaskDetail[] {
  const { hasStatus, isCompact, sectionName } = options;
  const { status, priority, subtaskCount, doneSubtaskCount, attachmentCount } = task;
  // `replyCount` includes the messages of attachments, which have their own detail.
  const commentCount = task.replyCount - attachmentCount;
  const isOpen = status !== "completed";
  // "Awaiting approval" implies Pending.
  const isStatusShown = hasStatus && status !== "created" && task.approval !== "requested";

  const details: (TaskDetail | false | null)[] = [
    isStatusShown && getStatusDetail(status, isCompact),
    isOpen &&
      task.needsApproval && { key: "approval", icon: Stamp, ...APPROVAL_APPEARANCE[task.approval] },
    getDueDetail(task, options),
    task.recurrence !== null && {
      key: "repeat",
      icon: Repeat,
      label: describeRecurrenceShort(task.recurrence),
    },
    isOpen &&
      priority !== "medium" && {
        key: "priority",
        icon: Flag,
        accessibilityLabel: `${PRIORITY_APPEARANCE[priority].label} priority`,
        ...PRIORITY_APPEARANCE[priority],
      },
    subtaskCount > 0 && {
      key: "subtasks",
      icon: ListChecks,
      label: `${doneSubtaskCount}/${subtaskCount}`,
      accessibilityLabel: `${doneSubtaskCount} of ${pluralize(subtaskCount, "subtask")} done`,
    },
    attachmentCount > 0 && {
      key: "attachments",
      icon: Paperclip,
      label: String(attachmentCount),
      accessibilityLabel: pluralize(attachmentCount, "attachment"),
    },
    commentCount > 0 && {
      key: "replies",
      icon: MessageSquare,
      label: String(commentCount),
      accessibilityLabel: pluralize(commentCount, "reply", "replies"),
    },
    sectionName !== undefined && {
      key: "section",
      icon: Layers,
      label: sectionName,
      accessibilityLabel: `Section ${sectionName}`,
    },
  ];
  return details.filter((detail) => detail !== false && detail !== null);
}
