import { Children, isValidElement, useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import PagerView, { type PagerViewOnPageSelectedEvent } from "react-native-pager-view";

import type { PagerProps } from "../types";

export function Pager({
  index,
  onIndexChange,
  scrollEnabled = true,
  children,
}: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(index);
  const nativeIndex = useRef(index);
  const [isSwiping, setIsSwiping] = useState(false);

  useEffect(() => {
    if (nativeIndex.current === index) return;
    nativeIndex.current = index;
    // An animated jump would scroll through, and lay out, every page in between.
    pagerRef.current?.setPageWithoutAnimation(index);
  }, [index]);

  function handlePageSelected({ nativeEvent: { position } }: PagerViewOnPageSelectedEvent): void {
    if (nativeIndex.current === position) return;
    nativeIndex.current = position;
    onIndexChange(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialIndex}
      // A page is selected before the swipe ends. Disabling then would cancel it between pages.
      scrollEnabled={scrollEnabled || isSwiping}
      keyboardDismissMode="on-drag"
      onPageSelected={handlePageSelected}
      onPageScrollStateChanged={({ nativeEvent }) =>
        setIsSwiping(nativeEvent.pageScrollState !== "idle")
      }
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((page) => (
          // PagerView sizes a page by setting `style` on it, which a screen component ignores.
          <View key={page.key} collapsable={false}>
            {page}
          </View>
        ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
