import { createStore } from "zustand/vanilla";

import { hasStatus } from "../api/errors";
import { fetchAllPages, type Api } from "../api/http";
import type { Message, Schemas, Session, User } from "../api/types";
import { applyMessage, applyReadMarker, mergeSummary } from "./summary";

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
  onUsers: (users: User[]) => void;
  onAdded: () => void;
  onRemoved: (session: Session, reason: RemovalReason) => void;
}

export type SessionList = ReturnType<typeof createSessionList>;

/** Every session that the user can reach, archived ones included. */
export function createSessionList({ api, userId, onUsers, onAdded, onRemoved }: Dependencies) {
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

  function mergeSessions(fetched: Session[]) {
    const added = fetched.filter(({ id }) => !getSession(id));
    for (const { id } of added) accessChangeTimes.set(id, ++logicalTime);
    setSessions(fetched.map((session) => mergeSummary(getSession(session.id), session, userId)));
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
      resendReadMarkers(fetched);
    } catch (loadError) {
      store.setState({ loadError });
      throw loadError;
    }
  }

  function resendReadMarkers(fetched: Session[]) {
    for (const { id, readSequence } of fetched) {
      const localSequence = getSession(id)?.readSequence ?? 0;
      if (localSequence > readSequence) sendReadMarker(id, localSequence);
    }
  }

  function sendReadMarker(sessionId: string, sequence: number) {
    api
      .post("/sessions/{sessionId}/read", { path: { sessionId }, body: { sequence } })
      .catch(() => {
        // The marker stays ahead of the server's, so the next refreshSessions sends it again.
      });
  }

  function mergeReadMarker(sessionId: string, sequence: number) {
    updateSession(sessionId, (session) => applyReadMarker(session, sequence));
  }

  function markRead(sessionId: string, sequence: number) {
    if (sequence <= (getSession(sessionId)?.readSequence ?? Infinity)) return;
    mergeReadMarker(sessionId, sequence);
    sendReadMarker(sessionId, sequence);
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
    markRead,
    removeSession,
    refreshSession,
    refreshSessions,
  };
}
