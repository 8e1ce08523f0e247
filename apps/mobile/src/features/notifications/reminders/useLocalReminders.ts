import { useEffect } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { useServices } from "../../../platform/services";
import { useLatestPage } from "../feedQueries";
import { usePushPermission } from "../usePushPermission";
import { startReminderSync } from "./reminderSync";
import { reminderScheduler } from "./scheduler";

/** Schedules the user's next reminders with the OS, which shows them while the app is closed. */
export function useLocalReminders(): void {
  const client = useClient();
  const { push } = useServices();
  const { permission } = usePushPermission();
  const entries = useLatestPage()?.results;

  // Each change of `permission` restarts the sync, which schedules or cancels every reminder.
  useEffect(() => permission && startReminderSync(client, push), [client, push, permission]);

  // A reminder that quiet hours hold back is already in the feed, where it can be read.
  useEffect(() => {
    const readKeys = entries?.flatMap(({ read, reminderKey }) => (read && reminderKey) || []);
    if (!readKeys?.length) return;
    void reminderScheduler.cancelReminders(push, ({ key }) => readKeys.includes(key));
  }, [entries, push]);
}
