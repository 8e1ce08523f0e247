/** The pending requests for the user's sessions. */
export function AccessRequestsScreen() {
  return null;
}
