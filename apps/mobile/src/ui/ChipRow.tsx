import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { ScrollView, StyleSheet, type LayoutChangeEvent, type LayoutRectangle } from "react-native";

import { spacing } from "../theme/tokens";

const ScrollToChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

/** Returns a chip's `onLayout`. Inside a `ChipRow`, the chip scrolls into view when selected. */
export function useScrollIntoView(isSelected: boolean): (event: LayoutChangeEvent) => void {
  const scrollToChip = useContext(ScrollToChipContext);
  const [layout, setLayout] = useState<LayoutRectangle>();
  useEffect(() => {
    if (isSelected && layout) scrollToChip?.(layout);
  }, [isSelected, layout, scrollToChip]);
  return ({ nativeEvent }) => setLayout(nativeEvent.layout);
}

export function ChipRow({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [rowWidth, setRowWidth] = useState(0);
  const scrollToChip = useCallback(
    ({ x, width }: LayoutRectangle) => {
      const minOffset = x + width + spacing.sm - rowWidth;
      if (rowWidth > 0 && offsetRef.current < minOffset)
        scrollRef.current?.scrollTo({ x: minOffset });
    },
    [rowWidth],
  );

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.x;
      }}
      scrollEventThrottle={16}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <ScrollToChipContext value={scrollToChip}>{children}</ScrollToChipContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: {
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
