import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useDebounce } from "use-debounce";

import { LIMITS } from "../../api/generated/limits";
import { useSessionValue } from "../../client/hooks/useSession";
import { getLengthError } from "../../lib/text";
import { Banner } from "../../ui/Banner";
import { Divider } from "../../ui/Divider";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SearchField } from "../../ui/SearchField";
import { RecentSearches } from "./RecentSearches";
import { SearchFilterBar } from "./SearchFilterBar";
import {
  applyFilterChanges,
  hasFilters,
  toSearchParameters,
  type SearchFilters,
} from "./searchFilters";
import { SearchResultList } from "./SearchResultList";
import { useRecentSearches } from "./useRecentSearches";

const DEBOUNCE_MS = 200;

/** Searches every reachable session, or only `sessionId`. */
export function SearchScreen({ route }: StaticScreenProps<{ sessionId?: string } | undefined>) {
  const sessionId = route.params?.sessionId;
  const sessionName = useSessionValue(sessionId ?? "", (session) => session?.name);
  const { addSearch } = useRecentSearches();
  const [text, setText] = useState("");
  const [filters, setFilters] = useState<SearchFilters>({});
  const trimmedText = text.trim();
  const [debouncedText] = useDebounce(trimmedText, DEBOUNCE_MS);
  const query = trimmedText === "" ? "" : debouncedText;
  const lengthError = getLengthError(query, LIMITS.searchQuery);

  function changeFilters(changes: SearchFilters) {
    setFilters((current) => applyFilterChanges(current, changes));
  }

  function commitSearch(searchText: string) {
    Keyboard.dismiss();
    setText(searchText);
    if (searchText !== "") addSearch(searchText);
  }

  function renderContent() {
    if (query === "" && !hasFilters(filters)) {
      return <RecentSearches isInSession={sessionId !== undefined} onSelect={commitSearch} />;
    }
    if (lengthError) return <Banner message={lengthError} />;
    return (
      <SearchResultList
        parameters={toSearchParameters(query, sessionId ? { ...filters, sessionId } : filters)}
        onShowAll={(kind) => changeFilters({ kind })}
        onOpenHit={() => commitSearch(trimmedText)}
        onClearFilters={hasFilters(filters) ? () => setFilters({}) : undefined}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader hasDivider={false}>
        <SearchField
          autoFocus
          placeholder={sessionName ? `Search ${sessionName}` : "Search everything"}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => commitSearch(trimmedText)}
        />
      </ScreenHeader>
      <SearchFilterBar sessionId={sessionId} filters={filters} onChange={changeFilters} />
      <Divider />
      <OfflineBanner detail="Search needs a connection." />
      {renderContent()}
    </Screen>
  );
}
