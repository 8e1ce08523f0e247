import Ellipsis from "lucide-react-native/icons/ellipsis";
import { memo } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import type { Task } from "../../../api/types";
import { createStyles } from "../../../theme/createStyles";
import { Card } from "../../../ui/Card";
import { IconButton } from "../../../ui/IconButton";
import { Touchable } from "../../../ui/Touchable";
import { SelectionMark } from "../selection/SelectionMark";
import { useIsSelected, useIsSelecting, useSelectionStore } from "../selection/selectionStore";
import { TASK_STATUSES } from "../taskLabels";
import { TaskSummary } from "../TaskSummary";
import { CARD_GAP, getCardShift } from "./dragGeometry";
import type { DragState } from "./dragState";

const SHIFT_DURATION_MS = 160;
const MOVE_ACTION = { name: "move", label: "Move to…" };

export function CardContent({ task, isSelected }: { task: Task; isSelected?: boolean }) {
  const styles = useStyles();
  return (
    <Card stripeColor={task.color} style={[styles.card, isSelected && styles.selectedCard]}>
      <TaskSummary task={task} titleStyle={styles.title} />
    </Card>
  );
}

function SelectableCard({ task }: { task: Task }) {
  const styles = useStyles();
  const { toggleTask } = useSelectionStore().getState();
  const isSelected = useIsSelected(task.id);
  return (
    <View style={styles.cell}>
      <Touchable role="checkbox" aria-checked={isSelected} onPress={() => toggleTask(task.id)}>
        <CardContent task={task} isSelected={isSelected} />
        <View style={styles.selectionMark}>
          <SelectionMark isSelected={isSelected} />
        </View>
      </Touchable>
    </View>
  );
}

interface BoardCardProps {
  task: Task;
  drag: DragState;
  onOpen: (task: Task) => void;
  /** Omitted on a read-only board. */
  onMove?: (task: Task) => void;
}

export const BoardCard = memo(function BoardCard({ task, drag, onOpen, onMove }: BoardCardProps) {
  const styles = useStyles();
  const { source, target } = drag;
  const { id, boardOrder } = task;
  const columnIndex = TASK_STATUSES.indexOf(task.status);
  const isSelecting = useIsSelecting();
  const accessibilityActions = onMove ? [MOVE_ACTION] : [];

  const dragStyle = useAnimatedStyle(() => {
    const currentSource = source.get();
    // Not animated: after a drop the list itself has moved the cell by the same distance.
    if (!currentSource) return { opacity: 1, transform: [{ translateY: 0 }] };
    const shift = getCardShift(columnIndex, boardOrder, currentSource, target.get());
    return {
      opacity: currentSource.taskId === id ? 0 : 1,
      transform: [{ translateY: withTiming(shift, { duration: SHIFT_DURATION_MS }) }],
    };
  });

  if (isSelecting) return <SelectableCard task={task} />;
  return (
    <Animated.View style={[styles.cell, dragStyle]}>
      <Touchable
        role="button"
        onPress={() => onOpen(task)}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={() => onMove?.(task)}
      >
        <CardContent task={task} />
      </Touchable>
      {onMove && (
        <IconButton
          icon={Ellipsis}
          label={MOVE_ACTION.label}
          size={18}
          color="muted"
          onPress={() => onMove(task)}
          style={styles.moveButton}
        />
      )}
    </Animated.View>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  cell: { paddingHorizontal: CARD_GAP, paddingBottom: CARD_GAP },
  card: { backgroundColor: colors.surface },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.selected },
  selectionMark: { position: "absolute", top: 13, right: spacing.md + 2 },
  title: { paddingRight: spacing.xxl },
  moveButton: { position: "absolute", top: 0, right: CARD_GAP + 2 },
}));
