import { isSameDay } from "date-fns/isSameDay";
import { StyleSheet, View } from "react-native";

import { formatDate, formatLongDate } from "../../lib/dateFormat";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { DayNumber } from "./DayNumber";
import { EntryBlockView } from "./EntryBlockView";
import type { ModeProps } from "./modeProps";
import { listVisibleDays } from "./periods";
import { countLanes, layOutAllDayRow } from "./timelineLayout";
import { BLOCK_GAP, type TimelineMetrics } from "./useTimelineMetrics";

export const MAX_ALL_DAY_LANES = 3;

interface TimelineHeaderProps extends Pick<
  ModeProps,
  "period" | "now" | "entries" | "onEntryPress"
> {
  metrics: TimelineMetrics;
  onDayPress: (day: Date) => void;
}

/** The days of a week, and the all-day entries of a week or day. */
export function TimelineHeader(props: TimelineHeaderProps) {
  const { period, now, entries, metrics, onDayPress, onEntryPress } = props;
  const { dayWidth, allDayLaneHeight, isCompact } = metrics;
  const days = listVisibleDays(period);
  const blocks = layOutAllDayRow(entries, days, MAX_ALL_DAY_LANES);
  const laneCount = countLanes(blocks);
  const laneSlop = Math.max(0, MIN_TOUCH_SIZE - allDayLaneHeight + BLOCK_GAP) / 2;

  return (
    <View>
      {period.mode === "week" && (
        <View style={styles.days}>
          {days.map((day) => (
            <Touchable
              key={day.getDay()}
              role="button"
              aria-label={`Show ${formatLongDate(day)}`}
              onPress={() => onDayPress(day)}
              style={[styles.day, { width: dayWidth }]}
            >
              <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatDate(day, { weekday: "narrow" })}
              </Text>
              <DayNumber day={day} isToday={isSameDay(day, now)} />
            </Touchable>
          ))}
        </View>
      )}
      <View style={{ height: laneCount * allDayLaneHeight }}>
        {blocks.map(({ items, start, end, lane }) => (
          <EntryBlockView
            key={`${items[0].id}:${start}`}
            entries={items}
            isCompact={isCompact}
            // Slop between lanes would take the taps of the block above.
            hitSlop={{
              top: lane === 0 ? laneSlop : 0,
              bottom: lane === laneCount - 1 ? laneSlop : 0,
            }}
            frame={{
              top: lane * allDayLaneHeight,
              left: start * dayWidth + BLOCK_GAP / 2,
              width: (end - start) * dayWidth - BLOCK_GAP,
              height: allDayLaneHeight - BLOCK_GAP,
            }}
            onEntryPress={onEntryPress}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", paddingVertical: spacing.xs },
  day: { minWidth: 0, alignItems: "center", gap: 2 },
});
