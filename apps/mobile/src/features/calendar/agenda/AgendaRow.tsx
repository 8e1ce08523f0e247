import { isSameDay } from "date-fns/isSameDay";
import Repeat from "lucide-react-native/icons/repeat";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { shallow } from "zustand/shallow";

import { isRepeating } from "../../../client/occurrences";
import { useTheme } from "../../../theme/ThemeProvider";
import { COMPACT_FONT_SCALE, spacing } from "../../../theme/tokens";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useIsLargeText } from "../../../ui/useIsLargeText";
import { useIsNarrow } from "../../../ui/useIsNarrow";
import { AttendeeAvatars } from "../AttendeeAvatars";
import type { CalendarEntry } from "../entries";
import { getEntryColors, isCompleted } from "../entryColors";
import { formatAgendaTime } from "../entryText";
import { findCallUrl } from "../eventLinks";
import { JoinButton } from "./JoinButton";
import { formatOverdueTime, formatRowDetails } from "./rowText";

const TIME_WIDTH = 64;

interface AgendaRowProps {
  entry: CalendarEntry;
  day: Date;
  now: Date;
  /** Whether the row is listed under "Overdue" instead of its day. */
  isOverdue?: boolean;
  sessionName?: string;
  onPress: (entry: CalendarEntry) => void;
}

/** A call can be joined from its row on its day, until it ends. */
function findJoinUrl({ entry, day, now }: AgendaRowProps): string | undefined {
  const isJoinable = entry.kind === "event" && isSameDay(day, now) && entry.end > now;
  return isJoinable ? findCallUrl(entry.event) : undefined;
}

function listUserIds(entry: CalendarEntry): string[] {
  if (entry.kind === "event") return entry.event.attendeeIds;
  return entry.task.assigneeId ? [entry.task.assigneeId] : [];
}

function Row(props: AgendaRowProps) {
  const { entry, day, now, isOverdue = false, sessionName, onPress } = props;
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const timeWidth = TIME_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
  const time = isOverdue ? formatOverdueTime(entry, now) : formatAgendaTime(entry, day);
  const details = formatRowDetails(entry, day, sessionName);
  const hasRepeat =
    entry.kind === "event" ? isRepeating(entry.event) : Boolean(entry.task.recurrence);
  const joinUrl = findJoinUrl(props);
  const userIds = listUserIds(entry);
  // A row has one trailing element, so that the title keeps its width on a narrow phone.
  const hasRepeatIcon = hasRepeat && joinUrl === undefined && userIds.length === 0;
  const stripeColor = isOverdue ? theme.tones.danger.solid : getEntryColors(entry, theme).solid;
  const label = [entry.title, isOverdue && "overdue", time, details, hasRepeat && "repeats"];

  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        aria-label={label.filter(Boolean).join(", ")}
        feedback="highlight"
        onPress={() => onPress(entry)}
        style={[styles.main, joinUrl !== undefined && styles.beforeJoin]}
      >
        <Text
          variant="secondary"
          color="muted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={{ width: timeWidth }}
        >
          {time}
        </Text>
        <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
        <View style={styles.texts}>
          <Text
            weight="semibold"
            color={isCompleted(entry) ? "muted" : "text"}
            numberOfLines={isLargeText ? 4 : 2}
            style={isCompleted(entry) && styles.struck}
          >
            {entry.title}
          </Text>
          {details !== "" && (
            <Text variant="secondary" color="muted" numberOfLines={isNarrow ? 2 : 1}>
              {details}
            </Text>
          )}
        </View>
        {joinUrl === undefined && (
          <AttendeeAvatars
            userIds={userIds}
            maxCount={isNarrow ? 1 : 2}
            size={22}
            hasOverflowCount
          />
        )}
        {hasRepeatIcon && <Icon icon={Repeat} size={16} color="muted" />}
      </Touchable>
      {joinUrl !== undefined && <JoinButton title={entry.title} url={joinUrl} />}
    </View>
  );
}

/** `day` is a new Date whenever the list is rebuilt, so it is compared by its time. */
export const AgendaRow = memo(
  Row,
  ({ day: previousDay, ...previousProps }, { day, ...props }) =>
    previousDay.getTime() === day.getTime() && shallow(previousProps, props),
);

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.gutter,
    paddingVertical: 11,
  },
  beforeJoin: { paddingRight: 0 },
  stripe: { width: 4, alignSelf: "stretch", marginLeft: 2, borderRadius: 2 },
  texts: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.sm },
  struck: { textDecorationLine: "line-through" },
});
