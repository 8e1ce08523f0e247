export function useUnreadNotificationCount(): number {
  return 0;
}
