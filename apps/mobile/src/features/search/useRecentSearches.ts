import { useStoredValue } from "../../client/hooks/useStoredValue";
import type { StoredFormat } from "../../lib/storage";
import { foldText } from "../../lib/text";

const SEARCHES_FORMAT: StoredFormat<string[]> = {
  key: "recentSearches",
  version: 1,
  defaultValue: [],
};
const MAX_SEARCH_COUNT = 10;

/** Newest first. `searches` is undefined until they have been read. */
export function useRecentSearches() {
  const [searches, saveSearches] = useStoredValue(SEARCHES_FORMAT);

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
