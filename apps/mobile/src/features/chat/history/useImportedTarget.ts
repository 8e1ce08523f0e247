import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { useItems } from "../../../client/hooks/useContent";
import { showToast } from "../../../ui/overlays/showToast";
import { getDefaultTarget, type ChatTarget } from "./chatTarget";
import { isInChat } from "./messageWindow";

/** An imported comment and its card are not in the chat, so a link to either opens their task. */
export function useImportedTarget(
  sessionId: string,
  targetId: string | undefined,
  onJump: (target: ChatTarget) => void,
): void {
  const navigation = useNavigation();
  const { sessions } = useClient();
  const messagesById = useItems(sessionId, "message");
  const message = targetId ? messagesById[targetId] : undefined;
  const isImported = message !== undefined && !isInChat(message);

  const openTask = useEffectEvent(() => {
    const taskId = message?.refId ?? message?.replyTo?.refId;
    onJump(getDefaultTarget(sessions.getSession(sessionId)));
    if (taskId) navigation.navigate("Task", { sessionId, taskId });
    else showToast({ message: "That task was moved or deleted" });
  });
  useEffect(() => {
    if (isImported) openTask();
  }, [isImported]);
}
