import type { Message } from "../../api/types";
import { parseMarkdown } from "../../lib/markdown";
import { formatMention, replaceMentions, type GetName } from "../../lib/mentionTokens";

/** The fields that a message shares with the quote of one. */
export type MessageContent = Pick<Message, "authorId" | "kind" | "body" | "deleted" | "refId">;

/** `body` as it reads on screen: names in place of mention tokens, and no markdown markers. */
export function toPlainText(body: string, getName: GetName): string {
  return parseMarkdown(body)
    .map(({ text, userId }) => (userId ? formatMention(getName(userId)) : text))
    .join("");
}

/** `body` as its author typed it, markdown markers included. */
export function toTypedText(body: string, getName: GetName): string {
  return replaceMentions(body, (userId) => formatMention(getName(userId)));
}

const CARD_NOUNS = {
  task_card: "task",
  event_card: "event",
  checklist_card: "checklist",
  file: "file",
} as const;

const CARD_PHRASES = {
  task_card: "created a task",
  event_card: "scheduled an event",
  checklist_card: "added a checklist",
} as const;

const PHOTO_NAME = /\.(jpe?g|png|gif|webp|heic)$/i;

/** One line for a quote: the text, or the title of a card's item. */
export function summarizeMessage(message: MessageContent, getName: GetName): string {
  const { kind, body, deleted, refId } = message;
  if (deleted) return "This message was deleted";
  if (kind === "system") return body;
  if (kind === "text") return toPlainText(body, getName).replace(/\s+/g, " ").trim();
  return refId === null ? `This ${CARD_NOUNS[kind]} was deleted` : body;
}

/** One line that names the author: "Ben: Pricing is ready", "Dana shared a photo". */
export function formatPreview(message: MessageContent, author: string, getName: GetName): string {
  const { kind, body, deleted, refId } = message;
  if (deleted) return summarizeMessage(message, getName);
  if (kind === "text") return `${author}: ${summarizeMessage(message, getName)}`;
  if (kind === "system") return `${author} ${body}`;
  if (kind !== "file") return `${author} ${CARD_PHRASES[kind]}${refId ? `: ${body}` : ""}`;
  if (refId === null) return `${author} shared a file`;
  return `${author} shared ${PHOTO_NAME.test(body) ? "a photo" : body}`;
}
