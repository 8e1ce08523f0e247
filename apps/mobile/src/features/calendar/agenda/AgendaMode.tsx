import CalendarDays from "lucide-react-native/icons/calendar-days";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatDayLabel, formatLongDate } from "../../../lib/dateFormat";
import { formatNumber } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { EmptyState } from "../../../ui/EmptyState";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../../ui/FloatingButton";
import { ListSkeleton } from "../../../ui/ListSkeleton";
import { RecyclerList } from "../../../ui/RecyclerList";
import { Text } from "../../../ui/Text";
import { getDefaultStart } from "../eventValues";
import type { ModeProps } from "../modeProps";
import { MAX_AGENDA_DAY_COUNT, shiftDay } from "../periods";
import { AgendaFooter } from "./AgendaFooter";
import { AgendaHeader } from "./AgendaHeader";
import { listAgendaItems, type AgendaItem } from "./agendaItems";
import { AgendaRow } from "./AgendaRow";

interface AgendaModeProps extends ModeProps {
  /** The number of days from `period.date` that are requested. */
  dayCount: number;
  /** Whether `entries` has everything in those days. */
  isComplete: boolean;
  isLoading: boolean;
  getSessionName?: (sessionId: string) => string | undefined;
  /** Must be referentially stable. */
  onLoadMore: () => void;
  onTopDayChange: (day: Date) => void;
}

/** "Today · Friday 9 July" or "Monday 12 July". */
function formatDayHeader(day: Date, now: Date): string {
  const [label, date] = [formatDayLabel(day, now), formatLongDate(day, now)];
  return label === date ? date : `${label} · ${date}`;
}

/** One list of the overdue tasks and the days from `period.date`. It grows as it is scrolled. */
export function AgendaMode(props: AgendaModeProps) {
  const { period, now, entries, dayCount, isComplete, onLoadMore, onCreateEvent } = props;
  const firstDay = period.date;
  const [isOverdueExpanded, setIsOverdueExpanded] = useState(false);
  const [isEndVisible, setIsEndVisible] = useState(false);
  const items = useMemo(
    () => listAgendaItems({ entries, firstDay, dayCount, now, isOverdueExpanded }),
    [entries, firstDay, dayCount, now, isOverdueExpanded],
  );
  const headerIndices = useMemo(
    () =>
      items.flatMap(({ type }, index) =>
        type === "dayHeader" || type === "overdueHeader" ? index : [],
      ),
    [items],
  );
  const isEmpty = !items.some(({ type }) => type === "entry");
  const hasMoreDays = dayCount < MAX_AGENDA_DAY_COUNT;
  const isLoading = props.isLoading || (isComplete && hasMoreDays);

  // Unlike `onEndReached`, this also continues after a range that added no rows.
  const shouldLoadMore = isComplete && hasMoreDays && (isEndVisible || isEmpty);
  useEffect(() => {
    if (shouldLoadMore) onLoadMore();
  }, [shouldLoadMore, dayCount, onLoadMore]);

  function trackViewableItems(viewableItems: AgendaItem[]) {
    if (viewableItems[0]) props.onTopDayChange(viewableItems[0].day);
    setIsEndVisible(viewableItems.some(({ type }) => type === "footer"));
  }

  function renderItem({ item, target }: { item: AgendaItem; target: string }) {
    const isPinned = target === "StickyHeader";
    switch (item.type) {
      case "overdueHeader":
        return <AgendaHeader title="Overdue" color="danger" isPinned={isPinned} />;
      case "dayHeader":
        return <AgendaHeader title={formatDayHeader(item.day, now)} isPinned={isPinned} />;
      case "entry":
        return (
          <AgendaRow
            entry={item.entry}
            day={item.day}
            now={now}
            isOverdue={item.isOverdue}
            sessionName={props.getSessionName?.(item.entry.sessionId)}
            onPress={props.onEntryPress}
          />
        );
      case "moreOverdue":
        return (
          <Button
            variant="plain"
            size="small"
            label={`Show ${formatNumber(item.hiddenCount)} more`}
            onPress={() => setIsOverdueExpanded(true)}
          />
        );
      case "emptyDay":
        return (
          <Text color="muted" style={styles.emptyDay}>
            Nothing planned
          </Text>
        );
      case "footer":
        return (
          <AgendaFooter
            isLoading={isLoading}
            lastDay={isComplete ? shiftDay(firstDay, dayCount - 1) : undefined}
            onShowLaterDays={() => props.onDateChange(shiftDay(firstDay, dayCount))}
          />
        );
    }
  }

  function renderContent() {
    if (isEmpty && isLoading) return <ListSkeleton />;
    if (isEmpty) {
      return isComplete ? (
        <EmptyState
          icon={CalendarDays}
          tone="event"
          title="Nothing planned"
          message="Events and due tasks of the next 12 months show here."
        />
      ) : (
        <EmptyState icon={CloudOff} tone="neutral" title="The agenda hasn't loaded" />
      );
    }
    return (
      <RecyclerList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        stickyHeaderIndices={headerIndices}
        onViewableItemsChanged={({ viewableItems }) =>
          trackViewableItems(viewableItems.map(({ item }) => item))
        }
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <View testID="agenda" style={styles.agenda}>
      {renderContent()}
      {onCreateEvent && (
        <FloatingButton
          label="Event"
          accessibilityLabel="New event"
          onPress={() => onCreateEvent(getDefaultStart(firstDay, now))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  agenda: { flex: 1, paddingTop: spacing.xs },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyDay: { paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
});
