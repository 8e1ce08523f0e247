import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import type { Task } from "../../../api/types";
import { useSessionValue } from "../../../client/hooks/useSession";
import { COMPACT_FONT_SCALE, spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { FormScreen } from "../../../ui/FormScreen";
import { useScrollViewport } from "../../../ui/useScrollViewport";
import { DiscussionComposer } from "../../chat/DiscussionComposer";
import { confirmReopening } from "../confirmReopening";
import { FollowButton } from "../FollowButton";
import { Subtasks } from "../subtasks/Subtasks";
import type { TaskStatus } from "../taskLabels";
import { Attachments } from "../timeline/Attachments";
import { Timeline } from "../timeline/Timeline";
import { useTaskCompletion } from "../useTaskCompletion";
import { ApprovalPanel } from "./ApprovalPanel";
import { SourceMessageChip, SourceMessageField } from "./SourceMessageField";
import { TaskBanner } from "./TaskBanner";
import { TaskMenuButton } from "./TaskMenuButton";
import { TaskProperties } from "./TaskProperties";
import { TaskText } from "./TaskText";
import { useTaskEditor, type TaskEditorProps, type TaskEditorState } from "./useTaskEditor";

function SavedProperties({ task, editor }: { task: Task; editor: TaskEditorState }) {
  const { setCompleted } = useTaskCompletion(task);

  async function changeStatus(status: TaskStatus) {
    if (status === editor.values.status) return;
    if (status === "completed") setCompleted(true);
    else if (await confirmReopening([task])) editor.changeProperties({ status });
  }

  return (
    <>
      {task.needsApproval && (
        <ApprovalPanel
          task={task}
          ownContentVersions={editor.ownContentVersions}
          onChangeStatus={editor.canEdit ? changeStatus : undefined}
        />
      )}
      <TaskProperties editor={editor} onChangeStatus={changeStatus}>
        {task.sourceMessageId !== null && (
          <SourceMessageChip sessionId={task.sessionId} messageId={task.sourceMessageId} />
        )}
      </TaskProperties>
    </>
  );
}

/** The screen of a saved task, or of a new one. */
export function TaskEditor(props: TaskEditorProps) {
  const { sessionId, deletedScreen } = props;
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const editor = useTaskEditor(props);
  const { task, values, isNew, canEdit, typing, changeProperties } = editor;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { viewport, viewportHandlers } = useScrollViewport();

  function showSentComment() {
    // The comment is laid out in the next frame.
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }

  if (deletedScreen && !editor.hasChanges) return deletedScreen;
  return (
    <FormScreen
      title={isNew ? "New task" : undefined}
      subtitle={editor.isSavingToLeave ? "Saving…" : sessionName}
      isPadded={false}
      onSave={canEdit && !task ? () => void editor.saveAndClose() : undefined}
      isSaving={editor.isSaving}
      actions={
        task && (
          <>
            {canEdit && typing.isTyping && (
              <Button
                variant="plain"
                size="small"
                label="Done"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                onPress={typing.finishTyping}
              />
            )}
            <FollowButton task={task} />
            <TaskMenuButton task={task} editor={editor} />
          </>
        )
      }
      banner={<TaskBanner editor={editor} />}
      footer={
        task && (
          <DiscussionComposer
            sessionId={sessionId}
            cardMessageId={task.messageId}
            onSent={showSentComment}
          />
        )
      }
      scrollViewRef={scrollViewRef}
      viewportHandlers={viewportHandlers}
    >
      <View style={[styles.summary, isNew && styles.belowDivider]}>
        <TaskText editor={editor} />
        {task ? (
          <SavedProperties task={task} editor={editor} />
        ) : (
          <TaskProperties
            editor={editor}
            onChangeStatus={(status) => changeProperties({ status })}
          />
        )}
      </View>
      {isNew && values.sourceMessageId !== null && (
        <SourceMessageField
          sessionId={sessionId}
          messageId={values.sourceMessageId}
          onClear={() => changeProperties({ sourceMessageId: null })}
        />
      )}
      <Subtasks editor={editor} />
      {task && <Attachments task={task} />}
      {task && <Timeline task={task} viewport={viewport} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  belowDivider: { paddingTop: spacing.sm },
});
