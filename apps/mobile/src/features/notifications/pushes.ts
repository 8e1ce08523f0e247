import AsyncStorage from "@react-native-async-storage/async-storage";

import { createStorageArea, type StoredFormat } from "../../lib/storage";
import type { PushGateway } from "../../platform/types";
import { buildAppUrl } from "../links/appLink";
import {
  formatEntryPreview,
  formatHeadline,
  getEntryDestination,
  type FeedEntry,
} from "./feedEntry";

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
  return push.presentPush({
    id: entry.id,
    title: formatHeadline(entry),
    body: formatEntryPreview(entry),
    url: buildAppUrl(serverUrl, getEntryDestination(entry)),
  });
}
