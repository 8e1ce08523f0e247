import { StackActions, type NavigationState } from "@react-navigation/native";

/** Returns to the session's chat if it is the nearest session screen, and opens another otherwise. */
export function createOpenChatAction(
  state: NavigationState,
  target: { sessionId: string; messageId?: string },
) {
  const params = { ...target, view: "chat" };
  const nearest = state.routes.findLast((route) => route.name === "Session");
  const nearestId = (nearest?.params as { sessionId?: string } | undefined)?.sessionId;
  return nearestId === target.sessionId
    ? StackActions.popTo("Session", params)
    : StackActions.push("Session", params);
}
