import { StackActions, useNavigation, type NavigationState } from "@react-navigation/native";
import { useCallback } from "react";

/** Returns to the session's screen if it is the nearest one, and opens another otherwise. */
function createOpenAction(state: NavigationState, sessionId: string, messageId: string) {
  const params = { sessionId, view: "chat", messageId };
  const nearest = state.routes.findLast((route) => route.name === "Session");
  const isOpen = (nearest?.params as { sessionId?: string } | undefined)?.sessionId === sessionId;
  return isOpen ? StackActions.popTo("Session", params) : StackActions.push("Session", params);
}

/** Returns a function that shows a message in its session's chat. */
export function useOpenMessage(sessionId: string): (messageId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (messageId) => navigation.dispatch((state) => createOpenAction(state, sessionId, messageId)),
    [navigation, sessionId],
  );
}
