/** Which messages count as unread. `chat/unread_counts.py` applies the same rules on the server. */
import { LIMITS } from "../api/generated/limits";
import type { Message } from "../api/types";

const GROUPABLE_KINDS: Message["kind"][] = ["task_card", "event_card", "checklist_card"];
const CARD_GROUP_INTERVAL_MS = LIMITS.cardGroupMinutes * 60_000;

export function mentionsUser(message: Message, userId: string): boolean {
  return (
    message.mentions.includes(userId) || (message.mentionsEveryone && message.authorId !== userId)
  );
}

/** Whether `message` counts as an unread mention until the user has seen it. */
export function isMentionByOther(message: Message, userId: string): boolean {
  return message.authorId !== userId && mentionsUser(message, userId);
}

function isGroupableCard({ kind, replyTo, deleted }: Message): boolean {
  return GROUPABLE_KINDS.includes(kind) && !replyTo && !deleted;
}

export function continuesCardGroup(previous: Message | null | undefined, message: Message) {
  return (
    previous?.sequence === message.sequence - 1 &&
    previous.authorId === message.authorId &&
    isGroupableCard(previous) &&
    isGroupableCard(message) &&
    Date.parse(message.createdAt) - Date.parse(previous.createdAt) <= CARD_GROUP_INTERVAL_MS
  );
}

/** The `messages` (oldest first) that count after `readSequence`: one for each group of cards. */
export function listUnread(messages: Message[], readSequence: number, userId: string): Message[] {
  const later = messages.filter(({ sequence }) => sequence > readSequence);
  return later.filter(
    (message, index) =>
      message.authorId !== userId &&
      !message.deleted &&
      !continuesCardGroup(later[index - 1], message),
  );
}

/** The count of unread messages up to `lastSequence`, or undefined if one of them is not in `cached`. */
export function countCachedUnread(
  cached: Message[],
  { readSequence, lastSequence }: { readSequence: number; lastSequence: number },
  userId: string,
): number | undefined {
  const messages = cached
    .filter(({ sequence }) => sequence > readSequence && sequence <= lastSequence)
    .sort((first, second) => first.sequence - second.sequence);
  if (messages.length < lastSequence - readSequence) return undefined;
  return listUnread(messages, readSequence, userId).length;
}
