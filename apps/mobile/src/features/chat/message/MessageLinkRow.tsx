import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Message } from "../../../api/types";
import { formatDateTime } from "../../../lib/dateFormat";
import { useTheme } from "../../../theme/ThemeProvider";
import { spacing } from "../../../theme/tokens";
import { Dot } from "../../../ui/Dot";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { UserAvatar } from "../../people/UserAvatar";
import { summarizeMessage } from "../messagePreview";
import { MessageHeader } from "./MessageHeader";
import { MessageText } from "./MessageText";

interface MessageLinkRowProps {
  message: Message;
  isUnread?: boolean;
  onPress: () => void;
  /** A control beside the row. */
  action?: ReactNode;
}

/** A message outside the chat, which opens it there. */
export function MessageLinkRow({ message, isUnread, onPress, action }: MessageLinkRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Touchable role="button" feedback="highlight" onPress={onPress} style={styles.row}>
        <UserAvatar userId={message.authorId} />
        <View style={styles.content}>
          <MessageHeader authorId={message.authorId} time={formatDateTime(message.createdAt)} />
          {message.kind === "text" ? (
            <MessageText
              body={message.body}
              mentions={message.mentions}
              mentionsEveryone={message.mentionsEveryone}
              previewLineCount={4}
            />
          ) : (
            <Text numberOfLines={2}>{summarizeMessage(message, () => undefined)}</Text>
          )}
        </View>
        {isUnread && (
          <View accessible role="img" aria-label="Unread" style={styles.unread}>
            <Dot color={colors.accent} />
          </View>
        )}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center" },
  row: {
    flex: 1,
    flexDirection: "row",
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  content: { flex: 1 },
  unread: { paddingTop: 6 },
  action: { paddingRight: spacing.xs },
});
