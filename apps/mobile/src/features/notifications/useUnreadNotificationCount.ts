import { useLatestPage } from "./feedQueries";

export function useUnreadNotificationCount(): number {
  return useLatestPage()?.unreadCount ?? 0;
}
