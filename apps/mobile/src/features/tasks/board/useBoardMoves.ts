import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useCallback, useLayoutEffect, useRef } from "react";

import type { Task } from "../../../api/types";
import { showActionSheet } from "../../../ui/overlays/showActionSheet";
import { showToast } from "../../../ui/overlays/showToast";
import { confirmReopening } from "../confirmReopening";
import { useSelectionStore } from "../selection/selectionStore";
import { STATUS_APPEARANCE, TASK_STATUSES, type TaskStatus } from "../taskLabels";
import { useCompleteTask } from "../useTaskCompletion";
import { useUpdateTask } from "../useUpdateTask";
import { getOrderBefore, type Columns } from "./columns";
import type { DropTarget } from "./dragGeometry";

/** The move handlers. `showMoveActions` is stable, so that memoized cards do not re-render. */
export function useBoardMoves(allColumns: Columns, visibleColumns: Columns) {
  const updateTask = useUpdateTask();
  const completeTask = useCompleteTask();
  const { selectTasks } = useSelectionStore().getState();
  const columnsRef = useRef({ allColumns, visibleColumns });
  useLayoutEffect(() => {
    columnsRef.current = { allColumns, visibleColumns };
  });

  const moveBefore = useCallback(
    async (task: Task, status: TaskStatus, nextTaskId: string | null, toastMessage?: string) => {
      const boardOrder = getOrderBefore(columnsRef.current.allColumns[status], task.id, nextTaskId);
      const isNewStatus = status !== task.status;
      if (isNewStatus && status === "completed") return completeTask(task, { boardOrder });
      if (isNewStatus && !(await confirmReopening([task]))) return;
      const changes = isNewStatus ? { status, boardOrder } : { boardOrder };
      const savedTask = await updateTask(task.id, changes);
      if (savedTask && toastMessage) showToast({ message: toastMessage });
    },
    [updateTask, completeTask],
  );

  /** The card leaves the viewport, so a toast confirms the move. */
  const moveToColumn = useCallback(
    (task: Task, status: TaskStatus) => {
      const firstTaskId = columnsRef.current.allColumns[status][0]?.id ?? null;
      return moveBefore(task, status, firstTaskId, `Moved to ${STATUS_APPEARANCE[status].label}`);
    },
    [moveBefore],
  );

  function dropTask(taskId: string, { columnIndex, slot }: DropTarget) {
    const status = TASK_STATUSES[columnIndex];
    const task = Object.values(columnsRef.current.allColumns)
      .flat()
      .find(({ id }) => id === taskId);
    if (!task || !status) return;
    if (!slot) {
      if (status !== task.status) void moveToColumn(task, status);
      return;
    }
    const column = columnsRef.current.visibleColumns[status];
    const index = column.findIndex(({ id }) => id === taskId);
    const isUnmoved = index >= 0 && column[index + 1]?.id === slot.next?.id;
    if (!isUnmoved) void moveBefore(task, status, slot.next?.id ?? null);
  }

  const showMoveActions = useCallback(
    (task: Task) => {
      const column = columnsRef.current.visibleColumns[task.status];
      const index = column.findIndex(({ id }) => id === task.id);
      const moveBeforeIndex = (nextIndex: number) =>
        void moveBefore(task, task.status, column[nextIndex]?.id ?? null);
      showActionSheet({
        title: task.title,
        actions: [
          ...TASK_STATUSES.filter((status) => status !== task.status).map((status) => ({
            label: `Move to ${STATUS_APPEARANCE[status].label}`,
            icon: ArrowRight,
            onPress: () => void moveToColumn(task, status),
          })),
          index > 0 && {
            label: "Move up",
            icon: ArrowUp,
            onPress: () => moveBeforeIndex(index - 1),
          },
          index < column.length - 1 && {
            label: "Move down",
            icon: ArrowDown,
            onPress: () => moveBeforeIndex(index + 2),
          },
          { label: "Select", icon: SquareCheck, onPress: () => selectTasks([task.id]) },
        ],
      });
    },
    [moveBefore, moveToColumn, selectTasks],
  );

  return { dropTask, showMoveActions };
}
