import { StyleSheet, View } from "react-native";

import type { Conversation } from "../../client/drafts";
import { useClient } from "../../client/hooks/useClient";
import { usePermissions } from "../../client/hooks/useSession";
import { spacing } from "../../theme/tokens";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import type { ScrollViewport } from "../../ui/useScrollViewport";
import { useChatSlots } from "./chatSlots";
import { PageStatus } from "./history/PageStatus";
import { buildRows } from "./history/rows";
import { useOutboxEntries } from "./history/useOutboxEntries";
import { ConversationProvider } from "./message/ConversationContext";
import { ConversationRow } from "./message/ConversationRow";
import { useReplies } from "./useReplies";
import { useSeenReplies } from "./useSeenReplies";

interface DiscussionProps extends Required<Conversation> {
  viewport: ScrollViewport;
}

/** The replies to a task's card, oldest first, for use as a direct child of a scroll view. */
export function Discussion({ sessionId, cardMessageId, viewport }: DiscussionProps) {
  const { userId } = useClient();
  const { PendingUploads } = useChatSlots();
  const { canComment } = usePermissions(sessionId);
  const { messages, query } = useReplies(sessionId, cardMessageId);
  const entries = useOutboxEntries({ sessionId, cardMessageId });
  const rows = buildRows({ messages, entries, userId, cardMessageId });
  const { recordListLayout, recordRowLayout } = useSeenReplies(sessionId, messages, viewport);

  return (
    <View onLayout={recordListLayout}>
      <SectionHeader title="Discussion" />
      {query.isError && <PageStatus query={query} failureMessage="Some replies may be missing." />}
      {rows.length === 0 && query.isPending && <ListSkeleton rowCount={1} avatarSize={36} />}
      {rows.length === 0 && query.isSuccess && (
        <Text color="muted" style={styles.empty}>
          {canComment
            ? "No replies yet. What you write here also appears in the chat."
            : "No replies yet."}
        </Text>
      )}
      <ConversationProvider sessionId={sessionId} cardMessageId={cardMessageId}>
        {rows.map((row) => (
          <View key={row._id} onLayout={(event) => recordRowLayout(row._id, event)}>
            <ConversationRow row={row} />
          </View>
        ))}
      </ConversationProvider>
      <PendingUploads sessionId={sessionId} replyToId={cardMessageId} />
    </View>
  );
}

const styles = StyleSheet.create({ empty: { paddingHorizontal: spacing.gutter } });
