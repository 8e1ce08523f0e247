import { QueryClient, type Query } from "@tanstack/react-query";

import { isPermanentError } from "../api/errors";
import { createBatch } from "./batch";
import type { ItemReference } from "./itemReferences";
import { ITEM_KINDS } from "./items";
import type { ServerEventName, ServerPayloads } from "./socket";

const REFETCH_DELAY_MS = 150;
export const COSTLY_REFETCH_DELAY_MS = 2000;

export type EventPredicates = {
  [Name in ServerEventName]?: (payload: ServerPayloads[Name]) => boolean;
};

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
      /** Events that outdate the result, whether they arrive or a sync finds them missed. */
      refetchOn?: ServerEventName[];
      /** Events that are applied to the result without a request, so only a missed one outdates it. */
      refetchOnMissed?: ServerEventName[];
      /** Like `refetchOn`, but an event that arrives counts only if its predicate holds. */
      refetchIf?: EventPredicates;
      /** Whether the result changes without an event, so a return to the foreground refetches it. */
      changesWithoutEvent?: boolean;
      /** Whether one refetch covers the events of `COSTLY_REFETCH_DELAY_MS`. */
      isCostly?: boolean;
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
  const { refetchOn, refetchOnMissed, refetchIf, changesWithoutEvent } = meta ?? {};
  return Boolean(refetchOn ?? refetchOnMissed ?? refetchIf ?? changesWithoutEvent);
}

function listEventNames({ meta }: Query): string[] {
  const { refetchOn = [], refetchOnMissed = [], refetchIf = {} } = meta ?? {};
  return [...refetchOn, ...refetchOnMissed, ...Object.keys(refetchIf)];
}

function isActiveSessionQuery(query: Query): boolean {
  return query.queryKey[0] === "session" && query.isActive();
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

  function invalidateQueries(queries: Query[]) {
    for (const query of queries) {
      // A request in flight may predate the change, so the refetch waits for it to end.
      if (query.state.fetchStatus === "fetching") scheduleRefetch(query);
      else void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  }

  const refetches = createBatch(REFETCH_DELAY_MS, signal, invalidateQueries);
  const costlyRefetches = createBatch(COSTLY_REFETCH_DELAY_MS, signal, invalidateQueries);

  function scheduleRefetch(query: Query): void {
    (query.meta?.isCostly && query.isActive() ? costlyRefetches : refetches).addValue(query);
  }

  function refetchMatchingQueries(predicate: (query: Query) => boolean) {
    queryClient.getQueryCache().getAll().filter(predicate).forEach(scheduleRefetch);
  }

  function refetchForEvent<Name extends ServerEventName>(
    name: Name,
    payload: ServerPayloads[Name],
  ) {
    // An event that only a newer server knows can have any payload, or none.
    const sessionId = (payload as { sessionId?: string } | undefined)?.sessionId;
    refetchMatchingQueries(({ meta, queryKey: [scope, scopeId] }) => {
      if (scope === "session" && sessionId !== undefined && scopeId !== sessionId) return false;
      const predicates: EventPredicates = meta?.refetchIf ?? {};
      return predicates[name]?.(payload) ?? meta?.refetchOn?.includes(name) ?? false;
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
    refetchMatchingQueries(({ meta }) => meta?.changesWithoutEvent === true);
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

  /** Whether a screen shows the contents of a session. */
  function hasOpenSession(): boolean {
    return queryClient.getQueryCache().getAll().some(isActiveSessionQuery);
  }

  return {
    queryClient,
    hasOpenSession,
    scheduleRefetch,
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
