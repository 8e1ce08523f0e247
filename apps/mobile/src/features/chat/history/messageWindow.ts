/**
 * Selects the cached messages that the list shows. The cache can also contain non-contiguous ones
 * (mentions, pins, earlier pages). Sequences are consecutive, so a gap ends the window.
 */
import type { Message } from "../../../api/types";
import type { SessionContent } from "../../../client/content";
import type { ChatTarget } from "./chatTarget";

interface WindowBounds {
  /** A sequence inside the window. */
  anchorSequence: number;
  /** If undefined, the window includes every newer message: sync fills any gap after the anchor. */
  maxSequence?: number;
}

/** Imported comments and their cards have negative sequences, and show only in discussions. */
export function isInChat({ sequence }: Message): boolean {
  return sequence > 0;
}

/** The window's messages, oldest first. */
export function selectWindow(messages: Message[], bounds: WindowBounds): Message[] {
  const { anchorSequence, maxSequence } = bounds;
  const sequences = new Set(messages.filter(isInChat).map((message) => message.sequence));
  let first = anchorSequence;
  while (sequences.has(first - 1)) first -= 1;
  let last = maxSequence === undefined ? Infinity : anchorSequence;
  while (last < (maxSequence ?? 0) && sequences.has(last + 1)) last += 1;
  return messages
    .filter(({ sequence }) => first <= sequence && sequence <= last)
    .sort((a, b) => a.sequence - b.sequence);
}

/**
 * The anchor for the latest messages before their page has loaded, or undefined if the cache does
 * not hold them. `lastMessage` is the one in the Session List.
 */
export function findCachedAnchor(
  content: SessionContent | undefined,
  lastMessage: Message | null,
): number | undefined {
  if (!lastMessage) return 0;
  if (!content) return undefined;
  const { syncedRevision, items } = content;
  if (lastMessage.revision <= syncedRevision && !items.message[lastMessage.id]) return undefined;
  const messages = Object.values(items.message);
  // A message after `syncedRevision` may follow a gap.
  const synced = messages.filter(({ revision }) => revision <= syncedRevision);
  const candidates = synced.length > 0 ? synced : messages;
  return candidates.reduce((max, { sequence }) => Math.max(max, sequence), 0) || undefined;
}

/** The sequence of `target`, or undefined until the cache holds it. */
export function findAnchor(
  content: SessionContent | undefined,
  target: ChatTarget,
  lastMessage: Message | null,
): number | undefined {
  if (target.type === "latest") return findCachedAnchor(content, lastMessage);
  const messages = content?.items.message ?? {};
  if (target.type === "message") {
    const message = messages[target.messageId];
    return message && isInChat(message) ? message.sequence : undefined;
  }
  return Object.values(messages).find(({ sequence }) => sequence === target.readSequence + 1)
    ?.sequence;
}

/** Whether no message after `readSequence` precedes the window `messages`. */
export function startsByMarker(messages: Message[], readSequence: number): boolean {
  return (messages[0]?.sequence ?? Infinity) <= readSequence + 1;
}
