import { StyleSheet, View } from "react-native";

import { useUser } from "../../../client/hooks/useUser";
import { COMPACT_FONT_SCALE, spacing } from "../../../theme/tokens";
import { Text } from "../../../ui/Text";

export function MessageHeader({ authorId, time }: { authorId: string; time?: string }) {
  const author = useUser(authorId);
  return (
    <View style={styles.header}>
      <Text weight="bold" numberOfLines={1} style={styles.name}>
        {author?.displayName ?? "\u00a0"}
      </Text>
      {time !== undefined && (
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.time}
        >
          {time}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
