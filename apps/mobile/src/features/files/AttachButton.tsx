/** Opens the attach sheet: file, photo or camera. Hidden below Edit. */
export function AttachButton(_props: { sessionId: string; replyToId?: string }) {
  return null;
}
