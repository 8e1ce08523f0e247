/** A session's chat, or the discussion under one of its cards. */
export interface Conversation {
  sessionId: string;
  cardMessageId?: string;
}

/** Where the drafts store keeps a conversation's unsent state. */
export function getDraftKeys({ sessionId, cardMessageId }: Conversation) {
  const key = cardMessageId ?? sessionId;
  return {
    body: key,
    replyToId: `${key}:replyToId`,
    editedId: `${key}:editedId`,
    editedBody: `${key}:editedBody`,
  };
}
