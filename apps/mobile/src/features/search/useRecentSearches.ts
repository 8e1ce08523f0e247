import { useQuery } from "@tanstack/react-query";

import { useClient } from "../../client/hooks/useClient";
import { foldText } from "../../lib/text";

const STORAGE_KEY = "recentSearches";
const MAX_COUNT = 10;

/** Newest first. They are kept in the user's cache, which sign-out clears. */
export function useRecentSearches() {
  const { cacheStorage, queryClient } = useClient();
  const { data: searches } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => (await cacheStorage.read<string[]>(STORAGE_KEY)) ?? [],
  });

  function saveSearches(updated: string[]) {
    queryClient.setQueryData([STORAGE_KEY], updated);
    void cacheStorage.write(STORAGE_KEY, updated);
  }

  function listOtherSearches(text: string): string[] {
    return (searches ?? []).filter((search) => foldText(search) !== foldText(text));
  }

  return {
    searches,
    addSearch: (text: string) =>
      saveSearches([text, ...listOtherSearches(text)].slice(0, MAX_COUNT)),
    removeSearch: (text: string) => saveSearches(listOtherSearches(text)),
    clearSearches: () => saveSearches([]),
  };
}
