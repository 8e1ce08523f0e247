import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";

import type { Message } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useSessionValue } from "../../client/hooks/useSession";
import { markSeen } from "../../client/mutations/readState";
import { useIsForeground } from "./useIsForeground";
import { useViewableKeys } from "./useViewableKeys";

/**
 * Marks the mentions on screen as read, without moving the read marker. `newSequences` holds those
 * that were unread since the view was last shown, so that they stay marked while it is.
 */
export function useSeenMentions(sessionId: string, mentions: Message[], isActive: boolean) {
  const client = useClient();
  const isVisible = useIsForeground() && isActive;
  const { viewableKeys, viewabilityProps } = useViewableKeys({ itemVisiblePercentThreshold: 50 });
  const listRef = useRef<FlashListRef<Message>>(null);
  // FlashList reports only changes of the viewable indices, which a new first row leaves alone.
  useEffect(() => listRef.current?.recomputeViewableItems(), [mentions]);
  const unread = useSessionValue(sessionId, (session) => session?.unreadMentionSequences ?? []);
  const [newSequences, setNewSequences] = useState(unread);
  if (!isVisible && newSequences !== unread) setNewSequences(unread);
  if (isVisible && unread.some((sequence) => !newSequences.includes(sequence))) {
    setNewSequences([...new Set([...newSequences, ...unread])]);
  }

  useEffect(() => {
    if (!isVisible) return;
    function markViewableMentions() {
      const { keys } = viewableKeys.getState();
      markSeen(client, sessionId, { messages: mentions.filter(({ id }) => keys.includes(id)) });
    }
    markViewableMentions();
    return viewableKeys.subscribe(markViewableMentions);
  }, [client, isVisible, mentions, newSequences, sessionId, viewableKeys]);

  return { newSequences, viewabilityProps: { ...viewabilityProps, ref: listRef } };
}
