/** Pure merge functions for a session's row in the Session List. */
import { replaceEqualDeep } from "@tanstack/react-query";

import type { Message, Session } from "../api/types";

const MAX_UNREAD_COUNT = 100;

export function getLastSequence(session: Session): number {
  return session.lastMessage?.sequence ?? 0;
}

/** Merges `fetched`, keeping a last message or a read marker in `cached` that is newer. */
export function mergeSummary(cached: Session | undefined, fetched: Session, userId: string) {
  if (!cached) return fetched;
  if (fetched.revision < cached.revision) return applyReadMarker(cached, fetched.readSequence);
  const current = cached.lastMessage ? applyMessage(fetched, cached.lastMessage, userId) : fetched;
  return replaceEqualDeep(cached, applyReadMarker(current, cached.readSequence));
}

export function applyMessage(session: Session, message: Message, userId: string): Session {
  const { lastMessage } = session;
  if (message.id === lastMessage?.id) {
    return message.revision > lastMessage.revision ? { ...session, lastMessage: message } : session;
  }
  if (message.sequence <= getLastSequence(session)) return session;
  const isUnread =
    message.authorId !== userId && !message.deleted && message.sequence > session.readSequence;
  return {
    ...session,
    lastMessage: message,
    updatedAt: message.createdAt,
    unreadCount: Math.min(session.unreadCount + Number(isUnread), MAX_UNREAD_COUNT),
  };
}

/** The marker only moves forward. A partly read session keeps an upper bound until refetched. */
export function applyReadMarker(session: Session, readSequence: number): Session {
  if (readSequence <= session.readSequence) return session;
  const remainingCount = Math.max(getLastSequence(session) - readSequence, 0);
  return { ...session, readSequence, unreadCount: Math.min(session.unreadCount, remainingCount) };
}
