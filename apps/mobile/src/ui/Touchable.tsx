import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { createStyles } from "../theme/createStyles";
import { MIN_TOUCH_SIZE } from "../theme/tokens";
import { useIsTapBlocked } from "./TapGuard";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  /** "highlight" tints the background, for full-width rows. */
  feedback?: "opacity" | "highlight";
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, a pressed state and a 44 pt minimum target. */
export function Touchable({ feedback = "opacity", style, disabled, ...props }: TouchableProps) {
  const styles = useStyles();
  const isTapBlocked = useIsTapBlocked();
  return (
    <Pressable
      role="button"
      {...props}
      disabled={isTapBlocked || disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
  opacity: { opacity: 0.6 },
  highlight: { backgroundColor: colors.pressed },
}));
