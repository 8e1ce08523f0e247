import type { Session } from "../../api/types";
import type { Tone } from "../../theme/themes";

export type SessionStatus = Session["status"];
export type SessionType = Session["type"];

export const SESSION_STATUSES: Record<SessionStatus, { label: string; tone: Tone }> = {
  active: { label: "Active", tone: "success" },
  on_hold: { label: "On hold", tone: "warning" },
  done: { label: "Done", tone: "accent" },
};

/** An archived session keeps its `status`, but is shown as archived. */
export function getStatusAppearance(
  status: SessionStatus,
  isArchived: boolean,
): { label: string; tone: Tone } {
  return isArchived ? { label: "Archived", tone: "neutral" } : SESSION_STATUSES[status];
}

export const SESSION_TYPES: Record<SessionType, { label: string; description: string }> = {
  full: { label: "Full", description: "Chat with tasks, a calendar and files." },
  chat: { label: "Chat", description: "Just messages, photos and checklists." },
};

export const STATUS_VALUES = Object.keys(SESSION_STATUSES) as SessionStatus[];
export const TYPE_VALUES = Object.keys(SESSION_TYPES) as SessionType[];
