import { useEffect, useState, type RefObject } from "react";
import type { FlatList } from "react-native-gesture-handler";

import type { Row } from "./rows";

/** Rows report their layout after the list does. */
const LAYOUT_DELAY_MS = 80;
const HIGHLIGHT_DURATION_MS = 4_000;

/** Centers the row at `targetIndex` once it has been measured, and highlights it for a while. */
export function useTargetScroll(listRef: RefObject<FlatList<Row> | null>, targetIndex: number) {
  const [phase, setPhase] = useState<"measuring" | "scrolling" | "highlighted" | "done">(
    targetIndex < 0 ? "done" : "measuring",
  );
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (phase === "highlighted") {
      const timer = setTimeout(() => setPhase("done"), HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timer);
    }
    if (phase !== "scrolling" || targetIndex < 0) return;
    const timer = setTimeout(() => {
      setPhase("highlighted");
      listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.5, animated: false });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [attemptCount, listRef, phase, targetIndex]);

  return {
    isPositioned: phase === "highlighted" || phase === "done",
    isHighlighted: phase !== "done",
    onContentSizeChange: () =>
      setPhase((current) => (current === "measuring" ? "scrolling" : current)),
    onScrollToIndexFailed() {
      setPhase("scrolling");
      setAttemptCount((count) => count + 1);
    },
  };
}
