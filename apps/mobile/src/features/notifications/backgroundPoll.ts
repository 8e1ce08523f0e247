import { createApi } from "../../api/http";
import { getCredentials, restoreCredentials } from "../../platform/credentialsStore";
import type { Services } from "../../platform/services";
import { fetchLatestPage } from "./feedQueries";
import { claimEntries, presentEntry } from "./pushes";

/** Presents the notifications that arrived while the app was closed. */
export async function pollNotifications({ push }: Pick<Services, "push">): Promise<void> {
  const credentials = await restoreCredentials();
  if (!credentials) return;
  const { serverUrl, token } = credentials;
  const page = await fetchLatestPage(createApi({ serverUrl, token }));
  // Entries stay unclaimed during quiet hours, so the first poll after them presents those unread.
  const entries = page.isQuietTime ? [] : await claimEntries(page.results);

  // The user can sign out during any await.
  const isSignedIn = () => getCredentials()?.token === token;
  // Oldest first, so that the newest is on top in the notification center.
  for (const entry of entries.reverse()) {
    if (entry.shouldPush && isSignedIn()) await presentEntry(push, serverUrl, entry);
  }
  if (isSignedIn()) await push.setBadgeCount(page.unreadCount);
}
