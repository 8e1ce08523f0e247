import { startOfDay } from "date-fns/startOfDay";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { CalendarEvent, Task } from "../../api/types";
import { useIsOffline } from "../../client/hooks/useClient";
import { getFirstDayOfWeek } from "../../lib/deviceLocale";
import { Banner } from "../../ui/Banner";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { useNow } from "../../ui/useNow";
import { CalendarToolbar } from "./CalendarToolbar";
import { filterByDay, listEntries } from "./entries";
import type { ModeProps } from "./modeProps";
import { MonthMode } from "./MonthMode";
import { getVisibleRange, type CalendarMode, type CalendarRange } from "./periods";
import { TimelineMode } from "./TimelineMode";

export type { CalendarRange };

export interface CalendarProps {
  /** Events and tasks outside the visible range are ignored. */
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
  /** For a calendar that spans sessions: the session name in each agenda row. */
  getSessionName?: (sessionId: string) => string | undefined;
}

/** Events and due tasks by month, week and day. The caller loads them. */
export function Calendar({
  events,
  tasks,
  query,
  isComplete,
  onRangeChange,
  onEventPress,
  onTaskPress,
  onCreateEvent,
  getSessionName,
}: CalendarProps) {
  const now = useNow();
  const isOffline = useIsOffline();
  const [mode, setMode] = useState<CalendarMode>("month");
  const [selectedDay, setSelectedDay] = useState(() => startOfDay(now));
  const entries = useMemo(() => listEntries(events, tasks), [events, tasks]);
  const period = { mode, date: selectedDay, weekStartsOn: getFirstDayOfWeek() };

  const { from, to } = getVisibleRange(period);
  useEffect(() => onRangeChange({ from, to }), [from, to, onRangeChange]);

  function selectDay(date: Date) {
    setSelectedDay(startOfDay(date));
  }

  function showDay(day: Date) {
    selectDay(day);
    setMode("day");
  }

  const modeProps: ModeProps = {
    period,
    now,
    entries,
    onDateChange: selectDay,
    onEntryPress: (entry) =>
      entry.kind === "event" ? onEventPress(entry.event) : onTaskPress(entry.task),
    onCreateEvent,
  };
  // The empty agenda of an incomplete month renders the error itself.
  const isAgendaEmpty = mode === "month" && filterByDay(entries, selectedDay).length === 0;
  const hasErrorBanner = Boolean(query.error) && (isComplete || !isAgendaEmpty);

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
      <CalendarToolbar period={period} onModeChange={setMode} onDateChange={selectDay} />
      {mode === "month" ? (
        <MonthMode
          {...modeProps}
          getSessionName={getSessionName}
          loadState={
            isComplete ? undefined : (
              <LoadState query={query} skeleton={<ListSkeleton rowCount={3} />} />
            )
          }
        />
      ) : (
        <TimelineMode
          {...modeProps}
          key={mode}
          isLoading={!isComplete && !query.error}
          onDayPress={showDay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ calendar: { flex: 1 } });
