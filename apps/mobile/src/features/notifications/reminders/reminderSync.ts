import { AppState } from "react-native";

import type { Client } from "../../../client/createClient";
import type { PushGateway, Unsubscribe } from "../../../platform/types";
import { reminderScheduler, type ReminderPredicate } from "./scheduler";
import { watchChanges } from "./watchChanges";

const REFRESH_DELAY_MS = 2000;
const RETRY_DELAY_MS = 60_000;

/** Keeps the scheduled reminders current, with at most one request in flight and none while idle. */
export function startReminderSync(client: Client, push: PushGateway): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let dueCheckTimer: ReturnType<typeof setTimeout> | undefined;
  let isOutdated = false;
  let isRefreshing = false;
  let isStopped = false;

  const isActive = () => !isStopped && !client.signal.aborted;

  async function flushRefresh() {
    clearTimeout(timer);
    timer = undefined;
    if (!isOutdated || isRefreshing || !isActive()) return;
    clearTimeout(retryTimer);
    isOutdated = false;
    isRefreshing = true;
    try {
      await reminderScheduler.refreshReminders(push, client.api, client.serverUrl);
    } catch {
      if (isActive()) retryTimer = setTimeout(requestRefresh, RETRY_DELAY_MS);
    }
    isRefreshing = false;
    if (isOutdated) requestRefresh();
  }

  function requestRefresh() {
    if (!isActive()) return;
    isOutdated = true;
    // Timers are paused in the background.
    if (AppState.currentState === "background") void flushRefresh();
    else timer ??= setTimeout(() => void flushRefresh(), REFRESH_DELAY_MS);
  }

  /** Delayed, because the return from the OS's alarm settings makes a refresh due. */
  function scheduleDueCheck() {
    clearTimeout(dueCheckTimer);
    dueCheckTimer = setTimeout(() => {
      isOutdated ||= !isRefreshing && reminderScheduler.isRefreshDue();
      void flushRefresh();
    }, REFRESH_DELAY_MS);
  }

  async function cancelReminders(predicate: ReminderPredicate) {
    if (!isActive()) return;
    const needsRefresh = await reminderScheduler.cancelReminders(push, predicate).catch(() => true);
    if (needsRefresh) requestRefresh();
  }

  const stopWatching = watchChanges(client, {
    onOutdated: requestRefresh,
    onInvalid: (predicate) => void cancelReminders(predicate),
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") scheduleDueCheck();
    else void flushRefresh();
  });
  client.socket.on("connect", scheduleDueCheck);
  requestRefresh();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    clearTimeout(retryTimer);
    clearTimeout(dueCheckTimer);
    client.socket.off("connect", scheduleDueCheck);
    stopWatching();
    appStateSubscription.remove();
  };
}
