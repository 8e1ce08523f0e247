import { minutesInHour } from "date-fns/constants";
import { isSameDay } from "date-fns/isSameDay";
import { setHours } from "date-fns/setHours";
import { View } from "react-native";

import { formatShortDayLabel } from "../../lib/dateFormat";
import { createStyles } from "../../theme/createStyles";
import { MIN_TOUCH_SIZE } from "../../theme/tokens";
import { Touchable } from "../../ui/Touchable";
import { EntryBlockView } from "./EntryBlockView";
import type { ModeProps } from "./modeProps";
import { getFreeMinutes, getMinuteOfDay, layOutDay, type EntryBlock } from "./timelineLayout";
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
  const blocks = layOutDay(entries, day, maxLaneCount);

  /** Enlarges a short block's touch target, by at most half of the gap to another block. */
  function getHitSlop(block: EntryBlock) {
    const missingHeight = Math.max(0, MIN_TOUCH_SIZE - (block.end - block.start) * minuteHeight);
    const { before, after } = getFreeMinutes(block, blocks);
    return {
      top: (Math.min(missingHeight, before * minuteHeight) + BLOCK_GAP) / 2,
      bottom: (Math.min(missingHeight, after * minuteHeight) + BLOCK_GAP) / 2,
    };
  }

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
      {blocks.map((block) => (
        <EntryBlockView
          key={block.items[0].id}
          entries={block.items}
          day={day}
          isCompact={isCompact}
          hitSlop={getHitSlop(block)}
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
