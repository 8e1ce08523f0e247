import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme/tokens";
import { Text } from "../../../ui/Text";

/** The heading of a part of the task screen. `children` is a summary at the end of its line. */
export function PartHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="secondary" weight="semibold" color="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    // Fits a Tag, so that one that appears does not move the rows under a finger.
    minHeight: 22,
    marginTop: 10,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
});
