import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { StyleSheet, View } from "react-native";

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

export function MonthGrid({ month, entries = [], ...cellProps }: MonthGridProps) {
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
              {...cellProps}
              key={day.getDay()}
              day={day}
              isInMonth={isSameMonth(day, month.date)}
              dayEntries={filterByDay(entries, day)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps extends Omit<MonthGridProps, "month" | "entries"> {
  day: Date;
  isInMonth: boolean;
  dayEntries: CalendarEntry[];
}

function DayCell(props: DayCellProps) {
  const { day, isInMonth, dayEntries, selectedDay, today, onDayPress, onDayLongPress } = props;
  const theme = useTheme();
  const isToday = isSameDay(day, today);
  const isSelected = isSameDay(day, selectedDay);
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

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 6, paddingBottom: spacing.xs },
  week: { flexDirection: "row" },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  cell: { flex: 1, height: 50, alignItems: "center", gap: 3 },
  dots: { height: DOT_SIZE, flexDirection: "row", gap: 2 },
});
