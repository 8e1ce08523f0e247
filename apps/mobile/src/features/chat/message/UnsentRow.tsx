import Clock from "lucide-react-native/icons/clock";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import { useCachedItem } from "../../../client/hooks/useContent";
import { usePermissions } from "../../../client/hooks/useSession";
import type { OutboxEntry } from "../../../client/outbox";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { FieldError } from "../../../ui/FieldError";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { UnsentTapGuard } from "../unsent/UnsentTapGuard";
import { useConversation } from "./ConversationContext";
import { MessageFrame } from "./MessageFrame";
import { MessageText } from "./MessageText";
import { Quote } from "./Quote";
import { useUnsentMessageActions } from "./useUnsentMessageActions";

type Actions = ReturnType<typeof useUnsentMessageActions>;

/** Online, a message is pending too briefly for a button; a long press offers the same. */
function PendingStatus({ actions }: { actions: Actions }) {
  const isOffline = useIsOffline();
  return (
    <View style={styles.status}>
      <Icon icon={Clock} size={12} color="muted" />
      <Text variant="caption" color="muted">
        Sending…
      </Text>
      {isOffline && (
        <Button
          variant="plain"
          size="small"
          label="Cancel"
          accessibilityLabel="Cancel sending"
          onPress={actions.moveToComposer}
          style={styles.cancel}
        />
      )}
    </View>
  );
}

function FailureActions({ sessionId, actions }: { sessionId: string; actions: Actions }) {
  const { canComment } = usePermissions(sessionId);
  return (
    <View style={styles.actions}>
      {canComment ? (
        <>
          <Button variant="plain" size="small" label="Retry" onPress={actions.retryMessage} />
          <Button variant="plain" size="small" label="Edit" onPress={actions.moveToComposer} />
        </>
      ) : (
        <Button variant="plain" size="small" label="Copy" onPress={actions.copyMessage} />
      )}
      <Button variant="plainDanger" size="small" label="Discard" onPress={actions.discardMessage} />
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
  const { sessionId, body, mentions = [], mentionsEveryone, replyToId } = entry.message;
  const quote = useCachedItem(sessionId, "message", cardMessageId ? null : replyToId);
  const actions = useUnsentMessageActions(entry);
  return (
    <MessageFrame authorId={userId} hasHeader={hasHeader} onShowActions={actions.showActions}>
      {quote && <Quote quote={quote} />}
      <MessageText
        body={body}
        mentions={mentions}
        mentionsEveryone={mentionsEveryone}
        onLongPress={actions.showActions}
      />
      <UnsentTapGuard>
        {!entry.hasFailed ? (
          <PendingStatus actions={actions} />
        ) : (
          <>
            <FieldError message={`Not sent. ${entry.errorMessage}`} style={styles.error} />
            <FailureActions sessionId={sessionId} actions={actions} />
          </>
        )}
      </UnsentTapGuard>
    </MessageFrame>
  );
});

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  // The touch target keeps its height without moving the rows when the connection changes.
  cancel: { marginVertical: -spacing.md },
  error: { paddingTop: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", marginLeft: -spacing.md },
});
