import { useEffect, type Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { hasStatus } from "../../../api/errors";
import { useClient } from "../../../client/hooks/useClient";
import { ListSkeleton } from "../../../ui/ListSkeleton";
import { LoadState } from "../../../ui/LoadState";
import { showToast } from "../../../ui/overlays/showToast";
import { useChatSlots } from "../chatSlots";
import { getDefaultTarget, type ChatTarget } from "./chatTarget";
import { EmptyChat } from "./EmptyChat";
import { MessageList, type MessageListHandle } from "./MessageList";
import { useHistory } from "./useHistory";
import { useImportedTarget } from "./useImportedTarget";
import { useOutboxEntries } from "./useOutboxEntries";

interface ChatHistoryProps {
  listRef: Ref<MessageListHandle>;
  sessionId: string;
  target: ChatTarget;
  isVisible: boolean;
  onJump: (target: ChatTarget) => void;
}

/** The message list, or its loading, error or empty state. */
export function ChatHistory({ listRef, ...listProps }: ChatHistoryProps) {
  const { sessionId, target, onJump } = listProps;
  const { sessions } = useClient();
  const { PendingUploads } = useChatSlots();
  const history = useHistory(sessionId, target);
  const entries = useOutboxEntries({ sessionId });
  const { isReady, messages, query } = history;

  const targetId = target.type === "message" ? target.messageId : undefined;
  useImportedTarget(sessionId, targetId, onJump);
  const isLatest = target.type === "latest";
  const targetError = !isLatest && !isReady && !query.isFetching ? query.error : null;
  useEffect(() => {
    if (!targetError) return;
    // The first unread message is not cached, but the latest ones may be.
    if (!targetId) return onJump({ type: "latest" });
    const isNotFound = hasStatus(targetError, 404);
    showToast({
      message: isNotFound ? "That message isn't in this session" : "That message didn't load",
    });
    onJump(getDefaultTarget(sessions.getSession(sessionId)));
  }, [onJump, sessionId, sessions, targetError, targetId]);

  const isTargetDeleted = messages.some(({ id, deleted }) => deleted && id === targetId);
  useEffect(() => {
    if (isTargetDeleted) showToast({ message: "That message was deleted" });
  }, [isTargetDeleted]);

  const hasUnsentRows = entries.length > 0 && isLatest;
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
