import type { Push, PushGateway } from "../../src/platform/types";
import { createEmitter } from "./createEmitter";
import { getFakePermission, requestFakePermission } from "./fakePermissions";
import { hideSystemBanner, showSystemBanner } from "./systemBanner";

const receiveEmitter = createEmitter<Push>();
const openEmitter = createEmitter<Push>();
let pollHandler: (() => Promise<void>) | undefined;

export const pushRecords = { presented: [] as Push[], badgeCount: 0 };

/** Presents `push` regardless of the permission. */
export function emitPush(push: Push): void {
  pushRecords.presented.push(push);
  showSystemBanner({
    testId: "push-banner",
    title: push.title,
    body: push.body,
    onPress: () => openEmitter.emit(push),
  });
  receiveEmitter.emit(push);
}

/** Runs the background task once. */
export async function runPoll(): Promise<void> {
  await pollHandler?.();
}

export const fakePushGateway: PushGateway = {
  getPermission: async () => getFakePermission("push"),
  registerDevice: async () => requestFakePermission("push"),
  async unregisterDevice() {
    hideSystemBanner();
    pushRecords.badgeCount = 0;
  },
  async presentPush(push) {
    if (getFakePermission("push") === "granted") emitPush(push);
  },
  onReceive: receiveEmitter.subscribe,
  onOpen: openEmitter.subscribe,
  async setBadgeCount(count) {
    pushRecords.badgeCount = count;
  },
  dismissAll: async () => hideSystemBanner(),
  setPollHandler(handler) {
    pollHandler = handler;
  },
};
