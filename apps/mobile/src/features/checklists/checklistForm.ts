/**
 * The checklist editor's values. Each item's text is a field of its own, so it follows concurrent
 * changes, and has conflicts, independently of the other items.
 */
import { LIMITS } from "../../api/generated/limits";
import type { EditConflict } from "../../api/types";
import {
  getChecklistChanges,
  type ChecklistChanges,
  type ChecklistFields,
  type ChecklistItemFields,
} from "../../client/mutations/checklistChanges";
import { getLengthError } from "../../lib/text";
import { toTextConflict, type FieldConflict } from "../items/editing/conflicts";
import { getEdits, rebaseEdits, type EditState } from "../items/editing/editState";

const TEXT_PREFIX = "text_";

export type Row = ChecklistItemFields;

export interface ChecklistValues {
  title: string;
  /** Row ids. Rows that it omits follow the others, in the order of their creation. */
  order: string[];
  /** By row id. Undefined once the row is deleted. */
  [textName: `text_${string}`]: string | undefined;
  [doneName: `done_${string}`]: boolean | undefined;
}

/** The values that an edit changes. */
export type ChecklistEdit = Partial<ChecklistValues>;

export function setRowText(id: string, text: string): ChecklistEdit {
  const edit: ChecklistEdit = {};
  edit[`text_${id}`] = text;
  return edit;
}

export function setRowDone(id: string, done: boolean): ChecklistEdit {
  const edit: ChecklistEdit = {};
  edit[`done_${id}`] = done;
  return edit;
}

function addRow({ id, text, done }: Row): ChecklistEdit {
  return { ...setRowText(id, text), ...setRowDone(id, done) };
}

export function deleteRow(id: string): ChecklistEdit {
  return { [`text_${id}`]: undefined };
}

export function reorderRows(rows: readonly Row[]): ChecklistEdit {
  return { order: rows.map(({ id }) => id) };
}

/** Inserts `newRows` at `index` of `rows`, the current result of `listRows`. */
export function insertRows(
  rows: readonly Row[],
  index: number,
  newRows: readonly Row[],
): ChecklistEdit {
  const edit: ChecklistEdit = Object.assign({}, ...newRows.map(addRow));
  if (index === rows.length) return edit;
  return { ...edit, ...reorderRows([...rows.slice(0, index), ...newRows, ...rows.slice(index)]) };
}

export function toChecklistValues({ title, items }: ChecklistFields): ChecklistValues {
  return { ...insertRows([], 0, items), title, order: items.map(({ id }) => id) };
}

export function listRows(values: ChecklistValues): Row[] {
  const ids = Object.keys(values)
    .filter((name) => name.startsWith(TEXT_PREFIX))
    .map((name) => name.slice(TEXT_PREFIX.length));
  return [...new Set([...values.order, ...ids])].flatMap((id) => {
    const text = values[`text_${id}`];
    return text === undefined ? [] : [{ id, text, done: values[`done_${id}`] ?? false }];
  });
}

export function hasText({ text }: Row): boolean {
  return text.trim() !== "";
}

/** Returns the user-facing reason why `rows` cannot be saved, if there is one. */
export function getRowsError(rows: readonly Row[], rowLabel = "Item"): string | undefined {
  const excessCount = rows.length - LIMITS.checklistItems;
  if (excessCount > 0) {
    return `A checklist holds at most ${LIMITS.checklistItems} items. Remove ${excessCount}.`;
  }
  const index = rows.findIndex(({ text }) => getLengthError(text, LIMITS.checklistItemText));
  return index === -1 ? undefined : `${rowLabel} ${index + 1} is too long.`;
}

/** Blank rows are dropped. */
export function toChecklistFields(values: ChecklistValues): ChecklistFields {
  return { title: values.title, items: listRows(values).filter(hasText) };
}

export function getChanges(baseValues: ChecklistValues, values: ChecklistValues): ChecklistChanges {
  return getChecklistChanges(toChecklistFields(baseValues), toChecklistFields(values));
}

/** `rebaseEdits`, in which an edited row that another user deleted stays after its previous row. */
export function rebaseChecklistEdits<Values extends ChecklistValues>(
  state: EditState<Values>,
  storedValues: Values,
): EditState<Values> {
  const edits: ChecklistEdit = getEdits(state);
  const order = [...storedValues.order];
  let insertionIndex = 0;
  for (const id of state.baseValues.order) {
    if (!order.includes(id) && edits[`text_${id}`]) order.splice(insertionIndex, 0, id);
    if (order.includes(id)) insertionIndex = order.indexOf(id) + 1;
  }
  return rebaseEdits(state, { ...storedValues, order });
}

export function toFieldConflict(
  conflict: EditConflict,
  createId: () => string,
): FieldConflict<ChecklistValues> {
  const { itemId, stored } = conflict;
  if (itemId === null) return toTextConflict(conflict);
  const recreateRow = (values: ChecklistValues): ChecklistEdit => {
    const newId = createId();
    return {
      ...deleteRow(itemId),
      ...setRowText(newId, values[`text_${itemId}`] ?? ""),
      order: listRows(values).map(({ id }) => (id === itemId ? newId : id)),
    };
  };
  return {
    name: `text_${itemId}`,
    storedValue: stored?.text,
    label: "item",
    recreateRow: stored ? undefined : recreateRow,
  };
}
