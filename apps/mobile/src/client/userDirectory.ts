import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { LIMITS } from "../api/generated/limits";
import type { Api } from "../api/http";
import type { User } from "../api/types";
import { createBatch } from "./batch";

const BATCH_DELAY_MS = 30;

export type UserDirectory = ReturnType<typeof createUserDirectory>;

/** Names and avatars by user id. Items hold only ids, so a rename shows everywhere at once. */
export function createUserDirectory(api: Api, signal: AbortSignal) {
  const store = createStore<Readonly<Record<string, User>>>(() => ({}));
  const requestedIds = new Set<string>();
  const freshIds = new Set<string>();

  function mergeUsers(users: User[]) {
    const entries = users.map(({ id, displayName, avatarUrl }) => {
      freshIds.add(id);
      return [id, { id, displayName, avatarUrl }];
    });
    store.setState((cached) =>
      replaceEqualDeep(cached, { ...cached, ...Object.fromEntries(entries) }),
    );
  }

  async function fetchUsers(ids: string[]) {
    try {
      mergeUsers((await api.get("/users", { query: { ids: ids.join(",") } })).results);
      // The response omits a user whom the viewer may not see.
      for (const id of ids) freshIds.add(id);
    } catch {
      // These ids are not fresh, so the next call of retryUsers requests them again.
    }
  }

  const pendingIds = createBatch<string>(BATCH_DELAY_MS, signal, (ids) => {
    const staleIds = ids.filter((id) => !freshIds.has(id));
    for (let index = 0; index < staleIds.length; index += LIMITS.userIds) {
      void fetchUsers(staleIds.slice(index, index + LIMITS.userIds));
    }
  });

  /** Fetches the user once, in one request with the ids requested within BATCH_DELAY_MS. */
  function requestUser(userId: string) {
    if (requestedIds.has(userId)) return;
    requestedIds.add(userId);
    pendingIds.addValue(userId);
  }

  /** Fetches the requested users whose request failed. */
  function retryUsers() {
    requestedIds.forEach(pendingIds.addValue);
  }

  /** Fetches every requested user again, after a rename may have been missed. */
  function refreshUsers() {
    freshIds.clear();
    retryUsers();
  }

  return { store, mergeUsers, requestUser, retryUsers, refreshUsers };
}
