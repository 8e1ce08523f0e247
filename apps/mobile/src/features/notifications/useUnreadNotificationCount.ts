import { useLatestPage } from "./feedQueries";

/** The number on the Notifications tab, which leaves out muted sessions. */
export function useUnreadNotificationCount(): number {
  return useLatestPage()?.badgeCount ?? 0;
}
