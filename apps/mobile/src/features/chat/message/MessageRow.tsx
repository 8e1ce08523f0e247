import Pin from "lucide-react-native/icons/pin";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import type { Message } from "../../../api/types";
import { useUser } from "../../../client/hooks/useUser";
import { formatDateTime, formatTime } from "../../../lib/dateFormat";
import { isolateName } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { findCardKind } from "../../items/itemPresentations";
import { useChatSlots } from "../chatSlots";
import { DELETED_MESSAGE_TEXT, UNKNOWN_MESSAGE_TEXT } from "../messagePreview";
import { useConversation } from "./ConversationContext";
import { MessageFrame } from "./MessageFrame";
import { MessageText } from "./MessageText";
import { Quote } from "./Quote";
import { Reactions } from "./Reactions";

function SystemRow({ message }: { message: Message }) {
  const author = useUser(message.authorId);
  return (
    <Text variant="secondary" color="muted" align="center" style={styles.system}>
      <Text weight="semibold">{isolateName(author?.displayName ?? "Someone")}</Text>
      {` ${message.body}`}
    </Text>
  );
}

export function PinnedLabel() {
  return (
    <View style={styles.pinned}>
      <Icon icon={Pin} size={12} color="warning" />
      <Text variant="caption" weight="medium" color="warning">
        Pinned
      </Text>
    </View>
  );
}

interface MessageRowProps {
  message: Message;
  hasHeader: boolean;
  isHighlighted: boolean;
}

export const MessageRow = memo(function MessageRow({ message, ...props }: MessageRowProps) {
  const { cardMessageId, showActions } = useConversation();
  const { cards, MessageFooter } = useChatSlots();
  const { sessionId, authorId, kind, replyTo } = message;
  // A discussion has no day dividers.
  const time = cardMessageId ? formatDateTime(message.createdAt) : formatTime(message.createdAt);
  const frameProps = { ...props, authorId, time };
  const cardKind = findCardKind(kind);
  const isUnknownKind = kind !== "text" && kind !== "system" && !cardKind;

  if (message.deleted || isUnknownKind) {
    return (
      <MessageFrame {...frameProps}>
        <Text color="muted" style={styles.placeholder}>
          {message.deleted ? DELETED_MESSAGE_TEXT : UNKNOWN_MESSAGE_TEXT}
        </Text>
      </MessageFrame>
    );
  }
  if (kind === "system") return <SystemRow message={message} />;

  const onLongPress = () => showActions(message);
  const Card = cardKind && cards[cardKind];
  return (
    <MessageFrame {...frameProps} onShowActions={onLongPress}>
      {kind === "task_card" && (
        <Text variant="secondary" color="muted">
          {replyTo ? "turned a message into a task" : "created a task"}
        </Text>
      )}
      {replyTo && replyTo.id !== cardMessageId && (
        <Quote quote={replyTo} onLongPress={onLongPress} />
      )}
      {Card ? (
        <View style={styles.card}>
          <Card
            sessionId={sessionId}
            itemId={message.refId}
            isInDiscussion={Boolean(cardMessageId)}
            onLongPress={onLongPress}
          />
        </View>
      ) : (
        <MessageText
          body={message.body}
          mentions={message.mentions}
          mentionsEveryone={message.mentionsEveryone}
          isEdited={message.editedAt !== null}
          onLongPress={onLongPress}
        />
      )}
      {message.pinnedAt && <PinnedLabel />}
      {kind === "text" && <MessageFooter message={message} />}
      <Reactions message={message} />
    </MessageFrame>
  );
});

const styles = StyleSheet.create({
  system: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xxl },
  placeholder: { fontStyle: "italic" },
  card: { paddingTop: spacing.xs, paddingBottom: 2 },
  pinned: { flexDirection: "row", alignItems: "center", gap: spacing.xs, paddingTop: 2 },
});
