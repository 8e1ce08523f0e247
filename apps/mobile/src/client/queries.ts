import { QueryClient, type Query } from "@tanstack/react-query";

import { createBatch } from "./batch";
import type { ServerEventName } from "./socket";

const REFETCH_DELAY_MS = 150;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** Events that outdate the result. Such a query is also refetched by every sync. */
      refetchOn?: ServerEventName[];
      /** Whether the result is kept on the phone for offline reading. */
      isPersisted?: boolean;
    };
  }
}

/** The key of a query about one session. It is removed when the session is lost. */
export function getSessionKey(sessionId: string, ...parts: unknown[]): unknown[] {
  return ["session", sessionId, ...parts];
}

/** The key of a query that spans sessions. It is reset when any session is lost. */
export function getOverviewKey(...parts: unknown[]): unknown[] {
  return ["overview", ...parts];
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
      if (query.state.fetchStatus === "fetching") refetches.add(query);
      else void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  });

  function refetchWhere(predicate: (query: Query) => boolean) {
    queryClient.getQueryCache().getAll().filter(predicate).forEach(refetches.add);
  }

  function refetchForEvent(eventName: ServerEventName, sessionId: string | undefined) {
    refetchWhere(({ meta, queryKey: [scope, scopeId] }) => {
      const isOtherSession =
        scope === "session" && sessionId !== undefined && scopeId !== sessionId;
      return !isOtherSession && (meta?.refetchOn?.includes(eventName) ?? false);
    });
  }

  function refetchAfterSync() {
    refetchWhere((query) => query.meta?.refetchOn !== undefined || query.state.status === "error");
  }

  function reloadSession(sessionId: string) {
    void queryClient.resetQueries({ queryKey: getSessionKey(sessionId) });
  }

  function dropSession(sessionId: string) {
    queryClient.removeQueries({ queryKey: getSessionKey(sessionId) });
    void queryClient.resetQueries({ queryKey: getOverviewKey() });
  }

  return { queryClient, refetchForEvent, refetchAfterSync, reloadSession, dropSession };
}
