import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { LIMITS } from "../../../api/generated/limits";
import { useClient } from "../../../client/hooks/useClient";
import { useIsEditable, usePermissions, useSessionValue } from "../../../client/hooks/useSession";
import { deleteTask } from "../../../client/mutations/tasks";
import { spacing } from "../../../theme/tokens";
import { FormScreen } from "../../../ui/FormScreen";
import { FormTextField } from "../../../ui/FormTextField";
import { useScrollViewport } from "../../../ui/useScrollViewport";
import { Discussion } from "../../chat/Discussion";
import { DiscussionComposer } from "../../chat/DiscussionComposer";
import { EditorBanner } from "../../items/editing/EditorBanner";
import { ItemMenuButton } from "../../items/ItemMenuButton";
import { renderLinkPreview } from "../../links/TextWithLinks";
import { FollowButton } from "../FollowButton";
import { ApprovalFields } from "./ApprovalFields";
import { ApprovalPanel } from "./ApprovalPanel";
import { SourceMessageField } from "./SourceMessageField";
import { TaskFields } from "./TaskFields";
import { useTaskEditor, type TaskEditorProps } from "./useTaskEditor";

/** The editor renders on every keystroke, and a discussion can have hundreds of replies. */
const MemoizedDiscussion = memo(Discussion);

export function TaskEditor(props: TaskEditorProps) {
  const { sessionId, initialValues, deletedScreen } = props;
  // A deleted task has no menu, approval or discussion.
  const task = deletedScreen ? undefined : props.task;
  const client = useClient();
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const permissions = usePermissions(sessionId);
  const canEdit = useIsEditable(sessionId);
  const editor = useTaskEditor(props);
  const { form, values, isSaving, saveItem, saveAndClose, closeEditor } = editor;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { viewport, viewportHandlers } = useScrollViewport();
  const { control } = form;
  const fieldProps = { sessionId, control, isDisabled: !canEdit };
  const isApprovalLocked =
    task?.needsApproval === true && task.approverId !== client.userId && !permissions.isOwner;

  function showSentReply() {
    // The reply is laid out in the next frame.
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }

  async function deleteAndClose(taskId: string) {
    await deleteTask(client, taskId);
    closeEditor();
  }

  if (deletedScreen && !editor.hasChanges) return deletedScreen;
  return (
    <FormScreen
      title={props.task ? "Task" : "New task"}
      subtitle={sessionName}
      isPadded={false}
      onSave={canEdit ? () => void saveAndClose() : undefined}
      isSaving={isSaving}
      actions={
        task && (
          <>
            <FollowButton task={task} />
            <ItemMenuButton
              kind="task"
              item={task}
              onDelete={canEdit ? () => deleteAndClose(task.id) : undefined}
            />
          </>
        )
      }
      banner={<EditorBanner sessionId={sessionId} editor={editor} canEdit={permissions.canEdit} />}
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
      viewportHandlers={viewportHandlers}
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
          autoFocus={!props.task && !initialValues?.title}
          readOnly={!canEdit}
        />
        {(canEdit || values.description !== "") && (
          <FormTextField
            control={control}
            name="description"
            label="Description"
            renderPreview={renderLinkPreview}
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
            onSaveWithStatus={canEdit ? (status) => void saveItem({ status }) : undefined}
          />
        )}
      </View>
      <TaskFields {...fieldProps} />
      <ApprovalFields {...fieldProps} isLocked={isApprovalLocked} />
      <SourceMessageField sessionId={sessionId} control={control} isNew={!task} />
      {task && (
        <MemoizedDiscussion
          sessionId={sessionId}
          cardMessageId={task.messageId}
          viewport={viewport}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
  description: { paddingTop: 0, textAlignVertical: "top" },
});
