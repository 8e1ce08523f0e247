import { useEffect, useRef, useState, type RefObject } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { FlatList } from "react-native-gesture-handler";

import type { Row } from "./rows";

/** Rows report their layout after the list does, and a scroll is reported after it was requested. */
const LAYOUT_DELAY_MS = 80;
const SCROLL_EVENT_DELAY_MS = 200;
const HIGHLIGHT_DURATION_MS = 4_000;

type Phase = "mounting" | "measuring" | "scrolling" | "highlighting" | "done";

/**
 * Scrolls to the row at `targetIndex` once it has been measured, then highlights it temporarily.
 * The row is centered, unless it is taller than the list: then its top is at the top of the list.
 */
export function useTargetScroll(
  listRef: RefObject<FlatList<Row>>,
  targetIndex: number | undefined,
) {
  const [phase, setPhase] = useState<Phase>(targetIndex === undefined ? "done" : "mounting");
  const [failureCount, setFailureCount] = useState(0);
  const listHeightRef = useRef(0);
  const targetHeightRef = useRef(0);

  useEffect(() => {
    if (targetIndex === undefined) return;
    const options = { index: targetIndex, animated: false };
    function scrollToTarget() {
      // In an inverted list, a `viewPosition` of 1 is the top.
      const viewPosition = targetHeightRef.current > listHeightRef.current ? 1 : 0.5;
      setPhase("scrolling");
      listRef.current?.scrollToIndex({ ...options, viewPosition });
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (phase === "measuring") {
      timer = setTimeout(scrollToTarget, LAYOUT_DELAY_MS);
    } else if (phase === "scrolling") {
      timer = setTimeout(() => setPhase("highlighting"), SCROLL_EVENT_DELAY_MS);
    } else if (phase === "highlighting") {
      timer = setTimeout(() => setPhase("done"), HIGHLIGHT_DURATION_MS);
    }
    return () => clearTimeout(timer);
  }, [failureCount, listRef, phase, targetIndex]);

  return {
    /** While false, the scroll offset must not be used to mark messages as read. */
    isPositioned: phase === "highlighting" || phase === "done",
    isHighlighted: phase !== "done",
    onListLayout({ nativeEvent }: LayoutChangeEvent) {
      listHeightRef.current = nativeEvent.layout.height;
    },
    onTargetLayout({ nativeEvent }: LayoutChangeEvent) {
      targetHeightRef.current = nativeEvent.layout.height;
    },
    targetListProps: {
      onContentSizeChange() {
        setPhase((current) => (current === "mounting" ? "measuring" : current));
      },
      onScrollToIndexFailed() {
        setPhase("measuring");
        setFailureCount((count) => count + 1);
      },
    },
  };
}
