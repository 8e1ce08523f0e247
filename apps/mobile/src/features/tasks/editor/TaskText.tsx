import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../../api/generated/limits";
import type { Task } from "../../../api/types";
import { spacing } from "../../../theme/tokens";
import { Checkbox } from "../../../ui/Checkbox";
import { FormTextField } from "../../../ui/FormTextField";
import { useLineHeight } from "../../../ui/useLineHeight";
import { renderLinkPreview } from "../../links/TextWithLinks";
import { useTaskCompletion } from "../useTaskCompletion";
import type { TaskEditorState } from "./useTaskEditor";

function CompletionCheckbox({ task, isDisabled }: { task: Task; isDisabled: boolean }) {
  const { isCompleted, setCompleted } = useTaskCompletion(task);
  const firstLineHeight = useLineHeight("title") + 2 * spacing.sm;
  return (
    <Checkbox
      label="Completed"
      size={26}
      isChecked={isCompleted}
      isDisabled={isDisabled}
      onChange={setCompleted}
      style={[styles.checkbox, { height: firstLineHeight }]}
    />
  );
}

/** The title and the description. Each is edited in place, and saved when it loses the focus. */
export function TaskText({ editor }: { editor: TaskEditorState }) {
  const { task, form, values, canEdit, typing } = editor;

  function getFieldProps(name: "title" | "description") {
    return {
      control: form.control,
      name,
      readOnly: !canEdit,
      scrollEnabled: false,
      onChange: () => form.clearErrors(name),
      onFocus() {
        typing.setActiveRowId(undefined);
        typing.startTyping();
      },
      onBlur() {
        typing.stopTyping();
        void editor.saveText([name]);
      },
    };
  }

  return (
    <View>
      <View style={styles.titleRow}>
        {task && <CompletionCheckbox task={task} isDisabled={!canEdit} />}
        <FormTextField
          {...getFieldProps("title")}
          label="Title"
          placeholder="Task title"
          variant="title"
          requiredMessage="Give the task a title."
          maxLength={LIMITS.taskTitle}
          autoFocus={editor.isNew && values.title === ""}
          style={styles.title}
        />
      </View>
      {(canEdit || values.description !== "") && (
        <FormTextField
          {...getFieldProps("description")}
          label="Description"
          renderPreview={renderLinkPreview}
          placeholder="Add a description"
          variant="plain"
          multiline
          maxLength={LIMITS.taskDescription}
          inputStyle={styles.description}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "flex-start" },
  // The touch target extends into the gutter, so that the circle aligns with the text below it.
  checkbox: { marginLeft: -10 },
  title: { flex: 1 },
  description: { paddingTop: spacing.xs, paddingBottom: spacing.sm, textAlignVertical: "top" },
});
