import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { formatNumber, pluralize } from "../../../lib/text";
import { createStyles } from "../../../theme/createStyles";
import { useTheme } from "../../../theme/ThemeProvider";
import { COMPACT_FONT_SCALE, spacing } from "../../../theme/tokens";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useBottomInset } from "../../../ui/useBottomInset";
import { useIsSelecting } from "../selection/selectionStore";
import { STATUS_APPEARANCE, TASK_STATUSES, type TaskStatus } from "../taskLabels";
import type { Columns } from "./columns";
import { clampColumnIndex, COLUMN_GAP } from "./dragGeometry";
import type { DragState } from "./dragState";

interface BoardStatusBarProps {
  columns: Columns;
  columnWidth: number;
  drag: DragState;
  onPress: (columnIndex: number) => void;
}

/** One button per column, with its task count. It scrolls to the column, and is a drop target. */
export function BoardStatusBar({ columns, columnWidth, drag, onPress }: BoardStatusBarProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  // In selection mode the selection's actions are below this bar.
  const paddingBottom = useIsSelecting() ? spacing.sm : Math.max(bottomInset, spacing.sm);
  const [currentIndex, setCurrentIndex] = useState(0);
  const { scrollX } = drag;

  useAnimatedReaction(
    () => clampColumnIndex(Math.round(scrollX.get() / (columnWidth + COLUMN_GAP))),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setCurrentIndex, index);
    },
  );

  return (
    <View role="tablist" aria-label="Columns" style={[styles.bar, { paddingBottom }]}>
      {TASK_STATUSES.map((status, index) => (
        <StatusButton
          key={status}
          status={status}
          taskCount={columns[status].length}
          isCurrent={index === currentIndex}
          drag={drag}
          onPress={() => onPress(index)}
        />
      ))}
    </View>
  );
}

interface StatusButtonProps {
  status: TaskStatus;
  taskCount: number;
  isCurrent: boolean;
  drag: DragState;
  onPress: () => void;
}

function StatusButton({ status, taskCount, isCurrent, drag, onPress }: StatusButtonProps) {
  const styles = useStyles();
  const { label, shortLabel, tone } = STATUS_APPEARANCE[status];
  const toneColors = useTheme().tones[tone];
  const columnIndex = TASK_STATUSES.indexOf(status);
  const { target } = drag;

  const outlineStyle = useAnimatedStyle(() => ({ opacity: target.get() ? 1 : 0 }));
  const highlightStyle = useAnimatedStyle(() => {
    const currentTarget = target.get();
    return { opacity: currentTarget?.columnIndex === columnIndex && !currentTarget.slot ? 1 : 0 };
  });

  return (
    <Touchable
      role="tab"
      aria-label={`${label}, ${pluralize(taskCount, "card")}`}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.button, isCurrent && styles.currentButton]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.outline, outlineStyle]} />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.highlight,
          { borderColor: toneColors.solid, backgroundColor: toneColors.background },
          highlightStyle,
        ]}
      />
      <Text
        weight="bold"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        color="muted"
        style={taskCount > 0 && { color: toneColors.text }}
      >
        {formatNumber(taskCount)}
      </Text>
      <Text
        variant="caption"
        weight="medium"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {shortLabel}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  // Above the dragged card, which must not hide the drop targets.
  bar: {
    zIndex: 1,
    flexDirection: "row",
    gap: spacing.xs,
    paddingTop: 10,
    paddingHorizontal: spacing.sm,
  },
  button: {
    flex: 1,
    alignItems: "center",
    paddingVertical: 5,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  currentButton: { backgroundColor: colors.selected },
  outline: {
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
    borderRadius: radius.button,
  },
  highlight: { borderWidth: 2, borderRadius: radius.button },
  label: { fontSize: 11, letterSpacing: -0.2 },
}));
