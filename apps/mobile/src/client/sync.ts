import { createStore } from "zustand/vanilla";

import type { Api } from "../api/http";
import type { Schemas } from "../api/types";
import { createBatch } from "./batch";
import { hasGap, mergeChanges, recordRevision } from "./content";
import type { ContentCache } from "./contentCache";
import { FEED_EVENTS, getLatestPage } from "./feed";
import { getDigest, getFeedDigest, groupFingerprints, listChangedIds } from "./fingerprints";
import type { Queries } from "./queries";
import type { SessionList } from "./sessionList";
import { getLatestEventMessage } from "./summary";
import type { RevisionEvent, SummaryTransform } from "./summaryEvents";
import { createSyncSchedule } from "./syncSchedule";
import type { UserDirectory } from "./userDirectory";

/** Long enough for an event from another worker to fill a gap without a request. */
const SYNC_DELAY_MS = 200;
/** More outdated sessions than this, as after joining an account, are fetched as a list. */
const MAX_SEPARATE_SYNC_COUNT = 3;
/** After a restart, checks queue on the server. One that times out loses its turn. */
const CHECK_TIMEOUT_MS = 45_000;

export type EventVersions = Schemas["Sync"]["versions"];

interface Dependencies {
  api: Api;
  sessions: SessionList;
  content: ContentCache;
  users: UserDirectory;
  queries: Queries;
  signal: AbortSignal;
}

export type Sync = ReturnType<typeof createSync>;

/** Recovers the events that the socket did not deliver, by comparing its state with the server's. */
export function createSync({ api, sessions, content, users, queries, signal }: Dependencies) {
  const eventVersions = createStore<EventVersions>(() => ({}));
  let lastSyncDate = new Date().toDateString();
  const schedule = createSyncSchedule(syncListsAndContent, signal);

  async function syncContent(sessionId: string) {
    const cached = content.getContent(sessionId);
    const session = sessions.getSession(sessionId);
    if (!cached || !session) return;
    if (cached.syncedRevision >= session.revision && !hasGap(cached)) return;

    const message = getLatestEventMessage(session);
    if (message?.revision === cached.syncedRevision + 1 && !hasGap(cached)) {
      content.mergeItem("message", message);
      content.updateContent(sessionId, (current) => recordRevision(current, message.revision));
      return;
    }

    const query = { afterRevision: cached.syncedRevision };
    const changes = await content.applyResponse(
      sessionId,
      () => api.get("/sessions/{sessionId}/changes", { path: { sessionId }, query }),
      (current, response) => (response.isComplete ? mergeChanges(current, response) : current),
    );
    if (!changes.isComplete) {
      content.dropSession(sessionId);
      queries.reloadSession(sessionId);
    }
  }

  async function syncSession(sessionId: string) {
    await sessions.refreshSession(sessionId);
    await syncContent(sessionId);
  }

  function listSessions() {
    return Object.values(sessions.store.getState().sessions);
  }

  function applyEventVersions(versions: EventVersions) {
    const previous = eventVersions.getState();
    const eventNames = Object.keys(versions).filter((name) => versions[name] !== previous[name]);
    if (eventNames.length === 0) return;
    queries.refetchForMissedEvents(eventNames);
    if (eventNames.includes("user:update")) {
      users.refreshUsers();
      // A direct session has the other user's name.
      for (const { id, directUserId } of listSessions())
        if (directUserId) sessions.markOutdated(id);
    }
    eventVersions.setState(versions);
  }

  function getCachedFeedDigest(): number | undefined {
    const page = getLatestPage(queries.queryClient);
    return page && getFeedDigest(page);
  }

  async function fetchDifferences() {
    const sentBuckets = groupFingerprints(listSessions());
    const query = { digests: sentBuckets.map(getDigest).join(",") };
    const previousFeedDigest = getCachedFeedDigest();
    const { buckets, versions, feedDigest } = await api.get("/sync", {
      query,
      timeoutMs: CHECK_TIMEOUT_MS,
    });
    applyEventVersions(versions);
    // The response may or may not include an event that arrived during the request.
    if (feedDigest !== previousFeedDigest && feedDigest !== getCachedFeedDigest()) {
      queries.refetchForMissedEvents(FEED_EVENTS);
    }
    listChangedIds(sentBuckets, buckets, sessions.getSession).forEach(sessions.markOutdated);
    await sessions.refreshSessionsById(sessions.listOutdatedIds());
  }

  async function syncLists() {
    await sessions.ensureLoaded();
    await fetchDifferences();
    users.retryUsers();
    queries.refetchAfterSync();
    // Lists such as the overdue tasks depend on the date.
    const date = new Date().toDateString();
    if (date !== lastSyncDate) queries.refetchAllLists();
    lastSyncDate = date;
  }

  async function syncListsAndContent() {
    await syncLists();
    await Promise.all(Object.keys(content.store.getState()).map(syncContent));
  }

  async function syncScheduledSessions(sessionIds: string[]) {
    const outdatedIds = sessionIds.filter((id) => sessions.isOutdated(id) || sessions.hasGap(id));
    const requests =
      outdatedIds.length > MAX_SEPARATE_SYNC_COUNT
        ? [sessions.refreshSessionsById(outdatedIds)]
        : outdatedIds.map(sessions.refreshSession);
    // A failed request for a row must not delay the content of any session.
    const results = await Promise.allSettled(requests);
    if (results.some(({ status }) => status === "rejected")) schedule.scheduleRetry();
    await Promise.all(sessionIds.map(syncContent));
  }

  const scheduledSessions = createBatch<string>(SYNC_DELAY_MS, signal, (sessionIds) => {
    syncScheduledSessions(sessionIds).catch(schedule.scheduleRetry);
  });

  /** Fetches the session soon. If that fails, an early sync does. */
  function scheduleSession(sessionId: string) {
    sessions.markOutdated(sessionId);
    scheduledSessions.addValue(sessionId);
  }

  /** Call for every event that has a revision. `transform` runs in revision order. */
  function recordEvent(event: RevisionEvent, transform?: SummaryTransform) {
    const { sessionId, revision } = event;
    content.updateContent(sessionId, (cached) => recordRevision(cached, revision));
    sessions.recordEvent(event, transform);
    const cached = content.getContent(sessionId);
    if (sessions.hasGap(sessionId) || (cached && hasGap(cached))) {
      scheduledSessions.addValue(sessionId);
    }
  }

  return { ...schedule, eventVersions, syncSession, scheduleSession, recordEvent };
}
