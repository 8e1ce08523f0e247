import type { Session } from "../../../api/types";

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
