import { useCallback, useEffect, useRef, useState, type RefObject } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { FlatList } from "react-native-gesture-handler";

import type { Row } from "./rows";

/** Rows report their layout after the list does, and a scroll is reported after it was requested. */
const LAYOUT_DELAY_MS = 80;
const SCROLL_EVENT_DELAY_MS = 200;
const HIGHLIGHT_DURATION_MS = 4_000;
const MAX_AWAITED_FAILURE_COUNT = 10;

type Phase = "mounting" | "measuring" | "scrolling" | "highlighting" | "done";

/** The space above a row at the "top" position, which shows the end of the previous row. */
const TOP_INSET = 56;

interface ScrollTarget {
  id: string | undefined;
  index: number | undefined;
  position: "center" | "top";
}

/**
 * Scrolls to the target row once it has been measured, then highlights it temporarily. The top of a
 * row that is taller than the list is always at the top. It starts again when `target.id` changes.
 */
export function useTargetScroll(listRef: RefObject<FlatList<Row>>, target: ScrollTarget) {
  const { id, index: targetIndex, position } = target;
  const initialPhase = targetIndex === undefined ? "done" : "mounting";
  const [phase, setPhase] = useState<Phase>(initialPhase);
  const [previousId, setPreviousId] = useState(id);
  if (id !== previousId) {
    setPreviousId(id);
    setPhase(initialPhase);
  }
  const [failureCount, setFailureCount] = useState(0);
  const listHeightRef = useRef(0);
  const targetHeightRef = useRef(0);

  useEffect(() => {
    if (targetIndex === undefined) return;
    const options = { index: targetIndex, animated: false };
    function scrollToTarget() {
      // In an inverted list, a `viewPosition` of 1 is the top.
      const freeHeight = listHeightRef.current - targetHeightRef.current;
      const inset = position === "top" ? Math.min(TOP_INSET, freeHeight / 2) : freeHeight / 2;
      const viewPosition = freeHeight > 0 ? 1 - inset / freeHeight : 1;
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
  }, [failureCount, listRef, phase, position, targetIndex]);

  const onTargetLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    targetHeightRef.current = nativeEvent.layout.height;
  }, []);

  const isBeforeScroll = phase === "mounting" || phase === "measuring";
  return {
    /** True until the list scrolls to the target, unless that keeps failing or the target is gone. */
    isAwaitingScroll:
      isBeforeScroll && targetIndex !== undefined && failureCount <= MAX_AWAITED_FAILURE_COUNT,
    /** While false, the scroll offset is not the user's. */
    isPositioned: phase === "highlighting" || phase === "done",
    isHighlighted: phase !== "done",
    onListLayout({ nativeEvent }: LayoutChangeEvent) {
      listHeightRef.current = nativeEvent.layout.height;
    },
    onTargetLayout,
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
