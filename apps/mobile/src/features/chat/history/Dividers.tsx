import { View } from "react-native";

import { formatDayLabel, formatPastTime } from "../../../lib/dateFormat";
import { createStyles } from "../../../theme/createStyles";
import { Text } from "../../../ui/Text";
import { useNow } from "../../../ui/useNow";
import type { UnreadDividerState } from "./useUnreadDivider";

function LabeledDivider({ label, isUnread = false }: { label: string; isUnread?: boolean }) {
  const styles = useStyles();
  const line = <View style={[styles.line, isUnread && styles.unreadLine]} />;
  return (
    <View style={styles.divider}>
      {line}
      <Text
        variant="caption"
        weight="semibold"
        color={isUnread ? "danger" : "muted"}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {line}
    </View>
  );
}

export function DayDivider({ time }: { time: number }) {
  return <LabeledDivider label={formatDayLabel(new Date(time), useNow())} />;
}

interface UnreadDividerProps extends UnreadDividerState {
  /** Set when this divider replaces a `DayDivider`: the time of that day's first row. */
  dayTime: number | undefined;
}

export function UnreadDivider({ countLabel, since, dayTime }: UnreadDividerProps) {
  const now = useNow();
  if (dayTime !== undefined) {
    return (
      <LabeledDivider
        label={`${formatDayLabel(new Date(dayTime), now)} · ${countLabel} new`}
        isUnread
      />
    );
  }
  const suffix = since ? ` since ${formatPastTime(since, now)}` : "";
  return <LabeledDivider label={`${countLabel} new${suffix}`} isUnread />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  divider: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  label: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  unreadLine: { backgroundColor: colors.danger, opacity: 0.4 },
}));
