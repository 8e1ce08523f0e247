import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getColumnLeft } from "./dragGeometry";
import type { DragState } from "./dragState";

/** Whether the board has ever scrolled far enough to show the right edge of the column. */
export function useWasFullyVisible(
  columnIndex: number,
  columnWidth: number,
  { scrollX }: DragState,
): boolean {
  const { width, height } = useWindowDimensions();
  const columnRight = getColumnLeft(columnIndex, { width, height, columnWidth }, 0) + columnWidth;
  const minScrollX = columnRight - width;
  const [wasFullyVisible, setWasFullyVisible] = useState(minScrollX <= 0);

  useAnimatedReaction(
    () => scrollX.get() >= minScrollX,
    (isReached, wasReached) => {
      if (isReached && !wasReached) scheduleOnRN(setWasFullyVisible, true);
    },
  );
  return wasFullyVisible;
}
