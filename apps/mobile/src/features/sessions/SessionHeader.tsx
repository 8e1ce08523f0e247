/** The session's name, status menu and actions. */
export function SessionHeader(_props: { sessionId: string }) {
  return null;
}
