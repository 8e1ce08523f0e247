import type { Task } from "../../api/types";
import type { Tone } from "../../theme/themes";
import type { Option } from "../../ui/overlays/OptionList";

export type TaskStatus = Task["status"];
export type Priority = Task["priority"];

interface Appearance {
  label: string;
  tone: Tone;
}

/** In the order of the board's columns. */
export const TASK_STATUSES = ["created", "wip", "pending", "blocked", "completed"] as const;

export const STATUS_APPEARANCE: Record<TaskStatus, Appearance & { shortLabel: string }> = {
  created: { label: "Created", shortLabel: "Created", tone: "neutral" },
  wip: { label: "Work In Progress", shortLabel: "WIP", tone: "accent" },
  pending: { label: "Pending", shortLabel: "Pending", tone: "warning" },
  blocked: { label: "Blocked", shortLabel: "Blocked", tone: "danger" },
  completed: { label: "Completed", shortLabel: "Completed", tone: "success" },
};

export const PRIORITIES = ["critical", "high", "medium", "low"] as const;

export const PRIORITY_APPEARANCE: Record<Priority, Appearance> = {
  critical: { label: "Critical", tone: "danger" },
  high: { label: "High", tone: "warning" },
  medium: { label: "Medium", tone: "accent" },
  low: { label: "Low", tone: "neutral" },
};

export const APPROVAL_APPEARANCE: Record<Task["approval"], Appearance> = {
  none: { label: "Needs approval", tone: "neutral" },
  requested: { label: "Awaiting approval", tone: "warning" },
  approved: { label: "Approved", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
};

export const STATUS_OPTIONS: Option<TaskStatus>[] = TASK_STATUSES.map((value) => ({
  value,
  label: STATUS_APPEARANCE[value].label,
}));

export const PRIORITY_OPTIONS: Option<Priority>[] = PRIORITIES.map((value) => ({
  value,
  label: PRIORITY_APPEARANCE[value].label,
}));
