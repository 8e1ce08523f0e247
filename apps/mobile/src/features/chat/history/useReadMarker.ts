import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import type { Message, Session } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { markSessionRead } from "../../../client/mutations/readState";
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

function snapshotReadState(session: Session | undefined) {
  return {
    readSequence: session?.readSequence ?? 0,
    lastSequence: session ? getLastSequence(session) : 0,
    capturedAt: Date.now(),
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
 * message that was unread when the chat became visible, which stays under the "New" divider.
 */
export function useReadMarker(options: ReadMarkerOptions): string | undefined {
  const { sessionId, messages, isActive, isAtLatest } = options;
  const client = useClient();
  const { sessions, userId } = client;
  const isVisible = useIsForeground() && isActive;
  const [initialState, setInitialState] = useState(() =>
    snapshotReadState(sessions.getSession(sessionId)),
  );
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setInitialState(snapshotReadState(sessions.getSession(sessionId)));
  }

  const newestSequence = messages.at(-1)?.sequence ?? 0;
  useEffect(() => {
    if (isVisible && isAtLatest) markSessionRead(client, sessionId);
  }, [client, isAtLatest, isVisible, newestSequence, sessionId]);

  // The first unread message is in a page that has not loaded.
  if ((messages[0]?.sequence ?? 0) > initialState.readSequence + 1) return undefined;
  const firstUnread = messages.find(
    ({ sequence, authorId, deleted }) =>
      sequence > initialState.readSequence && authorId !== userId && !deleted,
  );
  if (!firstUnread) return undefined;
  // After a cold start, sync delivers messages that the cached session did not count.
  const wasInitiallyUnread =
    firstUnread.sequence <= initialState.lastSequence ||
    Date.parse(firstUnread.createdAt) < initialState.capturedAt;
  return wasInitiallyUnread ? firstUnread.id : undefined;
}
