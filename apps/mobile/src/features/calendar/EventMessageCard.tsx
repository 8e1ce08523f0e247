import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useItem } from "../../client/hooks/useContent";
import { formatDate, formatLongDate } from "../../lib/dateFormat";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { ItemCardPlaceholder } from "../items/ItemPlaceholders";
import type { MessageCardProps } from "../items/messageCard";
import { createEventEntry } from "./entries";
import { countDays, formatSchedule } from "./entryText";

/** An event's card in the chat, rendered from the content cache. */
export function EventMessageCard({ sessionId, itemId, onLongPress }: MessageCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const state = useItem(sessionId, "event", itemId);
  if (!state.item) {
    return <ItemCardPlaceholder kind="event" state={state} onLongPress={onLongPress} />;
  }

  const entry = createEventEntry(state.item);
  const schedule = formatSchedule(entry);
  const weekday = formatDate(entry.start, { weekday: "short" });
  const tileProps = { color: "event", maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  return (
    <Card
      accessibilityLabel={`Event: ${entry.title}, ${formatLongDate(entry.start)}, ${schedule}`}
      onPress={() => navigation.navigate("Event", { sessionId, eventId: entry.id })}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <View style={styles.tile}>
        <Text {...tileProps} weight="bold" style={styles.month}>
          {formatDate(entry.start, { month: "short" })}
        </Text>
        <Text {...tileProps} variant="header">
          {String(entry.start.getDate())}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {entry.title}
        </Text>
        <Text variant="secondary" color="muted">
          {countDays(entry) === 1 ? `${weekday} · ${schedule}` : schedule}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radius, spacing, tones }) => ({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 10 },
  tile: {
    minWidth: 42,
    alignItems: "center",
    padding: spacing.xs,
    paddingBottom: 2,
    borderRadius: radius.input,
    backgroundColor: tones.event.background,
  },
  month: { fontSize: 11, lineHeight: 13, textTransform: "uppercase" },
  texts: { flex: 1 },
}));
