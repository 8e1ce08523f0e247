import Ellipsis from "lucide-react-native/icons/ellipsis";
import { memo } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import type { Task } from "../../../api/types";
import { createStyles } from "../../../theme/createStyles";
import { Card } from "../../../ui/Card";
import { IconButton } from "../../../ui/IconButton";
import { Touchable } from "../../../ui/Touchable";
import { TASK_STATUSES } from "../taskLabels";
import { TaskSummary } from "../TaskSummary";
import { CARD_GAP, getCardShift } from "./dragGeometry";
import type { DragState } from "./dragState";

const SHIFT_DURATION_MS = 160;
const MOVE_ACTION = { name: "move", label: "Move to…" };

export function CardContent({ task }: { task: Task }) {
  const styles = useStyles();
  return (
    <Card stripeColor={task.color} style={styles.card}>
      <TaskSummary task={task} titleStyle={styles.title} />
    </Card>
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
  title: { paddingRight: spacing.xxl },
  moveButton: { position: "absolute", top: 0, right: CARD_GAP + 2 },
}));
