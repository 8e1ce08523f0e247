import { useEffect, useState } from "react";
import { useThrottledCallback } from "use-debounce";

import type { Message, Schemas } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";

const EMIT_INTERVAL_MS = 3_000;
const TYPING_TIMEOUT_MS = 5_000;

/** Returns a function to call on every keystroke. */
export function useEmitTyping(sessionId: string): () => void {
  const { socket } = useClient();
  return useThrottledCallback(
    () => {
      if (socket.connected) socket.emit("typing", { sessionId });
    },
    EMIT_INTERVAL_MS,
    { trailing: false },
  );
}

function useSessionRoom(sessionId: string, isEnabled: boolean) {
  const { socket } = useClient();
  useEffect(() => {
    if (!isEnabled) return;
    function joinRoom() {
      if (socket.connected) socket.emit("session:join", { sessionId });
    }
    // The server closes the room when anyone loses access, then sends session:update.
    function handleSessionUpdate(event: { sessionId: string }) {
      if (event.sessionId === sessionId) joinRoom();
    }
    joinRoom();
    socket.on("connect", joinRoom).on("session:update", handleSessionUpdate);
    return () => {
      socket.off("connect", joinRoom).off("session:update", handleSessionUpdate);
      if (socket.connected) socket.emit("session:leave", { sessionId });
    };
  }, [isEnabled, sessionId, socket]);
}

/** The other people who are typing in the session, in the order they started. */
export function useTypingUserIds(sessionId: string, isEnabled: boolean): string[] {
  const { socket, userId: currentUserId } = useClient();
  const [userIds, setUserIds] = useState<string[]>([]);
  useSessionRoom(sessionId, isEnabled);

  useEffect(() => {
    const timers = new Map<string, ReturnType<typeof setTimeout>>();
    function removeUser(userId: string) {
      clearTimeout(timers.get(userId));
      if (timers.delete(userId)) setUserIds([...timers.keys()]);
    }
    function handleTyping({ sessionId: eventSessionId, userId }: Schemas["Typing"]) {
      if (eventSessionId !== sessionId || userId === currentUserId) return;
      clearTimeout(timers.get(userId));
      timers.set(
        userId,
        setTimeout(() => removeUser(userId), TYPING_TIMEOUT_MS),
      );
      setUserIds([...timers.keys()]);
    }
    function handleMessage(message: Message) {
      if (message.sessionId === sessionId) removeUser(message.authorId);
    }
    socket.on("typing", handleTyping).on("message:new", handleMessage);
    return () => {
      socket.off("typing", handleTyping).off("message:new", handleMessage);
      timers.forEach((timer) => clearTimeout(timer));
    };
  }, [currentUserId, sessionId, socket]);

  return userIds;
}
