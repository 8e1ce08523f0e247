import { useInfiniteQuery } from "@tanstack/react-query";

import { useClient } from "../../client/hooks/useClient";
import { TRASH_KEY } from "../../client/queryKeys";

/** What the user may restore: in one session, or without `sessionId` everywhere. */
export function useTrash(sessionId: string | undefined) {
  const { api } = useClient();
  const isInScope = (event: { sessionId: string }) =>
    sessionId === undefined || event.sessionId === sessionId;
  return useInfiniteQuery({
    queryKey: [...TRASH_KEY, sessionId],
    queryFn: ({ pageParam: cursor }) => api.get("/trash", { query: { sessionId, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    // `session:update` reports archiving and changes of level.
    meta: { refetchIf: { "trash:update": isInScope, "session:update": isInScope } },
  });
}
