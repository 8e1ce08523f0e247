import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { useClient } from "../../../client/hooks/useClient";
import { useItems } from "../../../client/hooks/useContent";
import { useSessionValue } from "../../../client/hooks/useSession";
import { getSessionKey } from "../../../client/queries";
import { collectItems } from "./messagePages";
import { findCachedAnchor, selectWindow } from "./messageWindow";

/** How many newer messages are shown after a linked one, and added by each scroll toward them. */
export const NEWER_BATCH_SIZE = 20;

interface PageParameters {
  around?: string;
  beforeSequence?: number;
  afterSequence?: number;
}

/** Loads a page into the cache. The query's data is the page's highest sequence. */
function usePage(sessionId: string, query: PageParameters, enabled = true): UseQueryResult<number> {
  const { api, content } = useClient();
  return useQuery({
    queryKey: getSessionKey(sessionId, "messages", query),
    async queryFn() {
      const { messages } = await content.loadItems(sessionId, async () =>
        collectItems([
          await api.get("/sessions/{sessionId}/messages", { path: { sessionId }, query }),
        ]),
      );
      return messages[0]?.sequence ?? 0;
    },
    enabled,
  });
}

export type History = ReturnType<typeof useHistory>;

/**
 * The latest messages or, with `targetId`, those around one message. Remount it when `targetId`
 * changes.
 */
export function useHistory(sessionId: string, targetId: string | undefined) {
  const { content } = useClient();
  const messagesById = useItems(sessionId, "message");
  const lastMessage = useSessionValue(sessionId, (session) => session?.lastMessage ?? null);
  const lastSequence = lastMessage?.sequence ?? 0;
  const query = usePage(sessionId, { around: targetId });
  const anchorSequence = useStore(content.store, (state) =>
    targetId
      ? state[sessionId]?.items.message[targetId]?.sequence
      : (query.data ?? findCachedAnchor(state[sessionId], lastMessage)),
  );

  const [newerCount, setNewerCount] = useState(NEWER_BATCH_SIZE);
  const [hasReachedLatest, setHasReachedLatest] = useState(false);
  const isFollowingLatest = targetId === undefined || hasReachedLatest;
  const maxSequence = isFollowingLatest ? undefined : (anchorSequence ?? 0) + newerCount;
  const messages = useMemo(
    () =>
      anchorSequence === undefined
        ? []
        : selectWindow(Object.values(messagesById), { anchorSequence, maxSequence }),
    [anchorSequence, maxSequence, messagesById],
  );
  const oldestSequence = messages[0]?.sequence ?? 0;
  const newestSequence = messages.at(-1)?.sequence ?? 0;
  if (!isFollowingLatest && messages.length > 0 && newestSequence >= lastSequence)
    setHasReachedLatest(true);
  // The cache was dropped, and the page around the target is loading again.
  if (hasReachedLatest && messages.length === 0) setHasReachedLatest(false);

  const [requestedSequence, setRequestedSequence] = useState<number>();
  const hasOlder = oldestSequence > 1;
  const shouldLoadOlder = hasOlder && query.isSuccess && requestedSequence === oldestSequence;
  const olderQuery = usePage(sessionId, { beforeSequence: oldestSequence }, shouldLoadOlder);
  const isNewerMissing = maxSequence !== undefined && newestSequence < maxSequence;
  const shouldLoadNewer = isNewerMissing && query.isSuccess && messages.length > 0;
  const newerQuery = usePage(sessionId, { afterSequence: newestSequence }, shouldLoadNewer);

  return {
    query,
    /** False for a cached target until its page loads, so that the list is positioned only once. */
    isReady:
      anchorSequence !== undefined && !(isNewerMissing && query.isPending && !query.isFetched),
    messages,
    hasOlder,
    hasNewer: !isFollowingLatest,
    olderQuery: query.isError ? query : olderQuery,
    newerQuery: query.isError ? query : newerQuery,
    loadOlder: () => setRequestedSequence(oldestSequence),
    loadNewer() {
      if (!isFollowingLatest && !isNewerMissing) setNewerCount(newerCount + NEWER_BATCH_SIZE);
    },
  };
}
