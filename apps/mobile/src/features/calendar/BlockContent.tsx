import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { formatTime } from "../../lib/dateFormat";
import { COMPACT_FONT_SCALE, typography } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import type { CalendarEntry } from "./entries";
import { isCompleted } from "./entryColors";
import { countDays, formatBlockTime, formatSchedule } from "./entryText";

const PADDING = 4;
/** A narrower block shows only the start time. */
const MIN_TIME_RANGE_WIDTH = 144;
const MIN_INLINE_TIME_WIDTH = 220;
const COMPACT_LINE_HEIGHT = 13;
/** The average width of a character of compact text. */
const COMPACT_CHARACTER_WIDTH = 5.4;

export interface Frame {
  top: number;
  left: number;
  width: number;
  height: number;
}

interface BlockContentProps {
  entry: CalendarEntry;
  /** The day of a block on the timeline. Undefined in the all-day row. */
  day: Date | undefined;
  frame: Frame;
  color: string;
}

function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
}

function countLines(height: number, lineHeight: number): number {
  return Math.max(1, Math.floor((height - PADDING) / lineHeight));
}

/** A block that continues from midnight is labelled at its end, because its top is rarely on screen. */
function isLabelledAtEnd({ entry, day }: BlockContentProps): boolean {
  return day !== undefined && entry.start < day;
}

function formatTimeLabel({ entry, day, frame }: BlockContentProps): string | undefined {
  if (entry.isAllDay) return undefined;
  if (!day) return formatSchedule(entry);
  const isStartOnly =
    entry.kind === "task" || (frame.width < MIN_TIME_RANGE_WIDTH && countDays(entry) === 1);
  return isStartOnly ? formatTime(entry.start) : formatBlockTime(entry, day);
}

/** The title, with the time on a second line, or beside it in a wide block of one line. */
export function BlockContent(props: BlockContentProps) {
  const { entry, frame, color } = props;
  const lineHeight = typography.secondary.lineHeight * useFontScale();
  const lineCount = countLines(frame.height, lineHeight);
  const isSingleLine = lineCount === 1;
  const TaskIcon = isCompleted(entry) ? CircleCheck : Circle;
  const timeLabel = formatTimeLabel(props);
  const time = timeLabel !== undefined && (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={{ color }}
    >
      {timeLabel}
    </Text>
  );
  return (
    <View
      style={[
        styles.content,
        isLabelledAtEnd(props) && styles.atEnd,
        isSingleLine && styles.singleLine,
      ]}
    >
      <View style={styles.titleRow}>
        {entry.kind === "task" && <TaskIcon size={14} color={color} aria-hidden />}
        <Text
          variant={frame.height < lineHeight ? "caption" : "secondary"}
          weight="semibold"
          numberOfLines={Math.max(1, lineCount - 1)}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.title, { color }, isCompleted(entry) && styles.struck]}
        >
          {entry.title}
        </Text>
        {isSingleLine && frame.width >= MIN_INLINE_TIME_WIDTH && time}
      </View>
      {!isSingleLine && time}
    </View>
  );
}

/** The title alone. It is rotated in a tall block where a word would otherwise be broken. */
export function CompactBlockContent(props: BlockContentProps) {
  const {
    entry,
    frame: { width, height },
    color,
  } = props;
  const fontScale = useFontScale();
  const longestWordLength = Math.max(...entry.title.split(/[\s-]/).map((word) => word.length));
  const longestWordWidth = longestWordLength * COMPACT_CHARACTER_WIDTH * fontScale + PADDING;
  const isRotated = longestWordWidth > width && height > width;
  const lineCount = countLines(isRotated ? width : height, COMPACT_LINE_HEIGHT * fontScale);
  const isAtEnd = isLabelledAtEnd(props);
  const rotatedFrame = {
    width: height,
    height: width,
    top: (height - width) / 2,
    left: (width - height) / 2,
  };
  return (
    <View
      style={
        isRotated
          ? [styles.rotated, rotatedFrame, isAtEnd && styles.rotatedAtEnd]
          : [styles.compactContent, isAtEnd && styles.atEnd, lineCount === 1 && styles.singleLine]
      }
    >
      <Text
        weight="semibold"
        numberOfLines={lineCount}
        ellipsizeMode="clip"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.compactTitle, { color }, isCompleted(entry) && styles.struck]}
      >
        {entry.title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: PADDING, paddingRight: PADDING, paddingLeft: 10 },
  atEnd: { justifyContent: "flex-end" },
  singleLine: { justifyContent: "center", paddingVertical: 0 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 5 },
  title: { flexShrink: 1 },
  compactContent: { flex: 1, paddingVertical: PADDING, paddingLeft: PADDING - 1 },
  compactTitle: { fontSize: 11, lineHeight: COMPACT_LINE_HEIGHT, letterSpacing: -0.2 },
  rotated: {
    position: "absolute",
    justifyContent: "center",
    paddingHorizontal: PADDING,
    transform: [{ rotate: "90deg" }],
  },
  rotatedAtEnd: { alignItems: "flex-end" },
  struck: { textDecorationLine: "line-through" },
});
