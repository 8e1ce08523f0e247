import { useNavigation, useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { formatNumber } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { RecyclerList } from "../../ui/RecyclerList";
import { SectionHeader } from "../../ui/SectionHeader";
import { useNow } from "../../ui/useNow";
import { useRefreshProps } from "../../ui/useRefreshProps";
import type { Figure, Overview, PersonLoad, Scope, SessionProgress } from "./figures";
import { PersonRow } from "./PersonRow";
import { SessionProgressRow } from "./SessionProgressRow";
import { TotalTiles } from "./TotalTiles";

/** More people than this wait behind "Show all", so that the sessions stay within reach. */
const COLLAPSED_PERSON_COUNT = 6;
/** A load below this never fills its bar, so that one task does not look like an overload. */
const MIN_FULL_BAR_COUNT = 10;

type ListItem =
  | { type: "peopleHeader" | "sessionsHeader"; key: string }
  | { type: "person"; key: string; load: PersonLoad }
  | { type: "session"; key: string; progress: SessionProgress };

interface OverviewListProps {
  overview: Overview;
  accountId: string | undefined;
  onRefresh: () => Promise<unknown>;
}

function toListItems(people: PersonLoad[], sessions: SessionProgress[]): ListItem[] {
  return [
    { type: "peopleHeader", key: "people" },
    ...people.map((load) => ({ type: "person" as const, key: load.userId, load })),
    { type: "sessionsHeader", key: "sessions" },
    ...sessions.map((progress) => ({
      type: "session" as const,
      key: progress.sessionId,
      progress,
    })),
  ];
}

function formatTitle(title: string, listedCount: number, totalCount: number): string {
  return listedCount < totalCount
    ? `${title} · the busiest ${listedCount} of ${formatNumber(totalCount)}`
    : title;
}

export function OverviewList({ overview, accountId, onRefresh }: OverviewListProps) {
  const { counts, people, personCount, sessions, sessionCount } = overview;
  const navigation = useNavigation();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const refreshProps = useRefreshProps(onRefresh);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const visiblePeople = isExpanded ? people : people.slice(0, COLLAPSED_PERSON_COUNT);
  const fullCount = Math.max(MIN_FULL_BAR_COUNT, ...people.map(({ open }) => open));

  function openTasks(figure: Figure, scope: Scope) {
    navigation.navigate("TeamTasks", { figure, ...scope });
  }

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case "peopleHeader":
        return (
          <SectionHeader
            title={formatTitle("People", people.length, personCount)}
            action={
              people.length > COLLAPSED_PERSON_COUNT && (
                <Button
                  variant="plain"
                  size="small"
                  label={isExpanded ? "Show fewer" : `Show all ${people.length}`}
                  onPress={() => setIsExpanded(!isExpanded)}
                />
              )
            }
          />
        );
      case "sessionsHeader":
        return <SectionHeader title={formatTitle("Sessions", sessions.length, sessionCount)} />;
      case "person":
        return (
          <PersonRow
            load={item.load}
            fullCount={fullCount}
            onPress={() => openTasks("open", { accountId, assigneeId: item.load.userId })}
          />
        );
      case "session": {
        const { sessionId, open } = item.progress;
        return (
          <SessionProgressRow
            progress={item.progress}
            now={now}
            onPress={() => openTasks(open > 0 ? "open" : "completed", { sessionId })}
          />
        );
      }
    }
  }

  return (
    <RecyclerList
      ref={listRef}
      data={toListItems(visiblePeople, sessions)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={
        <TotalTiles counts={counts} onPress={(figure) => openTasks(figure, { accountId })} />
      }
      {...refreshProps}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
