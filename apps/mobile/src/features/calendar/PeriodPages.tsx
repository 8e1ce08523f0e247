import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { getPeriodIndex, shiftPeriod, type Period } from "./periods";
import type { PeriodSwipe } from "./usePeriodSwipe";

interface PeriodPagesProps {
  swipe: PeriodSwipe;
  renderPage: (period: Period) => ReactNode;
}

/** Mounts the current period, which sets the height, and the adjacent ones during a swipe. */
export function PeriodPages({ swipe, renderPage }: PeriodPagesProps) {
  const { period, position, pageWidth, isSwiping } = swipe;
  const index = getPeriodIndex(period);
  return (
    <View style={[styles.viewport, { width: pageWidth }]}>
      {(isSwiping ? [-1, 0, 1] : [0]).map((offset) => (
        <Page
          key={index + offset}
          index={index + offset}
          isCurrent={offset === 0}
          position={position}
          pageWidth={pageWidth}
        >
          {renderPage(offset === 0 ? period : shiftPeriod(period, offset))}
        </Page>
      ))}
    </View>
  );
}

interface PageProps extends Pick<PeriodSwipe, "position" | "pageWidth"> {
  index: number;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({ index, isCurrent, position, pageWidth, children }: PageProps) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[!isCurrent && styles.adjacent, slideStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
  adjacent: { position: "absolute", top: 0, left: 0, right: 0 },
});
