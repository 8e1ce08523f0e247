/** Push and email toggles for each kind of notification. */
export function NotificationSettingsScreen() {
  return null;
}
