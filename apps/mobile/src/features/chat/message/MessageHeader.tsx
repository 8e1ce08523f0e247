import { StyleSheet, View } from "react-native";

import { useUser } from "../../../client/hooks/useUser";
import { COMPACT_FONT_SCALE, spacing } from "../../../theme/tokens";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useIsLargeText } from "../../../ui/useIsLargeText";

interface MessageHeaderProps {
  authorId: string;
  time?: string;
  onShowProfile?: () => void;
  onShowActions?: () => void;
}

/** Brings a one-line control to 44 pt without making the header taller. */
const HIT_SLOP = { top: 11, bottom: 11 };

/** The name opens the author's profile, and the time opens the message's actions. */
export function MessageHeader({
  authorId,
  time,
  onShowProfile,
  onShowActions,
}: MessageHeaderProps) {
  const name = useUser(authorId)?.displayName ?? "\u00a0";
  const isLargeText = useIsLargeText();
  const nameText = (
    <Text weight="bold" numberOfLines={1} style={styles.name}>
      {name}
    </Text>
  );
  const timeText = (
    <Text
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.time}
    >
      {time ?? "\u00a0"}
    </Text>
  );
  return (
    <View style={[styles.header, isLargeText && styles.wrapping]}>
      {onShowProfile ? (
        <Touchable
          accessibilityRole="button"
          aria-label={`Profile of ${name}`}
          hitSlop={HIT_SLOP}
          onPress={onShowProfile}
          onLongPress={onShowActions}
          style={styles.name}
        >
          {nameText}
        </Touchable>
      ) : (
        nameText
      )}
      {onShowActions ? (
        <Touchable
          accessibilityRole="button"
          aria-label="Message actions"
          accessibilityHint={time}
          hitSlop={HIT_SLOP}
          onPress={onShowActions}
          style={styles.time}
        >
          {timeText}
        </Touchable>
      ) : (
        timeText
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "baseline", columnGap: spacing.sm },
  wrapping: { flexWrap: "wrap" },
  name: { minHeight: 0, minWidth: 0, flexShrink: 1 },
  time: { minHeight: 0, flexShrink: 0 },
});
