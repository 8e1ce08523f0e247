import { randomUUID } from "expo-crypto";

import { AddRow } from "../../ui/AddRow";
import { ReorderableList } from "../../ui/ReorderableList";
import {
  deleteRow,
  insertRows,
  reorderRows,
  setRowDone,
  setRowText,
  type ChecklistEdit,
  type Row,
} from "./checklistForm";
import { ItemRow } from "./ItemRow";
import { hasLineBreak, parseLines } from "./parseLines";

const TEXTS = {
  item: { label: "Item", placeholder: "List item", addLabel: "Add item" },
  subtask: { label: "Subtask", placeholder: "Subtask", addLabel: "Add subtask" },
};

interface ItemListEditorProps {
  noun?: keyof typeof TEXTS;
  rows: Row[];
  onEdit: (edit: ChecklistEdit) => void;
  activeId: string | undefined;
  onActiveIdChange: (id: string | undefined) => void;
  onChangeDone: (row: Row, done: boolean) => void;
  onRowFocus?: () => void;
  onRowBlur?: (row: Row) => void;
  /** Called after the `onEdit` of a paste or a move, which no blur follows. */
  onRowsChanged?: () => void;
  /** Called after the `onEdit` that deletes `row`. */
  onRowDeleted?: (row: Row) => void;
}

export function createBlankRow(): Row {
  return { id: randomUUID(), text: "", done: false };
}

export function ItemListEditor({
  noun = "item",
  rows,
  onEdit,
  activeId,
  onActiveIdChange,
  onChangeDone,
  onRowFocus,
  onRowBlur,
  onRowsChanged,
  onRowDeleted,
}: ItemListEditorProps) {
  const { label, placeholder, addLabel } = TEXTS[noun];

  function insertBlankRow(index: number) {
    const row = createBlankRow();
    onEdit(insertRows(rows, index, [row]));
    onActiveIdChange(row.id);
  }

  function changeText(row: Row, index: number, text: string) {
    if (!hasLineBreak(text)) return onEdit(setRowText(row.id, text));
    const [firstLine, ...otherLines] = parseLines(text);
    const newRows = otherLines.map((line) => ({ ...line, id: randomUUID() }));
    onEdit({
      ...setRowText(row.id, firstLine?.text ?? row.text),
      ...(firstLine?.done && setRowDone(row.id, true)),
      ...insertRows(rows, index + 1, newRows),
    });
    onActiveIdChange(newRows.at(-1)?.id ?? row.id);
    onRowsChanged?.();
  }

  function removeRow(row: Row, index: number) {
    onEdit(deleteRow(row.id));
    onActiveIdChange((rows[index - 1] ?? rows[index + 1])?.id);
    onRowDeleted?.(row);
  }

  function moveRows(reorderedRows: Row[]) {
    onEdit(reorderRows(reorderedRows));
    onRowsChanged?.();
  }

  return (
    <>
      <ReorderableList
        items={rows}
        getKey={(row) => row.id}
        getLabel={(row) => row.text || `empty ${noun}`}
        onReorder={moveRows}
        renderItem={(row, index) => (
          <ItemRow
            row={row}
            label={`${label} ${index + 1}`}
            placeholder={placeholder}
            isActive={row.id === activeId}
            onFocus={() => {
              onActiveIdChange(row.id);
              onRowFocus?.();
            }}
            onBlur={() => onRowBlur?.(row)}
            onChangeText={(text) => changeText(row, index, text)}
            onChangeDone={(done) => onChangeDone(row, done)}
            onSubmit={() => row.text.trim() !== "" && insertBlankRow(index + 1)}
            onDelete={() => removeRow(row, index)}
          />
        )}
      />
      <AddRow label={addLabel} onPress={() => insertBlankRow(rows.length)} />
    </>
  );
}
