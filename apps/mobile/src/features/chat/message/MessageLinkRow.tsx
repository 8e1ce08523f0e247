import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Message } from "../../../api/types";
import { formatDateTime } from "../../../lib/dateFormat";
import { spacing } from "../../../theme/tokens";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { UserAvatar } from "../../people/UserAvatar";
import { summarizeMessage } from "../messagePreview";
import { MessageHeader } from "./MessageHeader";
import { MessageText } from "./MessageText";

interface MessageLinkRowProps {
  message: Message;
  onPress: () => void;
  /** A control beside the row. */
  action?: ReactNode;
}

/** A message outside the chat, which opens it there. */
export function MessageLinkRow({ message, onPress, action }: MessageLinkRowProps) {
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
  action: { paddingRight: spacing.xs },
});
