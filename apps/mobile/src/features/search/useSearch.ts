import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { useClient } from "../../client/hooks/useClient";
import { getOverviewKey } from "../../client/queries";
import type { ServerEventName } from "../../client/socket";
import { getNextPage, toHitPage, type NextPage } from "./resultRows";
import type { SearchParameters } from "./searchFilters";

const OUTDATING_EVENTS: ServerEventName[] = [
  "message:update",
  "task:update",
  "task:delete",
  "event:update",
  "event:delete",
  "checklist:update",
  "checklist:delete",
  "file:update",
  "file:delete",
  "folder:delete",
  // A bulk write publishes only this.
  "session:update",
  // A message matches by the names that it mentions.
  "user:update",
];

/** Each set of parameters has its own cache entry, so a late response cannot replace a newer one. */
export function useSearch(parameters: SearchParameters) {
  const { api, content } = useClient();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: getOverviewKey("search", parameters),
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
    meta: { refetchOn: OUTDATING_EVENTS },
  });
}
