import { useEffect, useEffectEvent, useRef } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { useSessionValue } from "../../../client/hooks/useSession";
import { BACKLOG_SIZE, getDefaultTarget, type ChatTarget } from "./chatTarget";

interface BacklogJumpProps {
  sessionId: string;
  target: ChatTarget;
  /** Changes with every jump. */
  targetKey: number;
  isVisible: boolean;
  isAtLatest: () => boolean;
  onJump: (target: ChatTarget) => void;
}

/**
 * Jumps to the first unread message of a backlog, which appears after a cold start or a
 * reconnection, or builds up while the chat is hidden. It is apart from the chat because it renders
 * with every change of the unread count.
 */
export function BacklogJump(props: BacklogJumpProps) {
  const { sessionId, target, targetKey, isVisible, isAtLatest, onJump } = props;
  const { sessions } = useClient();
  const unreadCount = useSessionValue(sessionId, (session) => session?.unreadCount ?? 0);
  const readVersion = useSessionValue(sessionId, (session) => session?.readVersion);
  const previousRef = useRef({ unreadCount, readVersion, targetKey, wasHidden: false });
  const openBacklog = useEffectEvent(() => {
    const previous = previousRef.current;
    previousRef.current = isVisible
      ? { unreadCount, readVersion, targetKey, wasHidden: false }
      : { ...previous, targetKey, wasHidden: true };
    const hasBacklog =
      unreadCount - previous.unreadCount >= BACKLOG_SIZE && readVersion === previous.readVersion;
    const isShowingLink =
      target.type === "message" && !(previous.wasHidden && targetKey === previous.targetKey);
    if (isVisible && hasBacklog && !isShowingLink && isAtLatest()) {
      onJump(getDefaultTarget(sessions.getSession(sessionId)));
    }
  });
  useEffect(() => openBacklog(), [isVisible, readVersion, unreadCount]);

  return null;
}
