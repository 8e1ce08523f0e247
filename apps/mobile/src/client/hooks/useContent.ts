import { hashKey, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { hasStatus, isUnreachable } from "../../api/errors";
import type { Api } from "../../api/http";
import { createContent } from "../content";
import { createItemSelector, selectReferencedItems, type ItemReference } from "../itemReferences";
import {
  fetchItem,
  toItemLists,
  type Item,
  type ItemKind,
  type ItemLists,
  type ItemsById,
  type LinkedItemKind,
} from "../items";
import { getSessionKey } from "../queries";
import { useClient } from "./useClient";
import { useSessionValue } from "./useSession";

const NO_ITEMS = createContent(0).items;

/** The cached items of one kind. The object changes only when one of them does. */
export function useItems<Kind extends ItemKind>(sessionId: string, kind: Kind): ItemsById<Kind> {
  return useStore(
    useClient().content.store,
    (state) => (state[sessionId]?.items ?? NO_ITEMS)[kind],
  );
}

export function useCachedItem<Kind extends ItemKind>(
  sessionId: string,
  kind: Kind,
  id: string | null | undefined,
): Item<Kind> | undefined {
  return useStore(useClient().content.store, (state) => {
    const items: ItemsById<Kind> = (state[sessionId]?.items ?? NO_ITEMS)[kind];
    return id ? items[id] : undefined;
  });
}

/** The cached items of `kind` among `references`. Undefined while `references` is. */
export function useReferencedItems<Kind extends ItemKind>(
  kind: Kind,
  references: readonly ItemReference[] | undefined,
): Item<Kind>[] | undefined {
  return useStore(
    useClient().content.store,
    useShallow((state) => references && selectReferencedItems(state, kind, references)),
  );
}

/** The cached items that match `predicate`, which must be memoized, in all unarchived sessions. */
export function useItemsAcrossSessions<Kind extends ItemKind>(
  kind: Kind,
  predicate: (item: Item<Kind>) => boolean,
): Item<Kind>[] {
  const { content, sessions } = useClient();
  const archivedIds = useStore(
    sessions.store,
    useShallow((state) => Object.keys(state.sessions).filter((id) => state.sessions[id]?.archived)),
  );
  const selectItems = useMemo(
    () => createItemSelector(kind, predicate, new Set(archivedIds)),
    [archivedIds, kind, predicate],
  );
  return useStore(content.store, useShallow(selectItems));
}

interface ContentQueryOptions {
  sessionId: string;
  /** Identifies the request within the session, such as `["events", rangeStart]`. */
  key: unknown[];
  load: (api: Api) => Promise<ItemLists>;
  enabled?: boolean;
  /** Pass `[]` where the result is unused. Otherwise each change of its state causes a render. */
  notifyOnChangeProps?: [];
}

function useLoadQuery(
  { sessionId, key, enabled = true, notifyOnChangeProps }: Omit<ContentQueryOptions, "load">,
  loadItems: () => Promise<unknown>,
): UseQueryResult<true> {
  const hasSession = useSessionValue(sessionId, (session) => session !== undefined);
  return useQuery({
    queryKey: getSessionKey(sessionId, ...key),
    async queryFn() {
      await loadItems();
      return true as const;
    },
    enabled: enabled && hasSession,
    notifyOnChangeProps,
  });
}

/**
 * Loads a list into the cache once and returns the request's state. Read its items with useItems.
 * Offline, the query succeeds only if the cache has the whole list.
 */
export function useContentQuery(options: ContentQueryOptions): UseQueryResult<true> {
  const { sessionId, key, load } = options;
  const { api, content } = useClient();
  return useLoadQuery(options, async () => {
    try {
      await content.loadItems(sessionId, () => load(api), key);
    } catch (error) {
      const completeLists = content.getContent(sessionId)?.completeLists ?? [];
      const isCached = completeLists.some((list) => hashKey(list.key) === hashKey(key));
      if (!isUnreachable(error) || !isCached) throw error;
    }
  });
}

export interface ItemState<Kind extends ItemKind> {
  item: Item<Kind> | undefined;
  isDeleted: boolean;
  query: UseQueryResult<true>;
}

/** One item, fetched only when it is not cached. A null `id` is a card whose item was deleted. */
export function useItem<Kind extends LinkedItemKind>(
  sessionId: string,
  kind: Kind,
  id: string | null,
): ItemState<Kind> {
  const { api, content } = useClient();
  const item = useCachedItem(sessionId, kind, id);
  const isDeleted = useStore(
    content.store,
    (state) => id === null || (state[sessionId]?.deletionRevisions.has(id) ?? false),
  );

  async function loadItem(): Promise<ItemLists> {
    if (id === null) return {};
    // A 404 has no revision. Any restore that follows it has a higher one than this.
    const revision = content.getContent(sessionId)?.syncedRevision ?? 0;
    try {
      const fetched = await fetchItem(api, kind, id);
      // A link can pair this session with an item of another one.
      if (fetched.sessionId === sessionId) return toItemLists(kind, fetched);
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
    }
    content.removeItem({ id, sessionId, revision });
    return {};
  }

  const query = useLoadQuery({ sessionId, key: [kind, id], enabled: !item && !isDeleted }, () =>
    content.loadItems(sessionId, loadItem),
  );
  return { item, isDeleted, query };
}
