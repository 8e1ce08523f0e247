import { fetchAllPages } from "../../api/http";
import { useContentQuery, useItems } from "../../client/hooks/useContent";
import { collectItems } from "./history/messagePages";

/** The session's pinned messages, newest first. */
export function usePinnedMessages(sessionId: string) {
  const query = useContentQuery({
    sessionId,
    key: ["pins"],
    load: (api) =>
      fetchAllPages((cursor) =>
        api.get("/sessions/{sessionId}/pins", { path: { sessionId }, query: { cursor } }),
      ).then(collectItems),
  });
  const pins = Object.values(useItems(sessionId, "message"))
    .filter((message) => message.pinnedAt !== null)
    .sort((a, b) => b.sequence - a.sequence);
  return { pins, query };
}
