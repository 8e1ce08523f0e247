/** Pure rules for the record of which reminders the OS holds, and which have been shown. */
import type { Schemas } from "../../../api/types";

export type Reminder = Schemas["Reminder"];

export interface Ledger {
  scheduled: Reminder[];
  /** Newest first. A key in this list is never shown again. */
  shown: { key: string; shownAt: number }[];
}

export const EMPTY_LEDGER: Ledger = { scheduled: [], shown: [] };

/** iOS keeps at most 64 pending notifications. */
export const MAX_SCHEDULED_COUNT = 60;
const MAX_SHOWN_COUNT = 500;
/** iOS rejects a trigger in the past, and Android drops it without an error. */
const MIN_LEAD_TIME_MS = 5000;
/** iOS truncates a trigger to whole seconds and counts it as an interval, so it can fire early. */
const EARLY_TRIGGER_TOLERANCE_MS = 60_000;
/** The server creates a reminder's notification in a job that runs once a minute. */
const SERVER_DELAY_MS = 120_000;

const PUSH_ID_PREFIX = "reminder:";

/** Every delivery path uses this id, so the tray holds one push for a key. */
export function getReminderPushId(key: string): string {
  return PUSH_ID_PREFIX + key;
}

export function isReminderPushId(pushId: string): boolean {
  return pushId.startsWith(PUSH_ID_PREFIX);
}

export function isShown({ shown }: Ledger, key: string): boolean {
  return shown.some((record) => record.key === key);
}

/** Moves `removed` out of `scheduled`, and records those of them in `fired` as shown. */
export function removeScheduled(ledger: Ledger, removed: Reminder[], fired: Reminder[]): Ledger {
  const scheduled = ledger.scheduled.filter((reminder) => !removed.includes(reminder));
  return fired.reduce<Ledger>(
    (updated, { key, remindAt }) => recordShown(updated, key, Date.parse(remindAt)),
    { ...ledger, scheduled },
  );
}

export function recordShown(ledger: Ledger, key: string, shownAt: number): Ledger {
  return { ...ledger, shown: [{ key, shownAt }, ...ledger.shown].slice(0, MAX_SHOWN_COUNT) };
}

/**
 * A closed app is not told that a notification fired. A reminder that is missing from `pendingIds`
 * has fired if it is due. Otherwise the OS lost it, as in a restore from a backup.
 */
export function reconcileLedger(ledger: Ledger, pendingIds: string[], now: number): Ledger {
  const missing = ledger.scheduled.filter(
    ({ key }) => !pendingIds.includes(getReminderPushId(key)),
  );
  const fired = missing.filter(
    ({ remindAt }) => Date.parse(remindAt) <= now + EARLY_TRIGGER_TOLERANCE_MS,
  );
  return removeScheduled(ledger, missing, fired);
}

function isSameReminder(first: Reminder, second: Reminder): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * The scheduled reminders that `upcoming` no longer lists unchanged. The server omits a reminder
 * once it is due, but Android can fire late, so it is kept until the server's notification exists.
 */
export function listOutdated(ledger: Ledger, upcoming: Reminder[], now: number): Reminder[] {
  return ledger.scheduled.filter((scheduled) => {
    const overdueMs = now - Date.parse(scheduled.remindAt);
    const isAboutToFire = overdueMs >= 0 && overdueMs < SERVER_DELAY_MS;
    const listed = upcoming.find(({ key }) => key === scheduled.key);
    return listed ? !isSameReminder(listed, scheduled) : !isAboutToFire;
  });
}

export function canSchedule({ remindAt }: Reminder, now: number): boolean {
  return Date.parse(remindAt) > now + MIN_LEAD_TIME_MS;
}

/** The earliest reminders of `upcoming` that are neither scheduled nor shown, within the limit. */
export function listAdditions(ledger: Ledger, upcoming: Reminder[], now: number): Reminder[] {
  const scheduledKeys = new Set(ledger.scheduled.map(({ key }) => key));
  return upcoming
    .filter(({ key }) => !scheduledKeys.has(key) && !isShown(ledger, key))
    .filter((reminder) => canSchedule(reminder, now))
    .slice(0, MAX_SCHEDULED_COUNT - scheduledKeys.size);
}

/** The ids of the reminder pushes whose notification the server may not have created yet. */
export function listUnconfirmedIds({ shown }: Ledger, now: number): string[] {
  return shown
    .filter(({ shownAt }) => now - shownAt < SERVER_DELAY_MS)
    .map(({ key }) => getReminderPushId(key));
}
