import SearchX from "lucide-react-native/icons/search-x";
import { useMemo } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { RecyclerList } from "../../ui/RecyclerList";
import { SectionHeader } from "../../ui/SectionHeader";
import { useBottomInset } from "../../ui/useBottomInset";
import { HitRow } from "./HitRow";
import { buildResultRows, type ResultRow } from "./resultRows";
import type { SearchKind, SearchParameters } from "./searchFilters";
import { useSearch } from "./useSearch";

interface SearchResultListProps {
  parameters: SearchParameters;
  onShowAll: (kind: SearchKind) => void;
  onOpenHit: () => void;
  /** Undefined while no filter is set. */
  onClearFilters: (() => void) | undefined;
}

function formatEmptyMessage(query: string, hasFilters: boolean): string {
  if (query === "") return "Nothing matches these filters.";
  const quotedQuery = /["“”]/.test(query) ? query : `“${query}”`;
  return hasFilters
    ? `Nothing matches ${quotedQuery} with these filters.`
    : `Nothing matches ${quotedQuery}. Check the spelling or try fewer words.`;
}

export function SearchResultList(props: SearchResultListProps) {
  const { parameters, onShowAll, onOpenHit, onClearFilters } = props;
  const bottomInset = useBottomInset();
  const search = useSearch(parameters);
  const pages = search.data?.pages;
  const rows = useMemo(() => buildResultRows(pages ?? []), [pages]);
  const shownParameters = pages?.[0]?.parameters ?? parameters;

  function renderRow({ item: row }: { item: ResultRow }) {
    switch (row.type) {
      case "header":
        return <SectionHeader title={row.label} />;
      case "showAll":
        return (
          <Button
            variant="plain"
            size="small"
            label={`Show all ${row.label.toLowerCase()}`}
            onPress={() => onShowAll(row.kind)}
            style={styles.showAll}
          />
        );
      default:
        return (
          <HitRow
            hit={row}
            query={shownParameters.q}
            showsSession={shownParameters.sessionId === undefined}
            onOpen={onOpenHit}
          />
        );
    }
  }

  function renderFooter() {
    if (search.isFetchingNextPage) return <ListSkeleton rowCount={2} avatarSize={36} />;
    if (!search.isFetchNextPageError) return null;
    const action = { label: "Retry", onPress: () => void search.fetchNextPage() };
    return <Banner tone="danger" message="Couldn't load more results." action={action} />;
  }

  // A scroll view keeps these states at the top, above the keyboard.
  if (rows.length === 0) {
    return (
      <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
        {pages && !search.isPlaceholderData ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No results"
            message={formatEmptyMessage(parameters.q, onClearFilters !== undefined)}
            action={onClearFilters && { label: "Clear filters", onPress: onClearFilters }}
          />
        ) : (
          <LoadState
            query={search}
            skeleton={<ListSkeleton avatarSize={36} />}
            offlineMessage="Check your connection, then search again."
          />
        )}
      </ScrollView>
    );
  }

  return (
    <RecyclerList
      // A new key resets the scroll offset for new results.
      key={JSON.stringify(shownParameters)}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      // A refetch can add hits above those that the user is reading.
      maintainVisibleContentPosition={{ disabled: false }}
      ListFooterComponent={renderFooter()}
      onEndReached={() => {
        if (search.hasNextPage && !search.isFetchingNextPage) void search.fetchNextPage();
      }}
      aria-busy={search.isPlaceholderData}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={search.isPlaceholderData ? styles.outdated : undefined}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the label with the hits' text.
  showAll: { alignSelf: "flex-start", marginLeft: 52 },
  outdated: { opacity: 0.6 },
});
