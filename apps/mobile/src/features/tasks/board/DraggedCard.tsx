import { View } from "react-native";
import Animated, { interpolate, useAnimatedStyle, withTiming } from "react-native-reanimated";

import type { Task } from "../../../api/types";
import { createStyles } from "../../../theme/createStyles";
import { CardContent } from "./BoardCard";
import { CARD_GAP, COLUMN_HEADER_HEIGHT, getColumnLeft, type BoardSize } from "./dragGeometry";
import type { DragState } from "./dragState";

const TILT_DEGREES = 2;
const STATUS_BAR_SCALE = 0.6;

interface DraggedCardProps {
  task: Task;
  drag: DragState;
  size: BoardSize;
}

/** The copy of a card that follows the pointer, then moves into the gap. */
export function DraggedCard({ task, drag, size }: DraggedCardProps) {
  const styles = useStyles();
  const { source, target, pointer, dropProgress, scrollX, scrollOffsets } = drag;

  const positionStyle = useAnimatedStyle(() => {
    const currentSource = source.get();
    const currentTarget = target.get();
    if (!currentSource || !currentTarget) return { opacity: 0 };

    const { columnIndex, slot } = currentTarget;
    const progress = dropProgress.get();
    const x = pointer.get().x - currentSource.grabOffset.x;
    const y = pointer.get().y - currentSource.grabOffset.y;
    const scrollOffset = scrollOffsets.get()[columnIndex] ?? 0;
    const endX = slot ? getColumnLeft(columnIndex, size, scrollX.get()) : x;
    const endY = slot ? COLUMN_HEADER_HEIGHT + slot.top - scrollOffset : y;
    return {
      opacity: slot ? 1 : 1 - progress,
      transform: [
        { translateX: interpolate(progress, [0, 1], [x, endX]) },
        { translateY: interpolate(progress, [0, 1], [y, endY]) },
        { rotate: `${TILT_DEGREES * (1 - progress)}deg` },
      ],
    };
  });

  // Over the status bar the card is scaled down and offset upward, so the touch does not hide it.
  const statusBarStyle = useAnimatedStyle(() => {
    const isOverStatusBar = target.get()?.slot === null;
    const upwardOffset = isOverStatusBar ? (source.get()?.cellHeight ?? 0) * 0.75 : 0;
    return {
      transform: [
        { translateY: withTiming(-upwardOffset) },
        { scale: withTiming(isOverStatusBar ? STATUS_BAR_SCALE : 1) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.cell, { width: size.columnWidth }, positionStyle]}>
      <Animated.View style={statusBarStyle}>
        <View style={styles.shadow}>
          <CardContent task={task} />
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ radius, shadows }) => ({
  cell: {
    position: "absolute",
    top: 0,
    left: 0,
    paddingHorizontal: CARD_GAP,
    pointerEvents: "none",
  },
  shadow: { borderRadius: radius.card, boxShadow: shadows.lifted },
}));
