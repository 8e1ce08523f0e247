import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { formatShortDayLabel, formatTime, formatTimeRange } from "../../lib/dateFormat";
import { useTheme } from "../../theme/ThemeProvider";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius } from "../../theme/tokens";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import type { CalendarEntry } from "./entries";
import { getEntryColors, isCompleted } from "./entryColors";
import { formatSchedule } from "./entryText";
import type { EntryBlock } from "./timelineLayout";

/** Below this width a block has small text and no icon, stripe or time. */
const MIN_REGULAR_WIDTH = 72;
/** Below this width a line would hold two or three letters, so the title runs vertically. */
const MIN_HORIZONTAL_WIDTH = 32;
const REGULAR_LINE_HEIGHT = 18;
const SMALL_LINE_HEIGHT = 13;
const VERTICAL_PADDING = 3;

export interface Frame {
  top: number;
  left: number;
  width: number;
  height: number;
}

interface EntryBlockViewProps {
  entries: EntryBlock["items"];
  frame: Frame;
  onEntryPress: (entry: CalendarEntry) => void;
}

function formatEntryLabel(entry: CalendarEntry): string {
  return `${entry.title}, ${formatShortDayLabel(entry.start)}, ${formatSchedule(entry)}`;
}

/** One entry on the timeline, or a count that opens the entries that did not fit. */
export function EntryBlockView({ entries, frame, onEntryPress }: EntryBlockViewProps) {
  const theme = useTheme();
  const [entry] = entries;
  const isOverflow = entries.length > 1;
  const { text, background, solid } = isOverflow
    ? theme.tones.neutral
    : getEntryColors(entry, theme);
  const hasStripe = !isOverflow && !entry.isAllDay && frame.width >= MIN_REGULAR_WIDTH;
  const verticalSlop = Math.max(0, (MIN_TOUCH_SIZE - frame.height) / 2);

  function showEntries() {
    showActionSheet({
      title: `${entries.length} more`,
      actions: entries.map((item) => ({
        label: item.title,
        description: formatSchedule(item),
        onPress: () => onEntryPress(item),
      })),
    });
  }

  return (
    <Touchable
      role="button"
      aria-label={isOverflow ? `${entries.length} more` : formatEntryLabel(entry)}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      onPress={isOverflow ? showEntries : () => onEntryPress(entry)}
      style={[styles.block, frame, { backgroundColor: background }]}
    >
      {hasStripe && <View style={[styles.stripe, { backgroundColor: solid }]} />}
      {isOverflow ? (
        <Text
          weight="semibold"
          align="center"
          allowFontScaling={false}
          style={[styles.smallText, styles.count, { color: text }]}
        >
          {`+${entries.length}`}
        </Text>
      ) : (
        <BlockContent entry={entry} frame={frame} color={text} />
      )}
    </Touchable>
  );
}

interface BlockContentProps {
  entry: CalendarEntry;
  frame: Frame;
  color: string;
}

function BlockContent({ entry, frame: { width, height }, color }: BlockContentProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const textProps = { maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  const titleStyle = [{ color }, isCompleted(entry) && styles.struck];

  function countLines(lineHeight: number): number {
    return Math.max(1, Math.floor((height - 2 * VERTICAL_PADDING) / (lineHeight * fontScale)));
  }

  if (width < MIN_REGULAR_WIDTH) {
    const isVertical = width < MIN_HORIZONTAL_WIDTH;
    const rotatedFrame = {
      width: height,
      height: width,
      top: (height - width) / 2,
      left: (width - height) / 2,
    };
    return (
      <View style={isVertical ? [styles.rotated, rotatedFrame] : styles.smallContent}>
        <Text
          {...textProps}
          weight="semibold"
          numberOfLines={isVertical ? 1 : countLines(SMALL_LINE_HEIGHT)}
          ellipsizeMode="clip"
          style={[styles.smallText, titleStyle]}
        >
          {entry.title}
        </Text>
      </View>
    );
  }

  const lineCount = countLines(REGULAR_LINE_HEIGHT);
  const hasTime = lineCount > 1;
  const TaskIcon = isCompleted(entry) ? CircleCheck : Circle;
  return (
    <View style={styles.content}>
      <View style={styles.titleRow}>
        {entry.kind === "task" && <TaskIcon size={14} color={color} aria-hidden />}
        <Text
          {...textProps}
          variant="secondary"
          weight="semibold"
          numberOfLines={hasTime ? lineCount - 1 : 1}
          style={[styles.title, titleStyle]}
        >
          {entry.title}
        </Text>
      </View>
      {hasTime && (
        <Text {...textProps} variant="caption" numberOfLines={1} style={{ color }}>
          {width < 2 * MIN_REGULAR_WIDTH
            ? formatTime(entry.start)
            : formatTimeRange(entry.start, entry.end)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    minWidth: 0,
    minHeight: 0,
    justifyContent: "flex-start",
    overflow: "hidden",
    borderRadius: radius.tag,
  },
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 3 },
  content: { paddingTop: VERTICAL_PADDING + 1, paddingLeft: 10, paddingRight: 4 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 5 },
  title: { flex: 1 },
  smallContent: { paddingTop: VERTICAL_PADDING, paddingLeft: 3, paddingRight: 1 },
  smallText: { fontSize: 11, lineHeight: SMALL_LINE_HEIGHT, letterSpacing: -0.2 },
  rotated: {
    position: "absolute",
    justifyContent: "center",
    paddingLeft: 4,
    transform: [{ rotate: "90deg" }],
  },
  count: { paddingTop: 6 },
  struck: { textDecorationLine: "line-through" },
});
