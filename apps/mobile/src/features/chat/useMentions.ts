import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useClient } from "../../client/hooks/useClient";
import { useItems } from "../../client/hooks/useContent";
import { getSessionKey } from "../../client/queries";
import { mentionsUser } from "../../client/unread";
import { collectItems } from "./history/messagePages";

export function useMentions(sessionId: string) {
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

  // Cached mentions below `minSequence` are hidden, because unloaded ones may precede them.
  const minSequence = query.hasNextPage ? (query.data?.pages.at(-1)?.oldestSequence ?? 0) : 0;
  const mentions = useMemo(
    () =>
      Object.values(messagesById)
        .filter((message) => mentionsUser(message, userId) && message.sequence >= minSequence)
        .sort((a, b) => b.sequence - a.sequence),
    [messagesById, minSequence, userId],
  );
  return { mentions, query };
}
