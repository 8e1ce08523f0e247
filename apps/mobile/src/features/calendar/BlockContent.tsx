import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { formatTime, formatTimeRange } from "../../lib/dateFormat";
import { COMPACT_FONT_SCALE, typography } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import type { CalendarEntry } from "./entries";
import { isCompleted } from "./entryColors";

const PADDING = 4;
/** A narrower block shows only the start time. */
const MIN_TIME_RANGE_WIDTH = 144;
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
  frame: Frame;
  color: string;
}

function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
}

function countLines(height: number, lineHeight: number): number {
  return Math.max(1, Math.floor((height - PADDING) / lineHeight));
}

/** The title, and the time where a second line fits. */
export function BlockContent({ entry, frame: { width, height }, color }: BlockContentProps) {
  const lineCount = countLines(height, typography.secondary.lineHeight * useFontScale());
  const hasTime = lineCount > 1;
  const TaskIcon = isCompleted(entry) ? CircleCheck : Circle;
  return (
    <View style={styles.content}>
      <View style={styles.titleRow}>
        {entry.kind === "task" && <TaskIcon size={14} color={color} aria-hidden />}
        <Text
          variant="secondary"
          weight="semibold"
          numberOfLines={hasTime ? lineCount - 1 : 1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.title, { color }, isCompleted(entry) && styles.struck]}
        >
          {entry.title}
        </Text>
      </View>
      {hasTime && (
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={{ color }}
        >
          {width < MIN_TIME_RANGE_WIDTH
            ? formatTime(entry.start)
            : formatTimeRange(entry.start, entry.end)}
        </Text>
      )}
    </View>
  );
}

/** The title alone. It is rotated in a tall block where a word would otherwise be broken. */
export function CompactBlockContent({ entry, frame: { width, height }, color }: BlockContentProps) {
  const fontScale = useFontScale();
  const longestWordLength = Math.max(...entry.title.split(/[\s-]/).map((word) => word.length));
  const longestWordWidth = longestWordLength * COMPACT_CHARACTER_WIDTH * fontScale + PADDING;
  const isRotated = longestWordWidth > width && height > width;
  const rotatedFrame = {
    width: height,
    height: width,
    top: (height - width) / 2,
    left: (width - height) / 2,
  };
  return (
    <View style={isRotated ? [styles.rotated, rotatedFrame] : styles.compactContent}>
      <Text
        weight="semibold"
        numberOfLines={countLines(isRotated ? width : height, COMPACT_LINE_HEIGHT * fontScale)}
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
  content: { padding: PADDING, paddingLeft: 10 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 5 },
  title: { flex: 1 },
  compactContent: { paddingTop: PADDING + 1, paddingLeft: PADDING - 1 },
  compactTitle: { fontSize: 11, lineHeight: COMPACT_LINE_HEIGHT, letterSpacing: -0.2 },
  rotated: {
    position: "absolute",
    justifyContent: "center",
    paddingHorizontal: PADDING,
    transform: [{ rotate: "90deg" }],
  },
  struck: { textDecorationLine: "line-through" },
});
