import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { formatDate, formatLongDate } from "../../lib/dateFormat";
import { describeRecurrenceShort } from "../../lib/recurrence/describeRecurrence";
import { preventLineBreaks } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { useIsNarrow } from "../../ui/useIsNarrow";
import { ItemCardPlaceholder } from "../items/ItemPlaceholders";
import type { MessageCardProps } from "../items/messageCard";
import { AttendeeAvatars } from "./AttendeeAvatars";
import { DateTile } from "./DateTile";
import { createEventEntry } from "./entries";
import { countDays, formatSchedule } from "./entryText";
import { formatShortLocation } from "./eventLinks";
import { useEventOccurrence } from "./useEventOccurrence";

/** An event's card in the chat. A series shows its next occurrence, or its first if that is unknown. */
export function EventMessageCard({ sessionId, itemId, onLongPress }: MessageCardProps) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const state = useEventOccurrence(sessionId, itemId);
  const event = state.event ?? (state.query.isPending ? undefined : state.series);
  if (!event || itemId === null) {
    return <ItemCardPlaceholder kind="event" state={state} onLongPress={onLongPress} />;
  }

  const entry = createEventEntry(event);
  const schedule = formatSchedule(entry);
  const weekday = formatDate(entry.start, { weekday: "short" });
  const details = [
    event.recurrence && describeRecurrenceShort(event.recurrence),
    formatShortLocation(event.location),
  ].filter(Boolean);
  const label = [entry.title, formatLongDate(entry.start), schedule, ...details].join(", ");
  return (
    <Card
      accessibilityLabel={`Event: ${label}`}
      onPress={() => navigation.navigate("Event", { sessionId, eventId: itemId })}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <DateTile date={entry.start} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {entry.title}
        </Text>
        <Text variant="secondary" color="muted">
          {countDays(entry) === 1 ? `${weekday} · ${preventLineBreaks(schedule)}` : schedule}
        </Text>
        {details.map((detail, index) => (
          <Text key={index} variant="secondary" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        ))}
      </View>
      {!isNarrow && (
        <AttendeeAvatars userIds={event.attendeeIds} maxCount={1} size={22} hasOverflowCount />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
});
