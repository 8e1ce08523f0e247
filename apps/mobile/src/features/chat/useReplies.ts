import { fetchAllPages } from "../../api/http";
import { useContentQuery, useItems } from "../../client/hooks/useContent";
import { collectItems } from "./history/messagePages";

/** The replies to the message `cardMessageId`, oldest first. */
export function useReplies(sessionId: string, cardMessageId: string) {
  const query = useContentQuery({
    sessionId,
    key: ["replies", cardMessageId],
    load: (api) =>
      fetchAllPages((cursor) =>
        api.get("/messages/{messageId}/replies", {
          path: { messageId: cardMessageId },
          query: { cursor },
        }),
      ).then(collectItems),
  });
  const messages = Object.values(useItems(sessionId, "message"))
    .filter((message) => message.replyTo?.id === cardMessageId)
    .sort((a, b) => a.sequence - b.sequence);
  return { messages, query };
}
