import { hasStatus } from "../../api/errors";
import { createApi } from "../../api/http";
import type { Credentials } from "../../client/createClient";
import { fetchLatestPage } from "../../client/feed";
import { getCredentials, restoreCredentials } from "../../platform/credentialsStore";
import type { Services } from "../../platform/services";
import type { PushGateway } from "../../platform/types";
import { claimEntries, dismissStalePushes, presentEntry } from "./pushes";
import { reminderScheduler } from "./reminders/scheduler";

/** The user can sign out during any await. */
function isSignedIn(token: string): boolean {
  return getCredentials()?.token === token;
}

async function updatePushes(push: PushGateway, { serverUrl, token }: Credentials): Promise<void> {
  const api = createApi({ serverUrl, token });
  const page = await fetchLatestPage(api);
  // Entries stay unclaimed during quiet hours, so the first poll after them presents those unread.
  const entries = page.isQuietTime ? [] : await claimEntries(page.results);

  // Oldest first, so that the newest is on top in the notification center.
  for (const entry of entries.reverse()) {
    if (entry.shouldPush && isSignedIn(token)) await presentEntry(push, serverUrl, entry);
  }
  if (isSignedIn(token)) await push.setBadgeCount(page.badgeCount);
  if (isSignedIn(token)) await reminderScheduler.refreshReminders(push, api, serverUrl);
  if (isSignedIn(token)) await dismissStalePushes(push, api, page.results);
}

/** Presents the notifications that arrived while the app was closed, and updates its reminders. */
export async function pollNotifications({ push }: Pick<Services, "push">): Promise<void> {
  const credentials = await restoreCredentials();
  if (!credentials) return;
  try {
    await updatePushes(push, credentials);
  } catch (error) {
    const isRevoked = hasStatus(error, 401) && isSignedIn(credentials.token);
    if (isRevoked) await reminderScheduler.clearReminders(push);
    throw error;
  }
}
