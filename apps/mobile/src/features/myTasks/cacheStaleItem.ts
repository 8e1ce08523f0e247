import { createContent, mergeItems } from "../../client/content";
import type { Client } from "../../client/createClient";
import { toItemLists, type Item } from "../../client/items";

/**
 * Adds an item from an overview list to its session's cache, so that its screen opens offline. The
 * list may be outdated, so the next sync is made to start from the item's revision.
 */
export function cacheStaleItem<Kind extends "task" | "event">(
  { content }: Client,
  kind: Kind,
  item: Item<Kind>,
) {
  const cached = content.getContent(item.sessionId) ?? createContent(item.revision);
  if (item.id in cached.items[kind]) return;
  const syncedRevision = Math.min(cached.syncedRevision, item.revision);
  const merged = mergeItems({ ...cached, syncedRevision }, toItemLists(kind, item));
  content.store.setState({ [item.sessionId]: merged });
}
