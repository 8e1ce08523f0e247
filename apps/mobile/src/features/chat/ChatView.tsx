import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { usePermissions, useSessionValue } from "../../client/hooks/useSession";
import { isEmptyDirectSession } from "../../client/directSessions";
import type { SessionViewProps } from "../items/sessionViews";
import { Composer } from "./composer/Composer";
import { BacklogJump } from "./history/BacklogJump";
import { ChatHistory } from "./history/ChatHistory";
import type { MessageListHandle } from "./history/MessageList";
import { useChatTarget } from "./history/useChatTarget";
import { ConversationProvider } from "./message/ConversationContext";
import { ReadOnlyNotice } from "./ReadOnlyNotice";
import { TypingIndicator } from "./TypingIndicator";
import { useIsForeground } from "./useIsForeground";

/** The session's conversation. It opens at `messageId`, or else at the first unread message. */
export function ChatView({ sessionId, isActive, messageId }: SessionViewProps) {
  const sessionName = useSessionValue(sessionId, (session) => session?.name ?? "");
  const isEmptyDirect = useSessionValue(sessionId, isEmptyDirectSession);
  const { canComment } = usePermissions(sessionId);
  const listRef = useRef<MessageListHandle>(null);
  const isVisible = useIsForeground() && isActive;
  const { target, key, jumpToTarget } = useChatTarget({ sessionId, requestedId: messageId });

  function showLatest() {
    if (listRef.current) listRef.current.showLatest();
    else jumpToTarget({ type: "latest" });
  }

  return (
    <View style={styles.chat}>
      <ConversationProvider sessionId={sessionId}>
        <ChatHistory
          key={key}
          listRef={listRef}
          sessionId={sessionId}
          target={target}
          isVisible={isVisible}
          onJump={jumpToTarget}
        />
      </ConversationProvider>
      <BacklogJump
        sessionId={sessionId}
        target={target}
        targetKey={key}
        isVisible={isVisible}
        isAtLatest={() => listRef.current?.isAtLatest ?? true}
        onJump={jumpToTarget}
      />
      <TypingIndicator sessionId={sessionId} isActive={isActive} />
      {canComment ? (
        <Composer
          sessionId={sessionId}
          label="Message"
          placeholder={`Message ${sessionName}`}
          autoFocus={isEmptyDirect}
          onSent={showLatest}
        />
      ) : (
        <ReadOnlyNotice sessionId={sessionId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chat: { flex: 1 } });
