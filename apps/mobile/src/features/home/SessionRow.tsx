import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import { memo } from "react";
import { View } from "react-native";

import type { Session } from "../../api/types";
import { hasUnread } from "../../client/summary";
import { formatListTimestamp } from "../../lib/dateFormat";
import { toPlainText } from "../../lib/plainText";
import { getDirectionMark } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { useMessagePreview } from "../chat/useMessagePreview";
import { SessionAvatar } from "../people/SessionAvatar";
import { useMentionNames } from "../people/useMentionNames";
import { useSessionMenu } from "../sessions/useSessionMenu";
import { useOptimisticSession } from "../sessions/useSessionPreferences";
import { SessionBadge } from "./SessionBadge";
import { SessionDetails } from "./SessionDetails";
import { UnsentTag } from "./unsent/UnsentTag";
import { useUnsentSummary } from "./unsent/useUnsentSummary";

interface PreviewProps {
  session: Session;
  draft: string;
  lineCount: number;
}

function Preview({ session, draft, lineCount }: PreviewProps) {
  const styles = useStyles();
  const getName = useMentionNames(draft);
  const preview = useMessagePreview(session.lastMessage, session.directUserId);
  const draftText = draft && toPlainText(draft, getName);
  return (
    <Text color="muted" numberOfLines={lineCount} style={styles.preview}>
      {draft !== "" ? (
        <>
          {getDirectionMark(draftText)}
          <Text color="danger" weight="medium">
            Draft:{" "}
          </Text>
          {draftText}
        </>
      ) : (
        preview || session.description || "No messages yet"
      )}
    </Text>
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
  const session = useOptimisticSession(sessionId);
  const showMenu = useSessionMenu(sessionId);
  const unsent = useUnsentSummary(sessionId);
  const lineCount = useIsLargeText() ? 2 : 1;
  if (!session) return null;

  const isUnread = hasUnread(session) && session.notify !== "none";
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
      onLongPress={() => showMenu([unsentWorkAction])}
      accessibilityActions={[{ name: "longpress", label: "Session menu" }]}
      onAccessibilityAction={() => showMenu([unsentWorkAction])}
      style={styles.row}
    >
      <SessionAvatar session={session} size={44} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="row"
            weight={isUnread ? "bold" : "medium"}
            numberOfLines={lineCount}
            style={styles.name}
          >
            {session.name}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatListTimestamp(session.updatedAt, now)}
          </Text>
        </View>
        <View style={styles.line}>
          <Preview session={session} draft={unsent.draftBody} lineCount={lineCount} />
          <UnsentTag summary={unsent} />
          <SessionBadge session={session} />
        </View>
        {!session.directUserId && <SessionDetails session={session} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 9,
  },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
  preview: { flex: 1, fontSize: 14 },
}));
