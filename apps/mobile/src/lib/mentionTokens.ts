/** A mention is stored in a message body as `<@userId>`, so it stays valid after a rename. */
export const MENTION_TOKEN = /<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>/g;

/** Typed as plain text. A message's `mentionsEveryone` says whether it notified anyone. */
export const EVERYONE_MENTION = "@everyone";

/** Returns a display name, or undefined while the user has not loaded. */
export type GetName = (userId: string) => string | undefined;

export function formatMentionToken(userId: string): string {
  return `<@${userId}>`;
}

export function formatMention(name: string | undefined): string {
  return `@${name ?? "someone"}`;
}

export function replaceMentions(body: string, getText: (userId: string) => string): string {
  return body.replace(MENTION_TOKEN, (_token, userId: string) => getText(userId));
}

export function listMentionIds(body: string): string[] {
  return [...new Set(Array.from(body.matchAll(MENTION_TOKEN), ([, userId = ""]) => userId))];
}
