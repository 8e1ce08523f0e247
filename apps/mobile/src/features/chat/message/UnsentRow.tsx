import Clock from "lucide-react-native/icons/clock";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useClient } from "../../../client/hooks/useClient";
import { useCachedItem } from "../../../client/hooks/useContent";
import { usePermissions } from "../../../client/hooks/useSession";
import type { OutboxEntry } from "../../../client/outbox";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { FieldError } from "../../../ui/FieldError";
import { Icon } from "../../../ui/Icon";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { Text } from "../../../ui/Text";
import { useConversation } from "./ConversationContext";
import { MessageFrame } from "./MessageFrame";
import { MessageText } from "./MessageText";
import { Quote } from "./Quote";
import { copyText } from "./showMessageActions";

function FailureActions({ entry: { message } }: { entry: OutboxEntry }) {
  const client = useClient();
  const { drafts, outbox } = client;
  const conversation = useConversation();
  const { canComment } = usePermissions(message.sessionId);

  function moveToComposer() {
    const draft = drafts.getDraft(conversation);
    drafts.updateDraft(conversation, {
      body: [message.body, draft.body].filter(Boolean).join("\n"),
      replyToId: conversation.cardMessageId ? null : (message.replyToId ?? draft.replyToId),
    });
    drafts.flushWrites();
    outbox.removeMessage(message.id);
  }

  async function discardMessage() {
    const isConfirmed = await confirmAction({
      title: "Discard this message?",
      message: "It was never sent, and its text will be lost.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) outbox.removeMessage(message.id);
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="plain"
        size="small"
        label="Retry"
        onPress={() => outbox.enqueueMessage(message)}
      />
      {canComment ? (
        <Button variant="plain" size="small" label="Edit" onPress={moveToComposer} />
      ) : (
        <Button
          variant="plain"
          size="small"
          label="Copy"
          onPress={() => void copyText(client, message.body)}
        />
      )}
      <Button
        variant="plainDanger"
        size="small"
        label="Discard"
        onPress={() => void discardMessage()}
      />
    </View>
  );
}

interface UnsentRowProps {
  entry: OutboxEntry;
  hasHeader: boolean;
}

/** A message in the outbox: pending, or rejected by the server. */
export const UnsentRow = memo(function UnsentRow({ entry, hasHeader }: UnsentRowProps) {
  const { userId } = useClient();
  const { cardMessageId } = useConversation();
  const { sessionId, body, mentions = [], replyToId } = entry.message;
  const quote = useCachedItem(sessionId, "message", cardMessageId ? null : replyToId);
  return (
    <MessageFrame authorId={userId} hasHeader={hasHeader}>
      {quote && <Quote quote={quote} />}
      <MessageText body={body} mentions={mentions} />
      {!entry.hasFailed ? (
        <View style={styles.status}>
          <Icon icon={Clock} size={12} color="muted" />
          <Text variant="caption" color="muted">
            Sending…
          </Text>
        </View>
      ) : (
        <>
          <FieldError message={`Not sent. ${entry.errorMessage}`} style={styles.error} />
          <FailureActions entry={entry} />
        </>
      )}
    </MessageFrame>
  );
});

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  error: { paddingTop: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", marginLeft: -spacing.md },
});
