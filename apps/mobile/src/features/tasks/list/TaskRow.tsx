import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Eye from "lucide-react-native/icons/eye";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { memo } from "react";
import { View } from "react-native";

import type { Task } from "../../../api/types";
import { useIsOffline } from "../../../client/hooks/useClient";
import { usePermissions } from "../../../client/hooks/useSession";
import { createStyles } from "../../../theme/createStyles";
import { MIN_TOUCH_SIZE } from "../../../theme/tokens";
import { Checkbox } from "../../../ui/Checkbox";
import { Icon } from "../../../ui/Icon";
import { showActionSheet } from "../../../ui/overlays/showActionSheet";
import { SwipeRow, type SwipeAction } from "../../../ui/SwipeRow";
import { TapGuard } from "../../../ui/TapGuard";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useIsLargeText } from "../../../ui/useIsLargeText";
import { UserAvatar } from "../../people/UserAvatar";
import { SelectionMark } from "../selection/SelectionMark";
import { useIsSelected, useIsSelecting, useSelectionStore } from "../selection/selectionStore";
import { RowDetails, type RowDetailOptions } from "./RowDetails";
import { useRowActions } from "./useRowActions";

interface TaskRowProps extends RowDetailOptions {
  task: Task;
  /** In the whole list. The checkbox ignores taps just after it changes. */
  index: number;
  hasAssignee?: boolean;
}

function RowContent({
  task,
  isCompleted,
  hasAssignee = true,
  ...detailOptions
}: Omit<TaskRowProps, "index"> & { isCompleted: boolean }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <>
      <View style={styles.texts}>
        <Text
          variant="row"
          weight="medium"
          color={isCompleted ? "muted" : "text"}
          numberOfLines={isLargeText ? 4 : 2}
        >
          {task.title}
        </Text>
        <RowDetails task={task} {...detailOptions} />
      </View>
      {hasAssignee && task.assigneeId !== null && (
        <UserAvatar userId={task.assigneeId} size={24} isLabeled />
      )}
    </>
  );
}

function SelectableRow({ task, index: _index, ...contentProps }: TaskRowProps) {
  const styles = useStyles();
  const { canEdit } = usePermissions(task.sessionId);
  const { toggleTask } = useSelectionStore().getState();
  const isSelected = useIsSelected(task.id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      feedback="highlight"
      disabled={!canEdit}
      onPress={() => toggleTask(task.id)}
      style={[styles.row, isSelected && styles.selected, !canEdit && styles.disabled]}
    >
      <View style={styles.control}>{canEdit && <SelectionMark isSelected={isSelected} />}</View>
      <View style={styles.main}>
        <RowContent task={task} isCompleted={task.status === "completed"} {...contentProps} />
      </View>
    </Touchable>
  );
}

function InteractiveRow({ task, index, ...contentProps }: TaskRowProps) {
  const styles = useStyles();
  const { canEdit } = usePermissions(task.sessionId);
  const isOffline = useIsOffline();
  const isEditable = canEdit && !isOffline;
  const { isCompleted, setCompleted, openTask, postponeTask, menuActions } = useRowActions(task);
  const enabledActions = isEditable ? menuActions : [];

  const completeAction: SwipeAction = isCompleted
    ? { label: "Reopen", icon: RotateCcw, tone: "accent", onTrigger: () => setCompleted(false) }
    : {
        label: "Complete",
        icon: CircleCheck,
        tone: "success",
        onTrigger: () => setCompleted(true),
      };
  const postponeAction: SwipeAction = {
    label: "Postpone",
    icon: CalendarClock,
    tone: "warning",
    onTrigger: postponeTask,
  };

  return (
    <SwipeRow
      itemKey={task.id}
      leftAction={isEditable ? completeAction : undefined}
      rightAction={isEditable && !isCompleted ? postponeAction : undefined}
    >
      <View style={styles.row}>
        {canEdit ? (
          <TapGuard layoutKey={`${task.id} ${index} ${isCompleted}`}>
            <Checkbox
              label={`Complete ${task.title}`}
              isChecked={isCompleted}
              onChange={setCompleted}
              isDisabled={isOffline}
              style={styles.control}
            />
          </TapGuard>
        ) : (
          <View accessible role="img" aria-label="View only" style={styles.control}>
            <Icon icon={isCompleted ? CircleCheck : Eye} color="muted" />
          </View>
        )}
        <Touchable
          feedback="highlight"
          onPress={openTask}
          onLongPress={
            isEditable
              ? () => showActionSheet({ title: task.title, actions: menuActions })
              : undefined
          }
          accessibilityActions={enabledActions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            enabledActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          style={styles.main}
        >
          <RowContent task={task} isCompleted={isCompleted} {...contentProps} />
        </Touchable>
      </View>
    </SwipeRow>
  );
}

/** A task in any list. It needs a `TaskSelection` ancestor. */
export const TaskRow = memo(function TaskRow(props: TaskRowProps) {
  return useIsSelecting() ? <SelectableRow {...props} /> : <InteractiveRow {...props} />;
});

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 5 },
  selected: { backgroundColor: colors.selected },
  disabled: { opacity: 0.5 },
  control: { width: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  main: {
    flex: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
    paddingVertical: 9,
  },
  texts: { flex: 1, gap: 1 },
}));
