import type { Client } from "../createClient";
import { FEED_KEY } from "../queryKeys";

/** While the socket is connected, `notification:update` brings the change. */
async function refetchIfDisconnected({ socket, queryClient }: Client): Promise<void> {
  if (!socket.connected) await queryClient.invalidateQueries({ queryKey: FEED_KEY });
}

export async function markNotificationRead(client: Client, notificationId: string): Promise<void> {
  await client.api.post("/notifications/{notificationId}/read", { path: { notificationId } });
  await refetchIfDisconnected(client);
}

export async function markAllNotificationsRead(client: Client): Promise<void> {
  await client.api.post("/notifications/read");
  await refetchIfDisconnected(client);
}
