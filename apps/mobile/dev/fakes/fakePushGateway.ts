import type { Push, PushGateway } from "../../src/platform/types";
import { createEmitter } from "./createEmitter";
import { getFakePermission, requestFakePermission } from "./fakePermissions";
import { hideSystemBanner, showSystemBanner } from "./systemBanner";

const receiveEmitter = createEmitter<Push>();
const openEmitter = createEmitter<Push>();
const SCHEDULE_KEY = "fakePushSchedule";
const SCHEDULE_CHECK_INTERVAL_MS = 1000;

type ScheduledPush = Push & { time: number };

const trayIds = new Set<string>();
let pollHandler: (() => Promise<void>) | undefined;

export const pushRecords = { presented: [] as Push[], badgeCount: 0 };

/** Presents `push` regardless of the permission. */
export function emitPush(push: Push): void {
  pushRecords.presented.push(push);
  trayIds.add(push.id);
  showSystemBanner({
    testId: "push-banner",
    title: push.title,
    body: push.body,
    onPress() {
      trayIds.delete(push.id);
      openEmitter.emit(push);
    },
  });
  receiveEmitter.emit(push);
}

/** Stored, because the OS keeps scheduled notifications across launches. */
export function listScheduledPushes(): ScheduledPush[] {
  return JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? "[]") as ScheduledPush[];
}

function storeScheduledPushes(pushes: ScheduledPush[]): void {
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify(pushes));
}

function removeScheduledPush(id: string): void {
  storeScheduledPushes(listScheduledPushes().filter((push) => push.id !== id));
}

function clearTray(): void {
  trayIds.clear();
  hideSystemBanner();
}

setInterval(() => {
  for (const push of listScheduledPushes().filter(({ time }) => time <= Date.now())) {
    removeScheduledPush(push.id);
    if (getFakePermission("push") === "granted") emitPush(push);
  }
}, SCHEDULE_CHECK_INTERVAL_MS);

/** Runs the background task once. */
export async function runPoll(): Promise<void> {
  await pollHandler?.();
}

export const fakePushGateway: PushGateway = {
  getPermission: async () => getFakePermission("push"),
  registerDevice: async () => requestFakePermission("push"),
  async unregisterDevice() {
    clearTray();
    pushRecords.badgeCount = 0;
  },
  async presentPush(push) {
    if (getFakePermission("push") === "granted") emitPush(push);
  },
  async schedulePush(push, date) {
    removeScheduledPush(push.id);
    storeScheduledPushes([...listScheduledPushes(), { ...push, time: date.getTime() }]);
  },
  // To emulate Android 14: localStorage.setItem("fakeExactAlarmSetting", "1"), then reload.
  openExactAlarmSettings: localStorage.getItem("fakeExactAlarmSetting")
    ? async () => undefined
    : undefined,
  listScheduledIds: async () => listScheduledPushes().map(({ id }) => id),
  cancelPush: async (id) => removeScheduledPush(id),
  cancelAll: async () => storeScheduledPushes([]),
  listPresentedIds: async () => [...trayIds],
  async dismissPush(id) {
    if (trayIds.delete(id) && pushRecords.presented.at(-1)?.id === id) hideSystemBanner();
  },
  onReceive: receiveEmitter.subscribe,
  onOpen: openEmitter.subscribe,
  async setBadgeCount(count) {
    pushRecords.badgeCount = count;
  },
  dismissAll: async () => clearTray(),
  setPollHandler(handler) {
    pollHandler = handler;
  },
};
