import type { Client } from "../createClient";
import { FEED_KEY } from "../queryKeys";

export async function markNotificationRead(
  { api, queryClient }: Client,
  notificationId: string,
): Promise<void> {
  await api.post("/notifications/{notificationId}/read", { path: { notificationId } });
  await queryClient.invalidateQueries({ queryKey: FEED_KEY });
}

export async function markAllNotificationsRead({ api, queryClient }: Client): Promise<void> {
  await api.post("/notifications/read");
  await queryClient.invalidateQueries({ queryKey: FEED_KEY });
}
