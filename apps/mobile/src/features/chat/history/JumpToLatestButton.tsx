import ArrowDown from "lucide-react-native/icons/arrow-down";

import { useSessionValue } from "../../../client/hooks/useSession";
import { createStyles } from "../../../theme/createStyles";
import { formatBadgeCount } from "../../../ui/CountBadge";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";

export function JumpToLatestButton(props: { sessionId: string; onPress: () => void }) {
  const styles = useStyles();
  const unreadCount = useSessionValue(props.sessionId, (session) => session?.unreadCount ?? 0);
  const unreadLabel = unreadCount > 0 ? `${formatBadgeCount(unreadCount)} new` : undefined;
  return (
    <Touchable
      role="button"
      aria-label={unreadLabel ? `Jump to latest, ${unreadLabel}` : "Jump to latest"}
      onPress={props.onPress}
      style={styles.button}
    >
      {unreadLabel && (
        <Text variant="secondary" weight="semibold" color="accent">
          {unreadLabel}
        </Text>
      )}
      <Icon icon={ArrowDown} size={18} color={unreadLabel ? "accent" : "text"} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  button: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
