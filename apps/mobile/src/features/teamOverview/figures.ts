import type { Schemas } from "../../api/types";
import { parseCalendarDate } from "../../lib/calendarDate";
import { formatCompactDay } from "../../lib/dateFormat";
import { formatNumber } from "../../lib/text";

export type TaskCounts = Schemas["TaskCounts"];
/** `identity` tells the person from another of the same name. */
export type PersonLoad = Schemas["PersonLoad"] & { identity?: string };
export type SessionProgress = Schemas["SessionProgress"];
export type Overview = Omit<Schemas["Overview"], "users" | "people"> & { people: PersonLoad[] };
export type Figure = keyof TaskCounts;

/** Whose tasks a figure counts. Without a field, those of every session that the user can reach. */
export type Scope = Partial<Record<"accountId" | "assigneeId" | "sessionId", string>>;

export const FIGURE_TEXTS: Record<
  Figure,
  { label: string; emptyTitle: string; showLabel: string }
> = {
  open: { label: "Open", emptyTitle: "No open tasks", showLabel: "Show open tasks" },
  overdue: { label: "Overdue", emptyTitle: "Nothing is overdue", showLabel: "Show overdue tasks" },
  thisWeek: {
    label: "This week",
    emptyTitle: "Nothing more is due this week",
    showLabel: "Show this week's tasks",
  },
  blocked: { label: "Blocked", emptyTitle: "Nothing is blocked", showLabel: "Show blocked tasks" },
  unassigned: {
    label: "Unassigned",
    emptyTitle: "Every task has someone on it",
    showLabel: "Show unassigned tasks",
  },
  completed: {
    label: "Completed",
    emptyTitle: "Nothing is completed yet",
    showLabel: "Show completed tasks",
  },
};

export const TOTAL_FIGURES = ["overdue", "blocked", "unassigned"] as const;

/** The figures that the task list of `scope` offers. */
export function listFigures({ assigneeId, sessionId }: Scope): readonly Figure[] {
  if (assigneeId) return ["open", "overdue", "thisWeek", "blocked"];
  return sessionId ? ["open", "completed", ...TOTAL_FIGURES] : TOTAL_FIGURES;
}

/** What follows a person's overdue count. Empty if that count says everything. */
export function describeLoad({ open, overdue, thisWeek }: PersonLoad): string {
  if (thisWeek > 0) return `${formatNumber(thisWeek)} this week`;
  if (open === 0) return "No open tasks";
  return open > overdue ? `${formatNumber(open)} open` : "";
}

/** What follows a session's overdue count. Empty if that count says everything. */
export function describeProgress(progress: SessionProgress, now: Date): string {
  const { open, overdue, blocked, nextDueDate } = progress;
  if (blocked > 0) return `${formatNumber(blocked)} blocked`;
  if (nextDueDate !== null) {
    const day = formatCompactDay(parseCalendarDate(nextDueDate), now);
    const dayInSentence = day === "Today" || day === "Tomorrow" ? day.toLowerCase() : day;
    return `${overdue > 0 ? "next" : "Next"} due ${dayInSentence}`;
  }
  if (open === 0) return "All done";
  return open > overdue ? `${formatNumber(open)} open` : "";
}

/** Rounded down, so that 100 means that no task is open. */
export function getCompletedPercent({ open, completed }: TaskCounts): number {
  return Math.floor((100 * completed) / (open + completed));
}
