import { useNavigation, useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import AtSign from "lucide-react-native/icons/at-sign";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useMemo, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { formatDayLabel } from "../../lib/dateFormat";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { RecyclerList } from "../../ui/RecyclerList";
import { SectionHeader } from "../../ui/SectionHeader";
import type { FeedFilter } from "../../client/feed";
import { useNow } from "../../ui/useNow";
import { useRefreshProps } from "../../ui/useRefreshProps";
import { buildFeedRows, type FeedRow } from "./feedEntry";
import { useFeed } from "./feedQueries";
import { NotificationRow } from "./NotificationRow";
import { PushPermissionCard } from "./PushPermissionCard";
import { useEntryActions } from "./useEntryActions";

const EMPTY_STATES = {
  all: {
    icon: Bell,
    title: "No notifications yet",
    message: "Reminders, messages, mentions, tasks and shared sessions show up here.",
  },
  unread: {
    icon: CheckCheck,
    tone: "success",
    title: "You're all caught up",
    message: "Nothing new needs your attention.",
  },
  mentions: {
    icon: AtSign,
    title: "No mentions yet",
    message: "When someone @mentions you, it shows up here.",
  },
} as const;

export function FeedList({ filter }: { filter: FeedFilter }) {
  const navigation = useNavigation();
  const feed = useFeed(filter);
  const now = useNow();
  const { openEntry, showEntryMenu } = useEntryActions();
  const refreshProps = useRefreshProps(feed.refetch);
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(listRef);
  const rows = useMemo(
    () => feed.data && buildFeedRows(feed.data.pages.flatMap((page) => page.results)),
    [feed.data],
  );

  function loadNextPage() {
    if (feed.hasNextPage && !feed.isFetchingNextPage) void feed.fetchNextPage();
  }

  function renderFooter() {
    if (!feed.hasNextPage) return null;
    if (feed.isFetchingNextPage) return <ListSkeleton rowCount={2} avatarSize={40} />;
    return <Button variant="plain" label="Load older notifications" onPress={loadNextPage} />;
  }

  if (!rows) return <LoadState query={feed} skeleton={<ListSkeleton avatarSize={40} />} />;
  if (rows.length === 0) {
    const openSessions = () => navigation.navigate("Home", { screen: "Sessions" });
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <PushPermissionCard />
        <EmptyState
          {...EMPTY_STATES[filter]}
          action={{ label: "Go to Sessions", onPress: openSessions }}
        />
      </ScrollView>
    );
  }
  return (
    <RecyclerList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === "day" ? (
          <SectionHeader title={formatDayLabel(row.date, now)} />
        ) : (
          <NotificationRow
            entry={row.entry}
            now={now}
            onPress={openEntry}
            onLongPress={showEntryMenu}
          />
        )
      }
      // At the top, a new entry scrolls into view instead of staying above it.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 40 }}
      ListHeaderComponent={PushPermissionCard}
      ListFooterComponent={renderFooter()}
      {...refreshProps}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
