import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../../theme/createStyles";
import { darkTheme } from "../../theme/themes";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { hideToast, useToastStore, type ToastOptions } from "./showToast";
import { useSheetBottomPadding } from "./useSheetBottomPadding";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

/** Clears the tab bar with a floating button above it, and the composer. */
const BOTTOM_CLEARANCE = 108;

interface ToastProps {
  toast: ToastOptions;
  /** "top" while an overlay is open. The overlay starts below the toast, by `useToastInset`. */
  edge: "top" | "bottom";
}

export function Toast({ toast, edge }: ToastProps) {
  const { message, tone = "neutral", action } = toast;
  const styles = useStyles();
  const bottom = useSheetBottomPadding() + BOTTOM_CLEARANCE;
  const { top } = useSafeAreaInsets();
  const Glyph = tone === "danger" ? CircleAlert : CircleCheck;

  useEffect(() => {
    const hasLongDuration = toast.action !== undefined || toast.tone === "danger";
    const timer = setTimeout(hideToast, hasLongDuration ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      testID="toast"
      onLayout={({ nativeEvent }) => useToastStore.setState({ height: nativeEvent.layout.height })}
      style={[
        styles.container,
        edge === "top" ? { top } : { bottom },
        action ? styles.interactive : styles.inert,
      ]}
    >
      <Animated.View entering={FadeInDown.duration(180)} style={styles.toast}>
        {/* The toast is dark in both themes. */}
        {tone !== "neutral" && <Glyph size={18} color={darkTheme.colors[tone]} aria-hidden />}
        <Text role="alert" color="onHeader" weight="medium" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            role="button"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text color="toastAction" weight="bold" align="right">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  container: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  interactive: { pointerEvents: "box-none" },
  inert: { pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
