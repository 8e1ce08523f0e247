import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Returns a function that shows a message in its session's chat. */
export function useOpenMessage(sessionId: string): (messageId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (messageId) =>
      navigation.navigate("Session", { sessionId, view: "chat", messageId }, { pop: true }),
    [navigation, sessionId],
  );
}
