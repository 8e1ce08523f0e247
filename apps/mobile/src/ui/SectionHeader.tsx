import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatNumber } from "../lib/text";
import type { ColorRole } from "../theme/themes";
import { spacing } from "../theme/tokens";
import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  count?: number;
  color?: ColorRole;
  /** A plain Button or an IconButton. */
  action?: ReactNode;
}

export function SectionHeader({ title, count, color = "muted", action }: SectionHeaderProps) {
  return (
    <View style={[styles.header, action ? styles.withAction : styles.withoutAction]}>
      <Text role="heading" variant="secondary" weight="semibold" color={color} style={styles.title}>
        {count === undefined ? title : `${title} · ${formatNumber(count)}`}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.gutter },
  withAction: { paddingTop: spacing.xs, paddingRight: spacing.xs },
  withoutAction: { paddingTop: spacing.lg, paddingBottom: 6, paddingRight: spacing.gutter },
  title: { flex: 1 },
});
