import { StyleSheet, View } from "react-native";

import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { UserAvatar } from "../people/UserAvatar";

interface AttendeeAvatarsProps {
  userIds: readonly string[];
  maxCount: number;
  size: number;
  /** Adds "+2" for the attendees beyond `maxCount`. */
  hasOverflowCount?: boolean;
}

export function AttendeeAvatars({
  userIds,
  maxCount,
  size,
  hasOverflowCount,
}: AttendeeAvatarsProps) {
  if (userIds.length === 0) return null;
  return (
    <View style={styles.row}>
      {userIds.slice(0, maxCount).map((userId) => (
        <UserAvatar key={userId} userId={userId} size={size} />
      ))}
      {hasOverflowCount && userIds.length > maxCount && (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {`+${userIds.length - maxCount}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
