import { useState } from "react";
import type { ScrollViewProps } from "react-native";
import { createStore, type StoreApi } from "zustand";

/** The visible part of a scroll view, in the coordinates of its content. */
export type ScrollViewport = StoreApi<{ y: number; height: number }>;
export type ViewportHandlers = Pick<ScrollViewProps, "onLayout" | "onScroll">;

/** `viewport` is a store, so that scrolling renders nothing. */
export function useScrollViewport() {
  const [viewport] = useState<ScrollViewport>(() => createStore(() => ({ y: 0, height: 0 })));
  const viewportHandlers: ViewportHandlers = {
    onLayout: ({ nativeEvent }) => viewport.setState({ height: nativeEvent.layout.height }),
    onScroll: ({ nativeEvent }) => viewport.setState({ y: nativeEvent.contentOffset.y }),
  };
  return { viewport, viewportHandlers };
}
