import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme/tokens";
import { FieldError } from "../../../ui/FieldError";
import { ProgressBar } from "../../../ui/ProgressBar";
import { Tag } from "../../../ui/Tag";
import { Text } from "../../../ui/Text";
import { PageStatus } from "../../chat/history/PageStatus";
import { getRowsError, hasText } from "../../checklists/checklistForm";
import { ItemCheckboxes } from "../../checklists/ItemCheckboxes";
import { ItemListEditor } from "../../checklists/ItemListEditor";
import { getProgress } from "../../checklists/progress";
import { PartHeading } from "../editor/PartHeading";
import type { TaskEditorState } from "../editor/useTaskEditor";
import { useSubtaskEditing } from "./useSubtaskEditing";

export function Subtasks({ editor }: { editor: TaskEditorState }) {
  const { task, subtasks, typing } = editor;
  const editing = useSubtaskEditing(editor);
  const filledRows = editing.rows.filter(hasText);
  const progress = getProgress(filledRows);

  if (task && subtasks.isMissing && editing.rows.length === 0) {
    return (
      <>
        <PartHeading title="Subtasks" />
        <PageStatus query={subtasks.query} failureMessage="Couldn't load the subtasks." />
      </>
    );
  }

  return (
    <View>
      {filledRows.length > 0 && (
        <PartHeading title="Subtasks">
          {editing.offlineCount > 0 && (
            <Tag tone="warning" icon={Clock} label={`${editing.offlineCount} to send`} />
          )}
          <ProgressBar progress={progress.fraction} label="Subtasks done" style={styles.progress} />
          <Text variant="secondary" weight="semibold" color="muted">
            {progress.label}
          </Text>
        </PartHeading>
      )}
      <FieldError message={getRowsError(filledRows, "Subtask")} style={styles.padded} />
      {editor.canEdit ? (
        <View style={styles.editableRows}>
          <ItemListEditor
            noun="subtask"
            rows={editing.rows}
            onEdit={editor.setValues}
            activeId={typing.activeRowId}
            onActiveIdChange={typing.setActiveRowId}
            onChangeDone={editing.changeDone}
            onRowFocus={typing.startTyping}
            onRowBlur={(row) => {
              typing.stopTyping();
              editing.finishRow(row);
            }}
            onRowsChanged={() => void editing.saveRows()}
            onRowDeleted={(row) => {
              // The row's input is removed without a blur.
              typing.stopTyping();
              void editing.saveDeletion(row);
            }}
          />
        </View>
      ) : (
        <View style={styles.padded}>
          <ItemCheckboxes
            rows={filledRows}
            isDisabled={!editing.canToggle}
            onChangeDone={editing.changeDone}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { width: 44 },
  // Aligns the checkboxes with the screen's gutter.
  editableRows: { paddingHorizontal: spacing.xs },
  padded: { paddingHorizontal: spacing.gutter },
});
