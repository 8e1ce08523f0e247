import { StyleSheet, View, type Insets } from "react-native";

import { formatShortDayLabel } from "../../lib/dateFormat";
import { useTheme } from "../../theme/ThemeProvider";
import { COMPACT_FONT_SCALE, radius } from "../../theme/tokens";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { BlockContent, CompactBlockContent, type Frame } from "./BlockContent";
import type { CalendarEntry } from "./entries";
import { getEntryColors } from "./entryColors";
import { formatSchedule } from "./entryText";
import type { EntryBlock } from "./timelineLayout";

interface EntryBlockViewProps {
  entries: EntryBlock["items"];
  /** The day of a block on the timeline. Undefined in the all-day row. */
  day?: Date;
  frame: Frame;
  hitSlop: Insets;
  isCompact: boolean;
  onEntryPress: (entry: CalendarEntry) => void;
}

function formatEntryLabel(entry: CalendarEntry): string {
  return `${entry.title}, ${formatShortDayLabel(entry.start)}, ${formatSchedule(entry)}`;
}

/** One entry on the timeline, or a count that opens the entries that did not fit. */
export function EntryBlockView(props: EntryBlockViewProps) {
  const { entries, day, frame, hitSlop, isCompact, onEntryPress } = props;
  const theme = useTheme();
  const [entry] = entries;
  const isOverflow = entries.length > 1;
  const { text, background, solid } = isOverflow
    ? theme.tones.neutral
    : getEntryColors(entry, theme);
  const hasStripe = !isOverflow && !entry.isAllDay && !isCompact;
  const Content = isCompact ? CompactBlockContent : BlockContent;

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
      hitSlop={hitSlop}
      onPress={isOverflow ? showEntries : () => onEntryPress(entry)}
      style={[styles.block, frame, { backgroundColor: background }]}
    >
      {hasStripe && <View style={[styles.stripe, { backgroundColor: solid }]} />}
      {isOverflow ? (
        <Text
          variant="caption"
          weight="semibold"
          align="center"
          maxFontSizeMultiplier={isCompact ? 1 : COMPACT_FONT_SCALE}
          style={[styles.count, { color: text }]}
        >
          {isCompact ? `+${entries.length}` : `${entries.length} more`}
        </Text>
      ) : (
        <Content entry={entry} day={day} frame={frame} color={text} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    minWidth: 0,
    minHeight: 0,
    overflow: "hidden",
    borderRadius: radius.tag,
  },
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 3 },
  count: { letterSpacing: -0.4 },
});
