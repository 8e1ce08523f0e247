import { memo, useCallback } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { shallow } from "zustand/shallow";

import type { Task } from "../../../api/types";
import { formatNumber } from "../../../lib/text";
import { createStyles } from "../../../theme/createStyles";
import { useTheme } from "../../../theme/ThemeProvider";
import { COMPACT_FONT_SCALE } from "../../../theme/tokens";
import { Dot } from "../../../ui/Dot";
import { RecyclerList } from "../../../ui/RecyclerList";
import { Text } from "../../../ui/Text";
import { AddTaskButton } from "../AddTaskButton";
import { STATUS_APPEARANCE, TASK_STATUSES, type TaskStatus } from "../taskLabels";
import type { TaskDefaults } from "../toolbar/taskFilters";
import { BoardCard } from "./BoardCard";
import { COLUMN_BOTTOM_PADDING, COLUMN_HEADER_HEIGHT } from "./dragGeometry";
import type { DragState } from "./dragState";
import { DropGap } from "./DropGap";
import type { ColumnList } from "./measureColumn";
import { useWasFullyVisible } from "./useWasFullyVisible";

/** FlashList's default on phones. Until a column is scrolled to, only its first screenful mounts. */
const DRAW_DISTANCE = 250;

interface BoardColumnProps {
  status: TaskStatus;
  tasks: Task[];
  width: number;
  emptyMessage: string;
  drag: DragState;
  registerList: (columnIndex: number, list: ColumnList | null) => void;
  onCellsLayout: () => void;
  onOpen: (task: Task) => void;
  /** Omitted on a read-only board, like `onAdd`. */
  onMove?: (task: Task) => void;
  onAdd?: (defaults: TaskDefaults) => void;
}

function Column(props: BoardColumnProps) {
  const { status, tasks, width, emptyMessage, drag, registerList, onOpen, onMove, onAdd } = props;
  const styles = useStyles();
  const { tones } = useTheme();
  const { label, tone } = STATUS_APPEARANCE[status];
  const columnIndex = TASK_STATUSES.indexOf(status);
  const { target } = drag;
  const wasFullyVisible = useWasFullyVisible(columnIndex, width, drag);

  const emptyStyle = useAnimatedStyle(() => ({
    opacity: target.get()?.columnIndex === columnIndex ? 0 : 1,
  }));
  const renderCard = useCallback(
    ({ item }: { item: Task }) => (
      <BoardCard task={item} drag={drag} onOpen={onOpen} onMove={onMove} />
    ),
    [drag, onOpen, onMove],
  );

  return (
    <View role="group" aria-label={label} style={[styles.column, { width }]}>
      <View style={styles.header}>
        <Dot color={tones[tone].solid} />
        <Text
          role="heading"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {label}
        </Text>
        <Text
          variant="secondary"
          color="muted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.count}
        >
          {formatNumber(tasks.length)}
        </Text>
        {onAdd && <AddTaskButton groupTitle={label} onPress={() => onAdd({ status })} />}
      </View>
      <RecyclerList
        ref={(list) => registerList(columnIndex, list)}
        data={tasks}
        keyExtractor={({ id }) => id}
        renderItem={renderCard}
        drawDistance={wasFullyVisible ? DRAW_DISTANCE : 0}
        onCommitLayoutEffect={props.onCellsLayout}
        contentContainerStyle={styles.cards}
        ListHeaderComponent={<DropGap columnIndex={columnIndex} drag={drag} />}
        ListEmptyComponent={
          <Animated.View style={[styles.empty, emptyStyle]}>
            <Text variant="secondary" color="muted" align="center">
              {emptyMessage}
            </Text>
          </Animated.View>
        }
      />
    </View>
  );
}

/** `tasks` is a new array after any change on the board, so it is compared by its elements. */
export const BoardColumn = memo(
  Column,
  ({ tasks: previousTasks, ...previousProps }, { tasks, ...props }) =>
    shallow(previousTasks, tasks) && shallow(previousProps, props),
);

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  column: { overflow: "hidden", borderRadius: radius.card, backgroundColor: colors.fill },
  header: {
    height: COLUMN_HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
  },
  title: { flexShrink: 1 },
  count: { flexGrow: 1 },
  cards: { paddingBottom: COLUMN_BOTTOM_PADDING },
  empty: { padding: spacing.xxl },
}));
