import { useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import type { CalendarEvent, Task } from "../../api/types";
import { useIsOffline } from "../../client/hooks/useClient";
import { Banner } from "../../ui/Banner";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { useNow } from "../../ui/useNow";
import { AgendaMode } from "./agenda/AgendaMode";
import { CalendarToolbar } from "./CalendarToolbar";
import { filterByDay, listEntries, type CalendarEntry } from "./entries";
import type { ModeProps } from "./modeProps";
import { MonthMode } from "./MonthMode";
import type { CalendarRange } from "./periods";
import { TimelineMode } from "./TimelineMode";
import { TodayButton } from "./TodayButton";
import { useCalendarPosition } from "./useCalendarPosition";

export type { CalendarRange };

export interface CalendarProps {
  /** Outside the visible range, only overdue tasks are shown. */
  events: readonly CalendarEvent[];
  tasks: readonly Task[];
  /** The request for the visible range. */
  query: { error: unknown; refetch: () => Promise<unknown> };
  /** Whether `events` and `tasks` include everything in the visible range. */
  isComplete: boolean;
  /** Called on mount and when the visible range changes. Must be referentially stable. */
  onRangeChange: (range: CalendarRange) => void;
  onEventPress: (event: CalendarEvent) => void;
  onTaskPress: (task: Task) => void;
  /** Omit for a read-only calendar. */
  onCreateEvent?: (startAt: Date) => void;
  /** Omit where the user cannot add a task. */
  onCreateTask?: (day: Date) => void;
  /** For a calendar that spans sessions: the session name in each agenda row. */
  getSessionName?: (sessionId: string) => string | undefined;
}

/** Events and due tasks as an agenda, and by month, week and day. The caller loads them. */
export function Calendar({
  events,
  tasks,
  query,
  isComplete,
  onRangeChange,
  onEventPress,
  onTaskPress,
  onCreateEvent,
  onCreateTask,
  getSessionName,
}: CalendarProps) {
  const now = useNow();
  const isOffline = useIsOffline();
  const position = useCalendarPosition(now);
  const { period, selectDay } = position;
  const entries = useMemo(() => listEntries(events, tasks), [events, tasks]);

  const { from, to } = position.range;
  useEffect(() => onRangeChange({ from, to }), [from, to, onRangeChange]);

  const openEntry = useLatestCallback((entry: CalendarEntry) =>
    entry.kind === "event" ? onEventPress(entry.event) : onTaskPress(entry.task),
  );
  const modeProps: ModeProps = {
    period,
    now,
    entries,
    onDateChange: selectDay,
    onEntryPress: openEntry,
    onCreateEvent,
  };
  const isLoading = !isComplete && !query.error;
  const loadState = <LoadState query={query} skeleton={<ListSkeleton rowCount={3} />} />;
  // The empty list of an incomplete month renders the error itself.
  const isDayListEmpty = period.mode === "month" && filterByDay(entries, period.date).length === 0;
  const hasErrorBanner = Boolean(query.error) && (isComplete || !isDayListEmpty);

  function renderMode() {
    switch (period.mode) {
      case "agenda":
        return (
          <AgendaMode
            {...modeProps}
            key={position.selectionCount}
            dayCount={position.agendaDayCount}
            isComplete={isComplete}
            isLoading={isLoading}
            getSessionName={getSessionName}
            onLoadMore={position.extendAgenda}
            onTopDayChange={position.setAgendaTopDay}
          />
        );
      case "month":
        return (
          <MonthMode
            {...modeProps}
            onCreateTask={onCreateTask}
            getSessionName={getSessionName}
            loadState={isComplete ? undefined : loadState}
          />
        );
      default:
        return (
          <TimelineMode
            {...modeProps}
            key={period.mode}
            isLoading={isLoading}
            onDayPress={position.openDay}
          />
        );
    }
  }

  return (
    <View style={styles.calendar}>
      {hasErrorBanner && isOffline && !isComplete && (
        <Banner
          tone="neutral"
          message="These days are not saved on your phone. Events and tasks may be missing."
        />
      )}
      {hasErrorBanner && !isOffline && (
        <Banner
          message="Couldn't load these days."
          action={{ label: "Retry", onPress: () => void query.refetch() }}
        />
      )}
      <CalendarToolbar
        period={position.scrolledPeriod}
        onModeChange={position.selectMode}
        onDateChange={selectDay}
      />
      {renderMode()}
      {!position.isTodayVisible && <TodayButton onPress={() => selectDay(now)} />}
    </View>
  );
}

const styles = StyleSheet.create({ calendar: { flex: 1 } });
