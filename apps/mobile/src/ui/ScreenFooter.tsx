import type { ReactNode } from "react";
import { View } from "react-native";

import { spacing } from "../theme/tokens";
import { useBottomInset } from "./useBottomInset";

/** Holds buttons at the bottom of a screen, above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  return (
    <View
      style={{
        gap: spacing.sm,
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.gutter,
        paddingBottom,
      }}
    >
      {children}
    </View>
  );
}
