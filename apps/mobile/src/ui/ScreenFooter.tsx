import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "../theme/ThemeProvider";
import { spacing } from "../theme/tokens";
import { useBottomInset } from "./useBottomInset";

interface ScreenFooterProps {
  children: ReactNode;
  /** For content that scrolls up to the footer. */
  hasDivider?: boolean;
}

/** Holds buttons at the bottom of a screen, above the home indicator. */
export function ScreenFooter({ children, hasDivider }: ScreenFooterProps) {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  return (
    <View
      style={{
        gap: spacing.sm,
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.gutter,
        paddingBottom,
        borderTopWidth: hasDivider ? 1 : 0,
        borderTopColor: colors.border,
      }}
    >
      {children}
    </View>
  );
}
