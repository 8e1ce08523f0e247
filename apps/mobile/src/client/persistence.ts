import { dehydrate, hydrate, type DehydratedState, type QueryClient } from "@tanstack/react-query";

import type { Session, User } from "../api/types";
import { createBatch } from "./batch";
import type { ContentCache } from "./contentCache";
import type { SessionList } from "./sessionList";
import {
  countBytes,
  createSnapshot,
  restoreSnapshot,
  takeWithinLimit,
  type ContentSnapshot,
} from "./snapshots";
import type { StorageArea } from "./storage";
import type { UserDirectory } from "./userDirectory";

const SAVE_DELAY_MS = 500;
const MAX_QUERY_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const CONTENT_PREFIX = "content:";
const BYTE_LIMITS = { sessions: 700_000, users: 200_000, queries: 600_000, content: 3_000_000 };

interface Dependencies {
  storage: StorageArea;
  sessions: SessionList;
  content: ContentCache;
  users: UserDirectory;
  queryClient: QueryClient;
  signal: AbortSignal;
}

/** Keeps a bounded copy of the cache on the phone, for cold starts and offline reading. */
export function createPersistence(dependencies: Dependencies) {
  const { storage, sessions, content, users, queryClient, signal } = dependencies;
  /** The stored size of each session's content, least recently written first. */
  const contentByteCounts = new Map<string, number>();

  function saveSessions() {
    const { sessions: sessionsById, isLoaded } = sessions.store.getState();
    if (!isLoaded) return;
    const newestFirst = Object.values(sessionsById).sort((a, b) =>
      a.updatedAt < b.updatedAt ? 1 : -1,
    );
    return storage.write("sessions", takeWithinLimit(newestFirst, BYTE_LIMITS.sessions));
  }

  function saveUsers() {
    const allUsers = Object.values(users.store.getState());
    return storage.write("users", takeWithinLimit(allUsers, BYTE_LIMITS.users));
  }

  function saveQueries() {
    const { queries } = dehydrate(queryClient, {
      shouldDehydrateQuery: ({ meta, state }) =>
        !!meta?.isPersisted &&
        state.data !== undefined &&
        Date.now() - state.dataUpdatedAt < MAX_QUERY_AGE_MS,
    });
    const smallestFirst = queries
      .map((query) => ({ ...query, state: { ...query.state, ...RESTORED_QUERY_STATE } }))
      .sort((a, b) => countBytes(a) - countBytes(b));
    return storage.write("queries", takeWithinLimit(smallestFirst, BYTE_LIMITS.queries));
  }

  async function saveContent(sessionId: string) {
    contentByteCounts.delete(sessionId);
    const cached = content.getContent(sessionId);
    if (!cached) return storage.remove([CONTENT_PREFIX + sessionId]);
    const snapshot = createSnapshot(cached);
    contentByteCounts.set(sessionId, countBytes(snapshot));
    await Promise.all([evictContent(), storage.write(CONTENT_PREFIX + sessionId, snapshot)]);
  }

  function evictContent() {
    const newestFirst = [...contentByteCounts].reverse();
    const kept = takeWithinLimit(newestFirst, BYTE_LIMITS.content, ([, byteCount]) => byteCount);
    const evictedIds = newestFirst.slice(kept.length).map(([sessionId]) => sessionId);
    for (const sessionId of evictedIds) contentByteCounts.delete(sessionId);
    return storage.remove(evictedIds.map((sessionId) => CONTENT_PREFIX + sessionId));
  }

  const listSaves = createBatch<() => unknown>(SAVE_DELAY_MS, signal, (saves) => {
    void Promise.allSettled(saves.map((saveList) => saveList()));
  });
  const contentSaves = createBatch<string>(SAVE_DELAY_MS, signal, (sessionIds) => {
    void Promise.allSettled(sessionIds.map(saveContent));
  });

  async function restoreLists() {
    const [storedSessions, storedUsers = [], queries = []] = await Promise.all([
      storage.read<Session[]>("sessions"),
      storage.read<User[]>("users"),
      storage.read<DehydratedState["queries"]>("queries"),
    ]);
    if (storedSessions) {
      sessions.store.setState({ sessions: indexById(storedSessions), isLoaded: true });
    }
    users.store.setState(indexById(storedUsers));
    hydrate(queryClient, { queries, mutations: [] });
  }

  async function restoreContent(key: string) {
    const sessionId = key.slice(CONTENT_PREFIX.length);
    const snapshot = sessions.getSession(sessionId) && (await storage.read<ContentSnapshot>(key));
    if (!snapshot) return storage.remove([key]);
    contentByteCounts.set(sessionId, countBytes(snapshot));
    content.store.setState({ [sessionId]: restoreSnapshot(snapshot) });
  }

  /** Loads the stored copy, then keeps it current. The server replaces an unreadable entry. */
  async function restore() {
    await Promise.allSettled([restoreLists()]);
    const contentKeys = (await storage.listKeys()).filter((key) => key.startsWith(CONTENT_PREFIX));
    await Promise.allSettled(contentKeys.map(restoreContent));

    sessions.store.subscribe(() => listSaves.add(saveSessions));
    users.store.subscribe(() => listSaves.add(saveUsers));
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      const hasChanged = type === "updated" || type === "removed";
      if (hasChanged && query.meta?.isPersisted) listSaves.add(saveQueries);
    });
    content.store.subscribe((current, previous) => {
      for (const sessionId of Object.keys({ ...previous, ...current })) {
        if (current[sessionId] !== previous[sessionId]) contentSaves.add(sessionId);
      }
    });
  }

  function save() {
    listSaves.flushNow();
    contentSaves.flushNow();
  }

  return { restore, save };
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
