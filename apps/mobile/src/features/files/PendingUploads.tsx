/** The session's unfinished uploads, shown after the chat's last message. */
export function PendingUploads(_props: { sessionId: string; replyToId?: string }) {
  return null;
}
