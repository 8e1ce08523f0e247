import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import type { Message, Session } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { getLastSequence } from "../../../client/summary";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function useIsForeground(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== "background" && AppState.currentState !== "inactive",
  );
}

function createVisit(session: Session | undefined) {
  return {
    readSequence: session?.readSequence ?? 0,
    lastSequence: session ? getLastSequence(session) : 0,
    startedAt: Date.now(),
  };
}

interface ReadMarkerOptions {
  sessionId: string;
  messages: Message[];
  isActive: boolean;
  isAtLatest: boolean;
}

/**
 * Marks the chat read while the user can see its latest message. Returns the id of the first
 * message that was unread when this visit began, which stays under the "New" divider.
 */
export function useReadMarker(options: ReadMarkerOptions): string | undefined {
  const { sessionId, messages, isActive, isAtLatest } = options;
  const { sessions, userId } = useClient();
  const isVisible = useIsForeground() && isActive;
  const [visit, setVisit] = useState(() => createVisit(sessions.getSession(sessionId)));
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setVisit(createVisit(sessions.getSession(sessionId)));
  }

  const newestSequence = messages.at(-1)?.sequence ?? 0;
  useEffect(() => {
    if (isVisible && isAtLatest) sessions.markRead(sessionId, newestSequence);
  }, [isAtLatest, isVisible, newestSequence, sessionId, sessions]);

  // The first unread message is in a page that has not loaded.
  if ((messages[0]?.sequence ?? 0) > visit.readSequence + 1) return undefined;
  const firstUnread = messages.find(
    ({ sequence, authorId, deleted }) =>
      sequence > visit.readSequence && authorId !== userId && !deleted,
  );
  if (!firstUnread) return undefined;
  // After a cold start, sync delivers messages that the cached session did not count.
  const precedesVisit =
    firstUnread.sequence <= visit.lastSequence ||
    Date.parse(firstUnread.createdAt) < visit.startedAt;
  return precedesVisit ? firstUnread.id : undefined;
}
