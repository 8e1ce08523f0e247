import { useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

import type { DragSource, DropTarget, Point, Slot } from "./dragGeometry";

export interface ColumnGeometry {
  slots: Slot[];
  maxScrollOffset: number;
}

/**
 * The state of a drag, on the UI thread. Destructure it before use in a worklet: a style that
 * captures the whole object runs again on every pointer move.
 */
export interface DragState {
  source: SharedValue<DragSource | null>;
  target: SharedValue<DropTarget | null>;
  pointer: SharedValue<Point>;
  /** True from the first movement after the long press until the release. */
  isMoving: SharedValue<boolean>;
  /** From 0 at the release to 1 when the card has reached its target. */
  dropProgress: SharedValue<number>;
  scrollX: SharedValue<number>;
  /** By column index. Read at drag start, then advanced by auto-scroll. */
  scrollOffsets: SharedValue<number[]>;
  /** By column index. */
  geometries: SharedValue<ColumnGeometry[]>;
}

export function useDragState(): DragState {
  const [drag] = useState<DragState>({
    source: useSharedValue<DragSource | null>(null),
    target: useSharedValue<DropTarget | null>(null),
    pointer: useSharedValue({ x: 0, y: 0 }),
    isMoving: useSharedValue(false),
    dropProgress: useSharedValue(0),
    scrollX: useSharedValue(0),
    scrollOffsets: useSharedValue<number[]>([]),
    geometries: useSharedValue<ColumnGeometry[]>([]),
  });
  return drag;
}
