/**
 * The editor's unsaved changes to a checklist's items. A draft is an overlay on the cached items,
 * so concurrent changes are displayed while the editor is open and are never sent by it.
 */
import { LIMITS } from "../../api/generated/limits";
import {
  getChecklistChanges,
  type ChecklistChanges,
  type ChecklistFields,
  type ChecklistItemFields,
} from "../../client/mutations/checklists";
import { getLengthError } from "../../lib/text";

export type Row = ChecklistItemFields;

export interface Draft {
  /** New rows, and saved ones whose text was edited, by id. */
  editedRows: Readonly<Record<string, Row>>;
  newIds: readonly string[];
  deletedIds: readonly string[];
  /** Row ids. Empty unless the user reordered rows or inserted one before the last. */
  order: readonly string[];
}

export const EMPTY_DRAFT: Draft = { editedRows: {}, newIds: [], deletedIds: [], order: [] };

/** `savedItems` in order, then new rows. An edit of a concurrently deleted item is dropped. */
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

/** The checklist that results from saving `draft` over `savedItems`. Blank rows are dropped. */
export function toChecklistFields(
  savedItems: readonly Row[],
  title: string,
  draft: Draft,
): ChecklistFields {
  const rows = listRows(savedItems, draft).filter(hasText);
  return { title: title.trim(), items: rows.map((row) => ({ ...row, text: row.text.trim() })) };
}

/** Returns the PATCH body, which is empty when nothing changed. */
export function getChanges(saved: ChecklistFields, title: string, draft: Draft): ChecklistChanges {
  return getChecklistChanges(saved, toChecklistFields(saved.items, title, draft));
}
