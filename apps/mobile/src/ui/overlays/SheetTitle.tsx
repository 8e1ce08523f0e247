import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { Text } from "../Text";

export function SheetTitle({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="header" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  title: {
    flex: 1,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
});
