import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import AtSign from "lucide-react-native/icons/at-sign";
import KeyRound from "lucide-react-native/icons/key-round";
import Stamp from "lucide-react-native/icons/stamp";
import Sun from "lucide-react-native/icons/sun";
import { useMemo } from "react";
import { useWindowDimensions, View } from "react-native";

import { useClient } from "../../client/hooks/useClient";
import { createStyles } from "../../theme/createStyles";
import { formatBadgeCount } from "../../ui/CountBadge";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useNow } from "../../ui/useNow";
import { groupTasks, type GroupName } from "../myTasks/taskGroups";
import { useMyTasks } from "../myTasks/useMyTasks";
import { useUnreadMentionCount } from "../notifications/useUnreadNotificationCount";
import { usePendingRequests } from "../sharing/useAccessRequests";

/** Below this width, in unscaled points, "Approvals" does not fit a quarter of the row. */
const MIN_WIDTH_FOR_ONE_ROW = 360;

/** Today, Approvals, Mentions and Requests, with live counts. */
export function QuickActions() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useClient();
  const now = useNow();
  const { tasks } = useMyTasks();
  const groups = useMemo(() => tasks && groupTasks(tasks, userId, now), [now, tasks, userId]);
  const mentionCount = useUnreadMentionCount();
  const requestCount = usePendingRequests().data?.length;
  const hasOnlyOverdue = groups?.today.length === 0 && groups.overdue.length > 0;
  const dueGroupName = hasOnlyOverdue ? "overdue" : "today";

  function openGroup(groupName: GroupName) {
    const params = { groupName, requestedAt: Date.now() };
    navigation.navigate("Home", { screen: "MyTasks", params });
  }

  return (
    <View style={styles.row}>
      <QuickAction
        icon={Sun}
        label="Today"
        count={groups?.[dueGroupName].length}
        unit={hasOnlyOverdue ? "overdue" : "due"}
        onPress={() => openGroup(dueGroupName)}
      />
      <QuickAction
        icon={Stamp}
        label="Approvals"
        count={groups?.approvals.length}
        unit="waiting"
        onPress={() => openGroup("approvals")}
      />
      <QuickAction
        icon={AtSign}
        label="Mentions"
        count={mentionCount}
        unit="new"
        onPress={() =>
          navigation.navigate("Home", { screen: "Notifications", params: { filter: "mentions" } })
        }
      />
      <QuickAction
        icon={KeyRound}
        label="Requests"
        count={requestCount}
        unit="new"
        onPress={() => navigation.navigate("AccessRequests")}
      />
    </View>
  );
}

interface QuickActionProps {
  icon: LucideIcon;
  label: string;
  /** Undefined until it has loaded. */
  count: number | undefined;
  unit: string;
  onPress: () => void;
}

function QuickAction({ icon, label, count, unit, onPress }: QuickActionProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_WIDTH_FOR_ONE_ROW;
  const countText = count ? `${formatBadgeCount(count)} ${unit}` : "None";

  return (
    <Touchable
      role="button"
      aria-label={count === undefined ? label : `${label}: ${countText}`}
      onPress={onPress}
      style={[styles.tile, isSingleRow ? styles.quarterTile : styles.halfTile]}
    >
      <Icon icon={icon} size={18} color="text" />
      <View style={styles.texts}>
        <Text variant="secondary" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
          {count === undefined ? "–" : countText}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  tile: { flexGrow: 1, paddingLeft: 10, borderRadius: radius.card, backgroundColor: colors.fill },
  quarterTile: { flexBasis: 0, gap: 2, paddingVertical: 10 },
  halfTile: {
    flexBasis: "40%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: spacing.sm,
    paddingVertical: 6,
  },
  texts: { flexShrink: 1 },
}));
