/** Pure merge functions for one session's cached items. Responses and events both use them. */
import { hashKey } from "@tanstack/react-query";

import type { Changes, Deletion } from "../api/types";
import {
  ITEM_DEFINITIONS,
  ITEM_KINDS,
  listItems,
  type ItemKind,
  type ItemLists,
  type ItemsById,
} from "./items";

const MAX_COMPLETE_LIST_COUNT = 100;

/** A list whose items are all cached. Events and sync keep it complete. */
export interface CompleteList {
  key: unknown[];
  kinds: ItemKind[];
}

export interface SessionContent {
  /** Every cached item includes all changes up to this revision. */
  syncedRevision: number;
  /** Revisions of events that arrived ahead of `syncedRevision`. Non-empty means a gap. */
  earlyRevisions: number[];
  items: { [Kind in ItemKind]: ItemsById<Kind> };
  /** Least recently loaded first. */
  completeLists: CompleteList[];
  /** By the id of each deleted item. Only a higher revision, which is a restore, brings it back. */
  deletionRevisions: ReadonlyMap<string, number>;
}

export function createContent(syncedRevision: number): SessionContent {
  const items = Object.fromEntries(ITEM_KINDS.map((kind) => [kind, {}])) as SessionContent["items"];
  return {
    syncedRevision,
    earlyRevisions: [],
    items,
    completeLists: [],
    deletionRevisions: new Map(),
  };
}

/** Keeps the higher revision of each item. Unchanged items and kinds keep their identity. */
export function mergeItems(content: SessionContent, lists: ItemLists): SessionContent {
  let { items, deletionRevisions } = content;
  for (const kind of ITEM_KINDS) {
    const cached = items[kind];
    const newer = listItems(lists, kind).filter(
      ({ id, revision }) => revision > (cached[id]?.revision ?? deletionRevisions.get(id) ?? -1),
    );
    if (newer.length === 0) continue;
    const newerById = Object.fromEntries(newer.map((item) => [item.id, item]));
    items = { ...items, [kind]: { ...cached, ...newerById } };
    if (newer.some(({ id }) => deletionRevisions.has(id))) {
      deletionRevisions = new Map([...deletionRevisions].filter(([id]) => !(id in newerById)));
    }
  }
  return items === content.items ? content : { ...content, items, deletionRevisions };
}

/**
 * Merges items that include all changes up to `syncedRevision`, but possibly not those up to the
 * content's own. The lower revision is kept, so that the next sync fetches the difference.
 */
export function mergeItemsAtRevision(
  content: SessionContent | undefined,
  lists: ItemLists,
  syncedRevision: number,
): SessionContent {
  if (!content) return mergeItems(createContent(syncedRevision), lists);
  const merged = mergeItems(content, lists);
  const isBehind = merged !== content && syncedRevision < content.syncedRevision;
  return isBehind ? { ...merged, syncedRevision } : merged;
}

/** Merges `lists`, which hold every item of the list that `key` identifies. */
export function mergeCompleteList(
  content: SessionContent,
  key: unknown[],
  lists: ItemLists,
): SessionContent {
  const kinds = ITEM_KINDS.filter((kind) => ITEM_DEFINITIONS[kind].listName in lists);
  const otherLists = content.completeLists.filter((list) => hashKey(list.key) !== hashKey(key));
  const completeLists = [...otherLists, { key, kinds }].slice(-MAX_COMPLETE_LIST_COUNT);
  return { ...mergeItems(content, lists), completeLists };
}

/** Ignores a deletion that is older than the cached item, which has been restored since. */
export function removeItems(
  content: SessionContent,
  deletions: Pick<Deletion, "id" | "revision">[],
): SessionContent {
  const newer = deletions.filter(({ id, revision }) => revision >= getKnownRevision(content, id));
  if (newer.length === 0) return content;
  const deletionRevisions = new Map(content.deletionRevisions);
  for (const { id, revision } of newer) deletionRevisions.set(id, revision);
  let items = content.items;
  for (const kind of ITEM_KINDS) {
    if (newer.some(({ id }) => id in items[kind])) {
      const remaining = Object.entries(items[kind]).filter(([id]) => !deletionRevisions.has(id));
      items = { ...items, [kind]: Object.fromEntries(remaining) };
    }
  }
  return { ...content, items, deletionRevisions };
}

function getKnownRevision({ items, deletionRevisions }: SessionContent, id: string): number {
  const item = ITEM_KINDS.map((kind) => items[kind][id]).find(Boolean);
  return item?.revision ?? deletionRevisions.get(id) ?? -1;
}

/** Records that the event with `revision` arrived. */
export function recordRevision(content: SessionContent, revision: number): SessionContent {
  return advanceRevision(content, content.syncedRevision, [...content.earlyRevisions, revision]);
}

export function mergeChanges(content: SessionContent, changes: Changes): SessionContent {
  const merged = mergeItems(removeItems(content, changes.deletions), changes);
  const syncedRevision = Math.max(content.syncedRevision, changes.revision);
  return advanceRevision(merged, syncedRevision, content.earlyRevisions);
}

export function hasGap(content: SessionContent): boolean {
  return content.earlyRevisions.length > 0;
}

function advanceRevision(
  content: SessionContent,
  startRevision: number,
  receivedRevisions: number[],
): SessionContent {
  const received = new Set(receivedRevisions);
  let syncedRevision = startRevision;
  while (received.has(syncedRevision + 1)) syncedRevision += 1;
  const earlyRevisions = [...received].filter((revision) => revision > syncedRevision);
  return { ...content, syncedRevision, earlyRevisions };
}
