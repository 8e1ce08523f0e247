import type { Schemas } from "../../api/types";

export type ChecklistItemFields = Pick<Schemas["ChecklistItem"], "id" | "text" | "done">;
export type ChecklistChanges = Schemas["PatchedChecklistUpdateRequest"];

export interface ChecklistFields {
  title: string;
  items: ChecklistItemFields[];
}

/** The longest subsequence of `ids` whose indexes in `baseIds` increase. New ids are never in it. */
function findUnmovedIds(baseIds: string[], ids: string[]): string[] {
  const baseIndexes = ids.map((id) => baseIds.indexOf(id)).filter((index) => index !== -1);
  // The entry at `n` is the subsequence of length `n + 1` that has the lowest last index.
  const subsequences: number[][] = [];
  for (const baseIndex of baseIndexes) {
    const length = subsequences.filter((entry) => entry.at(-1)! < baseIndex).length;
    subsequences[length] = [...(subsequences[length - 1] ?? []), baseIndex];
  }
  return baseIds.filter((_id, index) => subsequences.at(-1)?.includes(index));
}

/** The fewest moves that give the order `ids`, so that a concurrent move of another item holds. */
function getItemMoves(baseIds: string[], ids: string[]) {
  const unmovedIds = findUnmovedIds(baseIds, ids);
  // The server appends new items, so those after the last base item need no move.
  const lastBaseIndex = ids.findLastIndex((id) => baseIds.includes(id));
  return ids
    .slice(0, lastBaseIndex + 1)
    .map((id, index) => ({ id, afterId: ids[index - 1] ?? null }))
    .filter(({ id }) => !unmovedIds.includes(id));
}

/** The PATCH body that turns `base` into `fields`, with `previous`. Empty when they are equal. */
export function getChecklistChanges(
  base: ChecklistFields,
  fields: ChecklistFields,
): ChecklistChanges {
  const baseItems = new Map(base.items.map((item) => [item.id, item]));
  const itemIds = fields.items.map(({ id }) => id);

  const items = fields.items.flatMap(({ id, text, done }) => {
    const baseItem = baseItems.get(id);
    const previous = { text: baseItem?.text ?? "" };
    // An unchanged `done` is omitted, because it would undo a concurrent toggle.
    if (done !== baseItem?.done) return [{ id, text, done, previous }];
    return text === baseItem.text ? [] : [{ id, text, previous }];
  });
  const deletedItems = base.items
    .filter(({ id }) => !itemIds.includes(id))
    .map(({ id, text }) => ({ id, text }));
  const itemMoves = getItemMoves([...baseItems.keys()], itemIds);
  const isRenamed = fields.title !== base.title;
  const hasDeletions = deletedItems.length > 0;
  const previous = {
    ...(isRenamed && { title: base.title }),
    ...(hasDeletions && { deletedItems }),
  };

  return {
    ...(isRenamed && { title: fields.title }),
    ...(items.length > 0 && { items }),
    ...(hasDeletions && { deletedItemIds: deletedItems.map(({ id }) => id) }),
    ...(itemMoves.length > 0 && { itemMoves }),
    ...((isRenamed || hasDeletions) && { previous }),
  };
}
