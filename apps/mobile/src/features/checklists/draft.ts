/**
 * The editor's unsaved changes to a checklist's items. A draft is laid over the live items, so
 * other people's changes show while it is open and are never part of what it saves.
 */
import { LIMITS } from "../../api/generated/limits";
import type { Schemas } from "../../api/types";
import { getLengthError } from "../../lib/text";

export type Row = Pick<Schemas["ChecklistItem"], "id" | "text" | "done">;

export interface Draft {
  /** New rows, and saved ones whose text was edited, by id. */
  editedRows: Readonly<Record<string, Row>>;
  newIds: readonly string[];
  deletedIds: readonly string[];
  /** Row ids. Empty unless the user reordered rows or inserted one before the last. */
  order: readonly string[];
}

export const EMPTY_DRAFT: Draft = { editedRows: {}, newIds: [], deletedIds: [], order: [] };

/** Saved items in their order, then new rows. An item that someone deleted is gone, edited or not. */
function listUnsortedRows(savedItems: readonly Row[], draft: Draft): Row[] {
  const savedIds = new Set(savedItems.map(({ id }) => id));
  const rows = [
    ...savedItems.map(({ id, text, done }) => ({
      id,
      text: draft.editedRows[id]?.text ?? text,
      done,
    })),
    ...Object.values(draft.editedRows).filter(
      ({ id }) => draft.newIds.includes(id) && !savedIds.has(id),
    ),
  ];
  return rows.filter(({ id }) => !draft.deletedIds.includes(id));
}

export function listRows(savedItems: readonly Row[], draft: Draft): Row[] {
  const indexes = new Map(draft.order.map((id, index) => [id, index]));
  const getIndex = ({ id }: Row) => indexes.get(id) ?? indexes.size;
  return listUnsortedRows(savedItems, draft).sort((a, b) => getIndex(a) - getIndex(b));
}

export function editRow(draft: Draft, row: Row): Draft {
  return { ...draft, editedRows: { ...draft.editedRows, [row.id]: row } };
}

export function deleteRow(draft: Draft, id: string): Draft {
  return { ...draft, deletedIds: [...draft.deletedIds, id] };
}

export function reorderRows(draft: Draft, rows: readonly Row[]): Draft {
  return { ...draft, order: rows.map(({ id }) => id) };
}

/** Inserts `newRows` at `index` of `rows`, the current result of `listRows`. */
export function insertRows(
  draft: Draft,
  rows: readonly Row[],
  index: number,
  newRows: readonly Row[],
): Draft {
  const newIds = [...draft.newIds, ...newRows.map(({ id }) => id)];
  const edited = newRows.reduce(editRow, { ...draft, newIds });
  if (index === rows.length) return edited;
  return reorderRows(edited, [...rows.slice(0, index), ...newRows, ...rows.slice(index)]);
}

export function hasText({ text }: Row): boolean {
  return text.trim() !== "";
}

/** Returns the user-facing reason why `rows` cannot be saved, if there is one. */
export function getRowsError(rows: readonly Row[]): string | undefined {
  const excessCount = rows.length - LIMITS.checklistItems;
  if (excessCount > 0) {
    return `A checklist holds at most ${LIMITS.checklistItems} items. Remove ${excessCount}.`;
  }
  const index = rows.findIndex(({ text }) => getLengthError(text, LIMITS.checklistItemText));
  return index === -1 ? undefined : `Item ${index + 1} is too long.`;
}

/** Returns the PATCH body, which is empty when nothing changed. Blank rows count as deleted. */
export function getChanges(
  { title: savedTitle, items: savedItems }: { title: string; items: readonly Row[] },
  title: string,
  draft: Draft,
): Schemas["PatchedChecklistUpdateRequest"] {
  const savedTexts = new Map(savedItems.map(({ id, text }) => [id, text]));
  const unsortedRows = listUnsortedRows(savedItems, draft).filter(hasText);
  const rowIds = listRows(savedItems, draft)
    .filter(hasText)
    .map(({ id }) => id);

  const items = unsortedRows
    .filter(({ id, text }) => text.trim() !== savedTexts.get(id))
    // A saved item is ticked by its own request, so its `done` is never sent from here.
    .map(({ id, text, done }) => ({ id, text: text.trim(), ...(!savedTexts.has(id) && { done }) }));
  const deletedItemIds = [...savedTexts.keys()].filter((id) => !rowIds.includes(id));
  const isReordered = unsortedRows.some(({ id }, index) => id !== rowIds[index]);
  return {
    ...(title.trim() !== savedTitle && { title: title.trim() }),
    ...(items.length > 0 && { items }),
    ...(deletedItemIds.length > 0 && { deletedItemIds }),
    ...(isReordered && { itemOrder: rowIds }),
  };
}
