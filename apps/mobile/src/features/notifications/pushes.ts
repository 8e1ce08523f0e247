import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Api } from "../../api/http";
import { createStorageArea, type StoredFormat } from "../../lib/storage";
import type { PushGateway } from "../../platform/types";
import { buildAppUrl } from "../links/appLink";
import {
  formatEntryPreview,
  formatHeadline,
  getEntryDestination,
  getPushId,
  type FeedEntry,
} from "./feedEntry";
import { reminderScheduler } from "./reminders/scheduler";

const HANDLED_IDS_FORMAT: StoredFormat<string[]> = {
  key: "threadwork:handledNotificationIds",
  version: 0,
  defaultValue: [],
};
const MAX_STORED_ID_COUNT = 200;

const storage = createStorageArea(AsyncStorage);
let lastClaim: Promise<unknown> = Promise.resolve();

/** A `new_messages` entry keeps its id when it is renewed, and each renewal needs a push. */
function getClaimId({ id, kind, createdAt }: FeedEntry): string {
  return kind === "new_messages" ? `${id}:${createdAt}` : id;
}

async function storeUnhandledIds(entries: FeedEntry[]): Promise<FeedEntry[]> {
  const handledIds = await storage.readValue(HANDLED_IDS_FORMAT);
  const unhandledEntries = entries.filter((entry) => !handledIds.includes(getClaimId(entry)));
  if (unhandledEntries.length === 0) return [];
  // Only an entry's latest claim is kept, so that a busy chat does not evict the other ids.
  const isSuperseded = (claimId: string) =>
    unhandledEntries.some(({ id }) => claimId.startsWith(`${id}:`));
  const ids = [
    ...unhandledEntries.map(getClaimId),
    ...handledIds.filter((id) => !isSuperseded(id)),
  ];
  await storage.writeValue(HANDLED_IDS_FORMAT, ids.slice(0, MAX_STORED_ID_COUNT));
  return unhandledEntries;
}

/**
 * Records `entries` as handled on this phone, and resolves to those that were not before. Claims run
 * in call order, so the socket and the background poll never both get an entry.
 */
export function claimEntries(entries: FeedEntry[]): Promise<FeedEntry[]> {
  const claim = lastClaim.then(() => storeUnhandledIds(entries));
  lastClaim = Promise.allSettled([claim]);
  return claim;
}

/** Runs after the claims in progress, which would write their ids again. */
export async function clearClaims() {
  await lastClaim;
  await storage.removeKeys([HANDLED_IDS_FORMAT.key]);
}

export function presentEntry(push: PushGateway, serverUrl: string, entry: FeedEntry) {
  const content = {
    id: getPushId(entry),
    title: formatHeadline(entry),
    body: formatEntryPreview(entry),
    url: buildAppUrl(serverUrl, getEntryDestination(entry)),
  };
  return entry.reminderKey
    ? reminderScheduler.presentReminder(push, entry.reminderKey, content)
    : push.presentPush(content);
}

/**
 * Removes from the tray each push whose notification has been read or withdrawn. It makes a request
 * only if a push is not among `latestEntries`.
 */
export async function dismissStalePushes(
  push: PushGateway,
  api: Api,
  latestEntries: FeedEntry[],
): Promise<void> {
  // Listed before the request, so that the response is newer than each of these pushes.
  const presentedIds = await push.listPresentedIds();
  const entriesByPushId = new Map(latestEntries.map((entry) => [getPushId(entry), entry]));
  if (presentedIds.every((id) => entriesByPushId.has(id))) {
    const readIds = presentedIds.filter((id) => entriesByPushId.get(id)?.read);
    await Promise.all(readIds.map(push.dismissPush));
    return;
  }
  const unconfirmedIds = await reminderScheduler.listUnconfirmedPushIds(push);
  const { results, nextCursor } = await api.get("/notifications", { query: { unread: true } });
  // A push that is missing from an incomplete list may still be unread.
  if (nextCursor) return;
  const currentIds = new Set([...results.map(getPushId), ...unconfirmedIds]);
  await Promise.all(presentedIds.filter((id) => !currentIds.has(id)).map(push.dismissPush));
}
