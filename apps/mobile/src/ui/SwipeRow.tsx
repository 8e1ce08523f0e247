import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "../platform/haptics";
import { createStyles } from "../theme/createStyles";
import { useTheme } from "../theme/ThemeProvider";
import type { Tone } from "../theme/themes";
import { COMPACT_FONT_SCALE } from "../theme/tokens";
import { IsTapBlockedContext } from "./TapGuard";
import { Text } from "./Text";

/** A touch that starts this close to the left edge belongs to iOS's back swipe. */
const BACK_SWIPE_WIDTH = 32;
const ACTIVATION_DISTANCE = 16;
/** Less than ACTIVATION_DISTANCE, so that a diagonal movement scrolls the list. */
const SCROLL_DISTANCE = 10;
const TRIGGER_DISTANCE = 96;
const MAX_DISTANCE = 180;
const RETURN_ANIMATION = { duration: 180 };

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onTrigger: () => void;
}

interface SwipeRowProps {
  /** A swipe does nothing if this changes before it ends, as when a list recycles the row. */
  itemKey: string;
  /** Revealed by a swipe to the right. */
  leftAction?: SwipeAction;
  /** Revealed by a swipe to the left. */
  rightAction?: SwipeAction;
  children: ReactNode;
}

/** Runs an action when the row is released beyond TRIGGER_DISTANCE. Offer it without a swipe too. */
export function SwipeRow({ itemKey, leftAction, rightAction, children }: SwipeRowProps) {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const swipedKey = useSharedValue(itemKey);
  const minOffset = rightAction ? -MAX_DISTANCE : 0;
  const maxOffset = leftAction ? MAX_DISTANCE : 0;

  function triggerAction(isLeftAction: boolean) {
    (isLeftAction ? leftAction : rightAction)?.onTrigger();
  }

  const gesture = Gesture.Pan()
    .withTestId(itemKey)
    .enabled(minOffset !== maxOffset)
    .hitSlop({ left: -BACK_SWIPE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart(() => {
      swipedKey.set(itemKey);
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      const nextOffset = clamp(translationX, minOffset, maxOffset);
      if (isTriggerOffset(nextOffset) !== isTriggerOffset(offset.get())) {
        scheduleOnRN(playHaptic, "selection");
      }
      offset.set(nextOffset);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && isTriggerOffset(translationX) && swipedKey.get() === itemKey) {
        scheduleOnRN(triggerAction, translationX > 0);
      }
      offset.set(
        withTiming(0, RETURN_ANIMATION, (isFinished) => {
          // A new swipe interrupts the animation.
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {isSwiping && leftAction && <ActionLayer action={leftAction} sign={1} offset={offset} />}
        {isSwiping && rightAction && <ActionLayer action={rightAction} sign={-1} offset={offset} />}
        <Animated.View style={[styles.content, contentStyle]}>
          <IsTapBlockedContext value={isSwiping}>{children}</IsTapBlockedContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function isTriggerOffset(offset: number): boolean {
  "worklet";
  return Math.abs(offset) >= TRIGGER_DISTANCE;
}

interface ActionLayerProps {
  action: SwipeAction;
  /** The sign of the offsets that reveal the layer. */
  sign: 1 | -1;
  offset: SharedValue<number>;
}

function ActionLayer({ action: { label, icon: Glyph, tone }, sign, offset }: ActionLayerProps) {
  const styles = useStyles();
  const { text, background } = useTheme().tones[tone];
  const opacityStyle = useAnimatedStyle(() => {
    if (offset.get() * sign <= 0) return { opacity: 0 };
    return { opacity: isTriggerOffset(offset.get()) ? 1 : 0.55 };
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.action,
        sign < 0 && styles.rightAction,
        { backgroundColor: background },
        opacityStyle,
      ]}
    >
      <Glyph size={20} color={text} />
      <Text
        variant="secondary"
        weight="semibold"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ color: text }}
      >
        {label}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { overflow: "hidden" },
  content: { backgroundColor: colors.background },
  action: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.gutter },
  rightAction: { flexDirection: "row-reverse" },
}));
