import { StyleSheet, View } from "react-native";

import { useUser } from "../../client/hooks/useUser";
import { useTheme } from "../../theme/ThemeProvider";
import { spacing } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { UserAvatar } from "../people/UserAvatar";
import { FigureLine } from "./FigureLine";
import { describeLoad, type PersonLoad } from "./figures";

interface LoadBarProps {
  load: PersonLoad;
  /** The number of open tasks that fills the bar. */
  fullCount: number;
}

function LoadBar({ load: { open, overdue, thisWeek }, fullCount }: LoadBarProps) {
  const { colors, tones } = useTheme();
  const segments = [
    { count: overdue, color: tones.danger.solid },
    { count: thisWeek, color: tones.accent.solid },
    { count: open - overdue - thisWeek, color: colors.borderStrong },
  ].filter(({ count }) => count > 0);
  return (
    <View style={styles.bar}>
      {segments.map(({ count, color }) => (
        <View key={color} style={[styles.segment, { flex: count, backgroundColor: color }]} />
      ))}
      <View style={{ flex: fullCount - open }} />
    </View>
  );
}

export function PersonRow({ load, fullCount, onPress }: LoadBarProps & { onPress: () => void }) {
  const name = useUser(load.userId)?.displayName ?? "";
  const spokenName = load.identity === undefined ? name : `${name}, ${load.identity}`;
  return (
    <Touchable
      accessibilityRole="button"
      feedback="highlight"
      aria-label={`${spokenName}: ${load.open} open, ${load.overdue} overdue, ${load.thisWeek} this week`}
      onPress={onPress}
      style={styles.row}
    >
      <UserAvatar userId={load.userId} size={40} />
      <View style={styles.lines}>
        <View style={styles.texts}>
          <Text variant="row" weight="medium" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <FigureLine overdueCount={load.overdue} detail={describeLoad(load)} />
        </View>
        {load.identity !== undefined && (
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {load.identity}
          </Text>
        )}
        {load.open > 0 && <LoadBar load={load} fullCount={fullCount} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 9,
  },
  lines: { flex: 1, gap: 6 },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  name: { maxWidth: "100%" },
  bar: { flexDirection: "row", gap: 2 },
  segment: { minWidth: 6, height: 6, borderRadius: 3 },
});
