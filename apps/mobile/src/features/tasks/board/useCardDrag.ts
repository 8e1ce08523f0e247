import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Task } from "../../../api/types";
import { playHaptic } from "../../../platform/haptics";
import {
  COLUMN_HEADER_HEIGHT,
  findColumnIndex,
  getColumnLeft,
  type BoardSize,
  type DragSource,
  type DropTarget,
  type Point,
} from "./dragGeometry";
import type { DragState } from "./dragState";
import { measureCells, measureColumn, type ColumnList } from "./measureColumn";
import { useAutoScroll } from "./useAutoScroll";
import { useDropTarget } from "./useDropTarget";

const LONG_PRESS_MS = 300;
const DROP_DURATION_MS = 160;
/** The movement in points before auto-scroll starts, since a drag may begin at an edge. */
const MOVEMENT_THRESHOLD = 12;

interface CardDragOptions {
  drag: DragState;
  size: BoardSize;
  isEnabled: boolean;
  showColumn: (columnIndex: number) => void;
  onDrop: (taskId: string, target: DropTarget) => void;
}

/**
 * One gesture for the whole board: a gesture on the card would end when its cell is recycled.
 * The JS thread finds the card and measures the lists; the UI thread follows the pointer.
 */
export function useCardDrag({ drag, size, isEnabled, showColumn, onDrop }: CardDragOptions) {
  const { source, target, pointer, isMoving, dropProgress, scrollX, scrollOffsets, geometries } =
    drag;
  const listsRef = useRef<(ColumnList | null)[]>([]);
  const sourceRef = useRef<DragSource | null>(null);
  // The JS thread's copy of `scrollOffsets`, which it writes asynchronously.
  const offsetsRef = useRef<number[]>([]);
  const [draggedTask, setDraggedTask] = useState<Task | null>(null);

  const registerList = useCallback((columnIndex: number, list: ColumnList | null) => {
    listsRef.current[columnIndex] = list;
  }, []);

  const measureColumns = useCallback(() => {
    const currentSource = sourceRef.current;
    if (!currentSource) return;
    geometries.set(
      listsRef.current.map((list, index) =>
        list
          ? measureColumn(
              list,
              offsetsRef.current[index] ?? 0,
              index === currentSource.columnIndex ? currentSource : null,
            )
          : { slots: [], maxScrollOffset: 0 },
      ),
    );
  }, [geometries]);

  const isDragging = useCallback(() => sourceRef.current !== null, []);

  function startDrag({ x, y }: Point) {
    const columnIndex = findColumnIndex(x, size, scrollX.get());
    const list = listsRef.current[columnIndex];
    if (!list || y < COLUMN_HEADER_HEIGHT) return;
    const scrollOffset = list.getAbsoluteLastScrollOffset();
    const contentY = y - COLUMN_HEADER_HEIGHT + scrollOffset;
    const cell = measureCells(list, scrollOffset).find(
      (other) => contentY < other.y + other.height,
    );
    if (!cell) return;

    sourceRef.current = {
      taskId: cell.task.id,
      columnIndex,
      boardOrder: cell.task.boardOrder,
      cellHeight: cell.height,
      grabOffset: { x: x - getColumnLeft(columnIndex, size, scrollX.get()), y: contentY - cell.y },
    };
    offsetsRef.current = listsRef.current.map((other) => other?.getAbsoluteLastScrollOffset() ?? 0);
    scrollOffsets.set([...offsetsRef.current]);
    measureColumns();
    setDraggedTask(cell.task);
    playHaptic("impact");
  }

  function endDrag(dropTarget: DropTarget | null) {
    if (sourceRef.current && dropTarget) {
      playHaptic("impact");
      onDrop(sourceRef.current.taskId, dropTarget);
    }
    sourceRef.current = null;
    setDraggedTask(null);
  }

  // After the commit, so that the cards shift only while DraggedCard replaces the original.
  useLayoutEffect(() => source.set(sourceRef.current), [source, draggedTask]);

  useDropTarget(drag, size);
  useAutoScroll({
    drag,
    size,
    isActive: draggedTask !== null,
    showColumn,
    scrollColumn: (columnIndex, offset) => {
      listsRef.current[columnIndex]?.scrollToOffset({ offset, animated: false });
      offsetsRef.current[columnIndex] = offset;
      measureColumns();
    },
  });

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    // A drag starts on the columns only, so a long press on the status bar is still a press.
    .hitSlop({ top: 0, height: size.height })
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y }) => {
      pointer.set({ x, y });
      dropProgress.set(0);
      scheduleOnRN(startDrag, { x, y });
    })
    .onUpdate(({ x, y, translationX, translationY }) => {
      pointer.set({ x, y });
      if (Math.hypot(translationX, translationY) > MOVEMENT_THRESHOLD) isMoving.set(true);
    })
    .onEnd((_event, isCompleted) => {
      isMoving.set(false);
      dropProgress.set(
        withTiming(1, { duration: isCompleted ? DROP_DURATION_MS : 0 }, () => {
          scheduleOnRN(endDrag, isCompleted ? target.get() : null);
        }),
      );
    });

  return { gesture, draggedTask, registerList, measureColumns, isDragging };
}
