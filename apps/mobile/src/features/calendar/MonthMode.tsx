import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { formatLongDate } from "../../lib/dateFormat";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { Divider } from "../../ui/Divider";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../ui/FloatingButton";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { RecyclerList } from "../../ui/RecyclerList";
import { Text } from "../../ui/Text";
import { AgendaRow } from "./agenda/AgendaRow";
import { filterByDay } from "./entries";
import { getDefaultStart } from "./eventValues";
import type { ModeProps } from "./modeProps";
import { MonthGrid } from "./MonthGrid";
import { PeriodPages } from "./PeriodPages";
import { usePeriodSwipe } from "./usePeriodSwipe";

interface MonthModeProps extends ModeProps {
  /** Replaces the empty agenda while the month has not loaded. */
  loadState?: ReactElement;
  getSessionName?: (sessionId: string) => string | undefined;
  onCreateTask?: (day: Date) => void;
}

/** The month grid above the agenda of the selected day. */
export function MonthMode({
  period,
  now,
  entries,
  loadState,
  getSessionName,
  onDateChange,
  onEntryPress,
  onCreateEvent,
  onCreateTask,
}: MonthModeProps) {
  const swipe = usePeriodSwipe(period, useWindowDimensions().width, onDateChange);
  const selectedDay = period.date;
  const createEventOnDay =
    onCreateEvent && ((day: Date) => onCreateEvent(getDefaultStart(day, now)));

  const header = (
    <>
      <GestureDetector gesture={swipe.gesture}>
        <View testID="period-swipe" collapsable={false}>
          <PeriodPages
            swipe={swipe}
            renderPage={(month) => (
              <MonthGrid
                month={month}
                selectedDay={selectedDay}
                today={now}
                entries={entries}
                onDayPress={swipe.guardPress(onDateChange)}
                onDayLongPress={createEventOnDay && swipe.guardPress(createEventOnDay)}
              />
            )}
          />
        </View>
      </GestureDetector>
      <Divider />
      <View style={styles.dayRow}>
        <Text role="heading" variant="secondary" weight="semibold" color="muted" style={styles.day}>
          {formatLongDate(selectedDay)}
        </Text>
        {onCreateTask && (
          <Button
            variant="plain"
            size="small"
            icon={Plus}
            label="Task"
            accessibilityLabel="Add a task on this day"
            onPress={() => onCreateTask(selectedDay)}
          />
        )}
      </View>
    </>
  );
  const emptyAgenda = (
    <ListRow
      leading={<IconTile icon={CalendarDays} tone="event" />}
      title="Nothing planned"
      subtitle={createEventOnDay ? "Tap to add an event." : "Events and due tasks show here."}
      onPress={createEventOnDay && (() => createEventOnDay(selectedDay))}
    />
  );

  return (
    <>
      <RecyclerList
        data={filterByDay(entries, selectedDay)}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <AgendaRow
            entry={item}
            day={selectedDay}
            now={now}
            sessionName={getSessionName?.(item.sessionId)}
            onPress={onEntryPress}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={loadState ?? emptyAgenda}
        contentContainerStyle={styles.content}
      />
      {createEventOnDay && (
        <FloatingButton
          label="Event"
          accessibilityLabel="New event"
          onPress={() => createEventOnDay(selectedDay)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  dayRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
  },
  day: { flex: 1, paddingHorizontal: spacing.gutter },
});
