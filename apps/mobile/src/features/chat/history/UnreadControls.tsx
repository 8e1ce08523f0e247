import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

import { useClient } from "../../../client/hooks/useClient";
import { useSession } from "../../../client/hooks/useSession";
import { markSessionRead } from "../../../client/mutations/readState";
import { createStyles } from "../../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../../theme/tokens";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { getDefaultTarget, type ChatTarget } from "./chatTarget";
import { useReadProgress, type ReadProgressOptions } from "./useReadProgress";
import { formatUnreadCount } from "./useUnreadDivider";

/** Longer than the viewability delay, so that the banner does not flash during a fast scroll. */
const BANNER_DELAY_MS = 400;

interface ControlProps extends ReadProgressOptions {
  target: ChatTarget;
  canJumpToLatest: boolean;
  countUnreadAfter: (sequence: number) => number | undefined;
  onShowLatest: () => void;
  onJump: (target: ChatTarget) => void;
}

function PillLabel({ text }: { text: string }) {
  return (
    <Text
      variant="secondary"
      weight="semibold"
      color="onPrimary"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

function JumpButton({ countLabel, onPress }: { countLabel?: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={countLabel ? `Jump to latest, ${countLabel} more` : "Jump to latest"}
      onPress={onPress}
      style={[styles.button, styles.jump, countLabel ? styles.pill : styles.plainPill]}
    >
      <Icon icon={ArrowDown} size={18} color={countLabel ? "onPrimary" : "text"} />
      {countLabel && <PillLabel text={`${countLabel} more`} />}
    </Touchable>
  );
}

function UnreadBanner(props: { countLabel: string; onShow: () => void; onMarkRead: () => void }) {
  const styles = useStyles();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), BANNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isShown) return null;
  return (
    <View style={[styles.pill, styles.banner]}>
      <Touchable
        role="button"
        aria-label={`Jump to first unread, ${props.countLabel} unread`}
        onPress={props.onShow}
        style={styles.button}
      >
        <Icon icon={ArrowUp} size={18} color="onPrimary" />
        <PillLabel text={`${props.countLabel} unread`} />
      </Touchable>
      <View style={styles.separator} />
      <Touchable role="button" onPress={props.onMarkRead} style={styles.button}>
        <PillLabel text="Mark as read" />
      </Touchable>
    </View>
  );
}

function SessionControls(props: ControlProps) {
  const { session, history, target, canJumpToLatest, countUnreadAfter, onJump } = props;
  const { id, readSequence, unreadCount } = session;
  const client = useClient();
  const isUnreadAbove = useReadProgress(props);
  const countLabel =
    unreadCount > 0 ? formatUnreadCount(countUnreadAfter(readSequence), unreadCount) : undefined;
  const remainingLabel = isUnreadAbove ? undefined : countLabel;

  // The chat opened at a cached marker, and another device has read beyond the loaded messages.
  const isOutdated =
    target.type === "unread" &&
    history.hasNewer &&
    readSequence > (history.messages.at(-1)?.sequence ?? Infinity);
  const reopenHistory = useEffectEvent(() => onJump(getDefaultTarget(session)));
  useEffect(() => {
    if (isOutdated) reopenHistory();
  }, [isOutdated]);

  return (
    <>
      {isUnreadAbove && countLabel && (
        <UnreadBanner
          countLabel={countLabel}
          onShow={() => onJump(getDefaultTarget(session))}
          onMarkRead={() => markSessionRead(client, id)}
        />
      )}
      {canJumpToLatest && <JumpButton countLabel={remainingLabel} onPress={props.onShowLatest} />}
    </>
  );
}

/**
 * Moves the read marker, and leads to the unread messages above or below the screen. It is apart
 * from the list because it renders with every change of the marker.
 */
export function UnreadControls(props: Omit<ControlProps, "session"> & { sessionId: string }) {
  const session = useSession(props.sessionId);
  return session && <SessionControls {...props} session={session} />;
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => {
  const floating = {
    position: "absolute",
    borderRadius: radius.full,
    boxShadow: shadows.card,
  } as const;
  return {
    pill: { ...floating, backgroundColor: colors.primary },
    plainPill: {
      ...floating,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    button: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
    },
    jump: { right: spacing.sm, bottom: spacing.sm },
    banner: { top: spacing.sm, alignSelf: "center", flexDirection: "row", alignItems: "center" },
    separator: { width: 1, height: 20, backgroundColor: colors.onPrimary, opacity: 0.4 },
  };
});
