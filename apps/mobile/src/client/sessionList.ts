import { createStore } from "zustand/vanilla";

import { hasStatus } from "../api/errors";
import { fetchAllPages, type Api } from "../api/http";
import type { Message, Session, User } from "../api/types";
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
  onRemoved: (session: Session, reason: RemovalReason) => void;
}

export type SessionList = ReturnType<typeof createSessionList>;

/** Every session that the user can reach, archived ones included. */
export function createSessionList({ api, userId, onUsers, onRemoved }: Dependencies) {
  const store = createStore<SessionListState>(() => ({
    sessions: {},
    isLoaded: false,
    loadError: null,
  }));

  // Access has no revision. A logical clock stops a response that was requested before a session
  // was added or removed from undoing that change.
  let clock = 0;
  const accessChangeTimes = new Map<string, number>();

  function hasAccessChangedSince(sessionId: string, time: number): boolean {
    return (accessChangeTimes.get(sessionId) ?? 0) > time;
  }

  function get(sessionId: string): Session | undefined {
    return store.getState().sessions[sessionId];
  }

  function setSessions(changed: Session[]) {
    const entries = changed.filter((session) => session !== get(session.id));
    if (entries.length === 0) return;
    const changedById = Object.fromEntries(entries.map((session) => [session.id, session]));
    store.setState(({ sessions }) => ({ sessions: { ...sessions, ...changedById } }));
  }

  function update(sessionId: string, transform: (session: Session) => Session) {
    const session = get(sessionId);
    if (session) setSessions([transform(session)]);
  }

  function mergeAll(fetched: Session[]) {
    for (const { id } of fetched) if (!get(id)) accessChangeTimes.set(id, ++clock);
    setSessions(fetched.map((session) => mergeSummary(get(session.id), session, userId)));
  }

  function remove(sessionId: string, reason: RemovalReason) {
    accessChangeTimes.set(sessionId, ++clock);
    const { [sessionId]: removed, ...sessions } = store.getState().sessions;
    if (!removed) return;
    store.setState({ sessions });
    onRemoved(removed, reason);
  }

  function applyFetched(fetched: Session[], missingIds: string[], requestTime: number) {
    mergeAll(fetched.filter(({ id }) => get(id) || !hasAccessChangedSince(id, requestTime)));
    for (const sessionId of missingIds) {
      if (!hasAccessChangedSince(sessionId, requestTime)) remove(sessionId, "access_lost");
    }
  }

  /** Refetches one session. Resolves to undefined when the user cannot reach it. */
  async function refresh(sessionId: string): Promise<Session | undefined> {
    const requestTime = clock;
    try {
      const session = await api.get("/sessions/{sessionId}", { path: { sessionId } });
      applyFetched([session], [], requestTime);
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
      applyFetched([], [sessionId], requestTime);
    }
    return get(sessionId);
  }

  async function refreshAll() {
    const requestTime = clock;
    try {
      const pages = await fetchAllPages((cursor) => api.get("/sessions", { query: { cursor } }));
      const fetched = pages.flatMap((page) => page.results);
      const fetchedIds = new Set(fetched.map((session) => session.id));
      const missingIds = Object.keys(store.getState().sessions).filter((id) => !fetchedIds.has(id));
      onUsers(pages.flatMap((page) => page.users));
      applyFetched(fetched, missingIds, requestTime);
      store.setState({ isLoaded: true, loadError: null });
      resendReadMarkers(fetched);
    } catch (loadError) {
      store.setState({ loadError });
      throw loadError;
    }
  }

  function resendReadMarkers(fetched: Session[]) {
    for (const { id, readSequence } of fetched) {
      const localSequence = get(id)?.readSequence ?? 0;
      if (localSequence > readSequence) sendReadMarker(id, localSequence);
    }
  }

  function sendReadMarker(sessionId: string, sequence: number) {
    api
      .post("/sessions/{sessionId}/read", { path: { sessionId }, body: { sequence } })
      .catch(() => {
        // The marker stays ahead of the server's, so the next refreshAll sends it again.
      });
  }

  function mergeReadMarker(sessionId: string, sequence: number) {
    update(sessionId, (session) => applyReadMarker(session, sequence));
  }

  function markRead(sessionId: string, sequence: number) {
    if (sequence <= (get(sessionId)?.readSequence ?? Infinity)) return;
    mergeReadMarker(sessionId, sequence);
    sendReadMarker(sessionId, sequence);
  }

  function mergeMessage(message: Message) {
    update(message.sessionId, (session) => applyMessage(session, message, userId));
  }

  return {
    store,
    get,
    merge: (session: Session) => mergeAll([session]),
    mergeMessage,
    mergeReadMarker,
    markRead,
    remove,
    refresh,
    refreshAll,
  };
}
