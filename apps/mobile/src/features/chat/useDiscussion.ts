import { useMemo } from "react";

import { fetchAllPages } from "../../api/http";
import type { Task } from "../../api/types";
import { useContentQuery, useItems } from "../../client/hooks/useContent";
import { listDescendants } from "./discussionRows";
import { collectItems } from "./history/messagePages";

export type DiscussedTask = Pick<Task, "id" | "sessionId" | "messageId">;

/** Every reply that descends from the card of `task`, oldest first. */
export function useDiscussion({ id: taskId, sessionId, messageId }: DiscussedTask) {
  const query = useContentQuery({
    sessionId,
    key: ["discussion", messageId],
    load: (api) =>
      fetchAllPages((cursor) =>
        api.get("/tasks/{taskId}/discussion", { path: { taskId }, query: { cursor } }),
      ).then(collectItems),
  });
  const messagesById = useItems(sessionId, "message");
  const messages = useMemo(
    () => listDescendants(Object.values(messagesById), messageId),
    [messagesById, messageId],
  );
  return { messages, query };
}
