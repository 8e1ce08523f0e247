import type { Client } from "../../client/createClient";
import { clearCredentials } from "../../platform/credentialsStore";
import type { Services } from "../../platform/services";
import { clearClaims } from "../notifications/pushes";
import { reminderScheduler } from "../notifications/reminders/scheduler";

/** Clears the credentials and every cache, which opens Sign-in. `unsentStorage` is kept. */
export async function endSignIn(client: Client, { downloads, push }: Services) {
  client.dispose();
  clearCredentials();
  await Promise.allSettled([
    client.cacheStorage.removeAllKeys(),
    downloads.clearAllCaches(),
    push.unregisterDevice(),
    clearClaims(),
    reminderScheduler.clearReminders(push),
  ]);
}
