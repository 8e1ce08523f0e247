import { dehydrate, hydrate, type QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import type { StorageArea } from "../lib/storage";
import { createBatch } from "./batch";
import {
  CONTENT_KEY_PREFIX,
  EVENT_VERSIONS_FORMAT,
  getContentFormat,
  QUERIES_FORMAT,
  REFERENCED_ITEMS_FORMAT,
  SESSIONS_FORMAT,
  USERS_FORMAT,
} from "./cacheFormats";
import { mergeItemsAtRevision } from "./content";
import type { ContentCache } from "./contentCache";
import { filterBySession } from "./itemReferences";
import type { ItemLists } from "./items";
import { listItemReferences } from "./queries";
import type { SessionList } from "./sessionList";
import {
  countBytes,
  countSnapshotBytes,
  createReferencedItemsSnapshot,
  createSnapshot,
  takeWithinLimit,
} from "./snapshots";
import type { EventVersions } from "./sync";
import type { UserDirectory } from "./userDirectory";

const WRITE_DELAY_MS = 500;
/** A snapshot is written whole, so a large one is not rewritten for each message. */
const LARGE_SNAPSHOT = { minByteCount: 200_000, writeDelayMs: 15_000 };
const MAX_QUERY_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const BYTE_LIMITS = { sessions: 700_000, users: 200_000, queries: 400_000, content: 3_000_000 };

interface Dependencies {
  storage: StorageArea;
  sessions: SessionList;
  content: ContentCache;
  users: UserDirectory;
  eventVersions: StoreApi<EventVersions>;
  queryClient: QueryClient;
  signal: AbortSignal;
}

/** Keeps a bounded copy of the cache on the phone, for cold starts and offline reading. */
export function createPersistence(dependencies: Dependencies) {
  const { storage, sessions, content, users, eventVersions, queryClient, signal } = dependencies;
  /** The stored size of each session's content, least recently written first. */
  const contentByteCounts = new Map<string, number>();

  async function writeSessions() {
    const { sessions: sessionsById, isLoaded } = sessions.store.getState();
    if (!isLoaded) return;
    const newestFirst = Object.values(sessionsById)
      .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))
      .map((row) => (sessions.isOutdated(row.id) ? { ...row, isOutdated: true as const } : row));
    const versions = eventVersions.getState();
    await storage.writeValue(SESSIONS_FORMAT, takeWithinLimit(newestFirst, BYTE_LIMITS.sessions));
    // Written second, because a new version can mark sessions as outdated.
    await storage.writeValue(EVENT_VERSIONS_FORMAT, versions);
  }

  function writeUsers() {
    const allUsers = Object.values(users.store.getState());
    return storage.writeValue(USERS_FORMAT, takeWithinLimit(allUsers, BYTE_LIMITS.users));
  }

  function writeQueries() {
    const { queries } = dehydrate(queryClient, {
      shouldDehydrateQuery: ({ meta, state }) =>
        !!meta?.isPersisted &&
        state.data !== undefined &&
        Date.now() - state.dataUpdatedAt < MAX_QUERY_AGE_MS,
    });
    const smallestFirst = queries
      .map((query) => ({ ...query, state: { ...query.state, ...RESTORED_QUERY_STATE } }))
      .sort((a, b) => countBytes(a) - countBytes(b));
    return storage.writeValue(QUERIES_FORMAT, takeWithinLimit(smallestFirst, BYTE_LIMITS.queries));
  }

  /** Has its own key, so that cross-session lists stay complete when a session is evicted. */
  function writeReferencedItems() {
    const references = listItemReferences(queryClient);
    const snapshot = createReferencedItemsSnapshot(content.store.getState(), references);
    return storage.writeValue(REFERENCED_ITEMS_FORMAT, snapshot);
  }

  async function writeContent(sessionId: string) {
    contentByteCounts.delete(sessionId);
    const format = getContentFormat(sessionId);
    const cached = content.getContent(sessionId);
    if (!cached) return storage.removeKeys([format.key]);
    const snapshot = createSnapshot(cached);
    contentByteCounts.set(sessionId, countSnapshotBytes(snapshot));
    await Promise.all([evictContent(), storage.writeValue(format, snapshot)]);
  }

  function evictContent() {
    const newestFirst = [...contentByteCounts].reverse();
    const kept = takeWithinLimit(newestFirst, BYTE_LIMITS.content, ([, byteCount]) => byteCount);
    const evictedIds = newestFirst.slice(kept.length).map(([sessionId]) => sessionId);
    for (const sessionId of evictedIds) contentByteCounts.delete(sessionId);
    return storage.removeKeys(evictedIds.map((sessionId) => getContentFormat(sessionId).key));
  }

  const listWrites = createBatch<() => unknown>(WRITE_DELAY_MS, signal, (writeFunctions) => {
    for (const writeList of writeFunctions) writeList();
  });
  const writeContents = (sessionIds: string[]) =>
    void Promise.allSettled(sessionIds.map(writeContent));
  const contentWrites = createBatch(WRITE_DELAY_MS, signal, writeContents);
  const largeContentWrites = createBatch(LARGE_SNAPSHOT.writeDelayMs, signal, writeContents);

  /** A removal is never delayed further: it follows a loss of access. */
  function scheduleContentWrite(sessionId: string) {
    const isLarge = (contentByteCounts.get(sessionId) ?? 0) >= LARGE_SNAPSHOT.minByteCount;
    const batch = isLarge && content.getContent(sessionId) ? largeContentWrites : contentWrites;
    batch.addValue(sessionId);
  }

  async function restoreLists() {
    const [storedSessions, storedVersions, storedUsers, queries] = await Promise.all([
      storage.readValue(SESSIONS_FORMAT),
      storage.readValue(EVENT_VERSIONS_FORMAT),
      storage.readValue(USERS_FORMAT),
      storage.readValue(QUERIES_FORMAT),
    ]);
    if (storedSessions) {
      const rows = storedSessions.map(({ isOutdated: _isOutdated, ...session }) => session);
      for (const { id, isOutdated } of storedSessions) if (isOutdated) sessions.markOutdated(id);
      sessions.store.setState({ sessions: indexById(rows), isLoaded: true });
      eventVersions.setState(storedVersions);
    }
    users.store.setState(indexById(storedUsers));
    hydrate(queryClient, { queries, mutations: [] });
  }

  function restoreItems(sessionId: string, lists: ItemLists, syncedRevision: number) {
    const merged = mergeItemsAtRevision(content.getContent(sessionId), lists, syncedRevision);
    content.store.setState({ [sessionId]: merged });
  }

  async function restoreContent(key: string) {
    const sessionId = key.slice(CONTENT_KEY_PREFIX.length);
    const snapshot =
      sessions.getSession(sessionId) && (await storage.readValue(getContentFormat(sessionId)));
    if (!snapshot) return storage.removeKeys([key]);
    contentByteCounts.set(sessionId, countSnapshotBytes(snapshot));
    const { syncedRevision, completeLists } = snapshot;
    restoreItems(sessionId, snapshot, syncedRevision);
    content.updateContent(sessionId, (restored) => ({ ...restored, completeLists }));
  }

  async function restoreReferencedItems() {
    const { lists, syncedRevisions } = await storage.readValue(REFERENCED_ITEMS_FORMAT);
    for (const [sessionId, syncedRevision] of Object.entries(syncedRevisions)) {
      if (!sessions.getSession(sessionId)) continue;
      restoreItems(sessionId, filterBySession(lists, sessionId), syncedRevision);
    }
  }

  function subscribeToChanges() {
    sessions.store.subscribe(() => listWrites.addValue(writeSessions));
    eventVersions.subscribe(() => listWrites.addValue(writeSessions));
    users.store.subscribe(() => listWrites.addValue(writeUsers));
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type !== "updated" && type !== "removed") return;
      if (query.meta?.isPersisted) listWrites.addValue(writeQueries);
      if (query.meta?.hasItemReferences) listWrites.addValue(writeReferencedItems);
    });
    content.store.subscribe((current, previous) => {
      for (const sessionId of Object.keys({ ...previous, ...current })) {
        if (current[sessionId] !== previous[sessionId]) scheduleContentWrite(sessionId);
        const [items, previousItems] = [current[sessionId]?.items, previous[sessionId]?.items];
        if (items?.task !== previousItems?.task || items?.event !== previousItems?.event) {
          listWrites.addValue(writeReferencedItems);
        }
      }
    });
  }

  /** Loads the stored copy, then keeps it current. An unreadable value is fetched again. */
  async function restoreCache() {
    await restoreLists();
    const keys = await storage.listKeys();
    const contentKeys = keys.filter((key) => key.startsWith(CONTENT_KEY_PREFIX));
    await Promise.allSettled(contentKeys.map(restoreContent));
    await restoreReferencedItems();
    subscribeToChanges();
  }

  function flushWrites() {
    listWrites.flushValues();
    contentWrites.flushValues();
    largeContentWrites.flushValues();
  }

  return { restoreCache, flushWrites };
}

/** A stored result is shown at once and refetched when a screen first uses it. */
const RESTORED_QUERY_STATE = {
  status: "success",
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
} as const;

function indexById<Value extends { id: string }>(values: Value[]): Record<string, Value> {
  return Object.fromEntries(values.map((value) => [value.id, value]));
}
