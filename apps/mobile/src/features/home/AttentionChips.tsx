import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import KeyRound from "lucide-react-native/icons/key-round";
import Stamp from "lucide-react-native/icons/stamp";
import Sun from "lucide-react-native/icons/sun";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { useClient } from "../../client/hooks/useClient";
import { useTheme } from "../../theme/ThemeProvider";
import type { Tone } from "../../theme/themes";
import { COMPACT_FONT_SCALE, radius, spacing } from "../../theme/tokens";
import { formatBadgeCount } from "../../ui/CountBadge";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useNow } from "../../ui/useNow";
import { groupTasks, type GroupName } from "../myTasks/taskGroups";
import { useMyTasks } from "../myTasks/useMyTasks";
import { usePendingRequests } from "../sharing/useAccessRequests";

interface ChipProps {
  count: number;
  /** Follows the count: "2 overdue". */
  unit: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

const TASK_CHIPS = [
  { groupName: "overdue", unit: "overdue", icon: AlarmClock, tone: "danger" },
  { groupName: "today", unit: "today", icon: Sun, tone: "accent" },
  { groupName: "approvals", unit: "to approve", icon: Stamp, tone: "warning" },
] as const;

/** Live counts of the tasks and access requests that wait for the user. A count of 0 has no chip. */
export function AttentionChips() {
  const navigation = useNavigation();
  const { userId } = useClient();
  const now = useNow();
  const { tasks } = useMyTasks();
  const groups = useMemo(() => tasks && groupTasks(tasks, userId, now), [now, tasks, userId]);
  const requestCount = usePendingRequests().data?.length ?? 0;

  function openGroup(groupName: GroupName) {
    const params = { groupName, requestedAt: Date.now() };
    navigation.navigate("Home", { screen: "MyTasks", params });
  }

  return (
    <View style={styles.row}>
      {TASK_CHIPS.map(({ groupName, ...chipProps }) => (
        <Chip
          key={groupName}
          {...chipProps}
          count={groups?.[groupName].length ?? 0}
          onPress={() => openGroup(groupName)}
        />
      ))}
      <Chip
        count={requestCount}
        unit={requestCount === 1 ? "access request" : "access requests"}
        icon={KeyRound}
        tone="neutral"
        onPress={() => navigation.navigate("AccessRequests")}
      />
    </View>
  );
}

function Chip({ count, unit, icon: Glyph, tone, onPress }: ChipProps) {
  const { text, background } = useTheme().tones[tone];
  if (count === 0) return null;
  return (
    <Touchable role="button" onPress={onPress}>
      <View style={[styles.chip, { backgroundColor: background }]}>
        <Glyph size={16} color={text} aria-hidden />
        <Text
          variant="secondary"
          weight="semibold"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={{ color: text }}
        >
          {`${formatBadgeCount(count)} ${unit}`}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginVertical: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
});
