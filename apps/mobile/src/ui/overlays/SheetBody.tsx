import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { SheetTitle } from "./SheetTitle";
import { useSheetBottomPadding } from "./useSheetBottomPadding";

export interface SheetBodyProps {
  title?: string;
  /** A control beside the title. */
  action?: ReactNode;
  /** Adds the screen gutter and gaps. Omit for full-width rows. */
  isPadded?: boolean;
  children: ReactNode;
}

export function SheetBody({ title, action, isPadded, children }: SheetBodyProps) {
  const paddingBottom = useSheetBottomPadding();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    >
      {title !== undefined && <SheetTitle title={title} action={action} />}
      <View style={isPadded && styles.padded}>{children}</View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  padded: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
