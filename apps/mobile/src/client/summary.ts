/** Pure merge functions for a session's row in the Session List. */
import { LIMITS } from "../api/generated/limits";
import type { Message, Session } from "../api/types";
import { continuesCardGroup, isMentionByOther } from "./unread";

export type ReadMarker = Pick<Session, "readSequence" | "readVersion">;

/** `version` is the `readVersion` at the time. A later mark as unread cancels the change. */
export type ReadChange = { sessionId: string; sequence: number; version: number } & (
  | { type: "read" }
  /** Unlike "read", it leaves all mentions but these unread. */
  | { type: "seen"; mentionSequences: number[] }
  /** Its counts come from the cached messages, and stand in until the session is refetched. */
  | { type: "unread"; unreadCount: number; mentionSequences: number[] }
);

export function hasUnread({ unreadCount, unreadMentionSequences }: Session): boolean {
  return unreadCount > 0 || unreadMentionSequences.length > 0;
}

export function getLastSequence(session: Session): number {
  return session.lastMessage?.sequence ?? 0;
}

/**
 * The last message, if its event is the session's latest. That revision then changed nothing else,
 * because the shared revision of a bulk write is always followed by that of a `session:update`.
 */
export function getLatestEventMessage({ lastMessage, revision }: Session): Message | undefined {
  return lastMessage?.revision === revision ? lastMessage : undefined;
}

/** Merges `fetched`, keeping a last message in `cached` that is newer. */
export function mergeSummary(cached: Session | undefined, fetched: Session, userId: string) {
  if (!cached) return fetched;
  if (fetched.revision < cached.revision) return applyReadMarker(cached, fetched);
  return cached.lastMessage ? applyMessage(fetched, cached.lastMessage, userId) : fetched;
}

function addMentions(session: Session, sequences: number[]): Session {
  if (sequences.length === 0) return session;
  const merged = [...new Set([...sequences, ...session.unreadMentionSequences])];
  const unreadMentionSequences = merged.sort((a, b) => b - a).slice(0, LIMITS.unreadMentions);
  return { ...session, unreadMentionSequences };
}

function removeMentions(session: Session, isRead: (sequence: number) => boolean): Session {
  const sequences = session.unreadMentionSequences;
  if (!sequences.some(isRead)) return session;
  return { ...session, unreadMentionSequences: sequences.filter((value) => !isRead(value)) };
}

export function applyMessage(session: Session, message: Message, userId: string): Session {
  const { lastMessage, readSequence } = session;
  if (message.id === lastMessage?.id) {
    return message.revision > lastMessage.revision ? { ...session, lastMessage: message } : session;
  }
  if (message.sequence <= getLastSequence(session)) return session;
  const isUnread =
    message.authorId !== userId && !message.deleted && message.sequence > readSequence;
  const isInUnreadGroup =
    message.sequence > readSequence + 1 && continuesCardGroup(lastMessage, message);
  const unreadCount = session.unreadCount + Number(isUnread && !isInUnreadGroup);
  return {
    ...addMentions(
      session,
      isUnread && isMentionByOther(message, userId) ? [message.sequence] : [],
    ),
    lastMessage: message,
    updatedAt: message.createdAt,
    unreadCount: Math.min(unreadCount, LIMITS.unreadCount),
  };
}

/**
 * Within one `readVersion`, the marker only moves forward. Unless it is at the last message, the
 * unread count is an estimate until the session is refetched.
 */
export function applyReadMarker(session: Session, marker: ReadMarker): Session {
  const { readSequence, readVersion } = marker;
  const isMarkedUnread = readVersion > session.readVersion;
  const hasAdvanced = readVersion === session.readVersion && readSequence > session.readSequence;
  if (!isMarkedUnread && !hasAdvanced) return session;
  const remainingCount = Math.max(getLastSequence(session) - readSequence, 0);
  const unreadCount = Math.max(session.unreadCount, Number(isMarkedUnread));
  return {
    ...session,
    readSequence,
    readVersion,
    unreadCount: Math.min(unreadCount, remainingCount),
  };
}

/** For a `fetched` that was requested before the read state in `cached` last changed. */
export function keepReadState(cached: Session, fetched: Session): Session {
  if (fetched.readVersion > cached.readVersion) return fetched;
  const { unreadMentionSequences, unreadCount } = cached;
  if (fetched.readVersion < cached.readVersion) {
    return addMentions(
      applyReadMarker({ ...fetched, unreadCount }, cached),
      unreadMentionSequences,
    );
  }
  return removeMentions(
    applyReadMarker(fetched, cached),
    (sequence) => sequence <= getLastSequence(cached) && !unreadMentionSequences.includes(sequence),
  );
}

/** Does what the server does with `change`. Applying it again changes nothing. */
export function applyReadChange(session: Session, change: ReadChange): Session {
  if (change.version < session.readVersion) return session;
  const { readSequence, readVersion } = session;
  if (change.type === "unread") {
    const unreadCount = Math.min(change.unreadCount, LIMITS.unreadCount);
    return applyReadMarker(
      {
        ...addMentions(session, change.mentionSequences),
        unreadCount: Math.max(session.unreadCount, unreadCount),
      },
      { readSequence: Math.min(readSequence, change.sequence - 1), readVersion: readVersion + 1 },
    );
  }
  return removeMentions(
    applyReadMarker(session, { readSequence: change.sequence, readVersion }),
    (sequence) =>
      change.type === "read"
        ? sequence <= change.sequence
        : change.mentionSequences.includes(sequence),
  );
}
