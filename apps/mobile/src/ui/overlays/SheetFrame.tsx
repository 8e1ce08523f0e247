import BottomSheet, { type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { TapGuard, useIsTapBlocked } from "../TapGuard";
import { useAndroidBack } from "../useAndroidBack";
import { dismissOverlay, removeOverlay, type Overlay } from "./overlayStore";
import { useToastInset } from "./showToast";

const OPEN_ANIMATION = { duration: 260 };
const CLOSE_ANIMATION = { duration: 180 };
const FULL_HEIGHT_SNAP_POINTS = ["100%"];
/** Backdrop that stays visible, and pressable, above the tallest sheet. */
const TOP_GAP = 44;

// The library's background and handle announce themselves as sliders to screen readers.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** Covers a new sheet and its backdrop, so that a double tap cannot answer or close the sheet. */
function TapBlocker() {
  return useIsTapBlocked() ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

export function SheetFrame({ overlay, isTopmost }: { overlay: Overlay; isTopmost: boolean }) {
  const { id, label, content, isFullHeight = false, isClosing = false } = overlay;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toastInset = useToastInset();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  useAndroidBack(() => dismissOverlay(id), isTopmost);

  // A timer removes the sheet: a sheet closed before its first layout never calls `onClose`.
  useEffect(() => {
    if (!isClosing) return;
    if (isTopmost) Keyboard.dismiss();
    sheetRef.current?.forceClose(CLOSE_ANIMATION);
    const timer = setTimeout(() => removeOverlay(id), CLOSE_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [id, isClosing, isTopmost]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={() => dismissOverlay(id)}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => dismissOverlay(id)}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={OPEN_ANIMATION}
        enablePanDownToClose
        enableContentPanningGesture={!overlay.isDraggedByHandleOnly}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={top + Math.max(TOP_GAP, toastInset)}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={() => dismissOverlay(id)}
      >
        {content}
      </BottomSheet>
      <TapGuard layoutKey={id}>
        <TapBlocker />
      </TapGuard>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: "center", paddingVertical: spacing.sm },
  handle: { width: 36, height: 5, borderRadius: radius.full, backgroundColor: colors.borderStrong },
}));
