import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { useSessionValue } from "../../../client/hooks/useSession";
import { getDefaultTarget, type ChatTarget } from "./chatTarget";

/** Fewer new messages than this usually fit on the screen, so the list stays at its end. */
const BACKLOG_SIZE = 5;

type Navigation = NativeStackNavigationProp<{ Session: { messageId?: string } }>;

interface TargetOptions {
  sessionId: string;
  /** The message that a link names. */
  requestedId: string | undefined;
  isVisible: boolean;
  isAtLatest: () => boolean;
}

/** Where the history opens. `key` changes with every jump, even a repeated one. */
export function useChatTarget({ sessionId, requestedId, isVisible, isAtLatest }: TargetOptions) {
  const navigation = useNavigation<Navigation>();
  const { sessions } = useClient();
  const [{ target, key }, setState] = useState<{ target: ChatTarget; key: number }>(() => ({
    target: requestedId
      ? { type: "message", messageId: requestedId }
      : getDefaultTarget(sessions.getSession(sessionId)),
    key: 0,
  }));
  const jumpToTarget = useCallback(
    (next: ChatTarget) => setState((state) => ({ target: next, key: state.key + 1 })),
    [],
  );

  const [previousId, setPreviousId] = useState(requestedId);
  if (requestedId !== previousId) {
    setPreviousId(requestedId);
    if (requestedId) jumpToTarget({ type: "message", messageId: requestedId });
  }
  // Clearing the parameter makes a repeated link to the same message change it again.
  useEffect(() => {
    if (requestedId) navigation.setParams({ messageId: undefined });
  }, [navigation, requestedId]);

  // A backlog appears after a cold start or a reconnection, or builds up while the chat is hidden.
  const unreadCount = useSessionValue(sessionId, (session) => session?.unreadCount ?? 0);
  const readVersion = useSessionValue(sessionId, (session) => session?.readVersion);
  const previousRef = useRef({ unreadCount, readVersion, key, wasHidden: false });
  const openBacklog = useEffectEvent(() => {
    const previous = previousRef.current;
    previousRef.current = isVisible
      ? { unreadCount, readVersion, key, wasHidden: false }
      : { ...previous, key, wasHidden: true };
    const hasBacklog =
      unreadCount - previous.unreadCount >= BACKLOG_SIZE && readVersion === previous.readVersion;
    const isShowingLink =
      target.type === "message" && !(previous.wasHidden && key === previous.key);
    if (isVisible && hasBacklog && !isShowingLink && isAtLatest()) {
      jumpToTarget(getDefaultTarget(sessions.getSession(sessionId)));
    }
  });
  useEffect(() => openBacklog(), [isVisible, readVersion, unreadCount]);

  return { target, key, jumpToTarget };
}
