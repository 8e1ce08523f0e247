/** What is kept of the cache on the phone. Android caps a value near 2 MB and storage at 6 MB. */
import { createContent, mergeItems, type SessionContent } from "./content";
import {
  buildItemLists,
  ITEM_DEFINITIONS,
  type Item,
  type ItemKind,
  type ItemLists,
} from "./items";

const MAX_MESSAGE_COUNT = 200;

export interface ContentSnapshot extends ItemLists {
  syncedRevision: number;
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

export function createSnapshot({ syncedRevision, items }: SessionContent): ContentSnapshot {
  const lists = buildItemLists((kind) =>
    takeWithinLimit(listNewestFirst(items, kind), ITEM_DEFINITIONS[kind].snapshotByteLimit),
  );
  return { syncedRevision, ...lists };
}

export function restoreSnapshot(snapshot: ContentSnapshot): SessionContent {
  return mergeItems(createContent(snapshot.syncedRevision), snapshot);
}

function listNewestFirst(items: SessionContent["items"], kind: ItemKind): Item[] {
  if (kind !== "message") return Object.values(items[kind]).sort((a, b) => b.revision - a.revision);
  const messages = Object.values(items.message).sort((a, b) => b.sequence - a.sequence);
  return messages.slice(0, MAX_MESSAGE_COUNT);
}
