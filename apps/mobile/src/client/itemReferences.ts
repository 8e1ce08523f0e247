/** A list that spans sessions holds references. Its items are in the content cache. */
import type { ContentState } from "./contentCache";
import {
  buildItemLists,
  ITEM_KINDS,
  listItems,
  type Item,
  type ItemKind,
  type ItemLists,
  type ItemsById,
} from "./items";

export interface ItemReference {
  kind: ItemKind;
  sessionId: string;
  id: string;
}

export function toItemReferences(lists: ItemLists): ItemReference[] {
  return ITEM_KINDS.flatMap((kind) =>
    listItems(lists, kind).map(({ sessionId, id }) => ({ kind, sessionId, id })),
  );
}

/** The referenced items of `kind`, in order. A deleted or uncached item is left out. */
export function selectReferencedItems<Kind extends ItemKind>(
  state: ContentState,
  kind: Kind,
  references: readonly ItemReference[],
): Item<Kind>[] {
  return references.flatMap(({ sessionId, id }) => {
    const items: ItemsById<Kind> | undefined = state[sessionId]?.items[kind];
    return items?.[id] ? [items[id]] : [];
  });
}

/** The items of `lists` that belong to `sessionId`. */
export function filterBySession(lists: ItemLists, sessionId: string): ItemLists {
  return buildItemLists((kind) =>
    listItems(lists, kind).filter((item) => item.sessionId === sessionId),
  );
}

/**
 * A selector of the cached items that match `predicate`, in the sessions that are not in
 * `excludedIds`. It filters a session's items again only when they change.
 */
export function createItemSelector<Kind extends ItemKind>(
  kind: Kind,
  predicate: (item: Item<Kind>) => boolean,
  excludedIds: ReadonlySet<string>,
): (state: ContentState) => Item<Kind>[] {
  const matchesByItems = new WeakMap<ItemsById<Kind>, Item<Kind>[]>();

  function listMatches(items: ItemsById<Kind>): Item<Kind>[] {
    const matches = matchesByItems.get(items) ?? Object.values(items).filter(predicate);
    matchesByItems.set(items, matches);
    return matches;
  }

  return (state) => {
    const matches = Object.entries(state).flatMap(([sessionId, { items }]) =>
      excludedIds.has(sessionId) ? [] : listMatches(items[kind]),
    );
    // A moved task is in two sessions until both have synced.
    return [...new Map(matches.map((item) => [item.id, item])).values()];
  };
}
