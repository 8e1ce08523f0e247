/** These apply at once, also offline, and reach the server through `client.readChanges`. */
import { LIMITS } from "../../api/generated/limits";
import type { Message } from "../../api/types";
import type { Client } from "../createClient";
import { getLastSequence, type ReadChange } from "../summary";
import { isMentionByOther, listUnread } from "../unread";

function submitChange({ sessions, readChanges }: Client, change: ReadChange) {
  readChanges.enqueueChange(change);
  sessions.mergeReadChange(change);
}

/** Marks every message and mention read. */
export function markSessionRead(client: Client, sessionId: string) {
  const session = client.sessions.getSession(sessionId);
  if (!session) return;
  const sequence = getLastSequence(session);
  submitChange(client, { type: "read", sessionId, sequence, version: session.readVersion });
}

/**
 * Moves the marker forward to `sequence`. Only the mentions among `messages` become read. The user's
 * own messages are never unread, so the marker does not move for those among `messages` alone.
 */
export function markSeen(
  client: Client,
  sessionId: string,
  { sequence = 0, messages = [] }: { sequence?: number; messages?: Message[] },
) {
  const session = client.sessions.getSession(sessionId);
  if (!session) return;
  const { readSequence, readVersion: version, unreadMentionSequences: listed } = session;
  // A full list omits the oldest unread mentions.
  const oldestListed = listed.length < LIMITS.unreadMentions ? 0 : Math.min(...listed);
  const mayBeUnread = (message: Message) =>
    listed.includes(message.sequence) ||
    (message.sequence < oldestListed && isMentionByOther(message, client.userId));
  const mentionSequences = messages.filter(mayBeUnread).map((message) => message.sequence);
  const ownMessageCount = messages
    .filter((message) => message.sequence > readSequence && message.sequence <= sequence)
    .filter(({ authorId }) => authorId === client.userId).length;
  // A session that was marked unread counts even the user's own message.
  const skippableCount = session.unreadCount === 0 ? ownMessageCount : 0;
  if (sequence <= readSequence + skippableCount && mentionSequences.length === 0) return;
  submitChange(client, { type: "seen", sessionId, sequence, version, mentionSequences });
}

/** Reads the mentions and notifications of `replies`, without moving the marker. */
export function markRepliesSeen(client: Client, sessionId: string, replies: Message[]) {
  const session = client.sessions.getSession(sessionId);
  if (!session) return;
  const { readSequence, readVersion: version, unreadMentionSequences } = session;
  const mentionSequences = replies
    .filter(({ authorId }) => authorId !== client.userId)
    .map(({ sequence }) => sequence)
    .filter((sequence) => sequence > readSequence || unreadMentionSequences.includes(sequence));
  if (mentionSequences.length === 0) return;
  submitChange(client, { type: "seen", sessionId, sequence: 0, version, mentionSequences });
}

/** Makes the message at `fromSequence`, by default the last one, and all later ones unread. */
export function markSessionUnread(client: Client, sessionId: string, fromSequence?: number) {
  const { sessions, content, userId } = client;
  const session = sessions.getSession(sessionId);
  if (!session?.lastMessage) return;
  const sequence = fromSequence ?? session.lastMessage.sequence;
  // The marker can be before the user's own messages, and marking unread only moves it back.
  if (session.unreadCount === 0 && !sessions.isOutdated(sessionId)) {
    markSeen(client, sessionId, { sequence: sequence - 1 });
  }
  const messages = Object.values(content.getContent(sessionId)?.items.message ?? {})
    .filter((message) => message.sequence >= sequence)
    .sort((a, b) => a.sequence - b.sequence);
  submitChange(client, {
    type: "unread",
    sessionId,
    sequence,
    version: session.readVersion,
    unreadCount: listUnread(messages, sequence - 1, userId).length,
    mentionSequences: messages
      .filter((message) => isMentionByOther(message, userId))
      .map((message) => message.sequence),
  });
}
