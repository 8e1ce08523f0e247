import { useEffect } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { createStyles } from "../../theme/createStyles";
import { useAndroidBack } from "../useAndroidBack";
import { dismissOverlay, removeOverlay, type Overlay } from "./overlayStore";
import { useToastInset } from "./showToast";

const OPEN_ANIMATION = { duration: 240 };
const CLOSE_ANIMATION = { duration: 180 };
const MAX_WIDTH = 340;
/** Backdrop that stays visible, and pressable, beside the drawer. */
const SIDE_GAP = 56;
const SWIPE_THRESHOLD = 12;
/** How far ahead, in seconds, a released swipe is projected to decide whether it closes. */
const PROJECTION_SECONDS = 0.2;

/** An overlay's `Frame` that slides in from the left edge. A swipe to the left closes it. */
export function DrawerFrame({ overlay, isTopmost }: { overlay: Overlay; isTopmost: boolean }) {
  const { id, label, content, isClosing = false } = overlay;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - SIDE_GAP);
  const toastInset = useToastInset();
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * width }],
  }));

  function dismissDrawer() {
    dismissOverlay(id);
  }

  useAndroidBack(dismissDrawer, isTopmost);

  useEffect(() => {
    progress.set(isClosing ? withTiming(0, CLOSE_ANIMATION) : withTiming(1, OPEN_ANIMATION));
    if (!isClosing) return;
    const timer = setTimeout(() => removeOverlay(id), CLOSE_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [id, isClosing, progress]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-SWIPE_THRESHOLD)
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .onUpdate(({ translationX }) => progress.set(Math.min(1, 1 + translationX / width)))
    .onEnd(({ translationX, velocityX }) => {
      if (translationX + velocityX * PROJECTION_SECONDS < -width / 3) scheduleOnRN(dismissDrawer);
      else progress.set(withTiming(1, OPEN_ANIMATION));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={!isTopmost}
        collapsable={false}
        onAccessibilityEscape={dismissDrawer}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.backdrop, backdropStyle]} />
        <Pressable
          role="button"
          aria-label="Close"
          onPress={dismissDrawer}
          style={[styles.closeArea, { left: width }]}
        />
        <Animated.View style={[styles.panel, { width, paddingBottom: bottom }, slideStyle]}>
          <View style={[styles.statusBar, { height: top + toastInset }]} />
          {content}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  closeArea: { position: "absolute", top: 0, bottom: 0, right: 0 },
  panel: { position: "absolute", top: 0, bottom: 0, left: 0, backgroundColor: colors.surface },
  // The drawer opens over a tab screen, whose status bar has light content.
  statusBar: { backgroundColor: colors.header },
}));
