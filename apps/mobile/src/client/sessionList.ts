import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { hasStatus } from "../api/errors";
import { LIMITS } from "../api/generated/limits";
import { fetchAllPages, type Api } from "../api/http";
import type { Message, Schemas, Session, User } from "../api/types";
import {
  applyMessage,
  applyReadChange,
  applyReadMarker,
  getLastSequence,
  getLatestEventMessage,
  keepReadState,
  mergeSummary,
  type ReadChange,
  type ReadMarker,
} from "./summary";
import { createSummaryEvents, type RevisionEvent, type SummaryTransform } from "./summaryEvents";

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
  /** Responses added these sessions, or advanced them past events that have not arrived. */
  onEventsMissed: (sessionIds: string[]) => void;
  /** Replaces `onEventsMissed` for the sessions that missed only the event of one message. */
  onMessageMissed: (sessionIds: string[]) => void;
  onRemoved: (session: Session, reason: RemovalReason) => void;
}

export type SessionList = ReturnType<typeof createSessionList>;

/**
 * Every session that the user can reach, archived ones included. Each includes all changes up to
 * its `revision`, unless it is marked as outdated.
 */
export function createSessionList(dependencies: Dependencies) {
  const { api, userId, listReadChanges, onUsers, onAdded, onRemoved } = dependencies;
  const { onEventsMissed, onMessageMissed } = dependencies;
  const store = createStore<SessionListState>(() => ({
    sessions: {},
    isLoaded: false,
    loadError: null,
  }));

  const events = createSummaryEvents();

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

  const outdatedTimes = new Map<string, number>();

  /** For a change that the phone cannot compute. It lasts until a later request succeeds. */
  function markOutdated(sessionId: string) {
    outdatedTimes.set(sessionId, ++logicalTime);
  }

  /** The sessions whose `unreadCount` is an estimate. They are outdated until it is exact. */
  const estimatedIds = new Set<string>();

  /** After a change of the read marker, only an unread count of 0 is exact. */
  function recordEstimate(session: Session | undefined) {
    if (session?.unreadCount) estimatedIds.add(session.id);
    else if (session) estimatedIds.delete(session.id);
  }

  function mergeWithCached(response: Session, requestTime: number): Session {
    const { id } = response;
    const cached = getSession(id);
    const fetched = events.applyEvents(response);
    const isStale = (readChangeTimes.get(id) ?? 0) > requestTime;
    const current = cached && isStale ? keepReadState(cached, fetched) : fetched;
    const readChanges = listReadChanges().filter(({ sessionId }) => sessionId === id);
    const merged = readChanges.reduce(applyReadChange, mergeSummary(cached, current, userId));

    const isAccepted = fetched.revision >= (cached?.revision ?? 0);
    if (isAccepted && (outdatedTimes.get(id) ?? 0) <= requestTime) outdatedTimes.delete(id);
    if (isAccepted && !isStale && readChanges.length === 0) estimatedIds.delete(id);
    else recordEstimate(merged);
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

  function hasMissedOnlyMessage(fetched: Session): boolean {
    const isNextRevision = getSession(fetched.id)?.revision === fetched.revision - 1;
    return isNextRevision && getLatestEventMessage(fetched) !== undefined;
  }

  function mergeSessions(fetched: Session[], requestTime = 0) {
    const added = fetched.filter(({ id }) => !getSession(id));
    const advanced = fetched.filter(
      ({ id, revision }) => revision > (getSession(id)?.revision ?? -1),
    );
    const messageSessionIds = advanced.filter(hasMissedOnlyMessage).map(({ id }) => id);
    const otherSessionIds = advanced
      .filter((row) => !hasMissedOnlyMessage(row))
      .map(({ id }) => id);
    for (const { id } of added) accessChangeTimes.set(id, ++logicalTime);
    setSessions(fetched.map((session) => mergeWithCached(session, requestTime)));
    if (added.length > 0) onAdded();
    if (messageSessionIds.length > 0) onMessageMissed(messageSessionIds);
    if (otherSessionIds.length > 0) onEventsMissed(otherSessionIds);
  }

  function removeSession(sessionId: string, reason: RemovalReason) {
    accessChangeTimes.set(sessionId, ++logicalTime);
    outdatedTimes.delete(sessionId);
    estimatedIds.delete(sessionId);
    events.dropSession(sessionId);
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

  async function fetchSessions(expectedIds: string[], ids?: string) {
    const requestTime = logicalTime;
    const pages = await fetchAllPages((cursor) => api.get("/sessions", { query: { ids, cursor } }));
    const fetched = pages.flatMap((page) => page.results);
    const fetchedIds = new Set(fetched.map((session) => session.id));
    const missingIds = expectedIds.filter((id) => !fetchedIds.has(id));
    onUsers(pages.flatMap((page) => page.users));
    applyFetchedSessions(fetched, missingIds, requestTime);
  }

  async function refreshSessionsById(sessionIds: string[]) {
    for (let index = 0; index < sessionIds.length; index += LIMITS.sessionIds) {
      const ids = sessionIds.slice(index, index + LIMITS.sessionIds);
      await fetchSessions(ids, ids.join(","));
    }
  }

  async function refreshSessions() {
    try {
      await fetchSessions(Object.keys(store.getState().sessions));
      store.setState({ isLoaded: true, loadError: null });
    } catch (loadError) {
      store.setState({ loadError });
      throw loadError;
    }
  }

  let firstLoad: Promise<void> | undefined;

  /** Fetches the list unless it is loaded. Concurrent callers share the request. */
  async function ensureLoaded() {
    if (store.getState().isLoaded) return;
    await (firstLoad ??= refreshSessions().finally(() => (firstLoad = undefined)));
  }

  function recordEvent(event: RevisionEvent, transform?: SummaryTransform) {
    events.addEvent(event, transform);
    updateSession(event.sessionId, events.applyEvents);
  }

  function hasGap(sessionId: string): boolean {
    const session = getSession(sessionId);
    return session !== undefined && events.hasLaterEvent(session);
  }

  function mergeReadMarker(sessionId: string, marker: ReadMarker) {
    recordReadChange(sessionId);
    updateSession(sessionId, (session) => applyReadMarker(session, marker));
    recordEstimate(getSession(sessionId));
  }

  function setUnreadCount(sessionId: string, count: number) {
    estimatedIds.delete(sessionId);
    const unreadCount = Math.min(count, LIMITS.unreadCount);
    updateSession(sessionId, (session) => replaceEqualDeep(session, { ...session, unreadCount }));
  }

  function mergeReadChange(change: ReadChange) {
    updateSession(change.sessionId, (session) => applyReadChange(session, change));
    recordEstimate(getSession(change.sessionId));
  }

  function mergePreferences({ sessionId, notify, pinned }: Schemas["SessionPreferences"]) {
    preferenceChangeTimes.set(sessionId, ++logicalTime);
    updateSession(sessionId, (session) => ({ ...session, notify, pinned }));
  }

  function mergeMessage(message: Message) {
    const session = getSession(message.sessionId);
    if (!session) return;
    // After a skipped message, only the server knows the unread count.
    if (message.sequence > getLastSequence(session) + 1) markOutdated(session.id);
    setSessions([applyMessage(session, message, userId)]);
  }

  return {
    store,
    getSession,
    mergeSession: (session: Session) => mergeSessions([session]),
    mergeMessage,
    mergePreferences,
    mergeReadMarker,
    mergeReadChange,
    setUnreadCount,
    recordReadChange,
    recordEvent,
    hasGap,
    markOutdated,
    isOutdated: (sessionId: string) => outdatedTimes.has(sessionId) || estimatedIds.has(sessionId),
    listOutdatedIds: () => [...new Set([...outdatedTimes.keys(), ...estimatedIds])],
    removeSession,
    ensureLoaded,
    refreshSession,
    refreshSessionsById,
    refreshSessions,
  };
}
