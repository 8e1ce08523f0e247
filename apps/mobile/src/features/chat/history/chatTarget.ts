import type { Session } from "../../../api/types";

/** Fewer new messages than this usually fit on the screen, so the list stays at its end. */
export const BACKLOG_SIZE = 5;

/** Where the history opens. */
export type ChatTarget =
  | { type: "latest" }
  | { type: "message"; messageId: string }
  /** The first unread message after `readSequence`. */
  | { type: "unread"; readSequence: number };

export function getDefaultTarget(session: Session | undefined): ChatTarget {
  return session?.unreadCount
    ? { type: "unread", readSequence: session.readSequence }
    : { type: "latest" };
}
