import { useMemo } from "react";

import { fetchAllResults } from "../../api/http";
import { useContentQuery, useItems } from "../../client/hooks/useContent";

const PAGE_SIZE = 200;

/** The session's checklists, and the subtasks of each task that has any, newest first. */
export function useChecklists(sessionId: string) {
  const query = useContentQuery({
    sessionId,
    key: ["checklists"],
    async load(api) {
      const checklists = await fetchAllResults((cursor) =>
        api.get("/sessions/{sessionId}/checklists", {
          path: { sessionId },
          query: { limit: PAGE_SIZE, cursor },
        }),
      );
      return { checklists };
    },
  });
  const checklistsById = useItems(sessionId, "checklist");
  const checklists = useMemo(
    () =>
      Object.values(checklistsById)
        .filter(({ taskId, items }) => !taskId || items.length > 0)
        .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [checklistsById],
  );
  return { checklists, query };
}
