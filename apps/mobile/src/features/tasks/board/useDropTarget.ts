import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "../../../platform/haptics";
import {
  COLUMN_HEADER_HEIGHT,
  findColumnIndex,
  findNearestSlot,
  findStatusBarIndex,
  type BoardSize,
  type DropTarget,
} from "./dragGeometry";
import type { DragState } from "./dragState";

/** Keeps `drag.target` current, and writes it only when it changes. */
export function useDropTarget(drag: DragState, size: BoardSize) {
  const { source, target, pointer, scrollX, scrollOffsets, geometries } = drag;

  useAnimatedReaction(
    (): DropTarget | null => {
      const currentSource = source.get();
      if (!currentSource) return null;
      const statusBarIndex = findStatusBarIndex(pointer.get(), size);
      if (statusBarIndex !== null) return { columnIndex: statusBarIndex, slot: null };

      const { x, y } = pointer.get();
      const columnIndex = findColumnIndex(x, size, scrollX.get());
      const scrollOffset = scrollOffsets.get()[columnIndex] ?? 0;
      const cellTop = y - currentSource.grabOffset.y - COLUMN_HEADER_HEIGHT + scrollOffset;
      const slot = findNearestSlot(geometries.get()[columnIndex]?.slots ?? [], cellTop);
      return { columnIndex, slot };
    },
    (next, previous) => {
      const isSamePosition =
        next?.columnIndex === previous?.columnIndex &&
        next?.slot?.next?.id === previous?.slot?.next?.id;
      if (isSamePosition && next?.slot?.top === previous?.slot?.top) return;
      target.set(next);
      if (next && previous && !isSamePosition) scheduleOnRN(playHaptic, "selection");
    },
  );
}
