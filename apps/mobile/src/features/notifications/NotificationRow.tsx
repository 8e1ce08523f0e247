import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Bell from "lucide-react-native/icons/bell";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";

import { formatCompactAge, formatRelativeTime } from "../../lib/dateFormat";
import { isolateName } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { useTheme } from "../../theme/ThemeProvider";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Dot } from "../../ui/Dot";
import { IconTile } from "../../ui/IconTile";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { UserAvatar } from "../people/UserAvatar";
import { formatEntryPreview, formatHeadline, type FeedEntry } from "./feedEntry";

const AVATAR_SIZE = 40;

interface NotificationRowProps {
  entry: FeedEntry;
  now: Date;
  onPress: (entry: FeedEntry) => void;
  onLongPress: (entry: FeedEntry) => void;
}

function EntryIcon({ entry: { actorId, kind } }: { entry: FeedEntry }) {
  if (actorId) return <UserAvatar userId={actorId} size={AVATAR_SIZE} />;
  if (kind === "due_soon") return <IconTile icon={AlarmClock} tone="warning" size={AVATAR_SIZE} />;
  if (kind === "event_soon")
    return <IconTile icon={CalendarClock} tone="warning" size={AVATAR_SIZE} />;
  if (kind === "access_denied") return <IconTile icon={Lock} tone="danger" size={AVATAR_SIZE} />;
  return <IconTile icon={Bell} tone="neutral" size={AVATAR_SIZE} />;
}

export function NotificationRow({ entry, now, onPress, onLongPress }: NotificationRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const preview = formatEntryPreview(entry);
  const label = [formatHeadline(entry), preview, formatRelativeTime(entry.createdAt, now)];

  return (
    <Touchable
      role="button"
      aria-label={(entry.read ? label : ["Unread", ...label]).join(", ")}
      feedback="highlight"
      onPress={() => onPress(entry)}
      onLongPress={() => onLongPress(entry)}
      style={styles.row}
    >
      <EntryIcon entry={entry} />
      <View style={styles.fill}>
        <View style={styles.headlineRow}>
          <Text numberOfLines={isLargeText ? 4 : 2} style={styles.fill}>
            {entry.headline.map(({ text, isEmphasized }, index) => (
              <Text key={index} weight={isEmphasized ? "bold" : undefined}>
                {isolateName(text)}
              </Text>
            ))}
          </Text>
          <Text
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.age}
          >
            {formatCompactAge(entry.createdAt, now)}
          </Text>
        </View>
        <View style={styles.previewRow}>
          <Text
            color="muted"
            numberOfLines={2}
            align="content"
            style={[styles.fill, entry.refDeleted && styles.deleted]}
          >
            {preview}
          </Text>
          {!entry.read && <Dot color={colors.accent} size={9} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  fill: { flex: 1, minWidth: 0 },
  headlineRow: { flexDirection: "row", gap: spacing.sm },
  previewRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  deleted: { fontStyle: "italic" },
  age: { paddingTop: 2 },
}));
