import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { shallow } from "zustand/shallow";

import { formatDate, formatLongDate } from "../../lib/dateFormat";
import { pluralize } from "../../lib/text";
import { useTheme } from "../../theme/ThemeProvider";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { Dot } from "../../ui/Dot";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { DayNumber } from "./DayNumber";
import { filterByDay, type CalendarEntry } from "./entries";
import { getEntryColors } from "./entryColors";
import { DAYS_PER_WEEK, listVisibleDays, type Period } from "./periods";

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 5;

interface MonthGridProps {
  month: Period;
  selectedDay: Date;
  today: Date;
  entries?: readonly CalendarEntry[];
  onDayPress: (day: Date) => void;
  onDayLongPress?: (day: Date) => void;
}

export function MonthGrid(props: MonthGridProps) {
  const { month, selectedDay, today, entries = [], onDayLongPress } = props;
  const handlePress = useLatestCallback(props.onDayPress);
  const handleLongPress = useLatestCallback((day: Date) => onDayLongPress?.(day));
  const days = listVisibleDays(month);
  const weeks = Array.from({ length: days.length / DAYS_PER_WEEK }, (_, index) =>
    days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <Text
            key={day.getDay()}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(day, { weekday: "narrow" })}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day) => (
            <DayCell
              key={day.getDay()}
              day={day}
              isInMonth={isSameMonth(day, month.date)}
              isToday={isSameDay(day, today)}
              isSelected={isSameDay(day, selectedDay)}
              dayEntries={filterByDay(entries, day)}
              onDayPress={handlePress}
              onDayLongPress={onDayLongPress && handleLongPress}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps extends Pick<MonthGridProps, "onDayPress" | "onDayLongPress"> {
  day: Date;
  isInMonth: boolean;
  isToday: boolean;
  isSelected: boolean;
  dayEntries: CalendarEntry[];
}

function Cell(props: DayCellProps) {
  const { day, isInMonth, isToday, isSelected, dayEntries, onDayPress, onDayLongPress } = props;
  const theme = useTheme();
  const taskCount = dayEntries.filter(({ kind }) => kind === "task").length;
  const eventCount = dayEntries.length - taskCount;
  const labelParts = [
    formatLongDate(day),
    isToday && "today",
    eventCount > 0 && pluralize(eventCount, "event"),
    taskCount > 0 && `${pluralize(taskCount, "task")} due`,
  ];

  return (
    <Touchable
      role="button"
      aria-label={labelParts.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      onPress={() => onDayPress(day)}
      onLongPress={onDayLongPress && (() => onDayLongPress(day))}
      style={styles.cell}
    >
      <DayNumber day={day} isToday={isToday} isSelected={isSelected} isMuted={!isInMonth} />
      <View style={styles.dots}>
        {dayEntries.slice(0, MAX_DOT_COUNT).map((entry) => (
          <Dot key={entry.id} size={DOT_SIZE} color={getEntryColors(entry, theme).solid} />
        ))}
      </View>
    </Touchable>
  );
}

/** `day` and `dayEntries` are new objects in each render of the grid. */
const DayCell = memo(
  Cell,
  (
    { day: previousDay, dayEntries: previousEntries, ...previousProps },
    { day, dayEntries, ...props },
  ) =>
    previousDay.getTime() === day.getTime() &&
    shallow(previousEntries, dayEntries) &&
    shallow(previousProps, props),
);

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 6, paddingBottom: spacing.xs },
  week: { flexDirection: "row" },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  cell: { flex: 1, height: 50, alignItems: "center", gap: 3 },
  dots: { height: DOT_SIZE, flexDirection: "row", gap: 2 },
});
