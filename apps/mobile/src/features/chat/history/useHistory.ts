import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useStore } from "zustand";

import type { Message } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useItems } from "../../../client/hooks/useContent";
import { useSessionValue } from "../../../client/hooks/useSession";
import { getSessionKey } from "../../../client/queries";
import { continuesCardGroup, listUnread } from "../../../client/unread";
import { isGroupStartMissing } from "./cardGroups";
import type { ChatTarget } from "./chatTarget";
import { collectItems, fetchMessagePages, type PageParameters } from "./messagePages";
import { findAnchor, selectWindow } from "./messageWindow";

/** How many newer messages are shown after the target, and added by each scroll toward them. */
export const NEWER_BATCH_SIZE = 20;
/** How many read messages the first page holds before the first unread one. */
const READ_CONTEXT_SIZE = 10;
/** More one-line rows than a screen holds, so that the first unread one can be at the top. */
const MIN_UNREAD_ROW_COUNT = 40;

/** Loads a page into the cache. The query's data is the page's highest sequence. */
function usePage(sessionId: string, query: PageParameters, enabled = true): UseQueryResult<number> {
  const { api, content } = useClient();
  return useQuery({
    queryKey: getSessionKey(sessionId, "messages", query),
    async queryFn() {
      const { messages } = await content.loadItems(sessionId, async () =>
        collectItems(await fetchMessagePages(api, sessionId, query)),
      );
      return messages[0]?.sequence ?? 0;
    },
    enabled,
  });
}

function getFirstPage(target: ChatTarget): PageParameters {
  if (target.type === "message") return { around: target.messageId };
  if (target.type === "latest") return {};
  const afterSequence = Math.max(target.readSequence - READ_CONTEXT_SIZE, 0);
  return { afterSequence, limit: READ_CONTEXT_SIZE + MIN_UNREAD_ROW_COUNT + NEWER_BATCH_SIZE };
}

/** A window must not cut a group of cards, and needs a screenful of unread rows to open at one. */
function isWindowTooShort(messages: Message[], target: ChatTarget, userId: string): boolean {
  const newest = messages.at(-1);
  if (newest && continuesCardGroup(messages.at(-2), newest)) return true;
  return (
    target.type === "unread" &&
    listUnread(messages, target.readSequence, userId).length < MIN_UNREAD_ROW_COUNT
  );
}

/**
 * How many messages to add to a window of `windowLength`, in whole batches, so that it is long
 * enough or exceeds `cached`. React allows too few renders in a row to add one batch in each.
 */
function getExtensionSize(
  cached: Message[],
  windowLength: number,
  isTooShort: (messages: Message[]) => boolean,
): number {
  let length = windowLength + NEWER_BATCH_SIZE;
  while (length <= cached.length && isTooShort(cached.slice(0, length))) length += NEWER_BATCH_SIZE;
  return length - windowLength;
}

export type History = ReturnType<typeof useHistory>;

/** The messages around `target`. Remount it when `target` changes. */
export function useHistory(sessionId: string, target: ChatTarget) {
  const { content, userId } = useClient();
  const messagesById = useItems(sessionId, "message");
  const lastMessage = useSessionValue(sessionId, (session) => session?.lastMessage ?? null);
  const lastSequence = lastMessage?.sequence ?? 0;
  const query = usePage(sessionId, getFirstPage(target));
  const latestSequence = target.type === "latest" ? query.data : undefined;
  const anchorSequence = useStore(
    content.store,
    (state) => latestSequence ?? findAnchor(state[sessionId], target, lastMessage),
  );

  const [newerCount, setNewerCount] = useState(NEWER_BATCH_SIZE);
  const [hasReachedLatest, setHasReachedLatest] = useState(false);
  const isFollowingLatest = target.type === "latest" || hasReachedLatest;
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

  const isNewerMissing = maxSequence !== undefined && newestSequence < maxSequence;
  const canExtend = !isFollowingLatest && !isNewerMissing;
  const isTooShort = (candidates: Message[]) => isWindowTooShort(candidates, target, userId);
  const mustExtend = canExtend && isTooShort(messages);
  if (mustExtend) {
    const bounds = { anchorSequence: newestSequence, maxSequence: Infinity };
    const cached = selectWindow(Object.values(messagesById), bounds);
    setNewerCount(newerCount + getExtensionSize(cached, messages.length, isTooShort));
  }
  const shouldLoadNewer = isNewerMissing && query.isSuccess && messages.length > 0;
  const newerQuery = usePage(sessionId, { afterSequence: newestSequence }, shouldLoadNewer);

  const [requestedSequence, setRequestedSequence] = useState<number>();
  const hasOlder = oldestSequence > 1;
  const shouldLoadOlder =
    hasOlder &&
    query.isSuccess &&
    (requestedSequence === oldestSequence || isGroupStartMissing(messages));
  const olderQuery = usePage(sessionId, { beforeSequence: oldestSequence }, shouldLoadOlder);

  // The list is positioned only once, so it waits for the rows that follow its target.
  const pendingQuery = query.isSuccess ? newerQuery : query;
  const isExtending = mustExtend || (isNewerMissing && !pendingQuery.isFetched);
  const [wasReady, setWasReady] = useState(false);
  const isReady = anchorSequence !== undefined && (wasReady || !isExtending);
  if (isReady !== wasReady) setWasReady(isReady);

  return {
    query,
    isReady,
    messages,
    hasOlder,
    hasNewer: !isFollowingLatest,
    olderQuery: query.isError ? query : olderQuery,
    newerQuery: query.isError ? query : newerQuery,
    loadOlder: () => setRequestedSequence(oldestSequence),
    loadNewer() {
      if (canExtend) setNewerCount(newerCount + NEWER_BATCH_SIZE);
    },
  };
}
