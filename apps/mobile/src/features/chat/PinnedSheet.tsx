/** The session's pinned messages. */
export function PinnedSheet(_props: { sessionId: string; isOpen: boolean; onClose: () => void }) {
  return null;
}
