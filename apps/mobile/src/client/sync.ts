import type { Api } from "../api/http";
import { createBatch } from "./batch";
import { hasGap, mergeChanges } from "./content";
import type { ContentCache } from "./contentCache";
import type { Queries } from "./queries";
import type { SessionList } from "./sessionList";

/** Long enough for an event from another worker to fill a gap without a request. */
const SYNC_DELAY_MS = 200;
/** For more stale sessions than this, as after joining an account, fetching the list is cheaper. */
const MAX_SEPARATE_SYNC_COUNT = 20;

interface Dependencies {
  api: Api;
  sessions: SessionList;
  content: ContentCache;
  queries: Queries;
  signal: AbortSignal;
}

export type Sync = ReturnType<typeof createSync>;

/** Recovers the events that the socket did not deliver, by comparing revisions with the server's. */
export function createSync({ api, sessions, content, queries, signal }: Dependencies) {
  async function syncContent(sessionId: string) {
    const cached = content.getContent(sessionId);
    const session = sessions.getSession(sessionId);
    if (!cached || !session) return;
    if (cached.syncedRevision >= session.revision && !hasGap(cached)) return;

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

  async function syncSessionsAndContent() {
    await sessions.refreshSessions();
    queries.refetchAfterSync();
    await Promise.all(Object.keys(content.store.getState()).map(syncContent));
  }

  /** Resolves to whether it succeeded. The next sync repeats any failed request. */
  async function syncAll(): Promise<boolean> {
    const [result] = await Promise.allSettled([syncSessionsAndContent()]);
    return result.status === "fulfilled";
  }

  const staleSessions = createBatch<string>(SYNC_DELAY_MS, signal, (sessionIds) => {
    if (sessionIds.length > MAX_SEPARATE_SYNC_COUNT) void syncAll();
    else void Promise.allSettled(sessionIds.map(syncSession));
  });

  const gapChecks = createBatch<string>(SYNC_DELAY_MS, signal, (sessionIds) => {
    void Promise.allSettled(sessionIds.filter(hasContentGap).map(syncSession));
  });

  function hasContentGap(sessionId: string): boolean {
    const cached = content.getContent(sessionId);
    return cached !== undefined && hasGap(cached);
  }

  function checkForGap(sessionId: string) {
    if (hasContentGap(sessionId)) gapChecks.addValue(sessionId);
  }

  return { syncAll, syncSession, scheduleSession: staleSessions.addValue, checkForGap };
}
