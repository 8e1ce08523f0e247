import { useQuery } from "@tanstack/react-query";

import { useClient } from "../../client/hooks/useClient";
import type { StoredFormat } from "../../lib/storage";
import { foldText } from "../../lib/text";

const SEARCHES_FORMAT: StoredFormat<string[]> = {
  key: "recentSearches",
  version: 1,
  defaultValue: [],
};
const QUERY_KEY = ["recentSearches"];
const MAX_SEARCH_COUNT = 10;

/** Newest first. They are kept in the user's cache, which sign-out clears. */
export function useRecentSearches() {
  const { cacheStorage, queryClient } = useClient();
  const { data: searches } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => cacheStorage.readValue(SEARCHES_FORMAT),
  });

  function saveSearches(updated: string[]) {
    queryClient.setQueryData(QUERY_KEY, updated);
    void cacheStorage.writeValue(SEARCHES_FORMAT, updated);
  }

  function listOtherSearches(text: string): string[] {
    return (searches ?? []).filter((search) => foldText(search) !== foldText(text));
  }

  return {
    searches,
    addSearch: (text: string) =>
      saveSearches([text, ...listOtherSearches(text)].slice(0, MAX_SEARCH_COUNT)),
    removeSearch: (text: string) => saveSearches(listOtherSearches(text)),
    clearSearches: () => saveSearches([]),
  };
}
