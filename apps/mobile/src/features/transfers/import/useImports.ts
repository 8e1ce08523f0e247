import { useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import { getImportQuery, type TaskImport } from "../../../client/mutations/imports";
import {
  getRecentImportsQuery,
  isJobActive,
  type RecentImport,
} from "../../../client/recentImports";

const POLL_INTERVAL_MS = 1000;
const NO_ENTRIES: RecentImport[] = [];

function listLoadedImports(results: UseQueryResult<TaskImport>[]): TaskImport[] {
  return results.flatMap(({ data }) => data ?? []);
}

/** `useImportPolling` keeps the result current while its job runs. */
export function useImport(importId: string): UseQueryResult<TaskImport> {
  return useQuery(getImportQuery(useClient(), importId));
}

export function useRecentEntries(): RecentImport[] {
  return useQuery(getRecentImportsQuery(useClient())).data ?? NO_ENTRIES;
}

/** The imports of `entries` that have loaded, in the same order. */
export function useImports(entries: RecentImport[]): TaskImport[] {
  const client = useClient();
  return useQueries({
    queries: entries.map(({ id }) => getImportQuery(client, id)),
    combine: listLoadedImports,
  });
}

/** Polls every import whose job is active. */
export function useImportPolling(): void {
  const client = useClient();
  const isOffline = useIsOffline();
  const activeEntries = useRecentEntries().filter(({ state }) => isJobActive(state));
  useQueries({
    queries: activeEntries.map(({ id }) => ({
      ...getImportQuery(client, id),
      refetchInterval: isOffline ? (false as const) : POLL_INTERVAL_MS,
    })),
  });
}
