import { useEffect, type Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { hasStatus } from "../../../api/errors";
import { ListSkeleton } from "../../../ui/ListSkeleton";
import { LoadState } from "../../../ui/LoadState";
import { showToast } from "../../../ui/overlays/showToast";
import { useChatSlots } from "../chatSlots";
import { EmptyChat } from "./EmptyChat";
import { MessageList, type MessageListHandle } from "./MessageList";
import { useHistory } from "./useHistory";
import { useOutboxEntries } from "./useOutboxEntries";

interface ChatHistoryProps {
  listRef: Ref<MessageListHandle>;
  sessionId: string;
  targetId: string | undefined;
  isActive: boolean;
  onClearTarget: () => void;
}

/** The message list, or its loading, error or empty state. */
export function ChatHistory({ listRef, ...listProps }: ChatHistoryProps) {
  const { sessionId, targetId, onClearTarget } = listProps;
  const { PendingUploads } = useChatSlots();
  const history = useHistory(sessionId, targetId);
  const entries = useOutboxEntries({ sessionId });
  const { isReady, messages, query } = history;

  const targetError = targetId && !isReady && !query.isFetching ? query.error : null;
  useEffect(() => {
    if (!targetError) return;
    const isNotFound = hasStatus(targetError, 404);
    showToast({
      message: isNotFound ? "That message isn't in this session" : "That message didn't load",
    });
    onClearTarget();
  }, [onClearTarget, targetError]);

  const isTargetDeleted = messages.some(({ id, deleted }) => deleted && id === targetId);
  useEffect(() => {
    if (isTargetDeleted) showToast({ message: "That message was deleted" });
  }, [isTargetDeleted]);

  const hasUnsentRows = entries.length > 0 && targetId === undefined;
  if ((isReady && messages.length > 0) || hasUnsentRows) {
    return <MessageList {...listProps} ref={listRef} history={history} entries={entries} />;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {isReady ? (
        <EmptyChat sessionId={sessionId} />
      ) : (
        <LoadState query={query} skeleton={<ListSkeleton avatarSize={36} />} />
      )}
      <PendingUploads sessionId={sessionId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
