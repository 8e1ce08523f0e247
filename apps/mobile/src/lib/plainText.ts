import { parseMarkdown } from "./markdown";
import { formatMention, replaceMentions, type GetName } from "./mentionTokens";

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
