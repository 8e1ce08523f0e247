import { useNavigation } from "@react-navigation/native";
import CheckCheck from "lucide-react-native/icons/check-check";
import Clock from "lucide-react-native/icons/clock";
import { memo } from "react";
import { View } from "react-native";

import type { Session } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useSession } from "../../client/hooks/useSession";
import { markSessionRead } from "../../client/mutations/readState";
import { formatListTimestamp } from "../../lib/dateFormat";
import { toPlainText } from "../../lib/plainText";
import { createStyles } from "../../theme/createStyles";
import { CountBadge } from "../../ui/CountBadge";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useMessagePreview } from "../chat/useMessagePreview";
import { SessionAvatar } from "../people/SessionAvatar";
import { useMentionNames } from "../people/useMentionNames";
import { SessionTags } from "../sessions/SessionTags";
import { useSessionMenu } from "../sessions/useSessionMenu";
import { UnsentTag } from "./unsent/UnsentTag";
import { useUnsentSummary } from "./unsent/useUnsentSummary";

const MAX_LABEL_COUNT = 2;

function Preview({ session, draft }: { session: Session; draft: string }) {
  const styles = useStyles();
  const getName = useMentionNames(draft);
  const preview = useMessagePreview(session.lastMessage, session.directUserId);
  const isUnread = session.unreadCount > 0;
  return (
    <Text color={isUnread ? "secondary" : "muted"} numberOfLines={1} style={styles.preview}>
      {draft !== "" ? (
        <>
          <Text color="danger" weight="medium">
            Draft:{" "}
          </Text>
          {toPlainText(draft, getName)}
        </>
      ) : (
        preview || session.description || "No messages yet"
      )}
    </Text>
  );
}

function TaskProgress({ session: { taskCount, completedTaskCount } }: { session: Session }) {
  const styles = useStyles();
  if (taskCount === 0) return null;
  return (
    <View style={styles.progress}>
      <ProgressBar
        progress={completedTaskCount / taskCount}
        label={`${completedTaskCount} of ${taskCount} tasks completed`}
        style={styles.progressBar}
      />
      <Text variant="caption" color="muted" aria-hidden>
        {completedTaskCount}/{taskCount}
      </Text>
    </View>
  );
}

/** Subscribes to its own session, so that a new message renders no other row. */
export const SessionRow = memo(function SessionRow({
  sessionId,
  now,
}: {
  sessionId: string;
  now: Date;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const client = useClient();
  const session = useSession(sessionId);
  const showMenu = useSessionMenu(sessionId);
  const unsent = useUnsentSummary(sessionId);
  if (!session) return null;

  const isUnread = session.unreadCount > 0;
  const markReadAction = isUnread && {
    label: "Mark as read",
    icon: CheckCheck,
    onPress: () => markSessionRead(client, sessionId),
  };
  const hasUnsentWork = unsent.failedCount + unsent.pendingCount > 0 || unsent.draftBody !== "";
  const unsentWorkAction = hasUnsentWork && {
    label: "Unsent work",
    icon: Clock,
    onPress: () => navigation.navigate("UnsentWork"),
  };

  return (
    <Touchable
      role="button"
      feedback="highlight"
      onPress={() => navigation.navigate("Session", { sessionId })}
      onLongPress={() => showMenu([markReadAction, unsentWorkAction])}
      style={styles.row}
    >
      <SessionAvatar session={session} size={44} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="row"
            weight={isUnread ? "bold" : "medium"}
            numberOfLines={1}
            style={styles.name}
          >
            {session.name}
          </Text>
          <Text variant="caption" color="muted">
            {formatListTimestamp(session.updatedAt, now)}
          </Text>
        </View>
        <View style={styles.line}>
          <Preview session={session} draft={unsent.draftBody} />
          <UnsentTag summary={unsent} />
          <CountBadge count={session.unreadCount} />
        </View>
        {!session.directUserId && (
          <View style={[styles.line, styles.lastLine]}>
            <SessionTags session={session} maxLabelCount={MAX_LABEL_COUNT} />
            <TaskProgress session={session} />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  lastLine: { alignItems: "flex-start", marginTop: spacing.xs },
  name: { flex: 1 },
  preview: { flex: 1, fontSize: 14 },
  progress: { flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: 2 },
  progressBar: { width: 32 },
}));
