import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Api } from "../../../api/http";
import { createStorageArea, type KeyValueStorage, type StoredFormat } from "../../../lib/storage";
import type { Push, PushGateway } from "../../../platform/types";
import { buildAppUrl, isLinkKind } from "../../links/appLink";
import { localizeReminder } from "../previewParts";
import {
  canSchedule,
  EMPTY_LEDGER,
  getReminderPushId,
  isReminderPushId,
  isShown,
  listAdditions,
  listOutdated,
  listUnconfirmedIds,
  reconcileLedger,
  recordShown,
  removeScheduled,
  type Ledger,
  type Reminder,
} from "./ledger";

const LEDGER_FORMAT: StoredFormat<Ledger> = {
  key: "threadwork:reminders",
  version: 0,
  defaultValue: EMPTY_LEDGER,
};

/** No event reports that later reminders enter the list, or a setting changed on another phone. */
export const MAX_LIST_AGE_MS = 15 * 60_000;

export type ReminderPredicate = (reminder: Reminder) => boolean;

function buildPush(serverUrl: string, reminder: Reminder): Push {
  const { key, title, body, sessionId, refKind: kind, refId: id } = reminder;
  const occurrenceDate = reminder.occurrenceDate ?? undefined;
  const item = isLinkKind(kind) ? { kind, id, occurrenceDate } : undefined;
  const url = buildAppUrl(serverUrl, { sessionId, item });
  return { id: getReminderPushId(key), title, body, url };
}

/** Keeps the OS's scheduled notifications and the stored ledger in step. */
export function createReminderScheduler(keyValueStorage: KeyValueStorage) {
  const storage = createStorageArea(keyValueStorage);
  let lastOperation: Promise<unknown> = Promise.resolve();
  let lastRequestNumber = 0;
  let appliedRequestNumber = 0;
  /** For each request in flight, the cancellations that its response may predate. */
  const requestExclusions = new Set<ReminderPredicate[]>();
  /** A force stop on Android clears the alarms, yet the library still lists them as scheduled. */
  let hasRestoredAlarms = false;
  /** When the last refresh started, or 0 unless it has succeeded. */
  let refreshTime = 0;

  /** Operations run in call order, so that two delivery paths never both show a key. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function readLedger(push: PushGateway): Promise<Ledger> {
    const ledger = await storage.readValue(LEDGER_FORMAT);
    return reconcileLedger(ledger, await push.listScheduledIds(), Date.now());
  }

  async function cancelScheduled(push: PushGateway, ledger: Ledger, reminders: Reminder[]) {
    if (reminders.length === 0) return ledger;
    await Promise.all(reminders.map(({ key }) => push.cancelPush(getReminderPushId(key))));
    // One may have fired since `ledger` was reconciled.
    const presentedIds = await push.listPresentedIds();
    const fired = reminders.filter(({ key }) => presentedIds.includes(getReminderPushId(key)));
    return removeScheduled(ledger, reminders, fired);
  }

  async function applyUpcoming(push: PushGateway, serverUrl: string, upcoming: Reminder[]) {
    const stored = await readLedger(push);
    const ledger = await cancelScheduled(push, stored, listOutdated(stored, upcoming, Date.now()));
    const additions = listAdditions(ledger, upcoming, Date.now());
    const updated = { ...ledger, scheduled: [...ledger.scheduled, ...additions] };
    // After a failed storage write, the OS can hold pushes that the ledger does not list.
    const knownIds = updated.scheduled.map(({ key }) => getReminderPushId(key));
    const unknownIds = (await push.listScheduledIds()).filter(
      (id) => isReminderPushId(id) && !knownIds.includes(id),
    );
    await Promise.all(unknownIds.map((id) => push.cancelPush(id)));
    // Stored first: a reminder that fires without a record would be shown again by the poll.
    await storage.writeValue(LEDGER_FORMAT, updated);

    const restorations = ledger.scheduled.filter(
      (reminder) => !hasRestoredAlarms && canSchedule(reminder, Date.now()),
    );
    const scheduleReminder = (reminder: Reminder) =>
      push.schedulePush(buildPush(serverUrl, reminder), new Date(reminder.remindAt));
    const results = await Promise.allSettled([...additions, ...restorations].map(scheduleReminder));
    hasRestoredAlarms = true;
    // Without a record, the server's notification is presented instead.
    const failed = additions.filter((_, index) => results[index]?.status === "rejected");
    if (failed.length > 0) {
      await storage.writeValue(LEDGER_FORMAT, removeScheduled(updated, failed, []));
    }
  }

  /** Schedules the server's next reminders and cancels the others. Rejects if the request fails. */
  async function refreshReminders(push: PushGateway, api: Api, serverUrl: string): Promise<void> {
    const requestNumber = ++lastRequestNumber;
    const startTime = Date.now();
    refreshTime = 0;
    const exclusions: ReminderPredicate[] = [];
    requestExclusions.add(exclusions);
    try {
      const isPermitted = (await push.getPermission()) === "granted";
      const listed = isPermitted ? (await api.get("/me/reminders")).results : [];
      await enqueueOperation(async () => {
        if (requestNumber < appliedRequestNumber) return;
        appliedRequestNumber = requestNumber;
        const upcoming = listed.filter((reminder) => !exclusions.some((test) => test(reminder)));
        await applyUpcoming(push, serverUrl, upcoming.map(localizeReminder));
        refreshTime = startTime;
      });
    } finally {
      requestExclusions.delete(exclusions);
    }
  }

  /** Whether a refresh is due although no change was seen. */
  function isRefreshDue(): boolean {
    return !hasRestoredAlarms || Date.now() - refreshTime >= MAX_LIST_AGE_MS;
  }

  /** Needs no network. Resolves to whether a scheduled reminder matched `predicate`. */
  function cancelReminders(push: PushGateway, predicate: ReminderPredicate): Promise<boolean> {
    for (const exclusions of requestExclusions) exclusions.push(predicate);
    return enqueueOperation(async () => {
      const { scheduled } = await storage.readValue(LEDGER_FORMAT);
      if (!scheduled.some(predicate)) return false;
      const ledger = await readLedger(push);
      const updated = await cancelScheduled(push, ledger, ledger.scheduled.filter(predicate));
      await storage.writeValue(LEDGER_FORMAT, updated);
      return true;
    });
  }

  /** Presents the server's notification in place of the scheduled one, unless `key` was shown. */
  function presentReminder(push: PushGateway, key: string, content: Push): Promise<void> {
    return enqueueOperation(async () => {
      const stored = await readLedger(push);
      const matches = stored.scheduled.filter((reminder) => reminder.key === key);
      const ledger = await cancelScheduled(push, stored, matches);
      if (isShown(ledger, key)) return storage.writeValue(LEDGER_FORMAT, ledger);
      await storage.writeValue(LEDGER_FORMAT, recordShown(ledger, key, Date.now()));
      await push.presentPush(content);
    });
  }

  function listUnconfirmedPushIds(push: PushGateway): Promise<string[]> {
    return enqueueOperation(async () => listUnconfirmedIds(await readLedger(push), Date.now()));
  }

  /** Makes the next refresh set every alarm again. */
  function invalidateAlarms(): Promise<void> {
    return enqueueOperation(async () => {
      hasRestoredAlarms = false;
    });
  }

  /** Removes every reminder of the sign-in, and discards the responses in flight. */
  function clearReminders(push: PushGateway): Promise<void> {
    appliedRequestNumber = ++lastRequestNumber;
    return enqueueOperation(async () => {
      await Promise.all([
        push.cancelAll(),
        push.dismissAll(),
        storage.removeKeys([LEDGER_FORMAT.key]),
      ]);
    });
  }

  return {
    refreshReminders,
    isRefreshDue,
    cancelReminders,
    presentReminder,
    listUnconfirmedPushIds,
    invalidateAlarms,
    clearReminders,
  };
}

/** Shared by the running app and the background poll, which can run in one process. */
export const reminderScheduler = createReminderScheduler(AsyncStorage);
