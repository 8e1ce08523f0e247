import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from "@tanstack/react-query";

import { useClient } from "../../client/hooks/useClient";
import { getOverviewKey } from "../../client/queries";
import { createSearchPredicates } from "./outdatingEvents";
import { getNextPage, hasHit, toHitPage, type HitPage, type NextPage } from "./resultRows";
import type { SearchParameters } from "./searchFilters";

/** Each set of parameters has its own cache entry, so a late response cannot replace a newer one. */
export function useSearch(parameters: SearchParameters) {
  const { api, content, queryClient, users } = useClient();
  const isFocused = useIsFocused();
  const queryKey = getOverviewKey("search", parameters);
  const refetchIf = createSearchPredicates({
    text: parameters.q ?? "",
    sessionId: parameters.sessionId,
    isHit: (id) =>
      hasHit(queryClient.getQueryData<InfiniteData<HitPage>>(queryKey)?.pages ?? [], id),
    getName: (userId) => users.store.getState()[userId]?.displayName,
  });
  return useInfiniteQuery({
    queryKey,
    async queryFn({ pageParam, signal }) {
      const query = { ...parameters, ...pageParam };
      const { hitPage } = await content.loadItemsAcrossSessions(async () => {
        const results = await api.get("/search", { query, signal });
        return {
          messages: results.messages.results,
          tasks: results.tasks.results,
          events: results.events.results,
          checklists: results.checklists.results,
          files: results.files.results,
          hitPage: toHitPage(results),
        };
      });
      // The previous results stay on screen during a request, highlighted by their own text.
      return { ...hitPage, parameters };
    },
    initialPageParam: undefined as NextPage | undefined,
    getNextPageParam: getNextPage,
    placeholderData: keepPreviousData,
    enabled: isFocused,
    gcTime: 0,
    // A bulk write publishes only session:update, and a message matches by the names that it mentions.
    meta: {
      refetchOn: ["folder:delete", "session:update", "user:update"],
      refetchIf,
      isCostly: true,
    },
  });
}
