import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { LIMITS } from "../../../api/generated/limits";
import type { Message, Session } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useSessionValue } from "../../../client/hooks/useSession";
import { getSessionKey } from "../../../client/queries";
import { getLastSequence } from "../../../client/summary";
import { countCachedUnread, listUnread } from "../../../client/unread";
import { formatNumber } from "../../../lib/text";
import { startsByMarker } from "./messageWindow";
import type { History } from "./useHistory";

function snapshotReadState(session: Session | undefined) {
  return {
    readSequence: session?.readSequence ?? 0,
    readVersion: session?.readVersion ?? 0,
    unreadCount: session?.unreadCount ?? 0,
    lastSequence: session ? getLastSequence(session) : 0,
    capturedAt: Date.now(),
  };
}

/** The read state when the chat opened, was marked unread, or was shown again after being read. */
function useReadSnapshot(sessionId: string, messages: Message[], isVisible: boolean) {
  const { sessions, userId } = useClient();
  const readVersion = useSessionValue(sessionId, (session) => session?.readVersion ?? 0);
  const [snapshot, setSnapshot] = useState(() => snapshotReadState(sessions.getSession(sessionId)));
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible || readVersion !== snapshot.readVersion) {
    const current = snapshotReadState(sessions.getSession(sessionId));
    // The marker can stay before the user's own messages.
    const range = { readSequence: current.readSequence, lastSequence: snapshot.lastSequence };
    const wasFinished = isVisible && countCachedUnread(messages, range, userId) === 0;
    setWasVisible(isVisible);
    if (wasFinished || readVersion !== snapshot.readVersion) setSnapshot(current);
  }
  return snapshot;
}

/** The server's count of the unread messages after `afterSequence`, which are not loaded. */
function useUnloadedCount(sessionId: string, afterSequence: number, enabled: boolean) {
  const { api, content, userId } = useClient();
  const { data } = useQuery({
    queryKey: getSessionKey(sessionId, "unreadCount", afterSequence),
    async queryFn() {
      const options = { path: { sessionId }, query: { afterSequence } };
      return { afterSequence, ...(await api.get("/sessions/{sessionId}/unread", options)) };
    },
    enabled,
    gcTime: 0,
    placeholderData: keepPreviousData,
    meta: {
      refetchOnMissed: ["message:new"],
      refetchIf: {
        "message:update": ({ deleted, sequence }) => deleted && sequence > afterSequence,
      },
    },
  });
  // Events put the messages that follow the server's count in the cache.
  const laterCount = useStore(content.store, (state) => {
    if (!data || !enabled) return 0;
    const { afterSequence: countedAfter, lastSequence } = data;
    const messages = Object.values(state[sessionId]?.items.message ?? {})
      .filter(({ sequence }) => sequence >= lastSequence)
      .sort((first, second) => first.sequence - second.sequence);
    const unread = listUnread(messages, countedAfter, userId);
    return unread.filter(({ sequence }) => sequence > lastSequence).length;
  });
  return data && { afterSequence: data.afterSequence, count: data.count + laterCount };
}

/** "31", "5,000", or "99+" when only the Session List's capped `fallbackCount` is known. */
export function formatUnreadCount(count: number | undefined, fallbackCount: number): string {
  const limit = count === undefined ? LIMITS.unreadCount : LIMITS.fullUnreadCount;
  // The user's own message counts when it was marked unread.
  const value = Math.max(count ?? fallbackCount, 1);
  return value >= limit ? `${formatNumber(limit - 1)}+` : formatNumber(value);
}

export interface UnreadDividerState {
  /** The message below the divider. */
  messageId: string;
  countLabel: string;
  /** When the last read message was sent. */
  since: string | undefined;
}

/** The divider above the first unread message. It stays there while the messages become read. */
export function useUnreadDivider(sessionId: string, history: History, isVisible: boolean) {
  const { userId } = useClient();
  const { messages, hasNewer } = history;
  const snapshot = useReadSnapshot(sessionId, messages, isVisible);
  const { readSequence, lastSequence, unreadCount, capturedAt } = snapshot;
  const hasStart = startsByMarker(messages, readSequence);
  const unloaded = useUnloadedCount(
    sessionId,
    hasStart ? Math.max(messages.at(-1)?.sequence ?? 0, readSequence) : readSequence,
    unreadCount > 0 && (hasNewer || !hasStart),
  );

  /** Undefined when it depends on messages that are neither loaded nor counted by the server. */
  function countUnreadAfter(sequence: number, loaded: Message[] = messages): number | undefined {
    const isLoaded = startsByMarker(messages, sequence);
    if (isLoaded && !hasNewer) return listUnread(loaded, sequence, userId).length;
    if (sequence === unloaded?.afterSequence) return unloaded.count;
    if (!isLoaded || !unloaded || sequence > unloaded.afterSequence) return undefined;
    const uncounted = loaded.filter((message) => message.sequence <= unloaded.afterSequence);
    return listUnread(uncounted, sequence, userId).length + unloaded.count;
  }

  // After a cold start, sync delivers messages that the cached session did not count.
  const initial = messages.filter(
    ({ sequence, createdAt }) =>
      sequence > readSequence && (sequence <= lastSequence || Date.parse(createdAt) < capturedAt),
  );
  // A mark as unread counts the user's own message. Until the end is loaded, the count can be for
  // another's message that follows it.
  const hasEnd = (messages.at(-1)?.sequence ?? 0) >= lastSequence;
  const markedMessage = unreadCount > 0 && hasEnd ? initial[0] : undefined;
  const first = listUnread(initial, readSequence, userId)[0] ?? markedMessage;
  const messageId = hasStart ? first?.id : undefined;
  const countLabel =
    first && formatUnreadCount(countUnreadAfter(readSequence, initial), unreadCount);
  const since = first && messages[messages.indexOf(first) - 1]?.createdAt;
  const divider = useMemo<UnreadDividerState | undefined>(
    () => (messageId && countLabel ? { messageId, countLabel, since } : undefined),
    [countLabel, messageId, since],
  );
  return { divider, countUnreadAfter };
}
