/** Replies to a task's card. Hidden below Comment. */
export function DiscussionComposer(_props: { sessionId: string; cardMessageId: string }) {
  return null;
}
