import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { hasStatus } from "../api/errors";
import { fetchAllPages, type Api } from "../api/http";
import type { Message, Schemas, Session, User } from "../api/types";
import {
  applyMessage,
  applyReadChange,
  applyReadMarker,
  keepReadState,
  mergeSummary,
  type ReadChange,
  type ReadMarker,
} from "./summary";

export type RemovalReason = "deleted" | "access_lost";

export interface SessionListState {
  sessions: Readonly<Record<string, Session>>;
  /** False until a list has come from the server or from the phone's storage. */
  isLoaded: boolean;
  loadError: unknown;
}

interface Dependencies {
  api: Api;
  userId: string;
  /** The changes that the server has not confirmed. They are applied over every response. */
  listReadChanges: () => ReadChange[];
  onUsers: (users: User[]) => void;
  onAdded: () => void;
  onRemoved: (session: Session, reason: RemovalReason) => void;
}

export type SessionList = ReturnType<typeof createSessionList>;

/** Every session that the user can reach, archived ones included. */
export function createSessionList(dependencies: Dependencies) {
  const { api, userId, listReadChanges, onUsers, onAdded, onRemoved } = dependencies;
  const store = createStore<SessionListState>(() => ({
    sessions: {},
    isLoaded: false,
    loadError: null,
  }));

  // Access has no revision. A logical clock stops a response that was requested before a session
  // was added or removed from undoing that change.
  let logicalTime = 0;
  const accessChangeTimes = new Map<string, number>();

  function hasAccessChangedSince(sessionId: string, time: number): boolean {
    return (accessChangeTimes.get(sessionId) ?? 0) > time;
  }

  // Preferences have no revision either.
  const preferenceChangeTimes = new Map<string, number>();

  function keepNewerPreferences(fetched: Session, requestTime: number): Session {
    const cached = getSession(fetched.id);
    const isStale = (preferenceChangeTimes.get(fetched.id) ?? 0) > requestTime;
    return cached && isStale
      ? { ...fetched, notify: cached.notify, pinned: cached.pinned }
      : fetched;
  }

  const readChangeTimes = new Map<string, number>();

  function recordReadChange(sessionId: string) {
    readChangeTimes.set(sessionId, ++logicalTime);
  }

  function mergeWithCached(fetched: Session, requestTime: number): Session {
    const cached = getSession(fetched.id);
    const isStale = (readChangeTimes.get(fetched.id) ?? 0) > requestTime;
    const current = cached && isStale ? keepReadState(cached, fetched) : fetched;
    const merged = listReadChanges()
      .filter(({ sessionId }) => sessionId === fetched.id)
      .reduce(applyReadChange, mergeSummary(cached, current, userId));
    return replaceEqualDeep(cached, merged);
  }

  function getSession(sessionId: string): Session | undefined {
    return store.getState().sessions[sessionId];
  }

  function setSessions(changed: Session[]) {
    const entries = changed.filter((session) => session !== getSession(session.id));
    if (entries.length === 0) return;
    const changedById = Object.fromEntries(entries.map((session) => [session.id, session]));
    store.setState(({ sessions }) => ({ sessions: { ...sessions, ...changedById } }));
  }

  function updateSession(sessionId: string, transform: (session: Session) => Session) {
    const session = getSession(sessionId);
    if (session) setSessions([transform(session)]);
  }

  function mergeSessions(fetched: Session[], requestTime = 0) {
    const added = fetched.filter(({ id }) => !getSession(id));
    for (const { id } of added) accessChangeTimes.set(id, ++logicalTime);
    setSessions(fetched.map((session) => mergeWithCached(session, requestTime)));
    if (added.length > 0) onAdded();
  }

  function removeSession(sessionId: string, reason: RemovalReason) {
    accessChangeTimes.set(sessionId, ++logicalTime);
    const { [sessionId]: removed, ...sessions } = store.getState().sessions;
    if (!removed) return;
    store.setState({ sessions });
    onRemoved(removed, reason);
  }

  function applyFetchedSessions(fetched: Session[], missingIds: string[], requestTime: number) {
    mergeSessions(
      fetched
        .filter(({ id }) => getSession(id) || !hasAccessChangedSince(id, requestTime))
        .map((session) => keepNewerPreferences(session, requestTime)),
      requestTime,
    );
    for (const sessionId of missingIds) {
      if (!hasAccessChangedSince(sessionId, requestTime)) removeSession(sessionId, "access_lost");
    }
  }

  /** Refetches one session. Resolves to undefined when the user cannot reach it. */
  async function refreshSession(sessionId: string): Promise<Session | undefined> {
    const requestTime = logicalTime;
    try {
      const session = await api.get("/sessions/{sessionId}", { path: { sessionId } });
      applyFetchedSessions([session], [], requestTime);
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
      applyFetchedSessions([], [sessionId], requestTime);
    }
    return getSession(sessionId);
  }

  async function refreshSessions() {
    const requestTime = logicalTime;
    try {
      const pages = await fetchAllPages((cursor) => api.get("/sessions", { query: { cursor } }));
      const fetched = pages.flatMap((page) => page.results);
      const fetchedIds = new Set(fetched.map((session) => session.id));
      const missingIds = Object.keys(store.getState().sessions).filter((id) => !fetchedIds.has(id));
      onUsers(pages.flatMap((page) => page.users));
      applyFetchedSessions(fetched, missingIds, requestTime);
      store.setState({ isLoaded: true, loadError: null });
    } catch (loadError) {
      store.setState({ loadError });
      throw loadError;
    }
  }

  function mergeReadMarker(sessionId: string, marker: ReadMarker) {
    recordReadChange(sessionId);
    updateSession(sessionId, (session) => applyReadMarker(session, marker));
  }

  function mergeReadChange(change: ReadChange) {
    updateSession(change.sessionId, (session) => applyReadChange(session, change));
  }

  function mergePreferences({ sessionId, notify, pinned }: Schemas["SessionPreferences"]) {
    preferenceChangeTimes.set(sessionId, ++logicalTime);
    updateSession(sessionId, (session) => ({ ...session, notify, pinned }));
  }

  function mergeMessage(message: Message) {
    updateSession(message.sessionId, (session) => applyMessage(session, message, userId));
  }

  return {
    store,
    getSession,
    mergeSession: (session: Session) => mergeSessions([session]),
    mergeMessage,
    mergePreferences,
    mergeReadMarker,
    mergeReadChange,
    recordReadChange,
    removeSession,
    refreshSession,
    refreshSessions,
  };
}
