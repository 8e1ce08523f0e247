import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useStore } from "zustand";

import type { Message, Session } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { markSeen } from "../../../client/mutations/readState";
import { getLastSequence } from "../../../client/summary";
import { listUnread } from "../../../client/unread";
import type { ViewableKeys } from "../useViewableKeys";
import { startsByMarker } from "./messageWindow";
import type { Row } from "./rows";
import { extendSeenRange, getVisibleRange, type SeenRange } from "./seenRange";
import type { History } from "./useHistory";

export interface ReadProgressOptions {
  session: Session;
  history: History;
  /** Newest first. */
  rows: Row[];
  viewableKeys: ViewableKeys;
  /** The row that the list opens at. Nothing is read until it has been on screen. */
  targetId: string | undefined;
  /** Increases when the list jumps to its end, without showing the rows in between. */
  jumpCount: number;
  isVisible: boolean;
}

/** Infinity when no message before the end of `messages` is unread. */
function findFirstUnreadSequence(session: Session, messages: Message[], userId: string): number {
  const { readSequence, unreadCount } = session;
  if (startsByMarker(messages, readSequence)) {
    return listUnread(messages, readSequence, userId)[0]?.sequence ?? Infinity;
  }
  const isCountCurrent = startsByMarker(messages, getLastSequence(session));
  return unreadCount === 0 && isCountCurrent ? Infinity : readSequence + 1;
}

/** True from a mark as unread, on any device, until the chat is hidden or read by other means. */
function useIsMarkedUnread({ readVersion, unreadCount }: Session, isVisible: boolean): boolean {
  const [activeVersion, setActiveVersion] = useState(readVersion);
  const isMarkedUnread = readVersion !== activeVersion;
  if (isMarkedUnread && (!isVisible || unreadCount === 0)) setActiveVersion(readVersion);
  return isMarkedUnread;
}

/**
 * Marks what is on screen as read. The marker moves only once the first unread message has been
 * seen. Returns whether that message is above the screen.
 */
export function useReadProgress(options: ReadProgressOptions): boolean {
  const { session, history, rows, viewableKeys, targetId, jumpCount, isVisible } = options;
  const { messages, hasNewer } = history;
  const client = useClient();
  const keys = useStore(viewableKeys, (state) => state.keys);
  const [hasShownTarget, setHasShownTarget] = useState(targetId === undefined);
  if (!hasShownTarget && keys.some((key) => key === targetId)) setHasShownTarget(true);
  const isMarkedUnread = useIsMarkedUnread(session, isVisible);
  const canRead = isVisible && hasShownTarget && !isMarkedUnread;

  const visibleRows = rows.filter((row) => keys.includes(row._id)).reverse();
  const visible = getVisibleRange(visibleRows, messages);
  const firstUnreadSequence = findFirstUnreadSequence(session, messages, client.userId);
  const seenRef = useRef<SeenRange>(undefined);

  useEffect(() => {
    if (seenRef.current) seenRef.current = { ...seenRef.current, isAtLatest: true };
  }, [jumpCount]);

  const recordVisibleRange = useEffectEvent(() => {
    if (!canRead) seenRef.current = undefined;
    if (!canRead || !visible) return;
    const isAtLatest = !hasNewer && !messages.some(({ sequence }) => sequence === visible.last + 1);
    seenRef.current = extendSeenRange(seenRef.current, { ...visible, isAtLatest });
  });
  useEffect(() => recordVisibleRange(), [canRead, visible?.first, visible?.last]);

  const markVisibleRows = useEffectEvent(() => {
    const seen = seenRef.current;
    if (!seen) return;
    markSeen(client, session.id, {
      sequence: seen.first <= firstUnreadSequence ? seen.last : 0,
      messages: visibleRows.flatMap((row) => row.message ?? []),
    });
  });
  const mentionCount = session.unreadMentionSequences.length;
  useEffect(
    () => markVisibleRows(),
    [canRead, firstUnreadSequence, mentionCount, visible?.first, visible?.last],
  );

  // The Notifications tab and the user's other phones do not wait for a delayed marker.
  useEffect(() => (isVisible ? client.readChanges.flushChanges : undefined), [client, isVisible]);

  // A fast scroll reports no rows for a moment, during which the last result stays.
  const [isUnreadAbove, setIsUnreadAbove] = useState(false);
  const isAbove = visible && hasShownTarget ? firstUnreadSequence < visible.first : isUnreadAbove;
  if (isAbove !== isUnreadAbove) setIsUnreadAbove(isAbove);
  return isAbove;
}
