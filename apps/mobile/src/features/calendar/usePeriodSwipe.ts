import { useCallback, useEffect, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getPeriodIndex, shiftPeriod, type Period } from "./periods";

const ACTIVATION_DISTANCE = 12;
/** The release velocity is extrapolated for this duration, so that a fling changes the page. */
const PROJECTION_SECONDS = 0.2;
/** The fraction of the page width that a swipe must cover. */
const PAGE_THRESHOLD = 0.25;
const SETTLE_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface PeriodSwipe {
  gesture: PanGesture;
  /** The period index at the leading edge; fractional during a swipe. */
  position: SharedValue<number>;
  period: Period;
  pageWidth: number;
  isSwiping: boolean;
  /** Wraps `onPress` so that it is ignored when the touch was a swipe. */
  guardPress: <Target>(onPress: (target: Target) => void) => (target: Target) => void;
}

/** The state of an infinite horizontal pager. Several `PeriodPages` can share it. */
export function usePeriodSwipe(
  period: Period,
  pageWidth: number,
  onDateChange: (date: Date) => void,
): PeriodSwipe {
  const index = getPeriodIndex(period);
  const position = useSharedValue(index);
  const [isSwiping, setIsSwiping] = useState(false);

  const animateToIndex = useCallback(
    (targetIndex: number) => {
      "worklet";
      position.set(
        withTiming(targetIndex, SETTLE_ANIMATION, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    },
    [position],
  );

  useEffect(() => {
    // The animation starts at the adjacent index, whatever the distance to the target.
    position.set(clamp(position.get(), index - 1, index + 1));
    animateToIndex(index);
  }, [index, position, animateToIndex]);

  function changePeriod(offset: number) {
    onDateChange(shiftPeriod(period, offset).date);
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => position.set(index - clamp(translationX / pageWidth, -1, 1)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
      const offset = isCompleted && Math.abs(distance) > PAGE_THRESHOLD ? Math.sign(distance) : 0;
      animateToIndex(index + offset);
      if (offset !== 0) scheduleOnRN(changePeriod, offset);
    });

  function guardPress<Target>(onPress: (target: Target) => void) {
    return (target: Target) => {
      if (!isSwiping) onPress(target);
    };
  }

  return { gesture, position, period, pageWidth, isSwiping, guardPress };
}
