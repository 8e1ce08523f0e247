import { minutesInHour } from "date-fns/constants";
import { isSameDay } from "date-fns/isSameDay";
import { setHours } from "date-fns/setHours";
import { View } from "react-native";

import { formatShortDayLabel } from "../../lib/dateFormat";
import { createStyles } from "../../theme/createStyles";
import { Touchable } from "../../ui/Touchable";
import { EntryBlockView } from "./EntryBlockView";
import type { ModeProps } from "./modeProps";
import { getMinuteOfDay, layOutDay } from "./timelineLayout";
import { BLOCK_GAP, type TimelineMetrics } from "./useTimelineMetrics";

const NOW_DOT_SIZE = 8;

interface DayColumnProps extends Omit<ModeProps, "period" | "onDateChange"> {
  day: Date;
  hourLabels: string[];
  metrics: TimelineMetrics;
}

/** One day of the timeline: its empty slots, its timed entries and the current-time line. */
export function DayColumn({
  day,
  now,
  entries,
  hourLabels,
  metrics: { dayWidth, hourHeight, maxLaneCount, isCompact },
  onEntryPress,
  onCreateEvent,
}: DayColumnProps) {
  const styles = useStyles();
  const minuteHeight = hourHeight / minutesInHour;
  const dayLabel = formatShortDayLabel(day);

  return (
    <View style={{ width: dayWidth, height: hourLabels.length * hourHeight }}>
      {isCompact && <View style={styles.divider} />}
      {onCreateEvent &&
        hourLabels.map((hourLabel, hour) => (
          <Touchable
            key={hour}
            role="button"
            aria-label={`Add an event: ${dayLabel}, ${hourLabel}`}
            feedback="highlight"
            onPress={() => onCreateEvent(setHours(day, hour))}
            style={styles.slot}
          />
        ))}
      {layOutDay(entries, day, maxLaneCount).map((block) => (
        <EntryBlockView
          key={block.items[0].id}
          entries={block.items}
          isCompact={isCompact}
          frame={{
            top: block.start * minuteHeight + BLOCK_GAP / 2,
            left: (block.lane / block.laneCount) * dayWidth + BLOCK_GAP / 2,
            width: (block.laneSpan / block.laneCount) * dayWidth - BLOCK_GAP,
            height: (block.end - block.start) * minuteHeight - BLOCK_GAP,
          }}
          onEntryPress={onEntryPress}
        />
      ))}
      {isSameDay(day, now) && (
        <View
          testID="current-time-line"
          style={[styles.nowLine, { top: getMinuteOfDay(now) * minuteHeight - 1 }]}
        >
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  divider: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: colors.fill },
  slot: { flex: 1, minWidth: 0 },
  nowLine: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 2,
    justifyContent: "center",
    pointerEvents: "none",
    backgroundColor: tones.danger.solid,
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: NOW_DOT_SIZE / 2,
    backgroundColor: tones.danger.solid,
  },
}));
