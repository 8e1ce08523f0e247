/** The stored subset of the cache. Android caps a value near 2 MB and storage at 6 MB. */
import type { CompleteList, SessionContent } from "./content";
import type { ContentState } from "./contentCache";
import { selectReferencedItems, type ItemReference } from "./itemReferences";
import {
  buildItemLists,
  ITEM_DEFINITIONS,
  ITEM_KINDS,
  listItems,
  type Item,
  type ItemKind,
  type ItemLists,
} from "./items";

const MAX_MESSAGE_COUNT = 200;
const REFERENCED_KIND_BYTE_LIMIT = 400_000;

export interface ContentSnapshot extends ItemLists {
  syncedRevision: number;
  completeLists: CompleteList[];
}

const encoder = new TextEncoder();
const byteCounts = new WeakMap<object, number>();

/** The size of an immutable value as JSON. */
export function countBytes(value: object): number {
  const byteCount = byteCounts.get(value) ?? encoder.encode(JSON.stringify(value)).length;
  byteCounts.set(value, byteCount);
  return byteCount;
}

/** The longest prefix of `values` whose total size is within `byteLimit`. */
export function takeWithinLimit<Value extends object>(
  values: Value[],
  byteLimit: number,
  getByteCount: (value: Value) => number = countBytes,
): Value[] {
  let totalBytes = 0;
  return values.filter((value) => (totalBytes += getByteCount(value)) <= byteLimit);
}

export function createSnapshot(content: SessionContent): ContentSnapshot {
  const { syncedRevision, items } = content;
  const lists = buildItemLists((kind) =>
    takeWithinLimit(listNewestFirst(items, kind), ITEM_DEFINITIONS[kind].snapshotByteLimit),
  );
  const isStoredWhole = (kind: ItemKind) =>
    listItems(lists, kind).length === Object.keys(items[kind]).length;
  const completeLists = content.completeLists.filter(({ kinds }) => kinds.every(isStoredWhole));
  return { syncedRevision, completeLists, ...lists };
}

/** The size of the snapshot's items. It serializes only those that were not counted before. */
export function countSnapshotBytes(snapshot: ContentSnapshot): number {
  const items = ITEM_KINDS.flatMap((kind) => listItems(snapshot, kind));
  return items.reduce((total, item) => total + countBytes(item), 0);
}

/** The items that cross-session lists refer to, with the `syncedRevision` of their sessions. */
export interface ReferencedItemsSnapshot {
  lists: ItemLists;
  syncedRevisions: Record<string, number>;
}

export function createReferencedItemsSnapshot(
  state: ContentState,
  references: ItemReference[],
): ReferencedItemsSnapshot {
  const lists = buildItemLists((kind) => {
    const uniqueItems = [...new Set(selectReferencedItems(state, kind, references))];
    return takeWithinLimit(uniqueItems, REFERENCED_KIND_BYTE_LIMIT);
  });
  const revisions = references.flatMap(({ sessionId }) =>
    state[sessionId] ? [[sessionId, state[sessionId].syncedRevision]] : [],
  );
  return { lists, syncedRevisions: Object.fromEntries(revisions) };
}

function listNewestFirst(items: SessionContent["items"], kind: ItemKind): Item[] {
  if (kind !== "message") return Object.values(items[kind]).sort((a, b) => b.revision - a.revision);
  const messages = Object.values(items.message).sort((a, b) => b.sequence - a.sequence);
  return messages.slice(0, MAX_MESSAGE_COUNT);
}
