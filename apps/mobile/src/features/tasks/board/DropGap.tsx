import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { createStyles } from "../../../theme/createStyles";
import { CARD_GAP } from "./dragGeometry";
import type { DragState } from "./dragState";

/** Outlines the drop target. As a list header it scrolls with the cards. */
export function DropGap({ columnIndex, drag }: { columnIndex: number; drag: DragState }) {
  const styles = useStyles();
  const { source, target } = drag;

  const gapStyle = useAnimatedStyle(() => {
    const currentSource = source.get();
    const currentTarget = target.get();
    const slot = currentTarget?.columnIndex === columnIndex ? currentTarget.slot : null;
    if (!currentSource || !slot) return { opacity: 0, height: 0, transform: [{ translateY: 0 }] };
    return {
      opacity: 1,
      height: currentSource.cellHeight - CARD_GAP,
      transform: [{ translateY: slot.top }],
    };
  });

  return (
    <View>
      <Animated.View style={[styles.gap, gapStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  gap: {
    position: "absolute",
    top: 0,
    left: CARD_GAP,
    right: CARD_GAP,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.accent,
    borderRadius: radius.card,
    backgroundColor: colors.selected,
    pointerEvents: "none",
  },
}));
