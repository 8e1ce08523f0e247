/** The replies to a task's card, oldest first, for use inside a scroll view. */
export function Discussion(_props: { sessionId: string; cardMessageId: string }) {
  return null;
}
