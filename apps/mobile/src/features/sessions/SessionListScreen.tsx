/** The Sessions tab. */
export function SessionListScreen() {
  return null;
}
