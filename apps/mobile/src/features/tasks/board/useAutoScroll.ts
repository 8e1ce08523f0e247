import { useEffect } from "react";
import { useFrameCallback, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  clampColumnIndex,
  COLUMN_GAP,
  getEdgeDirection,
  getVerticalScrollSpeed,
  type BoardSize,
} from "./dragGeometry";
import type { DragState } from "./dragState";

const FIRST_PAGE_DELAY_MS = 350;
/** Longer than the scroll animation, so that the user can stop at each column. */
const NEXT_PAGE_DELAY_MS = 800;

interface AutoScrollOptions {
  drag: DragState;
  size: BoardSize;
  isActive: boolean;
  showColumn: (columnIndex: number) => void;
  scrollColumn: (columnIndex: number, offset: number) => void;
}

/** Near an edge, a drag pages through the columns or scrolls the one under the pointer. */
export function useAutoScroll(options: AutoScrollOptions) {
  const { drag, size, isActive, showColumn, scrollColumn } = options;
  const { target, pointer, isMoving, scrollX, scrollOffsets, geometries } = drag;
  const pageDelayMs = useSharedValue(FIRST_PAGE_DELAY_MS);

  function scrollHorizontally(direction: number, elapsedMs: number) {
    "worklet";
    pageDelayMs.set(direction === 0 ? FIRST_PAGE_DELAY_MS : pageDelayMs.get() - elapsedMs);
    if (pageDelayMs.get() > 0) return;
    pageDelayMs.set(NEXT_PAGE_DELAY_MS);
    const currentIndex = Math.round(scrollX.get() / (size.columnWidth + COLUMN_GAP));
    scheduleOnRN(showColumn, clampColumnIndex(currentIndex + direction));
  }

  function scrollVertically(columnIndex: number, distance: number) {
    "worklet";
    const offsets = scrollOffsets.get();
    const currentOffset = offsets[columnIndex] ?? 0;
    const maxOffset = geometries.get()[columnIndex]?.maxScrollOffset ?? 0;
    const offset = Math.min(Math.max(currentOffset + distance, 0), maxOffset);
    if (distance === 0 || offset === currentOffset) return;
    scrollOffsets.set(offsets.map((other, index) => (index === columnIndex ? offset : other)));
    scheduleOnRN(scrollColumn, columnIndex, offset);
  }

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const currentTarget = target.get();
    if (!isMoving.get() || !currentTarget?.slot) {
      pageDelayMs.set(FIRST_PAGE_DELAY_MS);
      return;
    }
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const { x, y } = pointer.get();
    scrollHorizontally(getEdgeDirection(x, size), elapsedMs);
    scrollVertically(currentTarget.columnIndex, getVerticalScrollSpeed(y, size) * elapsedMs);
  }, false);

  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
