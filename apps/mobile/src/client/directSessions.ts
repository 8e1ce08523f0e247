import type { Session } from "../api/types";

/** Opening a conversation creates its session for both users, before either has written. */
export function isEmptyDirectSession(session: Session | undefined): boolean {
  return Boolean(session?.directUserId) && !session?.lastMessage;
}
