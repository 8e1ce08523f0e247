import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePermissions, useSessionValue } from "../../client/hooks/useSession";
import { isEmptyDirectSession } from "../../client/directSessions";
import type { SessionViewProps } from "../items/sessionViews";
import { Composer } from "./composer/Composer";
import { ChatHistory } from "./history/ChatHistory";
import type { MessageListHandle } from "./history/MessageList";
import { ConversationProvider } from "./message/ConversationContext";
import { ReadOnlyNotice } from "./ReadOnlyNotice";
import { TypingIndicator } from "./TypingIndicator";

type Navigation = NativeStackNavigationProp<{ Session: { messageId?: string } }>;

/** The message to open the history around. `key` changes with every jump, even a repeated one. */
function useTarget(requestedId: string | undefined) {
  const navigation = useNavigation<Navigation>();
  const [target, setTarget] = useState({ messageId: requestedId, key: 0 });
  const jumpToMessage = useCallback(
    (messageId?: string) => setTarget(({ key }) => ({ messageId, key: key + 1 })),
    [],
  );
  const clearTarget = useCallback(() => jumpToMessage(undefined), [jumpToMessage]);

  const [previousId, setPreviousId] = useState(requestedId);
  if (requestedId !== previousId) {
    setPreviousId(requestedId);
    if (requestedId) jumpToMessage(requestedId);
  }
  // Clearing the parameter makes a repeated link to the same message change it again.
  useEffect(() => {
    if (requestedId) navigation.setParams({ messageId: undefined });
  }, [navigation, requestedId]);

  return { target, clearTarget };
}

/** The session's conversation. `messageId` opens the history around that message. */
export function ChatView({ sessionId, isActive, messageId }: SessionViewProps) {
  const sessionName = useSessionValue(sessionId, (session) => session?.name ?? "");
  const isEmptyDirect = useSessionValue(sessionId, isEmptyDirectSession);
  const { canComment } = usePermissions(sessionId);
  const { target, clearTarget } = useTarget(messageId);
  const listRef = useRef<MessageListHandle>(null);

  function showLatest() {
    if (listRef.current) listRef.current.showLatest();
    else clearTarget();
  }

  return (
    <View style={styles.chat}>
      <ConversationProvider sessionId={sessionId}>
        <ChatHistory
          key={target.key}
          listRef={listRef}
          sessionId={sessionId}
          targetId={target.messageId}
          isActive={isActive}
          onClearTarget={clearTarget}
        />
      </ConversationProvider>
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
