import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { LayoutChangeEvent, LayoutRectangle } from "react-native";

import type { Message } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { markRepliesSeen } from "../../client/mutations/readState";
import type { ScrollViewport } from "../../ui/useScrollViewport";
import { useIsForeground } from "./useIsForeground";

/** An edit can add a mention, so each version of a reply is reported. */
function getVersionKey({ id, editedAt }: Message): string {
  return `${id}:${editedAt ?? ""}`;
}

/**
 * Marks each of `replies` as seen once its middle is inside `viewport`. The list must be a direct
 * child of the scroll view, and each row a direct child of the list.
 */
export function useSeenReplies(sessionId: string, replies: Message[], viewport: ScrollViewport) {
  const client = useClient();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const listYRef = useRef<number>(undefined);
  const rowLayoutsRef = useRef(new Map<string, LayoutRectangle>());
  const seenKeysRef = useRef(new Set<string>());

  function isOnScreen({ id }: Message): boolean {
    const layout = rowLayoutsRef.current.get(id);
    if (!layout || listYRef.current === undefined) return false;
    const { y, height } = viewport.getState();
    const middleY = listYRef.current + layout.y + layout.height / 2;
    return y <= middleY && middleY <= y + height;
  }

  function markVisibleReplies() {
    if (!isVisible) return;
    const seenKeys = seenKeysRef.current;
    const newlySeen = replies.filter(
      (reply) => isOnScreen(reply) && !seenKeys.has(getVersionKey(reply)),
    );
    newlySeen.forEach((reply) => seenKeys.add(getVersionKey(reply)));
    markRepliesSeen(client, sessionId, newlySeen);
  }

  useEffect(() => {
    markVisibleReplies();
    return viewport.subscribe(markVisibleReplies);
  });

  function recordListLayout({ nativeEvent }: LayoutChangeEvent) {
    listYRef.current = nativeEvent.layout.y;
    markVisibleReplies();
  }

  function recordRowLayout(messageId: string, { nativeEvent }: LayoutChangeEvent) {
    rowLayoutsRef.current.set(messageId, nativeEvent.layout);
    markVisibleReplies();
  }

  return { recordListLayout, recordRowLayout };
}
