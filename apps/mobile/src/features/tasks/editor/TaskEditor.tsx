import { useRef } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { LIMITS } from "../../../api/generated/limits";
import type { Task } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useIsEditable, usePermissions, useSessionValue } from "../../../client/hooks/useSession";
import { spacing } from "../../../theme/tokens";
import { FormScreen } from "../../../ui/FormScreen";
import { FormTextField } from "../../../ui/FormTextField";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { Discussion } from "../../chat/Discussion";
import { DiscussionComposer } from "../../chat/DiscussionComposer";
import { ItemMenuButton } from "../../items/ItemMenuButton";
import { useEditorExit } from "../../items/useEditorExit";
import { ApprovalFields } from "./ApprovalFields";
import { ApprovalPanel } from "./ApprovalPanel";
import { SourceMessageField } from "./SourceMessageField";
import { TaskFields } from "./TaskFields";
import { useTaskForm } from "./useTaskForm";

interface TaskEditorProps {
  sessionId: string;
  /** Undefined while creating. */
  task?: Task;
  initialValues?: Partial<Task>;
}

export function TaskEditor(props: TaskEditorProps) {
  const { sessionId, task, initialValues } = props;
  const { api, content, userId } = useClient();
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const { isOwner } = usePermissions(sessionId);
  const canEdit = useIsEditable(sessionId);
  const { form, saveTask, isSaving, isDirty } = useTaskForm(props);
  const closeEditor = useEditorExit(isDirty);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control } = form;
  const hasDescription = useWatch({ control, name: "description", compute: Boolean });
  const fieldProps = { sessionId, control, isDisabled: !canEdit };
  const isApprovalLocked = task?.needsApproval === true && task.approverId !== userId && !isOwner;

  async function saveAndClose() {
    if (await saveTask()) closeEditor();
  }

  function showSentReply() {
    // The reply is laid out in the next frame.
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }

  async function deleteTask(taskId: string) {
    const deletion = await api.delete("/tasks/{taskId}", { path: { taskId } });
    closeEditor();
    content.removeItem(deletion);
  }

  return (
    <FormScreen
      title={task ? "Task" : "New task"}
      subtitle={sessionName}
      isPadded={false}
      onSave={canEdit ? () => void saveAndClose() : undefined}
      isSaving={isSaving}
      actions={
        task && (
          <ItemMenuButton
            kind="task"
            item={task}
            deleteWarning="It will be deleted for everyone. Its discussion stays in the chat."
            onDelete={canEdit ? () => deleteTask(task.id) : undefined}
          />
        )
      }
      banner={<OfflineBanner />}
      footer={
        task && (
          <DiscussionComposer
            sessionId={sessionId}
            cardMessageId={task.messageId}
            onSent={showSentReply}
          />
        )
      }
      scrollViewRef={scrollViewRef}
    >
      <View style={styles.summary}>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Task title"
          variant="title"
          requiredMessage="Give the task a title."
          maxLength={LIMITS.taskTitle}
          autoFocus={!task && !initialValues?.title}
          readOnly={!canEdit}
        />
        {(canEdit || hasDescription) && (
          <FormTextField
            control={control}
            name="description"
            label="Description"
            placeholder="Add a description"
            variant="plain"
            multiline
            scrollEnabled={false}
            maxLength={LIMITS.taskDescription}
            readOnly={!canEdit}
            inputStyle={styles.description}
          />
        )}
        {task?.needsApproval && (
          <ApprovalPanel
            task={task}
            isSaving={isSaving}
            onSaveWithStatus={canEdit ? (status) => void saveTask({ status }) : undefined}
          />
        )}
      </View>
      <TaskFields {...fieldProps} />
      <ApprovalFields {...fieldProps} isLocked={isApprovalLocked} />
      <SourceMessageField sessionId={sessionId} control={control} isNew={!task} />
      {task && <Discussion sessionId={sessionId} cardMessageId={task.messageId} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
  description: { paddingTop: 0, textAlignVertical: "top" },
});
