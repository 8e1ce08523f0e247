import { useLatestPage } from "./feedQueries";

export function useUnreadNotificationCount(): number {
  return useLatestPage()?.unreadCount ?? 0;
}

export function useUnreadMentionCount(): number {
  return useLatestPage()?.unreadMentionCount ?? 0;
}
