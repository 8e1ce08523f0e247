import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useClient } from "../../client/hooks/useClient";
import { spacing } from "../../theme/tokens";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { Text } from "../../ui/Text";
import type { ScrollViewport } from "../../ui/useScrollViewport";
import { useChatSlots } from "./chatSlots";
import { insertLines, type DiscussionLine } from "./discussionRows";
import { PageStatus } from "./history/PageStatus";
import { buildRows } from "./history/rows";
import { useOutboxEntries } from "./history/useOutboxEntries";
import { ConversationProvider } from "./message/ConversationContext";
import { ConversationRow } from "./message/ConversationRow";
import { useDiscussion, type DiscussedTask } from "./useDiscussion";
import { useSeenReplies } from "./useSeenReplies";

interface DiscussionProps {
  task: DiscussedTask;
  /** Oldest first. */
  lines: DiscussionLine[];
  viewport: ScrollViewport;
  /** Rendered above the first row. */
  children: ReactNode;
}

/** A task's comments and `lines`, oldest first, for use as a direct child of a scroll view. */
export function Discussion({ task, lines, viewport, children }: DiscussionProps) {
  const { sessionId, messageId: cardMessageId } = task;
  const { userId } = useClient();
  const { PendingUploads } = useChatSlots();
  const { messages, query } = useDiscussion(task);
  const entries = useOutboxEntries({ sessionId, cardMessageId });
  const rows = insertLines(buildRows({ messages, entries, userId, cardMessageId }), lines);
  const { recordListLayout, recordRowLayout } = useSeenReplies(sessionId, messages, viewport);

  return (
    <View onLayout={recordListLayout}>
      {children}
      {query.isError && <PageStatus query={query} failureMessage="Some comments may be missing." />}
      {rows.length === 0 && query.isPending && <ListSkeleton rowCount={1} avatarSize={36} />}
      {rows.length === 0 && query.isSuccess && (
        <Text color="muted" style={styles.empty}>
          No comments yet.
        </Text>
      )}
      <ConversationProvider sessionId={sessionId} cardMessageId={cardMessageId}>
        {rows.map((row) =>
          "element" in row ? (
            <Fragment key={row.id}>{row.element}</Fragment>
          ) : (
            <View key={row._id} onLayout={(event) => recordRowLayout(row._id, event)}>
              <ConversationRow row={row} />
            </View>
          ),
        )}
      </ConversationProvider>
      <PendingUploads sessionId={sessionId} replyToId={cardMessageId} />
    </View>
  );
}

const styles = StyleSheet.create({ empty: { paddingHorizontal: spacing.gutter } });
