import { FlashList } from "@shopify/flash-list";
import { useInfiniteQuery } from "@tanstack/react-query";
import AtSign from "lucide-react-native/icons/at-sign";
import { useMemo } from "react";

import { useClient } from "../../client/hooks/useClient";
import { useItems } from "../../client/hooks/useContent";
import { getSessionKey } from "../../client/queries";
import { Divider } from "../../ui/Divider";
import { EmptyState } from "../../ui/EmptyState";
import { LoadState } from "../../ui/LoadState";
import { useBottomInset } from "../../ui/useBottomInset";
import type { SessionViewProps } from "../items/sessionViews";
import { collectItems } from "./history/messagePages";
import { PageStatus } from "./history/PageStatus";
import { MessageLinkRow } from "./message/MessageLinkRow";
import { useOpenMessage } from "./useOpenMessage";

function useMentions(sessionId: string) {
  const { api, content, userId } = useClient();
  const messagesById = useItems(sessionId, "message");
  const query = useInfiniteQuery({
    queryKey: getSessionKey(sessionId, "mentions"),
    initialPageParam: undefined as string | undefined,
    async queryFn({ pageParam: cursor }) {
      const { messages, nextCursor } = await content.loadItems(sessionId, async () => {
        const page = await api.get("/sessions/{sessionId}/mentions", {
          path: { sessionId },
          query: { cursor },
        });
        return { ...collectItems([page]), nextCursor: page.nextCursor };
      });
      return { nextCursor, oldestSequence: messages.at(-1)?.sequence ?? 0 };
    },
    getNextPageParam: (page) => page.nextCursor,
  });

  // Cached mentions beyond the loaded pages wait, because others may lie between them.
  const minSequence = query.hasNextPage ? (query.data?.pages.at(-1)?.oldestSequence ?? 0) : 0;
  const mentions = useMemo(
    () =>
      Object.values(messagesById)
        .filter(({ mentions, sequence }) => mentions.includes(userId) && sequence >= minSequence)
        .sort((a, b) => b.sequence - a.sequence),
    [messagesById, minSequence, userId],
  );
  return { mentions, query };
}

/** The session's messages that mention the user, newest first. */
export function MentionsView({ sessionId }: SessionViewProps) {
  const paddingBottom = useBottomInset();
  const openMessage = useOpenMessage(sessionId);
  const { mentions, query } = useMentions(sessionId);

  if (mentions.length === 0) {
    if (!query.data) return <LoadState query={query} />;
    return (
      <EmptyState
        icon={AtSign}
        title="No mentions yet"
        message="When someone mentions you in this session, the message appears here."
      />
    );
  }
  const pageQuery = { ...query, refetch: query.data ? query.fetchNextPage : query.refetch };
  return (
    <FlashList
      data={mentions}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => (
        <MessageLinkRow message={item} onPress={() => openMessage(item.id)} />
      )}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={
        query.hasNextPage || query.isError ? (
          <PageStatus query={pageQuery} failureMessage="Earlier mentions didn't load." />
        ) : null
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 40 }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
