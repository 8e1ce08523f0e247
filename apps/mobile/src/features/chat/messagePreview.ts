import type { Message } from "../../api/types";
import type { GetName } from "../../lib/mentionTokens";
import { toPlainText } from "../../lib/plainText";
import { findCardKind, ITEM_PRESENTATIONS } from "../items/itemPresentations";

export const DELETED_MESSAGE_TEXT = "This message was deleted";

/** Shown for a message `kind` that a newer server added. */
export const UNKNOWN_MESSAGE_TEXT = "Update the app to see this message";

/** The fields that a message shares with the quote of one. */
export type MessageContent = Pick<Message, "authorId" | "kind" | "body" | "deleted" | "refId">;

/** One line for a quote: the text, or the title of a card's item. */
export function summarizeMessage(message: MessageContent, getName: GetName): string {
  const { kind, body, deleted, refId } = message;
  if (deleted) return DELETED_MESSAGE_TEXT;
  if (kind === "system") return body;
  if (kind === "text") return toPlainText(body, getName).replace(/\s+/g, " ").trim();
  const cardKind = findCardKind(kind);
  if (!cardKind) return UNKNOWN_MESSAGE_TEXT;
  const noun = ITEM_PRESENTATIONS[cardKind].label.toLowerCase();
  return refId === null ? `This ${noun} was deleted` : body;
}

/** One line that names the author: "Ben: Pricing is ready", "Dana shared a photo". */
export function formatPreview(message: MessageContent, author: string, getName: GetName): string {
  const { kind, body, deleted, refId } = message;
  if (deleted) return DELETED_MESSAGE_TEXT;
  if (kind === "system") return `${author} ${body}`;
  if (kind === "text") return `${author}: ${summarizeMessage(message, getName)}`;
  const cardKind = findCardKind(kind);
  if (!cardKind) return `${author} sent a message`;
  return `${author} ${ITEM_PRESENTATIONS[cardKind].formatPreview(refId === null ? null : body)}`;
}
