import { QueryClient, type Query } from "@tanstack/react-query";

import { createBatch } from "./batch";
import type { ItemReference } from "./itemReferences";
import type { ServerEventName } from "./socket";

const REFETCH_DELAY_MS = 150;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** Events that outdate the result. Such a query is also refetched by every sync. */
      refetchOn?: ServerEventName[];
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

  function refetchAfterSync() {
    refetchMatchingQueries(
      (query) => query.meta?.refetchOn !== undefined || query.state.status === "error",
    );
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
    refetchAfterSync,
    refetchOverviews,
    reloadSession,
    dropSession,
  };
}
