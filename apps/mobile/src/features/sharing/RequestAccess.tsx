/** Shown in place of a session that the user cannot reach. */
export function RequestAccess(_props: { sessionId: string }) {
  return null;
}
