import { randomUUID } from "expo-crypto";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../../theme/tokens";
import { Icon } from "../../ui/Icon";
import { ReorderableList } from "../../ui/ReorderableList";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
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

const ICON_SIZE = 22;

interface ItemListEditorProps {
  rows: Row[];
  onEdit: (edit: ChecklistEdit) => void;
  activeId: string | undefined;
  onActiveIdChange: (id: string | undefined) => void;
  onChangeDone: (row: Row, done: boolean) => void;
}

export function createBlankRow(): Row {
  return { id: randomUUID(), text: "", done: false };
}

export function ItemListEditor({
  rows,
  onEdit,
  activeId,
  onActiveIdChange,
  onChangeDone,
}: ItemListEditorProps) {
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
  }

  function removeRow(row: Row, index: number) {
    onEdit(deleteRow(row.id));
    onActiveIdChange((rows[index - 1] ?? rows[index + 1])?.id);
  }

  return (
    <>
      <ReorderableList
        items={rows}
        getKey={(row) => row.id}
        getLabel={(row) => row.text || "empty item"}
        onReorder={(reordered) => onEdit(reorderRows(reordered))}
        renderItem={(row, index) => (
          <ItemRow
            row={row}
            index={index}
            isActive={row.id === activeId}
            onFocus={() => onActiveIdChange(row.id)}
            onChangeText={(text) => changeText(row, index, text)}
            onChangeDone={(done) => onChangeDone(row, done)}
            onSubmit={() => row.text.trim() !== "" && insertBlankRow(index + 1)}
            onDelete={() => removeRow(row, index)}
          />
        )}
      />
      <Touchable role="button" onPress={() => insertBlankRow(rows.length)} style={styles.addButton}>
        <Icon icon={Plus} size={ICON_SIZE} color="accent" />
        <Text weight="medium" color="accent">
          Add item
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon with the checkboxes, and the label with the items' text.
  addButton: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: (MIN_TOUCH_SIZE - ICON_SIZE) / 2,
    paddingLeft: (MIN_TOUCH_SIZE - ICON_SIZE) / 2,
  },
});
