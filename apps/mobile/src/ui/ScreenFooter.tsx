import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { spacing } from "../theme/tokens";
import { useBottomInset } from "./useBottomInset";

interface ScreenFooterProps {
  children: ReactNode;
  /** For content that scrolls up to the footer. */
  hasDivider?: boolean;
}

/** Holds buttons at the bottom of a screen, above the home indicator. */
export function ScreenFooter({ children, hasDivider }: ScreenFooterProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  return (
    <View style={[styles.footer, hasDivider && styles.divider, { paddingBottom }]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
