import { QueryClient, type Query } from "@tanstack/react-query";

import { isPermanentError } from "../api/errors";
import { createBatch } from "./batch";
import type { ItemReference } from "./itemReferences";
import { ITEM_KINDS } from "./items";
import type { ServerEventName } from "./socket";

const REFETCH_DELAY_MS = 150;

/** The events that a session's skipped revision, its addition or its removal can stand for. */
const SESSION_EVENT_NAMES = [
  "message:new",
  "session:update",
  "session:delete",
  ...ITEM_KINDS.flatMap((kind) => [`${kind}:update`, `${kind}:delete`]),
];

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /**
       * Events that outdate the result, whether they arrive or a sync finds them missed. With an
       * empty list, the query is refetched on each return to the foreground.
       */
      refetchOn?: ServerEventName[];
      /** Events that are applied to the result without a request, so only a missed one outdates it. */
      refetchOnMissed?: ServerEventName[];
      /** Whether the result is kept on the phone for offline reading. */
      isPersisted?: boolean;
      /** Whether the result is an `ItemReference[]`, whose items are stored along with it. */
      hasItemReferences?: boolean;
    };
  }
}

/** The key of a query about one session. It is removed when the session becomes unreachable. */
export function getSessionKey(sessionId: string, ...parts: unknown[]): unknown[] {
  return ["session", sessionId, ...parts];
}

/** The key of a query that spans sessions. It is reset when any session becomes unreachable. */
export function getOverviewKey(...parts: unknown[]): unknown[] {
  return ["overview", ...parts];
}

/** The references in the results of all queries with `meta.hasItemReferences`. */
export function listItemReferences(queryClient: QueryClient): ItemReference[] {
  return queryClient
    .getQueriesData<ItemReference[]>({ predicate: ({ meta }) => meta?.hasItemReferences === true })
    .flatMap(([, references]) => references ?? []);
}

function isList({ meta }: Query): boolean {
  return meta?.refetchOn !== undefined || meta?.refetchOnMissed !== undefined;
}

function listEventNames({ meta }: Query): ServerEventName[] {
  return [...(meta?.refetchOn ?? []), ...(meta?.refetchOnMissed ?? [])];
}

export type Queries = ReturnType<typeof createQueries>;

/** Request state, and the cache of the lists that have no revisions. */
export function createQueries(signal: AbortSignal) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Events and sync decide when to refetch, and a failure is shown at once.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: Infinity,
        // Collecting an unused query would also remove its offline copy from storage.
        gcTime: Infinity,
      },
      mutations: { networkMode: "always" },
    },
  });
  signal.addEventListener("abort", () => queryClient.clear());

  const refetches = createBatch<Query>(REFETCH_DELAY_MS, signal, (queries) => {
    for (const query of queries) {
      // A request in flight may predate the change, so the refetch waits for it to end.
      if (query.state.fetchStatus === "fetching") refetches.addValue(query);
      else void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  });

  function refetchMatchingQueries(predicate: (query: Query) => boolean) {
    queryClient.getQueryCache().getAll().filter(predicate).forEach(refetches.addValue);
  }

  function refetchForEvent(eventName: ServerEventName, sessionId: string | undefined) {
    refetchMatchingQueries(({ meta, queryKey: [scope, scopeId] }) => {
      const isOtherSession =
        scope === "session" && sessionId !== undefined && scopeId !== sessionId;
      return !isOtherSession && (meta?.refetchOn?.includes(eventName) ?? false);
    });
  }

  /** Without `sessionIds`, the events can concern any session. */
  function refetchForMissedEvents(eventNames: string[], sessionIds?: unknown[]) {
    refetchMatchingQueries((query) => {
      const [scope, scopeId] = query.queryKey;
      const isOtherSession = scope === "session" && sessionIds?.includes(scopeId) === false;
      return !isOtherSession && listEventNames(query).some((name) => eventNames.includes(name));
    });
  }

  function refetchForSessions(sessionIds: string[]) {
    refetchForMissedEvents(SESSION_EVENT_NAMES, sessionIds);
  }

  /** Retries failed queries. Unused lists become stale, so they reload when a screen opens. */
  function refetchAfterSync() {
    refetchMatchingQueries((query) =>
      query.isActive()
        ? query.state.status === "error" && !isPermanentError(query.state.error)
        : isList(query) && !query.state.isInvalidated,
    );
  }

  function refetchListsWithoutEvents() {
    refetchMatchingQueries((query) => isList(query) && listEventNames(query).length === 0);
  }

  function refetchAllLists() {
    refetchMatchingQueries(isList);
  }

  function refetchOverviews() {
    refetchMatchingQueries(({ queryKey: [scope] }) => scope === "overview");
  }

  /** Loads the session's items again after its content was dropped. */
  function reloadSession(sessionId: string) {
    void queryClient.resetQueries({ queryKey: getSessionKey(sessionId) });
    refetchOverviews();
  }

  function dropSession(sessionId: string) {
    queryClient.removeQueries({ queryKey: getSessionKey(sessionId) });
    void queryClient.resetQueries({ queryKey: getOverviewKey() });
  }

  return {
    queryClient,
    refetchForEvent,
    refetchForMissedEvents,
    refetchForSessions,
    refetchAfterSync,
    refetchListsWithoutEvents,
    refetchAllLists,
    refetchOverviews,
    reloadSession,
    dropSession,
  };
}
