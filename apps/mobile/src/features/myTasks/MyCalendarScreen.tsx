/** The user's events and due tasks across sessions. */
export function MyCalendarScreen() {
  return null;
}
