import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { Skeleton } from "./Skeleton";

interface ListSkeletonProps {
  rowCount?: number;
  /** Side of the leading square; 0 omits it. */
  avatarSize?: number;
}

export function ListSkeleton({ rowCount = 7, avatarSize = 40 }: ListSkeletonProps) {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {avatarSize > 0 && (
            <Skeleton width={avatarSize} height={avatarSize} radius={avatarSize / 4} />
          )}
          <View style={styles.lines}>
            <Skeleton width={`${35 + (index % 3) * 12}%`} height={14} />
            <Skeleton width={`${88 - (index % 4) * 9}%`} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: "hidden" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
