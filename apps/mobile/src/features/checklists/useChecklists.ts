import { useMemo } from "react";

import { fetchAllResults } from "../../api/http";
import { useContentQuery, useItems } from "../../client/hooks/useContent";

const PAGE_SIZE = 200;

/** All checklists of the session, newest first. */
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
    () => Object.values(checklistsById).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [checklistsById],
  );
  return { checklists, query };
}
