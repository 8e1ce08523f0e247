import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { createOpenChatAction } from "../../lib/sessionNavigation";

/** Returns a function that shows a message in its session's chat. */
export function useOpenMessage(sessionId: string): (messageId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (messageId) =>
      navigation.dispatch((state) => createOpenChatAction(state, { sessionId, messageId })),
    [navigation, sessionId],
  );
}
