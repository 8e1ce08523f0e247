import { useNavigation } from "@react-navigation/native";
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedScrollHandler } from "react-native-reanimated";

import type { Task } from "../../../api/types";
import type { ItemsById } from "../../../client/items";
import { useNow } from "../../../ui/useNow";
import { useIsSelecting } from "../selection/selectionStore";
import { TASK_STATUSES, type TaskStatus } from "../taskLabels";
import {
  hasFilters,
  matchesFilters,
  type TaskDefaults,
  type TaskFilters,
} from "../toolbar/taskFilters";
import { applyTaskUpdates, usePendingTaskUpdates } from "../useUpdateTask";
import { BoardColumn } from "./BoardColumn";
import { BoardStatusBar } from "./BoardStatusBar";
import { groupIntoColumns } from "./columns";
import { DraggedCard } from "./DraggedCard";
import { BOARD_GUTTER, COLUMN_GAP, getColumnWidth } from "./dragGeometry";
import { useDragState } from "./dragState";
import { useBoardMoves } from "./useBoardMoves";
import { useCardDrag } from "./useCardDrag";

interface BoardProps {
  sessionId: string;
  tasksById: ItemsById<"task">;
  filters: TaskFilters;
  canEdit: boolean;
  /** Omitted on a read-only board. */
  onAdd?: (defaults: TaskDefaults) => void;
}

export function Board({ sessionId, tasksById, filters, canEdit, onAdd }: BoardProps) {
  const navigation = useNavigation();
  const { allColumns, visibleColumns } = useColumns(tasksById, filters);
  const { dropTask, showMoveActions } = useBoardMoves(allColumns, visibleColumns);
  const isFiltered = hasFilters(filters);
  const isSelecting = useIsSelecting();

  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const columnWidth = getColumnWidth(width);
  const size = useMemo(() => ({ width, height, columnWidth }), [width, height, columnWidth]);

  // The columns beyond the screen's edge mount after the first paint.
  const onScreenCount = filters.status ? TASK_STATUSES.length : Math.ceil(width / columnWidth);
  const mountedCount = useDeferredValue(TASK_STATUSES.length, onScreenCount);
  // The content has their width from the start, so that a scroll to one of them is not cut short.
  const contentWidth =
    TASK_STATUSES.length * (columnWidth + COLUMN_GAP) - COLUMN_GAP + 2 * BOARD_GUTTER;

  const drag = useDragState();
  const { scrollX } = drag;
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const showColumn = useCallback(
    (index: number) => scrollViewRef.current?.scrollTo({ x: index * (columnWidth + COLUMN_GAP) }),
    [columnWidth],
  );
  useEffect(() => {
    if (filters.status) showColumn(TASK_STATUSES.indexOf(filters.status));
  }, [filters.status, showColumn]);

  // A resized window, as on a folding phone, stays on the same column.
  const previousColumnWidthRef = useRef(columnWidth);
  useEffect(() => {
    const previousColumnWidth = previousColumnWidthRef.current;
    if (previousColumnWidth === columnWidth) return;
    previousColumnWidthRef.current = columnWidth;
    showColumn(Math.round(scrollX.get() / (previousColumnWidth + COLUMN_GAP)));
  }, [columnWidth, scrollX, showColumn]);

  const { gesture, draggedTask, registerList, measureColumns, isDragging } = useCardDrag({
    drag,
    size,
    isEnabled: canEdit && !isSelecting,
    showColumn,
    onDrop: dropTask,
  });

  const openTask = useCallback(
    (task: Task) => {
      if (!isDragging()) navigation.navigate("Task", { sessionId, taskId: task.id });
    },
    [isDragging, navigation, sessionId],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <View
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={styles.fill}
        >
          <Animated.ScrollView
            ref={scrollViewRef}
            horizontal
            snapToInterval={columnWidth + COLUMN_GAP}
            decelerationRate="fast"
            disableIntervalMomentum
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={handleScroll}
            contentContainerStyle={[styles.columns, { width: contentWidth }]}
          >
            {TASK_STATUSES.slice(0, mountedCount).map((status) => (
              <BoardColumn
                key={status}
                status={status}
                tasks={visibleColumns[status]}
                width={columnWidth}
                emptyMessage={isFiltered ? "No tasks match the filters." : EMPTY_MESSAGES[status]}
                drag={drag}
                registerList={registerList}
                onCellsLayout={measureColumns}
                onOpen={openTask}
                onMove={canEdit ? showMoveActions : undefined}
                onAdd={onAdd}
              />
            ))}
          </Animated.ScrollView>
        </View>
        <BoardStatusBar
          columns={visibleColumns}
          columnWidth={columnWidth}
          drag={drag}
          onPress={showColumn}
        />
        {draggedTask && <DraggedCard task={draggedTask} drag={drag} size={size} />}
      </View>
    </GestureDetector>
  );
}

/** The tasks with the pending updates applied. */
function useColumns(tasksById: ItemsById<"task">, filters: TaskFilters) {
  const updates = usePendingTaskUpdates();
  const now = useNow();
  return useMemo(() => {
    const tasks = Object.values(tasksById).map((task) => applyTaskUpdates(task, updates));
    const allColumns = groupIntoColumns(tasks);
    const visibleColumns = hasFilters(filters)
      ? groupIntoColumns(tasks.filter((task) => matchesFilters(task, filters, now)))
      : allColumns;
    return { allColumns, visibleColumns };
  }, [tasksById, updates, filters, now]);
}

const EMPTY_MESSAGES: Record<TaskStatus, string> = {
  created: "New tasks start here.",
  wip: "Nothing is being worked on.",
  pending: "Nothing is waiting for review.",
  blocked: "Nothing is blocked.",
  completed: "Finished tasks end up here.",
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: BOARD_GUTTER },
});
