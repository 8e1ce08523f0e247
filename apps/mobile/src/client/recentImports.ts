/** The imports that this phone confirmed. They are followed after their screen has closed. */
import { queryOptions } from "@tanstack/react-query";

import type { Schemas } from "../api/types";
import type { StoredFormat } from "../lib/storage";
import type { Client } from "./createClient";

const MAX_RECENT_COUNT = 5;

type ImportState = Schemas["ImportState"];

export interface RecentImport {
  id: string;
  /** The last known state, or the expected one while a request has no response. */
  state: ImportState;
}

/** Newest first. */
const RECENT_IMPORTS_FORMAT: StoredFormat<RecentImport[]> = {
  key: "recentImports",
  version: 1,
  defaultValue: [],
};

export function isJobActive(state: ImportState): boolean {
  return state === "running" || state === "undoing";
}

export function getRecentImportsQuery({ cacheStorage }: Client) {
  return queryOptions({
    queryKey: ["recentImports"],
    queryFn: () => cacheStorage.readValue(RECENT_IMPORTS_FORMAT),
  });
}

async function updateRecentImports(
  client: Client,
  update: (entries: RecentImport[]) => RecentImport[],
): Promise<void> {
  const query = getRecentImportsQuery(client);
  await client.queryClient.ensureQueryData(query);
  const previous = client.queryClient.getQueryData(query.queryKey);
  // Structural sharing returns `previous` for an equal list.
  const entries = client.queryClient.setQueryData(query.queryKey, update(previous ?? []));
  if (entries && entries !== previous) {
    await client.cacheStorage.writeValue(RECENT_IMPORTS_FORMAT, entries);
  }
}

export function removeRecentImport(client: Client, importId: string): Promise<void> {
  return updateRecentImports(client, (entries) => entries.filter(({ id }) => id !== importId));
}

/** An import in the state "preview" is not listed. */
export function recordImportState(client: Client, { id, state }: RecentImport): Promise<void> {
  if (state === "preview") return removeRecentImport(client, id);
  return updateRecentImports(client, (entries) =>
    entries.some((entry) => entry.id === id)
      ? entries.map((entry) => (entry.id === id ? { id, state } : entry))
      : [{ id, state }, ...entries].slice(0, MAX_RECENT_COUNT),
  );
}
