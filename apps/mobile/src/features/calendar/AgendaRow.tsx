import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { UserAvatar } from "../people/UserAvatar";
import { APPROVAL_APPEARANCE, STATUS_APPEARANCE } from "../tasks/taskLabels";
import type { CalendarEntry } from "./entries";
import { getEntryColors, isCompleted } from "./entryColors";
import { formatAgendaTime, formatEventLength } from "./entryText";

const TIME_WIDTH = 66;

interface AgendaRowProps {
  entry: CalendarEntry;
  day: Date;
  sessionName?: string;
  onPress: (entry: CalendarEntry) => void;
}

function formatDetail(entry: CalendarEntry, day: Date): string | undefined {
  if (entry.kind === "event") return formatEventLength(entry, day);
  const { approval, status } = entry.task;
  return (approval === "requested" ? APPROVAL_APPEARANCE.requested : STATUS_APPEARANCE[status])
    .label;
}

export function AgendaRow({ entry, day, sessionName, onPress }: AgendaRowProps) {
  const theme = useTheme();
  const timeWidth = TIME_WIDTH * Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const time = formatAgendaTime(entry, day);
  const subtitle = [
    entry.kind === "event" ? "Event" : "Task",
    formatDetail(entry, day),
    sessionName,
  ]
    .filter(Boolean)
    .join(" · ");
  const assigneeId = entry.kind === "task" ? entry.task.assigneeId : null;

  return (
    <Touchable
      role="button"
      aria-label={`${entry.title}, ${time}, ${subtitle}`}
      feedback="highlight"
      onPress={() => onPress(entry)}
      style={styles.row}
    >
      <Text
        variant="secondary"
        color="muted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ width: timeWidth }}
      >
        {time}
      </Text>
      <View style={[styles.stripe, { backgroundColor: getEntryColors(entry, theme).solid }]} />
      <View style={styles.texts}>
        <Text
          weight="semibold"
          color={isCompleted(entry) ? "muted" : "text"}
          numberOfLines={2}
          style={isCompleted(entry) && styles.struck}
        >
          {entry.title}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {assigneeId !== null && <UserAvatar userId={assigneeId} size={22} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  stripe: { width: 4, alignSelf: "stretch", marginLeft: spacing.xs, borderRadius: 2 },
  texts: { flex: 1, paddingHorizontal: spacing.md },
  struck: { textDecorationLine: "line-through" },
});
